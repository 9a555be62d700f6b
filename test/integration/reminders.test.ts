import {
  addEvent,
  buildAllDayTiming,
  buildTimedTiming,
  eventEntity,
  getCalendarRef,
  getDefaultCalendarSpaceId,
} from '@all-one/domain/calendar';
import { addDays } from '@all-one/domain/common';
import { adjustRest, skipRest, workoutEntity } from '@all-one/domain/fitness';
import { addPlanItem } from '@all-one/domain/plan';
import { DEFAULT_LEAD_ID, setReminderLead } from '@all-one/domain/reminders';
import { removeMember } from '@all-one/domain/social';
import { createRecord, deleteRecord, editRecord } from '@all-one/sync';
import { describe, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { startPushRegistration } from '../../apps/app/src/services/adapters/notifications/push-registration.ts';
import { openDevice, openNewUserDevice, setUpServer } from '../support/backend.ts';
import { makeFriends, shareItem } from '../support/device.ts';
import { createMemoryAccount } from '../support/memory-account.ts';
import { createFakeNotificationSystem } from '../support/notification-system.ts';
import { launchReminderPhone, listTriggerTimes } from '../support/reminder-phone.ts';

const TODAY = '2027-01-13';
const NOW = `${TODAY}T08:00Z`;
const server = setUpServer();

const buildTiming = (date, time) => buildTimedTiming(date, time, 60, 'Europe/London');

async function storeEvent(device, timing, fields = {}) {
  const spaceId = getDefaultCalendarSpaceId(device.context.userId);
  const operations = addEvent(device.context, spaceId, { title: 'Dentist', timing, ...fields });
  await device.transact(operations);
  return operations.find(({ entity }) => entity === eventEntity.name);
}

/** Launches with a default lead of zero, so that a reminder's time is its event's. */
async function launchPhone(device, options) {
  await device.transact(setReminderLead(device.context, DEFAULT_LEAD_ID, 0));
  return launchReminderPhone(device.store, { time: NOW, ...options });
}

describe('on one device', () => {
  test('moving and then deleting an event leaves one alarm and then none, whatever is overdue', async () => {
    const account = await createMemoryAccount();
    for (const title of ['A', 'B', 'C'])
      await account.transact(addPlanItem(account.context, { title, date: '2027-01-10' }, TODAY));
    const event = await storeEvent(account, buildTiming(TODAY, '14:00'));
    const phone = await launchPhone(account);
    expect(phone.listPendingTimes()).toEqual([`${TODAY}T14:00Z`]);

    await account.transact(editRecord(eventEntity, event, { timing: buildTiming(TODAY, '16:00') }));
    await expect.poll(phone.listPendingTimes).toEqual([`${TODAY}T16:00Z`]);
    await account.transact(deleteRecord(eventEntity, event));
    await expect.poll(phone.listPendingTimes).toEqual([]);
  });

  test('renaming an event reschedules only its own reminder', async () => {
    const account = await createMemoryAccount();
    await storeEvent(account, buildTiming(TODAY, '15:00'), { repeat: 'FREQ=DAILY' });
    const event = await storeEvent(account, buildTiming(TODAY, '14:00'));
    const { system } = await launchPhone(account);
    system.scheduleCount = 0;
    await account.transact(editRecord(eventEntity, event, { title: 'Doctor' }));
    await expect.poll(() => system.listPending()[0].title).toBe('Doctor');
    expect(system.scheduleCount).toBe(1);
  });

  test('of 200 reminders and an endless series, the soonest 50 are pending through 20 edits', async () => {
    const account = await createMemoryAccount();
    for (let index = 0; index < 200; index += 1)
      await storeEvent(account, buildTiming(addDays(TODAY, index), '12:00'));
    const series = await storeEvent(account, buildTiming(TODAY, '09:00'), { repeat: 'FREQ=DAILY' });
    const phone = await launchPhone(account);
    const dates = Array.from({ length: 25 }, (_, index) => addDays(TODAY, index));
    for (let minute = 10; minute < 30; minute += 1) {
      await account.transact(editRecord(eventEntity, series, { timing: buildTiming(TODAY, `09:${minute}`) }));
      await expect
        .poll(phone.listPendingTimes)
        .toEqual(dates.flatMap((date) => [`${date}T09:${minute}Z`, `${date}T12:00Z`]));
    }
  });

  test('the schedule is topped up as reminders are shown', async () => {
    const account = await createMemoryAccount();
    await storeEvent(account, buildTiming(TODAY, '09:00'), { repeat: 'FREQ=DAILY' });
    const phone = await launchPhone(account);
    phone.system.deliverDue(Date.parse(`${TODAY}T09:00Z`));
    phone.setClock(`${TODAY}T09:00Z`);
    await expect.poll(() => phone.listPendingTimes().at(-1)).toBe(`${addDays(TODAY, 50)}T09:00Z`);
  });

  test('a restart from 10:30 to 11:30 neither repeats nor loses a daily reminder', async () => {
    const account = await createMemoryAccount();
    const times = ['09:00', '11:00', '15:00'];
    for (const time of times) await storeEvent(account, buildTiming(TODAY, time), { repeat: 'FREQ=DAILY' });
    const { system } = await launchPhone(account);
    system.deliverDue(Date.parse(`${TODAY}T10:30Z`));

    const phone = await launchReminderPhone(account.store, { time: `${TODAY}T11:30Z`, system });
    system.deliverDue(Date.parse(`${TODAY}T15:00Z`));
    expect(listTriggerTimes(system.delivered)).toEqual(times.map((time) => `${TODAY}T${time}Z`));
    expect(phone.listPendingTimes().slice(0, 3)).toEqual(times.map((time) => `2027-01-14T${time}Z`));
  });

  test('after a move to New York, a timed reminder keeps its instant and an all-day one its 09:00', async () => {
    const account = await createMemoryAccount();
    await storeEvent(account, buildTiming('2027-06-10', '20:00'));
    await storeEvent(account, buildAllDayTiming('2027-06-10'));
    const phone = await launchPhone(account);
    expect(phone.listPendingTimes()).toEqual(['2027-06-10T08:00Z', '2027-06-10T19:00Z']);
    phone.setClock(NOW, 'America/New_York');
    await expect.poll(phone.listPendingTimes).toEqual(['2027-06-10T13:00Z', '2027-06-10T19:00Z']);
  });

  test('signing out clears the schedule', async () => {
    const account = await createMemoryAccount();
    await storeEvent(account, buildTiming(TODAY, '14:00'));
    const phone = await launchPhone(account);
    phone.signOut();
    await expect.poll(phone.listPendingTimes).toEqual([]);
  });
});

describe('a 90-second rest', () => {
  async function startRest() {
    const account = await createMemoryAccount();
    const rest = { startedAt: Date.parse(NOW), endsAt: Date.parse(NOW) + 90_000 };
    await account.transact(
      createRecord(account.context, workoutEntity, { name: 'Push', status: 'active', rest }),
    );
    return { account, workout: account.readAll(workoutEntity)[0], phone: await launchPhone(account) };
  }

  test('alerts once at its end, however often the app is opened', async () => {
    const { phone } = await startRest();
    for (const time of [`${TODAY}T08:01Z`, `${TODAY}T08:02Z`, `${TODAY}T08:03Z`]) {
      phone.system.deliverDue(Date.parse(time));
      phone.setClock(time);
      await phone.reconcile();
    }
    expect(listTriggerTimes(phone.system.delivered)).toEqual([`${TODAY}T08:01:30Z`]);
  });

  test('moves its alert when it is extended', async () => {
    const { account, workout, phone } = await startRest();
    await account.transact(adjustRest(workout, 15));
    await expect.poll(phone.listPendingTimes).toEqual([`${TODAY}T08:01:45Z`]);
  });

  test('cancels its alert when it is skipped', async () => {
    const { account, workout, phone } = await startRest();
    await account.transact(skipRest(workout));
    await expect.poll(phone.listPendingTimes).toEqual([]);
  });
});

describe('in a shared calendar', () => {
  async function shareEvent() {
    const [deviceA, deviceB] = await Promise.all([
      openNewUserDevice(server),
      openNewUserDevice(server, 'User B'),
    ]);
    await makeFriends(deviceA, deviceB);
    const event = await storeEvent(deviceB, buildTiming(TODAY, '14:00'));
    await shareItem(deviceB, getCalendarRef(event.spaceId), deviceA);
    const phoneA = await launchPhone(deviceA);
    expect(phoneA.listPendingTimes()).toEqual([`${TODAY}T14:00Z`]);
    return { deviceA, deviceB, event, phoneA };
  }

  test("the alarm follows another member's move and delete", async () => {
    const { deviceB, event, phoneA } = await shareEvent();
    await deviceB.transact(editRecord(eventEntity, event, { timing: buildTiming(TODAY, '16:00') }));
    await expect.poll(phoneA.listPendingTimes).toEqual([`${TODAY}T16:00Z`]);
    await deviceB.transact(deleteRecord(eventEntity, event));
    await expect.poll(phoneA.listPendingTimes).toEqual([]);
  });

  test('a background sync has moved the alarm by the time it resolves', async () => {
    const { deviceA, deviceB, event, phoneA } = await shareEvent();
    deviceA.isOnline = false;
    await deviceB.transact(editRecord(eventEntity, event, { timing: buildTiming(TODAY, '16:00') }));
    await deviceB.sync();
    deviceA.isOnline = true;
    await deviceA.store.syncNow();
    await phoneA.reconcile();
    expect(phoneA.listPendingTimes()).toEqual([`${TODAY}T16:00Z`]);
  });

  test("one member's lead does not change another's", async () => {
    const { deviceA, deviceB, event, phoneA } = await shareEvent();
    await deviceB.transact(setReminderLead(deviceB.context, event.id, 60));
    await deviceB.sync();
    await deviceA.sync();
    await phoneA.reconcile();
    expect(phoneA.listPendingTimes()).toEqual([`${TODAY}T14:00Z`]);
  });

  test('losing access cancels its reminders', async () => {
    const { deviceA, deviceB, event, phoneA } = await shareEvent();
    await deviceB.transact(removeMember(event, deviceA.user.id));
    await expect.poll(phoneA.listPendingTimes).toEqual([]);
  });
});

describe('permission', () => {
  test('is not asked for at start, nor for a reminder that syncs in', async () => {
    const device = await openNewUserDevice(server);
    await storeEvent(device, buildTiming(TODAY, '14:00'));
    const phone = await launchPhone(device, { system: createFakeNotificationSystem('undetermined') });
    const otherDevice = await openDevice(device.user);
    await storeEvent(otherDevice, buildTiming(TODAY, '15:00'));
    await otherDevice.sync();
    await device.sync();
    await phone.reconcile();
    expect(phone.system.promptCount).toBe(0);
  });

  test('is asked for when an edit sets the first reminder, which is then scheduled', async () => {
    const device = await openNewUserDevice(server);
    const phone = await launchPhone(device, { system: createFakeNotificationSystem('undetermined') });
    await device.transact(addPlanItem(device.context, { title: 'Undated' }, TODAY));
    await phone.reconcile();
    expect(phone.system.promptCount).toBe(0);
    await storeEvent(device, buildTiming(TODAY, '14:00'));
    await expect.poll(phone.listPendingTimes).toEqual([`${TODAY}T14:00Z`]);
    expect(phone.system.promptCount).toBe(1);
  });

  test('is asked for when the edit is stored only after its reminder was planned', async () => {
    const device = await openNewUserDevice(server);
    const phone = await launchPhone(device, { system: createFakeNotificationSystem('undetermined') });
    const writeValues = device.storage.writeValues.bind(device.storage);
    vi.spyOn(device.storage, 'writeValues').mockImplementationOnce(async (writes) => {
      await phone.reconcile();
      await writeValues(writes);
    });
    await storeEvent(device, buildTiming(TODAY, '14:00'));
    expect(phone.system.promptCount).toBe(1);
  });

  test('is not asked for by an edit that sets no reminder, just after start', async () => {
    const device = await openNewUserDevice(server);
    await storeEvent(device, buildTiming(TODAY, '14:00'));
    const phone = await launchPhone(device, { system: createFakeNotificationSystem('undetermined') });
    await device.transact(addPlanItem(device.context, { title: 'Undated' }, TODAY));
    await phone.reconcile();
    expect(phone.system.promptCount).toBe(0);
  });

  test.each([
    ['denied', 0],
    ['inexact', 1],
  ])('changing from %s to granted schedules the reminders afresh', async (permission, initialCount) => {
    const account = await createMemoryAccount();
    await storeEvent(account, buildTiming(TODAY, '14:00'));
    const { system } = await launchPhone(account, { system: createFakeNotificationSystem(permission) });
    expect(system.scheduleCount).toBe(initialCount);
    system.setPermission('granted');
    await expect.poll(() => system.scheduleCount).toBe(initialCount + 1);
  });
});

describe('push registration', () => {
  function startRegistration(fetchPushToken) {
    const session = createStore(() => ({ status: 'loading' }));
    const sessions = {
      session: { getSnapshot: session.getState, subscribe: session.subscribe },
      getToken: () => session.getState().token,
    };
    startPushRegistration(server.url, sessions, { fetchPushToken });
    return ({ store, user }) => session.setState({ status: 'signed-in', store, token: user.token });
  }

  async function findTokenOwner(pushToken) {
    const query =
      'select "userId" from push_tokens join "session" on id = session_id where push_tokens.token = $1';
    return (await server.services.pool.query(query, [pushToken])).rows[0]?.userId;
  }

  test('the token follows whoever signs in on the device', async () => {
    const signIn = startRegistration(async () => 'ExponentPushToken[shared]');
    for (const displayName of ['User A', 'User B']) {
      const device = await openNewUserDevice(server, displayName);
      signIn(device);
      await expect.poll(() => findTokenOwner('ExponentPushToken[shared]')).toBe(device.user.id);
    }
  });

  test('a failed attempt is repeated at a later sync', async () => {
    const fetchPushToken = vi
      .fn()
      .mockRejectedValueOnce(new Error('Offline'))
      .mockResolvedValue('ExponentPushToken[retried]');
    const device = await openNewUserDevice(server);
    startRegistration(fetchPushToken)(device);
    await storeEvent(device, buildTiming(TODAY, '14:00'));
    await expect.poll(() => findTokenOwner('ExponentPushToken[retried]')).toBe(device.user.id);
  });
});
