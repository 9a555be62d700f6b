import { schema } from '@all-one/domain/schema';
import {
  applyTransaction,
  assertWithinLimit,
  fetchWorkingSet,
  getSpaceOwnerId,
  isCreateOperation,
  MAX_OWNED_SPACES,
  RecordLayer,
  RejectionError,
  SpaceUsageTracker,
  type Operation,
  type Rejection,
  type RecordReader,
  type StampedTransaction,
  type StoredRecord,
} from '@all-one/sync';
import { addChangeEvents } from '../push/push-events.ts';
import { fetchRecords } from './record-table.ts';
import type { SpaceWriter } from './space-writer.ts';

export interface NumberedTransaction extends StampedTransaction {
  readonly number: number;
}

/** Transactions of one user, in order. */
export interface Submission {
  readonly userId: string;
  readonly transactions: readonly NumberedTransaction[];
}

/** Describes a `RejectionError` for the device. Any other error is temporary, and is rethrown. */
export function convertToRejection(error: unknown, number: number): Rejection {
  if (!(error instanceof RejectionError)) throw error;
  return { number, reason: error.reason, message: error.message };
}

function listDeletedSpaceIds(records: readonly StoredRecord[]): string[] {
  return records
    .filter(({ entity, deletionMark }) => deletionMark !== null && schema.findEntity(entity)?.shareable)
    .map(({ spaceId }) => spaceId);
}

function listOperations({ transactions }: Submission): Operation[] {
  return transactions.flatMap((transaction) => transaction.operations);
}

function listCreatedSpaceIds(submission: Submission): string[] {
  return listOperations(submission)
    .filter((operation) => isCreateOperation(operation) && schema.findEntity(operation.entity)?.shareable)
    .map(({ spaceId }) => spaceId)
    .filter((spaceId) => getSpaceOwnerId(spaceId) === submission.userId);
}

/** Leaves out the private space, and those just created, which have no record yet. */
async function countOwnedSpaces({ database }: SpaceWriter, userId: string): Promise<number> {
  const { count } = await database
    .selectFrom('spaces')
    .select(database.fn.countAll<number>().as('count'))
    .where('owner_id', '=', userId)
    .where('id', '<>', userId)
    .where('version', '>', 0)
    .executeTakeFirstOrThrow();
  return count;
}

function countNewSpaces(before: RecordReader, records: readonly StoredRecord[]): number {
  return records.filter((record) => schema.findEntity(record.entity)?.shareable && !before.getRecord(record))
    .length;
}

/** Creates and locks the spaces that `submissions` name, and returns the records that they may read. */
async function lockWorkingSet(writer: SpaceWriter, submissions: readonly Submission[]): Promise<RecordLayer> {
  for (const submission of submissions)
    await writer.createSpaces(submission.userId, listCreatedSpaceIds(submission));
  await writer.lockSpacesOfMembers(
    submissions.flatMap((submission) => {
      const spaceIds = new Set(listOperations(submission).map(({ spaceId }) => spaceId));
      return [...spaceIds].map((spaceId) => ({ spaceId, userId: submission.userId }));
    }),
  );
  const accessibleOperations = submissions.flatMap((submission) =>
    listOperations(submission).filter(({ spaceId }) => writer.getMemberIds(spaceId).has(submission.userId)),
  );
  const stored = new RecordLayer();
  stored.putRecords(
    await fetchWorkingSet(schema, accessibleOperations, (column, keys) =>
      fetchRecords(writer.database, column, keys),
    ),
  );
  return stored;
}

/** What the transactions applied so far have changed. */
interface PendingWrite {
  readonly changes: RecordLayer;
  readonly usage: SpaceUsageTracker;
  readonly deletedSpaceIds: string[];
}

async function applySubmission(
  writer: SpaceWriter,
  { changes, usage, deletedSpaceIds }: PendingWrite,
  submission: Submission,
): Promise<Rejection[]> {
  const { userId, transactions } = submission;
  const actor = { userId, isMemberOf: (spaceId: string) => writer.getMemberIds(spaceId).has(userId) };
  // Not the stamp, which a device could backdate in order to leave nothing to restore.
  const appliedAt = writer.now.getTime();
  let spaceCount = listCreatedSpaceIds(submission).length > 0 ? await countOwnedSpaces(writer, userId) : 0;
  const rejections: Rejection[] = [];
  for (const transaction of transactions) {
    try {
      const records = applyTransaction(schema, changes, actor, { ...transaction, appliedAt });
      const newSpaceCount = countNewSpaces(changes, records);
      if (newSpaceCount > 0) assertWithinLimit('owned items', spaceCount + newSpaceCount, MAX_OWNED_SPACES);
      for (const [spaceId, spaceUsage] of usage.countChanges(changes, records))
        writer.setUsage(spaceId, spaceUsage);
      spaceCount += newSpaceCount;
      changes.putRecords(records);
      deletedSpaceIds.push(...listDeletedSpaceIds(records));
      addChangeEvents(writer, userId, records);
    } catch (error) {
      rejections.push(convertToRejection(error, transaction.number));
    }
  }
  return rejections;
}

/** A deleted item loses its shares for good, so a link must not share it after a restore either. */
async function detachInvites({ database }: SpaceWriter, spaceIds: readonly string[]): Promise<void> {
  if (spaceIds.length === 0) return;
  await database.updateTable('invites').set({ space_id: null }).where('space_id', 'in', spaceIds).execute();
}

/** Removes the spaces that were created for transactions that were then rejected. */
async function deleteUnusedSpaces({ database }: SpaceWriter, spaceIds: readonly string[]): Promise<void> {
  if (spaceIds.length === 0) return;
  await database.deleteFrom('spaces').where('id', 'in', spaceIds).where('version', '=', 0).execute();
}

/**
 * Applies ordinary transactions in order, and returns each submission's rejections. The number of
 * statements does not grow with that of the transactions. A submission that creates a space must be alone.
 */
export async function commitTransactions(
  writer: SpaceWriter,
  submissions: readonly Submission[],
): Promise<Rejection[][]> {
  const write: PendingWrite = {
    changes: new RecordLayer(await lockWorkingSet(writer, submissions)),
    usage: new SpaceUsageTracker(schema, (spaceId) => writer.getUsage(spaceId)),
    deletedSpaceIds: [],
  };
  const rejections: Rejection[][] = [];
  for (const submission of submissions) rejections.push(await applySubmission(writer, write, submission));
  await writer.writeRecords(write.changes.listOwnRecords());
  await detachInvites(writer, write.deletedSpaceIds);
  if (rejections.flat().length > 0)
    await deleteUnusedSpaces(writer, submissions.flatMap(listCreatedSpaceIds));
  return rejections;
}
