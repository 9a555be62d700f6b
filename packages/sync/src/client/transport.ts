import type { SyncRequest } from '../protocol.ts';

export interface TransportResponse {
  /** An HTTP status code, whichever channel carried the request. */
  readonly status: number;
  readonly body: unknown;
}

export interface RequestOptions {
  readonly signal: AbortSignal;
  /** The response may be large, so a compressed channel is preferable to a low-latency one. */
  readonly isBulk: boolean;
}

/** The client's link to the server. At most one request is in flight. */
export interface SyncTransport {
  sendRequest(request: SyncRequest, options: RequestOptions): Promise<TransportResponse>;
  /** Starts listening, dropping any earlier connection. `onSignal` means that an exchange is due. */
  connect(onSignal: () => void): void;
  disconnect(): void;
}
