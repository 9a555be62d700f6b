import { ImportError } from '../import-error.ts';
import type { CsvRow } from './csv.ts';
import { normalizeWords } from './words.ts';

/** How far down a file its header is looked for. */
export const MAX_PREAMBLE_ROWS = 60;

export interface NamedTable<Name extends string> {
  /** The rows below the header. */
  readonly rows: readonly CsvRow[];
  readonly columns: Readonly<Partial<Record<Name, number>>>;
  /** Normalized. */
  readonly headings: readonly string[];
}

export function listRowsBelowHeader(rows: readonly CsvRow[], headerIndex: number): CsvRow[] {
  if (headerIndex === rows.length - 1) throw new ImportError('This file has column names but no rows.');
  return rows.slice(headerIndex + 1);
}

/**
 * Finds the first row that has a heading for each of `signatureNames`. `patterns` match normalized
 * headings. That row must also have the keys of `requiredLabels`, whose values name them to the user.
 */
export function findNamedTable<Name extends string>(
  rows: readonly CsvRow[],
  patterns: Readonly<Record<Name, RegExp>>,
  signatureNames: readonly NoInfer<Name>[],
  requiredLabels: Partial<Record<NoInfer<Name>, string>> = {},
): NamedTable<Name> | null {
  for (const [rowIndex, { cells }] of rows.slice(0, MAX_PREAMBLE_ROWS).entries()) {
    const headings = cells.map(normalizeWords);
    const columns: Partial<Record<Name, number>> = {};
    for (const name of Object.keys(patterns) as Name[]) {
      const index = headings.findIndex((heading) => patterns[name].test(heading));
      if (index !== -1) columns[name] = index;
    }
    if (!signatureNames.every((name) => name in columns)) continue;
    const missing = Object.entries(requiredLabels).find(([name]) => !(name in columns));
    if (missing) throw new ImportError(`This file has no ${missing[1]} column. Export it again.`);
    return { rows: listRowsBelowHeader(rows, rowIndex), columns, headings };
  }
  return null;
}
