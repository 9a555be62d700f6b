import { matchTitle, type TitleCatalog, type TitleDetail, type TitleReference } from '@all-one/domain/titles';
import pLimit from 'p-limit';

export type CatalogMatcher = (reference: TitleReference) => Promise<TitleDetail | null>;

const MAX_CONCURRENT_LOOKUPS = 4;
// A lookup takes up to three requests, and the server's limit per minute also covers sync.
const MAX_UNTHROTTLED_LOOKUPS = 1500;
const THROTTLE_DELAY_MS = 160;

/** After one failure it stops asking, so that a lost connection does not cost a timeout per title. */
export function createCatalogMatcher(catalog: TitleCatalog, titleCount: number): CatalogMatcher {
  const limitConcurrency = pLimit(MAX_CONCURRENT_LOOKUPS);
  let hasFailed = false;
  return (reference) =>
    limitConcurrency(async () => {
      if (hasFailed) return null;
      if (titleCount > MAX_UNTHROTTLED_LOOKUPS)
        await new Promise((resolve) => setTimeout(resolve, THROTTLE_DELAY_MS));
      try {
        return await matchTitle(catalog, reference);
      } catch {
        hasFailed = true;
        return null;
      }
    });
}
