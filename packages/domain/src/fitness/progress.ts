import { compareStrings, groupBy } from '@all-one/sync';
import { countDaysBetween } from '../common/index.ts';
import type { ExerciseKind } from './entities.ts';
import type { Performance } from './history.ts';
import { measureSets, type Metric } from './metrics.ts';
import { listWorkingSets } from './sets.ts';

export interface ProgressPoint {
  readonly date: string;
  readonly value: number;
}

export interface ChartLayout {
  /** Each point's position, from 0 at the left edge to 1 at the right. */
  readonly xFractions: readonly number[];
  /** Contains every value, and is never empty. */
  readonly yRange: { readonly min: number; readonly max: number };
}

const METRICS_BY_KIND: Readonly<Record<ExerciseKind, readonly Metric[]>> = {
  strength: ['weight', 'oneRepMax', 'volume', 'reps'],
  cardio: ['distance', 'duration', 'pace'],
  other: ['distance', 'duration'],
};

/** The metrics for which `performances` have data. The first is the default. */
export function listChartMetrics(kind: ExerciseKind, performances: readonly Performance[]): Metric[] {
  return METRICS_BY_KIND[kind].filter((metric) =>
    performances.some(({ block }) => measureSets(metric, listWorkingSets(block)) !== null),
  );
}

/** One point per day, in date order. */
export function buildProgressPoints(performances: readonly Performance[], metric: Metric): ProgressPoint[] {
  return [...groupBy(performances, ({ workout }) => workout.date)]
    .flatMap(([date, dayPerformances]) => {
      const sets = dayPerformances.flatMap(({ block }) => listWorkingSets(block));
      const value = measureSets(metric, sets);
      return date === null || value === null ? [] : { date, value };
    })
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** Spaces non-empty `points` by date. A single point is centred, and so is a flat line. */
export function computeChartLayout(points: readonly ProgressPoint[]): ChartLayout {
  const dayOffsets = points.map(({ date }) => countDaysBetween(points[0]!.date, date));
  const dayCount = dayOffsets.at(-1)!;
  const values = points.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    xFractions: dayOffsets.map((offset) => (dayCount === 0 ? 0.5 : offset / dayCount)),
    yRange: min === max ? { min: min - 1, max: max + 1 } : { min, max },
  };
}
