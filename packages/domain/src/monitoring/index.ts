import type { ErrorEvent, Exception, StackFrame } from '@sentry/core';

const ERROR_TYPE_PATTERN = /^\w*(Error|Exception|Rejection)$/;
const SCRIPT_PATH_PATTERN = /\.([cm]?[jt]sx?|(js)?bundle)$/;

export const SLOW_SCREEN_MESSAGE = 'Slow screen';

/** A stack begins with the error's `message`, parts of which the SDK can mistake for frames. */
function buildAllowedFrames(frames: readonly StackFrame[], message: string): StackFrame[] {
  return frames.flatMap((frame) => {
    const filename = frame.filename?.replace(/[?#].*/, '') ?? '';
    if (!SCRIPT_PATH_PATTERN.test(filename) || message.includes(filename.replace(/.*\//, ''))) return [];
    return {
      filename,
      function: message.includes(frame.function ?? '') ? undefined : frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    };
  });
}

/** Omits the message, which may quote any value. */
function buildAllowedException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: buildAllowedFrames(stacktrace?.frames ?? [], value) },
  };
}

/**
 * Sentry's `beforeSend` in the app and the server. It copies named properties into a new event, so
 * that whatever an SDK version adds is left out by default.
 */
export function buildAllowedEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    // Without this setting, Sentry stores the address that a report came from.
    sdk: { settings: { infer_ip: 'never' } },
    user: { id: event.user?.id },
    tags: { route: event.tags?.route, os: event.tags?.os },
    ...(event.message === SLOW_SCREEN_MESSAGE && {
      message: SLOW_SCREEN_MESSAGE,
      fingerprint: [SLOW_SCREEN_MESSAGE, String(event.tags?.route)],
      extra: { durationMs: Number(event.extra?.durationMs) },
    }),
    exception: event.exception && { values: event.exception.values?.map(buildAllowedException) },
  };
}
