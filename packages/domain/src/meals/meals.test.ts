import { getWeekRange } from '../common/index.ts';
import { deleteRecord } from '@all-one/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { MONDAY, planMeal } from '../../../../test/support/meal-records.ts';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import {
  addMeal,
  addMealPlan,
  applySuggestion,
  copyMeals,
  findLink,
  listKnownMeals,
  mealEntryEntity,
  mealPlanEntity,
  repeatWeek,
  savedMealEntity,
  saveMeal,
  selectMeals,
  suggestMeals,
  summarizeMealDays,
  updateMeal,
} from './index.ts';

let account;
beforeEach(async () => void (account = await createMemoryAccount()));

const readEntries = () => account.readAll(mealEntryEntity);

function readWeek(date = MONDAY) {
  const week = getWeekRange(date);
  return summarizeMealDays(account.readQuery(selectMeals(week)), week, account.context.userId);
}

async function createSecondPlan() {
  const operations = addMealPlan(account.context, 'Work');
  await account.transact(operations);
  return operations[0];
}

describe('totals', () => {
  test('empty values count as 0', async () => {
    for (const fields of [{ kcal: 500 }, { kcal: 700, proteinG: 30 }, {}]) await planMeal(account, fields);
    expect(readWeek()[0].totals).toEqual({ kcal: 1200, proteinG: 30 });
  });

  test('they span every plan', async () => {
    await planMeal(account, { kcal: 500 });
    const lunch = { name: 'Soup', date: MONDAY, slot: 'lunch', kcal: 300 };
    await account.transact(addMeal(account.context, await createSecondPlan(), lunch));
    expect(readWeek()[0].totals.kcal).toBe(800);
  });

  test('they leave out what only others eat', async () => {
    await planMeal(account, { kcal: 500, eaterIds: ['user-b'] });
    await planMeal(account, { kcal: 700, eaterIds: ['user-b', account.context.userId] });
    expect(readWeek()[0].totals.kcal).toBe(700);
  });

  test('a week runs from Monday to Sunday across the new year', async () => {
    await planMeal(account, { date: '2026-12-31', kcal: 500 });
    await planMeal(account, { date: '2027-01-03', kcal: 700 });
    expect(readWeek('2027-01-03').map(({ totals }) => totals.kcal)).toEqual([0, 0, 0, 500, 0, 0, 700]);
    expect(getWeekRange('2027-01-03').from).toBe('2026-12-28');
    expect(getWeekRange('2027-01-04').from).toBe('2027-01-04');
  });
});

describe('copying and moving', () => {
  test('a copied day keeps each meal’s slot and details', async () => {
    const fields = { slot: 'lunch', kcal: 500, ingredients: '1 onion', note: 'Bake' };
    const entry = await planMeal(account, fields);
    await account.transact(copyMeals(account.context, [entry], [2], []));
    expect(readWeek()[2].entries).toMatchObject([fields]);
  });

  test('a copied day keeps two identical snacks', async () => {
    await planMeal(account, { name: 'Apple', slot: 'snack' });
    await planMeal(account, { name: 'Apple', slot: 'snack' });
    expect(copyMeals(account.context, readEntries(), [1], readEntries())).toHaveLength(2);
  });

  test('repeating a week again fills only the weeks that lack its meals', async () => {
    const entry = await planMeal(account);
    await account.transact(repeatWeek(account.context, [entry], 1, readEntries()));
    await account.transact(repeatWeek(account.context, [entry], 2, readEntries()));
    expect(readEntries().map(({ date }) => date)).toEqual([MONDAY, '2027-01-18', '2027-01-25']);
  });

  test('a meal moved to another plan leaves its own', async () => {
    const entry = await planMeal(account);
    const plan = await createSecondPlan();
    await account.transact(updateMeal(account.context, entry, { slot: 'lunch' }, plan));
    expect(readEntries()).toMatchObject([{ name: entry.name, slot: 'lunch', spaceId: plan.spaceId }]);
  });
});

describe('suggestions', () => {
  const listSuggestions = (typedName, slot = 'dinner') =>
    suggestMeals(listKnownMeals(account.readAll(savedMealEntity), readEntries()), typedName, slot);

  test('an earlier meal brings its latest figures', async () => {
    await planMeal(account, { name: 'Beef ragù', date: '2027-01-05', kcal: 700 });
    await planMeal(account, { name: 'Beef ragù', date: '2027-01-01', kcal: 600 });
    await planMeal(account, { name: 'beef ragu', date: '2027-01-09' });
    expect(listSuggestions('RAGU')).toMatchObject([{ name: 'Beef ragù', kcal: 700 }]);
  });

  test('a saved meal’s details come before an entry’s', async () => {
    const entry = await planMeal(account, { kcal: 600 });
    await account.transact(saveMeal(account.context, [], { ...entry, kcal: 900 }));
    expect(listSuggestions('las')).toMatchObject([{ kcal: 900 }]);
  });

  test('meals eaten in the same slot come first', async () => {
    await planMeal(account, { name: 'Porridge', slot: 'breakfast' });
    await planMeal(account, { name: 'Pizza' });
    await planMeal(account, { name: 'Pizza' });
    expect(listSuggestions('p', 'breakfast').map(({ name }) => name)).toEqual(['Porridge', 'Pizza']);
  });

  const soup = { name: 'Soup', kcal: 300, proteinG: 12, ingredients: '2 leeks', note: '' };

  test('a suggestion keeps a figure that was typed', () => {
    expect(applySuggestion({ name: 'so', kcal: 0, ingredients: '' }, soup, null)).toEqual({
      ...soup,
      kcal: 0,
    });
  });

  test('a second suggestion replaces what the first filled in', () => {
    const toast = { name: 'Toast', kcal: 200, proteinG: null, ingredients: '', note: '' };
    expect(applySuggestion(soup, toast, soup)).toEqual(toast);
  });
});

test('saving a meal again updates the saved one', async () => {
  const entry = await planMeal(account);
  for (const kcal of [600, 700])
    await account.transact(saveMeal(account.context, account.readAll(savedMealEntity), { ...entry, kcal }));
  expect(account.readAll(savedMealEntity)).toMatchObject([{ kcal: 700 }]);
});

test('deleting a plan deletes its meals', async () => {
  await planMeal(account);
  await account.transact(deleteRecord(mealPlanEntity, account.readAll(mealPlanEntity)[0]));
  expect(readEntries()).toEqual([]);
});

test.each([
  ['From https://example.com/ragu?serves=4.', 'https://example.com/ragu?serves=4'],
  ['tel:123 and page 40', undefined],
])('the link in "%s" is %s', (note, expected) => expect(findLink(note)).toBe(expected));
