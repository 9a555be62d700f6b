import { groupBy } from '@all-one/sync';
import type { ExerciseBlock } from './blocks.ts';
import type { Workout } from './entities.ts';
import { compareWorkouts } from './queries.ts';
import { listLoggedSets } from './sets.ts';

/** One exercise as it was logged in one done workout. */
export interface Performance {
  readonly workout: Workout;
  readonly block: ExerciseBlock;
}

/** By exercise id, newest first. */
export type ExerciseHistory = ReadonlyMap<string, readonly Performance[]>;

/** Leaves out the blocks that have no logged set or belong to none of `workouts`. */
export function buildHistory(
  blocks: readonly ExerciseBlock[],
  workouts: readonly Workout[],
): ExerciseHistory {
  const workoutsById = new Map<string | null, Workout>(workouts.map((workout) => [workout.id, workout]));
  const performances = blocks
    .flatMap((block) => {
      const workout = workoutsById.get(block.entry.parentId);
      return workout && listLoggedSets(block).length > 0 ? { workout, block } : [];
    })
    .sort((left, right) => compareWorkouts(right.workout, left.workout));
  return groupBy(performances, ({ block }) => block.exerciseId);
}

/** How many of the blocks before `block` are of the same exercise. */
export function getRepeatIndex(blocks: readonly ExerciseBlock[], block: ExerciseBlock): number {
  return blocks.filter(({ exerciseId }) => exerciseId === block.exerciseId).indexOf(block);
}

/**
 * "Last time": the latest performance from the same template, or else the latest of all.
 * `repeatIndex` chooses among the entries of a workout that held the exercise more than once.
 */
export function findPreviousPerformance(
  history: ExerciseHistory,
  exerciseId: string,
  templateId: string | null,
  repeatIndex = 0,
): Performance | undefined {
  const performances = history.get(exerciseId) ?? [];
  const latest =
    performances.find(({ workout }) => templateId !== null && workout.templateId === templateId) ??
    performances[0];
  return performances.filter(({ workout }) => workout === latest?.workout)[repeatIndex] ?? latest;
}
