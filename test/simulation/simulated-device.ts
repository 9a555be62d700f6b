import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { schema } from '@all-one/domain/schema';
import { getOrInsert, readRows, RejectionError, selectAll, serializeKey } from '@all-one/sync';
import { createSingleTabCoordinator, StorageError } from '@all-one/sync/client';
import { SyncExchange } from '../../packages/sync/src/client/exchange.ts';
import { LocalStore } from '../../packages/sync/src/client/local-store.ts';
import { OptimisticView } from '../../packages/sync/src/client/optimistic-view.ts';
import { SimulatedDisk } from './simulated-disk.ts';

class NetworkError extends Error {}

/** The real client without its timers: the simulation decides when each request starts and ends. */
export class SimulatedDevice {
  disk = new SimulatedDisk();
  clockOffsetMs = 0;
  /** The request in flight, as `{ request, response, finished }`. */
  inFlight;
  /** `{ id, commit, cancel }` of the deferred transactions that this process can still settle. */
  undoableTransactions = [];
  cancelledIds = new Set();
  /** Reasons by transaction id. */
  reportedRejections = new Map();
  #storage;
  #exchange;
  #liveQueries;
  #onRequest;

  constructor(name, user, clock, generateId) {
    this.name = name;
    this.user = user;
    this.context = { userId: user.id, generateId, getTime: () => clock.time + this.clockOffsetMs };
  }

  get hasCrashed() {
    return this.#storage.hasCrashed;
  }

  get isSettled() {
    return !this.#exchange.hasWork() && this.store.database.outbox.listPending().length === 0;
  }

  async restart() {
    if (this.#storage) this.#storage.hasCrashed = true;
    await this.finishRequest(undefined);
    this.disk.writeFaults = [];
    this.undoableTransactions = [];
    this.#liveQueries = new Map();
    this.#storage = this.disk.openStorage();
    const { getTime } = this.context;
    const tabs = createSingleTabCoordinator();
    this.store = new LocalStore(
      { schema, userId: this.user.id, storage: this.#storage, tabs, getTime },
      () => {},
    );
    this.#exchange = new SyncExchange(
      this.store,
      { sendRequest: (request) => this.#onRequest(request) },
      getTime,
    );
    await this.store.database.refreshMemory();
  }

  /** Its query stays subscribed until the next restart, so later reads check the incremental updates. */
  readAll(entity) {
    const liveQuery = getOrInsert(this.#liveQueries, entity, () => {
      const created = this.store.view.queries.createLiveQuery(selectAll(entity));
      created.subscribe(() => {});
      return created;
    });
    return readRows({ query: () => liveQuery }, selectAll(entity));
  }

  /** Returns false if the device itself refuses `operations`. */
  async transact(operations, { isDeferred = false } = {}) {
    const previousIds = this.#getStoredIds();
    let deferred;
    try {
      deferred = await (isDeferred
        ? this.store.transactDeferred(operations)
        : this.store.transact(operations));
    } catch (error) {
      if (!this.hasCrashed)
        assert.equal(this.#getStoredIds().size, previousIds.size, 'A failed edit was stored');
      if (error instanceof RejectionError) return false;
      throw error;
    }
    const newIds = [...this.#getStoredIds().difference(previousIds)];
    assert.equal(newIds.length, 1, 'A saved edit was not stored exactly once');
    if (deferred) this.undoableTransactions.push({ ...deferred, id: newIds[0] });
    return true;
  }

  /** Resolves once the request is in flight. */
  async startRequest() {
    const sent = Promise.withResolvers();
    this.#onRequest = (request) => {
      this.inFlight = {
        request: JSON.parse(JSON.stringify(request)),
        response: Promise.withResolvers(),
        finished,
      };
      sent.resolve();
      return this.inFlight.response.promise;
    };
    const finished = this.#exchange.runOnce(new AbortController().signal);
    await Promise.race([sent.promise, finished]);
  }

  /** Ends the request in flight with `body`, or with a network failure if that is undefined. */
  async finishRequest(body) {
    if (!this.inFlight) return;
    const { request, response, finished } = this.inFlight;
    this.inFlight = undefined;
    const previousCursors = this.store.database.download.cursors;
    if (body) response.resolve({ status: 200, body });
    else response.reject(new NetworkError());

    const rejections = await finished.catch((error) => {
      if (!(error instanceof NetworkError || error instanceof StorageError)) throw error;
      // A process that dies just after storing a response never shows that response's toast.
      return this.hasCrashed ? (body?.rejections ?? []) : [];
    });
    const hasNewRecords = !isDeepStrictEqual(this.store.database.download.cursors, previousCursors);
    if (hasNewRecords && !this.hasCrashed) this.#assertViewMatchesReplay();
    for (const { number, reason } of rejections)
      this.reportedRejections.set(request.transactions.find((sent) => sent.number === number).id, reason);
  }

  /** The view skips a replay of the queue where it finds that the result would be the same. */
  #assertViewMatchesReplay() {
    const { database, view } = this.store;
    const replayedView = new OptimisticView(schema, database, this.user.id);
    replayedView.rebaseTransactions(database.outbox.listPending(), undefined);
    // Only the replica's stamps are ever read.
    const omitStamps = ({ stamps, ...record }) => record;
    const [actual, expected] = [view, replayedView].map((source) =>
      Map.groupBy(source.listPendingRecords().map(omitStamps), serializeKey),
    );
    assert.deepEqual(actual, expected, 'The view differs from a replay of the queue');
  }

  #getStoredIds() {
    return this.disk.storedIds.queued.union(this.disk.storedIds.deferred);
  }
}
