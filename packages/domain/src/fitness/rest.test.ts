import { editRecord } from '@all-one/sync';
import { expect } from 'vitest';
import { BENCH_PRESS, buildLift, SQUAT, START_TIME, test } from '../../../../test/support/fitness-account.ts';
import {
  adjustRest,
  completeSet,
  exerciseEntity,
  getRemainingRestSec,
  getRestAlert,
  getRestSec,
  getRestSecAfterSet,
  pairSuperset,
  skipRest,
  WORKOUT_CONTENT,
} from './index.ts';

async function startResting(account) {
  const workout = await account.startTemplate(await account.createTemplate([[SQUAT, buildLift(60, 5)]]));
  const [{ entry, sets }] = await account.readBlocks(workout);
  await account.transact(completeSet(account.context, entry, sets[0], 90));
  return account.readWorkout(workout);
}

test('the remaining rest follows the clock, however long the app was suspended', async ({ account }) => {
  const workout = await startResting(account);
  expect(
    [0, 60, 120].map((elapsedSec) => getRemainingRestSec(workout, START_TIME + elapsedSec * 1000)),
  ).toEqual([90, 30, 0]);
});

test('a rest has one alert, at its end', async ({ account }) => {
  expect(getRestAlert(await startResting(account))).toMatchObject({ triggerAt: START_TIME + 90_000 });
});

test('extending a rest moves its alert', async ({ account }) => {
  const workout = await startResting(account);
  await account.transact(adjustRest(workout, 15));
  expect(getRestAlert(await account.readWorkout(workout))).toMatchObject({ triggerAt: START_TIME + 105_000 });
});

test('skipping a rest cancels its alert', async ({ account }) => {
  const workout = await startResting(account);
  await account.transact(skipRest(workout));
  expect(getRestAlert(await account.readWorkout(workout))).toBeNull();
});

test('finishing cancels the alert', async ({ account }) => {
  expect(getRestAlert(await account.finishWorkout(await startResting(account)))).toBeNull();
});

test('each exercise remembers its own rest', async ({ account }) => {
  const template = await account.createTemplate([[SQUAT], [BENCH_PRESS]]);
  await account.transact(
    editRecord(exerciseEntity, { spaceId: template.spaceId, id: SQUAT.id }, { restSec: 180 }),
  );
  const blocks = await account.readBlocks(await account.startTemplate(template));
  expect(blocks.map(getRestSec)).toEqual([180, 90]);
});

test('a superset rests only after its last exercise', async ({ account }) => {
  const workout = await account.startTemplate(await account.createTemplate([[SQUAT], [BENCH_PRESS]]));
  const [first, second] = await account.readBlocks(workout);
  await account.transact(pairSuperset(account.context, WORKOUT_CONTENT, first.entry, second.entry));
  const blocks = await account.readBlocks(workout);
  expect(blocks.map((block) => getRestSecAfterSet(blocks, block))).toEqual([0, 90]);
});
