import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface TitleSourceStandIn {
  readonly url: string;
  /** The server settings that point every title source here. */
  readonly environment: Readonly<Record<string, string>>;
  /** By path and query. Any other request gets a 404. */
  readonly handlers: Map<string, (response: ServerResponse) => void>;
  readonly requestedPaths: string[];
  stop(): Promise<void>;
}

/** Stands in on loopback for omdb.org, TVmaze's API and TVmaze's image host. */
export async function startTitleSourceStandIn(): Promise<TitleSourceStandIn> {
  const handlers: TitleSourceStandIn['handlers'] = new Map();
  const requestedPaths: string[] = [];
  const server = createServer(({ url: path = '' }, response) => {
    requestedPaths.push(path);
    const handler = handlers.get(path);
    if (handler) handler(response);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    environment: {
      OMDB_URL: `${url}/omdb`,
      TVMAZE_API_URL: `${url}/tvmaze`,
      TVMAZE_IMAGES_URL: `${url}/tvmaze-images`,
    },
    handlers,
    requestedPaths,
    stop() {
      server.closeAllConnections();
      return server[Symbol.asyncDispose]();
    },
  };
}
