import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, Text, VStack } from '../../ui';

/** One labelled figure. Renders nothing without a value. */
export function Stat({ label, value }: { label: string; value: string | null }): ReactNode {
  if (value === null) return null;
  return (
    <VStack accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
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

const styles = StyleSheet.create({ stat: { minWidth: '28%' }, value: { fontSize: 18 } });
