import { buildAllowedEvent, SLOW_SCREEN_MESSAGE } from '@all-one/domain/monitoring';
import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { detectStalls } from './stall-detector';

/** These catch uncaught errors and name the release. The SDK's other defaults gather context about the user. */
const ALLOWED_INTEGRATIONS = [
  'ReactNativeErrorHandlers',
  'GlobalHandlers',
  'Dedupe',
  'Release',
  'RewriteFrames',
];

export interface ReportContext {
  /** False once the server no longer names the DSN. */
  readonly isEnabled: boolean;
  readonly userId: string | undefined;
  readonly route: string;
}

function reportSlowScreens(getContext: () => ReportContext): void {
  const reportedRoutes = new Set<string>();
  detectStalls((durationMs) => {
    const { route } = getContext();
    // One report for each screen and launch, so that a slow phone cannot use up the quota.
    if (reportedRoutes.has(route)) return;
    reportedRoutes.add(route);
    Sentry.captureEvent({
      message: SLOW_SCREEN_MESSAGE,
      level: 'warning',
      fingerprint: [route],
      extra: { durationMs },
    });
  });
}

/** Starts the SDK, and returns the function that reports a caught error. */
export function startSentry(dsn: string, getContext: () => ReportContext): (error: unknown) => void {
  Sentry.init({
    dsn,
    integrations: (defaults) => defaults.filter(({ name }) => ALLOWED_INTEGRATIONS.includes(name)),
    beforeSend(event) {
      const { isEnabled, userId, route } = getContext();
      return isEnabled
        ? buildAllowedEvent({
            ...event,
            platform: 'javascript',
            user: { id: userId },
            tags: { route, os: Platform.OS },
          })
        : null;
    },
    // What these send does not pass through `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
  });
  reportSlowScreens(getContext);
  return (error) => Sentry.captureException(error);
}
