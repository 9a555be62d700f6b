import { compareStrings } from '@all-one/sync';

// Letters whose stroke or ligature Unicode does not decompose.
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** ASCII words with single spaces: most text, and several times cheaper to normalise. */
const PLAIN_WORDS_PATTERN = /^[!-~]+(?: [!-~]+)*$/;

/** Removes differences of case, accent and spacing, for search and duplicate checks. */
export function normalizeText(text: string): string {
  if (PLAIN_WORDS_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßæœøđłıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** "1 item", "2 items". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function sortByName<Item extends { readonly name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: normalizeText(item.name) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ item }) => item);
}

/** Leaves a first word such as "iPhone" as it is. */
export function capitalizeText(text: string): string {
  const [firstWord = ''] = text.split(' ');
  return firstWord === firstWord.toLowerCase() ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}
