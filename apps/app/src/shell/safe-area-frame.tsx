import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VStack } from '../ui';
import { useBottomInset } from '../ui/keyboard';
import { useIsSheetOpen } from '../ui/sheet/open-sheets';

/** Keeps content clear of the status bar, the notch and, unless the keyboard covers it, the home bar. */
export function SafeAreaFrame({ children }: { children: ReactNode }): ReactNode {
  const { top, right, left } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isSheetOpen = useIsSheetOpen();
  return (
    <VStack
      fill
      // Otherwise the next prop would add and remove a native view above every screen.
      collapsable={false}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : undefined}
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      {children}
    </VStack>
  );
}
