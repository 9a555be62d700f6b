import { schema } from '@all-one/domain/schema';
import {
  applyTransaction,
  fetchWorkingSet,
  getSpaceOwnerId,
  isCreateOperation,
  RecordLayer,
  RejectionError,
  type Operation,
  type Rejection,
  type StampedTransaction,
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

function listCreatedSpaceIds(operations: readonly Operation[], userId: string): string[] {
  return operations
    .filter((operation) => isCreateOperation(operation) && schema.findEntity(operation.entity)?.shareable)
    .map(({ spaceId }) => spaceId)
    .filter((spaceId) => getSpaceOwnerId(spaceId) === userId);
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
  await writer.lockSpaces(operations.map(({ spaceId }) => spaceId));

  const actor = { userId, isMemberOf: (spaceId: string) => writer.getMemberIds(spaceId).has(userId) };
  const accessibleOperations = operations.filter(({ spaceId }) => actor.isMemberOf(spaceId));
  const stored = new RecordLayer();
  stored.putRecords(
    await fetchWorkingSet(schema, accessibleOperations, (column, keys) =>
      fetchRecords(writer.database, column, keys),
    ),
  );

  const changes = new RecordLayer(stored);
  const rejections: Rejection[] = [];
  for (const transaction of transactions) {
    try {
      changes.putRecords(applyTransaction(schema, changes, actor, transaction));
    } catch (error) {
      rejections.push(convertToRejection(error, transaction.number));
    }
  }
  const changedRecords = changes.listOwnRecords();
  await writer.writeRecords(changedRecords);
  addChangeEvents(writer, userId, changedRecords);
  if (rejections.length > 0 && createdSpaceIds.length > 0) {
    await writer.database
      .deleteFrom('spaces')
      .where('id', 'in', createdSpaceIds)
      .where('version', '=', 0)
      .execute();
  }
  return rejections;
}
