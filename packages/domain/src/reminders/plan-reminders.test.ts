import { createRecord, splitIntoChunks } from '@all-one/sync';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { createPlanDriver } from '../../../../test/support/plan-records.ts';
import { formatter, listTriggerTimes } from '../../../../test/support/reminder-phone.ts';
import {
  buildAllDayTiming,
  buildTimedTiming,
  deleteOccurrences,
  ensureCalendar,
  eventEntity,
  getCalendarRef,
  getDefaultCalendarSpaceId,
  listOccurrences,
  setCalendarHidden,
  calendarEntity,
} from '../calendar/index.ts';
import { addDays } from '../common/index.ts';
import {
  DEFAULT_LEAD_ID,
  describeLead,
  listLeadChoices,
  MAX_REMINDER_COUNT,
  planReminders,
  selectReminderSources,
  setReminderLead,
} from './index.ts';

const TODAY = '2027-01-13';
const NOW = `${TODAY}T10:00Z`;
const LONDON = 'Europe/London';
let account, calendar, plan;

async function setUpAccount() {
  account = await createMemoryAccount();
  plan = createPlanDriver(account, TODAY);
  calendar = getCalendarRef(getDefaultCalendarSpaceId(account.context.userId));
  await account.transact(ensureCalendar(account.context, calendar.spaceId));
}
beforeEach(setUpAccount);

function buildEvent(date, time, fields = {}) {
  const timing = time ? buildTimedTiming(date, time, 60, LONDON) : buildAllDayTiming(date);
  return createRecord(
    account.context,
    eventEntity,
    { title: 'Dentist', timing, ...fields },
    { parent: calendar },
  );
}

async function storeEvent(date, time, fields) {
  await account.transact(buildEvent(date, time, fields));
  return account.readAll(eventEntity).at(-1);
}

function setLead(itemId, minutes) {
  return account.transact(setReminderLead(account.context, itemId, minutes));
}

function runPlanner(timeZone = LONDON) {
  const queries = Object.entries(selectReminderSources(TODAY));
  const sources = Object.fromEntries(queries.map(([name, query]) => [name, account.readQuery(query)]));
  const planner = planReminders(sources, { now: Date.parse(NOW), timeZone, formatter });
  for (let stepCount = 0; ; stepCount += 1) {
    const { done, value } = planner.next();
    if (done) return { reminders: value, times: listTriggerTimes(value), stepCount };
  }
}

describe('events', () => {
  test('an event reminds 10 minutes before by default, with its time, place and address', async () => {
    const { spaceId, id } = await storeEvent(TODAY, '14:00', { place: 'High Street' });
    expect(runPlanner().reminders).toMatchObject([
      {
        triggerAt: Date.parse(`${TODAY}T13:50Z`),
        title: 'Dentist',
        body: 'Today at 14:00 · High Street',
        path: `/calendar/event?spaceId=${spaceId}&id=${id}&date=${TODAY}`,
      },
    ]);
  });

  test.each([
    [60, undefined, ['2027-01-13T13:00Z']],
    [null, undefined, []],
    [null, 5, ['2027-01-13T13:55Z']],
    [60, null, []],
    [300, undefined, []],
  ])(
    'a 14:00 event with default lead %s and own lead %s reminds at %j',
    async (defaultLead, ownLead, expectedTimes) => {
      const event = await storeEvent(TODAY, '14:00');
      await setLead(DEFAULT_LEAD_ID, defaultLead);
      if (ownLead !== undefined) await setLead(event.id, ownLead);
      expect(runPlanner().times).toEqual(expectedTimes);
    },
  );

  test('the day in the text is relative to when the reminder shows', async () => {
    await setLead((await storeEvent('2027-01-20', null)).id, 1440);
    expect(runPlanner().reminders).toMatchObject([
      { triggerAt: Date.parse('2027-01-19T09:00Z'), body: 'Tomorrow' },
    ]);
  });

  test("a London series follows both zones' clock changes for a viewer in New York", async () => {
    await storeEvent('2027-03-08', '09:00', { repeat: 'FREQ=WEEKLY;COUNT=4' });
    await setLead(DEFAULT_LEAD_ID, 0);
    const { reminders, times } = runPlanner('America/New_York');
    expect(reminders.map(({ body }) => body.slice(-5))).toEqual(['04:00', '05:00', '05:00', '04:00']);
    expect(times).toEqual([
      '2027-03-08T09:00Z',
      '2027-03-15T09:00Z',
      '2027-03-22T09:00Z',
      '2027-03-29T08:00Z',
    ]);
  });

  test('deleting one occurrence removes only its reminder', async () => {
    const event = await storeEvent('2027-02-03', null, { repeat: 'FREQ=WEEKLY;COUNT=4' });
    const target = { series: { event, exceptions: [] }, date: '2027-02-10', scope: 'single' };
    await account.transact(deleteOccurrences(account.context, target));
    expect(runPlanner().times).toEqual(['2027-02-03T09:00Z', '2027-02-17T09:00Z', '2027-02-24T09:00Z']);
  });

  test('a yearly event that has just passed reminds next year', async () => {
    await storeEvent('1990-01-13', null, { repeat: 'FREQ=YEARLY' });
    expect(runPlanner().times).toEqual(['2028-01-13T09:00Z']);
  });

  test('in a hidden calendar only events with their own lead remind', async () => {
    await storeEvent(TODAY, '14:00');
    await setLead((await storeEvent(TODAY, '16:00')).id, 0);
    await account.transact(setCalendarHidden(account.context, calendar, true));
    expect(runPlanner().times).toEqual(['2027-01-13T16:00Z']);
  });
});

describe('deadlines', () => {
  test.each([
    ['17:00', '2027-01-15T21:50Z', 'Due today at 17:00'],
    [null, '2027-01-15T14:00Z', 'Due today'],
  ])('in New York, a deadline with time %s reminds at %s', async (time, expectedTime, body) => {
    await plan.addItem({ title: 'Essay', date: '2027-01-15', time });
    expect(runPlanner('America/New_York').reminders).toMatchObject([
      { triggerAt: Date.parse(expectedTime), body },
    ]);
  });

  test('done, overdue and undated tasks have no reminder', async () => {
    await plan.addItem({ title: 'Done', date: '2027-01-15' });
    await plan.toggleDone('Done');
    await plan.addItem({ title: 'Overdue', date: TODAY, time: '09:30' });
    await plan.addItem({ title: 'Undated' });
    expect(runPlanner().reminders).toEqual([]);
  });

  test("a step's deadline takes its task's lead, and names and opens that task", async () => {
    await plan.addItem({ title: 'Essay' });
    await plan.addStep('Essay', 'Outline', { date: '2027-01-15', time: '12:00' });
    const { id } = await plan.findEntry('Essay');
    await setLead(id, 1440);
    expect(runPlanner().reminders).toMatchObject([
      { title: 'Outline', body: 'Due tomorrow at 12:00 · Essay', path: `/plan/item?spaceId=user-a&id=${id}` },
    ]);
  });

  test("a repeating task's next occurrence keeps its lead", async () => {
    await plan.addItem({ title: 'Bins', date: TODAY, time: '18:00', rule: 'FREQ=WEEKLY' });
    await setLead((await plan.findEntry('Bins')).id, 120);
    await plan.toggleDone('Bins');
    expect(runPlanner().times).toEqual(['2027-01-20T16:00Z']);
  });
});

test('the windows find the same reminders as expanding the whole year', async () => {
  const seriesArbitrary = fc.record({
    dayOffset: fc.integer({ min: -10, max: 70 }),
    time: fc.constantFrom('00:00', '00:05', '10:05', '23:55'),
    repeat: fc.constantFrom(null, 'FREQ=DAILY;COUNT=40', 'FREQ=WEEKLY;COUNT=20'),
  });
  const leadArbitrary = fc.constantFrom(...listLeadChoices(false).slice(1));
  const zoneArbitrary = fc.constantFrom(LONDON, 'Pacific/Kiritimati', 'Pacific/Pago_Pago');
  const property = fc.asyncProperty(
    fc.array(seriesArbitrary, { maxLength: 4 }),
    leadArbitrary,
    zoneArbitrary,
    async (series, lead, timeZone) => {
      await setUpAccount();
      await setLead(DEFAULT_LEAD_ID, lead);
      for (const { dayOffset, time, repeat } of series)
        await storeEvent(addDays(TODAY, dayOffset), time, { repeat });
      const rows = {
        calendars: account.readAll(calendarEntity),
        events: account.readAll(eventEntity),
        exceptions: [],
      };
      const expectedTriggers = listOccurrences(rows, { from: '2027-01-01', to: '2027-12-31' }, timeZone)
        .map(({ startMs }) => startMs - lead * 60_000)
        .filter((triggerAt) => triggerAt > Date.parse(NOW))
        .slice(0, MAX_REMINDER_COUNT);
      expect(runPlanner(timeZone).reminders.map(({ triggerAt }) => triggerAt)).toEqual(expectedTriggers);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test('with 5,000 events and 500 series, it skips the history and expands each series once', async () => {
  const events = Array.from({ length: 5000 }, (_, index) =>
    buildEvent(addDays(TODAY, 30 - (index % 3650)), '12:00'),
  );
  const series = Array.from({ length: 500 }, (_, index) =>
    buildEvent(addDays(TODAY, -index), '08:00', { repeat: 'FREQ=WEEKLY' }),
  );
  for (const operations of splitIntoChunks([...events, ...series], 1000)) await account.transact(operations);
  const { reminders, stepCount } = runPlanner();
  expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
  expect(stepCount).toBeLessThan(2 * series.length);
});

test.each([
  [null, false, 'No reminder'],
  [0, false, 'At the time'],
  [60, false, '1 hour before'],
  [10_080, false, '1 week before'],
  [10, true, 'On the day at 09:00'],
  [2880, true, '2 days before at 09:00'],
])('a lead of %s minutes with isAllDay %s reads "%s"', (minutes, isAllDay, expectedText) => {
  expect(describeLead(minutes, isAllDay, formatter.formatTime)).toBe(expectedText);
});
