import { dequal } from 'dequal/lite';
import { createNanoEvents } from 'nanoevents';
import type {
  ConnectionState,
  DataStore,
  DeferredTransaction,
  LiveQuery,
  Observable,
  Recovery,
  SyncStatus,
  Unsubscribe,
} from '../data-store.ts';
import type { DeletedRecord } from '../deleted-query.ts';
import type { Entity, Row } from '../entity.ts';
import type { Operation, Rejection } from '../protocol.ts';
import type { Query } from '../query.ts';
import { SyncExchange } from './exchange.ts';
import { LocalStore, type LocalStoreOptions } from './local-store.ts';
import { dismissNotice, exportPreviousCopy } from './recovery.ts';
import { SyncLoop } from './sync-loop.ts';
import type { TabMessage } from './tab-coordinator.ts';
import type { SyncTransport } from './transport.ts';

export interface SyncClientOptions extends LocalStoreOptions {
  readonly transport: SyncTransport;
}

interface SyncClientEvents {
  status: () => void;
  storeChanged: () => void;
  rejections: (rejections: readonly Rejection[]) => void;
}

/** The real `DataStore`: a durable local store in every tab, synced by whichever tab is the leader. */
export class SyncClient implements DataStore {
  readonly status: Observable<SyncStatus> = {
    getSnapshot: () => this.currentStatus,
    subscribe: (listener) => this.events.on('status', listener),
  };

  readonly recovery: Recovery = {
    notices: {
      getSnapshot: () => this.store.database.recovery.notices,
      subscribe: (listener) => this.events.on('storeChanged', listener),
    },
    exportPreviousCopy: () => exportPreviousCopy(this.store),
    dismissNotice: async (notice) => {
      await dismissNotice(this.store, notice);
      this.events.emit('storeChanged');
    },
  };

  private readonly options: SyncClientOptions;
  private readonly store: LocalStore;
  private readonly events = createNanoEvents<SyncClientEvents>();
  private currentStatus: SyncStatus = { connection: 'connecting', pendingCount: 0, isInitialized: false };
  /** Those that came while no screen was listening, as in a background sync. */
  private readonly unreportedRejections: Rejection[] = [];
  /** Defined only in the leader. */
  private loop: SyncLoop | undefined;

  static async open(options: SyncClientOptions): Promise<SyncClient> {
    const client = new SyncClient(options);
    options.tabs.subscribeToMessages((message) => client.handleMessage(message));
    try {
      await client.store.database.refreshMemory();
    } catch (error) {
      await client.close();
      throw error;
    }
    options.tabs.requestLeadership(() => client.startSyncing());
    // Makes an existing leader report its connection state to this tab.
    options.tabs.broadcastMessage({ type: 'reconnect-requested' });
    return client;
  }

  private constructor(options: SyncClientOptions) {
    this.options = options;
    this.store = new LocalStore(options, () => {
      this.updateStatus(this.currentStatus.connection);
      this.events.emit('storeChanged');
      this.loop?.flushOutbox();
    });
  }

  query<E extends Entity>(query: Query<E>): LiveQuery<E> {
    return this.store.view.queries.createLiveQuery(query);
  }

  scanRows<E extends Entity>(query: Query<E>): Promise<Iterable<Row<E>>> {
    return this.store.view.queries.scanRows(query);
  }

  queryDeleted(entities: readonly Entity[]): Observable<readonly DeletedRecord[] | undefined> {
    const { userId, getTime } = this.options;
    return this.store.view.queries.createDeletedQuery({ entities, userId, getTime });
  }

  transact(operations: readonly Operation[]): Promise<void> {
    return this.store.transact(operations);
  }

  transactDeferred(operations: readonly Operation[]): Promise<DeferredTransaction> {
    return this.store.transactDeferred(operations);
  }

  subscribeToRejections(listener: (rejections: readonly Rejection[]) => void): Unsubscribe {
    if (this.unreportedRejections.length > 0) listener(this.unreportedRejections.splice(0));
    return this.events.on('rejections', listener);
  }

  /** Call when the network, the token or the app's foreground state has changed. */
  reconnect(): void {
    const { loop } = this;
    if (!loop) return this.options.tabs.broadcastMessage({ type: 'reconnect-requested' });
    loop.restartExchange();
    this.options.transport.connect(() => loop.requestExchange());
  }

  /** Reconnects and, in the leader, resolves once the device has caught up or an exchange has failed. */
  async syncNow(): Promise<void> {
    this.reconnect();
    await this.loop?.waitUntilIdle();
  }

  /** With `erase`, also deletes the device's copy, unsent transactions included. */
  async close({ erase = false } = {}): Promise<void> {
    const { tabs, transport, storage } = this.options;
    const { loop } = this;
    this.loop = undefined;
    transport.disconnect();
    // Leadership is kept until the loop has stopped, so that two tabs never sync at once.
    if (loop) await loop.stop();
    tabs.close();
    await tabs.runExclusive(() => (erase ? storage.destroy() : storage.close()));
  }

  private startSyncing(): void {
    const { transport, getTime } = this.options;
    this.loop = new SyncLoop(new SyncExchange(this.store, transport, getTime), {
      onConnectionState: (connection) => this.publishToAllTabs({ type: 'connection-changed', connection }),
      onRejections: (rejections) => this.publishToAllTabs({ type: 'transactions-rejected', rejections }),
    });
    this.reconnect();
  }

  private publishToAllTabs(message: TabMessage): void {
    this.handleMessage(message);
    this.options.tabs.broadcastMessage(message);
  }

  private handleMessage(message: TabMessage): void {
    switch (message.type) {
      case 'storage-changed':
        this.store.database.refreshMemory().catch(() => this.updateStatus('storage-error'));
        break;
      case 'reconnect-requested':
        if (this.loop) this.reconnect();
        break;
      case 'connection-changed':
        this.updateStatus(message.connection);
        break;
      case 'transactions-rejected':
        if (this.events.events.rejections?.length) this.events.emit('rejections', message.rejections);
        else this.unreportedRejections.push(...message.rejections);
    }
  }

  private updateStatus(connection: ConnectionState): void {
    const { outbox, download, recovery } = this.store.database;
    const status: SyncStatus = {
      connection,
      pendingCount: outbox.queuedCount,
      isInitialized: download.isInitialized,
      ...(recovery.isDamaged && { isDamaged: true }),
    };
    if (dequal(status, this.currentStatus)) return;
    this.currentStatus = status;
    this.events.emit('status');
  }
}
