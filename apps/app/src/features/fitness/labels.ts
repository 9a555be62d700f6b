import type { ExerciseKind, Metric, SetKind } from '@all-one/domain/fitness';
import type { IconName } from '../../ui';

export const EXERCISE_KIND_APPEARANCES: Readonly<Record<ExerciseKind, { label: string; icon: IconName }>> = {
  strength: { label: 'Strength', icon: 'dumbbell' },
  cardio: { label: 'Cardio', icon: 'run' },
  other: { label: 'Other', icon: 'yoga' },
};

export const METRIC_LABELS: Readonly<Record<Metric, string>> = {
  weight: 'Best weight',
  oneRepMax: 'Estimated 1RM',
  volume: 'Volume',
  reps: 'Most reps',
  distance: 'Distance',
  duration: 'Time',
  pace: 'Pace',
};

export const SET_KIND_LABELS: Readonly<Record<SetKind, string>> = {
  normal: 'Normal',
  warmup: 'Warm-up',
  drop: 'Drop',
  failure: 'Failure',
};

/** The set's number, or the initial of its kind. */
export function getSetMarker(kind: SetKind, setNumber: number): string {
  return kind === 'normal' ? String(setNumber) : SET_KIND_LABELS[kind].charAt(0);
}

/** "Squat set 2" or "Squat warm-up 1". */
export function getSetLabel(exerciseName: string, kind: SetKind, setNumber: number): string {
  return `${exerciseName} ${kind === 'warmup' ? 'warm-up' : 'set'} ${setNumber}`;
}
