import {
  parseClockDuration,
  type Distance,
  type SetDraft,
  type SetKind,
  type Weight,
} from '@all-one/domain/fitness';
import type { Settings } from '@all-one/domain/settings';
import { ImportError, quoteValue } from '../import-error.ts';
import { getCell, type CsvRow } from '../text/csv.ts';
import { getMagnitude, parseNumber } from '../text/numbers.ts';
import type { WorkoutTable } from './workout-columns.ts';

export type Units = Pick<Settings, 'weightUnit' | 'distanceUnit'>;

const SET_KINDS: readonly SetKind[] = ['warmup', 'drop', 'failure'];
const UNIT_WORD = /(?:^|[^a-z])(kg|lb|km|mi|ft|yd|m)(?:s|les?|eters?|etres?)?\.?$/i;
const SMALL_DISTANCE_UNITS = ['m', 'ft', 'yd'];
/** A dot needs a final zero, which apps omit from decimals: "9.144" is ten yards in metres. */
const GROUPED_THOUSANDS = /^([1-9]\d?)(?:,(?=\d{3}$)|\.(?=\d\d0$))/;
const SECONDS_PER_UNIT: readonly (readonly [RegExp, number])[] = [
  [/^(?:h|std|u|t|ч)/i, 3600],
  [/^[mм]/i, 60],
  [/^[sс]/i, 1],
];

/** Null for an empty cell. The sign is dropped: some apps write an assisting weight as negative. */
export function readFigure(cell: string): number | null {
  if (cell === '') return null;
  const number = parseNumber(cell);
  if (!number?.affixes.every((affix) => UNIT_WORD.test(affix)))
    throw new ImportError(`${quoteValue(cell)} is not a number.`);
  return getMagnitude(number, number.digits.includes('.') ? '.' : ',');
}

/** `readFigure` for a figure in a small unit, such as metres or seconds, in which "2,000" is two thousand. */
export function readLargeFigure(cell: string): number | null {
  return readFigure(cell.replace(GROUPED_THOUSANDS, '$1'));
}

/** Reads "4848", "1:59:30" or "2h 38m". */
export function readDurationSec(cell: string): number | null {
  const clockDuration = cell.includes(':') ? parseClockDuration(cell, { decimal: '.', group: ',' }) : null;
  const parts = [...cell.matchAll(/(\d+) ?([^\d\s.,]+)/g)].flatMap(([, count, unit = '']) => {
    const seconds = SECONDS_PER_UNIT.find(([pattern]) => pattern.test(unit))?.[1];
    return seconds ? Number(count) * seconds : [];
  });
  const seconds =
    clockDuration ?? (parts.length > 0 ? parts.reduce((sum, part) => sum + part) : readLargeFigure(cell));
  return seconds === null ? null : Math.round(seconds);
}

/** The unit that the cell, its unit column or its heading states. */
export function findStatedUnit(
  row: CsvRow,
  { columns, headings }: WorkoutTable,
  measure: 'weight' | 'distance',
): string | undefined {
  return [
    getCell(row, columns[measure]),
    getCell(row, columns[`${measure}Unit`]),
    headings[columns[measure] ?? -1] ?? '',
  ]
    .map((text) => UNIT_WORD.exec(text.normalize('NFKC'))?.[1]?.toLowerCase())
    .find(Boolean);
}

function buildWeight(value: number, unit: string): Weight {
  return { value, unit: unit === 'lb' ? 'lb' : 'kg' };
}

function buildDistance(value: number, unit: string): Distance {
  if (unit === 'm') return { value: value / 1000, unit: 'km' };
  if (unit === 'ft') return { value: value / 5280, unit: 'mi' };
  if (unit === 'yd') return { value: value / 1760, unit: 'mi' };
  return { value, unit: unit === 'mi' ? 'mi' : 'km' };
}

export function readSet(row: CsvRow, table: WorkoutTable, { weightUnit, distanceUnit }: Units): SetDraft {
  const { columns } = table;
  // Other apps write zero for a figure that does not apply. Our own export leaves it empty.
  const dropFiller = (figure: number | null): number | null =>
    columns.exerciseKind === undefined ? figure || null : figure;
  const weight = dropFiller(readFigure(getCell(row, columns.weight)));
  const rowDistanceUnit = findStatedUnit(row, table, 'distance') ?? distanceUnit;
  const readDistance = SMALL_DISTANCE_UNITS.includes(rowDistanceUnit) ? readLargeFigure : readFigure;
  const distance = dropFiller(readDistance(getCell(row, columns.distance)));
  const kindInitial = getCell(row, columns.setKind).normalize('NFKC')[0]?.toLowerCase();
  return {
    kind: SET_KINDS.find((kind) => kind[0] === kindInitial) ?? 'normal',
    reps: readFigure(getCell(row, columns.reps)) || null,
    weight: weight === null ? null : buildWeight(weight, findStatedUnit(row, table, 'weight') ?? weightUnit),
    distance: distance === null ? null : buildDistance(distance, rowDistanceUnit),
    durationSec: dropFiller(readDurationSec(getCell(row, columns.seconds))),
    rpe: readFigure(getCell(row, columns.rpe)) || null,
    isCompleted: true,
  };
}
