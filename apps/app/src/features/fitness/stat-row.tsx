import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HStack, spacing, Text, VStack } from '../../ui';

/** The window width, at the default text size, that one column needs for a figure such as "1 h 12 min". */
const MIN_COLUMN_WIDTH = 120;

/** One labelled figure. Renders nothing without a value. */
export function Stat({ label, value }: { label: string; value: string | null }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (value === null) return null;
  const columnStyle = width / fontScale < 3 * MIN_COLUMN_WIDTH ? styles.halfWidth : styles.thirdWidth;
  return (
    <VStack accessible role="group" aria-label={`${label}: ${value}`} style={columnStyle}>
      <Text variant="titleLarge" style={styles.value}>
        {value}
      </Text>
      <Text variant="bodySmall" tone="mutedText">
        {label}
      </Text>
    </VStack>
  );
}

export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <HStack wrap gap="md">
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  halfWidth: { minWidth: '46%', paddingRight: spacing.lg },
  thirdWidth: { minWidth: '30%' },
  value: { fontSize: 18 },
});
