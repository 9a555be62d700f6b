/** The values of `titles.source`, which users see beside a rating. */
export const OMDB_SOURCE = 'omdb.org';
export const TVMAZE_SOURCE = 'TVmaze';

/** Base addresses, without a trailing slash. */
export interface TitleSourceUrls {
  /** Serves both the data files and the posters. */
  readonly omdb: string;
  readonly tvmazeApi: string;
  readonly tvmazeImages: string;
}

/** Null for a source that has no artwork. */
export function getImageBaseUrl(urls: TitleSourceUrls, source: string): string | null {
  if (source === OMDB_SOURCE) return urls.omdb;
  return source === TVMAZE_SOURCE ? urls.tvmazeImages : null;
}
