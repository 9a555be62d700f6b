import { expect, test } from './support/fixtures.ts';

const TEXT_COLORS = { dark: 'rgb(233, 236, 239)', light: 'rgb(22, 27, 32)' };

test('the screen and the tabs both follow each change of the colour scheme', async ({ page }) => {
  await page.goto('/settings');
  const heading = page.getByRole('heading', { name: 'Settings' });
  const tabLabel = page.getByRole('tab', { selected: true }).getByText('More');
  await expect(heading).toBeVisible();

  for (const colorScheme of ['dark', 'light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    for (const text of [heading, tabLabel]) await expect(text).toHaveCSS('color', TEXT_COLORS[colorScheme]);
  }
});
