import {
  buildBlocks,
  compareWorkouts,
  exerciseEntity,
  getWorkoutDurationSec,
  isSuggestedSet,
  selectDoneWorkouts,
  workoutExerciseEntity,
  workoutSetEntity,
  type ExerciseBlock,
  type SetEntry,
  type Workout,
} from '@all-one/domain/fitness';
import { readRows, selectAll } from '@all-one/sync';
import { buildExportFile, type ExportFile } from '../export-file.ts';
import type { TransferEnvironment } from '../import/import-plan.ts';
import { formatDateTime } from '../import/instants.ts';
import { escapeFormula, writeCsv, type CsvValue } from '../text/csv.ts';
import { groupInSlices, mapInSlices, readRowsInSlices } from '../time-slices.ts';

const HEADER = [
  ...['Workout #', 'Date', 'Workout Name', 'Duration (sec)', 'Rating', 'Calories', 'Workout Notes'],
  ...['Exercise Position', 'Exercise Name', 'Exercise Kind', 'Superset', 'Notes'],
  ...['Set Type', 'Weight', 'Weight Unit', 'Reps', 'Distance', 'Distance Unit', 'Seconds', 'RPE'],
];

function listWorkoutCells(workout: Workout, index: number, timeZone: string): CsvValue[] {
  const { date, startedAt, name, rating, calories, note } = workout;
  const start = startedAt === null ? date : formatDateTime(startedAt, timeZone);
  return [
    index + 1,
    start,
    escapeFormula(name),
    getWorkoutDurationSec(workout),
    rating,
    calories,
    escapeFormula(note),
  ];
}

function listSetCells({ kind, weight, reps, distance, durationSec, rpe }: SetEntry): CsvValue[] {
  return [kind, weight?.value, weight?.unit, reps, distance?.value, distance?.unit, durationSec, rpe];
}

/** A parent without children still gets one row. */
function joinRows(parentCells: readonly CsvValue[], childRows: readonly CsvValue[][]): CsvValue[][] {
  return (childRows.length > 0 ? childRows : [[]]).map((childCells) => [...parentCells, ...childCells]);
}

function listBlockRows(blocks: readonly ExerciseBlock[]): CsvValue[][] {
  const supersetIds = [...new Set(blocks.flatMap(({ entry }) => entry.supersetId ?? []))];
  return blocks.flatMap(({ name, kind, sets, entry: { supersetId, note } }, index) =>
    joinRows(
      [
        index + 1,
        escapeFormula(name),
        kind,
        supersetId && supersetIds.indexOf(supersetId) + 1,
        escapeFormula(note),
      ],
      sets.filter((set) => !isSuggestedSet(set)).map(listSetCells),
    ),
  );
}

/** One row per set of every finished workout. */
export async function exportWorkouts({ store, now }: TransferEnvironment): Promise<ExportFile> {
  const exercises = await readRows(store, selectAll(exerciseEntity));
  const workouts = (await readRowsInSlices(store, selectDoneWorkouts())).sort(compareWorkouts);
  const entriesByWorkout = await groupInSlices(
    await readRowsInSlices(store, selectAll(workoutExerciseEntity)),
    ({ parentId }) => parentId,
  );
  const setsByEntry = await groupInSlices(
    await readRowsInSlices(store, selectAll(workoutSetEntity)),
    ({ parentId }) => parentId,
  );

  const rows = await mapInSlices(workouts, (workout, index) => {
    const entries = entriesByWorkout.get(workout.id) ?? [];
    const blocks = buildBlocks(
      entries,
      entries.flatMap(({ id }) => setsByEntry.get(id) ?? []),
      exercises,
    );
    return joinRows(listWorkoutCells(workout, index, now.timeZone), listBlockRows(blocks)).map((cells) =>
      HEADER.map((_, columnIndex) => cells[columnIndex]),
    );
  });
  return buildExportFile('Workouts', now.date, 'csv', await writeCsv([HEADER, ...rows.flat()]));
}
