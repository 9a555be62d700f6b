import type { TrendPoint } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, Text, useFormatter, usePalette, VStack } from '../../ui';

const CHART_HEIGHT = 132;

function TrendColumn({
  point: { month, spend, usage },
  heightPerUnit,
}: {
  point: TrendPoint;
  heightPerUnit: number;
}): ReactNode {
  const palette = usePalette();
  const { formatDate } = useFormatter();
  const limitedSpend = Math.max(0, usage ? usage.limit - usage.remaining : spend);
  const color = usage?.level === 'exceeded' ? palette.error : palette.accent;
  return (
    <VStack fill gap="xs">
      <View style={styles.plot}>
        <View style={styles.bar}>
          {/* Spend in categories that have no limit is paler, and is not measured against the line. */}
          <View
            style={[
              styles.unlimited,
              { height: Math.max(0, spend - limitedSpend) * heightPerUnit, backgroundColor: palette.accent },
            ]}
          />
          <View style={{ height: limitedSpend * heightPerUnit, backgroundColor: color }} />
        </View>
        {usage && (
          <View
            style={[styles.limitLine, { bottom: usage.limit * heightPerUnit, backgroundColor: palette.text }]}
          />
        )}
      </View>
      <Text variant="labelSmall" tone="mutedText" style={styles.label}>
        {formatDate(`${month}-01`, 'narrowMonth')}
      </Text>
    </VStack>
  );
}

/** Decorative: the list under it gives the same figures. */
export function TrendChart({ points }: { points: readonly TrendPoint[] }): ReactNode {
  const maxValue = Math.max(1, ...points.flatMap(({ spend, usage }) => [spend, usage?.limit ?? 0]));
  return (
    <View aria-hidden style={styles.chart}>
      {points.map((point) => (
        <TrendColumn key={point.month} point={point} heightPerUnit={CHART_HEIGHT / maxValue} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
  bar: { marginHorizontal: spacing.xs, borderRadius: radius.sm / 2, overflow: 'hidden' },
  unlimited: { opacity: 0.3 },
  limitLine: { position: 'absolute', left: 0, right: 0, height: 1.5 },
  label: { textAlign: 'center' },
});
