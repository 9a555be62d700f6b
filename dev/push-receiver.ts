import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { PushMessage } from '@all-one/server/push/delivery';
import type { PushClient } from '@all-one/server/push/push-client';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Pool } from 'undici';

const MAX_MESSAGE_BYTES = 4096;

function buildError(error: 'DeviceNotRegistered' | 'MessageTooBig'): ExpoPushErrorReceipt {
  return { status: 'error', message: error, details: { error } };
}

/** A loopback stand-in for Expo's push service, written from expo-server-sdk's types. It delivers nothing. */
export class PushReceiver {
  /** The accepted messages, oldest first. */
  readonly messages: PushMessage[] = [];
  /** Tokens that get `DeviceNotRegistered`, and whether that is at once or only in the receipt. */
  readonly deadTokens = new Map<string, 'ticket' | 'receipt'>();
  /** Runs before a send is answered, and may wait. A returned HTTP status fails the request. */
  interceptSend: ((messages: PushMessage[]) => Promise<number | void> | number | void) | undefined;
  onMessage: ((message: PushMessage) => void) | undefined;

  private readonly receipts = new Map<string, ExpoPushReceipt>();
  private readonly server = createServer((request, response) => {
    void this.handleRequest(request)
      .catch(() => ({ status: 400, data: undefined }))
      .then(({ status, data }) => {
        response.writeHead(status, { 'content-type': 'application/json' });
        response.end(JSON.stringify(data ? { data } : { errors: [{ message: `Status ${status}` }] }));
      });
  });

  /** Returns the real SDK client. Its pool connects to this receiver, whichever host a request names. */
  async start(): Promise<PushClient> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.server.address() as AddressInfo;
    return new Expo({ httpAgent: new Pool(`http://127.0.0.1:${port}`) });
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  private async handleRequest(request: IncomingMessage): Promise<{ status: number; data?: object }> {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const body = await json(isCompressed ? request.pipe(createGunzip()) : request);
    if (request.url === '/--/api/v2/push/getReceipts') {
      const { ids } = body as { ids: string[] };
      return { status: 200, data: Object.fromEntries(ids.map((id) => [id, this.receipts.get(id)])) };
    }
    if (request.url !== '/--/api/v2/push/send') return { status: 404 };
    const messages = body as PushMessage[];
    const failureStatus = await this.interceptSend?.(messages);
    if (failureStatus) return { status: failureStatus };
    return { status: 200, data: messages.map((message) => this.issueTicket(message)) };
  }

  private issueTicket(message: PushMessage): ExpoPushTicket {
    if (this.deadTokens.get(message.to) === 'ticket') return buildError('DeviceNotRegistered');
    if (Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES) return buildError('MessageTooBig');
    const id = randomUUID();
    this.receipts.set(
      id,
      this.deadTokens.has(message.to) ? buildError('DeviceNotRegistered') : { status: 'ok' },
    );
    this.messages.push(message);
    this.onMessage?.(message);
    return { status: 'ok', id };
  }
}
