import { RECORD_ID_PATTERN } from '@all-one/sync';
import { expect } from 'vitest';
import { buildLift, RUNNING, SQUAT, test } from '../../../../test/support/fitness-account.ts';
import {
  deleteExercise,
  exerciseEntity,
  findRenameIssue,
  listCommonExercises,
  listMergeTargets,
  listOwnExercises,
  mergeExercise,
  searchExercises,
} from './index.ts';

const BACK_SQUAT = { id: 'back-squat', name: 'Back squat', kind: 'strength' };

async function logBothSquats(account) {
  const workout = await account.logWorkout('2027-01-04', [[BACK_SQUAT, buildLift(60, 5)]]);
  await account.logWorkout('2027-01-06', [[SQUAT, buildLift(65, 5)], [RUNNING]]);
  const exercises = account.readAll(exerciseEntity);
  const [backSquat, , squat] = listOwnExercises(exercises);
  return { workout, exercises, backSquat, squat };
}

test('at least 150 common exercises have distinct, valid ids', () => {
  const ids = listCommonExercises([]).map(({ id }) => id);
  expect([...new Set(ids)].filter((id) => RECORD_ID_PATTERN.test(id))).toEqual(ids);
  expect(ids.length).toBeGreaterThanOrEqual(150);
});

test('a new account has no exercise records', ({ account }) => {
  expect(account.readAll(exerciseEntity)).toEqual([]);
});

test('a common exercise is not offered beside an own one of that name', () => {
  expect(listCommonExercises([{ id: 'own', name: 'squat', kind: 'strength' }])).not.toContainEqual(SQUAT);
});

test.for([
  ['pullup', 'Pull-Up'],
  ['SQUÁT', 'Squat'],
  ['press leg', 'Leg Press'],
])('searching "%s" finds %s first', ([searchText, expected]) => {
  expect(searchExercises(listCommonExercises([]), searchText)[0].name).toBe(expected);
});

test('merging gives one exercise the history of both', async ({ account }) => {
  const { backSquat, squat } = await logBothSquats(account);
  await account.transact(mergeExercise(backSquat, squat));
  expect((await account.readHistory(SQUAT)).get(SQUAT.id)).toMatchObject([
    { block: { name: 'Squat', sets: [buildLift(65, 5)] } },
    { block: { name: 'Squat', sets: [buildLift(60, 5)] } },
  ]);
});

test('a strength exercise merges only into another strength exercise', async ({ account }) => {
  const { exercises, backSquat, squat } = await logBothSquats(account);
  expect(listMergeTargets(exercises, backSquat)).toEqual([squat]);
});

test('renaming to the name of another exercise is refused', async ({ account }) => {
  const { exercises, backSquat } = await logBothSquats(account);
  expect(findRenameIssue(exercises, backSquat, ' SQUAT')).toMatchObject({ field: 'name' });
});

test('history outlives a deleted exercise', async ({ account }) => {
  const { workout, exercises, backSquat } = await logBothSquats(account);
  await account.transact(deleteExercise(exercises, backSquat));
  expect(await account.readBlocks(workout)).toMatchObject([
    { exercise: undefined, name: 'Back squat', sets: [buildLift(60, 5)] },
  ]);
});
