import { formatCount } from '@all-one/domain/common';
import {
  convertDistance,
  convertWeight,
  formatClockDuration,
  getWorkoutDurationSec,
  type InputFormat,
  type Metric,
  type SetFigures,
  type Workout,
  type WorkoutSummary,
} from '@all-one/domain/fitness';
import { DEFAULT_SETTINGS } from '@all-one/domain/settings';
import { useSettings } from '../../services';
import { useFormatter } from '../formatter-context';

const NO_BREAK_SPACE = '\u00A0';

export interface FitnessFormatter extends InputFormat {
  /** `value` is in the metric's base unit. */
  readonly formatMetric: (metric: Metric, value: number) => string;
  /** "60 kg × 5", "12 reps" or "5 km · 25:30". Empty for a set with no figures. */
  readonly formatSet: (set: SetFigures) => string;
  /** "3 exercises · 45 min · 300 kcal". */
  readonly formatSummary: (workout: Workout, summary: WorkoutSummary) => string;
}

/** "45 min", "2 h" or "1 h 5 min". */
export function formatWorkoutDuration(durationSec: number): string {
  const minutes = Math.max(1, Math.round(durationSec / 60));
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`].filter(Boolean).join(' ');
}

/** Formats figures in the units of Settings. */
export function useFitnessFormatter(): FitnessFormatter {
  const { formatNumber, separators } = useFormatter();
  const { weightUnit, distanceUnit } = useSettings() ?? DEFAULT_SETTINGS;

  function formatMetric(metric: Metric, value: number): string {
    const formatWeight = (fractionDigits: number): string =>
      `${formatNumber(convertWeight({ value, unit: 'kg' }, weightUnit), fractionDigits)} ${weightUnit}`;
    switch (metric) {
      case 'weight':
        return formatWeight(2);
      case 'oneRepMax':
        return formatWeight(1);
      case 'volume':
        return formatWeight(0);
      case 'reps':
        return formatCount(value, 'rep');
      case 'distance':
        return `${formatNumber(convertDistance({ value, unit: 'km' }, distanceUnit))} ${distanceUnit}`;
      case 'duration':
        return formatClockDuration(value);
      case 'pace':
        return `${formatClockDuration(value * convertDistance({ value: 1, unit: distanceUnit }, 'km'))} /${distanceUnit}`;
    }
  }

  function formatSet({ reps, weight, distance, durationSec }: SetFigures): string {
    if (reps !== null) {
      return weight?.value
        ? `${formatMetric('weight', convertWeight(weight, 'kg'))} × ${reps}`
        : formatMetric('reps', reps);
    }
    return [
      distance && formatMetric('distance', convertDistance(distance, 'km')),
      durationSec !== null && formatClockDuration(durationSec),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function formatSummary(workout: Workout, { exerciseCount, distanceKm }: WorkoutSummary): string {
    const durationSec = getWorkoutDurationSec(workout);
    return [
      exerciseCount === 1 && distanceKm
        ? formatMetric('distance', distanceKm)
        : formatCount(exerciseCount, 'exercise'),
      durationSec !== null && formatWorkoutDuration(durationSec),
      workout.calories !== null && `${formatNumber(workout.calories)} kcal`,
    ]
      .flatMap((part) => (part ? part.replaceAll(' ', NO_BREAK_SPACE) : []))
      .join(' · ');
  }

  return { weightUnit, distanceUnit, separators, formatMetric, formatSet, formatSummary };
}
