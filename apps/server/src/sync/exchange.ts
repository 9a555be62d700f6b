import { PROTOCOL_VERSION, syncRequestType } from '@all-one/sync';
import { HttpError, parseInput } from '../http/http-error.ts';
import { pullChanges } from './pull.ts';
import { pushTransactions } from './push.ts';
import type { WriteServices } from './space-writer.ts';

const versionType = syncRequestType.pick('protocolVersion');

/** Answers a `SyncRequest` with the JSON text of a `SyncResponse`. HTTP and the socket both call it. */
export async function handleSyncRequest(
  services: WriteServices,
  userId: string,
  body: unknown,
  origin?: object,
): Promise<string> {
  if (parseInput(versionType, body).protocolVersion < PROTOCOL_VERSION) {
    throw new HttpError(426, 'CLIENT_OUTDATED', `Protocol version ${PROTOCOL_VERSION} is required`);
  }
  const request = parseInput(syncRequestType, body);
  const rejections = await pushTransactions(services, userId, request, origin);
  const { spacesJson, hasMore } = await pullChanges(services.database, userId, request.cursors);
  return `{"rejections":${JSON.stringify(rejections)},"spaces":${spacesJson},"hasMore":${hasMore}}`;
}
