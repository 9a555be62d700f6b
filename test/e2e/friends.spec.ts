import { removeMember, sendFriendRequest } from '@all-one/domain/social';
import { makeFriends, shareItem } from '../support/device.ts';
import { getPersonalBudget } from '../support/money-records.ts';
import { signUpUser } from '../support/server.ts';
import { expect, setOffline, test } from './support/fixtures.ts';
import { getField, getRow, getVisibleText, tapButton } from './support/interactions.ts';

test('a request sent by handle is accepted in another browser', async ({ page, server, openPage }) => {
  const userB = await signUpUser(server, 'User B');
  const pageB = await openPage(userB);
  await Promise.all([page.goto('/friends'), pageB.goto('/friends')]);
  await tapButton(page, 'Add friend');
  await getField(page, 'Handle').fill(`@${userB.handle.toUpperCase()}`);
  await tapButton(page, 'Search');
  await tapButton(page, 'Send request');
  await tapButton(pageB, 'Accept');
  await expect(getVisibleText(page, 'Your friends')).toBeVisible();
  await expect(getVisibleText(page, 'User B')).toBeVisible();
});

test('acceptance 8: someone who is not a friend is not listed in the share sheet', async ({
  page,
  server,
  device,
  openDevice,
}) => {
  await makeFriends(device, await openDevice(await signUpUser(server, 'Accepted Friend')));
  await device.transact(sendFriendRequest(device.context, await signUpUser(server, 'Not A Friend')));
  await device.sync();
  await page.goto('/money/budgets');
  await tapButton(page, 'Actions for Personal');
  await tapButton(page, 'Share');

  const shareSheet = page.getByRole('dialog', { name: 'Share Personal' });
  await expect(shareSheet.getByRole('checkbox')).toHaveText([/Accepted Friend/]);
  await expect(shareSheet).not.toContainText('Not A Friend');
});

test.describe('with the app cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a write that the server rejects rolls back and shows a toast', async ({
    page,
    server,
    user,
    device,
    openDevice,
  }) => {
    const ownerDevice = await openDevice(await signUpUser(server, 'User B'));
    const budget = getPersonalBudget(ownerDevice.context);
    await makeFriends(ownerDevice, device);
    await shareItem(ownerDevice, budget, device);
    await page.goto(`/money?${new URLSearchParams(budget)}`);
    await expect(getVisibleText(page, 'Personal · Shared by User B')).toBeVisible();

    await setOffline(page, true);
    await tapButton(page, 'Add transaction');
    await getField(page, 'Amount').fill('7');
    await tapButton(page, 'Save');
    await expect(getRow(page, '£7.00').first()).toBeVisible();
    await ownerDevice.transact(removeMember(budget, user.id));
    await ownerDevice.sync();
    await setOffline(page, false);

    await expect(page.getByText("A change wasn't saved: you no longer have access.")).toBeVisible();
    await expect(getRow(page, '£7.00')).toHaveCount(0);
  });
});
