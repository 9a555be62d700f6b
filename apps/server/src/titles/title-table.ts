import { compactTitle, convertToDetail, type TitleDetail, type TitleRecord } from '@all-one/domain/titles';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';
import { buildSearchVector } from './search-lexemes.ts';

export interface TitleInput extends TitleRecord {
  /** Original and translated names, which search also matches. */
  readonly otherNames?: readonly string[];
  readonly imdbId?: string | null;
  readonly posterPath?: string | null;
  /** From 0 to 100. */
  readonly popularity: number;
}

export type TitleRow = Tables['titles'];

export function getPosterUrl(externalId: string): string {
  return `/api/posters/${externalId}`;
}

function convertToRow(input: TitleInput): TitleRow {
  return {
    external_id: input.externalId,
    source: input.source,
    type: input.type,
    title: input.title,
    year: input.year,
    runtime_minutes: input.runtimeMinutes,
    rating: input.rating,
    vote_count: input.voteCount,
    imdb_id: input.imdbId ?? null,
    poster_path: input.posterPath ?? null,
    popularity: input.popularity,
    compact_title: compactTitle(input.title),
    search_words: buildSearchVector([input.title, ...(input.otherNames ?? [])], input.year),
  };
}

/** Inserts or updates `titles` in one statement. Call `refreshPopularTitles` after the last batch. */
export async function upsertTitles(database: Database, titles: readonly TitleInput[]): Promise<void> {
  // One statement cannot write a row twice.
  const rows = [...new Map(titles.map((title) => [title.externalId, convertToRow(title)])).values()];
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const listColumns = (table: string): unknown => sql.join(columns.map((column) => sql.id(table, column)));
  await database
    .insertInto('titles')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('external_id')
        .doUpdateSet(Object.fromEntries(columns.map((column) => [column, sql.id('excluded', column)])))
        .where(sql<boolean>`(${listColumns('titles')}) is distinct from (${listColumns('excluded')})`),
    )
    .execute();
}

/** Searches keep running meanwhile. */
export async function refreshPopularTitles(database: Database): Promise<void> {
  await sql`refresh materialized view concurrently popular_titles`.execute(database);
  await sql`analyze titles, popular_titles`.execute(database);
}

export async function hasTitles(database: Database): Promise<boolean> {
  return (await database.selectFrom('titles').select('external_id').limit(1).execute()).length > 0;
}

export function findTitleRow(database: Database, externalId: string): Promise<TitleRow | undefined> {
  return database.selectFrom('titles').selectAll().where('external_id', '=', externalId).executeTakeFirst();
}

export function convertRowToDetail(row: TitleRow): TitleDetail {
  return convertToDetail(
    { ...row, externalId: row.external_id, runtimeMinutes: row.runtime_minutes, voteCount: row.vote_count },
    getPosterUrl(row.external_id),
  );
}
