import { calendarEntity, calendarPreferenceEntity, setCalendarHidden } from '@all-one/domain/calendar';
import { PRESET_RULES } from '@all-one/domain/recurrence';
import { beforeEach, describe, expect, test } from 'vitest';
import { openDevice, openNewUserDevice, setUpServer } from '../support/backend.ts';
import {
  buildHour,
  deleteShownOn,
  editShownOn,
  NEW_YORK,
  readOccurrences,
  readStarts,
  storeEvent,
} from '../support/calendar-records.ts';
import { makeFriends, shareItem } from '../support/device.ts';

const WEEKLY_CLASS = { timing: buildHour('2027-02-03'), repeat: PRESET_RULES.weekly };
const server = setUpServer();
let deviceA;

beforeEach(async () => {
  deviceA = await openNewUserDevice(server, 'User A');
});

async function syncBoth(firstDevice, secondDevice) {
  for (const device of [firstDevice, secondDevice, firstDevice]) await device.sync();
}

async function storeClassOnTwoOfflineDevices() {
  await storeEvent(deviceA, WEEKLY_CLASS);
  await deviceA.sync();
  const secondDevice = await openDevice(deviceA.user);
  deviceA.isOnline = secondDevice.isOnline = false;
  return secondDevice;
}

test('an occurrence deleted before its series has synced stays deleted', async () => {
  deviceA.isOnline = false;
  await storeEvent(deviceA, WEEKLY_CLASS);
  await deleteShownOn(deviceA, '2027-02-10', 'single');
  await deviceA.sync();
  expect(await readStarts(await openDevice(deviceA.user))).toEqual([
    '02-03 09:00',
    '02-17 09:00',
    '02-24 09:00',
  ]);
});

test('the first events of two offline devices share one calendar', async () => {
  const secondDevice = await openDevice(deviceA.user);
  deviceA.isOnline = secondDevice.isOnline = false;
  await storeEvent(deviceA, { timing: buildHour('2027-02-03') });
  await storeEvent(secondDevice, { timing: buildHour('2027-02-04') });
  await syncBoth(deviceA, secondDevice);
  expect(await deviceA.readAll(calendarEntity)).toHaveLength(1);
  expect(await readStarts(deviceA)).toEqual(['02-03 09:00', '02-04 09:00']);
});

test('two offline devices that change the same occurrence and later ones do not double them', async () => {
  const secondDevice = await storeClassOnTwoOfflineDevices();
  await editShownOn(deviceA, '2027-02-17', 'following', { title: 'Lab' });
  await editShownOn(secondDevice, '2027-02-17', 'following', { place: 'Room 2' });
  await syncBoth(deviceA, secondDevice);
  const merged = { title: 'Lab', place: 'Room 2' };
  expect(await readOccurrences(deviceA)).toMatchObject([{ place: '' }, { place: '' }, merged, merged]);
});

test('two offline devices that change a series from different dates on both keep their change', async () => {
  const secondDevice = await storeClassOnTwoOfflineDevices();
  await editShownOn(deviceA, '2027-02-10', 'following', { title: 'Lab' });
  await editShownOn(secondDevice, '2027-02-17', 'following', { title: 'Seminar' });
  await syncBoth(deviceA, secondDevice);
  const occurrences = await readOccurrences(deviceA, { from: '2027-02-24', to: '2027-02-24' });
  expect(occurrences.map(({ title }) => title).sort()).toEqual(['Lab', 'Seminar']);
});

describe('a shared calendar', () => {
  let deviceB, calendar;

  beforeEach(async () => {
    deviceB = await openNewUserDevice(server, 'User B');
    await makeFriends(deviceA, deviceB);
    await storeEvent(deviceA, WEEKLY_CLASS);
    [calendar] = await deviceA.readAll(calendarEntity);
    await shareItem(deviceA, calendar, deviceB);
  });

  test("shows a London series on a New York member's own clock", async () => {
    expect(await readStarts(deviceB, { from: '2027-03-08', to: '2027-03-31' }, NEW_YORK)).toEqual([
      '03-10 04:00',
      '03-17 05:00',
      '03-24 05:00',
      '03-31 04:00',
    ]);
  });

  test("keeps both members' offline changes to one occurrence", async () => {
    deviceA.isOnline = deviceB.isOnline = false;
    await editShownOn(deviceA, '2027-02-10', 'single', { timing: buildHour('2027-02-11') });
    await editShownOn(deviceB, '2027-02-10', 'single', { place: 'Room 2' });
    await syncBoth(deviceA, deviceB);
    expect((await readOccurrences(deviceA))[1]).toMatchObject({ startDate: '2027-02-11', place: 'Room 2' });
  });

  test('does not bring back an occurrence that one member deleted and the other moved', async () => {
    deviceA.isOnline = deviceB.isOnline = false;
    await deleteShownOn(deviceA, '2027-02-10', 'single');
    await editShownOn(deviceB, '2027-02-10', 'single', { timing: buildHour('2027-02-11') });
    await syncBoth(deviceA, deviceB);
    expect(await readStarts(deviceB)).toEqual(['02-03 09:00', '02-17 09:00', '02-24 09:00']);
  });

  test('lets a member change an occurrence and the later ones', async () => {
    await editShownOn(deviceB, '2027-02-17', 'following', { timing: buildHour('2027-02-17', '14:00') });
    await syncBoth(deviceB, deviceA);
    expect(await readStarts(deviceA)).toEqual(['02-03 09:00', '02-10 09:00', '02-17 14:00', '02-24 14:00']);
  });

  test('is hidden only for the member who hides it', async () => {
    await deviceB.transact(setCalendarHidden(deviceB.context, calendar, true));
    await syncBoth(deviceB, deviceA);
    expect(await deviceB.readAll(calendarPreferenceEntity)).toMatchObject([{ isHidden: true }]);
    expect(await deviceA.readAll(calendarPreferenceEntity)).toEqual([]);
  });
});
