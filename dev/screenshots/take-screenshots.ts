import { expect, test } from '../../test/e2e/support/fixtures.ts';
import { seedSampleLife, showScreen, waitUntilStill } from '../../test/e2e/support/screens.ts';
import { buildScreenUrl } from '../../test/support/screen-urls.ts';

const OUTPUT_DIRECTORY = 'docs/screenshots';

// The browser tests' fixtures provide the server, an account and a fixed date.
test("write the README's screenshots", async ({ page, device }) => {
  async function saveScreenshot(name: string): Promise<void> {
    await expect(page.locator('[data-paper-ripple]')).toHaveCount(0);
    await waitUntilStill(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, animations: 'disabled' });
  }

  await seedSampleLife(device);
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();

  for (const [name, url] of Object.entries({
    money: '/money',
    calendar: '/calendar?view=month',
    shopping: await buildScreenUrl(device, '/shopping/list'),
    home: '/',
  })) {
    await showScreen(page, url);
    await saveScreenshot(name);
  }

  await showScreen(page, '/fitness');
  await page.getByRole('button', { name: 'Start Push' }).last().tap();
  for (const setIndex of [0, 1, 2]) await page.getByRole('checkbox', { name: /^Log / }).nth(setIndex).tap();
  await saveScreenshot('workout');
});
