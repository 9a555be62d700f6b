import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { setTimeout as sleep } from 'node:timers/promises';
import ky from 'ky';
import type { TitleSourceUrls } from '../sources.ts';

/** TVmaze allows 20 requests in 10 seconds. */
const TVMAZE_REQUEST_INTERVAL_MS = 500;
/** Covers the whole body, which is read only as fast as the database takes its rows. */
const DOWNLOAD_TIMEOUT_MS = 30 * 60 * 1000;

/** The raw data of both sources, from the network or from a directory. */
export interface SourceReader {
  /** Resolves with the bzip2-compressed content. */
  openOmdbFile(fileName: string): Promise<Readable>;
  readTvmazePages(): AsyncIterable<unknown>;
}

export function createDirectoryReader(directory: string): SourceReader {
  return {
    openOmdbFile: async (fileName) => (await open(join(directory, 'omdb', fileName))).createReadStream(),
    async *readTvmazePages() {
      yield JSON.parse(await readFile(join(directory, 'tvmaze', 'shows.json'), 'utf8'));
    },
  };
}

export function createNetworkReader(urls: TitleSourceUrls): SourceReader {
  // ky retries a 429 or 5xx with exponential backoff; seven retries outlast TVmaze's 10-second window.
  const client = ky.create({ retry: 7, timeout: 30_000 });
  return {
    async openOmdbFile(fileName) {
      const { body } = await client(`${urls.omdb}/data/${fileName}`, {
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
      return Readable.fromWeb(body as ReadableStream);
    },
    async *readTvmazePages() {
      for (let page = 0; ; page += 1) {
        const response = await client(`${urls.tvmazeApi}/shows?page=${page}`, {
          throwHttpErrors: (status) => status !== 404 || page === 0,
        });
        // A short or empty page is not the last one.
        if (response.status === 404) return;
        yield await response.json();
        await sleep(TVMAZE_REQUEST_INTERVAL_MS);
      }
    },
  };
}
