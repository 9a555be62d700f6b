import { createRecord } from '@all-one/sync';
import { beforeEach, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { createPlanDriver } from '../../../../test/support/plan-records.ts';
import { deleteEntry, getStepProgress, isDone, planStepEntity } from './index.ts';

const TODAY = '2027-01-13';
let account, plan, time;

beforeEach(async () => {
  time = 1000;
  account = await createMemoryAccount({ getTime: () => time });
  plan = createPlanDriver(account, TODAY);
  await plan.addItem({ title: 'Project', type: 'project' }, ['A', 'B', 'C']);
});

const readProject = () => plan.findEntry('Project');
const readStepStates = async () => (await readProject()).steps.map(isDone);
const removeEntry = async (title) =>
  account.transact(deleteEntry(account.context, await plan.findEntry(title), TODAY));

async function tickSteps(...titles) {
  for (const title of titles) await plan.toggleDone(title);
}

test('two of three steps make 67% and leave the parent open', async () => {
  await tickSteps('A', 'B');
  const project = await readProject();
  expect([getStepProgress(project.steps).percent, isDone(project)]).toEqual([67, false]);
});

test('the last step finishes the parent at that time', async () => {
  await tickSteps('A', 'B');
  time = 2000;
  await tickSteps('C');
  expect((await readProject()).completedAt).toBe(2000);
  expect(await plan.readOpenEntries()).toEqual([]);
});

test('progress reads 100% only when every step is done', () => {
  const steps = Array.from({ length: 250 }, (_, index) => ({ completedAt: index === 0 ? null : 1 }));
  expect(getStepProgress(steps).percent).toBe(99);
});

test('ticking the parent ticks every step', async () => {
  await plan.toggleDone('Project');
  expect(await readStepStates()).toEqual([true, true, true]);
});

test('undoing a parent tick keeps the steps that were done before', async () => {
  await tickSteps('B');
  await account.transact((await plan.toggleDone('Project')).undoOperations);
  expect(await readStepStates()).toEqual([false, true, false]);
  expect((await readProject()).item.completedAt).toBeNull();
});

test('unticking a step reopens the parent', async () => {
  await plan.toggleDone('Project');
  await plan.toggleDone('B');
  expect(await plan.readOpenEntries()).toMatchObject([{ title: 'Project', item: { completedAt: null } }]);
});

test('a new step reopens a finished parent', async () => {
  await plan.toggleDone('Project');
  await plan.addStep('Project', 'D');
  expect(await plan.readOpenEntries()).toMatchObject([{ title: 'Project', item: { completedAt: null } }]);
});

test('deleting the only open step finishes the parent', async () => {
  await tickSteps('A', 'B');
  await removeEntry('C');
  expect((await readProject()).item.completedAt).toBe(1000);
});

test('deleting every step of an open parent leaves it open', async () => {
  for (const title of ['A', 'B', 'C']) await removeEntry(title);
  expect(isDone(await readProject())).toBe(false);
});

test('deleting a parent deletes its steps', async () => {
  await removeEntry('Project');
  expect(account.readAll(planStepEntity)).toEqual([]);
});

test('a step cannot have a step', async () => {
  const parent = await plan.findEntry('A');
  const creation = createRecord(account.context, planStepEntity, { title: 'A1', order: 'a0' }, { parent });
  await expect(account.transact(creation)).rejects.toMatchObject({ reason: 'not-found' });
});

test('a completion range counts a parent when its last step was done', async () => {
  await tickSteps('A', 'B');
  time = 5000;
  await tickSteps('C');
  expect(await plan.readEntries({ from: 0, to: 4999 })).toEqual([]);
  expect(await plan.readEntries({ from: 5000, to: 5000 })).toMatchObject([{ title: 'Project' }]);
});
