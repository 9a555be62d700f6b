import { EXERCISE_KINDS, workoutSetEntity } from '@all-one/domain/fitness';
import { DEFAULT_SETTINGS, settingsEntity } from '@all-one/domain/settings';
import { getOrInsert, readRows, selectAll } from '@all-one/sync';
import { ImportError } from '../import-error.ts';
import { createDateReader, type DateReader } from '../import/date-reader.ts';
import { convertToEpochMs } from '../import/instants.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { validateFields } from '../import/record-fields.ts';
import { getCell, iterateCells, unescapeFormula, type CsvRow } from '../text/csv.ts';
import { cleanText } from '../text/words.ts';
import { filterInSlices } from '../time-slices.ts';
import { planWorkouts, type LoggedBlock, type LoggedWorkout } from './plan-workouts.ts';
import {
  findStatedUnit,
  readDurationSec,
  readFigure,
  readLargeFigure,
  readSet,
  type Units,
} from './read-set.ts';
import { findWorkoutTable, getFormatName, type WorkoutTable } from './workout-columns.ts';

function readText(row: CsvRow, index: number | undefined): string {
  return unescapeFormula(getCell(row, index)).normalize('NFC');
}

async function chooseUnits(plan: PlanBuilder, table: WorkoutTable): Promise<Units> {
  const [settings = DEFAULT_SETTINGS] = await readRows(plan.environment.store, selectAll(settingsEntity));
  async function chooseUnit<Unit extends string>(
    measure: 'weight' | 'distance',
    label: string,
    units: Unit[],
    value: Unit,
  ): Promise<Unit> {
    const lacksUnit = (row: CsvRow): boolean =>
      /[1-9]/.test(getCell(row, table.columns[measure])) && !findStatedUnit(row, table, measure);
    const choices = units.map((unit) => ({ value: unit, label: unit }));
    const rowsWithoutUnit = await filterInSlices(table.rows, lacksUnit);
    return rowsWithoutUnit.length > 0
      ? plan.offerOption({ name: `${measure}Unit`, label, choices, value })
      : value;
  }
  return {
    weightUnit: await chooseUnit('weight', 'Weights are in', ['kg', 'lb'], settings.weightUnit),
    distanceUnit: await chooseUnit('distance', 'Distances are in', ['km', 'mi'], settings.distanceUnit),
  };
}

function readWorkout(
  row: CsvRow,
  { columns }: WorkoutTable,
  readDate: DateReader,
  timeZone: string,
): LoggedWorkout {
  function readInstant(cell: string): number | null {
    const { date, time } = readDate(cell);
    return time === null ? null : convertToEpochMs(date, time, timeZone);
  }
  const { date, time } = readDate(getCell(row, columns.start));
  const startedAt = readInstant(getCell(row, columns.start));
  const durationSec = readDurationSec(getCell(row, columns.duration));
  const endByDuration = startedAt === null || durationSec === null ? null : startedAt + durationSec * 1000;
  const endCell = getCell(row, columns.end);
  const fields = {
    name: cleanText(readText(row, columns.workoutName)) || 'Workout',
    note: readText(row, columns.workoutNote),
    date,
    startedAt,
    endedAt: endCell ? readInstant(endCell) : endByDuration,
    rating: readFigure(getCell(row, columns.rating)),
    calories: readLargeFigure(getCell(row, columns.calories)),
  };
  return { number: row.number, time, fields, blocksByKey: new Map() };
}

function addRowToWorkout(workout: LoggedWorkout, row: CsvRow, table: WorkoutTable, units: Units): void {
  const { columns } = table;
  const name = cleanText(readText(row, columns.exerciseName));
  const setLabel = getCell(row, columns.setKind);
  const set = readSet(row, table, units);
  validateFields(workoutSetEntity, { ...set, order: 'a0' });
  const hasFigures = Boolean(set.reps ?? set.weight ?? set.distance);
  if (!name && hasFigures) throw new ImportError('It has no exercise name.');
  if (!name) return;

  const key = `${getCell(row, columns.exercisePosition)} ${name.toLowerCase()}`;
  const block = getOrInsert(workout.blocksByKey, key, (): LoggedBlock => ({
    name,
    kind: EXERCISE_KINDS.find((kind) => kind === getCell(row, columns.exerciseKind)),
    supersetNumber: readFigure(getCell(row, columns.superset)),
    notes: new Set(),
    sets: [],
  }));
  const note = readText(row, columns.exerciseNote);
  if (note) block.notes.add(note);

  // Strong writes a rest timer or a note as a row with a translated word in place of the set's number.
  const isAnnotation =
    columns.setKind !== undefined && !/^(?:\d|.$|normal|warmup|drop|failure)/i.test(setLabel);
  if (hasFigures || !isAnnotation) block.sets.push(set);
}

async function planWorkoutTable(plan: PlanBuilder, table: WorkoutTable): Promise<void> {
  const { rows, columns } = table;
  const units = await chooseUnits(plan, table);
  const readDate = await createDateReader(plan, iterateCells(rows, columns.start, columns.end));
  const workoutsByKey = new Map<string, LoggedWorkout>();
  await plan.readRows(rows, (row) => {
    const { date, time } = readDate(getCell(row, columns.start));
    const key = `${date} ${time} ${readFigure(getCell(row, columns.workoutNumber))}`;
    const workout = getOrInsert(workoutsByKey, key, () =>
      readWorkout(row, table, readDate, plan.environment.now.timeZone),
    );
    addRowToWorkout(workout, row, table, units);
  });
  await planWorkouts(plan, [...workoutsByKey.values()]);
}

export function recognizeWorkouts(rows: readonly CsvRow[]): ImportSource | null {
  const table = findWorkoutTable(rows);
  return (
    table && {
      formatName: getFormatName(table),
      module: 'fitness',
      fillPlan: (plan) => planWorkoutTable(plan, table),
    }
  );
}
