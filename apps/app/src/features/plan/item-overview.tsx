import {
  describeRepeat,
  getStepProgress,
  isDone,
  isOverdue,
  planItemEntity,
  PRIORITIES,
  type PlanEntry,
  type PlanItem,
  type StepProgress,
} from '@all-one/domain/plan';
import { formatCount } from '@all-one/domain/common';
import { editRecord } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalTime } from '../../services';
import {
  Checkbox,
  Chip,
  HStack,
  Icon,
  ListRow,
  MIN_TOUCH_SIZE,
  openRecord,
  ProgressBar,
  Sheet,
  spacing,
  SummaryPanel,
  Text,
  Touchable,
  useFormatter,
  useMutations,
  VStack,
} from '../../ui';
import { formatDeadline } from '../../ui/plan/format-deadline';
import { PRIORITY_APPEARANCES } from '../../ui/plan/plan-appearance';
import { useEntryActions } from '../../ui/plan/use-entry-actions';
import { ReminderChip } from '../../ui/reminders/reminder-chip';
import { PostponeSheet } from './postpone-sheet';

function DeadlineChip({ entry }: { entry: PlanEntry }): ReactNode {
  const formatter = useFormatter();
  const now = useLocalTime();
  const [isOpen, setIsOpen] = useState(false);
  const text = entry.deadline ? formatDeadline(formatter, entry.deadline, now.date) : 'No deadline';
  const appearance = isOverdue(entry, now)
    ? ({ label: `Overdue · ${text}`, icon: 'alert-circle-outline', color: 'red', isSelected: true } as const)
    : { label: text, icon: 'calendar-blank-outline' };
  return (
    <>
      <Chip {...appearance} onPress={() => setIsOpen(true)} />
      {isOpen && <PostponeSheet entry={entry} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

function PriorityChip({ item }: { item: PlanItem }): ReactNode {
  const { transact } = useMutations();
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon } = PRIORITY_APPEARANCES[item.priority];

  function selectPriority(priority: PlanItem['priority']): void {
    setIsOpen(false);
    void transact([editRecord(planItemEntity, item, { priority })]);
  }

  return (
    <>
      <Chip label={`${label} priority`} icon={icon} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Priority" onDismiss={() => setIsOpen(false)}>
          {PRIORITIES.map((priority) => (
            <ListRow
              key={priority}
              title={PRIORITY_APPEARANCES[priority].label}
              leading={<Icon name={PRIORITY_APPEARANCES[priority].icon} />}
              selection={{ role: 'radio', isSelected: priority === item.priority }}
              onPress={() => selectPriority(priority)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

function ProgressPanel({ doneCount, stepCount, percent }: StepProgress): ReactNode {
  return (
    <SummaryPanel>
      <HStack spread gap="sm">
        <Text variant="headlineSmall">{`${percent}%`}</Text>
        <Text tone="mutedText">
          {doneCount === stepCount ? 'Done' : `${doneCount} of ${formatCount(stepCount, 'step')}`}
        </Text>
      </HStack>
      <ProgressBar label="Steps done" fraction={percent / 100} />
    </SummaryPanel>
  );
}

/** All of an item's screen that is above its steps. */
export function ItemOverview({ entry }: { entry: PlanEntry }): ReactNode {
  const { formatDate } = useFormatter();
  const { toggleDone } = useEntryActions();
  const { item } = entry;
  const progress = getStepProgress(entry.steps);
  const editNotes = (): void => openRecord('/plan/edit-item', item, { focus: 'notes' });
  return (
    <VStack gap="md" style={styles.overview}>
      <HStack gap="xs" style={styles.heading}>
        <Checkbox label={item.title} isChecked={isDone(entry)} onChange={() => toggleDone(entry)} />
        <Text
          role="heading"
          aria-level={2}
          variant="headlineSmall"
          tone={isDone(entry) ? 'mutedText' : 'text'}
          style={styles.title}
        >
          {item.title}
        </Text>
      </HStack>
      {item.notes !== '' && (
        <Touchable role="button" accessibilityHint="Edits the notes" onPress={editNotes} style={styles.notes}>
          <Text variant="bodyLarge" tone="mutedText" numberOfLines={12}>
            {item.notes}
          </Text>
        </Touchable>
      )}
      <HStack wrap gap="sm" style={styles.inset}>
        <DeadlineChip entry={entry} />
        <ReminderChip entry={entry} />
        <PriorityChip item={item} />
        {item.repeat && (
          <Chip
            icon="repeat"
            label={describeRepeat(item.repeat, (date) => formatDate(date, 'dayMonth'))}
            onPress={() => openRecord('/plan/edit-item', item)}
          />
        )}
        {item.notes === '' && <Chip icon="text" label="Add notes" onPress={editNotes} />}
      </HStack>
      {progress && <ProgressPanel {...progress} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  overview: { paddingBottom: spacing.sm },
  heading: { alignItems: 'flex-start', paddingLeft: spacing.sm, paddingRight: spacing.lg },
  title: { flex: 1, minWidth: 0, paddingTop: 6 },
  notes: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
});
