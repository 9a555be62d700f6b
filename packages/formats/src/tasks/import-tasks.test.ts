import { MAX_STEP_COUNT, planItemEntity, planStepEntity } from '@all-one/domain/plan';
import { sortByOrder } from '@all-one/domain/common';
import { beforeEach, expect, test } from 'vitest';
import { createTransferAccount, readFixture } from '../../../../test/support/transfer.ts';

const TODOIST = readFixture('todoist.csv');
const TICKTICK = readFixture('ticktick.csv');
let account;

beforeEach(async () => {
  account = await createTransferAccount();
});

const findItem = (title) => account.readAll(planItemEntity).find((item) => item.title === title);

test('a Todoist task keeps its priority, deadline, description and comments', async () => {
  await account.importFile(TODOIST);
  expect(findItem('Move house')).toMatchObject({
    priority: 1,
    deadline: { date: '2027-03-01' },
    notes: 'Before spring\n\nAsk about parking',
  });
});

test('deeper nesting flattens to one level', async () => {
  await account.importFile(TODOIST);
  const parentId = findItem('Move house').id;
  expect(sortByOrder(account.readAll(planStepEntity))).toMatchObject([
    { parentId, title: 'Pack', deadline: { date: '2027-01-14' } },
    { parentId, title: 'Buy boxes' },
  ]);
});

test('"every!" repeats from completion', async () => {
  await account.importFile(TODOIST);
  expect(findItem('Water plants').repeat).toMatchObject({
    rule: 'FREQ=DAILY;INTERVAL=3',
    anchor: 'completion',
  });
});

test('a date that cannot be read is announced and kept in the notes', async () => {
  const { notices } = await account.importFile(TODOIST);
  expect(notices).toEqual([expect.stringContaining('jeden Montag')]);
  expect(findItem('Bins')).toMatchObject({ deadline: null, notes: 'Due: jeden Montag\n\nSection: Chores' });
});

test('a later export adds only its new subtask', async () => {
  await account.importFile(TODOIST);
  await account.importFile(TODOIST.replace('section,', 'task,Book van,,4,2,,\nsection,'));
  expect([planItemEntity, planStepEntity].map((entity) => account.readAll(entity).length)).toEqual([3, 3]);
});

test('subtasks past the step limit become tasks', async () => {
  const subtasks = Array.from({ length: MAX_STEP_COUNT + 2 }, (_, index) => `task,Step ${index},4,2`);
  await account.importFile(['TYPE,CONTENT,PRIORITY,INDENT', 'task,Project,4,1', ...subtasks].join('\n'));
  expect([planItemEntity, planStepEntity].map((entity) => account.readAll(entity).length)).toEqual([
    3,
    MAX_STEP_COUNT,
  ]);
});

test("TickTick's dates are read in the task's own zone", async () => {
  await account.importFile(TICKTICK);
  expect(findItem('Pay rent').deadline).toEqual({ date: '2027-02-01', time: null });
  expect(findItem('Report').deadline).toEqual({ date: '2027-01-20', time: '17:00' });
});

test('an open task whose subtasks are all done stays open', async () => {
  await account.importFile(TICKTICK);
  expect(account.readAll(planStepEntity)).toEqual([]);
  expect(['Report', 'Outline'].map((title) => findItem(title).completedAt)).toEqual([
    null,
    Date.parse('2026-01-04T09:00:00Z'),
  ]);
});
