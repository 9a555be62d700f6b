import { calendarPreferenceEntity } from '@all-one/domain/calendar';
import { workoutEntity } from '@all-one/domain/fitness';
import { setModuleHidden } from '@all-one/domain/modules';
import { addBill, transactionEntity } from '@all-one/domain/money';
import { addPlanItem, planItemEntity } from '@all-one/domain/plan';
import { shoppingItemEntity, shoppingListEntity } from '@all-one/domain/shopping';
import { createRecord, deleteRecord } from '@all-one/sync';
import { searchDatabase } from '../support/account-api.ts';
import { shareItem } from '../support/device.ts';
import { planMeal } from '../support/meal-records.ts';
import { buildPounds, buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { addItems } from '../support/shopping-records.ts';
import { expect, TODAY } from './support/fixtures.ts';
import { test } from './support/friend-fixture.ts';
import { getField, getRow, getVisibleText, tapButton } from './support/interactions.ts';

const getCard = (page, name) => page.getByRole('region', { name });

test('one search finds records of the visible modules, and opens them', async ({ page, device }) => {
  await planMeal(device, { name: 'Pâté on toast' });
  await device.transact([
    buildSpending(device.context, { note: 'Pate from the market', date: '2019-03-02' }),
    addPlanItem(device.context, { title: 'Make pate' }, TODAY),
    ...setModuleHidden(device.context, 'plan', true),
  ]);
  await device.sync();
  await page.goto('/');
  await tapButton(page, 'Search everything');
  await page.getByPlaceholder('Search everything').fill('PATE');
  await expect(getRow(page, 'Pâté on toast')).toBeVisible();
  await expect(getRow(page, 'Make pate')).toBeHidden();
  await getRow(page, 'Pate from the market').tap();
  await expect(getField(page, 'Amount')).toHaveValue(/^5/);
});

test('Your week shows the visible modules beside the week before', async ({ page, device }) => {
  await planMeal(device, { kcal: 700 });
  await device.transact([
    buildSpending(device.context, { date: TODAY, amount: buildPounds(1250) }),
    buildSpending(device.context, { date: '2027-01-10' }),
    createRecord(device.context, planItemEntity, { title: 'Essay', completedAt: Date.parse(TODAY) }),
    createRecord(device.context, workoutEntity, { name: 'Legs', status: 'done', date: '2027-01-04' }),
    ...setModuleHidden(device.context, 'watch', true),
  ]);
  await device.sync();
  await page.goto('/');
  await tapButton(page, 'Your week');
  await expect(getCard(page, 'Spending')).toContainText('£12.50Week before: £5.00');
  await expect(getCard(page, 'Done')).toContainText('1 taskWeek before: 0');
  await expect(getCard(page, 'Training')).toContainText('0 workoutsWeek before: 1');
  await expect(getCard(page, 'Eaten')).toContainText('700 kcal');
  await expect(getCard(page, 'Watched')).toBeHidden();
});

test("each calendar layer opens its module's record", async ({ page, device }) => {
  const bill = { name: 'Rent', amount: buildPounds(85_000), startDate: TODAY, rule: 'FREQ=MONTHLY' };
  await device.transact([
    addPlanItem(device.context, { title: 'Essay', date: TODAY }, TODAY),
    createRecord(device.context, workoutEntity, { name: 'Legs', status: 'planned', scheduledFor: TODAY }),
    ...addBill(device.context, getPersonalBudget(device.context), bill, TODAY),
  ]);
  await page.goto('/calendar');
  for (const [title, expectedUrl] of [
    ['Essay', /plan\/item/],
    ['Legs', /fitness\/workout/],
    ['Rent', /money\/occurrence/],
  ]) {
    await getRow(page, title).tap();
    await expect(page).toHaveURL(expectedUrl);
    await page.goBack();
  }
});

test('calendar layers are turned on and off', async ({ page, device }) => {
  await planMeal(device, { date: TODAY });
  await device.transact(addPlanItem(device.context, { title: 'Essay', date: TODAY }, TODAY));
  await device.sync();
  await page.goto('/calendar/calendars');
  for (const name of ['Deadlines', 'Meals']) await page.getByRole('checkbox', { name }).tap();
  // A box is checked before its edit is stored, and loading another page would interrupt that.
  await expect.poll(() => device.readAll(calendarPreferenceEntity)).toHaveLength(2);
  await page.goto('/calendar');
  await expect(getRow(page, 'Lasagne')).toBeVisible();
  await expect(getRow(page, 'Essay')).toBeHidden();
});

test.describe('Recently deleted', () => {
  // Deletion times come from the server's clock.
  test.use({ startTime: new Date().toISOString() });

  test('restores what a collaborator deleted', async ({ page, device, friendDevice }) => {
    await addItems(device, 'milk');
    await shareItem(device, (await device.readAll(shoppingListEntity))[0], friendDevice);
    await friendDevice.transact(
      deleteRecord(shoppingItemEntity, (await device.readAll(shoppingItemEntity))[0]),
    );
    await friendDevice.sync();
    await page.goto('/settings');
    await getRow(page, 'Recently deleted').tap();
    await tapButton(page, 'Restore Milk');
    await expect.poll(() => friendDevice.readAll(shoppingItemEntity)).toMatchObject([{ name: 'Milk' }]);
  });

  test('"Restore all" brings back all that was deleted on one day', async ({ page, device }) => {
    const { list } = await addItems(device, 'milk');
    const spending = buildSpending(device.context, { note: 'Lunch' });
    await device.transact([spending, deleteRecord(transactionEntity, spending)]);
    await device.transact(deleteRecord(shoppingListEntity, list));
    await device.sync();
    await page.goto('/settings/deleted');
    await page.getByRole('button', { name: /^Restore all/ }).tap();
    await expect.poll(() => device.readAll(transactionEntity)).toMatchObject([{ note: 'Lunch' }]);
    await expect.poll(() => device.readAll(shoppingItemEntity)).toMatchObject([{ name: 'Milk' }]);
  });

  test('emptying erases the content from the server', async ({ page, device, server }) => {
    const spending = buildSpending(device.context, { note: 'Surprise present' });
    await device.transact([spending, deleteRecord(transactionEntity, spending)]);
    await device.sync();
    await page.goto('/settings/deleted');
    await tapButton(page, 'Empty');
    await tapButton(page, 'Erase for good');
    await expect(getVisibleText(page, 'What you delete can be restored from here.')).toBeVisible();
    await expect.poll(() => searchDatabase(server, 'Surprise present')).toEqual([]);
  });
});
