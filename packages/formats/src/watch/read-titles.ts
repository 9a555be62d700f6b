import { MAX_STARS } from '@all-one/domain/watch';
import { ImportError, quoteValue } from '../import-error.ts';
import { createDateReader, type DateReader } from '../import/date-reader.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { getCell, iterateCells, type CsvRow } from '../text/csv.ts';
import { findNamedTable, type NamedTable } from '../text/named-columns.ts';
import { parsePlainNumber } from '../text/numbers.ts';
import { cleanText, normalizeWords } from '../text/words.ts';
import { planTitles, type SourceTitle } from './plan-titles.ts';

/** The headings of Letterboxd and of IMDb. */
const COLUMN_PATTERNS = {
  title: /^(?:name|title)$/,
  year: /^year$/,
  link: /^(?:letterboxd uri|url)$/,
  imdbId: /^const$/,
  position: /^position$/,
  kind: /^title type$/,
  runtime: /^runtime mins$/,
  rating: /^(?:your )?rating$/,
  watchedDate: /^watched date$/,
  loggedDate: /^date(?: rated)?$/,
  releaseDate: /^release date$/,
  note: /^(?:review|description)$/,
};
type TitleTable = NamedTable<keyof typeof COLUMN_PATTERNS>;

const MAX_IMDB_RATING = 10;

function readBoundedNumber(cell: string, name: string, min: number, max: number): number | null {
  if (cell === '') return null;
  const value = parsePlainNumber(cell);
  if (value === null || value < min || value > max)
    throw new ImportError(`${quoteValue(cell)} is not ${name}.`);
  return value;
}

/** Letterboxd's watched.csv and watchlist.csv have the same columns, so only the file's name tells them apart. */
function areAllWatched(plan: PlanBuilder, { columns }: TitleTable, fileName: string): boolean {
  if (columns.imdbId !== undefined || columns.position !== undefined) return false;
  if (columns.rating !== undefined || columns.watchedDate !== undefined) return true;
  const choices = [
    { value: 'watchlist', label: 'Still to watch' },
    { value: 'watched', label: 'Watched' },
  ];
  const value = choices.find((choice) => fileName.toLowerCase().includes(choice.value))?.value ?? null;
  const question = 'Have you watched these films?';
  return (
    plan.offerOption({ name: 'watchState', label: 'These films are', question, choices, value }) === 'watched'
  );
}

function readTitle(
  row: CsvRow,
  { columns }: TitleTable,
  readDate: DateReader,
  isListWatched: boolean,
): SourceTitle {
  const title = cleanText(getCell(row, columns.title));
  if (!title || !getCell(row, columns.link)) throw new ImportError('It has no title or no link.');
  const maxRating = columns.imdbId === undefined ? MAX_STARS : MAX_IMDB_RATING;
  const rating = readBoundedNumber(getCell(row, columns.rating), 'a rating', 0, maxRating);
  const isWatched = isListWatched || Boolean(rating);
  const dateCell = getCell(row, columns.watchedDate) || getCell(row, columns.loggedDate);
  return {
    number: row.number,
    imdbId: /tt\d+/.exec(getCell(row, columns.imdbId))?.[0] ?? null,
    values: {
      title,
      type: /series/.test(normalizeWords(getCell(row, columns.kind))) ? 'series' : 'movie',
      year: readBoundedNumber(getCell(row, columns.year), 'a year', 1800, 2200),
      runtimeMinutes: parsePlainNumber(getCell(row, columns.runtime)),
      note: getCell(row, columns.note).normalize('NFC'),
    },
    isWatched,
    watchedOn: isWatched && dateCell ? readDate(dateCell).date : null,
    isDiaryEntry: columns.watchedDate !== undefined,
    stars: rating ? Math.round((rating / maxRating) * MAX_STARS * 2) / 2 : null,
  };
}

async function planTitleTable(plan: PlanBuilder, table: TitleTable, fileName: string): Promise<void> {
  const { rows, columns } = table;
  const isListWatched = areAllWatched(plan, table, fileName);
  const usesDates = isListWatched || columns.rating !== undefined;
  const readDate = await createDateReader(
    plan,
    usesDates ? iterateCells(rows, columns.watchedDate, columns.loggedDate) : [],
    iterateCells(rows, columns.releaseDate),
  );
  await planTitles(plan, await plan.readRows(rows, (row) => readTitle(row, table, readDate, isListWatched)));
}

export function recognizeTitles(rows: readonly CsvRow[], fileName: string): ImportSource | null {
  const table = findNamedTable(rows, COLUMN_PATTERNS, ['year', 'link'], { title: 'title' });
  const formatName = table?.columns.imdbId === undefined ? 'Letterboxd films' : 'IMDb titles';
  return table && { formatName, module: 'watch', fillPlan: (plan) => planTitleTable(plan, table, fileName) };
}
