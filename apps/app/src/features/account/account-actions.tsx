import { formatCount } from '@all-one/domain/common';
import { useState, type ReactNode } from 'react';
import { useObservableProperty, useServices, useSession } from '../../services';
import { ConfirmSheet, IconTile, ListRow } from '../../ui';
import { PasswordSheet } from './password-sheet';

function SignOutSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { accounts } = useServices();
  const pendingCount = useObservableProperty(useSession().store.status, 'pendingCount');
  const message =
    pendingCount > 0
      ? `You have ${formatCount(pendingCount, 'unsent change')}. Signing out now loses ${pendingCount === 1 ? 'it' : 'them'}.`
      : 'Your data is removed from this device and stays in your account.';
  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      actions={[{ label: 'Sign out', isDestructive: pendingCount > 0, onPress: () => accounts.signOut() }]}
      onDismiss={onDismiss}
    />
  );
}

/** The account's rows in Settings. */
export function AccountActions(): ReactNode {
  const { accounts } = useServices();
  const [openSheet, setOpenSheet] = useState<'sign-out' | 'delete' | null>(null);
  return (
    <>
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
      {openSheet === 'sign-out' && <SignOutSheet onDismiss={() => setOpenSheet(null)} />}
      {openSheet === 'delete' && (
        <PasswordSheet
          isDestructive
          title="Delete your account?"
          message="Everything you own is deleted for good, also for the friends you share it with. Enter your password to confirm."
          submitLabel="Delete account"
          unreachableMessage="Can't delete your account right now. Check your connection."
          onSubmit={(password) => accounts.deleteAccount(password)}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
