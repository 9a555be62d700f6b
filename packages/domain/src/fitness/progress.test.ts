import { expect } from 'vitest';
import { buildLift, buildRun, RUNNING, SQUAT, test } from '../../../../test/support/fitness-account.ts';
import { buildProgressPoints, computeChartLayout, listChartMetrics } from './index.ts';

async function readPerformances(account, exercise) {
  return (await account.readHistory(exercise)).get(exercise.id) ?? [];
}

async function readPoints(account, exercise, metric) {
  return buildProgressPoints(await readPerformances(account, exercise), metric);
}

test.for([
  ['weight', 100],
  ['oneRepMax', 120],
  ['volume', 1000],
])(
  'a day of two strength workouts plots %s as %s, without warm-ups',
  async ([metric, value], { account }) => {
    await account.logWorkout('2027-01-04', [
      [SQUAT, buildLift(150, 5, { kind: 'warmup' }), buildLift(100, 1)],
    ]);
    await account.logWorkout('2027-01-04', [[SQUAT, buildLift(90, 10)]]);
    expect(await readPoints(account, SQUAT, metric)).toEqual([{ date: '2027-01-04', value }]);
  },
);

test('a day of cardio plots its total distance across units', async ({ account }) => {
  await account.logWorkout('2027-01-04', [[RUNNING, buildRun(5), { distance: { value: 1, unit: 'mi' } }]]);
  await account.logWorkout('2027-01-04', [[RUNNING, buildRun(2)]]);
  expect(await readPoints(account, RUNNING, 'distance')).toMatchObject([{ value: expect.closeTo(8.609) }]);
});

test('pace uses only the sets that have both time and distance', async ({ account }) => {
  await account.logWorkout('2027-01-04', [[RUNNING, buildRun(5, 1500), buildRun(3), { durationSec: 600 }]]);
  expect(await readPoints(account, RUNNING, 'pace')).toMatchObject([{ value: 300 }]);
});

test('an exercise logged without weights charts its reps', async ({ account }) => {
  await account.logWorkout('2027-01-04', [[SQUAT, { reps: 20 }]]);
  expect(listChartMetrics('strength', await readPerformances(account, SQUAT))).toEqual(['reps']);
});

test('back-dated points are in date order and spaced by date', async ({ account }) => {
  await account.logWorkout('2027-03-02', [[SQUAT, buildLift(70, 5)]]);
  await account.logWorkout('2027-01-01', [[SQUAT, buildLift(60, 5)]]);
  await account.logWorkout('2027-01-02', [[SQUAT, buildLift(62.5, 5)]]);
  const points = await readPoints(account, SQUAT, 'weight');
  expect(points.map(({ value }) => value)).toEqual([60, 62.5, 70]);
  expect(computeChartLayout(points).xFractions).toEqual([0, 1 / 60, 1]);
});

test('an exercise with no sets has nothing to chart', async ({ account }) => {
  await account.logWorkout('2027-01-04', [[SQUAT]]);
  expect(listChartMetrics('strength', await readPerformances(account, SQUAT))).toEqual([]);
});

test('a single point is centred', () => {
  expect(computeChartLayout([{ date: '2027-01-04', value: 60 }])).toEqual({
    xFractions: [0.5],
    yRange: { min: 59, max: 61 },
  });
});

test('sets of 0 kg give a flat line inside a non-empty range', async ({ account }) => {
  await account.logWorkout('2027-01-04', [[SQUAT, buildLift(0, 5)]]);
  await account.logWorkout('2027-01-06', [[SQUAT, buildLift(0, 8)]]);
  expect(computeChartLayout(await readPoints(account, SQUAT, 'weight'))).toEqual({
    xFractions: [0, 1],
    yRange: { min: -1, max: 1 },
  });
});
