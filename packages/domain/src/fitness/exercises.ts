import {
  compareStrings,
  createRecord,
  deleteRecord,
  editRecord,
  type CommandContext,
  type FieldIssue,
  type Operation,
} from '@all-one/sync';
import { normalizeText, sortByName } from '../common/index.ts';
import { COMMON_EXERCISE_NAMES } from './common-exercises.ts';
import { exerciseEntity, type Exercise, type ExerciseKind } from './entities.ts';

/** An exercise that can be added to a workout, whether or not it is a record yet. */
export type ExerciseChoice = Pick<Exercise, 'id' | 'name' | 'kind'>;

export const EXERCISE_KINDS: readonly ExerciseKind[] = ['strength', 'cardio', 'other'];

/** Follows merges from `id` to the exercise that now holds its history. */
export function resolveExercise(exercises: readonly Exercise[], id: string): Exercise | undefined {
  const findById = (targetId: string | null): Exercise | undefined =>
    exercises.find((exercise) => exercise.id === targetId);
  const chain: Exercise[] = [];
  for (let current = findById(id); current; current = findById(current.mergedIntoId)) {
    const cycleStart = chain.indexOf(current);
    // Two offline devices can merge a pair in opposite directions. The lowest id then survives.
    if (cycleStart !== -1)
      return chain.slice(cycleStart).sort((left, right) => compareStrings(left.id, right.id))[0];
    chain.push(current);
  }
  return chain.at(-1);
}

/** Returns `ids` and the ids of the exercises that were merged into them, sorted. */
export function listAliasIds(exercises: readonly Exercise[], ids: readonly string[]): string[] {
  const aliases = exercises.filter(
    ({ id, mergedIntoId }) => mergedIntoId !== null && ids.includes(resolveExercise(exercises, id)!.id),
  );
  return [...new Set([...ids, ...aliases.map(({ id }) => id)])].sort();
}

/** Ignores spaces and hyphens too, so that "pullup" is "Pull-Up". */
function normalizeName(name: string): string {
  return normalizeText(name).replace(/[\s'’-]/g, '');
}

/** The user's exercises by name, without those that were merged into another. */
export function listOwnExercises(exercises: readonly Exercise[]): Exercise[] {
  return sortByName(exercises.filter((exercise) => resolveExercise(exercises, exercise.id) === exercise));
}

/** The id is fixed, so two offline devices that first use a common exercise create one record. */
export function buildCommonExercise(name: string, kind: ExerciseKind): ExerciseChoice {
  return { id: `common-${normalizeName(name)}`, name, kind };
}

/** The common exercises by name, without those that are among `exercises`. */
export function listCommonExercises(exercises: readonly Exercise[]): ExerciseChoice[] {
  const usedIds = new Set(
    exercises.flatMap(({ id, name, kind }) => [id, buildCommonExercise(name, kind).id]),
  );
  const choices = EXERCISE_KINDS.flatMap((kind) =>
    COMMON_EXERCISE_NAMES[kind].map((name) => buildCommonExercise(name, kind)),
  );
  return sortByName(choices.filter(({ id }) => !usedIds.has(id)));
}

/** Keeps the names that contain every word of `searchText`. Those that start with it come first. */
export function searchExercises<Item extends ExerciseChoice>(
  items: readonly Item[],
  searchText: string,
): Item[] {
  const words = searchText.split(/\s+/).map(normalizeName);
  const matches = items.filter(({ name }) => words.every((word) => normalizeName(name).includes(word)));
  const prefixMatches = matches.filter(({ name }) => normalizeName(name).startsWith(words.join('')));
  return [...new Set([...prefixMatches, ...matches])];
}

export function findExerciseByName<Item extends ExerciseChoice>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeName(name);
  return items.find((item) => normalizeName(item.name) === normalizedName);
}

/** Changes nothing if the exercise exists. */
export function createExercise(context: CommandContext, { id, name, kind }: ExerciseChoice): Operation {
  return createRecord(context, exerciseEntity, { name, kind }, { id });
}

export function findRenameIssue(
  exercises: readonly Exercise[],
  exercise: Exercise,
  name: string,
): FieldIssue | null {
  const others = listOwnExercises(exercises).filter(({ id }) => id !== exercise.id);
  return findExerciseByName(others, name)
    ? {
        field: 'name',
        message: 'You already have an exercise with that name. You can merge the two instead.',
      }
    : null;
}

/** The exercises whose sets take the same figures as those of `source`. */
export function listMergeTargets(exercises: readonly Exercise[], source: Exercise): Exercise[] {
  return listOwnExercises(exercises).filter(
    ({ id, kind }) => id !== source.id && (kind === 'strength') === (source.kind === 'strength'),
  );
}

/** A null `target` undoes the merge. */
export function mergeExercise(source: Exercise, target: Exercise | null): Operation[] {
  return [editRecord(exerciseEntity, source, { mergedIntoId: target?.id ?? null })];
}

/** Workouts and templates keep their entries for it. */
export function deleteExercise(exercises: readonly Exercise[], { spaceId, id }: Exercise): Operation[] {
  return listAliasIds(exercises, [id]).map((aliasId) =>
    deleteRecord(exerciseEntity, { spaceId, id: aliasId }),
  );
}
