import { getLocalTime } from '@all-one/domain/common';
import { deleteWorkout, type Workout } from '@all-one/domain/fitness';
import { useTimeZone, useToday } from '../../../services';
import { navigateBack, useFormatter, useMutations, type Action } from '../../../ui';

export function useDeleteWorkout(workout: Workout): () => void {
  const { deleteWithUndo } = useMutations();
  return () =>
    deleteWithUndo(
      deleteWorkout(workout),
      workout.status === 'active' ? 'Workout discarded' : 'Workout deleted',
    );
}

/** The menu entry that deletes the workout which its screen shows. */
export function useDeleteAndCloseAction(workout: Workout, label: string): Action {
  const deleteShownWorkout = useDeleteWorkout(workout);
  return {
    label,
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress() {
      navigateBack();
      deleteShownWorkout();
    },
  };
}

/** "Today, 18:00". */
export function useStartLabel({ date, startedAt }: Workout): string {
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const timeZone = useTimeZone();
  return [
    date && formatRelativeDate(date, today),
    startedAt !== null && formatTime(getLocalTime(startedAt, timeZone).time),
  ]
    .filter(Boolean)
    .join(', ');
}
