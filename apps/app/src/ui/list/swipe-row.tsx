import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playSelectionHaptic } from '../haptics';
import { Icon, type IconName } from '../icon';
import { HStack } from '../layout';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { SwipeContext } from './swipe-context';

const ACTIVATION_DISTANCE = 10;
const DELETE_THRESHOLD = 96;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.05;
/** More than the width of any row. */
const EXIT_DISTANCE = 800;
const SLIDE_TIMING = { duration: 220 };

interface SwipeRowProps {
  /** "Delete" unless the swipe does something else, such as "Leave". */
  readonly label?: string;
  readonly icon?: IconName;
  /** Shows the icon without the label, for a narrow cell. */
  readonly isCompact?: boolean;
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

function SwipeAction({ icon, label }: { icon: IconName; label: string | undefined }): ReactNode {
  const palette = usePalette();
  return (
    <HStack aria-hidden gap="sm" style={[styles.action, { backgroundColor: palette.error }]}>
      <Icon name={icon} color={palette.background} />
      {label !== undefined && (
        <Text variant="labelLarge" style={{ color: palette.background }}>
          {label}
        </Text>
      )}
    </HStack>
  );
}

/**
 * Swiping left calls `onDelete`. If the row is still rendered after that, it slides back.
 * Gesture Handler's `Swipeable` would mount two gestures and six animated views for every row.
 */
export function SwipeRow({
  label = 'Delete',
  icon = 'trash-can-outline',
  isCompact,
  onDelete,
  children,
}: SwipeRowProps): ReactNode {
  const palette = usePalette();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);

  function handleRelease(): void {
    playSelectionHaptic();
    onDelete();
  }

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const isDeleting = !canceled && translationX + velocityX * FLICK_SECONDS < -DELETE_THRESHOLD;
      if (isDeleting) scheduleOnRN(handleRelease);
      const slideBack = withTiming(0, SLIDE_TIMING, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(setIsSwiping, false);
      });
      offset.set(isDeleting ? withSequence(withTiming(-EXIT_DISTANCE, SLIDE_TIMING), slideBack) : slideBack);
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        {isSwiping && <SwipeAction icon={icon} label={isCompact ? undefined : label} />}
        <Animated.View
          // A row at rest has no animated style, which is slow to mount.
          style={[
            { backgroundColor: palette.background },
            isSwiping && { transform: [{ translateX: offset }] },
          ]}
        >
          <SwipeContext value={{ label, onDelete, isSwiping }}>{children}</SwipeContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  action: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', paddingHorizontal: spacing.xl },
});
