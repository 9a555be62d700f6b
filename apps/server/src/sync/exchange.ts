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

/** Bounds how long a response goes on without a check of its session. */
const MAX_STREAM_DURATION_MS = 10_000;
/** A phone's `fetch` buffers all that arrives, whether or not it is read. */
const MAX_PAGES_PER_STREAM = 40;

const versionType = syncRequestType.pick('protocolVersion');

export function createSyncServices(services: WriteServices): SyncServices {
  return {
    limiter: new UserLimiter(services.getTime),
    uploads: new UploadHandler(services),
    downloads: new DownloadHandler(services),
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
  // Clients send their long downloads over HTTP.
  const page = await services.downloads.pullChanges(userId, request, { isLarge: origin === undefined });
  return { ...page, rejections };
}

/** Returns the JSON text of a `SyncResponse`. */
export function serializeResponse({ position, rejections = [], spacesJson, hasMore }: SyncResult): string {
  return `{"epoch":"${position.epoch}","rejections":${JSON.stringify(rejections)},"spaces":${spacesJson},"hasMore":${hasMore}}`;
}

/** Yields `firstResult` and the pages after it, each as a line. */
export async function* streamPages(
  { downloads, limiter }: SyncServices,
  userId: string,
  firstResult: SyncResult,
): AsyncGenerator<string> {
  const deadline = Date.now() + MAX_STREAM_DURATION_MS;
  let result = firstResult;
  for (let pageCount = 1; ; pageCount += 1) {
    yield `${serializeResponse(result)}\n`;
    if (!result.hasMore || pageCount === MAX_PAGES_PER_STREAM || Date.now() > deadline) return;
    try {
      limiter.admitRequest(userId);
      result = await downloads.pullChanges(userId, result.position, { isLarge: true });
    } catch {
      // The status has been sent. The client asks for this page again, and that request reports the error.
      return;
    }
  }
}
