import { addDays } from '../common/index.ts';
import type { ExerciseBlock } from './blocks.ts';
import type { Workout } from './entities.ts';
import { measureSets, sumValues } from './metrics.ts';
import { listLoggedSets, listWorkingSets } from './sets.ts';
import { getWorkoutDurationSec } from './workouts.ts';

export interface WorkoutSummary {
  readonly exerciseCount: number;
  readonly setCount: number;
  readonly volumeKg: number | null;
  readonly distanceKm: number | null;
}

export interface WorkoutWeek {
  readonly weekStart: string;
  readonly workouts: readonly Workout[];
  readonly durationSec: number;
  readonly calories: number;
  /** Over the workouts that have a rating. */
  readonly averageRating: number | null;
}

export function summarizeWorkout(blocks: readonly ExerciseBlock[]): WorkoutSummary {
  const workingSets = blocks.flatMap(listWorkingSets);
  return {
    exerciseCount: blocks.length,
    setCount: blocks.flatMap(listLoggedSets).length,
    volumeKg: measureSets('volume', workingSets),
    distanceKm: measureSets('distance', workingSets),
  };
}

/** Sums up those of `doneWorkouts` that are in the week from the Monday `weekStart`. */
export function summarizeWorkoutWeek(doneWorkouts: readonly Workout[], weekStart: string): WorkoutWeek {
  const weekEnd = addDays(weekStart, 6);
  const workouts = doneWorkouts.filter(({ date }) => date !== null && date >= weekStart && date <= weekEnd);
  const ratings = workouts.flatMap(({ rating }) => rating ?? []);
  return {
    weekStart,
    workouts,
    durationSec: sumValues(workouts.map(getWorkoutDurationSec)),
    calories: sumValues(workouts.map(({ calories }) => calories)),
    averageRating: ratings.length > 0 ? sumValues(ratings) / ratings.length : null,
  };
}
