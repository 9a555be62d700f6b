import { createRecord, deleteRecord } from '@all-one/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildHour,
  deleteShownOn,
  editShownOn,
  readOccurrences,
  readStarts,
  storeEvent,
} from '../../../../test/support/calendar-records.ts';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { PRESET_RULES } from '../recurrence/index.ts';
import { calendarEntity, eventEntity, eventExceptionEntity, listScopes } from './index.ts';

const SPRING = { from: '2027-01-01', to: '2027-04-30' };
let account;

beforeEach(async () => {
  account = await createMemoryAccount();
});

const readDates = async (range) => (await readStarts(account, range)).map((start) => start.slice(0, 5));
const readValues = async (name) => (await readOccurrences(account)).map((occurrence) => occurrence[name]);
const storeSeries = (date, repeat) => storeEvent(account, { timing: buildHour(date), repeat });
const moveShownOn = (date, scope, toDate, time) =>
  editShownOn(account, date, scope, { timing: buildHour(toDate, time) });

describe('adding an event', () => {
  test('creates the default calendar once', async () => {
    await storeSeries('2027-02-03');
    await storeSeries('2027-02-04');
    expect(account.readAll(calendarEntity)).toMatchObject([{ name: 'Personal' }]);
  });

  test('brings back a deleted default calendar without its old events', async () => {
    await storeSeries('2027-02-03');
    await account.transact(deleteRecord(calendarEntity, account.readAll(calendarEntity)[0]));
    await storeSeries('2027-02-04');
    expect(await readDates()).toEqual(['02-04']);
  });

  test('is rejected when the end is before the start', async () => {
    const timing = { ...buildHour('2027-02-03'), endDate: '2027-02-02' };
    await expect(storeEvent(account, { timing })).rejects.toThrow('timing');
  });

  test('counts the interval from the first day that the rule selects', async () => {
    await storeSeries('2027-02-05', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO');
    expect(await readDates()).toEqual(['02-08', '02-22']);
  });
});

describe('a weekly series', () => {
  beforeEach(() => storeSeries('2027-02-03', PRESET_RULES.weekly));

  test.each([
    ['single', ['02-03', '02-17', '02-24']],
    ['following', ['02-03']],
    ['all', []],
  ])('deletes with the scope %s', async (scope, expected) => {
    await deleteShownOn(account, '2027-02-10', scope);
    expect(await readDates()).toEqual(expected);
  });

  test('leaves no record when deleted from its first occurrence on', async () => {
    await deleteShownOn(account, '2027-02-03', 'following');
    expect(account.readAll(eventEntity)).toEqual([]);
  });

  test.each([
    ['single', ['Class', 'Lab', 'Class', 'Class']],
    ['following', ['Class', 'Lab', 'Lab', 'Lab']],
    ['all', ['Lab', 'Lab', 'Lab', 'Lab']],
  ])('renames with the scope %s', async (scope, expected) => {
    await editShownOn(account, '2027-02-10', scope, { title: 'Lab' });
    expect(await readValues('title')).toEqual(expected);
  });

  test.each([
    ['single', ['02-03 09:00', '02-11 14:00', '02-17 09:00', '02-24 09:00']],
    ['following', ['02-03 09:00', '02-11 14:00', '02-18 14:00', '02-25 14:00']],
    ['all', ['02-04 14:00', '02-11 14:00', '02-18 14:00', '02-25 14:00']],
  ])('moves with the scope %s', async (scope, expected) => {
    await moveShownOn('2027-02-10', scope, '2027-02-11', '14:00');
    expect(await readStarts(account)).toEqual(expected);
  });

  test.each([
    ['single', ['blue', 'red', 'blue']],
    ['following', ['blue', 'red', 'red']],
    ['all', ['red', 'red', 'red']],
  ])('changes calendar with the scope %s, keeping a cancellation', async (scope, expected) => {
    const work = createRecord(account.context, calendarEntity, { name: 'Work', color: 'red' });
    await account.transact(work);
    await deleteShownOn(account, '2027-02-17', 'single');
    await editShownOn(account, '2027-02-10', scope, {}, work.spaceId);
    expect(await readValues('color')).toEqual(expected);
  });

  test('can move back to the calendar that it came from', async () => {
    const [personal] = account.readAll(calendarEntity);
    const work = createRecord(account.context, calendarEntity, { name: 'Work', color: 'red' });
    await account.transact(work);
    await deleteShownOn(account, '2027-02-17', 'single');
    await editShownOn(account, '2027-02-10', 'all', {}, work.spaceId);
    await editShownOn(account, '2027-02-10', 'all', {}, personal.spaceId);
    expect(await readValues('color')).toEqual(['blue', 'blue', 'blue']);
  });

  test('keeps a cancelled week cancelled when it changes weekday', async () => {
    await deleteShownOn(account, '2027-02-17', 'single');
    await moveShownOn('2027-02-10', 'all', '2027-02-11');
    expect(await readDates()).toEqual(['02-04', '02-11', '02-25']);
  });

  test('renames a moved occurrence with the rest', async () => {
    await moveShownOn('2027-02-10', 'single', '2027-02-11');
    await editShownOn(account, '2027-02-03', 'all', { title: 'Lab' });
    expect((await readOccurrences(account))[1]).toMatchObject({ title: 'Lab', startDate: '2027-02-11' });
  });

  test("keeps its weekday when a moved occurrence changes everyone's time", async () => {
    await moveShownOn('2027-02-10', 'single', '2027-02-11');
    await moveShownOn('2027-02-11', 'all', '2027-02-11', '14:00');
    expect(await readStarts(account)).toEqual(['02-03 14:00', '02-11 14:00', '02-17 14:00', '02-24 14:00']);
  });

  test('takes along an occurrence that was moved and moved back', async () => {
    await moveShownOn('2027-02-10', 'single', '2027-02-11');
    await moveShownOn('2027-02-11', 'single', '2027-02-10');
    await moveShownOn('2027-02-03', 'all', '2027-02-03', '14:00');
    expect(await readStarts(account)).toContain('02-10 14:00');
  });

  test('shows an occurrence that was moved before its start', async () => {
    await moveShownOn('2027-02-24', 'single', '2026-12-01');
    expect(await readDates({ from: '2026-12-01', to: '2026-12-01' })).toEqual(['12-01']);
  });

  test('drops the exceptions after a new end date', async () => {
    await moveShownOn('2027-02-24', 'single', '2027-02-25');
    await editShownOn(account, '2027-02-03', 'all', { repeat: 'FREQ=WEEKLY;UNTIL=20270217' });
    expect(account.readAll(eventExceptionEntity)).toEqual([]);
  });

  test('becomes the edited occurrence alone when its repeat is removed', async () => {
    await editShownOn(account, '2027-02-17', 'all', { repeat: null });
    expect(await readDates()).toEqual(['02-17']);
  });

  test('takes the day of a new frequency from the edited occurrence', async () => {
    await editShownOn(account, '2027-03-17', 'all', { repeat: PRESET_RULES.monthly });
    expect(await readDates(SPRING)).toEqual(['02-17', '03-17', '04-17']);
  });

  test('does not carry a cancellation to another date of a new frequency', async () => {
    await deleteShownOn(account, '2027-03-03', 'single');
    await editShownOn(account, '2027-03-17', 'all', { repeat: PRESET_RULES.monthly });
    expect(await readDates(SPRING)).toContain('03-17');
  });
});

describe('moving all occurrences', () => {
  test.each([
    ['2027-02-08', '2027-02-11', ['02-03', '02-04', '02-10', '02-11']],
    ['2027-02-10', '2027-02-09', ['02-01', '02-02', '02-08', '02-09']],
  ])('from %s to %s changes only that weekday', async (fromDate, toDate, expected) => {
    await storeSeries('2027-02-01', 'FREQ=WEEKLY;BYDAY=MO,WE;COUNT=4');
    await moveShownOn(fromDate, 'all', toDate);
    expect(await readDates()).toEqual(expected);
  });

  test('to a later weekday keeps the last week before the end date', async () => {
    await storeSeries('2027-02-03', 'FREQ=WEEKLY;BYDAY=WE;UNTIL=20270217');
    await moveShownOn('2027-02-03', 'all', '2027-02-04');
    expect(await readDates()).toEqual(['02-04', '02-11', '02-18']);
  });

  test('turns the second Tuesday into the third Thursday', async () => {
    await storeSeries('2027-01-12', 'FREQ=MONTHLY;BYDAY=2TU');
    await moveShownOn('2027-02-09', 'all', '2027-02-18');
    expect(await readDates(SPRING)).toEqual(['01-21', '02-18', '03-18', '04-15']);
  });

  test('to a day that the first month lacks keeps the earlier ones', async () => {
    await storeSeries('2027-02-15', PRESET_RULES.monthly);
    await moveShownOn('2027-03-15', 'all', '2027-03-31');
    expect(await readDates(SPRING)).toEqual(['02-15', '03-31', '04-30']);
  });
});

test('a series on the 31st that is divided in February returns to the 31st', async () => {
  await storeSeries('2027-01-31', PRESET_RULES.monthly);
  await editShownOn(account, '2027-02-28', 'following', { title: 'Rent' });
  expect(await readDates(SPRING)).toEqual(['01-31', '02-28', '03-31', '04-30']);
});

test('a single event becomes a series', async () => {
  await storeSeries('2027-02-17');
  await editShownOn(account, '2027-02-17', 'all', { repeat: PRESET_RULES.weekly });
  expect(await readDates()).toEqual(['02-17', '02-24']);
});

test.each([
  ['a single event', null, {}, ['all']],
  ['a series', 'FREQ=DAILY', { title: 'Lab' }, ['single', 'following', 'all']],
  ['a new repeat', 'FREQ=DAILY', { repeat: null }, ['following', 'all']],
  [
    'a move to a weekday that the rule has',
    'FREQ=WEEKLY;BYDAY=MO,WE',
    { timing: buildHour('2027-02-03') },
    ['single'],
  ],
])('lists the scopes for %s', (_name, repeat, changes, expected) => {
  expect(listScopes({ event: { repeat }, occurrenceDate: '2027-02-01' }, changes)).toEqual(expected);
});
