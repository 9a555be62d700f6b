import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createJsonTitleCatalog } from '../../../../dev/titles/json-catalog.ts';
import { drawPoster, drawPosterDataUrl, hashTitle, matchTitle, posterUrlType } from './index.ts';

test.each([
  [{ title: 'Dune', year: 1984 }, 'sample-movie-dune-1984'],
  [{ title: 'AMELIE', year: 2002 }, 'sample-movie-amelie-2001'],
  [{ title: 'Fargo', year: null, type: 'series' }, 'sample-series-fargo-2014'],
  [{ title: 'Jaws', year: 1975, imdbId: 'tt9999999' }, 'sample-movie-jaws-1975'],
  [{ title: 'Jaws', year: 1975, imdbId: 'up' }, 'sample-movie-jaws-1975'],
  [{ title: 'Dune', year: 2000 }, undefined],
  [{ title: 'Blade', year: 1982 }, undefined],
  [{ title: 'M', year: null }, undefined],
])('matchTitle resolves %j to %s', async (reference, expectedId) => {
  expect((await matchTitle(createJsonTitleCatalog(), reference))?.externalId).toBe(expectedId);
});

test('the hash that stored ids derive from is stable', () => {
  expect(hashTitle('Up')).toBe((7 * 1021 + 117) * 1021 + 112);
});

test('a drawn poster escapes markup in the title', () => {
  expect(drawPoster({ title: '<b>&', year: '' })).toContain('&lt;b&gt;&amp;');
});

test('any title has a drawn poster that a watch item can store', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 500, size: 'max' }), (title) => {
      expect(posterUrlType.allows(drawPosterDataUrl({ title, year: '2020' }))).toBe(true);
    }),
  );
});
