import { CURRENCIES } from '@all-one/domain/money';

export type DecimalMark = '.' | ',';

export interface ParsedNumber {
  /** Unsigned, with the dots and commas that the file has. */
  readonly digits: string;
  readonly sign: '+' | '-' | null;
  /** The words and symbols on either side, such as a unit, a currency or "CR". */
  readonly affixes: readonly string[];
}

const MAX_NUMBER_LENGTH = 40;
/** Most numbers have this form, which is several times cheaper to read. */
const PLAIN_NUMBER_PATTERN = /^(-?)(\d+(?:[.,]\d+)?)$/;
const NUMBER_PATTERN = /^(\D*?)([.,]?\d(?:[\d.,]|['’ ](?=\d{3}))*)(e[+-]?\d{1,2})?(\D*)$/i;
const VALID_DIGITS: Readonly<Record<DecimalMark, RegExp>> = {
  '.': /^(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?$/,
  ',': /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?$/,
};

const CURRENCY_CODES = new Set(CURRENCIES.map(({ code }) => code));

export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODES.has(text);
}

export function parseNumber(cell: string): ParsedNumber | null {
  if (cell === '' || cell.length > MAX_NUMBER_LENGTH) return null;
  const plain = PLAIN_NUMBER_PATTERN.exec(cell);
  if (plain) return { digits: plain[2]!, sign: plain[1] ? '-' : null, affixes: [] };

  const text = cell
    .normalize('NFKC')
    .replace(/[−–—△▲]/g, '-')
    .replace(/^[='"]+|"$|[\u200E\u200F]/g, '')
    .replace(/([a-z])\./gi, '$1 ');
  const [, prefix = '', mantissa, exponent, suffix = ''] = NUMBER_PATTERN.exec(text) ?? [];
  if (!mantissa) return null;
  const digits = exponent
    ? Number(mantissa.replace(',', '.') + exponent).toFixed(6)
    : mantissa.replace(/['’ ]/g, '');
  if (!VALID_DIGITS['.'].test(digits) && !VALID_DIGITS[','].test(digits)) return null;

  // In "12,-" the dash stands for zero cents.
  const surroundings = `${prefix} ${/[.,]$/.test(mantissa) ? suffix.replace(/^-+/, '') : suffix}`;
  const affixes = surroundings.split(/[-+() ]+/).filter(Boolean);
  const isInParentheses = /\([^)]*$/.test(prefix) && suffix.includes(')');
  if (isInParentheses || surroundings.includes('-')) return { digits, sign: '-', affixes };
  return { digits, sign: surroundings.includes('+') ? '+' : null, affixes };
}

/** The decimal mark that `digits` must have. Null for "12", and for "1,234", which is valid with either. */
export function findDecimalMark({ digits }: ParsedNumber): DecimalMark | null {
  if (!VALID_DIGITS[','].test(digits)) return '.';
  return VALID_DIGITS['.'].test(digits) ? null : ',';
}

/** `defaultMark` applies only when the number itself does not settle it. */
export function getMagnitude(number: ParsedNumber, defaultMark: DecimalMark): number {
  const groupMark = (findDecimalMark(number) ?? defaultMark) === '.' ? ',' : '.';
  return Number(number.digits.replaceAll(groupMark, '').replace(',', '.'));
}

export function getSignedValue(number: ParsedNumber, defaultMark: DecimalMark): number {
  return getMagnitude(number, defaultMark) * (number.sign === '-' ? -1 : 1);
}

/** For small figures such as a year or a rating. Null unless `cell` is a number alone. */
export function parsePlainNumber(cell: string): number | null {
  const number = parseNumber(cell);
  return number?.affixes.length === 0 ? getSignedValue(number, '.') : null;
}
