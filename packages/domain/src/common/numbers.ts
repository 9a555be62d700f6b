export interface NumberSeparators {
  readonly decimal: string;
  readonly group: string;
}

/** Reads the separators from formatted text, because iOS Hermes has no `formatToParts`. */
export function getNumberSeparators(locale: string): NumberSeparators {
  const separators = convertToAscii((1234567.5).toLocaleString(locale)).replace(/\d/g, '');
  return { decimal: separators.at(-1) ?? '.', group: separators.at(-2) ?? '' };
}

// Arabic-Indic, Persian, Devanagari and Bengali zeros; NFKC covers full-width digits and narrow spaces.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

function convertToAscii(text: string): string {
  return text.normalize('NFKC').replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
    if (zero !== undefined) return String(codePoint - zero);
    return { '٫': '.', '٬': ',', '’': "'" }[character] ?? character;
  });
}

/** Thousands ("1,234,567") or lakhs ("12,34,567"), with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

/**
 * Parses a non-negative number as people type it, with either decimal mark, and returns it exactly
 * as a decimal string ("1234.56"), or null. `separators` settles only the ambiguous form "1,234".
 */
export function parseDecimal(input: string, separators: NumberSeparators): string | null {
  const text = convertToAscii(input).trim();
  const isAmbiguous = /^\d+[.,]\d{3}$/.test(text);
  if (GROUPED_INTEGER.test(text) && (!isAmbiguous || text.at(-4) === separators.group))
    return text.replace(/\D/g, '');

  const [, integer = '', mark = '', fraction = ''] = /^(.*?)(?:([.,])(\d*))?$/.exec(text) ?? [];
  const isValidInteger = /^\d*$/.test(integer) || (GROUPED_INTEGER.test(integer) && !integer.includes(mark));
  if (!isValidInteger || integer + fraction === '') return null;
  return (integer.replace(/\D/g, '') || '0') + (fraction && `.${fraction}`);
}
