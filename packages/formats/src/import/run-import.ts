import { schema } from '@all-one/domain/schema';
import {
  MAX_OPERATIONS_PER_TRANSACTION,
  MAX_TRANSACTION_LENGTH,
  readRows,
  selectChildren,
  splitIntoChunks,
  type DataStore,
  type Operation,
} from '@all-one/sync';
import { yieldIfDue } from '../time-slices.ts';
import type { ImportChange, ImportPlan, Writes } from './import-plan.ts';

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Small enough for a phone to apply without a visible stall. */
const BATCH_SIZE = 250;
/** How many operations a network lookup counts as, so that progress is reported as often. */
const LOOKUP_SIZE = 20;

/** No change is split between two batches. */
function splitIntoBatches(changes: readonly ImportChange[]): ImportChange[][] {
  const batches: ImportChange[][] = [];
  let batchSize = Infinity;
  for (const change of changes) {
    const changeSize = change.resolveWrites ? LOOKUP_SIZE : change.operations.length;
    if (batchSize + changeSize > BATCH_SIZE) {
      batches.push([]);
      batchSize = 0;
    }
    batches.at(-1)!.push(change);
    batchSize += changeSize;
  }
  return batches;
}

/** Uses one transaction, unless `operations` exceed its limits. */
async function storeOperations(store: DataStore, operations: readonly Operation[]): Promise<void> {
  const isWithinLimits =
    operations.length <= MAX_OPERATIONS_PER_TRANSACTION &&
    JSON.stringify(operations).length < MAX_TRANSACTION_LENGTH * 0.9;
  await yieldIfDue();
  if (isWithinLimits || operations.length === 1) return store.transact(operations);
  for (const half of splitIntoChunks(operations, Math.ceil(operations.length / 2)))
    await storeOperations(store, half);
}

async function hasChildren(store: DataStore, parent: Operation): Promise<boolean> {
  const childEntities = schema.listChildEntities(parent.entity);
  const children = await Promise.all(
    childEntities.map((entity) => readRows(store, selectChildren(entity, parent))),
  );
  return children.some((rows) => rows.length > 0);
}

/** Stores a plan in many small transactions, and can undo as much of it as was stored. */
export class ImportRun {
  private readonly store: DataStore;
  private readonly plan: ImportPlan;
  private readonly storedWrites: Writes[] = [];

  constructor(store: DataStore, plan: ImportPlan) {
    if (plan.options.some(({ value }) => value === null)) throw new Error('plan has an unanswered question');
    this.store = store;
    this.plan = plan;
  }

  async storeChanges(onProgress?: ProgressListener): Promise<void> {
    const { setup, changes } = this.plan;
    if (changes.length === 0) return;
    await storeOperations(this.store, setup.operations);
    for (const batch of splitIntoBatches(changes)) {
      const writes = await Promise.all(batch.map((change) => change.resolveWrites?.() ?? change));
      await storeOperations(
        this.store,
        writes.flatMap(({ operations }) => operations),
      );
      this.storedWrites.push(...writes);
      onProgress?.(this.storedWrites.length / changes.length);
    }
  }

  async undoChanges(onProgress?: ProgressListener): Promise<void> {
    const operations = [...this.storedWrites].reverse().flatMap(({ undoOperations }) => undoOperations);
    const allOperations = [...operations, ...this.plan.setup.undoOperations];
    const isSpaceDeletion = ({ type, entity }: Operation): boolean =>
      type === 'delete' && schema.findEntity(entity)!.shareable;

    const batches = splitIntoChunks(
      allOperations.filter((operation) => !isSpaceDeletion(operation)),
      BATCH_SIZE,
    );
    for (const [index, batch] of batches.entries()) {
      await storeOperations(this.store, batch);
      onProgress?.((index + 1) / batches.length);
    }
    // A calendar or list stays if the user has added to it or shared it since the import.
    for (const deletion of allOperations.filter(isSpaceDeletion)) {
      if (!(await hasChildren(this.store, deletion))) await this.store.transact([deletion]);
    }
  }
}
