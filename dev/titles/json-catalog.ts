import {
  compactTitle,
  convertToDetail,
  convertToSummary,
  drawPosterDataUrl,
  listSearchWords,
  MAX_TITLE_RESULTS,
  parseTitleQuery,
  type TitleCatalog,
  type TitleQuery,
  type TitleRecord,
} from '@all-one/domain/titles';
import { STARTER_TITLES } from './starter-titles.ts';

function getPosterUrl(record: TitleRecord): string {
  return drawPosterDataUrl(convertToSummary(record, null));
}

function matchesQuery({ title, year }: TitleRecord, { words, trailingYear }: TitleQuery): boolean {
  const titleWords = listSearchWords(title);
  return (
    words.length > 0 &&
    words.every((word) => titleWords.some((titleWord) => titleWord.startsWith(word))) &&
    (trailingYear === null || [String(year), ...titleWords].includes(trailingYear))
  );
}

/** A `TitleCatalog` that needs no server. */
export function createJsonTitleCatalog(records: readonly TitleRecord[] = STARTER_TITLES): TitleCatalog {
  return {
    async search(text, type) {
      const query = parseTitleQuery(text);
      const exactNames = [compactTitle(text), compactTitle(query.words.join(' '))];
      const getRank = ({ title }: TitleRecord): number => (exactNames.includes(compactTitle(title)) ? 0 : 1);
      return records
        .filter((record) => (!type || record.type === type) && matchesQuery(record, query))
        .sort((left, right) => getRank(left) - getRank(right))
        .slice(0, MAX_TITLE_RESULTS)
        .map((record) => convertToSummary(record, getPosterUrl(record)));
    },
    async detail(externalId) {
      const record = records.find((candidate) => candidate.externalId === externalId);
      return record ? convertToDetail(record, getPosterUrl(record)) : null;
    },
  };
}
