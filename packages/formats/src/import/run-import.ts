import { lastImportEntity, type LastImport } from '@all-one/domain/imports';
import { createRecord, deleteRecord, editRecord, readRows, selectAll, type RecordRef } from '@all-one/sync';
import { yieldIfDue } from '../time-slices.ts';
import type {
  ImportChange,
  ImportPlan,
  ProgressListener,
  TransferEnvironment,
  Writes,
} from './import-plan.ts';
import { splitInHalf, splitIntoTransactions } from './transaction-size.ts';
import { createUndoSteps } from './undo-log.ts';

/** In operations. Small enough for a phone to apply without a visible stall. */
const BATCH_SIZE = 250;
/** How many operations a network lookup counts as, so that progress is reported as often. */
const LOOKUP_SIZE = 20;

/** No change is split between two batches. */
function* splitIntoBatches(changes: readonly ImportChange[]): Generator<ImportChange[]> {
  let batch: ImportChange[] = [];
  let batchSize = 0;
  for (const change of changes) {
    batch.push(change);
    batchSize += change.resolveWrites ? LOOKUP_SIZE : change.operations.length;
    if (batchSize < BATCH_SIZE) continue;
    yield batch;
    batch = [];
    batchSize = 0;
  }
  if (batch.length > 0) yield batch;
}

/** An item takes several transactions only if it alone exceeds the limits of one. */
async function storeWrites(
  environment: TransferEnvironment,
  lastImport: RecordRef,
  batch: readonly Writes[],
): Promise<void> {
  const undoOperations = batch.flatMap((writes) => writes.undoOperations);
  const transactions = splitIntoTransactions([
    ...createUndoSteps(environment.context, lastImport, undoOperations),
    ...batch.flatMap((writes) => writes.operations),
  ]);
  if (transactions.length > 1 && batch.length > 1) {
    for (const half of splitInHalf(batch)) await storeWrites(environment, lastImport, half);
    return;
  }
  for (const transaction of transactions) await environment.store.transact(transaction);
  await yieldIfDue();
}

/** Stores `plan` in many small transactions, each with the means to undo it. */
export async function runImport(
  environment: TransferEnvironment,
  plan: ImportPlan,
  { fileName, module }: Pick<LastImport, 'fileName' | 'module'>,
  onProgress?: ProgressListener,
): Promise<void> {
  const { store, context, now } = environment;
  const changeCount = plan.changes.length;
  if (plan.options.some(({ value }) => value === null)) throw new Error('plan has an unanswered question');
  if (changeCount === 0) return;

  const previousImports = await readRows(store, selectAll(lastImportEntity));
  const lastImport = createRecord(context, lastImportEntity, {
    fileName,
    module,
    changeCount,
    date: now.date,
  });
  await store.transact([
    ...previousImports.map((row) => deleteRecord(lastImportEntity, row, { purge: true })),
    lastImport,
  ]);
  await storeWrites(environment, lastImport, [plan.setup]);

  let storedCount = 0;
  for (const batch of splitIntoBatches(plan.changes)) {
    await storeWrites(
      environment,
      lastImport,
      await Promise.all(batch.map((change) => change.resolveWrites?.() ?? change)),
    );
    storedCount += batch.length;
    onProgress?.(storedCount / changeCount);
  }
  await store.transact([editRecord(lastImportEntity, lastImport, { isComplete: true })]);
}
