import { type, type Type } from 'arktype';

export const MIN_TITLE_QUERY_LENGTH = 2;
export const MAX_TITLE_QUERY_LENGTH = 200;
export const MAX_TITLE_RESULTS = 30;

export const titleKindType = type("'movie' | 'series'");
export type TitleKind = typeof titleKindType.infer;

/** Unique across sources, and across films and series. */
export const externalIdType: Type<string> = type(/^[\w-]{1,64}$/);

export const titleSummaryType = type({
  externalId: externalIdType,
  title: 'string',
  /** Empty when unknown. */
  year: 'string',
  type: titleKindType,
  /** Relative to the server's address. */
  posterUrl: 'string | null',
});

export const titleDetailType = titleSummaryType.merge({
  /** For example "104 min". Null when unknown. */
  runtime: 'string | null',
  /** Out of 10, for example "7.1". Null when unknown. */
  rating: 'string | null',
  ratingSource: 'string | null',
});

export type TitleSummary = typeof titleSummaryType.infer;
export type TitleDetail = typeof titleDetailType.infer;

/** Both methods reject on a timeout, an error status or a malformed response. */
export interface TitleCatalog {
  /** Best match first. An empty array means no results. */
  search(query: string, type?: TitleKind): Promise<TitleSummary[]>;
  /** Null for an unknown `externalId`. */
  detail(externalId: string): Promise<TitleDetail | null>;
}
