import AxeBuilder from '@axe-core/playwright';
import { buildScreenUrl } from '../support/screen-urls.ts';
import { expect, test } from './support/fixtures.ts';
import { listScreenPaths, seedSampleLife, showScreen, waitUntilStill } from './support/screens.ts';

async function listSeriousViolations(page) {
  // Legacy mode checks the page in place, where the default mode opens a second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function collectConsoleMessages(page) {
  const messages = [];
  page.on('console', (message) => {
    // Chromium's own hints to developers have the verbose level.
    if (message.type() !== 'verbose') messages.push(`${page.url()}: ${message.text()}`);
  });
  return messages;
}

test.use({ serviceWorkers: 'allow' });

test('every screen of the app opens with no serious axe violation and a clean console', async ({
  page,
  device,
}) => {
  test.slow();
  const consoleMessages = collectConsoleMessages(page);
  await seedSampleLife(device);
  // On the smallest phone, the most screens scroll.
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();

  for (const path of [...listScreenPaths('(app)'), '/calendar?view=day']) {
    await showScreen(page, await buildScreenUrl(device, path));
    expect.soft(await page.getByRole('heading', { level: 1 }).textContent(), path).not.toBe('Not here');
    expect.soft(await listSeriousViolations(page), path).toEqual([]);
  }

  expect(consoleMessages).toEqual([]);
});

test('every signed-out screen opens with no serious axe violation and a clean console', async ({
  openPage,
}) => {
  const page = await openPage(undefined, { colorScheme: 'dark' });
  const consoleMessages = collectConsoleMessages(page);
  await page.goto('/sign-in');
  await expect(page.getByRole('main')).toBeVisible();

  for (const path of [...listScreenPaths('(auth)'), '/unknown-address']) {
    await showScreen(page, path);
    expect.soft(await listSeriousViolations(page), path).toEqual([]);
  }

  expect(consoleMessages).toEqual([]);
});

test('each kind of sheet and picker opens in the dark with no serious axe violation and a clean console', async ({
  openPage,
  user,
}) => {
  const page = await openPage(user, { colorScheme: 'dark' });
  const consoleMessages = collectConsoleMessages(page);

  for (const [path, buttonNames] of [
    ['/calendar/new-event', [/^Start date/, /^Start time/, /^Repeat/]],
    ['/settings', [/Change password/, /Sign out/]],
    ['/money', [/More actions/]],
  ]) {
    await page.goto(path);
    for (const name of buttonNames) {
      await page.getByRole('button', { name }).tap();
      await expect(page.getByRole('dialog')).toBeVisible();
      await waitUntilStill(page);
      expect.soft(await listSeriousViolations(page), String(name)).toEqual([]);
      await page.keyboard.press('Escape');
    }
  }

  expect(consoleMessages).toEqual([]);
});
