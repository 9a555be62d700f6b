import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { loadStarterTitles } from '../../../dev/titles/load-starter-titles.ts';
import { TestDevice } from '../../support/device.ts';
import { generateClientAddress, signUpUser, startTestServer } from '../../support/server.ts';
import { startNetworkLink } from './network-link.ts';

const WEB_DIRECTORY = fileURLToPath(new URL('../../../apps/app/dist/web', import.meta.url));

/** Where every browser's clock starts, unless a test sets `startTime`: a Wednesday morning in London. */
export const TODAY = '2027-01-13';

const linksByContext = new WeakMap();

function buildStorageState(origin, { id, displayName, handle, email, token }) {
  const value = JSON.stringify({ email, token, profile: { id, displayName, handle } });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'all-one/session', value }] }] };
}

/** Cuts or restores the page's TCP connections, and tells the browser so. The test must allow service workers. */
export async function setOffline(page, isOffline) {
  if (isOffline) {
    // Like a user's, this browser has been online long enough to download the account and cache the app.
    await page.getByRole('main').first().waitFor();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  }
  setServerReachable(page, !isOffline);
  await page.context().setOffline(isOffline);
  // The banner moves the screen's controls, so a tap at that moment would miss.
  if (isOffline) await page.getByText("You're offline").filter({ visible: true }).waitFor();
}

/** Cuts or restores the page's TCP connections while the browser still believes that it is online. */
export function setServerReachable(page, isReachable) {
  linksByContext.get(page.context()).setCut(!isReachable);
}

/** Waits for the writes that have been requested. An edit shows before it is stored, and a reload could lose it. */
export function waitForStoredEdits(page, user) {
  return page.evaluate(
    (lockName) => navigator.locks.request(lockName, () => {}),
    `all-one-${user.id}/storage`,
  );
}

export function setLatency(page, roundTripMs) {
  linksByContext.get(page.context()).setDelay(roundTripMs / 2);
}

export const test = base.extend({
  startTime: [`${TODAY}T10:00:00Z`, { option: true }],

  serverOptions: [{}, { option: true, scope: 'worker' }],

  /** The real server on its own database, serving the production web build. */
  server: [
    async ({ serverOptions }, provide) => {
      const server = await startTestServer({ ...serverOptions, webDirectory: WEB_DIRECTORY });
      await loadStarterTitles(server.services.database);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A new account. */
  user: async ({ server }, provide) => provide(await signUpUser(server)),

  /** Opens a page with storage of its own, signed in as `user` if given. An uncaught error fails the test. */
  openPage: async ({ browser: defaultBrowser, server, startTime }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, { browser = defaultBrowser, ...options } = {}) => {
      const link = await startNetworkLink(server.port);
      const context = await browser.newContext({
        baseURL: link.url,
        extraHTTPHeaders: { 'x-forwarded-for': generateClientAddress() },
        storageState: user && buildStorageState(link.url, user),
        ...options,
      });
      contexts.push(context);
      linksByContext.set(context, link);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      await context.clock.setSystemTime(startTime);
      return context.newPage();
    });
    for (const context of contexts) {
      await context.close();
      linksByContext.get(context).close();
    }
    expect(pageErrors).toEqual([]);
  },

  /** Signed in as `user`, before any navigation. */
  page: async ({ openPage, user }, provide) => provide(await openPage(user)),

  /** Opens a Node client, to seed data or to check what reached the server. */
  openDevice: async ({}, provide) => {
    const devices = [];
    await provide(async (user) => {
      const device = await TestDevice.open(user);
      devices.push(device);
      return device;
    });
    for (const device of devices) await device.close();
  },

  /** A second device of `user`. */
  device: async ({ openDevice, user }, provide) => provide(await openDevice(user)),
});

export { expect };
