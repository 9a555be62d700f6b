import { editRecord, type CommandContext, type Operation, type RecordRef } from '@all-one/sync';
import { listSupersetBlocks, type ExerciseBlock } from './blocks.ts';
import {
  workoutEntity,
  workoutSetEntity,
  type ExerciseEntry,
  type ExerciseKind,
  type Workout,
} from './entities.ts';

const DEFAULT_REST_SEC: Readonly<Record<ExerciseKind, number>> = { strength: 90, cardio: 0, other: 0 };

export interface RestAlert {
  /** Epoch milliseconds. */
  readonly triggerAt: number;
  readonly title: string;
  readonly body: string;
}

/** The length that the exercise remembers. Zero means no timer. */
export function getRestSec({ exercise, kind }: ExerciseBlock): number {
  return exercise?.restSec ?? DEFAULT_REST_SEC[kind];
}

/** A superset rests only after its last exercise. */
export function getRestSecAfterSet(blocks: readonly ExerciseBlock[], block: ExerciseBlock): number {
  const lastBlock = listSupersetBlocks(blocks, block).at(-1) ?? block;
  return lastBlock === block ? getRestSec(block) : 0;
}

/** Ticks a set, and replaces any running rest with one of `restSec`. */
export function completeSet(
  context: CommandContext,
  entry: ExerciseEntry,
  set: RecordRef,
  restSec: number,
): Operation[] {
  const startedAt = context.getTime();
  const rest = restSec > 0 ? { startedAt, endsAt: startedAt + restSec * 1000 } : null;
  return [
    editRecord(workoutSetEntity, set, { isCompleted: true }),
    editRecord(workoutEntity, { spaceId: entry.spaceId, id: entry.parentId! }, { rest }),
  ];
}

export function adjustRest(workout: Workout, deltaSec: number): Operation[] {
  if (!workout.rest) return [];
  const { startedAt, endsAt } = workout.rest;
  const rest = { startedAt, endsAt: Math.max(startedAt, endsAt + deltaSec * 1000) };
  return [editRecord(workoutEntity, workout, { rest })];
}

export function skipRest(workout: RecordRef): Operation[] {
  return [editRecord(workoutEntity, workout, { rest: null })];
}

/** Derives from the stored end, so it is right however long the app was suspended. */
export function getRemainingRestSec({ rest }: Workout, now: number): number {
  return rest ? Math.max(0, Math.ceil((rest.endsAt - Math.max(now, rest.startedAt)) / 1000)) : 0;
}

/** Null unless the workout is active and has a rest that was not skipped. `triggerAt` may be in the past. */
export function getRestAlert({ status, rest }: Workout): RestAlert | null {
  if (status !== 'active' || !rest) return null;
  return { triggerAt: rest.endsAt, title: 'Rest finished', body: 'Time for your next set.' };
}
