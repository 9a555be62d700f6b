import { findImdbId } from '@all-one/domain/titles';
import { type } from 'arktype';
import { TVMAZE_SOURCE } from '../sources.ts';
import type { TitleInput } from '../title-table.ts';
import type { SourceReader } from './source-readers.ts';
import { cleanRating, cleanRuntime, cleanTitle, parseYear } from './source-values.ts';

const showType = type({
  id: 'number.integer >= 0',
  name: 'string',
  'premiered?': 'string | null',
  'runtime?': 'number | null',
  'averageRuntime?': 'number | null',
  'weight?': 'number | null',
  'rating?': type({ 'average?': 'number | null' }).or('null'),
  'externals?': type({ 'imdb?': 'string | null' }).or('null'),
  'image?': type({ 'medium?': 'string | null' }).or('null'),
});

/** `weight` is a percentile, so a steep curve keeps all but the top few series below well-known films. */
function estimatePopularity(weight: number): number {
  return 85 * (Math.min(weight, 100) / 100) ** 8;
}

function convertShow(show: typeof showType.infer, title: string): TitleInput {
  return {
    externalId: `tvmaze-series-${show.id}`,
    source: TVMAZE_SOURCE,
    type: 'series',
    title,
    year: parseYear(show.premiered),
    runtimeMinutes: cleanRuntime(show.runtime ?? show.averageRuntime),
    rating: cleanRating(show.rating?.average),
    voteCount: null,
    imdbId: findImdbId(show.externals?.imdb ?? ''),
    // The host is dropped: posters come only from the configured one.
    posterPath: URL.parse(show.image?.medium ?? '')?.pathname,
    popularity: estimatePopularity(show.weight ?? 0),
  };
}

export async function* readTvmazeSeries(reader: SourceReader): AsyncGenerator<TitleInput> {
  for await (const page of reader.readTvmazePages()) {
    if (!Array.isArray(page)) throw new Error('TVmaze index page is not an array');
    const shows = page.filter(showType.allows);
    // One malformed show is skipped, but a page with no valid one means that the format has changed.
    if (page.length > 0 && shows.length === 0) showType.assert(page[0]);
    for (const show of shows) {
      const title = cleanTitle(show.name);
      if (title !== null) yield convertShow(show, title);
    }
  }
}
