import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import type { DeferredTransaction } from '../data-store.ts';
import { generateId } from '../ids.ts';
import { findHighestStamp, markRevivals } from '../prepare.ts';
import { findPrerequisites } from '../prerequisites.ts';
import {
  collectCursors,
  decodeWireRecord,
  type Operation,
  type SyncRequest,
  type SyncResponse,
} from '../protocol.ts';
import type { RecordKey } from '../record.ts';
import type { Schema } from '../schema.ts';
import { parseOperations } from '../validate.ts';
import { DeviceDatabase } from './device-database.ts';
import type { DeviceStorage, StorageWrites } from './device-storage.ts';
import type { DownloadState } from './metadata.ts';
import { OptimisticView } from './optimistic-view.ts';
import type { DraftTransaction } from './outbox.ts';
import type { TabCoordinator } from './tab-coordinator.ts';

export interface LocalStoreOptions {
  readonly schema: Schema;
  readonly userId: string;
  readonly storage: DeviceStorage;
  readonly tabs: TabCoordinator;
  /** The device's clock, in epoch milliseconds. */
  readonly getTime: () => number;
}

interface SaveBatch {
  readonly drafts: DraftTransaction[];
  readonly saved: Promise<void>;
}

/** The offline half of the client: it shows and stores the user's edits and the server's responses. */
export class LocalStore {
  readonly database: DeviceDatabase;
  readonly view: OptimisticView;
  private readonly options: LocalStoreOptions;
  private readonly onChange: () => void;
  /** Keeps transactions in call order while one of them waits for a page. */
  private readonly runInOrder = pLimit(1);
  /** Drafts that the view shows and the outbox does not have yet. */
  private readonly unsavedDrafts = new Set<DraftTransaction>();
  /** Collects the drafts that arrive while the lock is busy, so that they share one write. */
  private openBatch: SaveBatch | undefined;

  /** `onChange` runs after the outbox or the download state has changed. */
  constructor(options: LocalStoreOptions, onChange: () => void) {
    this.options = options;
    this.onChange = onChange;
    this.database = new DeviceDatabase(options.schema, options.storage, options.tabs, {
      onReload: () => this.rebaseView(undefined),
      onDamage: onChange,
    });
    this.view = new OptimisticView(options.schema, this.database, options.userId);
  }

  async transact(operations: readonly Operation[]): Promise<void> {
    if (operations.length > 0) await this.saveDraft(await this.showDraft(operations, undefined));
  }

  async transactDeferred(operations: readonly Operation[]): Promise<DeferredTransaction> {
    const draft = await this.showDraft(operations, this.options.tabs.tabId);
    await this.saveDraft(draft);
    return {
      commit: () => this.commitDeferred([draft]),
      cancel: async () => {
        await this.updateOutbox((writes) => this.database.outbox.removeDeferred(draft.id, writes));
        this.rebaseView([]);
      },
    };
  }

  renumberOutbox(): Promise<void> {
    return this.updateOutbox((writes) => this.database.outbox.renumberQueue(writes));
  }

  /** Commits the deferred transactions whose tab or process has ended. */
  async commitOrphanedTransactions(): Promise<void> {
    const drafts = this.database.outbox.listDeferred();
    if (drafts.length === 0) return;
    const openTabIds = new Set<string | undefined>(await this.options.tabs.listOpenTabIds());
    await this.commitDeferred(drafts.filter((draft) => !openTabIds.has(draft.deferringTabId)));
  }

  /**
   * Stores the response to `request`. The server has handled every transaction up to `handledNumber`.
   * Returns false, and stores nothing, if the replica was reset while the request was in flight.
   */
  async applyResponse(
    request: SyncRequest,
    { epoch, spaces, rejections, hasMore }: SyncResponse,
    handledNumber: number,
  ): Promise<boolean> {
    const { database } = this;
    const records = spaces.flatMap((space) =>
      space.records.map((record) => decodeWireRecord(space.id, record)),
    );
    const cursors = collectCursors(spaces);
    const rejectedNumbers = new Set(rejections.map(({ number }) => number));

    return database.runExclusive(async () => {
      const isSameOutbox = handledNumber === 0 || request.outboxId === database.outbox.id;
      if (!isSameOutbox || !dequal(request.cursors, database.download.cursors)) return false;
      await database.replica.loadPages(database.replica.findCoveringPages(records));
      const writes: StorageWrites = new Map();
      const previous = database.download;
      const lostSpaceIds = Object.keys(previous.cursors).filter((spaceId) => !(spaceId in cursors));
      for (const spaceId of lostSpaceIds) database.replica.dropSpace(spaceId, writes);
      database.replica.putRecords(records, writes);
      // A committed transaction stays until the last page, since its records may be on any of them.
      database.outbox.removeQueued(
        ({ number }) => rejectedNumbers.has(number) || (!hasMore && number <= handledNumber),
        writes,
      );
      database.download = { epoch, cursors, isInitialized: previous.isInitialized || !hasMore };
      if (writes.size === 0 && dequal(previous, database.download)) return true;

      // The view goes first: the server holds these records, so showing them needs no local write.
      try {
        await database.loadPendingWorkingSet([...this.unsavedDrafts].flatMap((draft) => draft.operations));
        this.rebaseView(lostSpaceIds.length > 0 ? undefined : records);
      } finally {
        await database.persistWrites(writes);
      }
      return true;
    });
  }

  private showDraft(
    candidates: readonly Operation[],
    deferringTabId: string | undefined,
  ): Promise<DraftTransaction> {
    const editedAt = this.options.getTime();
    return this.runInOrder(async () => {
      const parsedOperations = parseOperations(this.options.schema, candidates);
      let operations: Operation[];
      let download: DownloadState;
      // A response that is stored during these waits can add to the working set.
      do {
        ({ download } = this.database);
        await this.database.loadWorkingSet(parsedOperations);
        operations = markRevivals(parsedOperations, this.view);
        const next = { operations, isDeferred: deferringTabId !== undefined };
        await this.commitDeferred(findPrerequisites(next, this.database.outbox.listDeferred(), this.view));
      } while (download !== this.database.download);

      const minStamp = findHighestStamp(operations, this.database.replica);
      const draft = { id: generateId(), editedAt, minStamp, operations, deferringTabId };
      this.view.pushTransaction(draft);
      this.unsavedDrafts.add(draft);
      return draft;
    });
  }

  private saveDraft(draft: DraftTransaction): Promise<void> {
    if (!this.openBatch) {
      const drafts: DraftTransaction[] = [];
      this.openBatch = { drafts, saved: this.saveBatch(drafts) };
    }
    this.openBatch.drafts.push(draft);
    return this.openBatch.saved;
  }

  private async saveBatch(drafts: readonly DraftTransaction[]): Promise<void> {
    const closeBatch = (): void => {
      if (this.openBatch?.drafts === drafts) this.openBatch = undefined;
      for (const draft of drafts) this.unsavedDrafts.delete(draft);
    };
    try {
      await this.updateOutbox((writes) => {
        closeBatch();
        for (const draft of drafts) this.database.outbox.addDraft(draft, writes);
      });
    } catch (error) {
      closeBatch();
      this.rebaseView([]);
      throw error;
    }
  }

  private async commitDeferred(drafts: readonly DraftTransaction[]): Promise<void> {
    if (drafts.length === 0) return;
    await this.updateOutbox((writes) =>
      drafts.forEach(({ id }) => this.database.outbox.commitDeferred(id, writes)),
    );
  }

  private async updateOutbox(mutate: (writes: StorageWrites) => void): Promise<void> {
    await this.database.runExclusive(async () => {
      const rollBack = this.database.outbox.createSavepoint();
      const writes: StorageWrites = new Map();
      mutate(writes);
      await this.database.persistWrites(writes, rollBack);
    });
    this.onChange();
  }

  private rebaseView(changedKeys: readonly RecordKey[] | undefined): void {
    this.view.rebaseTransactions([...this.database.outbox.listPending(), ...this.unsavedDrafts], changedKeys);
    this.onChange();
  }
}
