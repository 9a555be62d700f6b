import { buildPounds, buildSpending } from '../support/money-records.ts';
import { expect, test, TODAY } from './support/fixtures.ts';
import { getField, getRow, getVisibleText, openTab, tapButton } from './support/interactions.ts';

test('changing currency converts nothing and keeps the totals apart', async ({ page, device }) => {
  await device.transact(
    buildSpending(device.context, { date: TODAY, note: 'Lunch', amount: buildPounds(1250) }),
  );
  await device.sync();
  await page.goto('/settings');
  await getRow(page, 'Currency').tap();
  await getField(page, 'Search currencies').fill('yen');
  await page.getByRole('radio', { name: /JPY/ }).tap();
  await expect(page.getByRole('dialog')).toContainText('Nothing is converted');
  await tapButton(page, 'Use for new transactions');
  await openTab(page, 'Money');
  await tapButton(page, 'Add transaction');
  await getField(page, 'Amount').fill('1500');
  await tapButton(page, 'Save');

  await expect(getRow(page, 'Lunch')).toContainText('£12.50');
  await expect(page.getByRole('group', { name: 'Uncategorised' })).toContainText('¥1,500');
  await expect(getVisibleText(page, 'Other currencies').locator('..')).toContainText('£12.50');
});
