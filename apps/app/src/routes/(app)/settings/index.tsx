import type { ReactNode } from 'react';
import { AccountActions } from '../../../features/account/account-actions';
import { SettingsScreen } from '../../../features/settings/settings-screen';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen accountActions={<AccountActions />} />;
}
