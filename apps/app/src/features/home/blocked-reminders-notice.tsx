import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useObservable, useServices } from '../../services';
import { Notice } from '../../ui';

/** Reminders that synced from another device trigger no permission prompt, so a new phone would miss them. */
export function BlockedRemindersNotice(): ReactNode {
  const { hasBlockedReminders, requestPermission } = useServices().notifications;
  // A browser shows reminders only while the app is open, so they are not promised there.
  if (!useObservable(hasBlockedReminders) || Platform.OS === 'web') return null;
  return (
    <Notice
      message="Your reminders are off on this phone until you allow notifications."
      action={{ label: 'Allow', onPress: requestPermission }}
    />
  );
}
