import { groupBy } from '../collections.ts';
import { generateId } from '../ids.ts';
import type { Operation } from '../protocol.ts';
import type { StoredRecord } from '../record.ts';
import type { Schema } from '../schema.ts';
import { fetchWorkingSet } from '../working-set.ts';
import { StorageError, type DeviceStorage, type StorageWrites } from './device-storage.ts';
import { Outbox } from './outbox.ts';
import { Replica, type PageSelector } from './replica.ts';
import type { TabCoordinator } from './tab-coordinator.ts';

/** Raise with a migration when the layout of the stored values changes. */
const STORE_FORMAT_VERSION = 1;
const METADATA_KEY = 'metadata';

export interface DownloadState {
  /** The version reached in each accessible space. */
  readonly cursors: Readonly<Record<string, number>>;
  readonly isInitialized: boolean;
}

interface Metadata {
  readonly formatVersion: number;
  /** Changes with every write, so that a tab can tell that its memory is stale. */
  readonly revision: string;
  readonly download: DownloadState;
}

const EMPTY_METADATA: Metadata = {
  formatVersion: STORE_FORMAT_VERSION,
  revision: '',
  download: { cursors: {}, isInitialized: false },
};

type PageLoader = (selectors: readonly PageSelector[]) => Promise<void>;

/** The durable state of one device, and the lock under which each tab keeps its memory equal to it. */
export class DeviceDatabase {
  readonly replica: Replica;
  readonly outbox = new Outbox();
  download = EMPTY_METADATA.download;

  private readonly schema: Schema;
  private readonly storage: DeviceStorage;
  private readonly tabs: TabCoordinator;
  private readonly onReload: () => void;
  /** Undefined while memory may differ from storage. */
  private revision: string | undefined;

  constructor(schema: Schema, storage: DeviceStorage, tabs: TabCoordinator, onReload: () => void) {
    this.replica = new Replica(schema, storage);
    this.schema = schema;
    this.storage = storage;
    this.tabs = tabs;
    this.onReload = onReload;
  }

  /** Runs `task` under the storage lock, after reloading whatever another tab has written. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.tabs.runExclusive(async () => {
      await this.reloadIfStale();
      return task();
    });
  }

  refreshMemory(): Promise<void> {
    return this.tabs.runExclusive(() => this.reloadIfStale());
  }

  /** Call under the lock, once memory reflects `writes`. On failure, memory is reset to storage. */
  async persistWrites(writes: StorageWrites): Promise<void> {
    const metadata: Metadata = {
      formatVersion: STORE_FORMAT_VERSION,
      revision: generateId(),
      download: this.download,
    };
    this.revision = undefined;
    try {
      await this.storage.writeValues(writes.set(METADATA_KEY, JSON.stringify(metadata)));
    } catch (error) {
      await this.reloadIfStale();
      throw new StorageError('Write to the device store failed', error);
    }
    this.revision = metadata.revision;
    this.tabs.broadcastMessage({ type: 'storage-changed' });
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

  /** Call under the lock before replaying the outbox and `unsavedOperations` on changed records. */
  async loadPendingWorkingSet(unsavedOperations: readonly Operation[] = []): Promise<void> {
    const operations = this.outbox.listPending().flatMap((transaction) => transaction.operations);
    await this.loadWorkingSet([...operations, ...unsavedOperations], this.loadUnderLock);
  }

  private readonly loadUnderLock: PageLoader = (selectors) =>
    this.replica.loadPages([...new Set(selectors.flatMap((selector) => this.replica.findPages(selector)))]);

  private async reloadIfStale(): Promise<void> {
    const [json] = await this.storage.readValues([METADATA_KEY]);
    const metadata = json ? (JSON.parse(json) as Metadata) : EMPTY_METADATA;
    if (metadata.revision === this.revision) return;
    if (metadata.formatVersion > STORE_FORMAT_VERSION) {
      throw new StorageError(
        `Device store has format ${metadata.formatVersion}; this release reads up to ${STORE_FORMAT_VERSION}`,
      );
    }
    await this.outbox.reloadEntries(this.storage);
    await this.replica.reloadHeaders();
    await this.loadPendingWorkingSet();
    this.download = metadata.download;
    this.revision = metadata.revision;
    this.onReload();
  }
}
