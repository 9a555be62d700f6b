import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
}

const SLICE_GAP = 3;

export function DonutChart({ label, slices, size, thickness }: DonutChartProps): ReactNode {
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
  return (
    <View accessible role="img" aria-label={label} style={styles.startAtTop}>
      <Svg width={size} height={size}>
        {slices.length === 0 && <Circle {...ring} stroke={palette.accentContainer} />}
        {slices.map(({ id, value, color }, index) => (
          <Circle
            key={id}
            {...ring}
            stroke={color}
            strokeDasharray={[Math.max(1, value * lengthPerUnit - gap), circumference]}
            strokeDashoffset={-sumValues(index) * lengthPerUnit - gap / 2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ startAtTop: { alignSelf: 'center', transform: [{ rotate: '-90deg' }] } });
