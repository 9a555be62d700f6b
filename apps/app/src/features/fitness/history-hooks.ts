import {
  buildBlocks,
  buildHistory,
  compareWorkouts,
  exerciseEntity,
  filterEntriesByWorkouts,
  findBestSets,
  listPersonalRecords,
  selectDoneWorkouts,
  selectExerciseEntries,
  selectSets,
  WORKOUT_CONTENT,
  type ExerciseBlock,
  type ExerciseHistory,
  type PersonalRecord,
  type Workout,
} from '@all-one/domain/fitness';
import { selectAll } from '@all-one/sync';
import { useMemo } from 'react';
import { useQuery } from '../../services';

// The memos keep a tick or a keystroke from recomputing years of history.

/** What was logged for `exerciseIds` in `workouts`. Undefined while loading. */
export function useExerciseHistory(
  exerciseIds: readonly string[],
  workouts: readonly Workout[] | undefined,
): ExerciseHistory | undefined {
  const exercises = useQuery(selectAll(exerciseEntity));
  const allEntries = useQuery(exercises && selectExerciseEntries(exercises, exerciseIds));
  const entries = useMemo(
    () => allEntries && workouts && filterEntriesByWorkouts(allEntries, workouts),
    [allEntries, workouts],
  );
  const sets = useQuery(entries && selectSets(WORKOUT_CONTENT, entries));
  return useMemo(
    () =>
      entries &&
      sets &&
      exercises &&
      workouts &&
      buildHistory(buildBlocks(entries, sets, exercises), workouts),
    [entries, sets, exercises, workouts],
  );
}

export interface WorkoutComparison {
  /** Of the workouts before this one. */
  readonly history: ExerciseHistory;
  readonly records: readonly PersonalRecord[];
}

/** Undefined while loading. */
export function useWorkoutComparison(
  { id, date, startedAt }: Workout,
  blocks: readonly ExerciseBlock[],
): WorkoutComparison | undefined {
  const doneWorkouts = useQuery(selectDoneWorkouts());
  const earlierWorkouts = useMemo(
    () => doneWorkouts?.filter((other) => compareWorkouts(other, { id, date, startedAt }) < 0),
    [doneWorkouts, id, date, startedAt],
  );
  const exerciseIds = blocks.map(({ exerciseId }) => exerciseId);
  const history = useExerciseHistory(exerciseIds, earlierWorkouts);
  const earlierBests = useMemo(() => history && findBestSets(history), [history]);
  return history && earlierBests && { history, records: listPersonalRecords(blocks, earlierBests) };
}
