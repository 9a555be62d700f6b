import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { FAB_CLEARANCE } from './theme/tokens';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

/** Ends its children above the keyboard. */
export function KeyboardAvoidingFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls to the focused field. It adds no inset, because the root's frame has already made room. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardAwareScrollView bottomOffset={FAB_CLEARANCE} extraKeyboardSpace={-keyboardHeight} {...props} />
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
