import { createRecord, deleteRecord, editRecord } from '@all-one/sync';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createFitnessDriver, SQUAT } from '../../../../test/support/fitness-records.ts';
import { planMeal } from '../../../../test/support/meal-records.ts';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { buildPounds, buildSpending, getPersonalBudget } from '../../../../test/support/money-records.ts';
import { addDays, convertDateToUtcMs } from '../common/index.ts';
import { templateExerciseEntity, workoutExerciseEntity } from '../fitness/index.ts';
import { mealEntryEntity } from '../meals/index.ts';
import { MODULE_NAMES } from '../modules/index.ts';
import { categoryEntity, transactionEntity } from '../money/index.ts';
import { planItemEntity } from '../plan/index.ts';
import { searchModule, startIndexing } from './index.ts';
import { listPartitions } from './partitions.ts';

const TODAY = '2027-01-13';
const BOUNDARY_DATES = [9000, 0, -179, -180, -181, -360, -361, -3960, -3961, -9000].map((offset) =>
  addDays(TODAY, offset),
);
let account;

beforeEach(async () => {
  account = await createMemoryAccount();
});

/** Returns a function that lists the titles matching a query. */
async function openSearch(modules = MODULE_NAMES) {
  let index;
  await new Promise((resolve, onError) => {
    function onChange(nextIndex) {
      index = nextIndex;
      if (index.isComplete) resolve();
    }
    const separators = { decimal: '.', group: ',' };
    onTestFinished(startIndexing(account.store, { modules, today: TODAY, separators, onChange, onError }));
  });
  return (query) =>
    MODULE_NAMES.flatMap((module) => searchModule(index, module, query)).map(
      ({ description }) => description.title,
    );
}

const readPartitions = (entity) => listPartitions(entity, TODAY).flatMap(account.readQuery);

test.each([
  ['BRULEE  creme', ['Crème brûlée']],
  ['vanilla', ['Crème brûlée']],
  ['creme caramel', []],
  [' ', []],
])('the query "%s" finds %j', async (query, expectedTitles) => {
  await planMeal(account, { name: 'Crème brûlée', ingredients: 'Vanilla' });
  expect((await openSearch())(query)).toEqual(expectedTitles);
});

test('a transaction is found by its category and amount', async () => {
  await account.transact(
    buildSpending(account.context, { note: 'Lunch', categoryId: 'food', amount: buildPounds(1250) }),
  );
  expect((await openSearch())('food 12.50')).toEqual(['Lunch']);
});

test('a renamed category finds its transactions', async () => {
  await account.transact(buildSpending(account.context, { note: 'Lunch', categoryId: 'food' }));
  const findTitles = await openSearch();
  await account.transact(
    editRecord(categoryEntity, { ...getPersonalBudget(account.context), id: 'food' }, { name: 'Dining' }),
  );
  expect(findTitles('dining')).toEqual(['Dining', 'Lunch']);
});

test.each([workoutExerciseEntity, templateExerciseEntity])('a $name is found by its note', async (entity) => {
  const fitness = createFitnessDriver(account);
  await fitness.createTemplate([[SQUAT]]);
  await fitness.logWorkout(TODAY, [[SQUAT]]);
  await account.transact(editRecord(entity, account.readAll(entity)[0], { note: 'Sore knee' }));
  expect((await openSearch())('knee')).toEqual(['Squat']);
});

test('history is listed newest first', async () => {
  for (const date of ['2027-01-01', '2019-05-01', '2027-01-09'])
    await planMeal(account, { name: `Soup ${date}`, date });
  expect((await openSearch())('soup')).toEqual(['Soup 2027-01-09', 'Soup 2027-01-01', 'Soup 2019-05-01']);
});

test('a hidden module is not searched', async () => {
  await planMeal(account);
  expect((await openSearch(['money']))('lasagne')).toEqual([]);
});

test('a deleted record leaves an open search', async () => {
  const meal = await planMeal(account);
  const findTitles = await openSearch();
  await account.transact(deleteRecord(mealEntryEntity, meal));
  expect(findTitles('lasagne')).toEqual([]);
});

test('partitions by date hold each row exactly once', async () => {
  await account.transact(BOUNDARY_DATES.map((date) => buildSpending(account.context, { date })));
  expect(readPartitions(transactionEntity).map(({ date }) => date)).toEqual(BOUNDARY_DATES);
});

test('partitions by completion hold each row exactly once, open ones included', async () => {
  const times = [null, ...BOUNDARY_DATES.map(convertDateToUtcMs).flatMap((time) => [time, time - 1])];
  await account.transact(
    times.map((completedAt) =>
      createRecord(account.context, planItemEntity, { title: 'Essay', completedAt }),
    ),
  );
  expect(readPartitions(planItemEntity).map(({ completedAt }) => completedAt)).toEqual(times);
});
