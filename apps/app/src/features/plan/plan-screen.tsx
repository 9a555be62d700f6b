import { PLAN_ITEM_TYPES, type PlanItemType } from '@all-one/domain/plan';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipGroup, Screen, spacing, type Option } from '../../ui';
import { TYPE_APPEARANCES } from '../../ui/plan/plan-appearance';
import { PlanCalendarSwitch } from '../../ui/plan/plan-calendar-switch';
import { ItemAddBar } from './item-add-bar';
import { PlanList } from './plan-list';

const FILTER_OPTIONS: readonly Option<PlanItemType | null>[] = [
  { value: null, label: 'All' },
  ...PLAN_ITEM_TYPES.map((type) => ({ value: type, label: `${TYPE_APPEARANCES[type].label}s` })),
];

export function PlanScreen(): ReactNode {
  const [type, setType] = useState<PlanItemType | null>(null);
  return (
    <Screen
      variant="tab"
      title="Plan"
      headerActions={<PlanCalendarSwitch current="plan" />}
      footer={<ItemAddBar type={type ?? 'task'} />}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filter}
        contentContainerStyle={styles.filterContent}
      >
        <ChipGroup label="Filter by type" options={FILTER_OPTIONS} value={type} onChange={setType} />
      </ScrollView>
      <PlanList type={type} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  filterContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
