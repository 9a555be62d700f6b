import { addEvent, buildTimedTiming, eventEntity, getDefaultCalendarSpaceId } from '@all-one/domain/calendar';
import { buildRecordPath, getPushPath, muteEntity } from '@all-one/domain/notifications';
import { addPlanItem } from '@all-one/domain/plan';
import { shoppingListEntity } from '@all-one/domain/shopping';
import { createRecord } from '@all-one/sync';
import { makeFriends, shareItem } from '../support/device.ts';
import { listPushes, registerPushToken } from '../support/push.ts';
import { signUpUser } from '../support/server.ts';
import { expect, test, TODAY } from './support/fixtures.ts';
import {
  chooseOption,
  getButton,
  getField,
  getRow,
  getVisibleText,
  openTab,
  tapButton,
} from './support/interactions.ts';
import { advanceClockTo, installNotificationApi, listShownNotifications } from './support/notifications.ts';

const ESSAY = { title: 'Essay', date: TODAY, time: '17:00' };

test.use({ serviceWorkers: 'allow' });

test('a deadline reminds at the lead chosen in Settings, and a tap opens its task', async ({
  page,
  device,
}) => {
  await device.transact(addPlanItem(device.context, ESSAY, TODAY));
  await device.sync();
  await installNotificationApi(page, { answer: 'granted' });
  await page.goto('/settings');
  await getRow(page, 'Default reminder').tap();
  await chooseOption(page, '1 hour before');
  await expect(getRow(page, 'Default reminder')).toContainText('1 hour before');

  await advanceClockTo(page, `${TODAY}T15:59:00Z`);
  expect(await listShownNotifications(page)).toEqual([]);
  await advanceClockTo(page, `${TODAY}T16:00:00Z`);
  expect(await listShownNotifications(page)).toEqual(['Essay: Due today at 17:00']);
  await page.evaluate(() => Notification.shown[0].dispatchEvent(new Event('click')));
  await expect(page.getByRole('heading', { name: 'Essay' })).toBeVisible();
});

test('permission is asked for at the first reminder, and a denial leaves only a hint', async ({ page }) => {
  const countPrompts = () => page.evaluate(() => Notification.promptCount);
  await installNotificationApi(page, { answer: 'denied' });
  await page.goto(`/calendar/new-event?date=${TODAY}&time=14:00`);
  await getField(page, 'Title').fill('Dentist');
  await advanceClockTo(page, `${TODAY}T10:05:00Z`);
  expect(await countPrompts()).toBe(0);

  await tapButton(page, 'Save');
  await expect.poll(countPrompts).toBe(1);
  await openTab(page, 'More');
  await getRow(page, 'Settings').tap();
  await expect(page.getByText('Notifications are off.')).toBeVisible();
  await page.goto('/calendar');
  await expect(getVisibleText(page, 'Dentist').first()).toBeVisible();
});

test('no reminder shows after signing out', async ({ page, device }) => {
  const timing = buildTimedTiming(TODAY, '14:00', 60, 'Europe/London');
  await device.transact(
    addEvent(device.context, getDefaultCalendarSpaceId(device.user.id), { title: 'Dentist', timing }),
  );
  await device.transact(addPlanItem(device.context, ESSAY, TODAY));
  await device.sync();
  await installNotificationApi(page, { permission: 'granted' });
  await page.goto('/settings');
  await expect(getRow(page, 'Default reminder')).toBeVisible();
  await advanceClockTo(page, `${TODAY}T13:50:00Z`);

  await getRow(page, 'Sign out').tap();
  await tapButton(page.getByRole('dialog'), 'Sign out');
  await expect(page).toHaveURL(/sign-in|welcome/);
  await advanceClockTo(page, `${TODAY}T16:50:00Z`);
  expect(await listShownNotifications(page)).toEqual(['Dentist: Today at 14:00']);
});

test("a share's push opens the list from a cold start, where it can be muted", async ({
  page,
  server,
  device,
  openDevice,
}) => {
  const deviceB = await openDevice(await signUpUser(server, 'User B'));
  await makeFriends(device, deviceB);
  const pushToken = await registerPushToken(server, device.user);
  const list = createRecord(deviceB.context, shoppingListEntity, { name: 'Groceries' });
  await deviceB.transact(list);
  await shareItem(deviceB, list, device);
  const [{ data }] = await listPushes(server, pushToken);

  await page.goto(getPushPath(data));
  await tapButton(page, 'Actions for Groceries');
  await tapButton(page, 'Mute changes');
  await expect.poll(() => device.readAll(muteEntity)).toMatchObject([{ id: list.spaceId, isMuted: true }]);
  await tapButton(page, 'Actions for Groceries');
  await expect(getButton(page, 'Unmute changes')).toBeVisible();
});

test('an event reminds at the lead chosen in its form, also after that is edited', async ({
  page,
  device,
}) => {
  await installNotificationApi(page, { permission: 'granted' });
  await page.goto(`/calendar/new-event?date=${TODAY}&time=14:00`);
  await getField(page, 'Title').fill('Dentist');
  await tapButton(page, 'More options');
  await tapButton(page, 'Reminder: 10 minutes before');
  await chooseOption(page, '30 minutes before');
  await tapButton(page, 'Save');
  await expect.poll(() => device.readAll(eventEntity)).toHaveLength(1);

  const [event] = await device.readAll(eventEntity);
  await page.goto(buildRecordPath('/calendar/event', event));
  await tapButton(page, 'More options');
  await tapButton(page, 'Reminder: 30 minutes before');
  await chooseOption(page, '2 hours before');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  await advanceClockTo(page, `${TODAY}T12:00:00Z`);
  expect(await listShownNotifications(page)).toEqual(['Dentist: Today at 14:00']);
});

test('a task reminds at the lead chosen on its screen', async ({ page, device }) => {
  const task = addPlanItem(device.context, ESSAY, TODAY);
  await device.transact(task);
  await device.sync();
  await installNotificationApi(page, { permission: 'granted' });
  await page.goto(buildRecordPath('/plan/item', task));
  await tapButton(page, '10 minutes before');
  await chooseOption(page, '2 hours before');
  await expect(getButton(page, '2 hours before')).toBeVisible();
  await advanceClockTo(page, `${TODAY}T15:00:00Z`);
  expect(await listShownNotifications(page)).toEqual(['Essay: Due today at 17:00']);
});
