import { generateEmail, searchDatabase } from '../support/account-api.ts';
import { generateHandle } from '../support/server.ts';
import { fillMailedCode } from './support/account-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { getField, getRow, tapButton } from './support/interactions.ts';

test.use({
  serviceWorkers: 'allow',
  // Each page reaches the server through a proxy on a port of its own.
  serverOptions: { optionalServices: ['openId'], environment: { EXTRA_ORIGINS: 'http://127.0.0.1:*' } },
});

async function signUpWithProvider(page, email) {
  await tapButton(page, 'Continue with Local OpenID');
  await page.waitForURL('**/login?*');
  await getField(page, 'Email').fill(email);
  await tapButton(page, 'Allow');
  await getField(page, 'Display name').fill('User A');
  await getField(page, 'Handle').fill(generateHandle());
  await tapButton(page, 'Create account');
}

test('sign-up through a provider ends on the linked screen, with the token in no URL', async ({
  openPage,
}) => {
  const page = await openPage();
  const urls = [];
  page
    .on('request', (request) => urls.push(request.url()))
    .on('websocket', (socket) => urls.push(socket.url()));
  await page.goto('/friends');
  await signUpWithProvider(page, generateEmail());
  await expect(page.getByRole('heading', { name: 'Friends', level: 1 })).toBeVisible();

  const { token } = await page.evaluate(() => JSON.parse(localStorage.getItem('all-one/session')));
  expect(urls.join()).toContain('/social-callback?code=');
  expect(urls.join()).not.toContain(token.slice(0, 20));
});

test('a user with no password deletes their account with a mailed code', async ({ openPage, server }) => {
  const email = generateEmail();
  const page = await openPage();
  await page.goto('/settings');
  await signUpWithProvider(page, email);
  await getRow(page, 'Delete account').tap();
  await tapButton(page, 'Email me a code');
  await fillMailedCode(page, server, email, 1);
  await tapButton(page.getByRole('dialog'), 'Delete account');
  await expect(getField(page, 'Email')).toBeVisible();
  expect(await searchDatabase(server, email)).toEqual([]);
});
