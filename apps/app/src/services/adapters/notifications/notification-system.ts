import type { Reminder } from '@all-one/domain/reminders';
import type { Notifications } from '../../notifications';

/** Android can hold an inexact alarm back for this long. A reminder that is later still is dropped. */
export const MAX_LATENESS_MS = 3_600_000;

/** The phone's or the browser's notification facilities. */
export interface NotificationSystem extends Omit<Notifications, 'hasBlockedReminders'> {
  /** Reads the permission again, since the user can change it outside the app. */
  refreshPermission(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled reminder that has the same `id`. */
  scheduleReminder(id: string, reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Cancels every reminder, removes the notifications on display and stops receiving pushes. */
  clearNotifications(): Promise<void>;
  /** Resolves with null where push is unavailable. Needs the network. */
  fetchPushToken(): Promise<string | null>;
  /** Runs `task` when a push arrives in the background. Call it while the entry module loads. */
  setBackgroundTask(task: () => Promise<void>): void;
}
