import { transactionEntity } from '@all-one/domain/money';
import { deleteRecord, MAX_OPERATIONS_PER_TRANSACTION } from '@all-one/sync';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMemoryAccount } from '../../../../../test/support/memory-account.ts';
import { buildPounds, buildSpending } from '../../../../../test/support/money-records.ts';
import { SnackbarController } from './snackbar-controller.ts';

let account, controller, records;

beforeEach(async () => {
  vi.useFakeTimers();
  account = await createMemoryAccount();
  controller = new SnackbarController(account.store);
  records = [buildSpending(account.context), buildSpending(account.context)];
  await account.transact(records);
});
afterEach(() => vi.useRealTimers());

const deleteWithUndo = (record) =>
  controller.deleteWithUndo([deleteRecord(transactionEntity, record)], 'Transaction deleted');

async function undoAndCountRows() {
  controller.undoDeletes();
  await vi.runAllTimersAsync();
  return account.readAll(transactionEntity).length;
}

test.each([
  { elapsedMs: 4999, expectedCount: 2 },
  { elapsedMs: 5000, expectedCount: 1 },
])('undo after $elapsedMs ms leaves $expectedCount of two rows', async ({ elapsedMs, expectedCount }) => {
  deleteWithUndo(records[0]);
  await vi.advanceTimersByTimeAsync(elapsedMs);
  expect(await undoAndCountRows()).toBe(expectedCount);
});

test('deletes in quick succession share one snackbar', () => {
  records.forEach(deleteWithUndo);
  expect(controller.state.getState().undoText).toBe('2 deleted');
});

test('a second delete restarts the period, and undo restores both', async () => {
  for (const record of records) {
    deleteWithUndo(record);
    await vi.advanceTimersByTimeAsync(4000);
  }
  expect(await undoAndCountRows()).toBe(2);
});

test('a failed write is reported', async () => {
  expect(await controller.transact([buildSpending(account.context, { amount: buildPounds(0) })])).toBe(false);
  expect(controller.state.getState().message.text).toContain("wasn't saved");
});

test('many rejections with one cause make one message', () => {
  controller.showRejections([{ reason: 'forbidden' }, { reason: 'forbidden' }]);
  expect(controller.state.getState().message.text).toBe("A change wasn't saved: you no longer have access.");
});

const buildOversizedBatch = () =>
  Array.from({ length: MAX_OPERATIONS_PER_TRANSACTION + 1 }, () => buildSpending(account.context));

test('more operations than a transaction holds are stored in chunks', async () => {
  const batch = buildOversizedBatch();
  await controller.transactInChunks(batch);
  expect(account.readAll(transactionEntity)).toHaveLength(records.length + batch.length);
});

test('a failed chunk stops the later ones', async () => {
  const invalidSpending = buildSpending(account.context, { amount: buildPounds(0) });
  expect(await controller.transactInChunks([invalidSpending, ...buildOversizedBatch()])).toBe(false);
  expect(account.readAll(transactionEntity)).toHaveLength(records.length);
});

test('one undo restores a delete of more rows than a transaction holds', async () => {
  const batch = buildOversizedBatch();
  await controller.transactInChunks(batch);
  controller.deleteWithUndo(
    batch.map((record) => deleteRecord(transactionEntity, record)),
    'Cleared',
  );
  await vi.advanceTimersByTimeAsync(0);
  expect(account.readAll(transactionEntity)).toHaveLength(records.length);
  expect(await undoAndCountRows()).toBe(records.length + batch.length);
});
