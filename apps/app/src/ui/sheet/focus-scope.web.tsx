import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { FocusScopeProps } from './focus-scope';

/** Gives a sheet the dialog role, keeps keyboard focus inside it, and closes it on Escape. */
export function FocusScope({ label, onDismiss, children }: FocusScopeProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
