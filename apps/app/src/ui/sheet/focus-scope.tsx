import { useEffect, type ReactNode } from 'react';
import { registerOpenSheet } from './open-sheets';

export interface FocusScopeProps {
  readonly label: string;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** Paper's modal handles Android's Back and confines VoiceOver. For TalkBack, the shell hides the screen. */
export function FocusScope({ children }: FocusScopeProps): ReactNode {
  useEffect(() => registerOpenSheet(), []);
  return children;
}
