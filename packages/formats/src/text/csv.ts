import Papa from 'papaparse';
import { joinIntoParts } from '../export-file.ts';
import { ImportError } from '../import-error.ts';
import { findMaxBy } from '../statistics.ts';
import { mapInSlices, yieldIfDue } from '../time-slices.ts';

export interface CsvRow {
  /** Counted from 1, as a spreadsheet shows it. */
  readonly number: number;
  readonly cells: readonly string[];
}

/** The comma is last and so loses ties, because it also occurs inside numbers. */
const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_LENGTH = 32_768;
const MAX_COLUMN_COUNT = 200;

/** Papa Parse's own guess reads ten rows, which in a bank's file can all be preamble. */
function detectDelimiter(text: string): string | undefined {
  return findMaxBy(DELIMITERS, (delimiter) =>
    Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), { delimiter, preview: 100 }).data.reduce(
      (score, cells) => score + Math.min(cells.length - 1, 2),
      0,
    ),
  );
}

/** Rewrites two dialects as RFC 4180: backslash escapes, and spaces before an opening quote. */
function normalizeQuoting(text: string): string {
  const usesBackslashEscapes = /\\"[^",;|\t\n]/.test(text);
  const unescaped = usesBackslashEscapes
    ? text.replace(/\\(["\\])/g, (_, character: string) => (character === '"' ? '""' : character))
    : text;
  return /[,;] +"[^",;]/.test(unescaped) ? unescaped.replace(/("[^"]*")|([,;]) +(?=")/g, '$1$2') : unescaped;
}

/** Returns the rows that have content. */
export function parseCsv(text: string): Promise<CsvRow[]> {
  const csv = normalizeQuoting(text);
  const rows: CsvRow[] = [];
  let rowCount = 0;

  return new Promise((resolve, reject) => {
    function addChunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      parser.pause();
      // Such a cell has consumed the rows after it.
      const unclosed = errors.find(({ row = -1 }) => data[row]?.some((cell) => cell.includes('\n')));
      if (unclosed) {
        const number = rowCount + (unclosed.row ?? 0) + 1;
        return reject(new ImportError(`Row ${number} has a quotation mark that is never closed.`));
      }
      for (const cells of data) {
        rowCount += 1;
        if (cells.some((cell) => cell.trim()))
          rows.push({ number: rowCount, cells: cells.slice(0, MAX_COLUMN_COUNT) });
      }
      yieldIfDue()
        .then(() => parser.resume())
        .catch(reject);
    }

    Papa.parse<string[]>(csv, {
      delimiter: detectDelimiter(csv),
      newline: '\n',
      complete: () => resolve(rows),
      // Spread, because the typings allow chunks only for files.
      ...{ chunkSize: CHUNK_LENGTH, chunk: addChunk },
    });
  });
}

/** Trimmed. Empty when there is no such column. */
export function getCell({ cells }: CsvRow, index: number | undefined): string {
  return cells[index ?? -1]?.trim() ?? '';
}

export function* iterateCells(
  rows: readonly CsvRow[],
  ...indexes: (number | undefined)[]
): Generator<string> {
  for (const row of rows) for (const index of indexes) yield getCell(row, index);
}

/** Existing apostrophes are matched too, so that escaping can always be reversed. */
const FORMULA_START = /^'*[=+\-@\t\r\n]/;

/** Stops a spreadsheet from running `text` as a formula. For text columns only, so numbers stay numeric. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

export type CsvValue = string | number | null | undefined;

/** Starts with a byte order mark, without which Excel does not read UTF-8. */
export async function writeCsv(rows: readonly (readonly CsvValue[])[]): Promise<string[]> {
  const lines = await mapInSlices(rows, (row, index) => (index === 0 ? '\uFEFF' : '') + Papa.unparse([row]));
  return joinIntoParts(lines, '\r\n');
}
