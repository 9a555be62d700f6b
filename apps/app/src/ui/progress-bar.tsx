import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from './theme/theme';
import { radius } from './theme/tokens';

interface ProgressBarProps {
  readonly label: string;
  /** Clamped to the range 0 to 1. */
  readonly fraction: number;
  readonly color?: string;
  readonly height?: number;
}

export function ProgressBar({ label, fraction, color, height = 6 }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height, backgroundColor: palette.divider }]}
    >
      <View
        style={[styles.track, { height, width: `${percent}%`, backgroundColor: color ?? palette.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: radius.full } });
