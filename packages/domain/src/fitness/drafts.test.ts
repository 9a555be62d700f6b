import { expect } from 'vitest';
import {
  BENCH_PRESS,
  buildLift,
  buildRun,
  RUNNING,
  SQUAT,
  test,
} from '../../../../test/support/fitness-account.ts';
import {
  addExercises,
  editSet,
  listSupersetBlocks,
  pairSuperset,
  readBlocks,
  replaceTemplateContent,
  saveAsTemplate,
  TEMPLATE_CONTENT,
  templateSetEntity,
  WORKOUT_CONTENT,
} from './index.ts';

async function readSuggestions(account, template) {
  return account.readSets(await account.startTemplate(template));
}

async function addToEmptyWorkout(account, exercise) {
  const workout = await account.startWorkout();
  const history = await account.readHistory(exercise);
  await account.transact(
    addExercises(account.context, WORKOUT_CONTENT, workout, { choices: [exercise], siblings: [], history }),
  );
  return account.readSets(workout);
}

test('a template that was never performed suggests its targets', async ({ account }) => {
  await account.logWorkout('2027-01-10', [[SQUAT, buildLift(100, 1)]]);
  const template = await account.createTemplate([[SQUAT, buildLift(60, 5)]]);
  expect(await readSuggestions(account, template)).toMatchObject([buildLift(60, 5)]);
});

test('a target without a weight takes the weight of last time', async ({ account }) => {
  await account.logWorkout('2027-01-10', [[SQUAT, buildLift(100, 1)]]);
  const template = await account.createTemplate([[SQUAT, { reps: 5 }]]);
  expect(await readSuggestions(account, template)).toMatchObject([buildLift(100, 5)]);
});

test('last time is from the same template even when another workout is newer', async ({ account }) => {
  const template = await account.createTemplate([[SQUAT, buildLift(60, 5)]]);
  await account.logWorkout('2027-01-04', [[SQUAT, buildLift(65, 5)]], { templateId: template.id });
  await account.logWorkout('2027-01-10', [[SQUAT, buildLift(100, 1)]]);
  expect(await readSuggestions(account, template)).toMatchObject([buildLift(65, 5)]);
});

test('a target that was edited since last time is suggested', async ({ account }) => {
  const template = await account.createTemplate([[SQUAT, buildLift(60, 5)]]);
  await account.logWorkout('2027-01-04', [[SQUAT, buildLift(65, 5)]], { templateId: template.id });
  const [target] = account.readAll(templateSetEntity);
  await account.transact(editSet(account.context, TEMPLATE_CONTENT, target, buildLift(70, 3)));
  expect(await readSuggestions(account, template)).toMatchObject([buildLift(70, 3)]);
});

test('an extra warm-up last time does not shift the working sets', async ({ account }) => {
  const template = await account.createTemplate([[SQUAT, buildLift(60, 5)]]);
  await account.logWorkout('2027-01-04', [[SQUAT, buildLift(20, 10, { kind: 'warmup' }), buildLift(65, 5)]], {
    templateId: template.id,
  });
  expect(await readSuggestions(account, template)).toMatchObject([buildLift(65, 5)]);
});

test('an exercise that appears twice gets the figures of its own position', async ({ account }) => {
  const template = await account.createTemplate([[SQUAT], [SQUAT]]);
  await account.logWorkout('2027-01-04', [
    [SQUAT, buildLift(100, 3)],
    [SQUAT, buildLift(60, 12)],
  ]);
  expect(await readSuggestions(account, template)).toMatchObject([buildLift(100, 3), buildLift(60, 12)]);
});

test('last time is the latest by date, not the latest entered', async ({ account }) => {
  await account.logWorkout('2027-01-10', [[SQUAT, buildLift(70, 5)]]);
  await account.logWorkout('2027-01-01', [[SQUAT, buildLift(60, 5)]]);
  expect(await addToEmptyWorkout(account, SQUAT)).toMatchObject([buildLift(70, 5)]);
});

test('a workout in which the exercise was skipped is not last time', async ({ account }) => {
  await account.logWorkout('2027-01-01', [[SQUAT, buildLift(60, 5)]]);
  await account.logWorkout('2027-01-10', [[SQUAT]]);
  expect(await addToEmptyWorkout(account, SQUAT)).toMatchObject([buildLift(60, 5)]);
});

test('a cardio set is not filled in from last time', async ({ account }) => {
  await account.logWorkout('2027-01-10', [[RUNNING, buildRun(5, 1500)]]);
  expect(await addToEmptyWorkout(account, RUNNING)).toMatchObject([{ distance: null, durationSec: null }]);
});

test('repeating a workout suggests its sets without logging them', async ({ account }) => {
  const workout = await account.logWorkout('2027-01-10', [[SQUAT, buildLift(70, 5, { rpe: 9 })]]);
  const repeat = await account.startWorkout({ type: 'repeat', workout });
  expect(await account.readSets(repeat)).toMatchObject([
    buildLift(70, 5, { isCompleted: false, editedAt: null, rpe: null }),
  ]);
});

test('a saved template keeps the exercises and their sets', async ({ account }) => {
  const workout = await account.logWorkout('2027-01-10', [[SQUAT, buildLift(70, 5)], [RUNNING]]);
  const operations = saveAsTemplate(account.context, workout, await account.readBlocks(workout), 'Legs');
  await account.transact(operations);
  expect(await readBlocks(account.store, TEMPLATE_CONTENT, operations[0])).toMatchObject([
    { name: 'Squat', sets: [buildLift(70, 5)] },
    { name: 'Running', sets: [] },
  ]);
});

test('updating a template from a workout replaces its content', async ({ account }) => {
  const template = await account.createTemplate([[SQUAT, buildLift(60, 5)]]);
  const workout = await account.logWorkout('2027-01-10', [[BENCH_PRESS, buildLift(50, 8)]]);
  const readTemplate = () => readBlocks(account.store, TEMPLATE_CONTENT, template);
  await account.transact(
    replaceTemplateContent(
      account.context,
      template,
      await readTemplate(),
      await account.readBlocks(workout),
    ),
  );
  expect(await readTemplate()).toMatchObject([{ name: 'Bench Press', sets: [buildLift(50, 8)] }]);
});

test('a superset carries from a template into its workout', async ({ account }) => {
  const template = await account.createTemplate([[SQUAT], [BENCH_PRESS], [RUNNING]]);
  const [first, second] = await readBlocks(account.store, TEMPLATE_CONTENT, template);
  await account.transact(pairSuperset(account.context, TEMPLATE_CONTENT, first.entry, second.entry));
  const blocks = await account.readBlocks(await account.startTemplate(template));
  expect(listSupersetBlocks(blocks, blocks[0])).toEqual(blocks.slice(0, 2));
});
