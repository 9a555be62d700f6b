import { createRecord, type CommandContext, type Operation, type RecordRef } from '@all-one/sync';
import { generateOrdersAfter } from '../common/index.ts';
import type { ExerciseBlock } from './blocks.ts';
import type { ContentEntities, ExerciseEntry, SetEntry, SetFigures } from './entities.ts';
import { createExercise, type ExerciseChoice } from './exercises.ts';
import {
  findPreviousPerformance,
  getRepeatIndex,
  type ExerciseHistory,
  type Performance,
} from './history.ts';
import { findPreviousSet, listLoggedSets, pickFigures } from './sets.ts';

export type SetDraft = Partial<SetFigures & Pick<SetEntry, 'kind' | 'rpe' | 'isCompleted'>>;

/** An entry and its sets before they are records. A set without `isCompleted` becomes a suggestion. */
export interface BlockDraft
  extends
    Pick<ExerciseEntry, 'exerciseId' | 'name' | 'kind'>,
    Partial<Pick<ExerciseEntry, 'note' | 'supersetId'>> {
  readonly sets: readonly SetDraft[];
}

/** Appends `drafts` to a workout or template whose present entries are `siblings`. */
export function createBlocks(
  context: CommandContext,
  { entryEntity, setEntity }: ContentEntities,
  parent: RecordRef,
  drafts: readonly BlockDraft[],
  siblings: readonly ExerciseEntry[] = [],
): Operation[] {
  const entryOrders = generateOrdersAfter(siblings, drafts.length);
  return drafts.flatMap(({ sets, ...fields }, entryIndex) => {
    const entry = createRecord(
      context,
      entryEntity,
      { ...fields, order: entryOrders[entryIndex]! },
      { parent },
    );
    const setCreations = generateOrdersAfter([], sets.length).map((order, setIndex) =>
      createRecord(context, setEntity, { ...sets[setIndex], order }, { parent: entry }),
    );
    return [entry, ...setCreations];
  });
}

function copySet(set: SetEntry): SetDraft {
  return { kind: set.kind, ...pickFigures(set) };
}

export function copyBlock({ entry, exerciseId, name, kind, sets }: ExerciseBlock): BlockDraft {
  return { exerciseId, name, kind, note: entry.note, supersetId: entry.supersetId, sets: sets.map(copySet) };
}

/** Suggests last time's sets, or one blank set. Only strength sets are filled in. */
function suggestSets(previous: Performance | undefined): SetDraft[] {
  if (!previous) return [{}];
  const { block } = previous;
  return listLoggedSets(block).map((set) => (block.kind === 'strength' ? copySet(set) : { kind: set.kind }));
}

/** Last time's figures replace a strength target once the template has been performed with that target. */
function suggestTemplateSet(
  block: ExerciseBlock,
  target: SetEntry,
  previous: Performance | undefined,
): SetDraft {
  if (block.kind !== 'strength' || !previous) return copySet(target);
  const { templateId, startedAt } = previous.workout;
  const isNewTarget = templateId !== block.entry.parentId || (target.editedAt ?? 0) > (startedAt ?? 0);
  const previousSet = findPreviousSet(block.sets, target, listLoggedSets(previous.block)) ?? target;
  if (!isNewTarget) return { ...copySet(previousSet), kind: target.kind };
  return {
    kind: target.kind,
    reps: target.reps ?? previousSet.reps,
    weight: target.weight ?? previousSet.weight,
  };
}

/** The content of a workout that starts from a template with `blocks`. */
export function draftFromTemplate(blocks: readonly ExerciseBlock[], history: ExerciseHistory): BlockDraft[] {
  return blocks.map((block) => {
    const previous = findPreviousPerformance(
      history,
      block.exerciseId,
      block.entry.parentId,
      getRepeatIndex(blocks, block),
    );
    const sets = block.sets.map((target) => suggestTemplateSet(block, target, previous));
    return { ...copyBlock(block), sets: sets.length > 0 ? sets : suggestSets(previous) };
  });
}

/** Appends exercises with suggested sets. A common or new exercise becomes a record here. */
export function addExercises(
  context: CommandContext,
  content: ContentEntities,
  parent: RecordRef & { readonly templateId?: string | null },
  {
    choices,
    siblings,
    history,
  }: { choices: readonly ExerciseChoice[]; siblings: readonly ExerciseEntry[]; history: ExerciseHistory },
): Operation[] {
  const drafts = choices.map(({ id, name, kind }) => ({
    exerciseId: id,
    name,
    kind,
    sets: suggestSets(findPreviousPerformance(history, id, parent.templateId ?? null)),
  }));
  return [
    ...choices.map((choice) => createExercise(context, choice)),
    ...createBlocks(context, content, parent, drafts, siblings),
  ];
}
