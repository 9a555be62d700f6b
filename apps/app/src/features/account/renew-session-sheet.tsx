import type { ReactNode } from 'react';
import { useServices, useSession } from '../../services';
import { PasswordSheet } from './password-sheet';

export function RenewSessionSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { accounts } = useServices();
  const { email } = useSession();
  return (
    <PasswordSheet
      title="Sign in again"
      message={`Enter the password for ${email}. Your edits are safe on this device and will sync afterwards.`}
      submitLabel="Sign in"
      onSubmit={(password) => accounts.signInWithPassword(email, password)}
      onDismiss={onDismiss}
    />
  );
}
