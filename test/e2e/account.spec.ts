import { transactionEntity } from '@all-one/domain/money';
import { buildWrongCode, createAccountApi } from '../support/account-api.ts';
import { generateHandle, PASSWORD, signUpUser, waitForMail } from '../support/server.ts';
import {
  fillMailedCode,
  getHomeTab,
  openSettings,
  openSignOutSheet,
  signIn,
  signOut,
} from './support/account-steps.ts';
import { expect, setOffline, setServerReachable, test } from './support/fixtures.ts';
import {
  chooseOption,
  getButton,
  getField,
  getRow,
  getVisibleText,
  openTab,
  tapButton,
} from './support/interactions.ts';

const NEW_PASSWORD = 'another long password';

async function queueTransactions(page, count) {
  await page.goto('/money');
  await expect(getButton(page, 'Add transaction')).toBeVisible();
  await setOffline(page, true);
  for (let amount = 1; amount <= count; amount += 1) {
    await tapButton(page, 'Add transaction');
    await getField(page, 'Amount').fill(String(amount));
    await chooseOption(page, 'Food');
    await tapButton(page, 'Save');
  }
}

async function reconnectWithExpiredSession(page, server, user) {
  await server.services.pool.query(`update session set "expiresAt" = 'epoch' where "userId" = $1`, [user.id]);
  await setOffline(page, false);
  await expect(page.getByText('Your session has ended · 3 edits waiting')).toBeVisible();
}

async function countStoredTransactions(server, user) {
  const { rowCount } = await server.services.pool.query(
    'select from records where entity = $1 and (added_by = $2 or starts_with(space_id, $2))',
    [transactionEntity.name, user.id],
  );
  return rowCount;
}

function listDeviceData(page) {
  return page.evaluate(async () => [
    ...(await indexedDB.databases()).map(({ name }) => name),
    ...Object.values(localStorage),
  ]);
}

test.use({ serviceWorkers: 'allow' });

test('sign-up takes a mailed code, a name, a handle and a password, then opens Home', async ({
  openPage,
  server,
}) => {
  const handle = generateHandle();
  const email = `${handle}@example.com`;
  const page = await openPage();
  await page.goto('/');
  await getField(page, 'Email').fill(email);
  await tapButton(page, 'Sign up');
  await tapButton(page, 'Send code');
  await fillMailedCode(page, server, email, 1);
  await tapButton(page, 'Continue');
  await getField(page, 'Display name').fill('User A');
  await getField(page, 'Handle').fill(`@${handle.toUpperCase()}`);
  await getField(page, 'Password').fill(PASSWORD);
  await tapButton(page, 'Create account');
  await expect(getHomeTab(page)).toBeVisible();
});

test('signing out warns about unsent edits, then erases the data on the device', async ({ page, user }) => {
  await queueTransactions(page, 3);
  const sheet = await openSignOutSheet(page);
  await expect(sheet).toContainText('You have 3 unsent changes');
  await tapButton(sheet, 'Sign out');
  await expect.poll(async () => (await listDeviceData(page)).join()).not.toContain(user.id);

  await setOffline(page, false);
  await signIn(page, user.email);
  await expect(getHomeTab(page)).toBeVisible();
  await openTab(page, 'Money');
  await expect(getVisibleText(page, 'Nothing recorded this month.')).toBeVisible();
});

test('an unreachable server shows "Can\'t sign in right now", and Retry signs in', async ({
  openPage,
  user,
}) => {
  const page = await openPage();
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  setServerReachable(page, false);
  await signIn(page, user.email);
  await expect(page.getByRole('alert')).toContainText("Can't sign in right now");
  setServerReachable(page, true);
  await tapButton(page, 'Retry');
  await expect(getHomeTab(page)).toBeVisible();
});

test('an expired session keeps the queue, and sends it after sign-in', async ({ page, server, user }) => {
  await queueTransactions(page, 3);
  await reconnectWithExpiredSession(page, server, user);
  await tapButton(page, 'Sign in');
  await getField(page, 'Password').fill(PASSWORD);
  await tapButton(page.getByRole('dialog'), 'Sign in');
  await expect.poll(() => countStoredTransactions(server, user)).toBe(3);
});

test("a different user neither sees nor sends an expired session's queue", async ({ page, server, user }) => {
  const otherUser = await signUpUser(server, 'User B');
  await queueTransactions(page, 3);
  await reconnectWithExpiredSession(page, server, user);
  await signOut(page);
  await signIn(page, otherUser.email);
  await openTab(page, 'Money');
  await expect(getVisibleText(page, 'Nothing recorded this month.')).toBeVisible();
  expect(await countStoredTransactions(server, user)).toBe(0);
  expect(await countStoredTransactions(server, otherUser)).toBe(0);
});

test('a second tab follows a sign-out and the next sign-in', async ({ page, user }) => {
  await page.goto('/');
  const secondTab = await page.context().newPage();
  await secondTab.goto('/money');
  await expect(getButton(secondTab, 'Add transaction')).toBeVisible();
  await page.bringToFront();
  await signOut(page);
  await expect(getField(secondTab, 'Email')).toBeVisible();
  await expect.poll(async () => (await listDeviceData(secondTab)).join()).not.toContain(user.id);
  await secondTab.bringToFront();
  await signIn(secondTab, user.email);
  await expect(getHomeTab(page)).toBeVisible();
});

test('a sign-out while offline ends the session once the connection is back', async ({
  page,
  server,
  user,
}) => {
  await page.goto('/');
  await expect(getHomeTab(page)).toBeVisible();
  await setOffline(page, true);
  await signOut(page);
  await expect.poll(async () => (await listDeviceData(page)).join()).not.toContain(user.token);
  await page.reload();
  await expect(getField(page, 'Email')).toBeVisible();
  await setOffline(page, false);
  await expect.poll(() => createAccountApi(server).isSignedIn(user.token)).toBe(false);
});

test('a link that was opened while signed out is followed after signing in by code', async ({
  openPage,
  server,
  user,
}) => {
  const page = await openPage();
  await page.goto('/money/limits?month=2026-11');
  await getField(page, 'Email').fill(user.email);
  await tapButton(page, 'Email me a code');
  await tapButton(page, 'Send code');
  await fillMailedCode(page, server, user.email, 2);
  await tapButton(page, 'Continue');
  await expect(getButton(page, 'Reorder Food')).toBeVisible();
  await expect(page).toHaveURL('/money/limits?month=2026-11');
  await tapButton(page, 'Back');
  await expect(getHomeTab(page)).toBeVisible();
});

test('a forgotten password is reset with a mailed code, after a wrong one', async ({
  openPage,
  server,
  user,
}) => {
  const page = await openPage();
  await page.goto('/');
  await tapButton(page, 'Forgot password?');
  await expect(getButton(page, 'Send code')).toBeVisible();
  await getField(page, 'Email').fill(user.email);
  await tapButton(page, 'Send code');
  const { code } = await waitForMail(server, user.email, 2);
  await getField(page, 'Code').fill(buildWrongCode(code));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await tapButton(page, 'Reset password');
  await expect(page.getByRole('alert')).toHaveText("That code isn't right");
  await getField(page, 'Code').fill(code);
  await tapButton(page, 'Reset password');
  await expect(getHomeTab(page)).toBeVisible();
  expect((await createAccountApi(server).signIn(user.email, NEW_PASSWORD)).status).toBe(200);
});

test('the name, handle and password are changed in Settings', async ({ page, server, user }) => {
  const handle = generateHandle();
  await page.goto('/settings');
  await getRow(page, 'Name and handle').tap();
  await getField(page, 'Display name').fill('Renamed');
  await getField(page, 'Handle').fill(handle);
  await tapButton(page, 'Save');
  await expect(page.getByText(`@${handle}`)).toBeVisible();

  await getRow(page, 'Change password').tap();
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Password saved')).toBeVisible();
  expect((await createAccountApi(server).signIn(user.email, NEW_PASSWORD)).status).toBe(200);
});

test('a device that is signed out from the list stops syncing, and signs in again by code', async ({
  page,
  openPage,
  server,
  user,
}) => {
  await page.goto('/');
  const otherPage = await openPage();
  await otherPage.goto('/');
  await signIn(otherPage, user.email);
  await openSettings(otherPage);
  await getRow(otherPage, 'Devices').tap();
  await tapButton(otherPage, 'Sign out Unknown device');
  await tapButton(otherPage.getByRole('dialog'), 'Sign out');
  await expect(getVisibleText(otherPage, 'Unknown device')).toBeHidden();

  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Email me a code instead');
  await fillMailedCode(page, server, user.email, 2);
  await tapButton(page.getByRole('dialog'), 'Sign in');
  await expect(getVisibleText(page, 'Your session has ended')).toBeHidden();
});
