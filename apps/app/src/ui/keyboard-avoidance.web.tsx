// A browser itself resizes the page for the keyboard and scrolls to the focused field.
export { Fragment as KeyboardAvoidingFrame } from 'react';
export { ScrollView as KeyboardScrollView } from 'react-native';

/** A browser does not report its keyboard. */
export function useIsKeyboardVisible(): boolean {
  return false;
}
