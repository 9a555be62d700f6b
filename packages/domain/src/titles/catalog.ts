import { type, type Type } from 'arktype';

export const MIN_TITLE_QUERY_LENGTH = 2;
export const MAX_TITLE_QUERY_LENGTH = 200;
export const MAX_TITLE_RESULTS = 30;
export const MAX_RUNTIME_MINUTES = 99_999;

export const titleKindType = type("'movie' | 'series'");
export type TitleKind = typeof titleKindType.infer;

/** Unique across sources, and across films and series. */
export const externalIdType: Type<string> = type(/^[\w-]{1,64}$/);

/** A path on our server or a data URL, so that a shared list cannot make a device contact another host. */
export const posterUrlType: Type<string> = type(/^(?:\/\w|data:image\/)/).atMostLength(10_000);

export const titleSummaryType = type({
  externalId: externalIdType,
  title: 'string',
  /** Empty when unknown. */
  year: 'string',
  type: titleKindType,
  posterUrl: posterUrlType.or('null'),
});

export const titleDetailType = titleSummaryType.merge({
  /** For example "104 min"; for a series, of one episode. Null when unknown. */
  runtime: 'string | null',
  /** Out of 10, for example "7.1". Null when unknown. */
  rating: 'string | null',
  /** As shown to users, for example "omdb.org". */
  ratingSource: 'string | null = null',
  voteCount: 'number.integer | null = null',
});

export type TitleSummary = typeof titleSummaryType.infer;
export type TitleDetail = typeof titleDetailType.infer;

/** Both methods reject on a timeout, an error status or a malformed response. */
export interface TitleCatalog {
  /**
   * `query` is words of the title, optionally followed by its year, or an IMDb id or link.
   * Best match first. An empty array means no results.
   */
  search(query: string, type?: TitleKind): Promise<TitleSummary[]>;
  /** Null for an unknown `externalId`. */
  detail(externalId: string): Promise<TitleDetail | null>;
}

export function formatRuntime(minutes: number | null): string | null {
  return minutes ? `${minutes} min` : null;
}

export function parseRuntime(runtime: string | null): number | null {
  return Number.parseInt(runtime ?? '', 10) || null;
}
