import { MS_PER_DAY } from '@all-one/domain/common';
import { sortByCompletion, type PlanEntry } from '@all-one/domain/plan';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, HStack, Icon, MIN_TOUCH_SIZE, spacing, Text, Touchable } from '../../ui';
import { useItemEntries } from '../../ui/plan/use-plan-entries';

interface DonePeriod {
  readonly dayCount: number;
  readonly label: string;
}

/** Finished items are loaded only as far back as the user asks. */
const DONE_PERIODS: readonly DonePeriod[] = [
  { dayCount: 30, label: 'in the last 30 days' },
  { dayCount: 365, label: 'in the last year' },
  { dayCount: Infinity, label: 'so far' },
];

interface DoneSection {
  /** Undefined while the section is collapsed. */
  readonly period: DonePeriod | undefined;
  readonly entries: readonly PlanEntry[];
  readonly extendPeriod: () => void;
  readonly collapseSection: () => void;
}

/** The items that were finished before `endTime`, latest first. */
export function useDoneSection(endTime: number): DoneSection {
  const [periodIndex, setPeriodIndex] = useState(-1);
  const period = DONE_PERIODS[periodIndex];
  const entries = useItemEntries(
    period && { from: Math.max(0, endTime - period.dayCount * MS_PER_DAY), to: endTime - 1 },
  );
  return {
    period,
    entries: sortByCompletion(entries ?? []),
    extendPeriod: () => setPeriodIndex(periodIndex + 1),
    collapseSection: () => setPeriodIndex(-1),
  };
}

export function DoneToggle({ isExpanded, onPress }: { isExpanded: boolean; onPress: () => void }): ReactNode {
  return (
    <Touchable role="button" aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <HStack gap="xs" style={styles.line}>
        <Text variant="titleSmall" tone="mutedText">
          Done
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </HStack>
    </Touchable>
  );
}

export function DoneFooter({
  period,
  doneCount,
  isListEmpty,
  onExtend,
}: {
  period: DonePeriod | undefined;
  doneCount: number;
  isListEmpty: boolean;
  onExtend: () => void;
}): ReactNode {
  if (!period && isListEmpty)
    return <Button label="Show done items" onPress={onExtend} style={styles.centered} />;
  if (!period) return <DoneToggle isExpanded={false} onPress={onExtend} />;
  return (
    <HStack spread style={styles.line}>
      <Text tone="mutedText">{`${doneCount || 'Nothing'} done ${period.label}`}</Text>
      {period.dayCount < Infinity && <Button compact label="Show earlier" onPress={onExtend} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
  toggle: { marginTop: spacing.md },
  line: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
});
