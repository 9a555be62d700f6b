import { PROTOCOL_VERSION, syncRequestType, type Rejection, type SyncRequest } from '@all-one/sync';
import { HttpError, parseInput } from '../http/http-error.ts';
import { pullChanges } from './pull.ts';
import { pushTransactions } from './push.ts';
import type { WriteServices } from './space-writer.ts';
import type { UserLimiter } from './user-limiter.ts';

export interface SyncServices extends WriteServices {
  readonly limiter: UserLimiter;
}

const versionType = syncRequestType.pick('protocolVersion');

async function handleUpload(
  services: SyncServices,
  userId: string,
  request: SyncRequest,
  origin: object | undefined,
): Promise<Rejection[]> {
  if (request.transactions.length === 0) return [];
  const releaseSlot = services.limiter.uploads.acquireSlot(userId);
  services.limiter.countOperations(userId, request);
  return pushTransactions(services, userId, request, origin).finally(releaseSlot);
}

/** Answers a `SyncRequest` with the JSON text of a `SyncResponse`. HTTP and the socket both call it. */
export async function handleSyncRequest(
  services: SyncServices,
  userId: string,
  body: unknown,
  origin?: object,
): Promise<string> {
  services.limiter.admitRequest(userId);
  if (parseInput(versionType, body).protocolVersion < PROTOCOL_VERSION) {
    throw new HttpError(426, 'CLIENT_OUTDATED', `Protocol version ${PROTOCOL_VERSION} is required`);
  }
  const request = parseInput(syncRequestType, body);
  const rejections = await handleUpload(services, userId, request, origin);
  const { epoch, spacesJson, hasMore } = await pullChanges(services.database, userId, request);
  return `{"epoch":"${epoch}","rejections":${JSON.stringify(rejections)},"spaces":${spacesJson},"hasMore":${hasMore}}`;
}
