import { schema } from '@all-one/domain/schema';
import { operationType, parseOperations, type Rejection, type SyncRequest } from '@all-one/sync';
import type { HttpError } from '../http/http-error.ts';
import { commitSocialTransaction } from '../social/commit-social-transaction.ts';
import {
  commitTransactions,
  convertToRejection,
  type NumberedTransaction,
  type Submission,
} from './commit-transactions.ts';
import { findNumberingConflict, lockOutboxes, saveOutboxes, type OutboxState } from './outbox-table.ts';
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

export interface UploadResult {
  /** Those of the outbox, from the request's first transaction on. */
  readonly rejections: Rejection[];
  /** Set if the upload was refused whole. Thrown, it would fail the other uploads too. */
  readonly conflict: HttpError | undefined;
}

interface PreparedUpload extends Submission {
  /** Its state after the upload. */
  readonly outbox: OutboxState;
  readonly conflict?: HttpError;
}

/** How far another server process's clock, and so a stamp that it issued, may be ahead of ours. */
const MAX_SERVER_SKEW_MS = 60_000;

export function isSocialTransaction({
  operations: [operation],
}: {
  operations: readonly unknown[];
}): boolean {
  return operationType.allows(operation) && schema.findEntity(operation.entity)?.serverManaged === true;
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

/** Selects the well-formed transactions that `outbox` has not handled. */
function prepareUpload(outbox: OutboxState, upload: Upload): PreparedUpload {
  const { userId, request } = upload;
  const conflict = findNumberingConflict(outbox, request);
  if (conflict) return { userId, transactions: [], outbox, conflict };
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

/** `uploads` must come from distinct outboxes. A social transaction must be the only one of the only upload. */
export async function commitUploads(
  writer: SpaceWriter,
  uploads: readonly Upload[],
): Promise<UploadResult[]> {
  const outboxKeys = uploads.map(({ userId, request }) => ({ userId, id: request.outboxId }));
  const lockedOutboxes = await lockOutboxes(writer.database, outboxKeys);
  const submissions = uploads.map((upload, index) => prepareUpload(lockedOutboxes[index]!, upload));
  const newRejections = await commitSubmissions(writer, submissions);
  const outboxes = submissions.map(({ outbox }, index) => ({
    ...outbox,
    rejections: [...outbox.rejections, ...newRejections[index]!],
  }));
  await saveOutboxes(writer.database, outboxes);
  return outboxes.map(({ rejections }, index) => ({ rejections, conflict: submissions[index]!.conflict }));
}
