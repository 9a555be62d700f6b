import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../sheet/action-sheet';

export function DiscardSheet({
  onDiscard,
  onDismiss,
}: {
  onDiscard: () => void;
  onDismiss: () => void;
}): ReactNode {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here hasn't been saved."
      cancelLabel="Keep editing"
      actions={[{ label: 'Discard', isDestructive: true, onPress: onDiscard }]}
      onDismiss={onDismiss}
    />
  );
}

interface DiscardGuard {
  readonly isClosing: boolean;
  /** Runs `navigate` without the question. */
  readonly closeScreen: (navigate: () => void) => void;
  /** The question. The screen must render it. */
  readonly discardSheet: ReactNode;
}

/** Asks before any navigation leaves a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const [isClosing, setIsClosing] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const allowRemoval = usePreventRemove(hasUnsavedInput && !isClosing, setBlockedNavigation);

  function closeScreen(navigate: () => void): void {
    Keyboard.dismiss();
    setIsClosing(true);
    allowRemoval();
    navigate();
  }

  const discardSheet = blockedNavigation && (
    <DiscardSheet
      onDiscard={() => closeScreen(blockedNavigation.repeat)}
      onDismiss={() => setBlockedNavigation(null)}
    />
  );
  return { isClosing, closeScreen, discardSheet };
}
