import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from './theme/theme';

export interface DonutSlice {
  readonly id: string;
  /** Positive. */
  readonly value: number;
  readonly color: string;
}

interface DonutChartProps {
  /** The chart's text equivalent. */
  readonly label: string;
  readonly slices: readonly DonutSlice[];
  readonly size: number;
  readonly thickness: number;
  /** Dims every other slice. */
  readonly selectedId?: string | null;
  readonly onPressSlice?: (id: string) => void;
}

const SLICE_GAP = 3;

export function DonutChart({
  label,
  slices,
  size,
  thickness,
  selectedId,
  onPressSlice,
}: DonutChartProps): ReactNode {
  const palette = usePalette();
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * ring.r;
  const sumValues = (count: number): number =>
    slices.slice(0, count).reduce((total, { value }) => total + value, 0);
  const lengthPerUnit = circumference / sumValues(slices.length);
  const gap = slices.length > 1 ? SLICE_GAP : 0;

  // By angle, so that the whole sector is a target and not only its thin arc.
  function handleRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const clockwiseTurn = (Math.atan2(locationX - ring.cx, ring.cy - locationY) / (2 * Math.PI) + 1) % 1;
    const slice = slices.find(
      (_, index) => sumValues(index + 1) * lengthPerUnit >= clockwiseTurn * circumference,
    );
    if (slice) onPressSlice?.(slice.id);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => onPressSlice !== undefined}
      onResponderRelease={handleRelease}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          {slices.length === 0 && <Circle {...ring} stroke={palette.accentContainer} />}
          {slices.map(({ id, value, color }, index) => (
            <Circle
              key={id}
              {...ring}
              stroke={color}
              opacity={selectedId && selectedId !== id ? 0.25 : 1}
              strokeDasharray={[Math.max(1, value * lengthPerUnit - gap), circumference]}
              strokeDashoffset={-sumValues(index) * lengthPerUnit - gap / 2}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

// An SVG circle starts at three o'clock.
const styles = StyleSheet.create({
  ring: { alignSelf: 'flex-start', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
