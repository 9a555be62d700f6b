import { defineEntity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import {
  createDecimalType,
  createIntegerType,
  createNameType,
  dateType,
  noteType,
  orderType,
  recordIdType,
  timestampType,
} from '../common/index.ts';
import { repeatRuleType } from '../recurrence/rule-type.ts';
import { distanceType, weightType } from './measures.ts';

export const MAX_REPS = 10_000;
export const MAX_SET_DURATION_SEC = 100 * 3600;

const referenceType = recordIdType.or('null').default(null);
const exerciseKindType = type("'strength' | 'cardio' | 'other'");
export const workoutNameType = createNameType('Enter a name');
export const caloriesType = createIntegerType(0, 5000);
export const ratingType = type('1 <= number.integer <= 5').configure({
  message: 'Choose a rating from 1 to 5',
});

export const exerciseEntity = defineEntity({
  name: 'exercise',
  fields: () =>
    type({
      name: workoutNameType,
      kind: exerciseKindType,
      /** Zero turns the rest timer off. Null takes the default of the exercise's kind. */
      restSec: createIntegerType(0, 3600).or('null').default(null),
      /** A merged exercise stays as an alias, so sets that an offline device logs against it merge too. */
      mergedIntoId: referenceType,
    }),
});

export const templateEntity = defineEntity({
  name: 'workoutTemplate',
  fields: () => type({ name: workoutNameType }),
});

export const workoutEntity = defineEntity({
  name: 'workout',
  fields: () =>
    type({
      name: workoutNameType,
      status: "'planned' | 'active' | 'done'",
      templateId: referenceType,
      /** The planned date. With `repeatRule`, the date on which the series starts. */
      scheduledFor: dateType.or('null').default(null),
      repeatRule: repeatRuleType.or('null').default(null),
      /** The local date of `startedAt` where the workout took place. Null while planned. */
      date: dateType.or('null').default(null),
      startedAt: timestampType.or('null').default(null),
      endedAt: timestampType.or('null').default(null),
      calories: caloriesType.or('null').default(null),
      /** Required to finish. Among done workouts, only an imported one lacks it. */
      rating: ratingType.or('null').default(null),
      note: noteType.default(''),
      rest: type({ startedAt: timestampType, endsAt: timestampType }).or('null').default(null),
    }),
  references: { templateId: templateEntity },
  indexes: {
    openStatus: ({ status }) => (status === 'done' ? null : status),
    doneDate: ({ status, date }) => (status === 'done' ? date : null),
  },
});

/** An occurrence that was removed from a repeating planned workout. */
export const workoutSkipEntity = defineEntity({
  name: 'workoutSkip',
  parent: workoutEntity,
  fields: () => type({ date: dateType }),
  indexes: { date: ({ date }) => date },
});

/**
 * The occurrence of a repeating planned workout that its parent fulfils. It is a record of its own so
 * that the ticks of a session, which edit the workout, do not wake the schedule's queries.
 */
export const startedOccurrenceEntity = defineEntity({
  name: 'workoutOccurrence',
  parent: workoutEntity,
  fields: () => type({ planId: recordIdType, date: dateType }),
  references: { planId: workoutEntity },
  indexes: { date: ({ date }) => date },
});

const entryFieldsType = type({
  exerciseId: recordIdType,
  /** `name` and `kind` are copies, so that history outlives a deleted exercise. */
  name: workoutNameType,
  kind: exerciseKindType,
  order: orderType,
  note: noteType.default(''),
  /** Sibling entries with the same value form a superset. */
  supersetId: referenceType,
});

const entryOptions = {
  fields: (): typeof entryFieldsType => entryFieldsType,
  references: { exerciseId: exerciseEntity },
  indexes: {
    exerciseId: ({ exerciseId }: { exerciseId: string }): string => exerciseId,
    hasNote: ({ note }: { note: string }): string | null => (note === '' ? null : 'true'),
  },
};

const setFieldsType = type({
  order: orderType,
  kind: "'normal' | 'warmup' | 'drop' | 'failure' = 'normal'",
  reps: createIntegerType(1, MAX_REPS).or('null').default(null),
  weight: weightType.or('null').default(null),
  durationSec: createIntegerType(0, MAX_SET_DURATION_SEC).or('null').default(null),
  distance: distanceType.or('null').default(null),
  rpe: createDecimalType(1, 10).or('null').default(null),
  isCompleted: 'boolean = false',
  /** When the user last added or changed it. Null in a set that is not completed marks a suggestion. */
  editedAt: timestampType.or('null').default(null),
});

export const workoutExerciseEntity = defineEntity({
  name: 'workoutExercise',
  parent: workoutEntity,
  ...entryOptions,
});
export const workoutSetEntity = defineEntity({
  name: 'workoutSet',
  parent: workoutExerciseEntity,
  fields: () => setFieldsType,
});
export const templateExerciseEntity = defineEntity({
  name: 'templateExercise',
  parent: templateEntity,
  ...entryOptions,
});
export const templateSetEntity = defineEntity({
  name: 'templateSet',
  parent: templateExerciseEntity,
  fields: () => setFieldsType,
});

/** Workouts and templates hold the same tree of exercises and sets, so one set of commands edits both. */
export const WORKOUT_CONTENT = { entryEntity: workoutExerciseEntity, setEntity: workoutSetEntity };
export const TEMPLATE_CONTENT = { entryEntity: templateExerciseEntity, setEntity: templateSetEntity };
export type ContentEntities = typeof WORKOUT_CONTENT;

export const fitnessEntities = [
  exerciseEntity,
  templateEntity,
  templateExerciseEntity,
  templateSetEntity,
  workoutEntity,
  workoutSkipEntity,
  startedOccurrenceEntity,
  workoutExerciseEntity,
  workoutSetEntity,
];

export type Exercise = Row<typeof exerciseEntity>;
export type ExerciseKind = Exercise['kind'];
export type WorkoutTemplate = Row<typeof templateEntity>;
export type Workout = Row<typeof workoutEntity>;
export type StartedOccurrence = Row<typeof startedOccurrenceEntity>;
export type WorkoutSkip = Row<typeof workoutSkipEntity>;
/** One exercise within a workout or a template. */
export type ExerciseEntry = Row<typeof workoutExerciseEntity>;
export type SetEntry = Row<typeof workoutSetEntity>;
export type SetKind = SetEntry['kind'];
export type SetFigures = Pick<SetEntry, 'reps' | 'weight' | 'durationSec' | 'distance'>;
