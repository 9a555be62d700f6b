import { matchTitle, type TitleCatalog, type TitleDetail, type TitleReference } from '@all-one/domain/titles';
import pLimit from 'p-limit';

export type CatalogMatcher = (reference: TitleReference) => Promise<TitleDetail | null>;

const MAX_CONCURRENT_LOOKUPS = 4;

/** After one failure it stops asking, so that a lost connection does not cost a timeout per title. */
export function createCatalogMatcher(catalog: TitleCatalog): CatalogMatcher {
  const limitConcurrency = pLimit(MAX_CONCURRENT_LOOKUPS);
  let hasFailed = false;
  return (reference) =>
    limitConcurrency(async () => {
      try {
        return hasFailed ? null : await matchTitle(catalog, reference);
      } catch {
        hasFailed = true;
        return null;
      }
    });
}
