import type { ReactNode } from 'react';
import { useServices, useSession } from '../../services';
import { IdentitySheet } from './identity-sheet';

export function RenewSessionSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { accounts } = useServices();
  const { email } = useSession();
  return (
    <IdentitySheet
      title="Sign in again"
      message={`Sign in as ${email}. Your edits are safe on this device and will sync afterwards.`}
      submitLabel="Sign in"
      onRequestCode={() => accounts.requestCode(email)}
      onSubmit={(proof) =>
        'code' in proof
          ? accounts.signInWithCode(email, proof.code)
          : accounts.signInWithPassword(email, proof.password)
      }
      onDismiss={onDismiss}
    />
  );
}
