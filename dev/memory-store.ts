import {
  applyTransaction,
  generateId,
  LiveQueryRegistry,
  markRevivals,
  parseOperations,
  RecordLayer,
  type DataStore,
  type Operation,
  type Schema,
  type StampedTransaction,
  type SyncStatus,
} from '@all-one/sync';

const STATUS: SyncStatus = { connection: 'online', pendingCount: 0, isInitialized: true };

/** A `DataStore` for one user with no server and no persistence. */
export function createMemoryStore(schema: Schema, userId: string): DataStore {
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

  function prepareTransaction(candidates: readonly Operation[]): StampedTransaction {
    const transaction = {
      id: generateId(),
      stamp: 0,
      operations: markRevivals(parseOperations(schema, candidates), view),
    };
    applyTransaction(schema, view, actor, transaction);
    for (const operation of transaction.operations) {
      if ('revive' in operation) commitDeferred(view.getRecord(operation)?.deletionMark ?? '');
    }
    return transaction;
  }

  return {
    status: { getSnapshot: () => STATUS, subscribe: () => () => {} },
    subscribeToRejections: () => () => {},
    query: (query) => queries.createLiveQuery(query),
    async transact(operations) {
      committed.putRecords(applyTransaction(schema, committed, actor, prepareTransaction(operations)));
      rebuildView();
    },
    async transactDeferred(operations) {
      const transaction = prepareTransaction(operations);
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
