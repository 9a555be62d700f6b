import { compactTitle, type TitleKind, type TitleRecord } from '@all-one/domain/titles';
import catalog from './starter-titles.json' with { type: 'json' };

/** The app shows it as the source of each rating. */
export const SAMPLE_SOURCE = 'Sample data';

type StarterEntry = Pick<TitleRecord, 'title' | 'year' | 'runtimeMinutes' | 'rating'> & {
  externalId?: string;
};

function convertEntries(type: TitleKind, entries: readonly StarterEntry[]): TitleRecord[] {
  return entries.map((entry) => ({
    externalId: `sample-${type}-${compactTitle(entry.title)}-${entry.year}`,
    type,
    source: SAMPLE_SOURCE,
    voteCount: null,
    ...entry,
  }));
}

/** Films, then series, each with the best known first. */
export const STARTER_TITLES: readonly TitleRecord[] = [
  ...convertEntries('movie', catalog.movie),
  ...convertEntries('series', catalog.series),
];
