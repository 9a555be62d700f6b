import { PROTOCOL_VERSION, syncResponseType, type Rejection, type SyncRequest } from '../protocol.ts';
import type { LocalStore } from './local-store.ts';
import type { SyncTransport } from './transport.ts';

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

  constructor(store: LocalStore, transport: SyncTransport, getTime: () => number) {
    this.store = store;
    this.transport = transport;
    this.getTime = getTime;
  }

  hasWork(): boolean {
    return !this.isCaughtUp || this.store.database.outbox.hasTransactionAfter(this.getHandledNumber());
  }

  /** Returns the rejections in the response, once their transactions are rolled back. */
  async runOnce(signal: AbortSignal): Promise<Rejection[]> {
    await this.store.commitOrphanedTransactions();
    const request = await this.store.database.runExclusive(async () => this.buildRequest());
    const { status, body } = await this.transport.sendRequest(request, { signal, isBulk: !this.isCaughtUp });
    if (status !== 200) throw new HttpStatusError(status);
    if (!syncResponseType.allows(body)) throw new Error('Sync response is malformed');

    const handledNumber = request.transactions.at(-1)?.number ?? this.getHandledNumber();
    await this.store.applyResponse(body, handledNumber);
    this.handled = { outboxId: request.outboxId, number: handledNumber };
    this.isCaughtUp = !body.hasMore;
    return body.rejections;
  }

  private getHandledNumber(): number {
    return this.handled.outboxId === this.store.database.outbox.id ? this.handled.number : 0;
  }

  // Runs under the lock, so that a transaction is never sent before its number is stored.
  private buildRequest(): SyncRequest {
    const { outbox, download } = this.store.database;
    return {
      protocolVersion: PROTOCOL_VERSION,
      outboxId: outbox.id,
      sentAt: this.getTime(),
      transactions: outbox.getBatch(this.getHandledNumber()),
      cursors: download.cursors,
    };
  }
}
