import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildHour,
  deleteShownOn,
  DEVICE_ZONES,
  FEBRUARY,
  LONDON,
  NEW_YORK,
  readOccurrences,
  readStarts,
  storeEvent,
} from '../../../../test/support/calendar-records.ts';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { PRESET_RULES } from '../recurrence/index.ts';
import {
  buildAllDayTiming,
  buildTimedTiming,
  getPeriodRange,
  groupItemsByDate,
  moveTimingToLocalStart,
} from './index.ts';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
let account;

beforeEach(async () => {
  account = await createMemoryAccount();
});

async function readTouchedDates(range, zone) {
  return [...groupItemsByDate(await readOccurrences(account, range, zone), range).keys()];
}

describe.each([...DEVICE_ZONES, 'America/Los_Angeles'])('on a device in %s', (zone) => {
  test.each(['month', 'week', 'day'])('an all-day event keeps its date in the %s view', async (unit) => {
    await storeEvent(account, { timing: buildAllDayTiming('2027-06-10') });
    expect(await readTouchedDates(getPeriodRange(unit, '2027-06-10'), zone)).toEqual(['2027-06-10']);
  });

  test.each([
    ['2027-01-31', ['02-28 09:00', '03-31 09:00', '04-30 09:00']],
    ['2027-01-30', ['02-28 09:00', '03-30 09:00', '04-30 09:00']],
  ])('a monthly event from %s falls on the last day of shorter months', async (date, expected) => {
    await storeEvent(account, { timing: buildHour(date, '09:00', zone), repeat: PRESET_RULES.monthly });
    expect(await readStarts(account, { from: '2027-02-01', to: '2027-04-30' }, zone)).toEqual(expected);
  });

  test('a London series has the same instants across both clock changes', async () => {
    await storeEvent(account, { timing: buildHour('2027-03-08'), repeat: PRESET_RULES.weekly });
    const expected = ['08T09', '15T09', '22T09', '29T08'].map((start) => Date.parse(`2027-03-${start}:00Z`));
    expect((await readOccurrences(account, MARCH, zone)).map(({ startMs }) => startMs)).toEqual(expected);
  });

  test('an event that ends at midnight does not touch the next day', async () => {
    await storeEvent(account, { timing: buildTimedTiming('2027-01-15', '20:00', 240, zone) });
    expect(await readTouchedDates(JANUARY, zone)).toEqual(['2027-01-15']);
  });

  test('an event of no length at midnight shows on the day that starts', async () => {
    await storeEvent(account, { timing: buildTimedTiming('2027-01-16', '00:00', 0, zone) });
    expect(await readTouchedDates(JANUARY, zone)).toEqual(['2027-01-16']);
  });

  test('deleting one occurrence leaves the others with their keys', async () => {
    await storeEvent(account, {
      timing: buildHour('2027-02-03', '09:00', zone),
      repeat: PRESET_RULES.weekly,
    });
    const readKeys = async () => (await readOccurrences(account, FEBRUARY, zone)).map(({ key }) => key);
    const [first, , third, fourth] = await readKeys();
    await deleteShownOn(account, '2027-02-10', 'single', zone);
    expect(await readKeys()).toEqual([first, third, fourth]);
  });

  test.each([null, 'Mars/Olympus'])('an event in the zone %s keeps its wall time', async (eventZone) => {
    await storeEvent(account, { timing: buildHour('2027-02-03', '09:00', eventZone) });
    expect(await readStarts(account, FEBRUARY, zone)).toEqual(['02-03 09:00']);
  });
});

test.each([
  [LONDON, ['03-08 09:00', '03-15 09:00', '03-22 09:00', '03-29 09:00']],
  [NEW_YORK, ['03-08 04:00', '03-15 05:00', '03-22 05:00', '03-29 04:00']],
])('a weekly 09:00 in London follows each clock change for a viewer in %s', async (zone, expected) => {
  await storeEvent(account, { timing: buildHour('2027-03-08'), repeat: PRESET_RULES.weekly });
  expect(await readStarts(account, MARCH, zone)).toEqual(expected);
});

test('an occurrence in the skipped hour moves forward and keeps its length', async () => {
  await storeEvent(account, { timing: buildHour('2027-03-27', '01:30'), repeat: PRESET_RULES.daily });
  expect(await readOccurrences(account, getPeriodRange('day', '2027-03-28'))).toMatchObject([
    { startMinute: 150, endMinute: 210 },
  ]);
});

test.each([15, 16, 400])('an event of %i days is found on its last day', async (dayCount) => {
  const timing = buildAllDayTiming('2027-01-01', dayCount);
  await storeEvent(account, { timing });
  expect(await readOccurrences(account, getPeriodRange('day', timing.endDate))).toHaveLength(1);
});

test('a multi-day occurrence is found on a day after its start', async () => {
  await storeEvent(account, { timing: buildAllDayTiming('2026-01-20', 30), repeat: PRESET_RULES.yearly });
  expect(await readStarts(account, getPeriodRange('day', '2027-02-10'))).toEqual(['01-20 00:00']);
});

test("dragging on the viewer's clock keeps the event's own zone", () => {
  expect(
    moveTimingToLocalStart(buildHour('2027-03-15'), { date: '2027-03-16', time: '21:00' }, NEW_YORK),
  ).toEqual(buildHour('2027-03-17', '01:00'));
});
