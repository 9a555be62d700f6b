import { createContext, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { playSelectionHaptic } from '../haptics';
import { Icon, type IconName } from '../icon';
import { HStack } from '../layout';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { spacing } from '../theme/tokens';

const DELETE_THRESHOLD = 96;

interface SwipeRowProps {
  /** "Delete" unless the swipe does something else, such as "Leave". */
  readonly label?: string;
  readonly icon?: IconName;
  /** Shows the icon without the label, for a narrow cell. */
  readonly isCompact?: boolean;
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

/** Lets the `ListRow` inside offer the swipe to screen readers, and tell a swipe from a press. */
export const SwipeContext = createContext<{
  label: string;
  onDelete: () => void;
  isSwiping: () => boolean;
} | null>(null);

/** Swiping left calls `onDelete`. If the row is still rendered after that, it slides back. */
export function SwipeRow({
  label = 'Delete',
  icon = 'trash-can-outline',
  isCompact,
  onDelete,
  children,
}: SwipeRowProps): ReactNode {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  function handleRelease(): void {
    playSelectionHaptic();
    onDelete();
  }

  function renderAction(): ReactNode {
    return (
      <HStack aria-hidden fill gap="sm" style={[styles.action, { backgroundColor: palette.error }]}>
        <Icon name={icon} color={palette.background} />
        {!isCompact && (
          <Text variant="labelLarge" style={{ color: palette.background }}>
            {label}
          </Text>
        )}
      </HStack>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderAction}
      childrenContainerStyle={{ backgroundColor: palette.background }}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableWillOpen={handleRelease}
      onSwipeableOpen={() => swipeableRef.current?.close()}
      onSwipeableClose={() => (isSwipingRef.current = false)}
    >
      <SwipeContext value={{ label, onDelete, isSwiping: () => isSwipingRef.current }}>
        {children}
      </SwipeContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({ action: { justifyContent: 'flex-end', paddingHorizontal: spacing.xl } });
