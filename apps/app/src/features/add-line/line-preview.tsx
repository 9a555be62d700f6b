import { buildLineTiming, type InterpretedLine } from '@all-one/domain/add-line';
import { formatCount, type LocalTime } from '@all-one/domain/common';
import { findCategoryOfNote } from '@all-one/domain/money';
import { describeRule } from '@all-one/domain/recurrence';
import type { ReactNode } from 'react';
import { useLocalTime } from '../../services';
import {
  HStack,
  IconTile,
  SummaryPanel,
  Text,
  useFormatter,
  VisibilityNotice,
  VStack,
  type Formatter,
} from '../../ui';
import { SLOT_APPEARANCES } from '../../ui/meals/slot-appearance';
import { MODULE_APPEARANCES } from '../../ui/modules';
import { UNCATEGORISED } from '../../ui/money/category-label';
import { formatDeadline } from '../../ui/plan/format-deadline';
import type { LoadedTargets } from './use-line-targets';

interface LineDescription {
  readonly title: string;
  readonly details: readonly (string | null)[];
}

function describeLine(
  line: InterpretedLine,
  targets: LoadedTargets,
  formatter: Formatter,
  now: LocalTime,
): LineDescription {
  const formatDay = (date: string): string => formatter.formatRelativeDate(date, now.date);
  switch (line.kind) {
    case 'money': {
      if (!line.amount) return { title: line.note, details: ['Enter the amount next'] };
      const categoryId = findCategoryOfNote(targets.earlierNotes, line.note);
      const category = targets.categories.find(({ id }) => id === categoryId) ?? UNCATEGORISED;
      return {
        title: `${formatter.formatAmount(line.amount)} ${line.note}`,
        details: [category.name, formatDay(line.date)],
      };
    }
    case 'calendar': {
      const { time } = buildLineTiming(line, now.timeZone);
      const times = time
        ? `${formatter.formatTime(time.start)} – ${formatter.formatTime(time.end)}`
        : 'All day';
      return {
        title: line.title,
        details: [formatDay(line.date), times, line.rule && describeRule(line.rule, line.date)],
      };
    }
    case 'plan': {
      const { title, date, time, rule } = line;
      return {
        title,
        details: date
          ? [`Due: ${formatDeadline(formatter, { date, time }, now.date)}`, rule && describeRule(rule, date)]
          : ['No deadline'],
      };
    }
    case 'shopping':
      return {
        title: line.items.map(({ name, quantity }) => (quantity ? `${name} (${quantity})` : name)).join(', '),
        details: [formatCount(line.items.length, 'item')],
      };
    case 'meals':
      return { title: line.name, details: [SLOT_APPEARANCES[line.slot].label, formatDay(line.date)] };
    case 'watch':
      return { title: line.query, details: ['Search films and series'] };
  }
}

/** Shows what was understood, and who will see it. */
export function LinePreview({ line, targets }: { line: InterpretedLine; targets: LoadedTargets }): ReactNode {
  const { title, details } = describeLine(line, targets, useFormatter(), useLocalTime());
  const destination = targets.destinations[line.kind];
  return (
    <SummaryPanel role="status" aria-label="Understood as" aria-live="polite">
      <HStack gap="md">
        <IconTile name={MODULE_APPEARANCES[line.kind].icon} size={48} />
        <VStack fill>
          <Text variant="titleLarge">{title}</Text>
          <Text tone="mutedText">{[...details, destination?.name].filter(Boolean).join(' · ')}</Text>
        </VStack>
      </HStack>
      <VisibilityNotice spaceId={destination?.spaceId} />
    </SummaryPanel>
  );
}
