import { skipOccurrence, type Workout, type WorkoutOccurrence } from '@all-one/domain/fitness';
import { describeRule } from '@all-one/domain/recurrence';
import { useCommandContext } from '../../../services';
import { useFormatter, useMutations } from '../../../ui';

/** Null for a workout that is planned for one date. */
export function useRepeatLabel({ repeatRule, scheduledFor }: Workout): string | null {
  const { formatDate } = useFormatter();
  return (
    repeatRule &&
    scheduledFor &&
    describeRule(repeatRule, scheduledFor, (date) => formatDate(date, 'dayMonth'))
  );
}

export function useSkipOccurrence(): (occurrence: WorkoutOccurrence) => void {
  const context = useCommandContext();
  const { deleteWithUndo } = useMutations();
  return (occurrence) =>
    deleteWithUndo(
      skipOccurrence(context, occurrence),
      occurrence.plan.repeatRule === null ? 'Workout deleted' : 'Workout skipped',
    );
}
