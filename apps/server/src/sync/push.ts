import { schema } from '@all-one/domain/schema';
import { operationType, parseOperations, type Rejection, type SyncRequest } from '@all-one/sync';
import { commitSocialTransaction } from '../social/commit-social-transaction.ts';
import { commitTransactions, convertToRejection, type NumberedTransaction } from './commit-transactions.ts';
import { assertContinuesOutbox, lockOutbox, saveOutbox } from './outbox-table.ts';
import { runWrite, type SpaceWriter, type WriteServices } from './space-writer.ts';

type ReceivedTransaction = SyncRequest['transactions'][number];

/** How far another server process's clock, and so a stamp that it issued, may be ahead of ours. */
const MAX_SERVER_SKEW_MS = 60_000;

/**
 * Returns when the edit was made, on the server's clock. It is never after the edit's arrival, nor
 * before a value that it replaced on the device, nor before the same outbox's previous edit.
 */
function computeStamp(
  { editedAt, minStamp }: ReceivedTransaction,
  sentAt: number,
  arrivedAt: number,
  previousStamp: number,
): number {
  const age = Math.max(0, Math.round(sentAt - editedAt));
  return Math.max(arrivedAt - age, Math.min(minStamp, arrivedAt + MAX_SERVER_SKEW_MS), previousStamp);
}

function isSocialTransaction({ operations: [operation] }: { operations: readonly unknown[] }): boolean {
  return operationType.allows(operation) && schema.findEntity(operation.entity)?.serverManaged === true;
}

/** A social transaction takes other users' locks, so it is a batch of its own. */
function splitIntoBatches(transactions: readonly ReceivedTransaction[]): ReceivedTransaction[][] {
  const batches: ReceivedTransaction[][] = [];
  for (const transaction of transactions) {
    const batch = batches.at(-1);
    if (batch && !isSocialTransaction(batch[0]!) && !isSocialTransaction(transaction))
      batch.push(transaction);
    else batches.push([transaction]);
  }
  return batches;
}

/** Returns the outbox's rejections from the request's first transaction on. */
async function pushBatch(
  writer: SpaceWriter,
  userId: string,
  request: SyncRequest,
  batch: readonly ReceivedTransaction[],
  arrivedAt: number,
): Promise<Rejection[]> {
  const outbox = await lockOutbox(writer.database, userId, request.outboxId);
  assertContinuesOutbox(outbox, request);
  // The device moves past a number only once it has stored that transaction's outcome.
  const rejections = outbox.rejections.filter(({ number }) => number >= request.transactions[0]!.number);
  const unhandled = batch.filter(({ number }) => number > outbox.lastNumber);
  if (unhandled.length === 0) return rejections;

  const transactions: NumberedTransaction[] = [];
  let stamp = outbox.lastStamp;
  for (const transaction of unhandled) {
    stamp = computeStamp(transaction, request.sentAt, arrivedAt, stamp);
    try {
      transactions.push({
        id: transaction.id,
        number: transaction.number,
        stamp,
        operations: parseOperations(schema, transaction.operations),
      });
    } catch (error) {
      rejections.push(convertToRejection(error, transaction.number));
    }
  }
  const [first] = transactions;
  rejections.push(
    ...(await (first && isSocialTransaction(first)
      ? commitSocialTransaction(writer, userId, first)
      : commitTransactions(writer, userId, transactions))),
  );

  const { number: lastNumber, id: lastTransactionId } = unhandled.at(-1)!;
  const state = { lastNumber, lastTransactionId, lastStamp: stamp, rejections };
  await saveOutbox(writer.database, userId, request.outboxId, state);
  return rejections;
}

/** Handles each of the request's transactions exactly once, and returns the rejections among them. */
export async function pushTransactions(
  services: WriteServices,
  userId: string,
  request: SyncRequest,
  origin?: object,
): Promise<Rejection[]> {
  const arrivedAt = services.getTime();
  let rejections: Rejection[] = [];
  for (const batch of splitIntoBatches(request.transactions)) {
    rejections = await runWrite(
      services,
      (writer) => pushBatch(writer, userId, request, batch, arrivedAt),
      origin,
    );
  }
  const requestNumbers = new Set(request.transactions.map(({ number }) => number));
  return rejections.filter(({ number }) => requestNumbers.has(number));
}
