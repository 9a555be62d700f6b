import { type } from 'arktype';
import { generateId } from '../ids.ts';
import { MAX_RECORDS_PER_RESPONSE, MAX_TRANSACTION_LENGTH, MAX_TRANSACTIONS_PER_REQUEST } from '../limits.ts';
import { memoizeOnce } from '../memoize.ts';
import { operationType, transactionHeaderType, type Transaction } from '../protocol.ts';
import type { DeviceStorage, StorageWrites } from './device-storage.ts';
import { salvageValues } from './stored-values.ts';

const STATE_KEY = 'outbox';
const QUEUED_PREFIX = 'queued/';
const DEFERRED_PREFIX = 'deferred/';

/** A transaction that has no number yet. */
export interface DraftTransaction extends Omit<Transaction, 'number'> {
  /** For a deferred transaction, the tab that will commit or cancel it. */
  readonly deferringTabId?: string;
}

const stateType = type({ id: 'string', lastNumber: 'number' });
const getQueuedType = memoizeOnce(() => transactionHeaderType.merge({ operations: operationType.array() }));
const getDeferredType = memoizeOnce(() => getQueuedType().omit('number').merge({ deferringTabId: 'string' }));

function createState(): typeof stateType.infer {
  return { id: generateId(), lastNumber: 0 };
}

function getQueuedKey({ number }: Transaction): string {
  return QUEUED_PREFIX + String(number).padStart(12, '0');
}

/**
 * The transactions that the server has not confirmed: a numbered queue and, outside it, deferred
 * ones. Each mutator updates memory and adds what must be persisted to `writes`.
 */
export class Outbox {
  private state = createState();
  private queue: Transaction[] = [];
  private deferredById = new Map<string, DraftTransaction>();

  get id(): string {
    return this.state.id;
  }

  get lastNumber(): number {
    return this.state.lastNumber;
  }

  get entryCount(): number {
    return this.queue.length + this.deferredById.size;
  }

  get queuedCount(): number {
    return this.queue.length;
  }

  /** Skips damaged entries, which the caller notices by `entryCount`. Returns false if the state is lost. */
  async reloadEntries(storage: DeviceStorage): Promise<boolean> {
    const [state] = await salvageValues(storage, STATE_KEY, stateType.allows);
    const queue = await salvageValues(storage, QUEUED_PREFIX, (value) => getQueuedType().allows(value));
    const deferred = await salvageValues(storage, DEFERRED_PREFIX, (value) =>
      getDeferredType().allows(value),
    );
    this.state = state ?? { ...createState(), lastNumber: queue.at(-1)?.number ?? 0 };
    this.queue = queue;
    this.deferredById = new Map(deferred.map((draft) => [draft.id, draft]));
    return state !== undefined || queue.length === 0;
  }

  listDeferred(): DraftTransaction[] {
    return [...this.deferredById.values()];
  }

  listPending(): DraftTransaction[] {
    return [...this.queue, ...this.listDeferred()];
  }

  /** Returns as many transactions numbered above `afterNumber` as one request holds. */
  getBatch(afterNumber: number): Transaction[] {
    const batch: Transaction[] = [];
    let totalLength = 0;
    let operationCount = 0;
    for (const transaction of this.queue) {
      if (transaction.number <= afterNumber) continue;
      totalLength += JSON.stringify(transaction).length;
      operationCount += transaction.operations.length;
      const isFull =
        batch.length === MAX_TRANSACTIONS_PER_REQUEST ||
        totalLength > MAX_TRANSACTION_LENGTH ||
        // If a batch's records came back in two pages, the first would make the view replay the whole queue.
        operationCount >= MAX_RECORDS_PER_RESPONSE;
      if (isFull && batch.length > 0) break;
      batch.push(transaction);
    }
    return batch;
  }

  hasTransactionAfter(number: number): boolean {
    return (this.queue.at(-1)?.number ?? 0) > number;
  }

  addDraft(draft: DraftTransaction, writes: StorageWrites): void {
    if (draft.deferringTabId === undefined) return this.enqueueDraft(draft, writes);
    this.deferredById.set(draft.id, draft);
    writes.set(DEFERRED_PREFIX + draft.id, JSON.stringify(draft));
  }

  commitDeferred(id: string, writes: StorageWrites): void {
    const draft = this.deferredById.get(id);
    if (!draft) return;
    this.removeDeferred(id, writes);
    this.enqueueDraft(draft, writes);
  }

  removeDeferred(id: string, writes: StorageWrites): void {
    if (this.deferredById.delete(id)) writes.set(DEFERRED_PREFIX + id, null);
  }

  removeQueued(shouldRemove: (transaction: Transaction) => boolean, writes: StorageWrites): void {
    for (const transaction of this.queue.filter(shouldRemove)) writes.set(getQueuedKey(transaction), null);
    this.queue = this.queue.filter((transaction) => !shouldRemove(transaction));
  }

  /** Continues under a new id, numbered from 1, because the server cannot follow the present numbering. */
  renumberQueue(writes: StorageWrites): void {
    const { queue } = this;
    this.removeQueued(() => true, writes);
    this.state = createState();
    writes.set(STATE_KEY, JSON.stringify(this.state));
    for (const transaction of queue) this.enqueueDraft(transaction, writes);
  }

  /** Adds the whole outbox to `writes`, for a store that is being rebuilt. */
  writeAllEntries(writes: StorageWrites): void {
    writes.set(STATE_KEY, JSON.stringify(this.state));
    for (const transaction of this.queue) writes.set(getQueuedKey(transaction), JSON.stringify(transaction));
    for (const draft of this.listDeferred()) this.addDraft(draft, writes);
  }

  /** Returns a function that puts memory back as it is now. */
  createSavepoint(): () => void {
    const { state } = this;
    const queue = [...this.queue];
    const deferredById = new Map(this.deferredById);
    return () => {
      this.state = state;
      this.queue = queue;
      this.deferredById = deferredById;
    };
  }

  private enqueueDraft(
    { id, editedAt, minStamp, operations }: DraftTransaction,
    writes: StorageWrites,
  ): void {
    this.state = { id: this.state.id, lastNumber: this.state.lastNumber + 1 };
    const transaction = { id, number: this.state.lastNumber, editedAt, minStamp, operations };
    this.queue.push(transaction);
    writes
      .set(getQueuedKey(transaction), JSON.stringify(transaction))
      .set(STATE_KEY, JSON.stringify(this.state));
  }
}
