import type { Reminder } from '@all-one/domain/reminders';
import { createStore } from 'zustand/vanilla';
import type { NotificationPermission } from '../../notifications';
import { MAX_LATENESS_MS, type NotificationSystem } from './notification-system';

// Polls the clock, because a long timeout overflows after 24 days and pauses while the computer sleeps.
const POLL_INTERVAL_MS = 1000;

function readPermission(): NotificationPermission {
  if (typeof Notification === 'undefined') return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Returns null on Android, where only a service worker may show a notification. */
function showNotification(id: string, { title, body }: Reminder): Notification | null {
  // With the same tag, several open tabs show one notification.
  const options = { body, tag: id, icon: '/icon.svg' };
  try {
    return new Notification(title, options);
  } catch {
    void navigator.serviceWorker.ready.then((registration) => registration.showNotification(title, options));
    return null;
  }
}

/** A browser shows reminders only while the app is open, and receives no push. */
export function createNotificationSystem(): NotificationSystem {
  const permission = createStore<NotificationPermission>(readPermission);
  const remindersById = new Map<string, Reminder>();
  const shownNotifications: Notification[] = [];
  const tapListeners = new Set<(path: string) => void>();

  function showReminder(id: string, reminder: Reminder): void {
    // While the page is visible, the workout screen announces the end of a rest itself.
    if (reminder.channelId === 'rest' && !document.hidden) return;
    const notification = showNotification(id, reminder);
    if (!notification) return;
    shownNotifications.push(notification);
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(reminder.path);
    });
  }

  setInterval(() => {
    for (const [id, reminder] of remindersById) {
      const latenessMs = Date.now() - reminder.triggerAt;
      if (latenessMs < 0) continue;
      remindersById.delete(id);
      if (latenessMs < MAX_LATENESS_MS) showReminder(id, reminder);
    }
  }, POLL_INTERVAL_MS);

  const refreshPermission = async (): Promise<void> => permission.setState(readPermission());
  // Changing a site's permissions takes the focus from the page without hiding it.
  window.addEventListener('focus', refreshPermission);

  return {
    permission: { getSnapshot: permission.getState, subscribe: permission.subscribe },
    canReceivePush: false,
    refreshPermission,
    requestPermission: () => Notification.requestPermission().then(refreshPermission),
    openSettings: null,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    listScheduledIds: async () => [...remindersById.keys()],
    scheduleReminder: async (id, reminder) => void remindersById.set(id, reminder),
    cancelReminder: async (id) => void remindersById.delete(id),
    async clearNotifications() {
      remindersById.clear();
      for (const notification of shownNotifications.splice(0)) notification.close();
    },
    fetchPushToken: async () => null,
    setBackgroundTask() {},
  };
}
