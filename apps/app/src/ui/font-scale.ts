import { createContext, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Buttons, segments and fields keep their text on one line, where larger text would be cut off. */
export const MAX_CONTROL_FONT_SCALE = 1.5;

/** Lowers the `maxFontSizeMultiplier` of the controls in a bar that cannot wrap, such as a screen's header. */
export const MaxFontScaleContext = createContext(MAX_CONTROL_FONT_SCALE);

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

function isLargeText(): boolean {
  return Dimensions.get('window').fontScale >= LARGE_FONT_SCALE;
}

/** Unlike `useWindowDimensions`, does not render again when only the window's size changes. */
export function useIsLargeText(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isLargeText);
}
