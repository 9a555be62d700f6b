import {
  PROTOCOL_VERSION,
  syncConflictType,
  syncResponseType,
  type Rejection,
  type SyncConflictCode,
  type SyncRequest,
} from '../protocol.ts';
import type { LocalStore } from './local-store.ts';
import { recoverFromDamage, recoverFromServerRestore } from './recovery.ts';
import type { SyncTransport } from './transport.ts';

/** A restored server can cause one conflict of each kind. Past that, the client backs off. */
const MAX_CONSECUTIVE_CONFLICTS = 2;

export class HttpStatusError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`Sync request failed with status ${status}`);
    this.name = 'HttpStatusError';
    this.status = status;
  }
}

/** Performs one request and stores its response. It has no timers, so a simulation can drive it. */
export class SyncExchange {
  private readonly store: LocalStore;
  private readonly transport: SyncTransport;
  private readonly getTime: () => number;
  /** The last transaction known to be handled. In memory only: the server ignores repeats. */
  private handled = { outboxId: '', number: 0 };
  private isCaughtUp = false;
  private conflictCount = 0;

  constructor(store: LocalStore, transport: SyncTransport, getTime: () => number) {
    this.store = store;
    this.transport = transport;
    this.getTime = getTime;
  }

  hasWork(): boolean {
    const { outbox, download, recovery } = this.store.database;
    const needsDownload = !this.isCaughtUp || !download.isInitialized || recovery.isDamaged;
    return needsDownload || outbox.hasTransactionAfter(this.getHandledNumber());
  }

  /** Returns the rejections in the response, once their transactions are rolled back. */
  async runOnce(signal: AbortSignal): Promise<Rejection[]> {
    await this.store.commitOrphanedTransactions();
    const request = await this.store.database.runExclusive(async () => this.buildRequest());
    const isBulk = !this.isCaughtUp || request.epoch === null;
    const { status, body } = await this.transport.sendRequest(request, { signal, isBulk });
    if (status === 409 && syncConflictType.allows(body)) {
      await this.resolveConflict(body.code);
      return [];
    }
    if (status !== 200) throw new HttpStatusError(status);
    if (!syncResponseType.allows(body)) throw new Error('Sync response is malformed');
    this.conflictCount = 0;
    // A damaged copy stays in use until now, when the server has shown that it can replace it.
    if (this.store.database.recovery.isDamaged) {
      await recoverFromDamage(this.store);
      return [];
    }

    const handledNumber = request.transactions.at(-1)?.number ?? this.getHandledNumber();
    if (!(await this.store.applyResponse(request, body, handledNumber))) return [];
    this.handled = { outboxId: request.outboxId, number: handledNumber };
    this.isCaughtUp = !body.hasMore;
    return body.rejections;
  }

  private async resolveConflict(code: SyncConflictCode): Promise<void> {
    this.conflictCount += 1;
    // A restored server has forgotten some of what it handled, so the whole queue is sent again.
    this.handled = { outboxId: '', number: 0 };
    this.isCaughtUp = false;
    await (code === 'EPOCH_CHANGED'
      ? recoverFromServerRestore(this.store, new Date(this.getTime()))
      : this.store.renumberOutbox());
    if (this.conflictCount > MAX_CONSECUTIVE_CONFLICTS) throw new HttpStatusError(409);
  }

  private getHandledNumber(): number {
    return this.handled.outboxId === this.store.database.outbox.id ? this.handled.number : 0;
  }

  // Runs under the lock, so that a transaction is never sent before its number is stored.
  private buildRequest(): SyncRequest {
    const { outbox, download } = this.store.database;
    return {
      protocolVersion: PROTOCOL_VERSION,
      epoch: download.epoch,
      outboxId: outbox.id,
      lastNumber: outbox.lastNumber,
      sentAt: this.getTime(),
      transactions: outbox.getBatch(this.getHandledNumber()),
      cursors: download.cursors,
    };
  }
}
