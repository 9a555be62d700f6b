import { generateId } from '../ids.ts';
import { MAX_TRANSACTION_LENGTH, MAX_TRANSACTIONS_PER_REQUEST } from '../limits.ts';
import type { Transaction } from '../protocol.ts';
import type { DeviceStorage, StorageWrites } from './device-storage.ts';

const STATE_KEY = 'outbox';
const QUEUED_PREFIX = 'queued/';
const DEFERRED_PREFIX = 'deferred/';

/** A transaction that has no number yet. */
export interface DraftTransaction extends Omit<Transaction, 'number'> {
  /** For a deferred transaction, the tab that will commit or cancel it. */
  readonly deferringTabId?: string;
}

interface OutboxState {
  readonly id: string;
  readonly lastNumber: number;
}

function getQueuedKey({ number }: Transaction): string {
  return QUEUED_PREFIX + String(number).padStart(12, '0');
}

/**
 * The transactions that the server has not confirmed: a numbered queue and, outside it, deferred
 * ones. Each mutator updates memory and adds what must be persisted to `writes`.
 */
export class Outbox {
  private state: OutboxState = { id: generateId(), lastNumber: 0 };
  private queue: Transaction[] = [];
  private deferredById = new Map<string, DraftTransaction>();

  get id(): string {
    return this.state.id;
  }

  get queuedCount(): number {
    return this.queue.length;
  }

  async reloadEntries(storage: DeviceStorage): Promise<void> {
    const [stateJson] = await storage.readValues([STATE_KEY]);
    const queue = (await storage.scanValues(QUEUED_PREFIX)).map((json) => JSON.parse(json) as Transaction);
    const deferred = (await storage.scanValues(DEFERRED_PREFIX)).map(
      (json) => JSON.parse(json) as DraftTransaction,
    );
    this.state = stateJson ? (JSON.parse(stateJson) as OutboxState) : { id: generateId(), lastNumber: 0 };
    this.queue = queue;
    this.deferredById = new Map(deferred.map((draft) => [draft.id, draft]));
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
    for (const transaction of this.queue) {
      if (transaction.number <= afterNumber) continue;
      totalLength += JSON.stringify(transaction).length;
      const isFull = batch.length === MAX_TRANSACTIONS_PER_REQUEST || totalLength > MAX_TRANSACTION_LENGTH;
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
