import { SOCKET_PATH, SYNC_PATH, type SyncRequest } from '../protocol.ts';
import { LiveSocket } from './live-socket.ts';
import { addReadAhead } from './read-ahead.ts';
import type { SyncTransport, TransportResponse } from './transport.ts';

/** Sends over the socket while it is ready, and over HTTP otherwise. */
export function createNetworkTransport(serverUrl: string, getToken: () => string): SyncTransport {
  let socket: LiveSocket | undefined;

  async function sendOverHttp(request: SyncRequest, signal: AbortSignal): Promise<TransportResponse> {
    const response = await fetch(serverUrl + SYNC_PATH, {
      method: 'POST',
      headers: { authorization: `Bearer ${getToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify(request),
      signal,
    });
    return { status: response.status, body: await response.json() };
  }

  return addReadAhead({
    async sendRequest(request, { signal, isBulk }) {
      const announcedResponse = socket?.takeAnnouncedResponse(request);
      if (announcedResponse) return announcedResponse;
      if (isBulk || !socket?.isReady) return sendOverHttp(request, signal);
      // A closed socket does not mean that the server is unreachable, and repeating a request is safe.
      return socket.sendRequest(request, signal).catch(() => sendOverHttp(request, signal));
    },
    connect(onSignal) {
      socket?.close();
      socket = new LiveSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, getToken, onSignal);
    },
    disconnect: () => socket?.close(),
  });
}
