import { findImdbId } from '@all-one/domain/titles';
import { getOrInsert } from '@all-one/sync';
import { readOmdbRows } from './omdb-csv.ts';
import type { SourceReader } from './source-readers.ts';

const EROTIC_CATEGORY_IDS = new Set(['1479', '2916', '3107', '3109', '3110', '10220']);

/** What omdb.org's other files say about one film. */
export interface FilmFacts {
  englishTitle?: string;
  aliases?: string[];
  runtimeMinutes?: number;
  revenue?: number;
  rating?: number;
  voteCount?: number;
  imdbId?: string;
  wikipediaLinkCount?: number;
  posterPath?: string;
  isErotic?: boolean;
}

type GetFacts = (filmId: string) => FilmFacts;

async function addAliases(reader: SourceReader, getFacts: GetFacts): Promise<void> {
  const columns = ['movie_id', 'name', 'language_iso_639_1', 'official_translation'] as const;
  for await (const row of readOmdbRows(reader, 'all_movie_aliases_iso', columns)) {
    const isEnglish = row.language_iso_639_1 === 'en';
    const isOfficial = row.official_translation === '1';
    if (isEnglish && isOfficial) getFacts(row.movie_id).englishTitle ??= row.name.trim();
    if (isEnglish || isOfficial) (getFacts(row.movie_id).aliases ??= []).push(row.name);
  }
}

async function addDetails(reader: SourceReader, getFacts: GetFacts): Promise<void> {
  for await (const row of readOmdbRows(reader, 'movie_details', ['movie_id', 'runtime', 'revenue'])) {
    const facts = getFacts(row.movie_id);
    facts.runtimeMinutes = Number(row.runtime);
    facts.revenue = Number(row.revenue);
  }
}

async function addVotes(reader: SourceReader, getFacts: GetFacts): Promise<void> {
  for await (const row of readOmdbRows(reader, 'all_votes', ['movie_id', 'vote_average', 'votes_count'])) {
    const facts = getFacts(row.movie_id);
    facts.rating = Number(row.vote_average);
    facts.voteCount = Number(row.votes_count);
  }
}

async function addLinks(reader: SourceReader, getFacts: GetFacts): Promise<void> {
  for await (const row of readOmdbRows(reader, 'movie_links', ['movie_id', 'source', 'key'])) {
    const facts = getFacts(row.movie_id);
    if (row.source === 'imdbmovie') facts.imdbId ??= findImdbId(row.key) ?? undefined;
    if (row.source === 'wikipedia') facts.wikipediaLinkCount = (facts.wikipediaLinkCount ?? 0) + 1;
  }
}

async function addPosters(reader: SourceReader, getFacts: GetFacts): Promise<void> {
  const columns = ['image_id', 'object_id', 'object_type', 'image_version'] as const;
  for await (const row of readOmdbRows(reader, 'image_ids', columns)) {
    if (row.object_type !== 'Movie') continue;
    const versionQuery = row.image_version && `?v=${Number(row.image_version)}`;
    getFacts(row.object_id).posterPath = `/image/default/${Number(row.image_id)}.jpeg${versionQuery}`;
  }
}

async function addCategories(reader: SourceReader, getFacts: GetFacts): Promise<void> {
  for await (const row of readOmdbRows(reader, 'movie_categories', ['movie_id', 'category_id'])) {
    if (EROTIC_CATEGORY_IDS.has(row.category_id)) getFacts(row.movie_id).isErotic = true;
  }
}

/** The files are in no common order, so their few useful columns are joined in memory, by film id. */
export async function readFilmFacts(reader: SourceReader): Promise<Map<string, FilmFacts>> {
  const factsByFilmId = new Map<string, FilmFacts>();
  for (const addFacts of [addAliases, addDetails, addVotes, addLinks, addPosters, addCategories]) {
    await addFacts(reader, (filmId) => getOrInsert(factsByFilmId, filmId, () => ({})));
  }
  return factsByFilmId;
}
