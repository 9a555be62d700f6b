import { compareStrings, selectByKeys, selectRange, type Query, type RecordRef } from '@all-one/sync';
import type { DateRange } from '../common/index.ts';
import {
  startedOccurrenceEntity,
  workoutEntity,
  workoutExerciseEntity,
  workoutSkipEntity,
  type ContentEntities,
  type Exercise,
  type Workout,
} from './entities.ts';
import { listAliasIds } from './exercises.ts';

export function selectActiveWorkouts(): Query<typeof workoutEntity> {
  return selectByKeys(workoutEntity, 'openStatus', ['active']);
}

export function selectPlannedWorkouts(): Query<typeof workoutEntity> {
  return selectByKeys(workoutEntity, 'openStatus', ['planned']);
}

export function selectDoneWorkouts(range: Partial<DateRange> = {}): Query<typeof workoutEntity> {
  return selectRange(workoutEntity, 'doneDate', range);
}

export function selectStartedOccurrences(range: Partial<DateRange>): Query<typeof startedOccurrenceEntity> {
  return selectRange(startedOccurrenceEntity, 'date', range);
}

export function selectWorkoutSkips(range: Partial<DateRange>): Query<typeof workoutSkipEntity> {
  return selectRange(workoutSkipEntity, 'date', range);
}

export function selectSets(
  { setEntity }: ContentEntities,
  entries: readonly RecordRef[],
): Query<ContentEntities['setEntity']> {
  const entryIds = entries.map(({ id }) => id);
  return selectByKeys(setEntity, 'parentId', entryIds);
}

/** Every workout's entries for `exerciseIds` and for the exercises merged into them. */
export function selectExerciseEntries(
  exercises: readonly Exercise[],
  exerciseIds: readonly string[],
): Query<typeof workoutExerciseEntity> {
  return selectByKeys(workoutExerciseEntity, 'exerciseId', listAliasIds(exercises, exerciseIds));
}

export type WorkoutPosition = Pick<Workout, 'id' | 'date' | 'startedAt'>;

/** Chronological order, whatever the order of entry. */
export function compareWorkouts(left: WorkoutPosition, right: WorkoutPosition): number {
  return (
    compareStrings(left.date ?? '', right.date ?? '') ||
    (left.startedAt ?? 0) - (right.startedAt ?? 0) ||
    compareStrings(left.id, right.id)
  );
}

export function sortNewestFirst(workouts: readonly Workout[]): Workout[] {
  return [...workouts].sort((left, right) => compareWorkouts(right, left));
}
