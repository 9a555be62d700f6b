import { PROTOCOL_VERSION, syncRequestType, type Rejection, type SyncRequest } from '@all-one/sync';
import { HttpError, parseInput } from '../http/http-error.ts';
import { DownloadHandler, type ChangePage } from './pull.ts';
import { UploadHandler } from './push.ts';
import type { WriteServices } from './space-writer.ts';
import { UserLimiter } from './user-limiter.ts';

export interface SyncServices {
  readonly limiter: UserLimiter;
  readonly uploads: UploadHandler;
  readonly downloads: DownloadHandler;
}

interface SyncResult extends ChangePage {
  readonly rejections?: readonly Rejection[];
}

const versionType = syncRequestType.pick('protocolVersion');

export function createSyncServices(services: WriteServices): SyncServices {
  return {
    limiter: new UserLimiter(services.getTime),
    uploads: new UploadHandler(services),
    downloads: new DownloadHandler(services.database),
  };
}

async function handleUpload(
  { limiter, uploads }: SyncServices,
  userId: string,
  request: SyncRequest,
  origin: object | undefined,
): Promise<Rejection[]> {
  if (request.transactions.length === 0) return [];
  const releaseSlot = limiter.uploads.acquireSlot(userId);
  limiter.countOperations(userId, request);
  return uploads.pushTransactions(userId, request, origin).finally(releaseSlot);
}

/** Answers a `SyncRequest`. HTTP and the socket both call it. */
export async function handleSyncRequest(
  services: SyncServices,
  userId: string,
  body: unknown,
  origin?: object,
): Promise<SyncResult> {
  services.limiter.admitRequest(userId);
  if (parseInput(versionType, body).protocolVersion < PROTOCOL_VERSION) {
    throw new HttpError(426, 'CLIENT_OUTDATED', `Protocol version ${PROTOCOL_VERSION} is required`);
  }
  const request = parseInput(syncRequestType, body);
  const rejections = await handleUpload(services, userId, request, origin);
  return { ...(await services.downloads.pullChanges(userId, request)), rejections };
}

/** Returns the JSON text of a `SyncResponse`. */
export function serializeResponse({ position, rejections = [], spacesJson, hasMore }: SyncResult): string {
  return `{"epoch":"${position.epoch}","rejections":${JSON.stringify(rejections)},"spaces":${spacesJson},"hasMore":${hasMore}}`;
}
