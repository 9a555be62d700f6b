import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

export interface SentryReceiver {
  readonly dsn: string;
  /** Shows the events as JSON. */
  readonly url: string;
  /** The URL, headers and body of every request, exactly as an SDK sent them. */
  readonly requests: readonly { url?: string; headers: object; body: string }[];
  listEvents(): object[];
  stop(): void;
}

function readBody(request: IncomingMessage): Promise<string> {
  return readText(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
}

/** An envelope is a header line, then a header line and a payload line for each item. */
function parseEvents(envelope: string): object[] {
  const lines = envelope
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return lines.filter((_line, index) => lines[index - 1]?.type === 'event');
}

/** Starts a server on loopback that takes Sentry's envelope requests and keeps them. */
export async function startSentryReceiver(): Promise<SentryReceiver> {
  const requests: SentryReceiver['requests'][number][] = [];
  const listEvents = (): object[] => requests.flatMap(({ body }) => parseEvents(body));

  const server = createServer((request, response) => {
    response.setHeader('access-control-allow-origin', '*').setHeader('content-type', 'application/json');
    if (request.method !== 'POST') return void response.end(JSON.stringify(listEvents(), null, 2));
    readBody(request).then(
      (body) => {
        requests.push({ url: request.url, headers: request.headers, body });
        response.end('{}');
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    dsn: `http://local@${host}/1`,
    url: `http://${host}`,
    requests,
    listEvents,
    stop: () => server.close().closeAllConnections(),
  };
}
