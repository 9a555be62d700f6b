import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, cp, glob, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { planItemEntity } from '@all-one/domain/plan';
import { startTestServer } from '../support/server.ts';
import { test as base, expect, setServerReachable } from './support/fixtures.ts';
import { getField, tapButton } from './support/interactions.ts';

const test = base.extend({
  /** Serves a copy of the build, which a test may change. */
  server: [
    async ({}, provide) => {
      const webDirectory = await mkdtemp(join(tmpdir(), 'all-one-web-'));
      await cp('apps/app/dist/web', webDirectory, { recursive: true });
      const server = await startTestServer({ webDirectory });
      await provide({ ...server, webDirectory });
      await server.stop();
      await rm(webDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

async function publishRelease({ webDirectory }) {
  await appendFile(join(webDirectory, 'index.html'), '<meta name="next-release" />');
  for (const script of ['generate-service-worker', 'compress-assets'])
    await promisify(execFile)(process.execPath, [`apps/app/scripts/${script}.mts`, webDirectory]);
}

async function downloadRelease(page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
}

test.use({ serviceWorkers: 'allow' });

test('a new release takes over at the next launch, and sends the edit that was queued', async ({
  page,
  server,
  device,
}) => {
  await page.goto('/plan');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await publishRelease(server);
  await downloadRelease(page);
  setServerReachable(page, false);
  await getField(page, 'Add a task').fill('Post letter');
  await tapButton(page, 'Add');
  await expect(page.getByText('1 edit waiting')).toBeVisible();

  await page.reload();

  await expect(page.locator('meta[name="next-release"]')).toBeAttached();
  await expect(page.getByText('1 edit waiting')).toBeVisible();
  setServerReachable(page, true);
  await expect
    .poll(() => device.readAll(planItemEntity), { timeout: 30_000 })
    .toMatchObject([{ title: 'Post letter' }]);
});

test('an open tab can still load a script that a new release has removed', async ({ page, server }) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const [scriptPath] = await Array.fromAsync(glob('**/line-chart-*.js', { cwd: server.webDirectory }));
  for (const suffix of ['', '.br', '.gz']) await rm(join(server.webDirectory, scriptPath + suffix));
  await publishRelease(server);
  await downloadRelease(page);

  expect(
    await page.evaluate(async (path) => (await fetch(`/${path}`, { cache: 'no-store' })).status, scriptPath),
  ).toBe(200);
});

test('the web app is installable', async ({ page }) => {
  await page.goto('/');
  const session = await page.context().newCDPSession(page);
  const { errors, manifest } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  expect({ errors, manifest }).toMatchObject({ errors: [], manifest: { name: 'All One' } });
  // Playwright's contexts are private windows.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the production entry point serves the app, logs JSON and stops cleanly on SIGTERM', async ({
  server,
  user,
  openDevice,
}) => {
  const { databaseUrl, authSecret, smtpUrl, mailFrom, publicUrl } = server.services.settings;
  const child = spawn(process.execPath, ['apps/server/src/main.ts'], {
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      METRICS_PORT: '0',
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: publicUrl,
      AUTH_SECRET: authSecret,
      SMTP_URL: smtpUrl,
      MAIL_FROM: mailFrom,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 200_000,
  });
  const messages = [];
  createInterface(child.stdout).on('line', (line) => messages.push(JSON.parse(line).msg));
  const findServerUrl = () => /Server listening at (\S+)/.exec(messages.join('\n'))?.[1];
  await expect.poll(findServerUrl, { timeout: 120_000 }).toBeDefined();
  expect(await (await fetch(findServerUrl())).text()).toContain('<title>All One</title>');
  await openDevice({ ...user, serverUrl: findServerUrl() });

  child.kill('SIGTERM');

  expect(await once(child, 'close')).toEqual([0, null]);
  expect(messages).toContain('Server stopped');
});
