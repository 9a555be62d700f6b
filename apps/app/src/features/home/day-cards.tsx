import { clipSpanToDate, convertMinuteToTime, MINUTES_PER_DAY } from '@all-one/domain/calendar';
import { isDone } from '@all-one/domain/plan';
import type { ReactNode } from 'react';
import { useLocalTime, useSettings } from '../../services';
import { Icon, ListRow, openRecord, Text, useFormatter } from '../../ui';
import { CalendarItemRow } from '../../ui/calendar/calendar-item-row';
import { openOccurrence } from '../../ui/calendar/open-occurrence';
import { SLOT_APPEARANCES } from '../../ui/meals/slot-appearance';
import { PlanEntryRow } from '../../ui/plan/plan-entry-row';
import { ModuleCard } from '../../ui/module-card';
import { formatOverflow, MAX_CARD_ROWS, takeOpenRows } from './card-rows';
import type { Day } from './use-day';

export function EventsCard({ day: { occurrences } }: { day: Day }): ReactNode {
  const now = useLocalTime();
  // When they do not all fit, those that have ended make room first.
  const endedOccurrences = occurrences.filter((occurrence) => {
    const { endMinute } = clipSpanToDate(occurrence, now.date);
    return endMinute < MINUTES_PER_DAY && convertMinuteToTime(endMinute) < now.time;
  });
  const droppedOccurrences = new Set(
    endedOccurrences.slice(0, Math.max(0, occurrences.length - MAX_CARD_ROWS)),
  );
  const visibleOccurrences = occurrences
    .filter((occurrence) => !droppedOccurrences.has(occurrence))
    .slice(0, MAX_CARD_ROWS);
  return (
    <ModuleCard module="calendar" title="Events" caption={formatOverflow(occurrences.length)}>
      {visibleOccurrences.map((occurrence) => (
        <CalendarItemRow
          key={occurrence.key}
          item={occurrence}
          date={now.date}
          onPress={() => openOccurrence(occurrence)}
        />
      ))}
    </ModuleCard>
  );
}

export function TasksCard({ day: { dueEntries, date } }: { day: Day }): ReactNode {
  const openCount = dueEntries.filter((entry) => !isDone(entry)).length;
  return (
    <ModuleCard module="plan" title="Tasks" caption={openCount === 0 ? 'All done' : `${openCount} to do`}>
      {takeOpenRows(dueEntries, (entry) => !isDone(entry)).map((entry) => (
        <PlanEntryRow key={entry.id} entry={entry} impliedDate={date} />
      ))}
    </ModuleCard>
  );
}

export function MealsCard({ day: { meals } }: { day: Day }): ReactNode {
  const { formatNumber } = useFormatter();
  const kcalTarget = useSettings()?.kcalTarget;
  const { kcal } = meals.totals;
  const caption = kcalTarget
    ? `${formatNumber(kcal)} of ${formatNumber(kcalTarget)} kcal`
    : `${formatNumber(kcal)} kcal`;
  return (
    <ModuleCard module="meals" title="Meals" caption={kcal > 0 ? caption : undefined}>
      {meals.eatenEntries.map((entry) => {
        const { label, icon } = SLOT_APPEARANCES[entry.slot];
        return (
          <ListRow
            key={entry.id}
            title={entry.name}
            leading={<Icon name={icon} />}
            trailing={<Text tone="mutedText">{label}</Text>}
            onPress={() => openRecord('/meals/meal', entry)}
          />
        );
      })}
    </ModuleCard>
  );
}
