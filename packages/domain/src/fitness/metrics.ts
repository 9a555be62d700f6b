import type { SetFigures } from './entities.ts';
import { convertDistance, convertWeight } from './measures.ts';

/** Weights are in kilograms, distance in kilometres, duration in seconds and pace in seconds per kilometre. */
export type Metric = 'weight' | 'oneRepMax' | 'volume' | 'reps' | 'distance' | 'duration' | 'pace';

function getKilograms({ weight }: SetFigures): number {
  return weight ? convertWeight(weight, 'kg') : 0;
}

function getKilometers({ distance }: SetFigures): number {
  return distance ? convertDistance(distance, 'km') : 0;
}

/** Epley's formula. A single is its own maximum. */
function estimateOneRepMax(set: SetFigures): number {
  const reps = set.reps ?? 1;
  return getKilograms(set) * (reps === 1 ? 1 : 1 + reps / 30);
}

export function sumValues(values: readonly (number | null)[]): number {
  return values.reduce<number>((total, value) => total + (value ?? 0), 0);
}

function sumDuration(sets: readonly SetFigures[]): number {
  return sumValues(sets.map(({ durationSec }) => durationSec));
}

interface MetricDefinition {
  readonly appliesTo: (set: SetFigures) => boolean;
  readonly aggregateSets: (sets: readonly SetFigures[]) => number;
}

const METRIC_DEFINITIONS: Readonly<Record<Metric, MetricDefinition>> = {
  weight: {
    appliesTo: ({ weight }) => weight !== null,
    aggregateSets: (sets) => Math.max(...sets.map(getKilograms)),
  },
  oneRepMax: {
    appliesTo: (set) => getKilograms(set) > 0,
    aggregateSets: (sets) => Math.max(...sets.map(estimateOneRepMax)),
  },
  volume: {
    appliesTo: (set) => getKilograms(set) > 0,
    aggregateSets: (sets) => sumValues(sets.map((set) => getKilograms(set) * (set.reps ?? 0))),
  },
  reps: {
    appliesTo: (set) => set.reps !== null && getKilograms(set) === 0,
    aggregateSets: (sets) => Math.max(...sets.map(({ reps }) => reps ?? 0)),
  },
  distance: {
    appliesTo: ({ distance }) => distance !== null,
    aggregateSets: (sets) => sumValues(sets.map(getKilometers)),
  },
  duration: { appliesTo: ({ durationSec }) => durationSec !== null, aggregateSets: sumDuration },
  pace: {
    appliesTo: (set) => getKilometers(set) > 0 && Boolean(set.durationSec),
    aggregateSets: (sets) => sumDuration(sets) / sumValues(sets.map(getKilometers)),
  },
};

/** Null if none of `sets` has the figures that `metric` needs. */
export function measureSets(metric: Metric, sets: readonly SetFigures[]): number | null {
  const { appliesTo, aggregateSets } = METRIC_DEFINITIONS[metric];
  const applicableSets = sets.filter(appliesTo);
  return applicableSets.length > 0 ? aggregateSets(applicableSets) : null;
}
