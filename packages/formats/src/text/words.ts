import { normalizeText } from '@all-one/domain/common';

/** Text from another app, on one line. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Lower-case words without accents or punctuation: "Weight_(kg)" becomes "weight kg". */
export function normalizeWords(text: string): string {
  return normalizeText(text)
    .replace(/[ -/:-@[-`{-~]+/g, ' ')
    .trim();
}

/**
 * Matches normalized text that contains one of the comma-separated `terms` as whole words. A `*` at
 * either end of a term lets the word continue there.
 */
export function createTermPattern(terms: string): RegExp {
  const patterns = terms.split(',').map((paddedTerm) => {
    const term = paddedTerm.trim();
    return `${term.startsWith('*') ? '' : '(?:^| )'}${normalizeWords(term)}${term.endsWith('*') ? '' : '(?: |$)'}`;
  });
  return new RegExp(patterns.join('|'));
}

/** The comma-separated `terms`, normalized. */
export function createTermSet(terms: string): ReadonlySet<string> {
  return new Set(terms.split(',').map(normalizeWords));
}

/** Never ends within a surrogate pair, which could not be stored. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
