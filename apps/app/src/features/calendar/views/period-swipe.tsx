import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cancelPress } from './cancel-press';

const STEP_DISTANCE = 64;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const FADE_DISTANCE = 200;

interface PeriodSwipeProps {
  readonly onStep: (direction: -1 | 1) => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Follows a horizontal swipe, and then slides the next or previous period in from the other side. */
export function PeriodSwipe({ onStep, style, children }: PeriodSwipeProps): ReactNode {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      scheduleOnRN(cancelPress);
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (!canceled && Math.abs(distance) >= STEP_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        offset.set(direction * FADE_DISTANCE);
        scheduleOnRN(onStep, direction);
      }
      offset.set(withTiming(0, { duration: 220 }));
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0.15, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.clip, style]}>
        <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
