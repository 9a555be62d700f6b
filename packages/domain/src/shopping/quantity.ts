import { groupBy } from '@all-one/sync';
import { parseDecimal } from '../common/index.ts';

/** Each unit's singular, plural and other spellings. */
const UNITS: readonly (readonly string[])[] = [
  ['g', 'g', 'gr', 'gram', 'grams'],
  ['kg', 'kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms'],
  ['ml', 'ml', 'millilitre', 'millilitres', 'milliliter', 'milliliters'],
  ['cl', 'cl'],
  ['dl', 'dl'],
  ['l', 'l', 'ltr', 'litre', 'litres', 'liter', 'liters'],
  ['oz', 'oz', 'ounce', 'ounces'],
  ['fl oz', 'fl oz'],
  ['lb', 'lb', 'lbs', 'pound', 'pounds'],
  ['tsp', 'tsp', 'teaspoon', 'teaspoons'],
  ['tbsp', 'tbsp', 'tablespoon', 'tablespoons'],
  ['pint', 'pints', 'pt'],
  ['quart', 'quarts', 'qt'],
  ['gallon', 'gallons', 'gal'],
  ['pack', 'packs', 'pk', 'packet', 'packets', 'package', 'packages'],
  ['piece', 'pieces', 'pc', 'pcs'],
  ['dozen', 'dozen'],
  ['loaf', 'loaves'],
  ...'box bunch pinch dash'.split(' ').map((unit) => [unit, `${unit}es`]),
  ...'bag bar block bottle can carton clove cup handful head jar pot punnet roll slice sprig stick tin tub tube'
    .split(' ')
    .map((unit) => [unit, `${unit}s`]),
];

const UNITS_BY_SPELLING = new Map(UNITS.flatMap((unit) => unit.map((spelling) => [spelling, unit] as const)));

/** Regular expression sources, without capturing groups. */
export const UNIT_PATTERN = `(?:${[...UNITS_BY_SPELLING.keys()].join('|')})`;
export const NUMBER_PATTERN = /(?:(?:\d+ )?\d+\/[1-9]\d*|(?:\d+ ?)?[¼½¾⅓⅔⅛]|\d+(?:[.,]\d+)?)/.source;

const NUMERIC_TERM = new RegExp(String.raw`^(${NUMBER_PATTERN}) ?(\D*?)\.?$`);

/** One summand of a quantity such as "2 + 500 g". */
interface Term {
  readonly text: string;
  /** Null for text that cannot be added up, such as "2-3" or "a few". */
  readonly value: number | null;
  readonly unit: string;
}

function parseNumber(text: string): number {
  // NFKD turns "½" into "1⁄2".
  const expanded = text.replace(/[¼½¾⅓⅔⅛]/, (fraction) => ` ${fraction.normalize('NFKD')}`);
  const [, whole = 0, numerator, denominator] = /^(?:(\d*) +)?(\d+)[/⁄](\d+)$/.exec(expanded) ?? [];
  if (numerator) return Number(whole) + Number(numerator) / Number(denominator);
  return Number(parseDecimal(text, { decimal: '.', group: ',' }));
}

function parseTerm(text: string): Term {
  const [, number, spelling = ''] = NUMERIC_TERM.exec(text.toLowerCase()) ?? [];
  if (!number) return { text, value: null, unit: text };
  const unit = UNITS_BY_SPELLING.get(spelling)?.[0] ?? spelling;
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(number)) return { text, value: parseNumber(number), unit };
  // "1,250" depends on its author's locale. Only of grams and millilitres is it certainly thousands.
  return unit === 'g' || unit === 'ml'
    ? { text, value: Number(number.replace(/\D/, '')), unit }
    : { text, value: null, unit: text };
}

function parseTerms(quantities: readonly string[]): Term[] {
  return quantities
    .flatMap((quantity) => quantity.split('+'))
    .map((text) => text.trim())
    .filter(Boolean)
    .map(parseTerm);
}

function sumValues(terms: readonly Term[]): number {
  return terms.reduce((total, { value }) => total + (value ?? 0), 0);
}

/** All of `added` and `removed` have the same unit. */
function combineTerms(added: readonly Term[], removed: readonly Term[]): string[] {
  const { unit, value } = added[0]!;
  if (value === null || added.length + removed.length === 1)
    return added.slice(removed.length).map(({ text }) => text);

  const total = Number((sumValues(added) - sumValues(removed)).toFixed(2));
  if (total <= 0) return [];
  const decimalMark = added.some(({ text }) => /,\d\d?(?!\d)/.test(text)) ? ',' : '.';
  const unitLabel = UNITS_BY_SPELLING.get(unit)?.[total > 1 ? 1 : 0] ?? unit;
  return [`${String(total).replace('.', decimalMark)} ${unitLabel}`.trim()];
}

/** Adds up `quantities` less `removedQuantities` within each unit, and joins the units: "2 + 500 g". */
export function sumQuantities(
  quantities: readonly string[],
  removedQuantities: readonly string[] = [],
): string {
  const removedTerms = groupBy(parseTerms(removedQuantities), ({ unit }) => unit);
  return [...groupBy(parseTerms(quantities), ({ unit }) => unit)]
    .flatMap(([unit, terms]) => combineTerms(terms, removedTerms.get(unit) ?? []))
    .join(' + ');
}
