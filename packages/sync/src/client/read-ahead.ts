import { dequal } from 'dequal/lite';
import { syncResponseType, type SyncRequest } from '../protocol.ts';
import type { SyncTransport, TransportResponse } from './transport.ts';

interface Prefetch {
  readonly request: SyncRequest;
  readonly response: Promise<TransportResponse>;
  readonly controller: AbortController;
}

/** Returns the request for the page after `response`, or undefined unless a plain download continues. */
function buildNextRequest(request: SyncRequest, { body }: TransportResponse): SyncRequest | undefined {
  if (request.transactions.length > 0 || !syncResponseType.allows(body) || !body.hasMore) return undefined;
  const cursors = Object.fromEntries(body.spaces.map(({ id, cursor }) => [id, cursor]));
  return { ...request, epoch: body.epoch, cursors };
}

/** A response that is older than the request may lack a change, so it must not end the download. */
function markIncomplete({ status, body }: TransportResponse): TransportResponse {
  return { status, body: status === 200 ? { ...(body as object), hasMore: true } : body };
}

/** Makes `transport` fetch the next page of a download while the client stores the current one. */
export function addReadAhead(transport: SyncTransport): SyncTransport {
  let prefetch: Prefetch | undefined;

  function prefetchNextPage(previousRequest: SyncRequest, previousResponse: TransportResponse): void {
    const request = buildNextRequest(previousRequest, previousResponse);
    if (!request) return;
    const controller = new AbortController();
    const response = transport.sendRequest(request, { signal: controller.signal, isBulk: true });
    // A failure is reported only if the client asks for this page.
    response.catch(() => {});
    prefetch = { request, response, controller };
  }

  function cancelPrefetch(): void {
    prefetch?.controller.abort();
    prefetch = undefined;
  }

  function takePrefetch(request: SyncRequest, signal: AbortSignal): Promise<TransportResponse> | undefined {
    if (!dequal({ ...prefetch?.request, sentAt: request.sentAt }, request)) cancelPrefetch();
    if (!prefetch) return undefined;
    const { response, controller } = prefetch;
    prefetch = undefined;
    signal.addEventListener('abort', () => controller.abort());
    if (signal.aborted) controller.abort();
    return response;
  }

  return {
    async sendRequest(request, options) {
      const prefetched = takePrefetch(request, options.signal);
      const response = await (prefetched ?? transport.sendRequest(request, options));
      prefetchNextPage(request, response);
      return prefetched ? markIncomplete(response) : response;
    },
    connect(onSignal) {
      cancelPrefetch();
      transport.connect(onSignal);
    },
    disconnect() {
      cancelPrefetch();
      transport.disconnect();
    },
  };
}
