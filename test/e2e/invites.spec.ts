import { friendshipEntity } from '@all-one/domain/social';
import { generateHandle, PASSWORD, signUpUser } from '../support/server.ts';
import { addItems } from '../support/shopping-records.ts';
import { fillMailedCode } from './support/account-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { getButton, getField, getRow, tapButton } from './support/interactions.ts';

/** Returns the link without its origin, because every page reaches the server through its own port. */
async function createLink(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getRow(page, 'Invite by link').tap();
  await tapButton(page, 'Create link');
  await tapButton(page, 'Send link');
  await expect(page.getByText('Link copied')).toBeVisible();
  const { pathname, hash } = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  return pathname + hash;
}

test.use({ serviceWorkers: 'allow' });

test("a list's link takes a newcomer through sign-up, and shares it on their yes", async ({
  page,
  device,
  openPage,
  server,
}) => {
  const { list } = await addItems(device, 'milk');
  await device.sync();
  await page.goto(`/shopping/list?spaceId=${list.spaceId}&id=${list.id}`);
  await tapButton(page, 'Share');
  const link = await createLink(page);

  const handle = generateHandle();
  const email = `${handle}@example.com`;
  const inviteePage = await openPage();
  await inviteePage.goto(link);
  await getField(inviteePage, 'Email').fill(email);
  await tapButton(inviteePage, 'Sign up');
  await tapButton(inviteePage, 'Send code');
  await fillMailedCode(inviteePage, server, email, 1);
  await tapButton(inviteePage, 'Continue');
  await getField(inviteePage, 'Display name').fill('User B');
  await getField(inviteePage, 'Handle').fill(handle);
  await getField(inviteePage, 'Password').fill(PASSWORD);
  await tapButton(inviteePage, 'Create account');

  await expect(inviteePage.getByText('User A invites you')).toBeVisible();
  expect(await device.readAll(friendshipEntity)).toEqual([]);
  await tapButton(inviteePage, 'Accept');
  await getRow(inviteePage, 'Groceries').filter({ hasText: 'User A' }).tap();
  await expect(inviteePage.getByRole('checkbox', { name: 'Milk' })).toBeVisible();
});

test('a withdrawn link says that it no longer works', async ({ page, openPage, server }) => {
  await page.goto('/friends');
  const link = await createLink(page);
  await tapButton(page, 'Withdraw');
  await expect(getButton(page, 'Withdraw')).toBeHidden();
  const inviteePage = await openPage(await signUpUser(server, 'User B'));
  await inviteePage.goto(link);
  await expect(inviteePage.getByText('This link has expired, or was used or withdrawn.')).toBeVisible();
});
