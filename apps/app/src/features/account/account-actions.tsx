import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../services';
import { Icon, IconTile, ListRow } from '../../ui';
import { DeleteAccountSheet, PasswordSheet, ProfileSheet, SignOutSheet } from './account-sheets';

/** The account's rows in Settings. */
export function AccountActions(): ReactNode {
  const passwordTitle = useSession().hasPassword ? 'Change password' : 'Set a password';
  const [openSheet, setOpenSheet] = useState<'profile' | 'password' | 'sign-out' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListRow
        title="Name and handle"
        leading={<IconTile name="account-edit-outline" />}
        onPress={() => setOpenSheet('profile')}
      />
      <ListRow
        title={passwordTitle}
        leading={<IconTile name="key-outline" />}
        onPress={() => setOpenSheet('password')}
      />
      <ListRow
        title="Devices"
        leading={<IconTile name="devices" />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => router.navigate('/account/devices')}
      />
      <ListRow
        title="Sign out"
        leading={<IconTile name="logout" />}
        onPress={() => setOpenSheet('sign-out')}
      />
      <ListRow
        title="Delete account"
        tone="error"
        leading={<IconTile name="account-remove-outline" color="red" />}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'profile' && <ProfileSheet onDismiss={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet title={passwordTitle} onDismiss={closeSheet} />}
      {openSheet === 'sign-out' && <SignOutSheet onDismiss={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onDismiss={closeSheet} />}
    </>
  );
}
