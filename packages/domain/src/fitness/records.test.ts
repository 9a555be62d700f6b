import { expect } from 'vitest';
import { buildLift, buildRun, RUNNING, SQUAT, test } from '../../../../test/support/fitness-account.ts';
import { findBestSets, listPersonalRecords, readBestSets } from './index.ts';

async function listRecords(account, exercise, earlierSets, sets) {
  await account.logWorkout('2027-01-04', [[exercise, ...earlierSets]]);
  const earlierBests = findBestSets(await account.readHistory(exercise));
  const workout = await account.logWorkout('2027-01-10', [[exercise, ...sets]]);
  return listPersonalRecords(await account.readBlocks(workout), earlierBests);
}

test.for([
  ['a heavier single', SQUAT, [buildLift(100, 5)], [buildLift(105, 1)], ['weight']],
  ['more reps at the same weight', SQUAT, [buildLift(100, 5)], [buildLift(100, 6)], ['oneRepMax']],
  ['more bodyweight reps', SQUAT, [{ reps: 20 }], [{ reps: 21 }], ['reps']],
  ['an equal set', SQUAT, [buildLift(100, 5)], [buildLift(100, 5)], []],
  ['a first performance', SQUAT, [], [buildLift(100, 5)], []],
  ['a heavier warm-up', SQUAT, [buildLift(100, 5)], [buildLift(120, 5, { kind: 'warmup' })], []],
  [
    'the same weight in another unit',
    SQUAT,
    [{ reps: 5, weight: { value: 225, unit: 'lb' } }],
    [buildLift(102.06, 5)],
    [],
  ],
  ['a faster run', RUNNING, [buildRun(5, 1500)], [buildRun(5, 1450)], ['pace']],
  ['a longer, slower run', RUNNING, [buildRun(5, 1500)], [buildRun(6, 2000)], ['distance', 'duration']],
])('the records of %s', async ([, exercise, earlierSets, sets, expected], { account }) => {
  const records = await listRecords(account, exercise, earlierSets, sets);
  expect(records.map(({ metric }) => metric)).toEqual(expected);
});

test('only the best set of a workout holds a record', async ({ account }) => {
  const records = await listRecords(
    account,
    SQUAT,
    [{ reps: 10 }],
    [{ reps: 11 }, { reps: 13 }, { reps: 12 }],
  );
  expect(records).toMatchObject([{ set: { reps: 13 } }]);
});

test('the best earlier set is found among more entries than one batch', async ({ account }) => {
  const buildEntries = (weights) => weights.map((weight) => [SQUAT, buildLift(weight, 5)]);
  await account.logWorkout('2027-01-02', buildEntries([120, ...Array(59).fill(60)]));
  await account.logWorkout('2027-01-04', buildEntries(Array(60).fill(80)));
  const workout = await account.logWorkout('2027-01-10', buildEntries([100]));
  const bestSets = await readBestSets(account.store, [SQUAT.id], workout);
  expect(bestSets.get(SQUAT.id)[0]).toMatchObject({ metric: 'weight', value: 120 });
});

test('the best earlier sets leave out the workout itself and later ones', async ({ account }) => {
  await account.logWorkout('2027-01-02', [[SQUAT, buildLift(80, 5)]]);
  const workout = await account.logWorkout('2027-01-04', [[SQUAT, buildLift(90, 5)]]);
  await account.logWorkout('2027-01-10', [[SQUAT, buildLift(100, 5)]]);
  const bestSets = await readBestSets(account.store, [SQUAT.id], workout);
  expect(bestSets.get(SQUAT.id)[0]).toMatchObject({ metric: 'weight', value: 80 });
});
