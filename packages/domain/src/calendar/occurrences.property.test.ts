import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { DEVICE_ZONES } from '../../../../test/support/calendar-records.ts';
import { buildRule, continueRuleFrom, endRuleBefore, listOccurrenceDates } from '../recurrence/index.ts';
import { buildTimedTiming, listOccurrences } from './index.ts';

// The reference tests every date against the options, and asks Temporal for each instant. It uses
// no rule string, no rrule-temporal and no cached offset.

const DAYS = Array.from({ length: 3 * 365 }, (_, index) => {
  const plainDate = Temporal.PlainDate.from('2026-01-05').add({ days: index });
  const { year, month, day, dayOfWeek, daysInMonth } = plainDate;
  const periodIndexes = {
    daily: index,
    weekly: Math.floor(index / 7),
    monthly: year * 12 + month,
    yearly: year,
  };
  return { date: plainDate.toString(), month, day, weekday: dayOfWeek - 1, daysInMonth, periodIndexes };
});

function isSelectedDay({ frequency, weekdays, weekdayOrdinal, monthDay }, start, candidate) {
  const { month, day, weekday, daysInMonth } = candidate;
  if (frequency === 'daily') return true;
  if (frequency === 'weekly')
    return weekdays.length > 0 ? weekdays.includes(weekday) : weekday === start.weekday;
  if (weekdayOrdinal === -1) return weekday === weekdays[0] && day + 7 > daysInMonth;
  if (weekdayOrdinal) return weekday === weekdays[0] && Math.ceil(day / 7) === weekdayOrdinal;
  if (frequency === 'yearly' && month !== start.month) return false;
  return day === Math.min(monthDay === -1 ? 31 : (monthDay ?? start.day), daysInMonth);
}

function listReferenceDates(options, start) {
  const { frequency, interval, endDate = '9999', count } = options;
  return DAYS.filter(
    (candidate) =>
      candidate.date >= start.date &&
      candidate.date <= endDate &&
      (candidate.periodIndexes[frequency] - start.periodIndexes[frequency]) % interval === 0 &&
      isSelectedDay(options, start, candidate),
  )
    .slice(0, count)
    .map(({ date }) => date);
}

const anyDay = fc.constantFrom(...DAYS);
const anyStartDay = fc.oneof(
  fc.constantFrom(...DAYS.slice(0, 400)),
  fc.constantFrom(...DAYS.slice(0, 400).filter(({ day }) => day > 28)),
);
const anyOptions = fc
  .tuple(
    fc.oneof(
      fc.record({ frequency: fc.constantFrom('daily', 'monthly', 'yearly') }),
      fc.record({ frequency: fc.constant('weekly'), weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]) }),
      fc.record({ frequency: fc.constant('monthly'), monthDay: fc.constantFrom(-1, 1, 29, 30, 31) }),
      fc.record({
        frequency: fc.constant('monthly'),
        weekdays: fc.tuple(fc.nat(6)),
        weekdayOrdinal: fc.constantFrom(1, 2, 3, 4, -1),
      }),
    ),
    fc.record({ interval: fc.constantFrom(1, 1, 2, 3) }),
    fc.oneof(
      fc.constant({}),
      fc.record({ count: fc.integer({ min: 1, max: 600 }) }),
      anyDay.map(({ date }) => ({ endDate: date })),
    ),
  )
  .map((parts) => Object.assign({}, ...parts));

// Lord Howe's clocks change by half an hour, and Santiago's at midnight.
const ZONES = [...DEVICE_ZONES, 'Australia/Lord_Howe', 'America/Santiago'];
const anyZone = fc.constantFrom(...ZONES);
const TIMES = ['00:00', '00:30', '01:00', '01:30', '02:00', '02:15', '03:00', '09:00', '23:30'];
const CLOCK_CHANGE_RANGES = [
  { from: '2027-02-27', to: '2027-04-06' },
  { from: '2027-09-03', to: '2027-11-08' },
  { from: '2028-02-27', to: '2028-04-04' },
];

function expectReferenceOccurrences({ options, start, time, zone, viewerZone, range }) {
  const expected = listReferenceDates(options, start)
    .filter((date) => date.slice(0, 7) >= range.from.slice(0, 7) && date.slice(0, 7) <= range.to.slice(0, 7))
    .map((date) =>
      Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(zone).withTimeZone(viewerZone),
    )
    .map((local) => ({
      startMs: local.epochMilliseconds,
      startDate: local.toPlainDate().toString(),
      startMinute: local.hour * 60 + local.minute,
    }))
    .filter(({ startDate }) => startDate >= range.from && startDate <= range.to);
  const event = {
    spaceId: 'space',
    id: 'event',
    timing: buildTimedTiming(start.date, time, 0, zone),
    repeat: buildRule(options),
  };
  const rows = { calendars: [{ spaceId: 'space', color: 'blue' }], events: [event], exceptions: [] };
  expect(listOccurrences(rows, range, viewerZone)).toMatchObject(expected);
}

test('any rule gives the reference occurrences across clock changes', () => {
  const anyCase = fc.record({
    options: anyOptions,
    start: anyStartDay,
    time: fc.constantFrom(...TIMES),
    zone: anyZone,
    viewerZone: anyZone,
    range: fc.constantFrom(...CLOCK_CHANGE_RANGES),
  });
  fc.assert(fc.property(anyCase, expectReferenceOccurrences));
});

test.each(ZONES)(
  'a daily series gives the reference instants in the skipped and repeated hours of %s',
  (zone) => {
    const options = { frequency: 'daily', interval: 1 };
    for (const range of CLOCK_CHANGE_RANGES.slice(0, 2)) {
      for (const time of TIMES)
        expectReferenceOccurrences({ options, start: DAYS[0], time, zone, viewerZone: zone, range });
    }
  },
);

test('dividing a series at any occurrence keeps its dates', () => {
  const range = { from: DAYS[0].date, to: DAYS.at(-1).date };
  fc.assert(
    fc.property(anyOptions, anyStartDay, fc.nat(), (options, start, index) => {
      const expected = listReferenceDates(options, start);
      fc.pre(expected.length > 0);
      const rule = buildRule(options);
      const date = expected[index % expected.length];
      expect([
        ...listOccurrenceDates(endRuleBefore(rule, date), start.date, range),
        ...listOccurrenceDates(continueRuleFrom(rule, start.date, date), date, range),
      ]).toEqual(expected);
    }),
  );
});
