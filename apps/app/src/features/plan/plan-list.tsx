import { addDays } from '@all-one/domain/common';
import {
  groupByDeadline,
  isDone,
  type DeadlineGroup,
  type PlanEntry,
  type PlanItemType,
  type WallClock,
} from '@all-one/domain/plan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalTime, useToday } from '../../services';
import { Button, IMPORT_ACTION, ItemList, SectionHeader, spacing } from '../../ui';
import type { EntryTagsProps } from '../../ui/plan/entry-tags';
import { useEntryActions } from '../../ui/plan/use-entry-actions';
import { useOpenEntries, useRecentTicks } from '../../ui/plan/use-plan-entries';
import { DoneFooter, DoneToggle, useDoneSection } from './done-section';
import { PlanListRow } from './plan-list-row';

const GROUP_TITLES: Readonly<Record<DeadlineGroup, string>> = {
  overdue: 'Overdue',
  today: 'Today',
  tomorrow: 'Tomorrow',
  thisWeek: 'This week',
  later: 'Later',
  noDate: 'No date',
};

interface GroupSection {
  readonly group: DeadlineGroup;
  readonly entries: readonly PlanEntry[];
}

type PlanListItem = { readonly id: string } & (
  { readonly section: GroupSection } | { readonly row: EntryTagsProps } | { readonly onCollapse: () => void }
);

function GroupHeader({ group, entries }: GroupSection): ReactNode {
  const { moveToDate } = useEntryActions();
  const today = useToday();
  const openEntries = entries.filter((entry) => !isDone(entry));
  return (
    <SectionHeader title={GROUP_TITLES[group]}>
      {group === 'overdue' && openEntries.length > 0 && (
        <Button
          compact
          label="Move all to today"
          style={styles.headerButton}
          onPress={() => moveToDate(openEntries, today)}
        />
      )}
    </SectionHeader>
  );
}

function listGroupedItems(entries: readonly PlanEntry[], now: WallClock): PlanListItem[] {
  const impliedDates: Partial<Record<DeadlineGroup, string>> = {
    today: now.date,
    tomorrow: addDays(now.date, 1),
  };
  return groupByDeadline(entries, now).flatMap((section) => [
    { id: `group/${section.group}`, section },
    ...section.entries.map((entry) => ({
      id: entry.id,
      row: { entry, impliedDate: impliedDates[section.group] },
    })),
  ]);
}

function listDoneItems(entries: readonly PlanEntry[], onCollapse: () => void): PlanListItem[] {
  return [
    { id: 'group/done', onCollapse },
    ...entries.map((entry) => ({ id: entry.id, row: { entry, showsCompletionDate: true } })),
  ];
}

function renderListItem(item: PlanListItem): ReactNode {
  if ('section' in item) return <GroupHeader {...item.section} />;
  if ('row' in item) return <PlanListRow {...item.row} />;
  return <DoneToggle isExpanded onPress={item.onCollapse} />;
}

/** `type` is null for every type. */
export function PlanList({ type }: { type: PlanItemType | null }): ReactNode {
  const now = useLocalTime();
  const { doneSince, dismissTicks } = useRecentTicks();
  const done = useDoneSection(doneSince);
  const hasType = ({ item }: PlanEntry): boolean => type === null || item.type === type;
  const openEntries = useOpenEntries(doneSince)?.filter(hasType);
  const doneEntries = done.entries.filter(hasType);
  const doneItems = done.period ? listDoneItems(doneEntries, done.collapseSection) : [];

  function showMoreDone(): void {
    dismissTicks();
    done.extendPeriod();
  }

  return (
    <ItemList
      key={type}
      items={openEntries && [...listGroupedItems(openEntries, now), ...doneItems]}
      renderItem={renderListItem}
      footer={
        openEntries && (
          <DoneFooter
            period={done.period}
            doneCount={doneEntries.length}
            isListEmpty={openEntries.length === 0}
            onExtend={showMoreDone}
          />
        )
      }
      empty={{
        icon: 'check-circle-outline',
        message: type ? `No ${type}s to do.` : 'Nothing to do. Try “Pay rent friday”.',
        secondaryAction: IMPORT_ACTION,
        action: {
          label: `Add ${type ?? 'task'}`,
          icon: 'plus',
          onPress: () => router.navigate({ pathname: '/plan/new-item', params: { type } }),
        },
      }}
    />
  );
}

// The button keeps its touch size without making this header taller than the others.
const styles = StyleSheet.create({ headerButton: { marginVertical: -14, marginRight: -spacing.sm } });
