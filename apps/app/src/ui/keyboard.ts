import { Platform, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from './keyboard-avoidance';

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
  return useIsKeyboardVisible() ? 0 : bottom;
}
