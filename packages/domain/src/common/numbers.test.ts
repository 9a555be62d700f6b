import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNumberSeparators, parseDecimal } from './numbers.ts';

test.each([
  ['en-GB', '12.50', '12.50'],
  ['en-GB', '12,50', '12.50'],
  ['en-GB', '1,234', '1234'],
  ['en-GB', '1.234', '1.234'],
  ['en-GB', '0,006', '0.006'],
  ['en-GB', ' .5 ', '0.5'],
  ['en-IN', '12,34,567.5', '1234567.5'],
  ['de-DE', '7,45', '7.45'],
  ['de-DE', '62,5', '62.5'],
  ['de-DE', '1.234', '1234'],
  ['de-DE', '1.234,56', '1234.56'],
  ['de-CH', "2'500.75", '2500.75'],
  ['fr-FR', '1 234,5', '1234.5'],
  ['ar-EG', '١٢٫٥', '12.5'],
])('in %s, "%s" is %s', (locale, text, expected) => {
  expect(parseDecimal(text, getNumberSeparators(locale))).toBe(expected);
});

test.each(['1,2,3', '1.2.3', '1,234,56', '12abc', '-5', '1e3', '.', ''])('"%s" is refused', (text) => {
  expect(parseDecimal(text, getNumberSeparators('en-GB'))).toBeNull();
});

test("a number in any locale's own format parses back to itself", () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'en-IN', 'ar-EG', 'sv-SE');
  fc.assert(
    fc.property(locales, fc.nat(), (locale, hundredths) => {
      const value = hundredths / 100;
      expect(Number(parseDecimal(value.toLocaleString(locale), getNumberSeparators(locale)))).toBe(value);
    }),
  );
});
