import { groupBy, readRows, selectAll, selectChildren, type DataStore, type RecordRef } from '@all-one/sync';
import { buildBlocks, type ExerciseBlock } from './blocks.ts';
import { draftFromTemplate, type BlockDraft } from './drafts.ts';
import {
  exerciseEntity,
  TEMPLATE_CONTENT,
  WORKOUT_CONTENT,
  type ContentEntities,
  type ExerciseEntry,
  type Workout,
} from './entities.ts';
import { buildHistory, type ExerciseHistory } from './history.ts';
import { selectDoneWorkouts, selectExerciseEntries, selectSets, sortNewestFirst } from './queries.ts';

// One-time reads that gather a command's input.

/** More than one, because a skipped exercise leaves an entry without sets. */
const RECENT_ENTRY_COUNT = 20;

export async function readBlocks(
  store: DataStore,
  content: ContentEntities,
  parent: RecordRef,
): Promise<ExerciseBlock[]> {
  const entries = await readRows(store, selectChildren(content.entryEntity, parent));
  const sets = await readRows(store, selectSets(content, entries));
  return buildBlocks(entries, sets, await readRows(store, selectAll(exerciseEntity)));
}

function listRecentEntries(entries: readonly ExerciseEntry[], workouts: readonly Workout[]): ExerciseEntry[] {
  const entriesByWorkout = groupBy(entries, ({ parentId }) => parentId);
  const newestFirst = sortNewestFirst(workouts).flatMap(({ id }) => entriesByWorkout.get(id) ?? []);
  return [...groupBy(newestFirst, ({ exerciseId }) => exerciseId).values()].flatMap((group) =>
    group.slice(0, RECENT_ENTRY_COUNT),
  );
}

/** Reads enough history for `findPreviousPerformance`, without loading years of sets. */
export async function readRecentHistory(
  store: DataStore,
  exerciseIds: readonly string[],
  templateId: string | null,
): Promise<ExerciseHistory> {
  const exercises = await readRows(store, selectAll(exerciseEntity));
  const [allEntries, workouts] = await Promise.all([
    readRows(store, selectExerciseEntries(exercises, exerciseIds)),
    readRows(store, selectDoneWorkouts()),
  ]);
  const templateWorkouts = workouts.filter((workout) => workout.templateId === templateId);
  const entries = [
    ...new Set([
      ...listRecentEntries(allEntries, workouts),
      ...listRecentEntries(allEntries, templateWorkouts),
    ]),
  ];
  const sets = await readRows(store, selectSets(WORKOUT_CONTENT, entries));
  return buildHistory(buildBlocks(entries, sets, exercises), workouts);
}

export async function readTemplateDrafts(store: DataStore, template: RecordRef): Promise<BlockDraft[]> {
  const blocks = await readBlocks(store, TEMPLATE_CONTENT, template);
  const exerciseIds = blocks.map(({ exerciseId }) => exerciseId);
  return draftFromTemplate(blocks, await readRecentHistory(store, exerciseIds, template.id));
}
