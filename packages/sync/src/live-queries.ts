import { getOrInsert, groupBy } from './collections.ts';
import type { LiveQuery, Observable } from './data-store.ts';
import { DeletedQueryResult, type DeletedQuery, type DeletedRecord } from './deleted-query.ts';
import type { Entity, Row } from './entity.ts';
import type { LazyResult } from './lazy-result.ts';
import { QueryResult, type QuerySource } from './query-result.ts';
import type { Query } from './query.ts';
import type { RecordKey } from './record.ts';
import { scanRows } from './scan-rows.ts';

/** Keeps subscribed queries current, and notifies only those whose rows changed. */
export class LiveQueryRegistry {
  private readonly source: QuerySource;
  private readonly subscribedByEntity = new Map<string, Set<QueryResult>>();
  private readonly subscribedToDeleted = new Set<DeletedQueryResult>();
  /** Rises with every change, so that an unsubscribed query can tell that it is stale. */
  private revision = 0;

  constructor(source: QuerySource) {
    this.source = source;
  }

  createLiveQuery<E extends Entity>(query: Query<E>): LiveQuery<E> {
    const subscribed = getOrInsert(this.subscribedByEntity, query.entity.name, () => new Set());
    return this.observeResult(new QueryResult(query, this.source), subscribed) as LiveQuery<E>;
  }

  scanRows<E extends Entity>(query: Query<E>): Promise<Iterable<Row<E>>> {
    return scanRows(this.source, query);
  }

  createDeletedQuery(query: DeletedQuery): Observable<readonly DeletedRecord[] | undefined> {
    return this.observeResult(new DeletedQueryResult(query, this.source), this.subscribedToDeleted);
  }

  /** Call after the records with `keys` were added, changed or removed in the source. */
  publishChanges(keys: readonly RecordKey[]): void {
    const changedResults = [...groupBy(keys, (key) => key.entity)].flatMap(([entity, entityKeys]) =>
      [...(this.subscribedByEntity.get(entity) ?? [])].filter((result) => result.updateRows(entityKeys)),
    );
    this.notifyResults(changedResults);
  }

  /** Call after a change whose keys are unknown, such as the loss of a space. */
  publishReset(): void {
    const results = [...this.subscribedByEntity.values()].flatMap((subscribed) => [...subscribed]);
    this.notifyResults(results.filter((result) => result.evaluateQuery()));
  }

  private observeResult<Item>(
    result: LazyResult<Item>,
    subscribed: Set<LazyResult<Item>>,
  ): Observable<readonly Item[] | undefined> {
    let evaluatedRevision = -1;

    const evaluateIfStale = (): void => {
      if (subscribed.has(result) || evaluatedRevision === this.revision) return;
      evaluatedRevision = this.revision;
      result.evaluateQuery();
    };

    return {
      getSnapshot() {
        evaluateIfStale();
        return result.getItems();
      },
      subscribe(listener) {
        evaluateIfStale();
        subscribed.add(result);
        result.listeners.add(listener);
        return () => {
          result.listeners.delete(listener);
          if (result.listeners.size === 0) subscribed.delete(result);
        };
      },
    };
  }

  // Runs after every result is updated, so that no listener sees half a transaction.
  private notifyResults(results: readonly QueryResult[]): void {
    const deletedResults = [...this.subscribedToDeleted].filter((result) => result.evaluateQuery());
    this.revision += 1;
    for (const result of [...results, ...deletedResults]) result.notifyListeners();
  }
}
