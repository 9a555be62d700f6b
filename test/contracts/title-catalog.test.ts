import { matchTitle, MAX_TITLE_RESULTS } from '@all-one/domain/titles';
import { beforeAll, describe, expect, test } from 'vitest';
import { createHttpTitleCatalog } from '../../apps/app/src/services/adapters/http-title-catalog.ts';
import { createJsonTitleCatalog } from '../../dev/titles/json-catalog.ts';
import { loadStarterTitles } from '../../dev/titles/load-starter-titles.ts';
import { STARTER_TITLES } from '../../dev/titles/starter-titles.ts';
import { setUpServer } from '../support/backend.ts';
import { signUpUser } from '../support/server.ts';

const server = setUpServer();

async function openHttpCatalog() {
  await loadStarterTitles(server.services.database);
  const { token } = await signUpUser(server);
  return createHttpTitleCatalog(server.url, () => token);
}

describe.each([
  ['JSON', createJsonTitleCatalog],
  ['HTTP', openHttpCatalog],
])('the %s TitleCatalog', (_name, openCatalog) => {
  let catalog;
  beforeAll(async () => void (catalog = await openCatalog()));

  const searchNames = async (query, type) =>
    (await catalog.search(query, type)).map(({ title, year }) => `${title} (${year})`);

  test('gives a result its title, year, externalId, type and poster', async () => {
    expect(await catalog.search('Harbour Lights')).toEqual([
      {
        title: 'Harbour Lights',
        year: '2019',
        externalId: 'tt0000001',
        type: 'movie',
        posterUrl: expect.any(String),
      },
    ]);
  });

  test("adds the runtime, the rating and the rating's source in the detail", async () => {
    expect(await catalog.detail('tt0000001')).toMatchObject({
      title: 'Harbour Lights',
      runtime: '104 min',
      rating: '7.1',
      ratingSource: 'Sample data',
    });
  });

  test('has no detail for an unknown externalId', async () => {
    expect(await catalog.detail('unknown-1')).toBeNull();
  });

  test('provides a poster that loads without a session', async () => {
    const [{ posterUrl }] = await catalog.search('amelie');
    const response = await fetch(new URL(posterUrl, server.url));
    expect(response.headers.get('content-type')).toBe('image/svg+xml');
    expect(await response.text()).toContain('Amélie');
  });

  test.each([
    ['matrix', 'The Matrix (1999)'],
    ['  THE   godfather ', 'The Godfather (1972)'],
    ['amelie', 'Amélie (2001)'],
    ['spiderman', 'Spider-Man (2002)'],
    ['spider man', 'Spider-Man (2002)'],
    ['starwars', 'Star Wars (1977)'],
    ['schindlers list', "Schindler's List (1993)"],
    ['pride and prejudice', 'Pride & Prejudice (2005)'],
    ['up', 'Up (2009)'],
    ['breaking b', 'Breaking Bad (2008)'],
    ['dune 1984', 'Dune (1984)'],
    ['Dune (2021)', 'Dune (2021)'],
    ['blade runner 2049', 'Blade Runner 2049 (2017)'],
    ['1917', '1917 (2019)'],
    ['dark', 'Dark (2017)'],
  ])('puts first, for "%s", %s', async (query, expected) => {
    expect((await searchNames(query))[0]).toBe(expected);
  });

  test('restricts results to the given type', async () => {
    expect([await searchNames('fargo', 'movie'), await searchNames('fargo', 'series')]).toEqual([
      ['Fargo (1996)'],
      ['Fargo (2014)'],
    ]);
  });

  test.each(['zzqqxx', '%%', "' | !:*\\", '\u0000\u0000', '🎬🎬'])('has no results for %j', async (query) => {
    expect(await catalog.search(query)).toEqual([]);
  });

  test('limits the number of results', async () => {
    expect(await catalog.search('th')).toHaveLength(MAX_TITLE_RESULTS);
  });

  test('finds every starter title by its name, year and type', async () => {
    const matchedIds = [];
    for (const record of STARTER_TITLES) matchedIds.push((await matchTitle(catalog, record))?.externalId);
    expect(matchedIds).toEqual(STARTER_TITLES.map(({ externalId }) => externalId));
  });
});
