import {
  compactTitle,
  convertToSummary,
  findImdbId,
  MAX_TITLE_RESULTS,
  parseTitleQuery,
  type TitleKind,
  type TitleQuery,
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
/** Words are rare if no more of the popular titles than this have them. */
const MAX_RARE_MATCH_COUNT = 20;
const MIN_TRIGRAM_SIMILARITY = 0.4;

// Added to a title's popularity, which is from 0 to 100.
const EXACT_TITLE_BONUS = 40;
const TITLE_START_BONUS = 15;
const FULL_SIMILARITY_BONUS = 100;

type Match = Pick<TitleRow, 'external_id' | 'type' | 'title' | 'year'> & { readonly score: number };
type Fragment = RawBuilder<unknown>;

/** What every stage of one search needs. */
interface Search {
  readonly query: TitleQuery;
  readonly kind: TitleKind | undefined;
  readonly compactText: string;
  /** `compactText` without a trailing year. */
  readonly compactName: string;
}

function selectMatches(table: string, condition: Fragment, score: Fragment, kind?: TitleKind): Fragment {
  return sql`select external_id, type, title, year, ${score} as score from ${sql.table(table)}
    where (${condition}) ${kind ? sql`and type = ${kind}` : sql``}`;
}

function listExactConditions({ query, compactText, compactName }: Search): Fragment[] {
  return [
    sql`compact_title = ${compactText}`,
    sql`(compact_title = ${compactName} and year = ${query.trailingYear}::integer)`,
  ];
}

function buildIsExact(search: Search): Fragment {
  return sql`(${sql.join(listExactConditions(search), sql` or `)})`;
}

function selectScoredMatches(table: string, condition: Fragment, search: Search): Fragment {
  const score = sql`popularity + case
    when ${buildIsExact(search)} then ${sql.lit(EXACT_TITLE_BONUS)}
    when starts_with(compact_title, ${search.compactName}) then ${sql.lit(TITLE_START_BONUS)}
    else 0 end`;
  return selectMatches(table, condition, score, search.kind);
}

async function readBestMatches(database: Database, matches: Fragment): Promise<Match[]> {
  const { rows } = await sql<Match>`select * from (${matches}) as matches
    order by score desc, external_id limit ${MAX_TITLE_RESULTS}`.execute(database);
  return rows;
}

function findExactOrPopular(database: Database, search: Search): Promise<Match[]> {
  // In the order of the index, so that a name that thousands of titles share reads only the best of them.
  const exactMatches = listExactConditions(search).map(
    (condition) => sql`(${selectScoredMatches('titles', condition, search)}
      order by popularity desc, external_id limit ${MAX_TITLE_RESULTS})`,
  );
  const prefixes = buildSearchQuery(search.query, (word, isLast) => isLast || word.length > 1);
  const hasPrefixes = sql`search_words @@ ${prefixes}::tsquery and ${buildIsExact(search)} is not true`;
  const popularMatches = selectScoredMatches('popular_titles', hasPrefixes, search);
  return readBestMatches(database, sql.join([...exactMatches, popularMatches], sql` union all `));
}

async function areWordsRare(database: Database, tsquery: string): Promise<boolean> {
  const { rows } = await sql`select from popular_titles where search_words @@ ${tsquery}::tsquery
    offset ${MAX_RARE_MATCH_COUNT} limit 1`.execute(database);
  return rows.length === 0;
}

/** For a prefix the index collects every title that has it. After rare words it is cheaper to filter by it. */
async function buildWordCondition(database: Database, query: TitleQuery): Promise<Fragment> {
  const allWords = buildSearchQuery(
    query,
    (word, isLast) => isLast && word.length >= MIN_WHOLE_TABLE_PREFIX_LENGTH,
  );
  const hasAllWords = sql`search_words @@ ${allWords}::tsquery`;
  const leadingWords = buildSearchQuery({ ...query, words: query.words.slice(0, -1) }, () => false);
  if (query.words.length === 1 || !(await areWordsRare(database, leadingWords))) return hasAllWords;
  // `is true` keeps the planner from using the index for that condition.
  return sql`search_words @@ ${leadingWords}::tsquery and (${hasAllWords}) is true`;
}

async function findInWholeTable(database: Database, search: Search): Promise<Match[]> {
  const matches = selectScoredMatches('titles', await buildWordCondition(database, search.query), search);
  // Materializing hides the limit from the planner, which would otherwise scan the table for a rare word.
  return readBestMatches(
    database,
    sql`with word_matches as materialized (${matches}) select * from word_matches limit ${MAX_WHOLE_TABLE_MATCHES}`,
  );
}

function findMisspelled(database: Database, { compactName, kind }: Search): Promise<Match[]> {
  const matches = selectMatches(
    'popular_titles',
    // `%` compares with the whole title, and `%>` with its most similar part.
    sql`compact_title % ${compactName} or compact_title %> ${compactName}`,
    sql`popularity + ${sql.lit(FULL_SIMILARITY_BONUS)} * similarity(compact_title, ${compactName})`,
    kind,
  );
  return database.transaction().execute(async (transaction) => {
    // The index applies the threshold of `%`, which can be given only as a setting.
    await sql`set local pg_trgm.similarity_threshold = ${sql.lit(MIN_TRIGRAM_SIMILARITY)}`.execute(
      transaction,
    );
    return readBestMatches(transaction, matches);
  });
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
  const compactText = compactTitle(text);
  if (compactText === '') return [];

  const query = parseTitleQuery(text);
  const search = { query, kind, compactText, compactName: compactTitle(query.words.join(' ')) };
  const firstMatches = await findExactOrPopular(database, search);
  if (firstMatches.length >= FEW_RESULTS_COUNT) return firstMatches;
  const matches = mergeMatches([...firstMatches, ...(await findInWholeTable(database, search))]);
  return matches.length > 0 ? matches : findMisspelled(database, search);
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
