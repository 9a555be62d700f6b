import type { ReactNode } from 'react';
import { AccountActions } from '../features/account/account-actions';
import { NotificationSettings } from '../features/notifications/notification-settings';
import { SettingsScreen } from '../features/settings/settings-screen';

export function SettingsRoute(): ReactNode {
  return (
    <SettingsScreen notificationSettings={<NotificationSettings />} accountActions={<AccountActions />} />
  );
}
