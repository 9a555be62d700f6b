import { normalizeText } from '../common/index.ts';

const LEADING_ARTICLES = new Set(['the', 'a', 'an']);

/** Lower-case words without accents or punctuation. "&" counts as "and". */
function splitTitleWords(text: string): string[] {
  return normalizeText(text.replace(/&/g, ' and ')).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
}

/** The form in which two spellings of a title are equal: "The Spider-Man" gives "spiderman". */
export function compactTitle(title: string): string {
  const [firstWord = '', ...otherWords] = splitTitleWords(title);
  const hasArticle = otherWords.length > 0 && LEADING_ARTICLES.has(firstWord);
  return (hasArticle ? '' : firstWord) + otherWords.join('');
}

/** Words both split at punctuation and with it removed, so "spider man" and "spiderman" both match. */
export function listSearchWords(title: string): string[] {
  const joinedWords = title.split(/\s+/).map((word) => splitTitleWords(word).join(''));
  return [...splitTitleWords(title), ...joinedWords, compactTitle(title)].filter(Boolean);
}

/** Finds the id in "tt0133093" or in a link that contains it. */
export function findImdbId(text: string): string | null {
  return /\btt\d{7,10}\b/i.exec(text)?.[0].toLowerCase() ?? null;
}

export interface TitleQuery {
  /** Without `trailingYear`. Empty if the query has no letter or digit. */
  readonly words: readonly string[];
  /** Either the release year or, as in "Blade Runner 2049", part of the title. */
  readonly trailingYear: string | null;
}

export function parseTitleQuery(query: string): TitleQuery {
  const words = splitTitleWords(query);
  const lastWord = words.at(-1) ?? '';
  return words.length > 1 && /^(?:18|19|20)\d\d$/.test(lastWord)
    ? { words: words.slice(0, -1), trailingYear: lastWord }
    : { words, trailingYear: null };
}

/** A polynomial hash below 2^43. Stored ids derive from it, so it must never change. */
export function hashTitle(title: string): number {
  return [...normalizeText(title)].reduce(
    (hash, character) => (hash * 1021 + character.codePointAt(0)!) % 8_796_093_022_151,
    7,
  );
}
