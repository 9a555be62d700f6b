import type { Rejection, SyncRequest } from '@all-one/sync';
import { sql } from 'kysely';
import { Batcher } from './batcher.ts';
import {
  commitUploads,
  findOperationEntity,
  isSocialTransaction,
  type ReceivedTransaction,
  type Upload,
} from './commit-uploads.ts';
import { runWrite, type SpaceWriter, type WriteServices } from './space-writer.ts';

const MAX_OPERATIONS_PER_SMALL_UPLOAD = 20;
/** Past this, the uploads of a batch run alone, so that one locked space stalls only its own members. */
const BATCH_LOCK_TIMEOUT_MS = 500;

/** A social transaction takes other users' locks, so it is an upload of its own. */
function splitAtSocialTransactions(transactions: readonly ReceivedTransaction[]): ReceivedTransaction[][] {
  const groups: ReceivedTransaction[][] = [];
  for (const transaction of transactions) {
    const group = groups.at(-1);
    if (group && !isSocialTransaction(group[0]!) && !isSocialTransaction(transaction))
      group.push(transaction);
    else groups.push([transaction]);
  }
  return groups;
}

/** Whether `upload` is small, and creates, deletes or shares no space. */
function canJoinBatch(upload: Upload): boolean {
  const operations = upload.transactions.flatMap((transaction) => transaction.operations);
  return (
    operations.length <= MAX_OPERATIONS_PER_SMALL_UPLOAD &&
    operations.map(findOperationEntity).every((entity) => !entity?.shareable && !entity?.serverManaged)
  );
}

/** Commits what devices upload. Under load, the small uploads of many users share a database transaction. */
export class UploadHandler {
  private readonly services: WriteServices;
  private readonly batcher = new Batcher((uploads: readonly Upload[]) => this.writeUploads(uploads));

  constructor(services: WriteServices) {
    this.services = services;
  }

  /** Handles each of the request's transactions exactly once, and returns the rejections among them. */
  async pushTransactions(userId: string, request: SyncRequest, origin?: object): Promise<Rejection[]> {
    const arrivedAt = this.services.getTime();
    let rejections: Rejection[] = [];
    for (const transactions of splitAtSocialTransactions(request.transactions)) {
      const upload = { userId, request, transactions, arrivedAt, origin };
      rejections = canJoinBatch(upload)
        ? await this.batcher.submitInput(upload)
        : (await this.writeUploads([upload]))[0]!;
    }
    const requestNumbers = new Set(request.transactions.map(({ number }) => number));
    return rejections.filter(({ number }) => requestNumbers.has(number));
  }

  private writeUploads(uploads: readonly Upload[]): Promise<Rejection[][]> {
    async function commitBatch(writer: SpaceWriter): Promise<Rejection[][]> {
      if (uploads.length > 1)
        await sql`set local lock_timeout = ${sql.lit(BATCH_LOCK_TIMEOUT_MS)}`.execute(writer.database);
      return commitUploads(writer, uploads);
    }
    return runWrite(this.services, commitBatch, new Set(uploads.flatMap(({ origin }) => origin ?? [])));
  }
}
