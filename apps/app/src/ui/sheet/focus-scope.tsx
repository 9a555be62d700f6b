import type { ReactNode } from 'react';

export interface FocusScopeProps {
  readonly label: string;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** On a phone, Paper's modal already confines the screen reader and handles Android's Back. */
export function FocusScope({ children }: FocusScopeProps): ReactNode {
  return children;
}
