import { createRecord, deleteRecord } from '@all-one/sync';
import { beforeEach, expect, test } from 'vitest';
import { BENCH_PRESS, createFitnessDriver, SQUAT } from '../../../../test/support/fitness-records.ts';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { buildSpending, getPersonalBudget } from '../../../../test/support/money-records.ts';
import { createPlanDriver } from '../../../../test/support/plan-records.ts';
import { addItems } from '../../../../test/support/shopping-records.ts';
import {
  deleteExercise,
  exerciseEntity,
  readBlocks,
  replaceTemplateContent,
  TEMPLATE_CONTENT,
} from '../fitness/index.ts';
import { categoryEntity, summarizeMonth, transactionEntity } from '../money/index.ts';
import { PRESET_RULES } from '../recurrence/index.ts';
import { schema } from '../schema.ts';
import { productEntity, shoppingItemEntity, shoppingListEntity } from '../shopping/index.ts';
import { emptyTrash, listTrashEntries, restoreEntry } from './index.ts';

let account;

beforeEach(async () => {
  account = await createMemoryAccount();
});

const readDeleted = () => account.store.queryDeleted(schema.entities).getSnapshot();

async function restoreOnlyEntry() {
  const entries = listTrashEntries(readDeleted());
  expect(entries).toHaveLength(1);
  await account.transact(restoreEntry(entries[0], readDeleted()));
}

async function deleteInternalRecord() {
  const product = createRecord(account.context, productEntity, { name: 'Milk' });
  await account.transact([product, deleteRecord(productEntity, product)]);
}

test('a list is restored with its items', async () => {
  const { list } = await addItems(account, 'milk, eggs');
  await account.transact(deleteRecord(shoppingListEntity, list));
  await restoreOnlyEntry();
  expect(account.readAll(shoppingItemEntity)).toHaveLength(2);
});

test('a restored category has its transactions again', async () => {
  await account.transact(buildSpending(account.context, { categoryId: 'food' }));
  await account.transact(deleteRecord(categoryEntity, { ...getPersonalBudget(account.context), id: 'food' }));
  await restoreOnlyEntry();
  const records = {
    transactions: account.readAll(transactionEntity),
    categories: account.readAll(categoryEntity),
    limits: [],
  };
  expect(summarizeMonth(records, '2027-01', 'GBP').categories).toMatchObject([
    { category: { id: 'food' }, spend: 500 },
  ]);
});

test('an exercise is restored with those that were merged into it', async () => {
  const squat = createRecord(account.context, exerciseEntity, { name: 'Squat', kind: 'strength' });
  await account.transact([
    squat,
    createRecord(account.context, exerciseEntity, {
      name: 'Squats',
      kind: 'strength',
      mergedIntoId: squat.id,
    }),
  ]);
  await account.transact(deleteExercise(account.readAll(exerciseEntity), squat));
  await restoreOnlyEntry();
  expect(account.readAll(exerciseEntity)).toHaveLength(2);
});

test('internal records are not listed', async () => {
  await deleteInternalRecord();
  expect(readDeleted()).toHaveLength(1);
  expect(listTrashEntries(readDeleted())).toEqual([]);
});

test('the occurrence that an untick removes can be restored', async () => {
  const plan = createPlanDriver(account, '2027-01-13');
  await plan.addItem({ title: 'Chore', rule: PRESET_RULES.weekly });
  await plan.toggleDone('Chore');
  await plan.toggleDone('Chore', { index: 0 });
  expect(await plan.readEntries()).toHaveLength(1);
  expect(listTrashEntries(readDeleted())).toHaveLength(1);
});

test('the exercises that a template update replaces are not listed', async () => {
  const fitness = createFitnessDriver(account);
  const template = await fitness.createTemplate([[SQUAT]]);
  const templateBlocks = await readBlocks(account.store, TEMPLATE_CONTENT, template);
  const workoutBlocks = await fitness.readBlocks(await fitness.logWorkout('2027-01-13', [[BENCH_PRESS]]));
  await account.transact(replaceTemplateContent(account.context, template, templateBlocks, workoutBlocks));
  expect(listTrashEntries(readDeleted())).toEqual([]);
});

test('emptying erases unlisted records too', async () => {
  await deleteInternalRecord();
  for (const operations of emptyTrash(readDeleted())) await account.transact(operations);
  expect(readDeleted()).toEqual([]);
});
