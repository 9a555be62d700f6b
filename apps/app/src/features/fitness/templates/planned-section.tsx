import { listNextOccurrences, type WorkoutOccurrence, type WorkoutSource } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { useToday } from '../../../services';
import { IconTile, ListRow, openRecord, SectionHeader, useFormatter } from '../../../ui';
import { useScheduleRecords } from '../../../ui/fitness/workout-hooks';
import { SwipeRow } from '../../../ui/list/swipe-row';
import { useRepeatLabel, useSkipOccurrence } from './schedule-hooks';
import { StartButton } from './template-section';

function OccurrenceRow({
  occurrence,
  onStart,
}: {
  occurrence: WorkoutOccurrence;
  onStart: () => void;
}): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const skipOccurrence = useSkipOccurrence();
  const { plan, date } = occurrence;
  const repeatLabel = useRepeatLabel(plan);
  return (
    <SwipeRow label={repeatLabel ? 'Skip' : 'Delete'} onDelete={() => skipOccurrence(occurrence)}>
      <ListRow
        title={plan.name}
        subtitle={[formatRelativeDate(date, today), date < today && 'Missed', repeatLabel]
          .filter(Boolean)
          .join(' · ')}
        leading={<IconTile name={repeatLabel ? 'calendar-sync-outline' : 'calendar-blank-outline'} />}
        endControl={<StartButton name={`planned ${plan.name}`} onPress={onStart} />}
        onPress={() => openRecord('/fitness/workout', plan, { date })}
      />
    </SwipeRow>
  );
}

/** Each plan's next date. Renders nothing if there is none. */
export function PlannedSection({ onStart }: { onStart: (source: WorkoutSource) => void }): ReactNode {
  const today = useToday();
  const records = useScheduleRecords({ from: today });
  const occurrences = records ? listNextOccurrences(records, today) : [];
  if (occurrences.length === 0) return null;
  return (
    <>
      <SectionHeader title="Planned" />
      {occurrences.map((occurrence) => (
        <OccurrenceRow
          key={occurrence.id}
          occurrence={occurrence}
          onStart={() => onStart({ type: 'planned', occurrence })}
        />
      ))}
    </>
  );
}
