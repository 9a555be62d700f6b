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

function listCreatedSpaceIds(operations: readonly Operation[], userId: string): string[] {
  return operations
    .filter((operation) => isCreateOperation(operation) && schema.findEntity(operation.entity)?.shareable)
    .map(({ spaceId }) => spaceId)
    .filter((spaceId) => getSpaceOwnerId(spaceId) === userId);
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

/** Returns a function that counts one transaction's records against the limits, or throws a `RejectionError`. */
function createLimitCheck(
  writer: SpaceWriter,
  initialSpaceCount: number,
): (before: RecordReader, records: readonly StoredRecord[]) => void {
  const usage = new SpaceUsageTracker(schema, (spaceId) => writer.getUsage(spaceId));
  let spaceCount = initialSpaceCount;
  return (before, records) => {
    const newSpaceCount = countNewSpaces(before, records);
    if (newSpaceCount > 0) assertWithinLimit('owned items', spaceCount + newSpaceCount, MAX_OWNED_SPACES);
    for (const [spaceId, spaceUsage] of usage.countChanges(before, records))
      writer.setUsage(spaceId, spaceUsage);
    spaceCount += newSpaceCount;
  };
}

/** Applies ordinary transactions in order, with a constant number of statements for the whole batch. */
export async function commitTransactions(
  writer: SpaceWriter,
  userId: string,
  transactions: readonly NumberedTransaction[],
): Promise<Rejection[]> {
  const operations = transactions.flatMap((transaction) => transaction.operations);
  const createdSpaceIds = listCreatedSpaceIds(operations, userId);
  await writer.createSpaces(userId, createdSpaceIds);
  await writer.lockSpaces(
    operations.map(({ spaceId }) => spaceId),
    userId,
  );
  const spaceCount = createdSpaceIds.length > 0 ? await countOwnedSpaces(writer, userId) : 0;
  const checkLimits = createLimitCheck(writer, spaceCount);

  const actor = { userId, isMemberOf: (spaceId: string) => writer.getMemberIds(spaceId).has(userId) };
  const accessibleOperations = operations.filter(({ spaceId }) => actor.isMemberOf(spaceId));
  const stored = new RecordLayer();
  stored.putRecords(
    await fetchWorkingSet(schema, accessibleOperations, (column, keys) =>
      fetchRecords(writer.database, column, keys),
    ),
  );

  const changes = new RecordLayer(stored);
  // Not the stamp, which a device could backdate in order to leave nothing to restore.
  const appliedAt = writer.now.getTime();
  const rejections: Rejection[] = [];
  const deletedSpaceIds: string[] = [];
  for (const transaction of transactions) {
    try {
      const records = applyTransaction(schema, changes, actor, { ...transaction, appliedAt });
      checkLimits(changes, records);
      changes.putRecords(records);
      deletedSpaceIds.push(...listDeletedSpaceIds(records));
    } catch (error) {
      rejections.push(convertToRejection(error, transaction.number));
    }
  }
  const changedRecords = changes.listOwnRecords();
  await writer.writeRecords(changedRecords);
  addChangeEvents(writer, userId, changedRecords);
  // A deleted item loses its shares for good, so a link must not share it after a restore either.
  if (deletedSpaceIds.length > 0)
    await writer.database
      .updateTable('invites')
      .set({ space_id: null })
      .where('space_id', 'in', deletedSpaceIds)
      .execute();
  if (rejections.length > 0 && createdSpaceIds.length > 0) {
    await writer.database
      .deleteFrom('spaces')
      .where('id', 'in', createdSpaceIds)
      .where('version', '=', 0)
      .execute();
  }
  return rejections;
}
