import { schema } from '@all-one/domain/schema';
import { hasVariableWorkingSet, operationType, type Rejection, type SyncRequest } from '@all-one/sync';
import { sql } from 'kysely';
import { Batcher } from './batcher.ts';
import {
  commitUploads,
  isSocialTransaction,
  type ReceivedTransaction,
  type Upload,
  type UploadResult,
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

/** False if `operation` creates, deletes or shares a space, or reads a subtree, which can have any size. */
function isSmallOperation(operation: unknown): boolean {
  if (!operationType.allows(operation)) return false;
  const entity = schema.findEntity(operation.entity);
  if (!entity || entity.shareable || entity.serverManaged) return false;
  return !hasVariableWorkingSet(operation) || schema.listChildEntities(entity.name).length === 0;
}

function isSmallUpload(upload: Upload): boolean {
  const operations = upload.transactions.flatMap((transaction) => transaction.operations);
  return operations.length <= MAX_OPERATIONS_PER_SMALL_UPLOAD && operations.every(isSmallOperation);
}

/** Commits what devices upload. Under load, the small uploads of many users share a database transaction. */
export class UploadHandler {
  private readonly services: WriteServices;
  private readonly batcher: Batcher<Upload, UploadResult>;

  constructor(services: WriteServices) {
    this.services = services;
    this.batcher = new Batcher((uploads) => this.writeUploads(uploads), services.logger);
  }

  /** Handles each of the request's transactions exactly once, and returns the rejections among them. */
  async pushTransactions(userId: string, request: SyncRequest, origin?: object): Promise<Rejection[]> {
    const arrivedAt = this.services.getTime();
    let rejections: Rejection[] = [];
    for (const transactions of splitAtSocialTransactions(request.transactions)) {
      const upload = { userId, request, transactions, arrivedAt, origin };
      const result = await (isSmallUpload(upload)
        ? this.batcher.runBatched(upload)
        : this.batcher.runAlone(upload));
      if (result.conflict) throw result.conflict;
      ({ rejections } = result);
    }
    const requestNumbers = new Set(request.transactions.map(({ number }) => number));
    return rejections.filter(({ number }) => requestNumbers.has(number));
  }

  private writeUploads(uploads: readonly Upload[]): Promise<UploadResult[]> {
    async function commitBatch(writer: SpaceWriter): Promise<UploadResult[]> {
      if (uploads.length > 1)
        await sql`set local lock_timeout = ${sql.lit(BATCH_LOCK_TIMEOUT_MS)}`.execute(writer.database);
      return commitUploads(writer, uploads);
    }
    return runWrite(this.services, commitBatch, new Set(uploads.flatMap(({ origin }) => origin ?? [])));
  }
}
