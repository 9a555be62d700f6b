import type { Observable } from '@all-one/sync';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createFormatter } from '../../../ui/formatter';
import type { SessionState } from '../../accounts';
import type { Clock } from '../../app-services';
import type { Notifications } from '../../notifications';
import { yieldToFirstScreen } from '../../start-up';
import type { SessionManager } from '../session-manager';
import { createNotificationSystem } from './create-notification-system';
import type { NotificationSystem } from './notification-system';
import { startPushRegistration } from './push-registration';
import { ReminderReconciler } from './reminder-reconciler';

function waitInForeground(delayMs: number): Promise<void> {
  if (AppState.currentState === 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(() => yieldToFirstScreen(finishWaiting), delayMs);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') finishWaiting();
    });
    function finishWaiting(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

/** Keeps the signed-in user's reminders scheduled. Needs no server. */
function startReminders(
  session: Observable<SessionState>,
  clock: Clock,
): { system: NotificationSystem; reconciler: ReminderReconciler } {
  const system = createNotificationSystem();
  const reconciler = new ReminderReconciler({
    session,
    clock,
    system,
    waitInForeground,
    getFormatter: () => createFormatter(getLocales()[0].languageTag, getCalendars()[0].uses24hourClock),
  });
  void system.refreshPermission();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void system.refreshPermission().then(reconciler.requestRun);
  });
  return { system, reconciler };
}

/** Starts reminders, push registration, and the background sync that a push triggers. */
export function startNotifications(serverUrl: string, sessions: SessionManager, clock: Clock): Notifications {
  const { system, reconciler } = startReminders(sessions.session, clock);
  startPushRegistration(serverUrl, sessions, system);
  system.setBackgroundTask(async () => {
    await sessions.syncNow();
    await reconciler.requestRun();
  });
  return { ...system, hasBlockedReminders: reconciler.hasBlockedReminders };
}
