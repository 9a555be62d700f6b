import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Small invented files in the sources' formats. `bzcat` shows the compressed ones. */
export const TITLE_FIXTURE_DIRECTORY = fileURLToPath(new URL('../fixtures/titles', import.meta.url));

export function respondWithJson(value) {
  return (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(value));
}

/** Makes the stand-in serve the fixtures, and nothing else. */
export async function serveTitleFixtures({ handlers, requestedPaths }) {
  handlers.clear();
  requestedPaths.length = 0;
  for (const fileName of await readdir(join(TITLE_FIXTURE_DIRECTORY, 'omdb'))) {
    const content = await readFile(join(TITLE_FIXTURE_DIRECTORY, 'omdb', fileName));
    handlers.set(`/omdb/data/${fileName}`, (response) => response.end(content));
  }
  const shows = JSON.parse(await readFile(join(TITLE_FIXTURE_DIRECTORY, 'tvmaze', 'shows.json'), 'utf8'));
  handlers.set('/tvmaze/shows?page=0', respondWithJson(shows));
}

export function buildTitleInput(fields) {
  return {
    type: 'movie',
    source: 'omdb.org',
    year: null,
    runtimeMinutes: null,
    rating: null,
    voteCount: null,
    popularity: 0,
    ...fields,
  };
}
