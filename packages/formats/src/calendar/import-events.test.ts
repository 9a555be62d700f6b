import {
  calendarEntity,
  createSeries,
  buildAllDayTiming,
  eventEntity,
  eventExceptionEntity,
  listOccurrences,
} from '@all-one/domain/calendar';
import { listDates } from '@all-one/domain/common';
import { beforeEach, expect, test } from 'vitest';
import { createTransferAccount, readFixture } from '../../../../test/support/transfer.ts';
import { convertToEpochMs, formatDateTime } from '../import/instants.ts';

const CALENDAR = readFixture('calendar.ics');
const NEWER_CALENDAR = CALENDAR.replace('SUMMARY:Tour', 'STATUS:CANCELLED').replace(
  'EXDATE:20270323T180000Z',
  'EXDATE:20270330T170000Z',
);
const OCCURRENCES = [
  '2027-03-16 18:00 Rehearsal',
  '2027-03-30 17:00 Rehearsal',
  '2027-04-07 16:00 Dress rehearsal',
  '2027-05-01 to 2027-05-03 Tour',
  '2027-06-01 10:00 Call',
];
const wrapEvent = (...lines) =>
  ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', ...lines, 'END:VEVENT', 'END:VCALENDAR'].join('\r\n');
let account;

beforeEach(async () => {
  account = await createTransferAccount();
});

/** In UTC. */
function listOccurrenceLines() {
  const [calendars, events, exceptions] = [calendarEntity, eventEntity, eventExceptionEntity].map(
    account.readAll,
  );
  return listOccurrences(
    { calendars, events, exceptions },
    { from: '2027-01-01', to: '2027-12-31' },
    'UTC',
  ).map(({ title, timing: { startDate, endDate, time } }) => {
    if (!time) return `${startDate} to ${endDate} ${title}`;
    return `${formatDateTime(convertToEpochMs(startDate, `${time.start}:00`, time.zone), 'UTC').slice(0, 16)} ${title}`;
  });
}

test('reads zones, repeats, and moved and cancelled occurrences', async () => {
  await account.importFile(CALENDAR);
  expect(listOccurrenceLines()).toEqual(OCCURRENCES);
});

test('ignores spaces at the ends of lines', async () => {
  await account.importFile(CALENDAR.replace(/\dZ?$/gm, '$& '));
  expect(listOccurrenceLines()).toEqual(OCCURRENCES);
});

test('the same calendar again changes nothing', async () => {
  await account.importFile(CALENDAR);
  expect((await account.planFile(CALENDAR)).changes).toEqual([]);
});

test('a newer copy updates and cancels events by UID', async () => {
  await account.importFile(CALENDAR);
  await account.importFile(NEWER_CALENDAR);
  expect(listOccurrenceLines()).toEqual([
    OCCURRENCES[0],
    '2027-03-23 18:00 Rehearsal',
    OCCURRENCES[2],
    OCCURRENCES[4],
  ]);
});

test('undoing a newer copy puts the events back', async () => {
  await account.importFile(CALENDAR);
  await account.importFile(NEWER_CALENDAR);
  await account.undoLastImport();
  expect(listOccurrenceLines()).toEqual(OCCURRENCES);
});

test('undo keeps an imported calendar to which the user has added an event', async () => {
  await account.importFile(CALENDAR);
  const event = { title: 'Party', timing: buildAllDayTiming('2027-07-01') };
  await account.transact(
    createSeries(account.context, account.readAll(calendarEntity)[0].spaceId, { event, exceptions: [] }),
  );
  await account.undoLastImport();
  expect(listOccurrenceLines()).toEqual(['2027-07-01 to 2027-07-01 Party']);
});

test('a message about one occurrence applies to the stored series', async () => {
  await account.importFile(CALENDAR);
  await account.importFile(wrapEvent('UID:rehearsal', 'RECURRENCE-ID:20270316T180000Z', 'STATUS:CANCELLED'));
  expect(listOccurrenceLines()).toEqual(OCCURRENCES.slice(1));
});

test('RDATE adds occurrences', async () => {
  await account.importFile(wrapEvent('SUMMARY:Talk', 'DTSTART:20270201T090000Z', 'RDATE:20270210T140000Z'));
  expect(listOccurrenceLines()).toEqual(['2027-02-01 09:00 Talk', '2027-02-10 14:00 Talk']);
});

test('a series with more exceptions than a transaction holds is stored whole', async () => {
  const exclusions = listDates({ from: '2025-01-02', to: '2026-12-31' }).map(
    (date) => `EXDATE;VALUE=DATE:${date.replaceAll('-', '')}`,
  );
  await account.importFile(wrapEvent('DTSTART;VALUE=DATE:20250101', 'RRULE:FREQ=DAILY', ...exclusions));
  expect(account.readAll(eventExceptionEntity)).toHaveLength(exclusions.length);
});

test.each([
  [['DTSTART;TZID=Mars/Olympus:20270201T090000'], 'time zone'],
  [['DTSTART:20270201T090000Z', 'RRULE:FREQ=HOURLY'], 'repeats'],
  [[], 'no start'],
])('reports the event with %j', async (lines, expectedText) => {
  const { problems } = await account.planFile(wrapEvent('SUMMARY:Talk', ...lines));
  expect(problems).toEqual([{ location: '“Talk”', message: expect.stringContaining(expectedText) }]);
});
