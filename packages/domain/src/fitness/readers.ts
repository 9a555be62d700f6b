import {
  groupBy,
  readRows,
  selectAll,
  selectChildren,
  splitIntoChunks,
  type DataStore,
  type RecordRef,
} from '@all-one/sync';
import { buildBlocks, type ExerciseBlock } from './blocks.ts';
import { draftFromTemplate, type BlockDraft } from './drafts.ts';
import {
  exerciseEntity,
  TEMPLATE_CONTENT,
  WORKOUT_CONTENT,
  type ContentEntities,
  type Exercise,
  type ExerciseEntry,
  type Workout,
} from './entities.ts';
import { buildHistory, type ExerciseHistory } from './history.ts';
import {
  compareWorkouts,
  selectDoneWorkouts,
  selectExerciseEntries,
  selectSets,
  sortNewestFirst,
  type WorkoutPosition,
} from './queries.ts';
import { findBestSets, mergeBestSets, type BestSetsByExercise } from './records.ts';

// One-time reads that gather a command's input.

/** More than one, because a skipped exercise leaves an entry without sets. */
const RECENT_ENTRY_COUNT = 20;
/** Few enough that reading their sets does not delay input. */
const ENTRIES_PER_BATCH = 100;

interface HistoryIndex {
  readonly exercises: readonly Exercise[];
  readonly entries: readonly ExerciseEntry[];
  readonly workouts: readonly Workout[];
}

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

/** The exercises' entries and the done workouts, without the sets, which are most of the history. */
async function readHistoryIndex(
  store: DataStore,
  exerciseIds: readonly string[],
  before: WorkoutPosition | undefined,
): Promise<HistoryIndex> {
  const exercises = await readRows(store, selectAll(exerciseEntity));
  const [entries, doneWorkouts] = await Promise.all([
    readRows(store, selectExerciseEntries(exercises, exerciseIds)),
    readRows(store, selectDoneWorkouts()),
  ]);
  const workouts = doneWorkouts.filter((workout) => !before || compareWorkouts(workout, before) < 0);
  return { exercises, entries, workouts };
}

async function readHistory(
  store: DataStore,
  { exercises, entries, workouts }: HistoryIndex,
): Promise<ExerciseHistory> {
  const sets = await readRows(store, selectSets(WORKOUT_CONTENT, entries));
  return buildHistory(buildBlocks(entries, sets, exercises), workouts);
}

/** Reads enough history for `findPreviousPerformance`, without loading years of sets. */
export async function readRecentHistory(
  store: DataStore,
  exerciseIds: readonly string[],
  templateId: string | null,
  before?: WorkoutPosition,
): Promise<ExerciseHistory> {
  const index = await readHistoryIndex(store, exerciseIds, before);
  const templateWorkouts = index.workouts.filter((workout) => workout.templateId === templateId);
  const entries = new Set([
    ...listRecentEntries(index.entries, index.workouts),
    ...listRecentEntries(index.entries, templateWorkouts),
  ]);
  return readHistory(store, { ...index, entries: [...entries] });
}

/** `findBestSets` of all workouts before `before`, in one event-loop task per batch. Stops when `signal` aborts. */
export async function readBestSets(
  store: DataStore,
  exerciseIds: readonly string[],
  before: WorkoutPosition,
  signal?: AbortSignal,
): Promise<BestSetsByExercise> {
  const index = await readHistoryIndex(store, exerciseIds, before);
  const batchResults: BestSetsByExercise[] = [];
  for (const entries of splitIntoChunks(index.entries, ENTRIES_PER_BATCH)) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) break;
    batchResults.push(findBestSets(await readHistory(store, { ...index, entries })));
  }
  return mergeBestSets(batchResults);
}

export async function readTemplateDrafts(store: DataStore, template: RecordRef): Promise<BlockDraft[]> {
  const blocks = await readBlocks(store, TEMPLATE_CONTENT, template);
  const exerciseIds = blocks.map(({ exerciseId }) => exerciseId);
  return draftFromTemplate(blocks, await readRecentHistory(store, exerciseIds, template.id));
}
