import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VStack } from '../ui';

/** Keeps content clear of the status bar, the notch and, unless the keyboard covers it, the home bar. */
export function SafeAreaFrame({ children }: { children: ReactNode }): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <VStack
      fill
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: isKeyboardVisible ? 0 : bottom,
        paddingLeft: left,
      }}
    >
      {children}
    </VStack>
  );
}
