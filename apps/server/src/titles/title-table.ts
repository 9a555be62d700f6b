import { normalizeText } from '@all-one/domain/common';
import {
  MAX_TITLE_RESULTS,
  type TitleCatalog,
  type TitleDetail,
  type TitleKind,
} from '@all-one/domain/titles';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Tables } from '../db/tables.ts';

export interface TitleInput {
  readonly externalId: string;
  readonly type: TitleKind;
  readonly title: string;
  readonly year: number | null;
  readonly runtimeMinutes: number | null;
  readonly rating: number | null;
  readonly ratingSource: string | null;
  readonly popularity: number;
}

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Words both split at punctuation and with it removed, so "spider man" and "spiderman" both match. */
function listSearchWords(title: string): string[] {
  const joinedWords = title.split(/\s+/).map((word) => splitWords(word).join(''));
  return [...splitWords(title), ...joinedWords].filter(Boolean);
}

export async function upsertTitles(database: Database, titles: readonly TitleInput[]): Promise<void> {
  const rows = titles.map((title) => ({
    external_id: title.externalId,
    type: title.type,
    title: title.title,
    year: title.year,
    runtime_minutes: title.runtimeMinutes,
    rating: title.rating,
    rating_source: title.ratingSource,
    popularity: title.popularity,
    compact_title: splitWords(title.title).join(''),
    search_words: sql<string>`array_to_tsvector(${listSearchWords(title.title)}::text[])`,
  }));
  const updates = Object.fromEntries(
    Object.keys(rows[0] ?? {}).map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  await database
    .insertInto('titles')
    .values(rows)
    .onConflict((conflict) => conflict.column('external_id').doUpdateSet(updates))
    .execute();
}

function convertToDetail(row: Selectable<Tables['titles']>): TitleDetail {
  return {
    externalId: row.external_id,
    title: row.title,
    year: String(row.year ?? ''),
    type: row.type,
    posterUrl: `/api/posters/${row.external_id}`,
    runtime: row.runtime_minutes ? `${row.runtime_minutes} min` : null,
    rating: row.rating,
    ratingSource: row.rating_source,
  };
}

export function createTableCatalog(database: Database): TitleCatalog {
  return {
    async search(query, type) {
      const words = splitWords(query);
      if (words.length === 0) return [];
      // The words hold only letters and digits, so none can act as a tsquery operator.
      const prefixQuery = words.map((word) => `${word}:*`).join(' & ');
      const rows = await database
        .selectFrom('titles')
        .selectAll()
        .where(sql<boolean>`search_words @@ ${prefixQuery}::tsquery`)
        .where('type', 'in', type ? [type] : ['movie', 'series'])
        .orderBy(sql`compact_title = ${words.join('')}`, 'desc')
        .orderBy('popularity', 'desc')
        .orderBy('external_id')
        .limit(MAX_TITLE_RESULTS)
        .execute();
      return rows.map(convertToDetail);
    },
    async detail(externalId) {
      const row = await database
        .selectFrom('titles')
        .selectAll()
        .where('external_id', '=', externalId)
        .executeTakeFirst();
      return row ? convertToDetail(row) : null;
    },
  };
}
