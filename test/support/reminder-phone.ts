import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { getLocalTime } from '@all-one/domain/common';
import { createStore } from 'zustand/vanilla';
import { ReminderReconciler } from '../../apps/app/src/services/adapters/notifications/reminder-reconciler.ts';
import { createFormatter } from '../../apps/app/src/ui/formatter.ts';
import { createFakeNotificationSystem } from './notification-system.ts';

export const formatter = createFormatter('en-GB', true);

export function listTriggerTimes(reminders) {
  return reminders.map(({ triggerAt }) => new Date(triggerAt).toISOString().replace(/(:00)?\.000Z$/, 'Z'));
}

/** Starts the real reconciler on `store`, as launching the app does, with a clock that the test moves. */
export async function launchReminderPhone(
  store,
  { time, timeZone = 'Europe/London', system = createFakeNotificationSystem() },
) {
  const localTime = createStore(() => getLocalTime(Date.parse(time), timeZone));
  const session = createStore(() => ({ status: 'signed-in', store }));
  const reconciler = new ReminderReconciler({
    session: { getSnapshot: session.getState, subscribe: session.subscribe },
    clock: {
      getTime: () => localTime.getState().epochMs,
      localTime: { getSnapshot: localTime.getState, subscribe: localTime.subscribe },
    },
    system,
    getFormatter: () => formatter,
    waitInForeground: () => waitForNextTask(),
  });
  await reconciler.requestRun();
  return {
    system,
    reconcile: reconciler.requestRun,
    listPendingTimes: () => listTriggerTimes(system.listPending()),
    setClock: (newTime, newZone = timeZone) => localTime.setState(getLocalTime(Date.parse(newTime), newZone)),
    signOut: () => session.setState({ status: 'signed-out' }, true),
  };
}
