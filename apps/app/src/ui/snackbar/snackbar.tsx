import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, AppState, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useSession } from '../../services';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { SnackbarController, type SnackbarMessage } from './snackbar-controller';

const SnackbarContext = createContext<SnackbarController | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const { store } = useSession();
  const [controller] = useState(() => new SnackbarController(store));

  useEffect(() => store.subscribeToRejections(controller.showRejections), [store, controller]);
  useEffect(() => {
    // Timers stop in the background, and the app may never come back.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') controller.commitDeletes();
    });
    return () => subscription.remove();
  }, [controller]);

  return <SnackbarContext value={controller}>{children}</SnackbarContext>;
}

function useSnackbarController(): SnackbarController {
  const controller = use(SnackbarContext);
  if (!controller) throw new Error('useSnackbarController was called outside SnackbarProvider');
  return controller;
}

/** How screens write: each function reports its own outcome to the user. */
export function useMutations(): Pick<
  SnackbarController,
  'transact' | 'transactInChunks' | 'deleteWithUndo' | 'showMessage'
> {
  return useSnackbarController();
}

function MessageBar({ text, action, onDismiss }: SnackbarMessage & { onDismiss: () => void }): ReactNode {
  // Paper relies on a live region, which iOS does not have.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={onDismiss}
      action={action && { ...action, contentStyle: styles.action }}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

function MessageBars({ controller }: { controller: SnackbarController }): ReactNode {
  const { undoText, message } = useStore(controller.state);
  return (
    <>
      {message && <MessageBar {...message} onDismiss={controller.dismissMessage} />}
      {undoText !== null && (
        <MessageBar
          text={undoText}
          action={{ label: 'Undo', onPress: controller.undoDeletes }}
          onDismiss={controller.commitDeletes}
        />
      )}
    </>
  );
}

/** Takes its room from the focused screen's body, so that it covers nothing and the footer stays in place. */
export function SnackbarHost(): ReactNode {
  const controller = use(SnackbarContext);
  const isFocused = useIsFocused();
  return controller && isFocused && <MessageBars controller={controller} />;
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  bar: { borderRadius: radius.md, marginHorizontal: spacing.lg },
  action: { minHeight: MIN_TOUCH_SIZE },
});
