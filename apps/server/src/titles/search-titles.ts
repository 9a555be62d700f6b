import {
  compactTitle,
  convertToSummary,
  findImdbId,
  MAX_TITLE_RESULTS,
  parseTitleQuery,
  type TitleKind,
  type TitleSummary,
} from '@all-one/domain/titles';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database.ts';
import { buildSearchQuery } from './search-lexemes.ts';
import { getPosterUrl, type TitleRow } from './title-table.ts';

/** With fewer results than this among the popular titles, the whole table is searched. */
const FEW_RESULTS_COUNT = 10;
const MAX_WHOLE_TABLE_MATCHES = 500;
const MIN_WHOLE_TABLE_PREFIX_LENGTH = 3;
const MIN_TRIGRAM_SIMILARITY = 0.4;

// Added to a title's popularity, which is from 0 to 100.
const EXACT_TITLE_BONUS = 40;
const TITLE_START_BONUS = 15;
const FULL_SIMILARITY_BONUS = 100;

type Match = Pick<TitleRow, 'external_id' | 'type' | 'title' | 'year'> & { readonly score: number };
type Fragment = RawBuilder<unknown>;

/** The SQL of each stage of one search. Every stage selects `Match` rows. */
interface SearchStages {
  readonly exactOrPopular: Fragment;
  readonly wholeTable: Fragment;
  readonly misspelled: Fragment;
}

function selectMatches(table: string, condition: Fragment, score: Fragment, kind?: TitleKind): Fragment {
  return sql`select external_id, type, title, year, ${score} as score from ${sql.table(table)}
    where (${condition}) ${kind ? sql`and type = ${kind}` : sql``}`;
}

function buildStages(text: string, kind: TitleKind | undefined): SearchStages {
  const query = parseTitleQuery(text);
  const compactText = compactTitle(text);
  const compactName = compactTitle(query.words.join(' '));
  const isExact = sql`(compact_title = ${compactText}
    or (compact_title = ${compactName} and year = ${query.trailingYear}::integer))`;
  const score = sql`popularity + case
    when ${isExact} then ${sql.lit(EXACT_TITLE_BONUS)}
    when starts_with(compact_title, ${compactName}) then ${sql.lit(TITLE_START_BONUS)}
    else 0 end`;

  const allPrefixes = buildSearchQuery(query, (word, isLast) => isLast || word.length > 1);
  const lastPrefix = buildSearchQuery(
    query,
    (word, isLast) => isLast && word.length >= MIN_WHOLE_TABLE_PREFIX_LENGTH,
  );
  const similarity = sql`similarity(compact_title, ${compactName})`;
  return {
    exactOrPopular: sql`${selectMatches('titles', isExact, score, kind)}
      union all ${selectMatches('popular_titles', sql`search_words @@ ${allPrefixes}::tsquery and ${isExact} is not true`, score, kind)}`,
    // Materializing hides the limit from the planner, which would otherwise scan the table for a rare word.
    wholeTable: sql`with word_matches as materialized (
        ${selectMatches('titles', sql`search_words @@ ${lastPrefix}::tsquery`, score, kind)}
      ) select * from word_matches limit ${MAX_WHOLE_TABLE_MATCHES}`,
    misspelled: selectMatches(
      'popular_titles',
      // `%` compares with the whole title, and `%>` with its most similar part.
      sql`(compact_title % ${compactName} and ${similarity} >= ${MIN_TRIGRAM_SIMILARITY})
        or compact_title %> ${compactName}`,
      sql`popularity + ${sql.lit(FULL_SIMILARITY_BONUS)} * ${similarity}`,
      kind,
    ),
  };
}

async function readBestMatches(database: Database, stage: Fragment): Promise<Match[]> {
  const { rows } = await sql<Match>`select * from (${stage}) as matches
    order by score desc, external_id limit ${MAX_TITLE_RESULTS}`.execute(database);
  return rows;
}

function mergeMatches(matches: readonly Match[]): Match[] {
  return [...new Map(matches.map((match) => [match.external_id, match])).values()]
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_TITLE_RESULTS);
}

/** Each stage costs more than the one before it, and runs only if that one found too little. */
async function findMatches(database: Database, text: string, kind?: TitleKind): Promise<Match[]> {
  const imdbId = findImdbId(text);
  if (imdbId)
    return readBestMatches(
      database,
      selectMatches('titles', sql`imdb_id = ${imdbId}`, sql`popularity`, kind),
    );
  if (compactTitle(text) === '') return [];

  const stages = buildStages(text, kind);
  const firstMatches = await readBestMatches(database, stages.exactOrPopular);
  if (firstMatches.length >= FEW_RESULTS_COUNT) return firstMatches;
  const matches = mergeMatches([...firstMatches, ...(await readBestMatches(database, stages.wholeTable))]);
  return matches.length > 0 ? matches : readBestMatches(database, stages.misspelled);
}

export async function searchTitles(
  database: Database,
  text: string,
  kind?: TitleKind,
): Promise<TitleSummary[]> {
  return (await findMatches(database, text, kind)).map((match) =>
    convertToSummary({ ...match, externalId: match.external_id }, getPosterUrl(match.external_id)),
  );
}
