import { countWhere, findMaxBy, getFraction } from '../statistics.ts';
import { getCell, type CsvRow } from '../text/csv.ts';
import { parseDate } from '../text/dates.ts';
import { listRowsBelowHeader, MAX_PREAMBLE_ROWS } from '../text/named-columns.ts';
import { cleanText, normalizeWords } from '../text/words.ts';
import { HEADINGS } from './heading-terms.ts';
import { isBlankAmount, parseMoney } from './value-terms.ts';

export interface ColumnProfile {
  readonly index: number;
  /** As the file writes it. Empty without a header. */
  readonly title: string;
  /** `title`, normalized. */
  readonly heading: string;
  readonly valueType: 'date' | 'number' | 'text' | 'empty';
  /** The column's cells in the sampled payment rows. */
  readonly cells: readonly string[];
  /** Those of `cells` that are not empty. */
  readonly values: readonly string[];
}

export interface BankTable {
  /** The rows below the header, or below the preamble of a file without one. */
  readonly rows: readonly CsvRow[];
  readonly columns: readonly ColumnProfile[];
  /** The number of cells in the header, or Infinity without one. */
  readonly headerWidth: number;
}

const SAMPLE_ROW_COUNT = 120;

function normalizeHeading(title: string): string {
  return normalizeWords(title.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

function isDate(cell: string): boolean {
  return parseDate(cell.trim(), false) !== null;
}

function isAmount(cell: string): boolean {
  return parseMoney(cell.trim()) !== null && !isDate(cell);
}

function hasOnlyLabels({ cells }: CsvRow): boolean {
  return !cells.some((cell) => isDate(cell) || isAmount(cell));
}

function countFilledCells({ cells }: CsvRow): number {
  return countWhere(cells, (cell) => cell.trim());
}

function listColumnIndexes(rows: readonly CsvRow[]): number[] {
  return Array.from({ length: Math.max(0, ...rows.map(({ cells }) => cells.length)) }, (_, index) => index);
}

/** Zero unless the row names both a date and an amount. */
function countKnownHeadings({ cells }: CsvRow): number {
  const headings = cells.map(normalizeHeading);
  const hasHeading = (pattern: RegExp): boolean => headings.some((heading) => pattern.test(heading));
  const isHeader =
    hasHeading(HEADINGS.date) && [HEADINGS.amount, HEADINGS.moneyOut, HEADINGS.moneyIn].some(hasHeading);
  return isHeader
    ? countWhere(headings, (heading) => Object.values(HEADINGS).some((pattern) => pattern.test(heading)))
    : 0;
}

/** The rows that have a date in the column where most rows have one. */
function listDatedRows(rows: readonly CsvRow[]): CsvRow[] {
  const candidates = listColumnIndexes(rows).map((index) =>
    rows.filter((row) => isDate(getCell(row, index))),
  );
  return findMaxBy(candidates, ({ length }) => length) ?? [];
}

/** For unknown headings or none: the first full row with an amount and a date in the usual date column. */
function findFirstPaymentIndex(rows: readonly CsvRow[]): number {
  const payments = listDatedRows(rows.filter(({ cells }) => cells.some(isAmount)));
  const typicalRow = payments[Math.floor(payments.length / 2)];
  return rows.findIndex(
    (row) => payments.includes(row) && countFilledCells(row) * 2 > countFilledCells(typicalRow!),
  );
}

function splitAtHeader(rows: readonly CsvRow[]): { header?: CsvRow; body: readonly CsvRow[] } {
  const namedHeader = findMaxBy(rows.slice(0, MAX_PREAMBLE_ROWS).filter(hasOnlyLabels), countKnownHeadings);
  if (namedHeader && countKnownHeadings(namedHeader) > 1) {
    return { header: namedHeader, body: listRowsBelowHeader(rows, rows.indexOf(namedHeader)) };
  }
  const firstIndex = findFirstPaymentIndex(rows.slice(0, SAMPLE_ROW_COUNT));
  if (firstIndex === -1) return { body: [] };
  const header = rows
    .slice(0, firstIndex)
    .filter(
      (row) =>
        hasOnlyLabels(row) && countFilledCells(row) >= Math.max(2, countFilledCells(rows[firstIndex]!) - 1),
    )
    .at(-1);
  return { header, body: rows.slice(header ? rows.indexOf(header) + 1 : firstIndex) };
}

function findValueType(heading: string, values: readonly string[]): ColumnProfile['valueType'] {
  const contents = values.filter((value) => !isBlankAmount(value));
  if (contents.length === 0) return 'empty';
  const isDateExpected =
    HEADINGS.date.test(heading) &&
    !HEADINGS.amount.test(heading.replace(HEADINGS.settlementDate, ' ')) &&
    !HEADINGS.balance.test(heading);
  if (getFraction(contents, (value) => parseDate(value, isDateExpected)) > (isDateExpected ? 0.2 : 0.6))
    return 'date';
  return getFraction(contents, parseMoney) >= 0.5 ? 'number' : 'text';
}

/** Finds the table inside a statement, and the type of each column's values. */
export function findBankTable(allRows: readonly CsvRow[]): BankTable {
  const { header, body } = splitAtHeader(allRows);
  const rows = body.filter(({ cells }) => !header?.cells.every((title, index) => title === cells[index]));
  const firstRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const datedRows = listDatedRows(firstRows);
  // Dates that look like numbers are recognised only later, by their heading.
  const sample = datedRows.length > 0 ? datedRows : firstRows;
  const columns = listColumnIndexes(header ? [header, ...sample] : sample).map((index) => {
    const title = cleanText(header?.cells[index] ?? '');
    const heading = normalizeHeading(title);
    const cells = sample.map((row) => getCell(row, index));
    const values = cells.filter(Boolean);
    return { index, title, heading, cells, values, valueType: findValueType(heading, values) };
  });
  return { rows, columns, headerWidth: header?.cells.length ?? Infinity };
}
