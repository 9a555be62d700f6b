import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { matchTitle } from '@all-one/domain/titles';
import { enqueueJobs } from '@all-one/server/jobs/queue';
import { loadTitles } from '@all-one/server/titles/loader/load-titles';
import { createDirectoryReader, createNetworkReader } from '@all-one/server/titles/loader/source-readers';
import { upsertTitles } from '@all-one/server/titles/title-table';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createHttpTitleCatalog } from '../../apps/app/src/services/adapters/http-title-catalog.ts';
import { loadStarterTitles } from '../../dev/titles/load-starter-titles.ts';
import { setUpServer } from '../support/backend.ts';
import { signUpUser } from '../support/server.ts';
import {
  buildTitleInput,
  respondWithJson,
  serveTitleFixtures,
  TITLE_FIXTURE_DIRECTORY,
} from '../support/title-sources.ts';

const server = setUpServer();
let catalog, database, handlers;

beforeAll(async () => {
  const { token } = await signUpUser(server);
  catalog = createHttpTitleCatalog(server.url, () => token);
  ({ database } = server.services);
  ({ handlers } = server.titleSources);
});

const searchNames = async (query) => (await catalog.search(query)).map(({ title }) => title);
const readTitleRows = () => database.selectFrom('titles').selectAll().orderBy('external_id').execute();
const loadFromDirectory = () => loadTitles(database, createDirectoryReader(TITLE_FIXTURE_DIRECTORY));
const loadFromStandIn = () =>
  loadTitles(database, createNetworkReader(server.services.settings.titleSources));

async function resetCatalog() {
  await database.deleteFrom('titles').execute();
  await serveTitleFixtures(server.titleSources);
}

function runCommand(commandArguments, databaseUrl = server.services.settings.databaseUrl) {
  return promisify(execFile)(
    process.execPath,
    ['apps/server/src/titles/loader/main.ts', ...commandArguments],
    {
      env: { ...server.titleSources.environment, DATABASE_URL: databaseUrl },
    },
  );
}

describe('a loaded catalogue', () => {
  beforeAll(loadFromDirectory);

  test("joins a film's runtime and rating from the other files", async () => {
    expect(await catalog.detail('omdb-movie-42')).toMatchObject({
      title: 'Harbour Lights',
      year: '2019',
      runtime: '104 min',
      rating: '7.1',
      ratingSource: 'omdb.org',
      voteCount: 12,
    });
  });

  test('keeps a film and a series with the same number apart', async () => {
    expect((await catalog.search('harbour')).map(({ externalId }) => externalId).sort()).toEqual([
      'omdb-movie-42',
      'tvmaze-series-42',
    ]);
  });

  test.each(['sea beacon', '海と灯', 'leuchtturm', 'umi to todai'])(
    'finds a film under its English name by "%s"',
    async (query) => {
      expect(await searchNames(query)).toEqual(['The Sea and the Beacon']);
    },
  );

  test('reads escaped quotes', async () => {
    expect(await searchNames('winter')).toEqual(['Waiting for "Winter", Again']);
  });

  test('reports a missing date, a runtime of 0 and no votes as unknown', async () => {
    expect(await catalog.detail('omdb-movie-44')).toMatchObject({
      year: '',
      runtime: null,
      rating: null,
      ratingSource: null,
    });
  });

  test('uses the average runtime of a series that has no fixed one', async () => {
    expect((await catalog.detail('tvmaze-series-43')).runtime).toBe('47 min');
  });

  test('leaves out erotic titles with under five votes', async () => {
    expect(await searchNames('adult')).toEqual(['Mainstream Adult Drama']);
  });

  test('finds a misspelled title', async () => {
    expect((await searchNames('harbor ligts'))[0]).toBe('Harbour Lights');
  });

  test('finds a title by its IMDb link', async () => {
    expect(await searchNames('imdb.com/title/tt0000002/')).toEqual(['Harbour Patrol']);
  });

  test('matches an imported row by its IMDb id, whatever its name', async () => {
    const match = await matchTitle(catalog, { imdbId: 'tt0000001', title: 'Hafenlichter', year: null });
    expect(match.externalId).toBe('omdb-movie-42');
  });

  test('finds a title that is not among the popular ones', async () => {
    await upsertTitles(database, [buildTitleInput({ externalId: 'rare-1', title: 'A Seldom Seen Picture' })]);
    expect(await searchNames('seldom pic')).toEqual(['A Seldom Seen Picture']);
  });

  test('is not mixed with the starter titles', async () => {
    await loadStarterTitles(database);
    expect(await searchNames('harbour lights')).toEqual(['Harbour Lights']);
  });
});

describe('loading over HTTP', () => {
  beforeEach(resetCatalog);

  test('changes nothing when the same data was loaded before', async () => {
    await loadFromDirectory();
    const expectedRows = await readTitleRows();
    await loadFromStandIn();
    expect(await readTitleRows()).toEqual(expectedRows);
  });

  test('keeps the externalId of a renamed title', async () => {
    await loadFromDirectory();
    handlers.set('/tvmaze/shows?page=0', respondWithJson([{ id: 42, name: 'Coast Guard' }]));
    await loadFromStandIn();
    expect(await catalog.search('coast guard')).toMatchObject([{ externalId: 'tvmaze-series-42' }]);
  });

  test('reads past an empty page', async () => {
    handlers.set('/tvmaze/shows?page=0', respondWithJson([]));
    handlers.set('/tvmaze/shows?page=1', respondWithJson([{ id: 300, name: 'Second Page' }]));
    await loadFromStandIn();
    expect(await searchNames('second page')).toEqual(['Second Page']);
  });

  test('retries after a 429', async () => {
    const responders = [(response) => response.writeHead(429).end(), handlers.get('/tvmaze/shows?page=0')];
    handlers.set('/tvmaze/shows?page=0', (response) => responders.shift()(response));
    await loadFromStandIn();
    expect(await searchNames('night ferry')).toEqual(['Night Ferry']);
  });

  test('leaves search working while it runs', async () => {
    const { promise: pendingResponse, resolve } = Promise.withResolvers();
    handlers.set('/tvmaze/shows?page=0', resolve);
    const load = loadFromStandIn();
    const response = await pendingResponse;
    expect(await searchNames('harbour lights')).toEqual(['Harbour Lights']);
    respondWithJson([])(response);
    await load;
  });

  test('loads one source although the other fails', async () => {
    handlers.delete('/omdb/data/all_votes.csv.bz2');
    await expect(loadFromStandIn()).rejects.toThrow('Cannot read all_votes.csv.bz2');
    expect(await searchNames('harbour')).toEqual(['Harbour Patrol']);
  });

  test.each([
    ['truncated', 'all_votes', 60],
    ['empty', 'all_votes', 0],
    ['in another format', 'image_ids', undefined],
  ])('keeps the stored ratings when their file is %s', async (_description, servedName, byteCount) => {
    await loadFromDirectory();
    const content = await readFile(`${TITLE_FIXTURE_DIRECTORY}/omdb/${servedName}.csv.bz2`);
    handlers.set('/omdb/data/all_votes.csv.bz2', (response) => response.end(content.subarray(0, byteCount)));
    await expect(loadFromStandIn()).rejects.toThrow('Cannot read all_votes.csv.bz2');
    expect((await catalog.detail('omdb-movie-42')).rating).toBe('7.1');
  });

  test('is what the refresh job does', async () => {
    await enqueueJobs(database, 'refresh-titles', [{ payload: {}, maxAttempts: 1 }]);
    await expect
      .poll(() => catalog.detail('tvmaze-series-42'), { timeout: 90_000, interval: 200 })
      .not.toBeNull();
  });
});

describe('the titles command', () => {
  beforeEach(resetCatalog);

  test('loads a directory and reports its progress', async () => {
    const { stdout } = await runCommand([TITLE_FIXTURE_DIRECTORY]);
    expect(stdout).toContain('omdb.org: 4 titles loaded');
    expect(await readTitleRows()).toHaveLength(6);
  });

  test('names a missing setting and fails', async () => {
    await expect(runCommand([TITLE_FIXTURE_DIRECTORY], '')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('DATABASE_URL is not set.'),
    });
  });
});
