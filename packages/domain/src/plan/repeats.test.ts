import { beforeEach, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { createPlanDriver } from '../../../../test/support/plan-records.ts';
import { buildRule, PRESET_RULES } from '../recurrence/index.ts';
import { describeRepeat, editPlanItem, rescheduleEntries } from './index.ts';

const WEDNESDAY = '2027-01-13';
let account, plan;

beforeEach(async () => {
  account = await createMemoryAccount();
  plan = createPlanDriver(account, WEDNESDAY);
});

const addChore = (values, stepTitles) =>
  plan.addItem({ title: 'Chore', date: WEDNESDAY, rule: PRESET_RULES.weekly, ...values }, stepTitles);
const readOpenDates = async () => (await plan.readOpenEntries()).map(({ deadline }) => deadline.date);
const editChore = async (changes) =>
  account.transact(editPlanItem((await plan.findEntry('Chore')).item, changes, WEDNESDAY));

test('ticking brings the next occurrence with the same details', async () => {
  await addChore({ time: '18:00', priority: 1, notes: 'Blue bin' });
  await plan.toggleDone('Chore');
  expect(await plan.readOpenEntries()).toMatchObject([
    { deadline: { date: '2027-01-20', time: '18:00' }, item: { priority: 1, notes: 'Blue bin' } },
  ]);
});

test('the last step brings the next occurrence with its steps reset and their deadlines moved', async () => {
  await addChore({}, ['Sort']);
  await plan.addStep('Chore', 'Carry out', { date: '2027-01-12', time: '20:00' });
  await plan.toggleDone('Sort');
  await plan.toggleDone('Carry out');
  expect((await plan.readOpenEntries()).map(({ steps }) => steps)).toMatchObject([
    [
      { title: 'Sort', completedAt: null, deadline: null },
      { title: 'Carry out', completedAt: null, deadline: { date: '2027-01-19', time: '20:00' } },
    ],
  ]);
});

test("missed occurrences are skipped, but today's is not", async () => {
  await addChore({ date: '2027-01-04', rule: PRESET_RULES.daily });
  await plan.toggleDone('Chore');
  expect(await readOpenDates()).toEqual([WEDNESDAY]);
});

test('a monthly repeat from the 31st returns to the 31st after February', async () => {
  await addChore({ date: '2027-01-31', rule: PRESET_RULES.monthly });
  expect((await plan.toggleDone('Chore')).nextDate).toBe('2027-02-28');
  expect((await plan.toggleDone('Chore')).nextDate).toBe('2027-03-31');
});

test('postponing one occurrence keeps the schedule', async () => {
  await addChore();
  const now = { date: WEDNESDAY, time: '10:00' };
  await account.transact(rescheduleEntries(await plan.readOpenEntries(), '2027-01-15', now).operations);
  await plan.toggleDone('Chore');
  expect(await readOpenDates()).toEqual(['2027-01-20']);
});

test('editing the deadline restarts the schedule from it', async () => {
  await addChore();
  await editChore({ date: '2027-01-15' });
  await plan.toggleDone('Chore');
  expect(await readOpenDates()).toEqual(['2027-01-22']);
});

test('a repeat from completion counts from the day of the tick', async () => {
  await addChore({
    anchor: 'completion',
    rule: buildRule({ frequency: 'weekly', interval: 2, weekdays: [2] }),
  });
  await plan.toggleDone('Chore', { date: '2027-01-18' });
  expect(await readOpenDates()).toEqual(['2027-02-01']);
});

test.each(['schedule', 'completion'])('a repeat anchored on %s stops after its count', async (anchor) => {
  await addChore({ anchor, rule: buildRule({ frequency: 'daily', count: 2 }) });
  await plan.toggleDone('Chore');
  await plan.toggleDone('Chore', { date: '2027-01-14' });
  expect(await plan.readEntries()).toHaveLength(2);
  expect(await readOpenDates()).toEqual([]);
});

test('a repeat without a date is due on its first occurrence', async () => {
  await addChore({ date: null, rule: buildRule({ frequency: 'weekly', weekdays: [0] }) });
  expect(await readOpenDates()).toEqual(['2027-01-18']);
});

test('undo removes the next occurrence', async () => {
  await addChore({}, ['Sort']);
  await account.transact((await plan.toggleDone('Chore')).undoOperations);
  expect(await readOpenDates()).toEqual([WEDNESDAY]);
});

test('ticking again after an untick brings one next occurrence with its steps', async () => {
  await addChore({}, ['Sort']);
  for (let toggleCount = 0; toggleCount < 3; toggleCount += 1) await plan.toggleDone('Chore', { index: 0 });
  expect(await plan.readOpenEntries()).toMatchObject([
    { deadline: { date: '2027-01-20' }, steps: [{ title: 'Sort' }] },
  ]);
});

test('unticking keeps a next occurrence whose notes were edited', async () => {
  await addChore();
  await plan.toggleDone('Chore');
  await editChore({ notes: 'Glass too' });
  await plan.toggleDone('Chore', { index: 0 });
  expect(await readOpenDates()).toEqual([WEDNESDAY, '2027-01-20']);
});

test('a repeat from completion is described by its interval', () => {
  const repeat = {
    rule: buildRule({ frequency: 'daily', interval: 3 }),
    startDate: WEDNESDAY,
    anchor: 'completion',
  };
  expect(describeRepeat(repeat, String)).toBe("3 days after it's done");
});
