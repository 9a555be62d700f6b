import {
  applyTransaction,
  findPrerequisites,
  generateId,
  LiveQueryRegistry,
  markRevivals,
  parseOperations,
  RecordLayer,
  type DataStore,
  type Observable,
  type Operation,
  type Schema,
  type StampedTransaction,
  type SyncStatus,
} from '@all-one/sync';

const STATUS: SyncStatus = { connection: 'online', pendingCount: 0, isInitialized: true };

function observeConstant<Value>(value: Value): Observable<Value> {
  return { getSnapshot: () => value, subscribe: () => () => {} };
}

/** A `DataStore` for one user with no server and no persistence. */
export function createMemoryStore(schema: Schema, userId: string, getTime = Date.now): DataStore {
  const actor = { userId, isMemberOf: () => false };
  const committed = new RecordLayer();
  const deferredById = new Map<string, StampedTransaction>();
  let view = committed;
  const queries = new LiveQueryRegistry({
    getRecord: (key) => view.getRecord(key),
    findCandidates: () => [
      ...committed.listOwnRecords().filter((record) => !view.hasOwnRecord(record)),
      ...view.listOwnRecords(),
    ],
  });

  function rebuildView(): void {
    view = new RecordLayer(committed);
    for (const transaction of deferredById.values())
      view.putRecords(applyTransaction(schema, view, actor, transaction));
    queries.publishReset();
  }

  function commitDeferred(id: string): void {
    const transaction = deferredById.get(id);
    deferredById.delete(id);
    if (transaction) committed.putRecords(applyTransaction(schema, committed, actor, transaction));
  }

  function prepareTransaction(
    candidates: readonly Operation[],
    { isDeferred = false } = {},
  ): StampedTransaction {
    const transaction = {
      id: generateId(),
      stamp: 0,
      appliedAt: getTime(),
      operations: markRevivals(parseOperations(schema, candidates), view),
    };
    applyTransaction(schema, view, actor, transaction);
    const next = { operations: transaction.operations, isDeferred };
    for (const { id } of findPrerequisites(next, [...deferredById.values()], view)) commitDeferred(id);
    return transaction;
  }

  return {
    status: observeConstant(STATUS),
    recovery: {
      notices: observeConstant([]),
      exportPreviousCopy: () => Promise.reject(new Error('In-memory store has no previous copy')),
      async dismissNotice() {},
    },
    subscribeToRejections: () => () => {},
    query: (query) => queries.createLiveQuery(query),
    scanRows: (query) => queries.scanRows(query),
    queryDeleted: (entities) => queries.createDeletedQuery({ entities, userId, getTime }),
    async transact(operations) {
      committed.putRecords(applyTransaction(schema, committed, actor, prepareTransaction(operations)));
      rebuildView();
    },
    async transactDeferred(operations) {
      const transaction = prepareTransaction(operations, { isDeferred: true });
      deferredById.set(transaction.id, transaction);
      rebuildView();
      return {
        async commit() {
          commitDeferred(transaction.id);
          rebuildView();
        },
        async cancel() {
          deferredById.delete(transaction.id);
          rebuildView();
        },
      };
    },
  };
}
