import type { Observable, Unsubscribe } from '@all-one/sync';

export type NotificationPermission =
  | 'loading'
  | 'undetermined'
  | 'granted'
  /** Android allows notifications but not exact alarms, so reminders may be late. */
  | 'inexact'
  | 'denied'
  | 'unsupported';

/** What screens need of notifications. Scheduling and push registration follow the session by themselves. */
export interface Notifications {
  readonly permission: Observable<NotificationPermission>;
  /** True while the account has reminders, and this device has not been asked for permission to show them. */
  readonly hasBlockedReminders: Observable<boolean>;
  /** False in a browser, and in a build without an EAS project. */
  readonly canReceivePush: boolean;
  /** Shows the system's prompt. */
  readonly requestPermission: () => Promise<void>;
  /** Opens the system's settings for the permission that is missing. Null in a browser, which cannot. */
  readonly openSettings: (() => Promise<void>) | null;
  /** Reports the address in the app of each tapped notification, the one that started the app included. */
  readonly subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;
}
