import type { Database } from '@all-one/server/db/database';
import { hasTitles, refreshPopularTitles, upsertTitles } from '@all-one/server/titles/title-table';
import { SAMPLE_SOURCE, STARTER_TITLES } from './starter-titles.ts';

/** Less than the bonus of an exact match, which therefore always comes first. */
const POPULARITY_RANGE = 20;

/** Fills the title table with the starter titles, unless real ones, which they would duplicate, are loaded. */
export async function loadStarterTitles(database: Database): Promise<void> {
  await database.deleteFrom('titles').where('source', '=', SAMPLE_SOURCE).execute();
  if (!(await hasTitles(database))) {
    const titles = STARTER_TITLES.map((title, index) => ({
      ...title,
      popularity: POPULARITY_RANGE * (1 - index / STARTER_TITLES.length),
    }));
    await upsertTitles(database, titles);
  }
  await refreshPopularTitles(database);
}
