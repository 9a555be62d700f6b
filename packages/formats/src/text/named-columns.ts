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

/** Finds the first row that has a heading for each of `requiredNames`. `patterns` match normalized headings. */
export function findNamedTable<Name extends string>(
  rows: readonly CsvRow[],
  patterns: Readonly<Record<Name, RegExp>>,
  requiredNames: readonly NoInfer<Name>[],
): NamedTable<Name> | null {
  for (const [rowIndex, { cells }] of rows.slice(0, MAX_PREAMBLE_ROWS).entries()) {
    const headings = cells.map(normalizeWords);
    const columns: Partial<Record<Name, number>> = {};
    for (const name of Object.keys(patterns) as Name[]) {
      const index = headings.findIndex((heading) => patterns[name].test(heading));
      if (index !== -1) columns[name] = index;
    }
    if (!requiredNames.every((name) => name in columns)) continue;
    if (rowIndex === rows.length - 1) throw new ImportError('This file has column names but no rows.');
    return { rows: rows.slice(rowIndex + 1), columns, headings };
  }
  return null;
}
