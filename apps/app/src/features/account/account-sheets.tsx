import { profileFormType } from '@all-one/domain/account';
import { formatCount } from '@all-one/domain/common';
import type { ReactNode } from 'react';
import { useObservableProperty, useServices, useSession } from '../../services';
import { ConfirmSheet, FormSheet, useMutations } from '../../ui';
import { NameAndHandleFields } from './account-fields';
import { FailureNotice } from './failure-notice';
import { IdentitySheet } from './identity-sheet';
import { useAccountForm } from './use-account-form';

const UNSAVED_MESSAGE = "Can't save this right now. Check your connection.";

export function ProfileSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { accounts } = useServices();
  const { displayName, handle } = useSession().profile;
  const form = useAccountForm({
    formType: profileFormType,
    initialValues: { displayName, handle },
    unreachableMessage: UNSAVED_MESSAGE,
    sendRequest: (fields) => accounts.updateProfile(fields),
  });
  return (
    <FormSheet title="Name and handle" form={form} onDismiss={onDismiss}>
      <NameAndHandleFields form={form} />
      <FailureNotice message={form.failureMessage} />
    </FormSheet>
  );
}

export function PasswordSheet({ title, onDismiss }: { title: string; onDismiss: () => void }): ReactNode {
  const { accounts } = useServices();
  const { showMessage } = useMutations();
  return (
    <IdentitySheet
      asksForNewPassword
      title={title}
      message="Confirm that it's you, then choose the password. Your other devices are signed out."
      submitLabel="Save"
      unreachableMessage={UNSAVED_MESSAGE}
      onSubmit={async (proof, newPassword) => {
        await accounts.changePassword(proof, newPassword);
        showMessage('Password saved');
      }}
      onDismiss={onDismiss}
    />
  );
}

export function SignOutSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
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

export function DeleteAccountSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { accounts } = useServices();
  return (
    <IdentitySheet
      isDestructive
      title="Delete your account?"
      message="Everything you own is deleted for good, also for the friends you share it with. Confirm that it's you."
      submitLabel="Delete account"
      unreachableMessage="Can't delete your account right now. Check your connection."
      onSubmit={(proof) => accounts.deleteAccount(proof)}
      onDismiss={onDismiss}
    />
  );
}
