import { OMDB_SOURCE } from '../sources.ts';
import type { TitleInput } from '../title-table.ts';
import { readOmdbRows } from './omdb-csv.ts';
import { readFilmFacts, type FilmFacts } from './omdb-facts.ts';
import type { SourceReader } from './source-readers.ts';
import { cleanRating, cleanRuntime, cleanTitle, parseYear } from './source-values.ts';

/** The erotic categories also hold a few mainstream films, which have at least this many votes. */
const MIN_MAINSTREAM_VOTE_COUNT = 5;

/** Maps `value` to the range 0 to 1 on a logarithmic scale. */
function scaleLogarithmically(value: number | undefined, maximum: number): number {
  return value && value > 0 ? Math.min(1, Math.log1p(value) / Math.log1p(maximum)) : 0;
}

/** Votes are few and favour old films, so takings, Wikipedia articles and artwork count too. */
function estimatePopularity({ voteCount, revenue = 0, wikipediaLinkCount, posterPath }: FilmFacts): number {
  return (
    55 * scaleLogarithmically(voteCount, 100) +
    30 * scaleLogarithmically(revenue / 1_000_000, 1000) +
    10 * scaleLogarithmically(wikipediaLinkCount, 4) +
    (posterPath ? 5 : 0)
  );
}

export async function* readOmdbFilms(reader: SourceReader): AsyncGenerator<TitleInput> {
  const factsByFilmId = await readFilmFacts(reader);
  for await (const { id, name, date } of readOmdbRows(reader, 'all_movies', ['id', 'name', 'date'])) {
    const facts = factsByFilmId.get(id) ?? {};
    const title = cleanTitle(facts.englishTitle || name);
    const isExcluded = facts.isErotic && (facts.voteCount ?? 0) < MIN_MAINSTREAM_VOTE_COUNT;
    if (title === null || isExcluded || !/^\d{1,15}$/.test(id)) continue;
    yield {
      externalId: `omdb-movie-${id}`,
      source: OMDB_SOURCE,
      type: 'movie',
      title,
      otherNames: [name, ...(facts.aliases ?? [])],
      year: parseYear(date),
      runtimeMinutes: cleanRuntime(facts.runtimeMinutes),
      rating: facts.voteCount ? cleanRating(facts.rating) : null,
      voteCount: facts.voteCount || null,
      imdbId: facts.imdbId,
      posterPath: facts.posterPath,
      popularity: estimatePopularity(facts),
    };
  }
}
