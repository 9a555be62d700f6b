import type { ServerConfig } from '@all-one/domain/account';
import type { Observable } from '@all-one/sync';
import type { SessionState } from '../accounts';
import type { Monitoring } from '../monitoring';
import type { ReportContext } from './sentry-client';

/** Loads Sentry's SDK once the server names a DSN. Without one, nothing is loaded or sent. */
export function createSentryMonitoring(
  config: Observable<ServerConfig>,
  session: Observable<SessionState>,
): Monitoring {
  let route = '';
  let isStarted = false;
  let captureError: ((error: unknown) => void) | undefined;
  let errorBeforeStart: unknown;

  function getContext(): ReportContext {
    const state = session.getSnapshot();
    const userId = state.status === 'signed-in' ? state.profile.id : undefined;
    return { isEnabled: config.getSnapshot().sentryDsn !== null, userId, route };
  }

  async function startSdk(dsn: string): Promise<void> {
    const { startSentry } = await import('./sentry-client');
    captureError = startSentry(dsn, getContext);
    if (errorBeforeStart) captureError(errorBeforeStart);
  }

  config.subscribe(() => {
    const { sentryDsn } = config.getSnapshot();
    if (sentryDsn === null || isStarted) return;
    isStarted = true;
    // A browser that is offline cannot fetch the SDK. The next refresh of `config` tries again.
    startSdk(sentryDsn).catch(() => (isStarted = false));
  });

  return {
    setRoute(currentRoute) {
      route = currentRoute;
    },
    reportError(error) {
      if (captureError) captureError(error);
      else errorBeforeStart ??= error;
    },
  };
}
