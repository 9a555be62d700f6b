import {
  buildCommonExercise,
  createBlocks,
  createExercise,
  finishWorkout,
  logPastWorkout,
  readBlocks,
  readRecentHistory,
  readSourceDrafts,
  startWorkout,
  TEMPLATE_CONTENT,
  templateEntity,
  WORKOUT_CONTENT,
  workoutEntity,
} from '@all-one/domain/fitness';
import { createRecord, readRows, selectById } from '@all-one/sync';

export const SQUAT = buildCommonExercise('Squat', 'strength');
export const BENCH_PRESS = buildCommonExercise('Bench Press', 'strength');
export const RUNNING = buildCommonExercise('Running', 'cardio');

export function buildLift(kilograms, reps, fields) {
  return { weight: { value: kilograms, unit: 'kg' }, reps, ...fields };
}

export function buildRun(kilometers, durationSec = null) {
  return { distance: { value: kilometers, unit: 'km' }, durationSec };
}

/** Fitness commands and reads for an account or a device. `content` is a list of `[exercise, ...sets]`. */
export function createFitnessDriver({ context, store }) {
  const buildDrafts = (content, setFields) =>
    content.map(([{ id, name, kind }, ...sets]) => ({
      exerciseId: id,
      name,
      kind,
      sets: sets.map((set) => ({ ...set, ...setFields })),
    }));
  const readRecord = async (entity, ref) => (await readRows(store, selectById(entity, ref)))[0];

  async function storeRecord(entity, operations, content = []) {
    await store.transact([...content.map(([exercise]) => createExercise(context, exercise)), ...operations]);
    return readRecord(entity, operations[0]);
  }

  const driver = {
    readWorkout: (ref) => readRecord(workoutEntity, ref),
    readBlocks: (workout) => readBlocks(store, WORKOUT_CONTENT, workout),
    readSets: async (workout) => (await driver.readBlocks(workout)).flatMap(({ sets }) => sets),
    readHistory: (exercise) => readRecentHistory(store, [exercise.id], null),

    createTemplate(content, name = 'Legs') {
      const template = createRecord(context, templateEntity, { name });
      const blocks = createBlocks(context, TEMPLATE_CONTENT, template, buildDrafts(content));
      return storeRecord(templateEntity, [template, ...blocks], content);
    },

    logWorkout(date, content, fields) {
      const values = { name: 'Workout', date, time: '09:00', durationSec: 3600, rating: 3, ...fields };
      const drafts = buildDrafts(content, { isCompleted: true });
      return storeRecord(workoutEntity, logPastWorkout(context, values, drafts, 'Europe/London'), content);
    },

    async startWorkout(source = { type: 'empty' }) {
      const drafts = await readSourceDrafts(store, source);
      return storeRecord(
        workoutEntity,
        startWorkout(context, source, drafts, { date: '2027-01-13', time: '18:00' }),
      );
    },

    startTemplate: (template) => driver.startWorkout({ type: 'template', template }),

    async finishWorkout(workout, values = { rating: 4 }) {
      await store.transact(finishWorkout(context, workout, await driver.readBlocks(workout), values));
      return driver.readWorkout(workout);
    },
  };
  return driver;
}
