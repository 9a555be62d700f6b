import { sortByOrder } from '@all-one/domain/common';
import { addBudget, budgetEntity, categoryEntity, transactionEntity } from '@all-one/domain/money';
import { editRecord } from '@all-one/sync';
import { makeFriends, shareItem } from '../support/device.ts';
import { buildPounds, buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { signUpUser } from '../support/server.ts';
import { expect, test, TODAY, waitForStoredEdits } from './support/fixtures.ts';
import {
  chooseOption,
  countTaps,
  openTab,
  dragHandleTo,
  dragTouch,
  getButton,
  getField,
  getRow,
  getVisibleText,
  swipeRow,
  tapButton,
} from './support/interactions.ts';
import { keepSnackbarsOpen } from './support/timers.ts';

const AMBER = 'rgb(224, 150, 0)';

async function addTransaction(page, amount, category = 'Food') {
  await tapButton(page, 'Add transaction');
  await getField(page, 'Amount').fill(amount);
  await chooseOption(page, category);
  await tapButton(page, 'Save');
}

async function addRent(page) {
  await tapButton(page, 'Add bill or income');
  await getField(page, 'Name').fill('Rent');
  await getField(page, 'Amount').fill('800');
  await chooseOption(page, 'Housing');
  await tapButton(page, 'Save');
}

async function seedSpending(device, ...fieldSets) {
  const creations = fieldSets.map((fields) => buildSpending(device.context, { date: TODAY, ...fields }));
  await device.transact(creations);
  await device.sync();
  return creations;
}

test('acceptance 1: a category at 85% of its limit is amber and in the donut', async ({ page }) => {
  await page.goto('/money');
  await tapButton(page, 'Budgets');
  await getRow(page, 'Food').tap();
  await getField(page, 'Monthly limit').fill('100');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await addTransaction(page, '50');
  await addTransaction(page, '35');

  const foodBar = page.getByRole('group', { name: 'Food' });
  await expect(foodBar).toContainText('85%');
  await expect(foodBar.getByRole('progressbar').locator('div')).toHaveCSS('background-color', AMBER);
  await expect(page.getByRole('img', { name: 'Spending by category: Food £85.00' })).toBeVisible();
});

async function openMoneyWithLunch(page, device) {
  await seedSpending(device, { note: 'Lunch' });
  await page.goto('/money');
}

test('acceptance 2: a swiped transaction stays after undo', async ({ page, device }) => {
  await openMoneyWithLunch(page, device);
  await keepSnackbarsOpen(page);
  await swipeRow(getRow(page, 'Lunch'));
  await expect(getRow(page, 'Lunch')).toBeHidden();
  await tapButton(page, 'Undo');
  await expect(getRow(page, 'Lunch')).toBeVisible();
});

test('acceptance 2: a swiped transaction goes after 5 s without undo', async ({ page, device }) => {
  await openMoneyWithLunch(page, device);
  await expect(getRow(page, 'Lunch')).toBeVisible();
  const swipedAt = Date.now();
  await swipeRow(getRow(page, 'Lunch'));
  await expect.poll(() => device.readAll(transactionEntity)).toEqual([]);
  expect(Date.now() - swipedAt).toBeGreaterThanOrEqual(5000);
  await expect(getButton(page, 'Undo')).toBeHidden();
});

test('reloading during the undo period commits the delete', async ({ page, user, device }) => {
  await openMoneyWithLunch(page, device);
  await keepSnackbarsOpen(page);
  await swipeRow(getRow(page, 'Lunch'));
  await expect(getRow(page, 'Lunch')).toBeHidden();
  await waitForStoredEdits(page, user);
  await page.reload();
  await expect.poll(() => device.readAll(transactionEntity)).toEqual([]);
});

test('deleting a category moves its transactions to Uncategorised', async ({ page, device }) => {
  await seedSpending(device, { categoryId: 'food' });
  await page.goto('/money');
  await tapButton(page, 'Budgets');
  await swipeRow(getRow(page, 'No limit').filter({ hasText: 'Food' }));
  await tapButton(page, 'Back');
  await expect(page.getByRole('group', { name: 'Uncategorised' })).toContainText('£5.00');
});

test('a category is dragged into a new order', async ({ page, device }) => {
  await page.goto('/money/limits');
  await dragHandleTo(getButton(page, 'Reorder Housing'), getRow(page, 'Food'));
  await expect.poll(async () => sortByOrder(await device.readAll(categoryEntity))[0].name).toBe('Housing');
});

test("a drag handle's menu moves its row", async ({ page, device }) => {
  await page.goto('/money/limits');
  await tapButton(page, 'Reorder Transport');
  await tapButton(page, 'Move up');
  await expect.poll(async () => sortByOrder(await device.readAll(categoryEntity))[0].name).toBe('Transport');
});

test('a list of swipeable rows scrolls by touch', async ({ page, device }) => {
  await seedSpending(device, ...Array.from({ length: 40 }, (_, index) => ({ note: `Entry ${index}.` })));
  await page.goto('/money');
  await expect(getRow(page, 'Entry 39.')).toBeInViewport();
  await dragTouch(page, { x: 100, y: 720 }, { x: 100, y: 150 });
  await expect(getRow(page, 'Entry 39.')).not.toBeInViewport();
});

test('an invalid amount is explained beside the field', async ({ page }) => {
  await page.goto('/money');
  await addTransaction(page, '1,2,3');
  await expect(page.getByRole('alert')).toHaveText('Enter a number, like 12.50');
});

test('closing a form with typed text asks before discarding it', async ({ page }) => {
  await page.goto('/money');
  await tapButton(page, 'Add transaction');
  await getField(page, 'Note').fill('Half typed');
  await tapButton(page, 'Close');
  await tapButton(page, 'Keep editing');
  await expect(getField(page, 'Note')).toHaveValue('Half typed');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');
  await expect(getVisibleText(page, 'Nothing recorded this month.')).toBeVisible();
});

test("saving a form keeps another device's edit of a different field", async ({ page, device }) => {
  const [spending] = await seedSpending(device, { note: 'Lunch' });
  await page.goto('/money');
  await getRow(page, 'Lunch').tap();
  await getField(page, 'Note').fill('Brunch');
  await device.transact(editRecord(transactionEntity, spending, { amount: buildPounds(900) }));
  await device.sync();
  await tapButton(page, 'Save');
  await expect
    .poll(() => device.readAll(transactionEntity))
    .toMatchObject([{ note: 'Brunch', amount: buildPounds(900) }]);
});

test('spending takes three taps, and two once its note has been seen', async ({ page, device }) => {
  await page.goto('/money');
  async function typeSpending(amount, note) {
    await tapButton(page, 'Add transaction');
    await expect(getField(page, 'Amount')).toBeFocused();
    await page.keyboard.type(`${amount}\n`);
    await expect(getField(page, 'Note')).toBeFocused();
    await page.keyboard.type(note);
  }

  const firstTapCount = await countTaps(page, async () => {
    await typeSpending('3.20', 'Coffee');
    await chooseOption(page, 'Food');
    await tapButton(page, 'Save');
  });
  const repeatTapCount = await countTaps(page, async () => {
    await typeSpending('3,40', 'coffee');
    await tapButton(page, 'Save');
  });

  expect([firstTapCount, repeatTapCount]).toEqual([3, 2]);
  await expect
    .poll(() => device.readAll(transactionEntity))
    .toMatchObject([
      { categoryId: 'food', amount: buildPounds(320) },
      { categoryId: 'food', amount: buildPounds(340) },
    ]);
});

test('tapping a slice of the donut filters the list', async ({ page, device }) => {
  await seedSpending(device, { note: 'Lunch', categoryId: 'food' }, { note: 'Cinema', categoryId: 'fun' });
  await page.goto('/money');
  // The second of two equal slices is the left half.
  await page.getByRole('img', { name: /Food.*Fun/ }).tap({ position: { x: 10, y: 48 } });
  await expect(getRow(page, 'Lunch')).toBeHidden();
  await expect(getRow(page, 'Cinema')).toBeVisible();
});

test('a new monthly bill counts today and is still to come next month', async ({ page }) => {
  await page.goto('/money/bills');
  await addRent(page);
  await openTab(page, 'Money');
  await expect(page.getByRole('group', { name: 'Housing' })).toContainText('£800.00');
  await tapButton(page, 'Next month');
  await expect(getRow(page, 'Still to come')).toContainText('£800.00');
});

test('a bill is ended and resumed from its form', async ({ page }) => {
  await page.goto('/money/bills');
  await addRent(page);
  await getRow(page, 'Rent').tap();
  await tapButton(page, 'Delete');
  await tapButton(page, 'End, keeping past payments');
  await getRow(page, 'Ended').tap();
  await tapButton(page, 'Resume');
  await expect(getRow(page, 'Rent')).toContainText('Monthly on day 13');
});

test('a second budget takes a currency of its own', async ({ page, device }) => {
  await device.transact(addBudget(device.context, { name: 'Household', currency: 'GBP' }));
  await device.sync();
  await page.goto('/money');
  await tapButton(page, 'More actions');
  await tapButton(page, 'Change currency');
  await getField(page, 'Search currencies').fill('JPY');
  await page.getByRole('radio').filter({ hasText: 'JPY' }).tap();
  await expect
    .poll(async () =>
      Object.fromEntries((await device.readAll(budgetEntity)).map(({ name, currency }) => [name, currency])),
    )
    .toEqual({ Personal: 'GBP', Household: 'JPY' });
});

test('a shared budget shows who spent what', async ({ page, server, device, openDevice }) => {
  const friendDevice = await openDevice(await signUpUser(server, 'User B'));
  const budget = getPersonalBudget(device.context);
  await makeFriends(device, friendDevice);
  await shareItem(device, budget, friendDevice);
  await friendDevice.transact(
    buildSpending(friendDevice.context, { date: TODAY, note: 'Paint' }, { parent: budget }),
  );
  await page.goto('/money');
  await expect(getRow(page, 'Paint')).toContainText('User B');
});

for (const { timezoneId, startTime, expectedDate, expectedMonth } of [
  {
    timezoneId: 'America/New_York',
    startTime: '2027-02-01T02:30:00Z',
    expectedDate: '2027-01-31',
    expectedMonth: 'January 2027',
  },
  {
    timezoneId: 'Pacific/Auckland',
    startTime: '2027-01-31T19:00:00Z',
    expectedDate: '2027-02-01',
    expectedMonth: 'February 2027',
  },
]) {
  test.describe(() => {
    test.use({ timezoneId, startTime });
    test(`spending in ${timezoneId} takes the local date, not that of UTC`, async ({ page, device }) => {
      await page.goto('/money');
      await addTransaction(page, '10');
      await expect(getVisibleText(page, expectedMonth)).toBeVisible();
      await expect(page.getByRole('group', { name: 'Food' })).toContainText('£10.00');
      await expect.poll(() => device.readAll(transactionEntity)).toMatchObject([{ date: expectedDate }]);
    });
  });
}
