import { addDays, type DateRange } from '@all-one/domain/common';
import {
  buildBlocks,
  exerciseEntity,
  listWorkoutOccurrences,
  selectActiveWorkouts,
  selectDoneWorkouts,
  selectPlannedWorkouts,
  selectSets,
  selectStartedOccurrences,
  selectWorkoutSkips,
  sortNewestFirst,
  summarizeWorkout,
  WORKOUT_CONTENT,
  type ContentEntities,
  type ExerciseBlock,
  type ScheduleRecords,
  type Workout,
  type WorkoutOccurrence,
  type WorkoutSummary,
} from '@all-one/domain/fitness';
import { selectAll, selectChildren, type RecordRef } from '@all-one/sync';
import { useQuery, useToday } from '../../services';

// Every hook in this file returns undefined while it loads.

const RECENT_DAY_COUNT = 60;

/** The exercises and sets of a workout or template. */
export function useBlocks(
  content: ContentEntities,
  parent: RecordRef | null | undefined,
): ExerciseBlock[] | undefined {
  const entries = useQuery(parent && selectChildren(content.entryEntity, parent));
  const sets = useQuery(entries && selectSets(content, entries));
  const exercises = useQuery(selectAll(exerciseEntity));
  return entries && sets && exercises && buildBlocks(entries, sets, exercises);
}

/** Newest first. There is more than one only after two devices each started one offline. */
export function useActiveWorkouts(): Workout[] | undefined {
  const workouts = useQuery(selectActiveWorkouts());
  return workouts && sortNewestFirst(workouts);
}

/** Newest first. The whole history loads only if recent weeks hold fewer than `minCount` workouts. */
export function useRecentWorkouts(
  minCount: number,
): { workouts: Workout[]; isComplete: boolean } | undefined {
  const recentWorkouts = useQuery(selectDoneWorkouts({ from: addDays(useToday(), -RECENT_DAY_COUNT) }));
  const needsAll = recentWorkouts !== undefined && recentWorkouts.length < minCount;
  const allWorkouts = useQuery(needsAll ? selectDoneWorkouts() : null);
  if (allWorkouts) return { workouts: sortNewestFirst(allWorkouts), isComplete: true };
  return recentWorkouts?.length
    ? { workouts: sortNewestFirst(recentWorkouts), isComplete: false }
    : undefined;
}

/** Null if no workout is done. */
export function useLastWorkout(): { workout: Workout; summary: WorkoutSummary } | null | undefined {
  const recent = useRecentWorkouts(1);
  const workout = recent?.workouts[0];
  const blocks = useBlocks(WORKOUT_CONTENT, workout);
  if (!workout) return recent && null;
  return blocks && { workout, summary: summarizeWorkout(blocks) };
}

export function useScheduleRecords(range: Partial<DateRange>): ScheduleRecords | undefined {
  const plans = useQuery(selectPlannedWorkouts());
  const startedOccurrences = useQuery(selectStartedOccurrences(range));
  const skips = useQuery(selectWorkoutSkips(range));
  return plans && startedOccurrences && skips && { plans, startedOccurrences, skips };
}

/** The planned workouts in `range` that were neither started nor skipped, by date. */
export function usePlannedWorkouts(range: DateRange): WorkoutOccurrence[] | undefined {
  const records = useScheduleRecords(range);
  return records && listWorkoutOccurrences(records, range);
}
