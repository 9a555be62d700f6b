import { getStepProgress, isDone, isOverdue, type PlanEntry } from '@all-one/domain/plan';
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
  readonly text?: string;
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
      {text && (
        <Text tone={tone} numberOfLines={2} style={styles.shrink}>
          {text}
        </Text>
      )}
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

function getPieIcon(percent: number): IconName {
  const sliceCount = Math.floor((percent / 100) * PIE_ICON_COUNT);
  return sliceCount === 0 ? 'circle-outline' : (`circle-slice-${sliceCount}` as IconName);
}

function ItemTags({ entry }: { entry: PlanEntry }): ReactNode {
  const { type, priority, repeat, notes } = entry.item;
  const progress = getStepProgress(entry.steps);
  return (
    <>
      {repeat && <Tag icon="repeat" iconLabel="Repeats" />}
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
      {type !== 'task' && <Tag icon={TYPE_APPEARANCES[type].icon} iconLabel={TYPE_APPEARANCES[type].label} />}
      {notes !== '' && <Tag icon="text" iconLabel="Has notes" />}
    </>
  );
}

export interface EntryTagsProps {
  readonly entry: PlanEntry;
  /** A date that the heading above the row already states. */
  readonly impliedDate?: string;
  /** Set on the item's own screen, where a step need not name it. */
  readonly hidesItemTitle?: boolean;
}

/** The line under an entry's title. */
export function EntryTags({ entry, impliedDate, hidesItemTitle }: EntryTagsProps): ReactNode {
  const { step, item } = entry;
  return (
    <HStack wrap style={styles.tags}>
      <DeadlineTag entry={entry} impliedDate={impliedDate} />
      {!step && <ItemTags entry={entry} />}
      {step && !hidesItemTitle && (
        <Tag icon="subdirectory-arrow-right" iconLabel="Step of" text={item.title} />
      )}
      {step && step.notes !== '' && <Tag icon="text" iconLabel="Has notes" />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: spacing.sm },
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
