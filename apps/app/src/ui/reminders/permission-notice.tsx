import type { ReactNode } from 'react';
import { useObservable, useServices } from '../../services';
import { Notice } from '../notice';

/** Says why reminders will not show, or not on time, and how to fix that. Renders nothing otherwise. */
export function PermissionNotice(): ReactNode {
  const { permission, requestPermission, openSettings } = useServices().notifications;
  const settingsAction = openSettings ? { label: 'Open settings', onPress: openSettings } : undefined;
  switch (useObservable(permission)) {
    case 'undetermined':
      return (
        <Notice
          message="Allow notifications to get reminders."
          action={{ label: 'Allow', onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <Notice
          message={`Notifications are off. Allow them in your ${openSettings ? "phone's" : "browser's site"} settings to get reminders.`}
          action={settingsAction}
        />
      );
    case 'inexact':
      return (
        <Notice
          message='Reminders may be late until you allow "Alarms & reminders".'
          action={settingsAction}
        />
      );
    case 'unsupported':
      return <Notice message="This browser can't show notifications, so reminders won't appear here." />;
    default:
      return null;
  }
}
