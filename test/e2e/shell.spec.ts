import { transactionEntity } from '@all-one/domain/money';
import { expect, setOffline, setServerReachable, test } from './support/fixtures.ts';
import { getButton, getField, getRow, getVisibleText, openTab, tapButton } from './support/interactions.ts';

test.use({ serviceWorkers: 'allow' });

test('screens and pickers that were never visited open offline', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Money' })).toBeVisible();
  await setOffline(page, true);
  await page.goto('/money/new-transaction');
  await tapButton(page, 'Date: Today');
  await expect(page.getByRole('dialog')).toContainText('January 2027');
});

test('a screen whose code failed to download opens on the next try', async ({ openPage, user }) => {
  const page = await openPage(user, { serviceWorkers: 'block' });
  await page.route('**/deferred-screens-*.js', (route) => route.abort());
  await page.goto('/more');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();

  await page.unrouteAll();
  await tapButton(page, 'Try again');
  await expect(getRow(page, 'Settings')).toBeVisible();
});

test('the banner follows the server, not the radio, and counts waiting edits', async ({ page, device }) => {
  await page.goto('/money');
  await tapButton(page, 'Add transaction');
  await getField(page, 'Amount').fill('5');
  setServerReachable(page, false);
  await tapButton(page, 'Save');
  await expect(page.getByText("You're offline · 1 edit waiting")).toBeVisible();

  setServerReachable(page, true);
  await expect(page.getByText("You're offline")).toBeHidden();
  await expect.poll(() => device.readAll(transactionEntity)).toHaveLength(1);
});

test('a screen that throws leaves the other screens working', async ({ page }) => {
  // Only the Money tab formats a month with its year.
  await page.addInitScript(() => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(target, [locale, options]) {
        if (options?.month === 'long' && options.year) throw new Error('Simulated render failure');
        return new target(locale, options);
      },
    });
  });
  await page.goto('/money');
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await openTab(page, 'More');
  await expect(getRow(page, 'Settings')).toBeVisible();
});

test("every module's empty list shows a prompt and an add button", async ({ page }) => {
  for (const path of [
    '/money',
    '/money/bills',
    '/fitness',
    '/calendar/saved-events',
    '/meals/saved',
    '/shopping',
    '/watch',
    '/friends',
    '/plan',
  ]) {
    await page.goto(path);
    const emptyState = page.getByTestId('empty-state').filter({ visible: true });
    await expect(emptyState, path).toContainText(/\w+ \w+.*\./);
    await expect(emptyState.getByRole('button').first(), path).toBeVisible();
  }
});

test('icons are drawn, each with its own shape', async ({ page }) => {
  await page.goto('/');
  const captureButton = (name) => getButton(page, name).screenshot();
  await expect
    .poll(async () => (await captureButton('Your week')).equals(await captureButton('Search everything')))
    .toBe(false);
});
