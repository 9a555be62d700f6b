import type { Database } from '../../db/database.ts';
import { OMDB_SOURCE, TVMAZE_SOURCE } from '../sources.ts';
import { refreshPopularTitles, upsertTitles, type TitleInput } from '../title-table.ts';
import { readOmdbFilms } from './omdb-films.ts';
import type { SourceReader } from './source-readers.ts';
import { readTvmazeSeries } from './tvmaze-series.ts';

const BATCH_SIZE = 2000;

const TITLE_READERS = { [OMDB_SOURCE]: readOmdbFilms, [TVMAZE_SOURCE]: readTvmazeSeries };

async function* groupIntoBatches(titles: AsyncIterable<TitleInput>): AsyncGenerator<TitleInput[]> {
  const batch: TitleInput[] = [];
  for await (const title of titles) {
    batch.push(title);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

function reportOpenedFiles(reader: SourceReader, onProgress: (message: string) => void): SourceReader {
  return {
    ...reader,
    openOmdbFile(fileName) {
      onProgress(`${OMDB_SOURCE}: reading ${fileName}`);
      return reader.openOmdbFile(fileName);
    },
  };
}

/**
 * Adds and updates titles, and never deletes one. Each batch commits by itself, so a load can be
 * interrupted or repeated. If one source fails, the other is still loaded before this rejects.
 */
export async function loadTitles(
  database: Database,
  reader: SourceReader,
  onProgress: (message: string) => void = () => {},
): Promise<void> {
  const failures: string[] = [];
  for (const [source, readTitles] of Object.entries(TITLE_READERS)) {
    let titleCount = 0;
    try {
      for await (const batch of groupIntoBatches(readTitles(reportOpenedFiles(reader, onProgress)))) {
        await upsertTitles(database, batch);
        titleCount += batch.length;
        onProgress(`${source}: ${titleCount} titles loaded`);
      }
    } catch (error) {
      failures.push(`${source}: ${(error as Error).message}`);
    }
    await refreshPopularTitles(database);
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}
