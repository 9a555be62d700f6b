import { SOCKET_PATH } from '../protocol.ts';
import { HttpChannel } from './http-channel.ts';
import { LiveSocket } from './live-socket.ts';
import type { SyncTransport } from './transport.ts';

/** Sends over the socket while it is ready, and over HTTP otherwise. */
export function createNetworkTransport(serverUrl: string, getToken: () => string): SyncTransport {
  const http = new HttpChannel(serverUrl, getToken);
  let socket: LiveSocket | undefined;

  function disconnect(): void {
    http.closeStream();
    socket?.close();
  }

  return {
    async sendRequest(request, { signal, isBulk }) {
      const announcedResponse = socket?.takeAnnouncedResponse(request);
      if (announcedResponse) return announcedResponse;
      if (isBulk || !socket?.isReady) return http.sendRequest(request, signal);
      // A closed socket does not mean that the server is unreachable, and repeating a request is safe.
      return socket.sendRequest(request, signal).catch(() => http.sendRequest(request, signal));
    },
    connect(onSignal) {
      disconnect();
      socket = new LiveSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, getToken, onSignal);
    },
    disconnect,
  };
}
