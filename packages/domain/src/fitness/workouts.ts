import { createRecord, deleteRecord, editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { type } from 'arktype';
import { convertWallToEpochMs } from '../calendar/time-zones.ts';
import { convertToWallMs } from '../calendar/wall-time.ts';
import {
  createDecimalType,
  createIntegerType,
  dateType,
  noteType,
  recordIdType,
  timeType,
} from '../common/index.ts';
import type { ExerciseBlock } from './blocks.ts';
import { createBlocks, type BlockDraft } from './drafts.ts';
import {
  caloriesType,
  ratingType,
  WORKOUT_CONTENT,
  workoutEntity,
  workoutNameType,
  type Exercise,
  type Workout,
} from './entities.ts';
import { buildCommonExercise, createExercise, findExerciseByName } from './exercises.ts';
import { MAX_DISTANCE, type Distance } from './measures.ts';
import { finalizeSets } from './sets.ts';

const durationType = createIntegerType(0, 7 * 86_400).configure({
  message: 'Enter a time of at most a week',
});

export const finishFormType = type({
  rating: ratingType,
  calories: caloriesType.or('null'),
  name: workoutNameType,
  note: noteType,
  durationSec: durationType.or('null'),
});
const pastWorkoutFormType = finishFormType.merge({ date: dateType, time: timeType });
/** An imported workout can be edited without being given a rating. */
export const workoutDetailsFormType = pastWorkoutFormType.merge({ rating: ratingType.or('null') });
export const logFormType = pastWorkoutFormType.omit('name').merge({
  activity: "'workout' | 'run'",
  templateId: recordIdType.or('null'),
  distance: createDecimalType(0, MAX_DISTANCE).or('null'),
});

export type FinishValues = typeof finishFormType.infer;
export type PastWorkoutValues = typeof pastWorkoutFormType.infer & Partial<Pick<Workout, 'templateId'>>;
export type WorkoutDetails = typeof workoutDetailsFormType.infer;

/** Null while the workout is unfinished, or if its length was not recorded. */
export function getWorkoutDurationSec({
  startedAt,
  endedAt,
}: Pick<Workout, 'startedAt' | 'endedAt'>): number | null {
  return startedAt === null || endedAt === null
    ? null
    : Math.max(0, Math.floor((endedAt - startedAt) / 1000));
}

/** Ends now, unless `durationSec` corrects the length of a workout that was left running. */
export function finishWorkout(
  context: CommandContext,
  workout: Workout,
  blocks: readonly ExerciseBlock[],
  { durationSec = null, ...fields }: Partial<FinishValues> & Pick<FinishValues, 'rating'>,
): Operation[] {
  const now = context.getTime();
  const endedAt =
    durationSec === null ? (workout.endedAt ?? now) : (workout.startedAt ?? now) + durationSec * 1000;
  return [
    ...finalizeSets(blocks),
    editRecord(workoutEntity, workout, { ...fields, status: 'done', endedAt, rest: null }),
  ];
}

/** Does nothing if another device has started or finished the workout meanwhile. */
export function deleteWorkout(workout: Workout): Operation[] {
  return [deleteRecord(workoutEntity, workout, { condition: { status: workout.status } })];
}

function buildTiming(
  { date, time, durationSec }: WorkoutDetails,
  timeZone: string,
): Pick<Workout, 'date' | 'startedAt' | 'endedAt'> {
  const startedAt = convertWallToEpochMs(convertToWallMs(date, time), timeZone);
  return { date, startedAt, endedAt: durationSec === null ? null : startedAt + durationSec * 1000 };
}

export function updateWorkoutDetails(
  workout: Workout,
  values: WorkoutDetails,
  { date, time, durationSec, ...changes }: Partial<WorkoutDetails>,
  timeZone: string,
): Operation[] {
  const hasNewTiming = [date, time, durationSec].some((value) => value !== undefined);
  return [
    editRecord(workoutEntity, workout, { ...changes, ...(hasNewTiming && buildTiming(values, timeZone)) }),
  ];
}

/** Records a done workout without a live session. The first operation is also its `RecordRef`. */
export function logPastWorkout(
  context: CommandContext,
  values: PastWorkoutValues,
  drafts: readonly BlockDraft[],
  timeZone: string,
): [Operation, ...Operation[]] {
  const { name, note, rating, calories, templateId } = values;
  const fields = { name, note, rating, calories, templateId, ...buildTiming(values, timeZone) };
  const workout = createRecord(context, workoutEntity, { ...fields, status: 'done' });
  return [workout, ...createBlocks(context, WORKOUT_CONTENT, workout, drafts)];
}

/** Records a done workout of one running set. */
export function logPastRun(
  context: CommandContext,
  values: PastWorkoutValues & { readonly distance: Distance | null },
  exercises: readonly Exercise[],
  timeZone: string,
): [Operation, ...Operation[]] {
  const cardioExercises = exercises.filter(({ kind }) => kind === 'cardio');
  const running = findExerciseByName(cardioExercises, 'Running') ?? buildCommonExercise('Running', 'cardio');
  const sets = [{ distance: values.distance, durationSec: values.durationSec, isCompleted: true }];
  const draft = { exerciseId: running.id, name: running.name, kind: running.kind, sets };
  return [...logPastWorkout(context, values, [draft], timeZone), createExercise(context, running)];
}
