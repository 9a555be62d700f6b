import { groupBy } from '../collections.ts';
import type { RecoveryNotice } from '../data-store.ts';
import { generateId } from '../ids.ts';
import type { Operation } from '../protocol.ts';
import type { StoredRecord } from '../record.ts';
import type { Schema } from '../schema.ts';
import { fetchWorkingSet, hasVariableWorkingSet } from '../working-set.ts';
import {
  DamagedStorageError,
  StorageError,
  type DeviceStorage,
  type StorageWrites,
} from './device-storage.ts';
import {
  EMPTY_METADATA,
  METADATA_KEY,
  readMetadata,
  STORE_FORMAT_VERSION,
  type Metadata,
} from './metadata.ts';
import { Outbox } from './outbox.ts';
import { keepPreviousCopies } from './previous-copy.ts';
import { Replica, type PageSelector } from './replica.ts';
import type { TabCoordinator } from './tab-coordinator.ts';

type PageLoader = (selectors: readonly PageSelector[]) => Promise<void>;

interface DatabaseListener {
  /** Runs after memory has been replaced from storage, or reset. */
  readonly onReload: () => void;
  readonly onDamage: () => void;
}

/** The durable state of one device, and the lock under which each tab keeps its memory equal to it. */
export class DeviceDatabase {
  readonly storage: DeviceStorage;
  readonly replica: Replica;
  readonly outbox = new Outbox();
  download = EMPTY_METADATA.download;
  recovery = EMPTY_METADATA.recovery;

  private readonly schema: Schema;
  private readonly tabs: TabCoordinator;
  private readonly listener: DatabaseListener;
  /** Undefined while memory may differ from storage. */
  private revision: string | undefined;

  constructor(schema: Schema, storage: DeviceStorage, tabs: TabCoordinator, listener: DatabaseListener) {
    this.replica = new Replica(schema, storage);
    this.schema = schema;
    this.storage = storage;
    this.tabs = tabs;
    this.listener = listener;
  }

  /** Runs `task` under the storage lock, after reloading whatever another tab has written. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.tabs.runExclusive(async () => {
      await this.reloadIfStale();
      try {
        return await task();
      } catch (error) {
        // A failed reset leaves memory empty and storage as it was.
        await this.reloadIfStale();
        if (error instanceof DamagedStorageError) await this.markDamaged();
        throw error;
      }
    });
  }

  refreshMemory(): Promise<void> {
    return this.tabs.runExclusive(() => this.reloadIfStale());
  }

  /**
   * Call under the lock, once memory reflects `writes`. On failure memory is reset to storage, after
   * `rollBack` has undone what must not be shown even if storage cannot be read either.
   */
  async persistWrites(writes: StorageWrites, rollBack?: () => void): Promise<void> {
    try {
      await this.commitWrites('writeValues', writes);
    } catch (error) {
      rollBack?.();
      if (error instanceof DamagedStorageError) await this.resetReplica('storage-repaired');
      else await this.reloadIfStale();
      throw new StorageError('Write to the device store failed', error);
    }
  }

  /** Call under the lock. Keeps only the outbox, previous copies and `writes`; a fresh download follows. */
  async resetReplica(notice: RecoveryNotice, writes: StorageWrites = new Map()): Promise<void> {
    await keepPreviousCopies(this.storage, writes);
    this.outbox.writeAllEntries(writes);
    this.replica.clearPages();
    this.download = EMPTY_METADATA.download;
    this.recovery = { isDamaged: false, notices: [...new Set([...this.recovery.notices, notice])] };
    await this.commitWrites('replaceValues', writes);
    this.listener.onReload();
  }

  isLoaded(selector: PageSelector): boolean {
    return this.replica.findPages(selector).every((page) => page.records);
  }

  /** Takes the lock only if a page is missing, so that an edit does not wait for a write in progress. */
  readonly ensureLoaded: PageLoader = async (selectors) => {
    if (selectors.every((selector) => this.isLoaded(selector))) return;
    await this.runExclusive(() => this.loadUnderLock(selectors));
  };

  /** Loads every record that applying `operations` may read. */
  async loadWorkingSet(operations: readonly Operation[], loadPages = this.ensureLoaded): Promise<void> {
    await fetchWorkingSet(this.schema, operations, async (column, keys) => {
      const selectors = [...groupBy(keys, ({ spaceId, entity }) => `${spaceId}/${entity}`).values()].map(
        (group) => ({
          entity: group[0]!.entity,
          spaceId: group[0]!.spaceId,
          filter: { index: column, keys: [...new Set(group.map(({ id }) => id))] },
        }),
      );
      await loadPages(selectors);
      return selectors.flatMap((selector): StoredRecord[] => {
        const ids = new Set<string | null>(selector.filter.keys);
        return this.replica.listRecords(selector).filter((record) => ids.has(record[column]));
      });
    });
  }

  /**
   * Call under the lock before replaying the outbox and `unsavedOperations` on changed records. Pages
   * stay loaded, so an operation with a fixed working set needs no more than it did when it was queued.
   */
  async loadPendingWorkingSet(unsavedOperations: readonly Operation[]): Promise<void> {
    const operations = this.outbox
      .listPending()
      .flatMap((transaction) => transaction.operations.filter(hasVariableWorkingSet));
    await this.loadWorkingSet([...operations, ...unsavedOperations], this.loadUnderLock);
  }

  private readonly loadUnderLock: PageLoader = (selectors) =>
    this.replica.loadPages([...new Set(selectors.flatMap((selector) => this.replica.findPages(selector)))]);

  private async commitWrites(method: 'writeValues' | 'replaceValues', writes: StorageWrites): Promise<void> {
    const metadata: Metadata = {
      formatVersion: STORE_FORMAT_VERSION,
      revision: generateId(),
      pageCount: this.replica.pageCount,
      outboxEntryCount: this.outbox.entryCount,
      download: this.download,
      recovery: this.recovery,
    };
    this.revision = undefined;
    await this.storage[method](writes.set(METADATA_KEY, JSON.stringify(metadata)));
    this.revision = metadata.revision;
    this.tabs.broadcastMessage({ type: 'storage-changed' });
  }

  /** The mark is stored, so that the tab that syncs learns of it. */
  private async markDamaged(): Promise<void> {
    if (this.recovery.isDamaged) return;
    this.recovery = { ...this.recovery, isDamaged: true };
    await this.persistWrites(new Map());
    this.listener.onDamage();
  }

  private async reloadIfStale(): Promise<void> {
    if (this.revision !== undefined && !this.tabs.isStorageShared) return;
    const metadata = await readMetadata(this.storage);
    if (!metadata) return this.recoverWithoutMetadata();
    if (metadata.revision === this.revision) return;

    const hasOutboxState = await this.outbox.reloadEntries(this.storage);
    this.recovery = metadata.recovery;
    if (this.outbox.entryCount < metadata.outboxEntryCount) return this.resetReplica('edits-lost');
    if (!hasOutboxState || !(await this.reloadReplica(metadata)))
      return this.resetReplica('storage-repaired');
    this.revision = metadata.revision;
    this.listener.onReload();
  }

  /** A file that is damaged while the app runs may yield less of the outbox than memory still has. */
  private async recoverWithoutMetadata(): Promise<void> {
    const isMemoryComplete = this.revision !== undefined;
    const entryCountInMemory = this.outbox.entryCount;
    const rollBack = this.outbox.createSavepoint();
    await this.outbox.reloadEntries(this.storage);
    if (this.outbox.entryCount < entryCountInMemory) rollBack();
    await this.resetReplica(isMemoryComplete ? 'storage-repaired' : 'edits-lost');
  }

  /** Returns false if damage leaves no consistent view to show. */
  private async reloadReplica({ pageCount, download }: Metadata): Promise<boolean> {
    try {
      await this.replica.reloadHeaders(pageCount);
      this.download = download;
      const operations = this.outbox.listPending().flatMap((transaction) => transaction.operations);
      await this.loadWorkingSet(operations, this.loadUnderLock);
      return true;
    } catch (error) {
      if (error instanceof DamagedStorageError) return false;
      throw error;
    }
  }
}
