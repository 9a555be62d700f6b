import { beforeEach, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { buildPounds } from '../../../../test/support/money-records.ts';
import {
  budgetEntity,
  categoryLimitEntity,
  findEffectiveLimit,
  setCategoryLimit,
  setMonthStartDay,
} from './index.ts';

let account, budget;

const setFoodLimit = (month, minorUnits) =>
  account.transact(
    setCategoryLimit(account.context, { ...budget, id: 'food' }, month, buildPounds(minorUnits)),
  );
const readFoodLimit = (month) => findEffectiveLimit(account.readAll(categoryLimitEntity), 'food', month);

beforeEach(async () => {
  account = await createMemoryAccount();
  [budget] = account.readAll(budgetEntity);
  await setFoodLimit('2027-01', 300);
  const limits = account.readAll(categoryLimitEntity);
  await account.transact(setMonthStartDay(account.context, { budget, limits }, 25, '2027-01-13'));
});

test("a payday after today keeps the current month's limits", () => {
  expect(readFoodLimit('2026-12')).toEqual(buildPounds(300));
});

test('a limit changed after choosing that payday also applies to the next month', async () => {
  await setFoodLimit('2026-12', 250);
  expect(readFoodLimit('2027-01')).toEqual(buildPounds(250));
});
