import { MONDAY, planMeal } from '../support/meal-records.ts';
import { expect } from './support/fixtures.ts';
import { test } from './support/friend-fixture.ts';
import {
  chooseOption,
  getButton,
  getField,
  getRow,
  getVisibleText,
  swipeRow,
  tapButton,
} from './support/interactions.ts';
import { getPickerField } from './support/pickers.ts';
import { keepSnackbarsOpen } from './support/timers.ts';

const getDay = (page, weekday) => page.getByRole('group', { name: weekday });
const getCheckbox = (page, name) => page.getByRole('checkbox', { name });

async function fillMeal(page, cell, name, kcal) {
  await tapButton(page, `Add ${cell}`);
  await getField(page, 'Meal name').fill(name);
  await getField(page, 'Calories').fill(kcal);
}

async function addMeal(page, cell, name, kcal, ingredients) {
  await fillMeal(page, cell, name, kcal);
  if (ingredients) {
    await tapButton(page, 'More options');
    await getField(page, 'Ingredients').fill(ingredients);
  }
  await tapButton(page, 'Save');
}

test('acceptance 11: 500 and 700 kcal on Monday total 1,200 against the target', async ({ page }) => {
  await page.goto('/meals');
  await addMeal(page, 'breakfast on Monday', 'Porridge', '500');
  await addMeal(page, 'lunch on Monday', 'Soup', '700');
  const monday = getDay(page, 'Monday');
  await expect(monday).toContainText('1,200 kcal');

  await tapButton(monday, 'Set a target');
  await getField(page, 'Calories a day').fill('2000');
  await tapButton(page, 'Save');
  await expect(monday).toContainText('1,200 / 2,000 kcal');
  await expect(monday.getByRole('progressbar', { name: 'Calories' })).toHaveAttribute('aria-valuenow', '60');
});

test('the grid and the date picker start on Monday in the United States', async ({
  openPage,
  user,
  device,
}) => {
  await planMeal(device, { date: '2026-12-31', kcal: 500 });
  await planMeal(device, { date: '2027-01-03', kcal: 700 });
  const page = await openPage(user, { locale: 'en-US' });
  await page.goto('/meals?date=2027-01-03');
  await expect(getDay(page, /day/).first()).toHaveAccessibleName('Monday, December 28');
  await expect(getDay(page, 'Thursday')).toContainText('500 kcal');
  await expect(getDay(page, 'Sunday')).toContainText('700 kcal');
  await tapButton(page, 'Next week');
  await expect(getDay(page, /day/).first()).toHaveAccessibleName('Monday, January 4');

  await tapButton(page, 'Add lunch on Monday');
  await getPickerField(page, 'Date').tap();
  const getDayTop = async (day) =>
    (await page.getByRole('radio', { name: `January ${day}` }).boundingBox()).y;
  await expect.poll(async () => (await getDayTop(10)) - (await getDayTop(4))).toBe(0);
});

test('a suggested meal brings its figures and ingredients', async ({ page }) => {
  await page.goto('/meals/saved');
  await tapButton(page, 'New saved meal');
  await getField(page, 'Meal name').fill('Lasagne');
  await getField(page, 'Calories').fill('880');
  await getField(page, 'Ingredients').fill('500 g mince\n1 onion');
  await tapButton(page, 'Save');
  await expect(getRow(page, 'Lasagne')).toContainText('2 ingredients');

  await page.goto('/meals/new-meal');
  await getField(page, 'Meal name').fill('las');
  await tapButton(page, 'Lasagne');
  await expect(getField(page, 'Calories')).toHaveValue('880');
  await expect(getField(page, 'Ingredients')).toHaveValue('500 g mince\n1 onion');
});

test('a moved meal is copied with its day and repeated with its week', async ({ page, device }) => {
  await planMeal(device, { name: 'Soup' });
  await page.goto('/meals');
  await getRow(page, 'Mon 11').tap();
  await tapButton(page, 'Actions for Soup');
  await tapButton(page, 'Move');
  await chooseOption(page, 'Lunch');
  await tapButton(page, 'Move');
  await tapButton(page, 'Copy day');
  await getCheckbox(page, 'Tue 12').tap();
  await tapButton(page, 'Copy to 1 day');
  await tapButton(page, 'Back');
  await tapButton(page, 'Next week');
  await tapButton(page, 'Repeat last week');
  await expect(getButton(getDay(page, '18 January'), 'Soup, lunch on Monday')).toBeVisible();
  await expect(getButton(getDay(page, '19 January'), 'Soup, lunch on Tuesday')).toBeVisible();
});

test('a meal swiped in the grid or in its day leaves the total', async ({ page, device }) => {
  for (const name of ['Soup', 'Salad', 'Cake']) await planMeal(device, { name, date: MONDAY, kcal: 300 });
  await page.goto('/meals');
  await swipeRow(getRow(page, 'Cake'));
  await expect(getDay(page, 'Monday')).toContainText('600 kcal');
  await getRow(page, 'Mon 11').tap();
  await swipeRow(getButton(page, 'Actions for Salad'));
  await expect(getVisibleText(page, '300')).toBeVisible();
});

test('two friends plan a week and shop for it from one list', async ({ page, openPage, friendDevice }) => {
  const friendPage = await openPage(friendDevice.user);
  await Promise.all([page.goto('/meals'), friendPage.goto('/meals')]);
  await tapButton(page, 'Share plan');
  await getCheckbox(page, 'User B').tap();
  await tapButton(page, 'Close');
  await expect(getVisibleText(friendPage, 'Shared by User A')).toBeVisible();

  await Promise.all([
    addMeal(page, 'dinner on Monday', 'Lasagne', '800', '500 g mince\n2 tomatoes\nsalt'),
    addMeal(friendPage, 'dinner on Tuesday', 'Chilli', '700', '250g mince\n500 g tomatoes'),
  ]);
  await fillMeal(friendPage, 'lunch on Monday', 'Wrap', '400');
  await getCheckbox(friendPage, 'User A').tap();
  await tapButton(friendPage, 'Save');
  await expect(getRow(page, 'Wrap')).toContainText('For User B');
  await expect(getDay(page, 'Monday')).toContainText('800 kcal');
  await expect(getDay(friendPage, 'Monday')).toContainText('1,200 kcal');

  await Promise.all([page, friendPage].map(keepSnackbarsOpen));
  await tapButton(page, 'Add to shopping list');
  await getCheckbox(page, 'Salt').tap();
  await tapButton(page, 'Add 2 items');
  await tapButton(page, 'Open list');
  await tapButton(page, 'Share');
  await getCheckbox(page, 'User B').tap();
  await tapButton(page, 'Close');
  await tapButton(friendPage, 'Add to shopping list');
  await expect(getVisibleText(friendPage, 'Already added')).toHaveCount(2);
  await tapButton(friendPage, 'Add 1 item');
  await tapButton(friendPage, 'Open list');

  await expect(getRow(page, 'Salt')).toContainText('Added by User B');
  await Promise.all([getRow(page, '750 g').tap(), getRow(friendPage, '2 + 500 g').tap()]);
  for (const shopperPage of [page, friendPage])
    await expect(getVisibleText(shopperPage, 'Ticked (2)')).toBeVisible();
});
