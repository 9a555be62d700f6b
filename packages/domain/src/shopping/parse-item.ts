import { capitalizeText } from '../common/index.ts';
import { NUMBER_PATTERN, UNIT_PATTERN } from './quantity.ts';

export interface ItemDraft {
  readonly name: string;
  /** Empty when none was given. */
  readonly quantity: string;
}

const COUNT = `${NUMBER_PATTERN}(?: ?[-–] ?${NUMBER_PATTERN})?`;
/** "2 l", "400g tin" or "2 x 400 g tins". */
const MEASURE = `(?:${COUNT} ?[x×] ?)?${COUNT} ?${UNIT_PATTERN}(?: (?:tin|can|jar|pack|bag|bottle)s?)?`;

/** In order of precedence. A bare number after a name is not a quantity: "Omega 3". */
const QUANTITY_PATTERNS = [
  `^(${MEASURE})\\.? (?:of )?`,
  `^(${COUNT}) ?[x×] `,
  `^[x×](${COUNT}) `,
  `,? (${MEASURE})$`,
  `,? [x×] ?(${COUNT})$`,
  `,? (${COUNT})[x×]$`,
  ` \\((${MEASURE}|${COUNT})\\)$`,
  `^(?!0+ |7 up\\b|5 spice\\b|1000 island\\b|\\d+ in \\d|\\d+ %)(${COUNT}) `,
].map((source) => new RegExp(source, 'i'));

/** Bullets, check boxes and numbering that come along with pasted text. */
const LIST_MARKER = /^(?:(?:[-–*+]|\d+[.)])(?: |$)|[•·◦▪▢☐☑✓] ?|\[[ x]?\] ?)+/i;

/** Splits "2 l milk" or "eggs x12" into name and quantity. Returns null for a blank line. */
export function parseItem(line: string): ItemDraft | null {
  const text = line.replace(/\s+/g, ' ').trim().replace(LIST_MARKER, '');
  if (text === '') return null;
  for (const pattern of QUANTITY_PATTERNS) {
    const quantity = pattern.exec(text)?.[1];
    const name = text.replace(pattern, '');
    if (quantity && name) return { name: capitalizeText(name), quantity };
  }
  return { name: capitalizeText(text), quantity: '' };
}

/** One item a line. Among several lines, one that ends in a colon is a heading and is skipped. */
export function parseItemLines(text: string): ItemDraft[] {
  const drafts = text.split(/[\r\n]+/).flatMap((line) => parseItem(line) ?? []);
  return drafts.length > 1 ? drafts.filter(({ name }) => !name.endsWith(':')) : drafts;
}

/**
 * Items in a sentence: "milk, 1,5 kg rice and eggs". Only after a comma does "and" separate items,
 * which keeps "salt and vinegar crisps" whole.
 */
export function parseItemPhrase(phrase: string): ItemDraft[] {
  const lines = phrase.replace(/\d,\d|[,;]/g, (match) => (match.length === 1 ? '\n' : match));
  return parseItemLines(lines.replace(/(\n[^\n]*?) and ([^\n]*)$/i, '$1\n$2'));
}
