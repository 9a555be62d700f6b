import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import createBzip2Decoder from 'unbzip2-stream';
import type { SourceReader } from './source-readers.ts';

const NULL_MARKER = '\\N';

/** Streams the given columns of one of omdb.org's files. A null or missing value is an empty string. */
export async function* readOmdbRows<Column extends string>(
  reader: SourceReader,
  name: string,
  columns: readonly Column[],
): AsyncGenerator<Record<Column, string>> {
  const fileName = `${name}.csv.bz2`;

  function checkHeader(header: string[]): string[] {
    const missingColumn = columns.find((column) => !header.includes(column));
    if (missingColumn) throw new Error(`Header has no "${missingColumn}" column`);
    return header;
  }

  try {
    const parser = parse({
      columns: checkHeader,
      escape: '\\',
      relax_quotes: true,
      relax_column_count: true,
    });
    // An error in any stage destroys the parser, and so rejects the loop below.
    pipeline(await reader.openOmdbFile(fileName), createBzip2Decoder(), parser, () => {});
    for await (const row of parser) {
      for (const column of columns) if ((row[column] ?? NULL_MARKER) === NULL_MARKER) row[column] = '';
      yield row;
    }
    if (parser.info.records === 0) throw new Error('File has no rows');
  } catch (error) {
    throw new Error(`Cannot read ${fileName}: ${(error as Error).message}`, { cause: error });
  }
}
