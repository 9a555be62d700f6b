import type { DeletedRecord } from './deleted-query.ts';
import type { Entity, Row } from './entity.ts';
import type { Operation, Rejection } from './protocol.ts';
import type { Query } from './query.ts';

export type Unsubscribe = () => void;

/** A changing value, in the shape that React's `useSyncExternalStore` takes. */
export interface Observable<Value> {
  readonly getSnapshot: () => Value;
  readonly subscribe: (listener: () => void) => Unsubscribe;
}

/**
 * The rows of a query in id order, which is creation order for generated ids, or undefined while
 * they load. Unchanged rows keep their identity. `getSnapshot` throws if loading failed.
 */
export type LiveQuery<E extends Entity = Entity> = Observable<readonly Row<E>[] | undefined>;

/** A stored transaction that is visible on this device but not sent until it is committed. */
export interface DeferredTransaction {
  commit(): Promise<void>;
  cancel(): Promise<void>;
}

export type ConnectionState =
  'connecting' | 'online' | 'offline' | 'unauthorized' | 'outdated' | 'storage-error';

export interface SyncStatus {
  readonly connection: ConnectionState;
  /** Transactions that the server has not confirmed. */
  readonly pendingCount: number;
  /** False until this device has downloaded the account once. */
  readonly isInitialized: boolean;
  /** Part of the device's copy is unreadable. It is replaced as soon as the server answers. */
  readonly isDamaged?: true;
}

/**
 * Why the device has replaced its copy of the data. With `edits-lost`, the damage to its storage
 * may have reached unsent edits.
 */
export type RecoveryNotice = 'server-restored' | 'storage-repaired' | 'edits-lost';

export interface Recovery {
  /** What the user has yet to be told. It survives a restart. */
  readonly notices: Observable<readonly RecoveryNotice[]>;
  /** Returns the JSON text of the records that the device had when it found the server restored. */
  exportPreviousCopy(): Promise<string>;
  /** Dismissing `server-restored` deletes the previous copy. */
  dismissNotice(notice: RecoveryNotice): Promise<void>;
}

/** One user's data. No method waits for the network. */
export interface DataStore {
  readonly status: Observable<SyncStatus>;
  readonly recovery: Recovery;

  query<E extends Entity>(query: Query<E>): LiveQuery<E>;

  /**
   * The rows that `query` has now, in id order, to be iterated once. Each is built on demand, so a
   * caller that reads years of history can give way to input between them.
   */
  scanRows<E extends Entity>(query: Query<E>): Promise<Iterable<Row<E>>>;

  /**
   * The user's own records of `entities` that can be restored, most recently deleted first, or
   * undefined while they load. What was deleted with its parent comes back with it, and is not listed.
   */
  queryDeleted(entities: readonly Entity[]): Observable<readonly DeletedRecord[] | undefined>;

  /**
   * Applies `operations` atomically and resolves once they are stored on the device. On a broken
   * rule (`RejectionError`) or a storage failure it rejects, and nothing has changed.
   */
  transact(operations: readonly Operation[]): Promise<void>;

  /** `transact` with undo. If the app closes before `commit` or `cancel`, its next start commits. */
  transactDeferred(operations: readonly Operation[]): Promise<DeferredTransaction>;

  /** Reports transactions that the server rejected, after they have been rolled back. */
  subscribeToRejections(listener: (rejections: readonly Rejection[]) => void): Unsubscribe;
}

/** Resolves with the current rows of `query`, waiting for them to load. */
export function readRows<E extends Entity>(store: DataStore, query: Query<E>): Promise<readonly Row<E>[]> {
  const liveQuery = store.query(query);
  let unsubscribe: Unsubscribe | undefined;
  return new Promise<readonly Row<E>[]>((resolve, reject) => {
    function settleIfLoaded(): void {
      try {
        const rows = liveQuery.getSnapshot();
        if (rows) resolve(rows);
      } catch (error) {
        reject(error);
      }
    }
    unsubscribe = liveQuery.subscribe(settleIfLoaded);
    settleIfLoaded();
  }).finally(() => unsubscribe?.());
}
