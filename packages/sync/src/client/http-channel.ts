import { type } from 'arktype';
import { dequal } from 'dequal/lite';
import {
  collectCursors,
  PAGE_STREAM_MEDIA_TYPE,
  SYNC_PATH,
  type DownloadPosition,
  type SyncRequest,
} from '../protocol.ts';
import { createLineReader } from './line-reader.ts';
import type { TransportResponse } from './transport.ts';

/** A response with several pages, a line each. */
interface PageStream {
  readonly readLine: () => Promise<string | undefined>;
  readonly controller: AbortController;
  nextPage: Promise<object | undefined>;
}

const incompletePageType = type({
  epoch: 'string',
  spaces: type({ id: 'string', cursor: 'number' }).array(),
  hasMore: 'true',
});

function getNextPosition(page: unknown): DownloadPosition | undefined {
  if (!incompletePageType.allows(page)) return undefined;
  return { epoch: page.epoch, cursors: collectCursors(page.spaces) };
}

function forwardAbort(signal: AbortSignal, controller: AbortController): void {
  if (signal.aborted) controller.abort();
  signal.addEventListener('abort', () => controller.abort());
}

function prefetchPage(readLine: PageStream['readLine']): PageStream['nextPage'] {
  const page = readLine().then((line) => (line === undefined ? undefined : (JSON.parse(line) as object)));
  // A failure is reported only if the client asks for this page.
  page.catch(() => {});
  return page;
}

async function takePage(stream: PageStream): Promise<object | undefined> {
  const page = await stream.nextPage;
  stream.nextPage = prefetchPage(stream.readLine);
  return page;
}

/** Sends requests over HTTP. The later pages of a long download arrive while the client stores the earlier. */
export class HttpChannel {
  private readonly serverUrl: string;
  private readonly getToken: () => string;
  private stream: PageStream | undefined;
  /** Where the previous response ended, if more pages follow it. */
  private nextPosition: DownloadPosition | undefined;

  constructor(serverUrl: string, getToken: () => string) {
    this.serverUrl = serverUrl;
    this.getToken = getToken;
  }

  async sendRequest(request: SyncRequest, signal: AbortSignal): Promise<TransportResponse> {
    const { transactions, epoch, cursors } = request;
    const isNextPage = transactions.length === 0 && dequal(this.nextPosition, { epoch, cursors });
    this.nextPosition = undefined;
    // A client that could not store a page gets no stream, which it would discard on each retry.
    const response = await (isNextPage
      ? this.readNextPage(request, signal)
      : this.fetchResponse(request, signal, 'application/json'));
    this.nextPosition = getNextPosition(response.body);
    return response;
  }

  closeStream(): void {
    this.stream?.controller.abort();
    this.stream = undefined;
  }

  private async readNextPage(request: SyncRequest, signal: AbortSignal): Promise<TransportResponse> {
    if (this.stream) {
      forwardAbort(signal, this.stream.controller);
      const page = await takePage(this.stream);
      // A page that is older than the request may lack a change, so it must not end the download.
      if (page) return { status: 200, body: { ...page, hasMore: true } };
    }
    return this.fetchResponse(request, signal, `application/json, ${PAGE_STREAM_MEDIA_TYPE}`);
  }

  private async fetchResponse(
    request: SyncRequest,
    signal: AbortSignal,
    accept: string,
  ): Promise<TransportResponse> {
    this.closeStream();
    // A stream outlives the request that opened it, and that request's signal.
    const controller = new AbortController();
    forwardAbort(signal, controller);
    const response = await fetch(this.serverUrl + SYNC_PATH, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${this.getToken()}`,
        accept,
        'content-type': 'application/json',
      },
      body: JSON.stringify(request),
      signal: controller.signal,
    });
    if (!response.headers.get('content-type')?.startsWith(PAGE_STREAM_MEDIA_TYPE))
      return { status: response.status, body: await response.json() };
    const readLine = createLineReader(response.body!);
    this.stream = { readLine, controller, nextPage: prefetchPage(readLine) };
    return { status: response.status, body: await takePage(this.stream) };
  }
}
