import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from './buttons';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { spacing } from './theme/tokens';

interface PeriodSwitcherProps {
  readonly title: string;
  readonly unit: 'day' | 'week' | 'month';
  readonly onStep: (direction: -1 | 1) => void;
  /** Shows "Today". Omit it while the period contains today. */
  readonly onReset?: () => void;
}

export function PeriodSwitcher({ title, unit, onStep, onReset }: PeriodSwitcherProps): ReactNode {
  return (
    <HStack style={styles.container}>
      <VStack fill>
        <Text role="heading" aria-level={2} aria-live="polite" variant="titleMedium">
          {title}
        </Text>
      </VStack>
      {onReset && <Button compact label="Today" onPress={onReset} />}
      <IconButton icon="chevron-left" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-right" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 48, paddingLeft: spacing.lg, paddingRight: spacing.sm },
});
