import { Platform, type ScrollViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** For a screen's scrolling body. iOS has no key that closes the keyboard, so there a drag does. */
export const KEYBOARD_SCROLL_PROPS = Platform.select<
  Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'keyboardDismissMode'>
>({
  ios: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' },
  android: { keyboardShouldPersistTaps: 'handled' },
});

/** The height of the home bar, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? 0 : bottom;
}

/**
 * A `KeyboardAwareScrollView`'s `extraKeyboardSpace`. The root layout already ends every screen above
 * the keyboard, so this cancels the scroll view's own inset, and leaves it to scroll to the focused field.
 */
export function useExtraKeyboardSpace(): number {
  return -useKeyboardState((state) => state.height);
}
