import { formatRuntime, type TitleDetail, type TitleKind, type TitleSummary } from './catalog.ts';

/** A title as a catalogue stores it. Null means unknown. */
export interface TitleRecord {
  readonly externalId: string;
  readonly type: TitleKind;
  readonly title: string;
  readonly year: number | null;
  readonly runtimeMinutes: number | null;
  readonly rating: number | null;
  readonly voteCount: number | null;
  /** As shown to users. */
  readonly source: string;
}

export function convertToSummary(
  { externalId, title, year, type }: Pick<TitleRecord, 'externalId' | 'title' | 'year' | 'type'>,
  posterUrl: string | null,
): TitleSummary {
  return { externalId, title, year: String(year ?? ''), type, posterUrl };
}

export function convertToDetail(record: TitleRecord, posterUrl: string | null): TitleDetail {
  const isRated = record.rating !== null;
  return {
    ...convertToSummary(record, posterUrl),
    runtime: formatRuntime(record.runtimeMinutes),
    rating: record.rating?.toFixed(1) ?? null,
    ratingSource: isRated ? record.source : null,
    voteCount: isRated ? record.voteCount : null,
  };
}
