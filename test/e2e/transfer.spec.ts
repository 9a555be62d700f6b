import { readFile } from 'node:fs/promises';
import { calendarEntity, createSeries, buildAllDayTiming } from '@all-one/domain/calendar';
import { transactionEntity } from '@all-one/domain/money';
import { createRecord } from '@all-one/sync';
import { makeFriends, shareItem } from '../support/device.ts';
import { buildPounds, buildSpending } from '../support/money-records.ts';
import { signUpUser } from '../support/server.ts';
import { expect, setOffline, test, TODAY } from './support/fixtures.ts';
import { chooseOption, getButton, getRow, getVisibleText, tapButton } from './support/interactions.ts';

const STATEMENT =
  'Date,Description,Amount\n2027-01-05,Bus,-2.80\n2027-01-05,Bus,-2.80\n2027-01-06,Bakery,oops\n';

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function downloadFile(page, rowText) {
  const download = page.waitForEvent('download');
  await getRow(page, rowText).tap();
  return readFile(await (await download).path(), 'utf8');
}

test.describe('with the app cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a statement imports offline, adds nothing twice, and is undone after a restart', async ({
    page,
    device,
  }) => {
    await page.goto('/money');
    await tapButton(page, 'Import');
    await setOffline(page, true);
    await chooseFile(page, 'statement.csv', STATEMENT);
    await chooseOption(page, "1 can't be read");
    await expect(getVisibleText(page, '“oops” is not an amount.')).toBeVisible();
    await tapButton(page, 'Import');
    await expect(getVisibleText(page, 'Imported 2 transactions')).toBeVisible();

    await chooseFile(page, 'statement.csv', STATEMENT);
    await expect(getVisibleText(page, '2 already there')).toBeVisible();
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Open Money');
    await expect(getRow(page, 'Bus')).toHaveCount(2);
    await setOffline(page, false);
    await expect.poll(() => device.readAll(transactionEntity)).toHaveLength(2);

    await page.goto('/import');
    await tapButton(page, 'Undo import');
    await tapButton(page, 'Undo');
    await expect.poll(() => device.readAll(transactionEntity)).toHaveLength(0);
  });
});

test('a wrong file is refused, and an unclear one waits for an answer', async ({ page, device }) => {
  await page.goto('/settings');
  await getRow(page, 'Import').tap();
  await chooseFile(page, 'statement.pdf', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('This is a PDF');

  await chooseFile(page, 'statement.csv', 'Date,Payee,Place,Amount\n01/02/2027,Bakery,High Street,-3.10\n');
  await expect(getVisibleText(page, 'Which date is “01/02/2027”?')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();
  await tapButton(page, 'Month first: 2 January 2027');
  await getRow(page, 'Columns').tap();
  await getRow(page, 'Payee (Bakery)').tap();
  await page.getByRole('radio', { name: 'Place (High Street)' }).tap();
  await expect(getVisibleText(page, 'High Street')).toBeVisible();
  await tapButton(page, 'Import');

  await expect
    .poll(() => device.readAll(transactionEntity))
    .toMatchObject([{ date: '2027-01-02', note: 'High Street' }]);
});

test('a currency that the file names in words is chosen from a list', async ({ page, device }) => {
  await page.goto('/settings');
  await getRow(page, 'Import').tap();
  await chooseFile(page, 'statement.csv', 'Date,Payee,Amount,Currency\n2027-01-05,Bakery,-31.00,Kronor\n');
  await tapButton(page, 'Choose');
  await page.getByLabel('Search for more').fill('swedish');
  await page.getByRole('radio', { name: /^SEK/ }).tap();
  await tapButton(page, 'Import');

  await expect
    .poll(() => device.readAll(transactionEntity))
    .toMatchObject([{ amount: { minorUnits: 3100, currency: 'SEK' } }]);
});

test('a backup restores into a new account', async ({ page, device, server, openPage }) => {
  await device.transact(
    buildSpending(device.context, { date: TODAY, note: 'Crème brûlée', amount: buildPounds(650) }),
  );
  await device.sync();
  await page.goto('/settings');
  await getRow(page, 'Export').tap();
  const backup = await downloadFile(page, 'Back up everything');

  const newPage = await openPage(await signUpUser(server));
  await newPage.goto('/import');
  await chooseFile(newPage, 'backup.json', backup);
  await tapButton(newPage, 'Restore');
  await expect(getVisibleText(newPage, 'Import finished')).toBeVisible();
  await newPage.goto('/money');

  await expect(getRow(newPage, 'Crème brûlée')).toContainText('£6.50');
});

test('a member exports a calendar that a friend shared', async ({ page, device, server, openDevice }) => {
  const owner = await openDevice(await signUpUser(server));
  const calendar = createRecord(owner.context, calendarEntity, { name: 'Family', color: 'blue' });
  const event = { title: 'Picnic', timing: buildAllDayTiming(TODAY) };
  await owner.transact([
    calendar,
    ...createSeries(owner.context, calendar.spaceId, { event, exceptions: [] }),
  ]);
  await makeFriends(owner, device);
  await shareItem(owner, calendar, device);

  await page.goto('/calendar/calendars');
  await page.getByRole('button', { name: /actions/i }).tap();

  expect(await downloadFile(page, 'Export as ICS')).toContain('SUMMARY:Picnic');
});
