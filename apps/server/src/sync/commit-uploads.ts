import { schema } from '@all-one/domain/schema';
import { operationType, parseOperations, type Entity, type Rejection, type SyncRequest } from '@all-one/sync';
import { commitSocialTransaction } from '../social/commit-social-transaction.ts';
import {
  commitTransactions,
  convertToRejection,
  type NumberedTransaction,
  type Submission,
} from './commit-transactions.ts';
import { assertContinuesOutbox, lockOutboxes, saveOutboxes, type OutboxState } from './outbox-table.ts';
import type { SpaceWriter } from './space-writer.ts';

export type ReceivedTransaction = SyncRequest['transactions'][number];

/** Consecutive transactions of one request, which are committed together. */
export interface Upload {
  readonly userId: string;
  readonly request: SyncRequest;
  readonly transactions: readonly ReceivedTransaction[];
  readonly arrivedAt: number;
  /** The socket that carried the request. */
  readonly origin: object | undefined;
}

/** How far another server process's clock, and so a stamp that it issued, may be ahead of ours. */
const MAX_SERVER_SKEW_MS = 60_000;

/** Undefined if `operation` is malformed. */
export function findOperationEntity(operation: unknown): Entity | undefined {
  return operationType.allows(operation) ? schema.findEntity(operation.entity) : undefined;
}

export function isSocialTransaction({ operations }: { operations: readonly unknown[] }): boolean {
  return findOperationEntity(operations[0])?.serverManaged === true;
}

/**
 * Returns when the edit was made, on the server's clock. It is never after the edit's arrival, nor
 * before a value that it replaced on the device, nor before the same outbox's previous edit.
 */
function computeStamp(
  { editedAt, minStamp }: ReceivedTransaction,
  { request, arrivedAt }: Upload,
  previousStamp: number,
): number {
  const age = Math.max(0, Math.round(request.sentAt - editedAt));
  return Math.max(arrivedAt - age, Math.min(minStamp, arrivedAt + MAX_SERVER_SKEW_MS), previousStamp);
}

/** Returns the well-formed transactions that `outbox` has not handled, and its state after the upload. */
function advanceOutbox(outbox: OutboxState, upload: Upload): Submission & { outbox: OutboxState } {
  const { userId, request } = upload;
  assertContinuesOutbox(outbox, request);
  // The device moves past a number only once it has stored that transaction's outcome.
  const rejections = outbox.rejections.filter(({ number }) => number >= request.transactions[0]!.number);
  const transactions: NumberedTransaction[] = [];
  let state = { ...outbox, rejections };
  for (const transaction of upload.transactions.filter(({ number }) => number > outbox.lastNumber)) {
    const { id, number } = transaction;
    const stamp = computeStamp(transaction, upload, state.lastStamp);
    state = { ...state, lastNumber: number, lastTransactionId: id, lastStamp: stamp };
    try {
      transactions.push({ id, number, stamp, operations: parseOperations(schema, transaction.operations) });
    } catch (error) {
      rejections.push(convertToRejection(error, number));
    }
  }
  return { userId, transactions, outbox: state };
}

async function commitSubmissions(
  writer: SpaceWriter,
  submissions: readonly Submission[],
): Promise<Rejection[][]> {
  const { userId, transactions } = submissions[0]!;
  return transactions[0] && isSocialTransaction(transactions[0])
    ? [await commitSocialTransaction(writer, userId, transactions[0])]
    : commitTransactions(writer, submissions);
}

/**
 * Returns each outbox's rejections from its request's first transaction on. A social transaction must
 * be the only one of the only upload.
 */
export async function commitUploads(writer: SpaceWriter, uploads: readonly Upload[]): Promise<Rejection[][]> {
  const outboxKeys = uploads.map(({ userId, request }) => ({ userId, id: request.outboxId }));
  const lockedOutboxes = await lockOutboxes(writer.database, outboxKeys);
  const submissions = uploads.map((upload, index) => advanceOutbox(lockedOutboxes[index]!, upload));
  const newRejections = await commitSubmissions(writer, submissions);
  const outboxes = submissions.map(({ outbox }, index) => ({
    ...outbox,
    rejections: [...outbox.rejections, ...newRejections[index]!],
  }));
  await saveOutboxes(writer.database, outboxes);
  return outboxes.map(({ rejections }) => rejections);
}
