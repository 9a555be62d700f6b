import { editRecord, groupBy, type CommandContext, type Operation } from '@all-one/sync';
import { sortByOrder } from '../common/index.ts';
import type { ContentEntities, Exercise, ExerciseEntry, ExerciseKind, SetEntry } from './entities.ts';
import { resolveExercise } from './exercises.ts';

/** An entry of a workout or template, joined with its exercise and its ordered sets. */
export interface ExerciseBlock {
  readonly entry: ExerciseEntry;
  /** Undefined if the exercise was deleted. */
  readonly exercise: Exercise | undefined;
  /** `exerciseId` and `name` reflect merges and renames. */
  readonly exerciseId: string;
  readonly name: string;
  readonly kind: ExerciseKind;
  readonly sets: readonly SetEntry[];
}

export function buildBlocks(
  entries: readonly ExerciseEntry[],
  sets: readonly SetEntry[],
  exercises: readonly Exercise[],
): ExerciseBlock[] {
  const setsByEntry = groupBy(sets, ({ parentId }) => parentId);
  return sortByOrder(entries).map((entry) => {
    const exercise = resolveExercise(exercises, entry.exerciseId);
    return {
      entry,
      exercise,
      exerciseId: exercise?.id ?? entry.exerciseId,
      name: exercise?.name ?? entry.name,
      kind: entry.kind,
      sets: sortByOrder(setsByEntry.get(entry.id) ?? []),
    };
  });
}

/** The blocks of `block`'s superset in order, or none if it has no partner. */
export function listSupersetBlocks(blocks: readonly ExerciseBlock[], block: ExerciseBlock): ExerciseBlock[] {
  const { supersetId } = block.entry;
  const members = blocks.filter(({ entry }) => supersetId !== null && entry.supersetId === supersetId);
  return members.length > 1 ? members : [];
}

export function listSupersetPartnerNames(blocks: readonly ExerciseBlock[], block: ExerciseBlock): string[] {
  return listSupersetBlocks(blocks, block).flatMap((member) => (member === block ? [] : member.name));
}

/** The next exercise, unless it is already in `block`'s superset. */
export function findSupersetCandidate(
  blocks: readonly ExerciseBlock[],
  block: ExerciseBlock,
): Pick<ExerciseBlock, 'entry' | 'name'> | null {
  const next = blocks[blocks.indexOf(block) + 1];
  return next && !listSupersetBlocks(blocks, block).includes(next)
    ? { entry: next.entry, name: next.name }
    : null;
}

/** Puts both entries in one superset, extending one that either is already in. */
export function pairSuperset(
  context: CommandContext,
  { entryEntity }: ContentEntities,
  first: ExerciseEntry,
  second: ExerciseEntry,
): Operation[] {
  const supersetId = first.supersetId ?? second.supersetId ?? context.generateId();
  return [first, second].map((entry) => editRecord(entryEntity, entry, { supersetId }));
}
