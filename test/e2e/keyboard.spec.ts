import { buildScreenUrl } from '../support/screen-urls.ts';
import { addItems } from '../support/shopping-records.ts';
import { expect, test } from './support/fixtures.ts';
import { getButton, getField, getRow } from './support/interactions.ts';

test('an arrow key moves to the next radio with a visible ring, and Space selects it', async ({ page }) => {
  await page.goto('/money/new-bill');
  const income = page.getByRole('radio', { name: 'Income' });

  await page.getByRole('radio', { name: 'Spending' }).press('ArrowRight');
  await expect(income).toHaveCSS('outline-width', '2px');
  await page.keyboard.press('Space');

  await expect(income).toBeChecked();
});

test('Space ticks a check box', async ({ page, device }) => {
  await addItems(device, 'Milk');
  await device.sync();
  await page.goto(await buildScreenUrl(device, '/shopping/list'));

  await page.getByRole('checkbox', { name: 'Milk' }).press('Space');

  await expect(page.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
});

test('focus enters a screen that opens, and returns to its row on Back', async ({ page }) => {
  await page.goto('/more');

  await getRow(page, 'Settings').press('Enter');
  await expect(page.getByRole('main')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(getRow(page, 'Settings')).toBeFocused();
});

test('focus enters a sheet, and returns to its row on Escape', async ({ page }) => {
  await page.goto('/settings');

  await getRow(page, 'Sign out').press('Enter');
  await expect(getButton(page.getByRole('dialog'), 'Close')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(getRow(page, 'Sign out')).toBeFocused();
});

test('a form sheet that opens from a menu has the cursor in its field', async ({ page }) => {
  await page.goto('/money/budgets');

  await page.getByRole('button', { name: /actions/i }).press('Enter');
  await getRow(page, 'Rename').press('Enter');

  await expect(getField(page.getByRole('dialog', { name: 'Rename' }), 'Name')).toBeFocused();
});

test('focus returns from a form sheet to its row', async ({ page }) => {
  await page.goto('/settings');

  await getRow(page, 'Name and handle').press('Enter');
  await getField(page.getByRole('dialog'), 'Display name').press('Escape');

  await expect(getRow(page, 'Name and handle')).toBeFocused();
});
