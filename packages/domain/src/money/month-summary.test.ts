import { deleteRecord } from '@all-one/sync';
import { beforeEach, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { buildPounds, buildSpending, getPersonalBudget } from '../../../../test/support/money-records.ts';
import { getMonthRange } from '../common/index.ts';
import {
  categoryEntity,
  categoryLimitEntity,
  selectTransactions,
  setCategoryLimit,
  summarizeMonth,
} from './index.ts';

let account, food;
beforeEach(async () => {
  account = await createMemoryAccount();
  food = { ...getPersonalBudget(account.context), id: 'food' };
});

function addFoodTransaction(minorUnits, fields) {
  return account.transact(
    buildSpending(account.context, { amount: buildPounds(minorUnits), categoryId: 'food', ...fields }),
  );
}

function readSummary(month = '2027-01') {
  const transactions = account.readQuery(
    selectTransactions(getPersonalBudget(account.context), getMonthRange(month)),
  );
  return summarizeMonth(
    {
      transactions,
      categories: account.readAll(categoryEntity),
      limits: account.readAll(categoryLimitEntity),
    },
    month,
    'GBP',
  );
}

test("a category's spend is the sum of that month's transactions", async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'])
    await addFoodTransaction(100, { date });
  expect(readSummary().categories).toMatchObject([{ category: { name: 'Food' }, spend: 200 }]);
});

test('a category with no limit has spend only', async () => {
  await addFoodTransaction(500);
  expect(readSummary().categories).toMatchObject([{ spend: 500, usage: null }]);
});

test("a deleted category's transactions are uncategorised", async () => {
  await addFoodTransaction(500);
  await account.transact(deleteRecord(categoryEntity, food));
  expect(readSummary().categories).toMatchObject([{ category: null, spend: 500 }]);
});

test.each([
  ['refund', 700],
  ['income', 1000],
  ['transfer', 1000],
])('a %s of 300 after spending 1000 leaves a spend of %i', async (kind, expected) => {
  await addFoodTransaction(1000);
  await addFoodTransaction(300, { kind });
  expect(readSummary().spend).toBe(expected);
});

test('other currencies have totals of their own', async () => {
  await addFoodTransaction(1250);
  await addFoodTransaction(1, { amount: { minorUnits: 500, currency: 'JPY' } });
  expect(readSummary()).toMatchObject({ spend: 1250, foreignSpend: [{ minorUnits: 500, currency: 'JPY' }] });
});

test('a limit applies from its month until the next one', async () => {
  await account.transact(setCategoryLimit(account.context, food, '2027-01', buildPounds(100)));
  await account.transact(setCategoryLimit(account.context, food, '2027-03', buildPounds(0)));
  await account.transact(setCategoryLimit(account.context, food, '2027-04', null));
  const limits = ['2026-12', '2027-01', '2027-02', '2027-03', '2027-04'].map(
    (month) => readSummary(month).usage?.limit,
  );
  expect(limits).toEqual([undefined, 100, 100, 0, undefined]);
});
