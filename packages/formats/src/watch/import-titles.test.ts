import { watchItemEntity, watchRatingEntity } from '@all-one/domain/watch';
import { expect, test } from 'vitest';
import { createTransferAccount, readFixture } from '../../../../test/support/transfer.ts';

const DIARY = readFixture('letterboxd-diary.csv');
const FILM_LIST = 'Date,Name,Year,Letterboxd URI\n2026-01-01,Metropolis,1927,https://example.com/1';
const DETAIL = {
  externalId: 'film-1',
  title: 'Metropolis',
  year: '1927',
  type: 'movie',
  posterUrl: '/posters/1',
  runtime: '153 min',
  rating: '8.1',
};
const titleCatalog = { search: async () => [DETAIL], detail: async () => DETAIL };

test('a rewatched film is one title, with its latest date and its rating', async () => {
  const account = await createTransferAccount();
  await account.importFile(DIARY);
  expect(account.readAll(watchItemEntity)).toMatchObject([
    { year: '1927', watchedOn: '2026-09-01' },
    { year: '2001' },
  ]);
  expect(account.readAll(watchRatingEntity)).toMatchObject([{ stars: 4.5 }]);
});

test('an IMDb title is watched if it is rated, out of ten', async () => {
  const account = await createTransferAccount();
  await account.importFile(readFixture('imdb.csv'));
  expect(account.readAll(watchItemEntity)).toMatchObject([
    { type: 'movie', watched: true },
    { type: 'series', watched: false },
  ]);
  expect(account.readAll(watchRatingEntity)).toMatchObject([{ stars: 3.5 }]);
});

test.each([
  ['watched.csv', 'watched'],
  ['Watchlist (1).csv', 'watchlist'],
  ['films.csv', null],
])('the films of %s are taken as %s', async (name, expected) => {
  const { options } = await (await createTransferAccount()).planFile(FILM_LIST, { name });
  expect(options.find((option) => option.name === 'watchState').value).toBe(expected);
});

test("a diary marks the watchlist's film as watched", async () => {
  const account = await createTransferAccount();
  await account.importFile(FILM_LIST, { name: 'watchlist.csv' });
  await account.importFile(DIARY);
  expect(account.readAll(watchItemEntity).map(({ watched }) => watched)).toEqual([true, true]);
});

test('online, a title takes the facts of its catalogue match', async () => {
  const account = await createTransferAccount({ titleCatalog });
  await account.importFile(DIARY);
  expect(account.readAll(watchItemEntity)).toMatchObject([
    { ...DETAIL, watched: true },
    { year: '2001', posterUrl: null },
  ]);
});

test('a matched title is recognised in the next import', async () => {
  const account = await createTransferAccount({ titleCatalog });
  await account.importFile(DIARY);
  expect((await account.planFile(DIARY)).changes).toEqual([]);
});

test('titles are kept as written when the catalogue fails', async () => {
  const account = await createTransferAccount({
    titleCatalog: { search: () => Promise.reject(new Error('Timeout')) },
  });
  await account.importFile(DIARY);
  expect(account.readAll(watchItemEntity)).toHaveLength(2);
});
