import { readFile } from 'node:fs/promises';
import { transactionEntity } from '@all-one/domain/money';
import { buildSpending } from '../support/money-records.ts';
import { expect, setOffline, test, TODAY } from './support/fixtures.ts';
import {
  chooseOption,
  getButton,
  getField,
  getRow,
  getVisibleText,
  tapButton,
} from './support/interactions.ts';

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ page, device }) => {
  await device.transact(buildSpending(device.context, { date: TODAY, note: 'Groceries' }));
  await device.sync();
  await page.goto('/money');
  await expect(getRow(page, 'Groceries')).toBeVisible();
});

async function addTransaction(page, amount) {
  await tapButton(page, 'Add transaction');
  await getField(page, 'Amount').fill(amount);
  await chooseOption(page, 'Food');
  await tapButton(page, 'Save');
}

async function readAmounts(device) {
  const rows = await device.readAll(transactionEntity);
  return rows.map(({ amount }) => amount.minorUnits).sort((left, right) => left - right);
}

/** Runs in the browser. */
async function damagePageHeaders(databaseName) {
  const waitForResult = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await waitForResult(indexedDB.open(databaseName));
  const transaction = database.transaction('entries', 'readwrite');
  const store = transaction.objectStore('entries');
  for (const key of await waitForResult(store.getAllKeys()))
    if (key.startsWith('header/')) store.put('{', key);
  await new Promise((resolve) => (transaction.oncomplete = resolve));
}

/** Runs in the browser. A full disk aborts a write's transaction. */
function abortWritesWhileFull() {
  const { put } = IDBObjectStore.prototype;
  window.isDiskFull = true;
  IDBObjectStore.prototype.put = function (...parameters) {
    const request = put.apply(this, parameters);
    if (window.isDiskFull) request.addEventListener('success', () => this.transaction.abort());
    return request;
  };
}

test('with storage full, a save fails visibly and keeps what was typed', async ({ page, device }) => {
  await page.evaluate(abortWritesWhileFull);
  await addTransaction(page, '12.50');
  await expect(page.getByText("Couldn't save on this device")).toBeVisible();
  await expect(getField(page, 'Amount')).toHaveValue('12.50');

  await page.evaluate(() => (window.isDiskFull = false));
  await tapButton(page, 'Save');
  await expect.poll(() => readAmounts(device)).toEqual([500, 1250]);
});

test('damaged storage is reported and repaired, and its queued edit arrives', async ({
  page,
  user,
  device,
}) => {
  await setOffline(page, true);
  await addTransaction(page, '12.50');
  await expect(page.getByText('1 edit waiting')).toBeVisible();
  await page.evaluate(damagePageHeaders, `all-one-${user.id}`);
  await page.reload();
  await tapButton(page, 'Details');
  await expect(page.getByText('edits that were waiting to be sent were kept')).toBeVisible();
  await tapButton(page, 'OK');

  await setOffline(page, false);
  await expect(getRow(page, 'Groceries')).toBeVisible();
  await expect.poll(() => readAmounts(device)).toEqual([500, 1250]);
});

test("after the server is restored, the device's earlier copy can be saved as a file", async ({
  page,
  server,
}) => {
  await setOffline(page, true);
  await server.services.pool.query(`
    delete from records where fields ->> 'note' = 'Groceries';
    update sync_epoch set id = default`);
  await setOffline(page, false);
  await expect(getVisibleText(page, 'Recent changes may be missing')).toBeVisible();
  await page.goto('/money');
  await expect(getButton(page, 'Add transaction')).toBeVisible();
  await expect(getRow(page, 'Groceries')).toBeHidden();

  await tapButton(page, 'Details');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Save earlier copy')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('"note": "Groceries"');

  await tapButton(page, 'Remove earlier copy');
  await tapButton(page, 'Remove');
  await expect(getVisibleText(page, 'Recent changes may be missing')).toBeHidden();
});
