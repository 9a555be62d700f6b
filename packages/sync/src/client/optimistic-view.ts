import { applyTransaction } from '../apply.ts';
import type { Actor } from '../authorize.ts';
import { MAX_MEMBERS_PER_SPACE } from '../limits.ts';
import { LiveQueryRegistry } from '../live-queries.ts';
import { memberEntity } from '../member.ts';
import { isCreateOperation } from '../prepare.ts';
import type { Operation } from '../protocol.ts';
import type { QuerySource } from '../query-result.ts';
import type { Query } from '../query.ts';
import { RecordLayer } from '../record-layer.ts';
import { isLive, type RecordKey, type RecordReader, type RecordRef, type StoredRecord } from '../record.ts';
import { assertWithinLimit, RejectionError } from '../rejection.ts';
import type { Schema } from '../schema.ts';
import { SpaceUsageTracker, type SpaceUsage } from '../space-usage.ts';
import type { DeviceDatabase } from './device-database.ts';
import type { DraftTransaction } from './outbox.ts';
import { ReplayLog } from './replay-log.ts';

// A pending edit always shows. Only the server knows its real stamp, and decides whether it wins.
const PENDING_STAMP = Number.MAX_SAFE_INTEGER;

/** What queries see: the replica with the pending transactions laid over it. */
export class OptimisticView implements QuerySource, RecordReader {
  readonly queries = new LiveQueryRegistry(this);
  private readonly schema: Schema;
  private readonly database: DeviceDatabase;
  private readonly actor: Actor;
  private overlay: RecordLayer;
  private usage: SpaceUsageTracker;
  private log = new ReplayLog();
  /** Shared spaces that the user has left, in a transaction that is still pending. */
  private leftSpaceIds = new Set<string>();

  constructor(schema: Schema, database: DeviceDatabase, userId: string) {
    this.schema = schema;
    this.database = database;
    this.actor = { userId, isMemberOf: (spaceId) => typeof database.download.cursors[spaceId] === 'number' };
    this.overlay = new RecordLayer(database.replica);
    this.usage = new SpaceUsageTracker(schema, this.getConfirmedUsage);
  }

  getRecord(key: RecordKey): StoredRecord | undefined {
    return this.leftSpaceIds.has(key.spaceId) ? undefined : this.overlay.getRecord(key);
  }

  listChildren(parent: RecordRef, childEntity: string): StoredRecord[] {
    return this.overlay.listChildren(parent, childEntity);
  }

  findCandidates({ entity, spaceId, filter }: Query): readonly StoredRecord[] | Promise<void> {
    const selector = { entity: entity.name, spaceId, filter };
    if (!this.database.isLoaded(selector)) return this.database.ensureLoaded([selector]);
    const confirmedRecords = this.database.replica.listRecords(selector);
    const pendingRecords = this.overlay.listOwnRecords().filter((record) => record.entity === entity.name);
    if (pendingRecords.length === 0 && this.leftSpaceIds.size === 0) return confirmedRecords;
    return confirmedRecords
      .filter((record) => !this.overlay.hasOwnRecord(record))
      .concat(pendingRecords)
      .filter((record) => !this.leftSpaceIds.has(record.spaceId));
  }

  /** Returns the records that pending transactions have changed. */
  listPendingRecords(): StoredRecord[] {
    return this.overlay.listOwnRecords();
  }

  /** Lays one more transaction on top, or throws a `RejectionError`. */
  pushTransaction(draft: DraftTransaction): void {
    for (const operation of draft.operations) this.assertMemberLimit(operation);
    const leftSpaceCount = this.leftSpaceIds.size;
    const changedRecords = this.applyDraft(draft);
    if (this.leftSpaceIds.size === leftSpaceCount) this.queries.publishChanges(changedRecords);
    else this.queries.publishReset();
  }

  /** Replays `pending` on the replica, in which `changedKeys` changed (anything, if undefined). */
  rebaseTransactions(
    pending: readonly DraftTransaction[],
    changedKeys: readonly RecordKey[] | undefined,
  ): void {
    if (changedKeys && this.rebaseWithoutReplay(pending, changedKeys)) return;
    const previousRecords = this.overlay.listOwnRecords();
    const hadLeftSpaces = this.leftSpaceIds.size > 0;
    this.overlay = new RecordLayer(this.database.replica);
    this.usage = new SpaceUsageTracker(this.schema, this.getConfirmedUsage);
    this.leftSpaceIds = new Set();
    this.log = new ReplayLog();
    for (const draft of pending) {
      try {
        this.applyDraft(draft);
      } catch (error) {
        // It no longer applies here, but stays queued: only the server rejects a stored transaction.
        if (!(error instanceof RejectionError)) throw error;
      }
    }
    if (!changedKeys || hadLeftSpaces || this.leftSpaceIds.size > 0) this.queries.publishReset();
    else this.queries.publishChanges([...changedKeys, ...previousRecords, ...this.overlay.listOwnRecords()]);
  }

  /** Returns false, having changed nothing, if a replay could give another result. */
  private rebaseWithoutReplay(
    pending: readonly DraftTransaction[],
    changedKeys: readonly RecordKey[],
  ): boolean {
    // Replaying an empty queue costs nothing, and resets the log and the usage counts.
    if (pending.length === 0 || this.leftSpaceIds.size > 0) return false;
    const settledRecords = this.log.dropSettled(
      pending.map(({ id }) => id),
      changedKeys,
      this.database.replica,
    );
    if (!settledRecords) return false;
    // A transaction that is still pending may have written a newer version, which stays.
    for (const record of settledRecords)
      if (this.overlay.getRecord(record) === record) this.overlay.removeRecord(record);
    this.queries.publishChanges([...changedKeys, ...settledRecords]);
    return true;
  }

  private assertMemberLimit(operation: Operation): void {
    if (operation.entity !== memberEntity.name || !isCreateOperation(operation)) return;
    const { entity, spaceId } = operation;
    const pendingChange = this.listPendingRecords()
      .filter((record) => record.entity === entity && record.spaceId === spaceId)
      .reduce((total, record) => total + (isLive(record) ? 1 : -1), 0);
    const memberCount = this.database.replica.countLiveRecords({ entity, spaceId }) + pendingChange;
    assertWithinLimit('members of a space', memberCount + 1, MAX_MEMBERS_PER_SPACE);
  }

  /** Page headers have the count. The length of confirmed content is left to the server to check. */
  private readonly getConfirmedUsage = (spaceId: string): SpaceUsage => ({
    recordCount: this.schema.entities
      .filter((entity) => !entity.serverManaged)
      .reduce(
        (total, { name }) => total + this.database.replica.countLiveRecords({ entity: name, spaceId }),
        0,
      ),
    contentLength: 0,
  });

  private applyDraft({ id, operations, editedAt }: DraftTransaction): StoredRecord[] {
    const transaction = { id, operations, stamp: PENDING_STAMP, appliedAt: editedAt };
    const records = this.log.logTransaction(id, this.overlay, (reader) => {
      const changedRecords = applyTransaction(this.schema, reader, this.actor, transaction);
      this.usage.countChanges(this.overlay, changedRecords);
      return changedRecords;
    });
    this.overlay.putRecords(records);
    for (const operation of operations) {
      const isLeaving =
        operation.type === 'delete' &&
        operation.entity === memberEntity.name &&
        operation.id === this.actor.userId;
      if (isLeaving) this.leftSpaceIds.add(operation.spaceId);
    }
    return records;
  }
}
