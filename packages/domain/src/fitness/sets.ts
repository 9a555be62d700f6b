import { createRecord, deleteRecord, editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { generateOrderAfter } from '../common/index.ts';
import type { ExerciseBlock } from './blocks.ts';
import {
  workoutSetEntity,
  type ContentEntities,
  type ExerciseKind,
  type SetEntry,
  type SetFigures,
} from './entities.ts';

const EMPTY_FIGURES: SetFigures = { reps: null, weight: null, durationSec: null, distance: null };

export type SetChanges = Partial<SetFigures & Pick<SetEntry, 'kind' | 'rpe'>>;

export function pickFigures({ reps, weight, durationSec, distance }: SetFigures): SetFigures {
  return { reps, weight, durationSec, distance };
}

/** A set that the app proposed, and that the user has neither ticked nor changed. */
export function isSuggestedSet({ isCompleted, editedAt }: SetEntry): boolean {
  return !isCompleted && editedAt === null;
}

/** A strength set needs reps. Any other set may be empty. */
export function isMissingReps(kind: ExerciseKind, { reps }: SetFigures): boolean {
  return kind === 'strength' && reps === null;
}

/** The sets that the user ticked, added or typed in. */
export function listLoggedSets({ kind, sets }: ExerciseBlock): SetEntry[] {
  return sets.filter((set) => !isSuggestedSet(set) && !isMissingReps(kind, set));
}

/** The sets that count towards volume, records and charts. */
export function listWorkingSets(block: ExerciseBlock): SetEntry[] {
  return listLoggedSets(block).filter(({ kind }) => kind !== 'warmup');
}

/** A strength set starts as a copy of the one before it. */
export function addSet(
  context: CommandContext,
  { setEntity }: ContentEntities,
  { entry, kind, sets }: ExerciseBlock,
): Operation[] {
  const lastSet = sets.at(-1);
  const figures = kind === 'strength' && lastSet ? pickFigures(lastSet) : EMPTY_FIGURES;
  const fields = { ...figures, order: generateOrderAfter(sets), editedAt: context.getTime() };
  return [createRecord(context, setEntity, fields, { parent: entry })];
}

export function editSet(
  context: CommandContext,
  { setEntity }: ContentEntities,
  set: SetEntry,
  changes: SetChanges,
): Operation[] {
  // Someone who types only a distance must not be credited with the suggested time, or the reverse.
  const replacesTarget =
    setEntity === workoutSetEntity &&
    isSuggestedSet(set) &&
    ('distance' in changes || 'durationSec' in changes);
  const clearedFigures = replacesTarget && { distance: null, durationSec: null };
  return [editRecord(setEntity, set, { ...clearedFigures, ...changes, editedAt: context.getTime() })];
}

/** Returns a message for the user if a strength set was given a weight but no reps. */
export function findIncompleteSetMessage(blocks: readonly ExerciseBlock[]): string | null {
  const block = blocks.find(({ kind, sets }) =>
    sets.some((set) => !isSuggestedSet(set) && isMissingReps(kind, set) && set.weight !== null),
  );
  return block ? `A set of ${block.name} needs at least 1 rep.` : null;
}

/** Completes every logged set, and deletes untouched suggestions and blank strength sets. */
export function finalizeSets(blocks: readonly ExerciseBlock[]): Operation[] {
  return blocks.flatMap((block) => {
    const loggedSets = listLoggedSets(block);
    return block.sets.flatMap((set) => {
      const { isCompleted, editedAt } = set;
      // The condition spares a set that another device has logged meanwhile.
      if (!loggedSets.includes(set))
        return deleteRecord(workoutSetEntity, set, { condition: { isCompleted, editedAt } });
      return isCompleted ? [] : editRecord(workoutSetEntity, set, { isCompleted: true });
    });
  });
}

/** Counts warm-ups and other sets apart, so that an extra warm-up does not shift the working sets. */
function listPeerSets(sets: readonly SetEntry[], set: SetEntry): SetEntry[] {
  return sets.filter(({ kind }) => (kind === 'warmup') === (set.kind === 'warmup'));
}

/** The 1-based position of `set` among the warm-ups of `sets`, or among the others. */
export function getSetNumber(sets: readonly SetEntry[], set: SetEntry): number {
  return listPeerSets(sets, set).indexOf(set) + 1;
}

/** Fills the blanks of the suggestions after a strength `set` from it. They stay suggestions. */
export function fillLaterSuggestions(siblings: readonly SetEntry[], set: SetEntry): Operation[] {
  return listPeerSets(siblings, set)
    .filter((sibling) => sibling.order > set.order && isSuggestedSet(sibling))
    .flatMap((sibling) => {
      const reps = sibling.reps ?? set.reps;
      const weight = sibling.weight ?? set.weight;
      const isUnchanged = reps === sibling.reps && weight === sibling.weight;
      return isUnchanged ? [] : editRecord(workoutSetEntity, sibling, { reps, weight });
    });
}

/** The set of `previousSets` at the position that `set` has in `sets`. */
export function findPreviousSet(
  sets: readonly SetEntry[],
  set: SetEntry,
  previousSets: readonly SetEntry[],
): SetEntry | undefined {
  return listPeerSets(previousSets, set)[getSetNumber(sets, set) - 1];
}
