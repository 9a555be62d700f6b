import { Temporal } from 'temporal-polyfill';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { createPlanDriver } from '../../../../test/support/plan-records.ts';
import { getLocalTime } from '../common/index.ts';
import {
  editPlanItem,
  editPlanStep,
  getDeadlineGroup,
  includeDatedSteps,
  isOverdue,
  listDueEntries,
  listQuickDates,
  OPEN_RANGE,
  rescheduleEntries,
  sortByDeadline,
} from './index.ts';

const NOW = { date: '2027-01-13', time: '10:00' };
let account, plan;

beforeEach(async () => {
  account = await createMemoryAccount();
  plan = createPlanDriver(account, NOW.date);
});

const listTitles = (entries) => entries.map(({ title }) => title);

describe.each([
  'Europe/London',
  'America/New_York',
  'Pacific/Auckland',
  'Asia/Kolkata',
  'America/Los_Angeles',
  'Asia/Tokyo',
])('with the device in %s', (timeZone) => {
  test.each([
    [null, '2027-01-14T23:59', 'tomorrow'],
    [null, '2027-01-15T00:00', 'today'],
    [null, '2027-01-15T23:59', 'today'],
    [null, '2027-01-16T00:00', 'overdue'],
    ['17:00', '2027-01-15T16:59', 'today'],
    ['17:00', '2027-01-15T17:01', 'overdue'],
  ])('a deadline on 15 January with time %s, seen at %s, is %s', (time, wallTime, expectedGroup) => {
    const { epochMilliseconds } = Temporal.PlainDateTime.from(wallTime).toZonedDateTime(timeZone);
    const now = getLocalTime(epochMilliseconds, timeZone);
    expect(getDeadlineGroup({ date: '2027-01-15', time }, now)).toBe(expectedGroup);
  });
});

test.each([
  ['2027-01-17', 'thisWeek'],
  ['2027-01-18', 'later'],
])('the week ends on Sunday: %s is %s', (date, expectedGroup) => {
  expect(getDeadlineGroup({ date, time: null }, NOW)).toBe(expectedGroup);
});

test.each([
  [null, true],
  [1000, false],
])('a passed deadline with completedAt %s is overdue: %s', (completedAt, expected) => {
  expect(isOverdue({ deadline: { date: '2027-01-12', time: null }, completedAt }, NOW)).toBe(expected);
});

test('entries sort by deadline, then by priority, with no deadline last', async () => {
  await plan.addItem({ title: 'Undated', priority: 1 });
  await plan.addItem({ title: 'Friday', date: '2027-01-15' });
  await plan.addItem({ title: 'Friday, high', date: '2027-01-15', priority: 1 });
  await plan.addItem({ title: 'Friday at nine', date: '2027-01-15', time: '09:00' });
  await plan.addItem({ title: 'Thursday', date: '2027-01-14' });
  expect(listTitles(sortByDeadline(await plan.readEntries()))).toEqual([
    'Thursday',
    'Friday at nine',
    'Friday, high',
    'Friday',
    'Undated',
  ]);
});

test("what is due by today includes a step's own deadline, but not its later parent", async () => {
  await plan.addItem({ title: 'Essay', date: '2027-02-01' }, ['Undated step']);
  await plan.addStep('Essay', 'Outline', { date: NOW.date, time: null });
  await plan.addItem({ title: 'Late', date: '2027-01-02' });
  const entries = includeDatedSteps(await plan.readOpenEntries(), OPEN_RANGE);
  expect(listTitles(listDueEntries(entries, { to: NOW.date }))).toEqual(['Late', 'Outline']);
});

test.each([
  ['17:00', '17:00'],
  ['09:00', null],
])('moving a deadline at %s to today at 10:00 gives the time %s', async (time, expectedTime) => {
  await plan.addItem({ title: 'Late', date: '2027-01-11', time });
  await account.transact(rescheduleEntries(await plan.readEntries(), NOW.date, NOW).operations);
  expect((await plan.findEntry('Late')).deadline).toEqual({ date: NOW.date, time: expectedTime });
});

test.each([
  ['2027-01-13', ['2027-01-13', '2027-01-14', '2027-01-16', '2027-01-18']],
  ['2027-01-17', ['2027-01-17', '2027-01-18']],
])('the quick dates on %s are distinct and not in the past', (today, expectedDates) => {
  expect(listQuickDates(today).map(({ date }) => date)).toEqual(expectedDates);
});

test.each([
  [{ title: 'Renamed' }, ['title']],
  [{ time: null }, ['deadline']],
  [{ rule: null }, ['repeat']],
])('editing an item with %j writes only %j', async (changes, expectedFields) => {
  await plan.addItem({ title: 'Bins', date: NOW.date, time: '18:00', rule: 'FREQ=WEEKLY' });
  const { fields } = editPlanItem((await plan.findEntry('Bins')).item, changes, NOW.date);
  expect(Object.keys(fields)).toEqual(expectedFields);
});

test("editing a step's time keeps its date", async () => {
  await plan.addItem({ title: 'Essay' });
  await plan.addStep('Essay', 'Outline', { date: '2027-01-20', time: null });
  const { fields } = editPlanStep((await plan.findEntry('Outline')).step, { time: '09:00' }, NOW.date);
  expect(fields).toEqual({ deadline: { date: '2027-01-20', time: '09:00' } });
});
