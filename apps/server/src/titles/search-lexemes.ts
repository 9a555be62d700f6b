import { listSearchWords, type TitleQuery } from '@all-one/domain/titles';

// Words hold only letters, marks and digits, so none can act as a tsquery operator or collide with "#".

/** Keeps a lexeme below PostgreSQL's limit of 2,046 bytes. */
const MAX_LEXEME_LENGTH = 400;

function buildYearLexeme(year: number | string): string {
  return `#${year}`;
}

/** Returns the text form of the `search_words` tsvector. */
export function buildSearchVector(names: readonly string[], year: number | null): string {
  const lexemes = new Set(names.flatMap(listSearchWords));
  if (year !== null) lexemes.add(buildYearLexeme(year));
  return [...lexemes].filter((lexeme) => lexeme.length <= MAX_LEXEME_LENGTH).join(' ');
}

/** Returns the text form of a tsquery in which a word is a prefix if `isPrefix` says so. */
export function buildSearchQuery(
  { words, trailingYear }: TitleQuery,
  isPrefix: (word: string, isLast: boolean) => boolean,
): string {
  const terms = words.map((word, index) => (isPrefix(word, index === words.length - 1) ? `${word}:*` : word));
  if (trailingYear) terms.push(`(${trailingYear} | ${buildYearLexeme(trailingYear)})`);
  return terms.join(' & ');
}
