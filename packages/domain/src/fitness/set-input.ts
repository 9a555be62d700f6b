import { parseDecimal, type NumberSeparators } from '../common/index.ts';
import type { Settings } from '../settings/index.ts';
import { MAX_REPS, MAX_SET_DURATION_SEC, type ExerciseKind, type SetFigures } from './entities.ts';
import {
  convertDistance,
  convertWeight,
  formatClockDuration,
  MAX_DISTANCE,
  MAX_WEIGHT,
  parseClockDuration,
} from './measures.ts';

export type FigureName = keyof SetFigures;

export interface InputFormat extends Pick<Settings, 'weightUnit' | 'distanceUnit'> {
  readonly separators: NumberSeparators;
}

/** Shown to the user when `parseFigure` returns null. */
export const FIGURE_ERRORS: Readonly<Record<FigureName, string>> = {
  reps: `Enter reps as a whole number from 1 to ${MAX_REPS}`,
  weight: `Enter a weight from 0 to ${MAX_WEIGHT}`,
  distance: `Enter a distance from 0 to ${MAX_DISTANCE}`,
  durationSec: 'Enter a time in minutes, or like 25:30',
};

export function listFigureNames(kind: ExerciseKind): FigureName[] {
  return kind === 'strength' ? ['weight', 'reps'] : ['distance', 'durationSec'];
}

/** Returns the change that typing `text` makes to a set, or null if it is invalid. Blank clears the figure. */
export function parseFigure(
  name: FigureName,
  text: string,
  { separators, weightUnit, distanceUnit }: InputFormat,
): Partial<SetFigures> | null {
  if (text.trim() === '') return { [name]: null };
  const parsed =
    name === 'durationSec' ? parseClockDuration(text, separators) : parseDecimal(text, separators);
  if (parsed === null) return null;
  const value = Number(parsed);
  switch (name) {
    case 'reps':
      return Number.isInteger(value) && value >= 1 && value <= MAX_REPS ? { reps: value } : null;
    case 'weight':
      return value <= MAX_WEIGHT ? { weight: { value, unit: weightUnit } } : null;
    case 'distance':
      return value <= MAX_DISTANCE ? { distance: { value, unit: distanceUnit } } : null;
    case 'durationSec':
      return value <= MAX_SET_DURATION_SEC ? { durationSec: value } : null;
  }
}

/** The editable text of one figure, in the display units and without grouping. */
export function formatFigure(
  name: FigureName,
  { reps, weight, distance, durationSec }: SetFigures,
  { separators, weightUnit, distanceUnit }: InputFormat,
): string {
  if (name === 'durationSec') return durationSec === null ? '' : formatClockDuration(durationSec);
  const value = {
    reps,
    weight: weight && convertWeight(weight, weightUnit),
    distance: distance && convertDistance(distance, distanceUnit),
  }[name];
  return value === null ? '' : String(Number(value.toFixed(2))).replace('.', separators.decimal);
}
