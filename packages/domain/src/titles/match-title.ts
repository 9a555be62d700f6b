import {
  MAX_TITLE_QUERY_LENGTH,
  MIN_TITLE_QUERY_LENGTH,
  type TitleCatalog,
  type TitleDetail,
  type TitleKind,
  type TitleSummary,
} from './catalog.ts';
import { compactTitle, findImdbId } from './search-terms.ts';

/** What another app's export says about a title. */
export interface TitleReference {
  readonly title: string;
  readonly year: number | null;
  readonly type?: TitleKind;
  readonly imdbId?: string | null;
}

// Sources date a film by its festival premiere or by its release.
const MAX_YEAR_DIFFERENCE = 1;

async function findByName(
  catalog: TitleCatalog,
  query: string,
  { title, year, type }: TitleReference,
): Promise<TitleSummary | undefined> {
  if (query.length < MIN_TITLE_QUERY_LENGTH || query.length > MAX_TITLE_QUERY_LENGTH) return undefined;
  const getYearDifference = (result: TitleSummary): number =>
    year === null ? 0 : Math.abs(Number(result.year) - year);
  return (await catalog.search(query, type))
    .filter((result) => compactTitle(result.title) === compactTitle(title))
    .filter((result) => getYearDifference(result) <= MAX_YEAR_DIFFERENCE)
    .sort((left, right) => getYearDifference(left) - getYearDifference(right))[0];
}

/** Resolves with the catalogue's title for `reference`, or null. It never settles for a similar name. */
export async function matchTitle(
  catalog: TitleCatalog,
  reference: TitleReference,
): Promise<TitleDetail | null> {
  const { title, year } = reference;
  const imdbId = findImdbId(reference.imdbId ?? '');
  let match = imdbId ? (await catalog.search(imdbId))[0] : undefined;
  if (year !== null) match ??= await findByName(catalog, `${title} ${year}`, reference);
  match ??= await findByName(catalog, title, reference);
  return match ? catalog.detail(match.externalId) : null;
}
