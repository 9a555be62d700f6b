import { dequal } from 'dequal/lite';
import { serverMessageType, type ClientMessage, type SyncRequest } from '../protocol.ts';
import { computeBackoffMs } from './backoff.ts';
import type { TransportResponse } from './transport.ts';

const CONNECT_TIMEOUT_MS = 10_000;

interface PendingRequest {
  readonly resolve: (response: TransportResponse) => void;
  readonly reject: (error: Error) => void;
}

/** An authenticated WebSocket that reconnects until it is closed. */
export class LiveSocket {
  isReady = false;
  private readonly url: string;
  private readonly getToken: () => string;
  private readonly onSignal: () => void;
  private socket: WebSocket | undefined;
  private pendingRequest: PendingRequest | undefined;
  /** Those of the latest announcement, if it had any. */
  private announcedChanges: { since: object; body: unknown } | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(url: string, getToken: () => string, onSignal: () => void) {
    this.url = url;
    this.getToken = getToken;
    this.onSignal = onSignal;
    this.openSocket();
  }

  /** Returns the response to `request` if the server has already sent it, with an announcement. */
  takeAnnouncedResponse({ transactions, epoch, cursors }: SyncRequest): TransportResponse | undefined {
    const changes = this.announcedChanges;
    this.announcedChanges = undefined;
    const isMatch = changes && transactions.length === 0 && dequal(changes.since, { epoch, cursors });
    return isMatch ? { status: 200, body: changes.body } : undefined;
  }

  sendRequest(request: SyncRequest, signal: AbortSignal): Promise<TransportResponse> {
    return new Promise((resolve, reject) => {
      const pendingRequest = { resolve, reject };
      this.pendingRequest = pendingRequest;
      // Responses carry no request id, so a late one must not reach the next request.
      signal.addEventListener('abort', () => {
        if (this.pendingRequest === pendingRequest) this.scheduleReconnect();
      });
      this.sendMessage({ type: 'sync', request });
    });
  }

  close(): void {
    clearTimeout(this.timer);
    this.isReady = false;
    this.announcedChanges = undefined;
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onerror = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
    this.pendingRequest?.reject(new Error('Socket closed before the response arrived'));
    this.pendingRequest = undefined;
  }

  private openSocket(): void {
    this.socket = new WebSocket(this.url);
    this.timer = setTimeout(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
    // The token goes in a message, because proxies log URLs.
    this.socket.onopen = () => this.sendMessage({ type: 'authenticate', token: this.getToken() });
    this.socket.onmessage = (event) => this.handleMessage(JSON.parse(String(event.data)));
    this.socket.onerror = this.socket.onclose = () => this.scheduleReconnect();
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private handleMessage(message: unknown): void {
    // A newer server may send types that this release does not know.
    if (!serverMessageType.allows(message)) return;
    if (message.type === 'response') {
      this.pendingRequest?.resolve(message);
      this.pendingRequest = undefined;
      return;
    }
    clearTimeout(this.timer);
    this.announcedChanges = message.changes;
    this.isReady = true;
    this.failureCount = 0;
    this.onSignal();
  }

  private scheduleReconnect(): void {
    this.close();
    this.timer = setTimeout(() => {
      this.openSocket();
      // Where sockets are blocked, this makes the client poll over HTTP.
      this.onSignal();
    }, computeBackoffMs(this.failureCount++));
  }
}
