import { randomUUID } from 'node:crypto';
import { downloadPoster, MAX_POSTER_BYTES } from '@all-one/server/titles/download-poster';
import { loadTitles } from '@all-one/server/titles/loader/load-titles';
import { createDirectoryReader } from '@all-one/server/titles/loader/source-readers';
import { upsertTitles } from '@all-one/server/titles/title-table';
import { expect, onTestFinished, test } from 'vitest';
import { startLocalServer } from '../../dev/local-server.ts';
import { setUpServer } from '../support/backend.ts';
import { buildTitleInput, TITLE_FIXTURE_DIRECTORY } from '../support/title-sources.ts';

const HOUR_MS = 3_600_000;
const DRAWN_POSTER = { type: 'image/svg+xml' };

let clockOffsetMs = 0;
const server = setUpServer({ getTime: () => Date.now() + clockOffsetMs });

const buildJpeg = (text) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(text)]);
const respondWithJpeg = (text) => (response) => response.end(buildJpeg(text));
const countRequests = (text) =>
  server.titleSources.requestedPaths.filter((path) => path.includes(text)).length;

/** Stores a film whose artwork `handler` serves, and returns its externalId. */
async function storeFilm(handler, externalId = randomUUID()) {
  const posterPath = `/image/${externalId}.jpeg?v=${randomUUID()}`;
  server.titleSources.handlers.set(`/omdb${posterPath}`, handler);
  await upsertTitles(server.services.database, [buildTitleInput({ externalId, title: 'Film', posterPath })]);
  return externalId;
}

async function fetchPoster(externalId, { url } = server) {
  const response = await fetch(`${url}/api/posters/${externalId}`);
  return {
    status: response.status,
    type: response.headers.get('content-type'),
    content: Buffer.from(await response.arrayBuffer()),
  };
}

test("a film and a series with the same number each get their own source's poster", async () => {
  await loadTitles(server.services.database, createDirectoryReader(TITLE_FIXTURE_DIRECTORY));
  server.titleSources.handlers.set('/omdb/image/default/7.jpeg?v=2', respondWithJpeg('film'));
  server.titleSources.handlers.set('/tvmaze-images/uploads/42.jpg', respondWithJpeg('series'));
  expect([await fetchPoster('omdb-movie-42'), await fetchPoster('tvmaze-series-42')]).toEqual([
    { status: 200, type: 'image/jpeg', content: buildJpeg('film') },
    { status: 200, type: 'image/jpeg', content: buildJpeg('series') },
  ]);
});

test('concurrent and later requests to two servers cause one download', async () => {
  const secondServer = await startLocalServer({
    environment: {
      DATABASE_URL: server.services.settings.databaseUrl,
      LOG_LEVEL: 'error',
      ...server.titleSources.environment,
    },
  });
  onTestFinished(() => secondServer.stop());
  const externalId = await storeFilm(respondWithJpeg('once'));
  const posters = await Promise.all(
    [server, secondServer, server, secondServer].map((target) => fetchPoster(externalId, target)),
  );
  posters.push(await fetchPoster(externalId, secondServer));
  expect(posters.map(({ content }) => content)).toEqual(Array(5).fill(buildJpeg('once')));
  expect(countRequests(externalId)).toBe(1);
});

test('a poster that the source has replaced is downloaded again', async () => {
  const externalId = await storeFilm(respondWithJpeg('old'));
  await fetchPoster(externalId);
  await storeFilm(respondWithJpeg('new'), externalId);
  expect((await fetchPoster(externalId)).content).toEqual(buildJpeg('new'));
});

test.each([
  ['an error', (response) => response.writeHead(500).end()],
  [
    'markup labelled as JPEG',
    (response) => response.writeHead(200, { 'content-type': 'image/jpeg' }).end('<html>'),
  ],
  ['an image over the size limit', respondWithJpeg('x'.repeat(MAX_POSTER_BYTES))],
])('the drawn poster is served when the source sends %s', async (_description, handler) => {
  expect(await fetchPoster(await storeFilm(handler))).toMatchObject(DRAWN_POSTER);
});

test('a redirect is not followed', async () => {
  const location = `${server.titleSources.url}/redirect-target`;
  const externalId = await storeFilm((response) => response.writeHead(302, { location }).end());
  expect(await fetchPoster(externalId)).toMatchObject(DRAWN_POSTER);
  expect(countRequests('/redirect-target')).toBe(0);
});

test('a download whose body stalls times out', async () => {
  server.titleSources.handlers.set('/stalled', (response) => response.write(buildJpeg('start')));
  await expect(downloadPoster(server.titleSources.url, '/stalled', 100)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('a failed download is repeated only after an hour', async () => {
  const externalId = await storeFilm((response) => response.writeHead(503).end());
  await fetchPoster(externalId);
  await fetchPoster(externalId);
  expect(countRequests(externalId)).toBe(1);
  clockOffsetMs = HOUR_MS;
  onTestFinished(() => void (clockOffsetMs = 0));
  await fetchPoster(externalId);
  expect(countRequests(externalId)).toBe(2);
});

test('an unknown title has no poster', async () => {
  expect((await fetchPoster('unknown-1')).status).toBe(404);
});
