import { groupBy } from '@all-one/sync';
import type { ExerciseBlock } from './blocks.ts';
import type { SetEntry } from './entities.ts';
import type { ExerciseHistory } from './history.ts';
import { measureSets, type Metric } from './metrics.ts';
import { listWorkingSets } from './sets.ts';

export type RecordMetric = Exclude<Metric, 'volume'>;
const RECORD_METRICS: readonly RecordMetric[] = [
  'weight',
  'oneRepMax',
  'reps',
  'distance',
  'duration',
  'pace',
];

/** Absorbs display rounding, so that 102.06 kg does not beat 225 lb. */
const MIN_IMPROVEMENT = 0.009;

export interface BestSet {
  readonly metric: RecordMetric;
  readonly value: number;
  readonly set: SetEntry;
}

export type BestSetsByExercise = ReadonlyMap<string, readonly BestSet[]>;

export interface PersonalRecord extends BestSet {
  readonly exerciseName: string;
}

function isImprovement(candidate: BestSet, best: BestSet): boolean {
  const gain = candidate.metric === 'pace' ? best.value - candidate.value : candidate.value - best.value;
  return gain > MIN_IMPROVEMENT;
}

/** For each metric that applies, the first of `sets` to reach the best value. */
function listBestSets(sets: readonly SetEntry[]): BestSet[] {
  return RECORD_METRICS.flatMap((metric) => {
    let best: BestSet | undefined;
    for (const set of sets) {
      const value = measureSets(metric, [set]);
      if (value === null) continue;
      const candidate = { metric, value, set };
      if (!best || isImprovement(candidate, best)) best = candidate;
    }
    return best ?? [];
  });
}

export function findBestSets(history: ExerciseHistory): BestSetsByExercise {
  return new Map(
    [...history].map(([exerciseId, performances]) => [
      exerciseId,
      listBestSets(performances.flatMap(({ block }) => listWorkingSets(block))),
    ]),
  );
}

/** Combines the results of `findBestSets` for parts of a history. */
export function mergeBestSets(results: readonly BestSetsByExercise[]): BestSetsByExercise {
  const merged = new Map<string, BestSet[]>();
  for (const [exerciseId, bestSets] of results.flatMap((result) => [...result])) {
    const candidates = [...(merged.get(exerciseId) ?? []), ...bestSets];
    merged.set(exerciseId, listBestSets(candidates.map(({ set }) => set)));
  }
  return merged;
}

/** The sets of a workout that beat `earlierBests`. An exercise's first performance has nothing to beat. */
export function listPersonalRecords(
  blocks: readonly ExerciseBlock[],
  earlierBests: BestSetsByExercise,
): PersonalRecord[] {
  return [...groupBy(blocks, ({ exerciseId }) => exerciseId)].flatMap(([exerciseId, exerciseBlocks]) =>
    listBestSets(exerciseBlocks.flatMap(listWorkingSets)).flatMap((best) => {
      const earlierBest = earlierBests.get(exerciseId)?.find(({ metric }) => metric === best.metric);
      return earlierBest && isImprovement(best, earlierBest)
        ? { ...best, exerciseName: exerciseBlocks[0]!.name }
        : [];
    }),
  );
}
