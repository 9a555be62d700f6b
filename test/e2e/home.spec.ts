import { eventEntity } from '@all-one/domain/calendar';
import { workoutEntity } from '@all-one/domain/fitness';
import { addMeal } from '@all-one/domain/meals';
import { transactionEntity } from '@all-one/domain/money';
import { addPlanItem, planItemEntity } from '@all-one/domain/plan';
import { addShoppingItems, shoppingItemEntity } from '@all-one/domain/shopping';
import { createRecord } from '@all-one/sync';
import { buildSpending } from '../support/money-records.ts';
import { expect, test, TODAY } from './support/fixtures.ts';
import {
  chooseOption,
  countTaps,
  getButton,
  getField,
  getRow,
  openTab,
  tapButton,
} from './support/interactions.ts';

const getCard = (page, name) => page.getByRole('region', { name });

async function typeLine(page, text) {
  await tapButton(page, 'Add anything');
  await getField(page, 'Add anything').fill(text);
  await expect(page.getByRole('status', { name: 'Understood as' })).toBeVisible();
}

test('one add line files each kind in its module, and Home shows it', async ({ page }) => {
  await page.goto('/');
  for (const [text, cardName, expectedText] of [
    ['12.50 lunch', 'Spent this month', '£12.50'],
    ['dentist today 3pm', 'Events', 'Dentist15:00 – 16:00'],
    ['essay due today', 'Tasks', 'Essay'],
    ['buy milk, eggs', 'Groceries', '2 to buy'],
    ['dinner lasagne', 'Meals', 'LasagneDinner'],
  ]) {
    await typeLine(page, text);
    await tapButton(page, 'Add');
    await expect(getCard(page, cardName)).toContainText(expectedText);
  }
});

test('"watch" in the add line starts a title search', async ({ page }) => {
  await page.goto('/');
  await typeLine(page, 'watch Harbour Lights');
  await tapButton(page, 'Add');
  await expect(getRow(page, 'Harbour Lights').filter({ hasText: '2019' })).toBeVisible();
});

test("one tap changes the add line's kind", async ({ page, device }) => {
  await page.goto('/');
  await typeLine(page, 'dentist tue 3pm');
  await chooseOption(page, 'Task');
  await tapButton(page, 'Add');
  await expect
    .poll(() => device.readAll(planItemEntity))
    .toMatchObject([{ title: 'Dentist', deadline: { date: '2027-01-19', time: '15:00' } }]);
  expect(await device.readAll(eventEntity)).toEqual([]);
});

test('a task and a shopping item are each ticked on Home with one tap', async ({ page, device }) => {
  await device.transact([
    addPlanItem(device.context, { title: 'Overdue essay', date: '2027-01-10' }, TODAY),
    ...addShoppingItems(device.context, { items: [], products: [] }, [{ name: 'Milk', quantity: '' }]),
  ]);
  await device.sync();
  await page.goto('/');
  const tapCount = await countTaps(page, async () => {
    for (const name of ['Overdue essay', 'Milk']) await page.getByRole('checkbox', { name }).tap();
  });

  expect(tapCount).toBe(2);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect.poll(() => device.readAll(shoppingItemEntity)).toMatchObject([{ checked: true }]);
});

test("today's planned workout starts from Home", async ({ page, device }) => {
  await device.transact(
    createRecord(device.context, workoutEntity, { name: 'Legs', status: 'planned', scheduledFor: TODAY }),
  );
  await page.goto('/');
  await tapButton(getCard(page, 'Workouts'), 'Start');
  await expect(getButton(page, 'Finish')).toBeVisible();
});

test('a hidden module leaves the tabs, Home and the add line, and keeps its data', async ({
  page,
  device,
}) => {
  await device.transact(buildSpending(device.context));
  await page.goto('/settings/modules');
  await page.getByRole('checkbox', { name: /^Money/ }).tap();
  await expect(page.getByRole('tab')).toHaveText([/Home/, /Plan/, /Fitness/, /More/]);
  await openTab(page, 'Home');
  await expect(getCard(page, 'Spent this month')).toBeHidden();
  await typeLine(page, '12.50 lunch');
  await expect(page.getByRole('radio', { name: 'Spending' })).toBeHidden();
  expect(await device.readAll(transactionEntity)).toHaveLength(1);
});

test.describe('in New York on a Sunday evening, which is Monday in UTC', () => {
  test.use({ timezoneId: 'America/New_York', startTime: '2027-02-01T02:30:00Z' });

  test("Home shows Sunday's meals until local midnight", async ({ page, device }) => {
    for (const [name, date] of [
      ['Sunday roast', '2027-01-31'],
      ['Monday soup', '2027-02-01'],
    ]) {
      await device.transact(addMeal(device.context, undefined, { name, date, slot: 'dinner' }));
    }
    await page.goto('/');
    await expect(getCard(page, 'Meals')).toContainText('Sunday roast');
    await page.clock.setSystemTime('2027-02-01T05:00:01Z');
    await expect(getCard(page, 'Meals')).toContainText('Monday soup');
  });
});
