import { getLocalTime } from '@all-one/domain/common';
import { getStepProgress, isDone, isOverdue, summarizeRepeat, type PlanEntry } from '@all-one/domain/plan';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalTime } from '../../services';
import { useFormatter } from '../formatter-context';
import { Icon, type IconName } from '../icon';
import { HStack } from '../layout';
import { Text, type TextTone } from '../text';
import { usePalette } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { formatDeadline } from './format-deadline';
import { PRIORITY_APPEARANCES, TYPE_APPEARANCES } from './plan-appearance';

const PIE_ICON_COUNT = 8;

interface TagProps {
  readonly icon?: IconName;
  /** For screen readers, where the icon says more than `text`. */
  readonly iconLabel?: string;
  readonly text: string;
  readonly tone?: TextTone;
}

function Tag({ icon, iconLabel, text, tone = 'mutedText' }: TagProps): ReactNode {
  const palette = usePalette();
  return (
    <HStack gap="xs" style={styles.shrink}>
      {icon && (
        <HStack role={iconLabel ? 'img' : undefined} aria-label={iconLabel}>
          <Icon name={icon} size={15} color={palette[tone]} />
        </HStack>
      )}
      <Text tone={tone} numberOfLines={2} style={styles.shrink}>
        {text}
      </Text>
    </HStack>
  );
}

function DeadlineTag({ entry, impliedDate }: EntryTagsProps): ReactNode {
  const formatter = useFormatter();
  const now = useLocalTime();
  const { deadline } = entry;
  if (!deadline) return null;
  const text = formatDeadline(formatter, deadline, now.date);
  if (isOverdue(entry, now))
    return <Tag icon="alert-circle-outline" iconLabel="Overdue" tone="error" text={text} />;
  if (deadline.date !== impliedDate) return <Tag text={text} />;
  return deadline.time && <Tag text={formatter.formatTime(deadline.time)} />;
}

function CompletionTag({ completedAt }: { completedAt: number }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const now = useLocalTime();
  const { date } = getLocalTime(completedAt, now.timeZone);
  return <Tag icon="check" iconLabel="Done" text={formatRelativeDate(date, now.date)} />;
}

function getPieIcon(percent: number): IconName {
  const sliceCount = Math.floor((percent / 100) * PIE_ICON_COUNT);
  return sliceCount === 0 ? 'circle-outline' : (`circle-slice-${sliceCount}` as IconName);
}

function ItemTags({ entry }: { entry: PlanEntry }): ReactNode {
  const { type, priority, repeat } = entry.item;
  const progress = getStepProgress(entry.steps);
  return (
    <>
      {repeat && <Tag icon="repeat" iconLabel="Repeats" text={summarizeRepeat(repeat)} />}
      {priority < 3 && (
        <Tag
          icon={PRIORITY_APPEARANCES[priority].icon}
          iconLabel="Priority"
          text={PRIORITY_APPEARANCES[priority].label}
          tone={isDone(entry) ? 'mutedText' : 'accent'}
        />
      )}
      {progress && (
        <Tag icon={getPieIcon(progress.percent)} iconLabel="Steps done" text={`${progress.percent}%`} />
      )}
      {type !== 'task' && <Tag icon={TYPE_APPEARANCES[type].icon} text={TYPE_APPEARANCES[type].label} />}
    </>
  );
}

export interface EntryTagsProps {
  readonly entry: PlanEntry;
  /** A date that the heading above the row already states. */
  readonly impliedDate?: string;
  /** Set on the item's own screen, where a step need not name it. */
  readonly hidesItemTitle?: boolean;
  /** Shows when the entry was done instead of its deadline. */
  readonly showsCompletionDate?: boolean;
}

/** The line under an entry's title. */
export function EntryTags({
  entry,
  impliedDate,
  hidesItemTitle,
  showsCompletionDate,
}: EntryTagsProps): ReactNode {
  const { step, item } = entry;
  const { notes } = step ?? item;
  return (
    <HStack wrap style={styles.tags}>
      {showsCompletionDate && entry.completedAt !== null ? (
        <CompletionTag completedAt={entry.completedAt} />
      ) : (
        <DeadlineTag entry={entry} impliedDate={impliedDate} />
      )}
      {!step && <ItemTags entry={entry} />}
      {step && !hidesItemTitle && (
        <Tag icon="subdirectory-arrow-right" iconLabel="Step of" text={item.title} />
      )}
      {notes !== '' && (
        <Text tone="mutedText" numberOfLines={1} style={styles.notes}>
          {notes.split('\n', 1)[0]}
        </Text>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: spacing.sm },
  notes: { width: '100%' },
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
