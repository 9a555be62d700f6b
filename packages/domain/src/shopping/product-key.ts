import { normalizeText } from '../common/index.ts';

/** The first matching rule applies. A stem need not be a word: "cookie" and "cookies" both give "cooky". */
const STEM_RULES: readonly (readonly [RegExp, string])[] = [
  [/^chill?i(?:es|s)?$/, 'chili'],
  [/^(lea|loa)ves$/, '$1f'],
  [/(..)ies?$/, '$1y'],
  [/(..(?:o|ch|sh|ss|x))es?$/, '$1'],
  [/(..[^s])s$/, '$1'],
];

function stemWord(word: string): string {
  const rule = STEM_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}

/** Equal for names that differ only in case, accents, spacing or an English plural. */
export function getProductKey(name: string): string {
  return normalizeText(name).replace(/[a-z]+/g, stemWord);
}
