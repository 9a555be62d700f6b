import type { CsvRow } from '../text/csv.ts';
import { findNamedTable, type NamedTable } from '../text/named-columns.ts';

/** Strong, Hevy, FitNotes and our own export all write one row per set, under different headings. */
const COLUMN_PATTERNS = {
  workoutNumber: /^workout$/,
  start: /^(?:date|datum|start time)$/,
  end: /^end time$/,
  workoutName: /^(?:workout name|title)$/,
  duration: /^(?:(?:workout )?duration(?: sec)?|dauer)$/,
  workoutNote: /^(?:workout notes|workout notizen|description)$/,
  rating: /^rating$/,
  calories: /^calories$/,
  exercisePosition: /^exercise position$/,
  exerciseName: /^(?:exercise(?: name| title)?|name der ubung)$/,
  exerciseKind: /^exercise kind$/,
  exerciseNote: /^(?:notes|notizen|exercise notes|comment)$/,
  superset: /^superset(?: id)?$/,
  setKind: /^(?:set type|set order|reihenfolge festlegen)$/,
  weight: /^(?:weight|gewicht)(?: kgs?| lbs?)?$/,
  weightUnit: /^weight unit$/,
  reps: /^(?:reps|wiederh)$/,
  distance: /^(?:distance|entfernung)(?: km| miles| meters)?$/,
  distanceUnit: /^distance unit$/,
  seconds: /^(?:seconds|sekunden|duration seconds|time)$/,
  rpe: /^rpe$/,
};

export type WorkoutColumn = keyof typeof COLUMN_PATTERNS;
export type WorkoutTable = NamedTable<WorkoutColumn>;

const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE'.split(
    ',',
  );

export function findWorkoutTable(rows: readonly CsvRow[]): WorkoutTable | null {
  const table = findNamedTable(rows, COLUMN_PATTERNS, ['reps', 'weight'], {
    start: 'date',
    exerciseName: 'exercise name',
  });
  const header = rows[0]?.cells ?? [];
  if (table || header.length !== STRONG_HEADER.length || header.at(-1) !== 'RPE') return table;
  // Strong translates every heading but the last, and keeps their order.
  return findWorkoutTable([{ number: 1, cells: STRONG_HEADER }, ...rows.slice(1)]);
}

export function getFormatName({ columns }: WorkoutTable): string {
  if (columns.exerciseKind !== undefined) return 'All One workouts';
  if (columns.end !== undefined) return 'Hevy workouts';
  return columns.workoutName === undefined ? 'FitNotes workouts' : 'Strong workouts';
}
