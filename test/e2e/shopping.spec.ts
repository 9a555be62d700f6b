import { transactionEntity } from '@all-one/domain/money';
import { addShoppingList, setItemsChecked } from '@all-one/domain/shopping';
import { chromium } from '@playwright/test';
import { getTestBrowserOptions } from '../../dev/browser.ts';
import { shareItem } from '../support/device.ts';
import { PASSWORD, sendRequest } from '../support/server.ts';
import { addItems } from '../support/shopping-records.ts';
import { expect, setLatency } from './support/fixtures.ts';
import { test } from './support/friend-fixture.ts';
import {
  chooseOption,
  countTaps,
  getField,
  getRow,
  getVisibleText,
  swipeRow,
  tapButton,
} from './support/interactions.ts';
import { keepSnackbarsOpen, suspendTimers } from './support/timers.ts';

/** After this pause in the ticking, ticked rows move down. */
const REORDER_DELAY_MS = 1800;

const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const getTop = async (locator) => (await locator.boundingBox()).y;

function openList(page, { spaceId, id }) {
  return page.goto(`/shopping/list?${new URLSearchParams({ spaceId, id })}`);
}

/** In visual order, which in a virtualised list differs from document order. */
function listItemNames(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

async function chooseListAction(page, label) {
  await tapButton(page, 'Actions for Groceries');
  await tapButton(page, label);
}

test('acceptance 7: an item that a friend checks shows as checked within 3 s', async ({
  page,
  openPage,
  friendDevice,
}) => {
  await page.goto('/shopping');
  await tapButton(page, 'New list');
  await getField(page, 'Name').fill('Party');
  await tapButton(page, 'Save');
  await getField(page, 'Add an item').fill('Milk');
  await tapButton(page, 'Add');
  await tapButton(page, 'Share');
  await page.getByRole('checkbox', { name: /User B/ }).tap();
  await tapButton(page, 'Close');

  const friendBrowser = await chromium.launch(getTestBrowserOptions());
  try {
    const friendPage = await openPage(friendDevice.user, { browser: friendBrowser });
    await friendPage.goto('/shopping');
    await getRow(friendPage, 'Party').tap();
    await expect(getRow(friendPage, 'Milk')).toContainText('Added by User A');
    await expect(getCheckbox(page, 'Milk')).not.toBeChecked();
    await getCheckbox(friendPage, 'Milk').tap();
    await expect(getCheckbox(page, 'Milk')).toBeChecked({ timeout: 3000 });
  } finally {
    await friendBrowser.close();
  }
});

test('the first item takes 2 taps, each further item 1, and a tick 1', async ({ page, device }) => {
  await openList(page, (await addItems(device, 'bread')).list);
  const field = getField(page, 'Add an item');

  async function addItem(text) {
    await page.keyboard.type(text);
    await tapButton(page, 'Add');
    await expect(field).toBeFocused();
  }

  expect(await countTaps(page, () => field.tap().then(() => addItem('2 l milk')))).toBe(2);
  expect(await countTaps(page, () => addItem('eggs x12'))).toBe(1);
  await expect(getRow(page, 'Milk')).toContainText('2 l');
  await expect(getRow(page, 'Eggs')).toContainText('12');
  expect(await countTaps(page, () => getRow(page, 'Milk').tap())).toBe(1);
  await expect(getCheckbox(page, 'Milk')).toBeChecked();
});

test('pasted lines become items, in aisles that can be corrected and reordered', async ({ page, device }) => {
  await openList(page, (await addItems(device, '7up')).list);
  await getField(page, 'Add an item').tap();
  await page.keyboard.insertText('- milk\n- apples');
  await page.keyboard.type('bread\n');
  await expect.poll(() => listItemNames(page)).toEqual(['Apples', 'Bread', 'Milk', '7up']);

  await tapButton(page, 'Edit Bread');
  await chooseOption(page, 'Frozen');
  await tapButton(page, 'Save');
  await chooseListAction(page, 'Aisles');
  await tapButton(page, 'Reorder Dairy & chilled');
  await tapButton(page, 'Move to top');
  await tapButton(page, 'Back');
  await expect.poll(() => listItemNames(page)).toEqual(['Milk', 'Apples', '7up', 'Bread']);
});

test('ticked items stay in place until the ticking pauses', async ({ page, device, startTime }) => {
  await openList(page, (await addItems(device, 'apples, pears, plums')).list);
  await getCheckbox(page, 'Plums').hover({ trial: true });
  await page.clock.pauseAt(Date.parse(startTime) + 120_000);
  const initialTop = await getTop(getCheckbox(page, 'Plums'));
  for (const name of ['Apples', 'Pears']) {
    await getCheckbox(page, name).tap();
    await page.clock.runFor(1500);
    await expect(getCheckbox(page, name)).toBeChecked();
  }
  expect(await getTop(getCheckbox(page, 'Plums'))).toBe(initialTop);

  await page.clock.resume();
  await expect.poll(() => listItemNames(page)).toEqual(['Plums', 'Apples', 'Pears']);
});

test('unticking all, clearing and swiping can each be undone', async ({ page, device }) => {
  const { list, items } = await addItems(device, 'milk, eggs');
  await device.transact(setItemsChecked(items, true));
  await openList(page, list);
  await keepSnackbarsOpen(page);
  const checkedBoxes = page.getByRole('checkbox', { checked: true });
  for (const [performAction, expectedCount] of [
    [() => tapButton(page, 'Untick all'), 0],
    [() => tapButton(page, 'Clear'), 0],
    [() => swipeRow(getRow(page, 'Milk')), 1],
  ]) {
    await performAction();
    await expect(checkedBoxes).toHaveCount(expectedCount);
    await tapButton(page, 'Undo');
    await expect(getVisibleText(page, 'Ticked (2)')).toBeVisible();
  }
});

test('clearing a finished shop offers to record what was spent', async ({ page, device }) => {
  await openList(page, (await addItems(device, 'milk')).list);
  await getCheckbox(page, 'Milk').tap();
  await tapButton(page, 'Clear');
  await tapButton(page, 'Record spending');
  await getField(page, 'Amount').fill('23.40');
  await tapButton(page, 'Save');
  await expect
    .poll(() => device.readAll(transactionEntity))
    .toMatchObject([{ note: 'Groceries', categoryId: 'food', amount: { minorUnits: 2340 } }]);
});

test('with 2 s of latency no tick reverts, and a friend’s half-typed name survives', async ({
  page,
  device,
  openPage,
  friendDevice,
}) => {
  const names = [...'ABCDEFGHIJ'].map((letter) => `Item ${letter}`);
  const { list } = await addItems(device, ['milk', ...names].join());
  await shareItem(device, list, friendDevice);
  const friendPage = await openPage(friendDevice.user);
  await page.setViewportSize({ width: 390, height: 1100 });
  await Promise.all([openList(page, list), openList(friendPage, list)]);
  await tapButton(friendPage, 'Edit Milk');
  await getField(friendPage, 'Name').fill('Oat mi');

  await expect(getCheckbox(page, 'Milk')).toBeVisible();
  await suspendTimers(page, REORDER_DELAY_MS);
  setLatency(page, 2000);
  const revertedNames = await page.evaluateHandle(() => {
    const labels = [];
    new MutationObserver((mutations) =>
      labels.push(
        ...mutations.filter(({ oldValue }) => oldValue === 'true').map(({ target }) => target.ariaLabel),
      ),
    ).observe(document.body, { subtree: true, attributeFilter: ['aria-checked'], attributeOldValue: true });
    return labels;
  });
  for (const name of names) await getCheckbox(page, name).tap();

  await expect(friendPage.getByText('1 to buy · Shared by User A')).toBeAttached();
  await expect(getField(friendPage, 'Name')).toHaveValue('Oat mi');
  await tapButton(friendPage, 'Save');
  await expect(getCheckbox(page, 'Oat mi')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(10);
  expect(await revertedNames.jsonValue()).toEqual([]);
});

test('Arabic and very long names keep their tick box and quantity on screen', async ({ page, device }) => {
  const longName = 'W'.repeat(200);
  await page.setViewportSize({ width: 320, height: 1000 });
  await openList(page, (await addItems(device, `2 L حليب طازج, 3 kg ${longName}`)).list);

  await expect(getVisibleText(page, 'حليب طازج')).toHaveCSS('direction', 'rtl');
  await expect(getVisibleText(page, '2 L')).toHaveCSS('direction', 'ltr');
  for (const locator of [
    getVisibleText(page, longName),
    getCheckbox(page, longName),
    getVisibleText(page, '3 kg'),
  ])
    await expect(locator).toBeInViewport({ ratio: 1 });
  expect(await getVisibleText(page, longName).evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(
    0,
  );
});

test('an open list closes cleanly when its owner deletes their account', async ({
  page,
  server,
  device,
  friendDevice,
}) => {
  const [list] = addShoppingList(friendDevice.context, 'Party');
  await friendDevice.transact(list);
  await shareItem(friendDevice, list, device);
  await openList(page, list);
  await expect(page.getByRole('heading', { name: 'Party' })).toBeVisible();

  await sendRequest(server, 'DELETE', '/api/account', {
    token: friendDevice.user.token,
    body: { password: PASSWORD },
  });
  await expect(getVisibleText(page, 'This was deleted, or is no longer shared with you.')).toBeVisible();
});
