import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNumberSeparators } from '../common/index.ts';
import { convertToDecimal, parseAmount } from './amount.ts';
import { relabelCurrency } from './relabel.ts';

test.each([
  ['en-GB', '1500', 'JPY', 1500],
  ['en-GB', '1.234', 'KWD', 1234],
  ['en-GB', '0.006', 'KWD', 6],
  ['en-GB', '£12.5', 'GBP', 1250],
  ['de-DE', '7,45 €', 'EUR', 745],
  ['de-DE', '1.234,56', 'EUR', 123_456],
  ['de-CH', "2'500.75", 'CHF', 250_075],
])('in %s, "%s" %s is %i minor units', (locale, text, currency, minorUnits) => {
  expect(parseAmount(text, currency, getNumberSeparators(locale))).toEqual({
    value: { minorUnits, currency },
  });
});

test.each([
  ['1500.5', 'JPY', 'JPY has no decimal places'],
  ['1.500', 'GBP', 'GBP has 2 decimal places'],
  ['1,2,3', 'GBP', 'Enter a number, like 12.50'],
  ['9'.repeat(20), 'GBP', 'That amount is too large'],
])('"%s" %s is refused with its cause', (text, currency, error) => {
  expect(parseAmount(text, currency, getNumberSeparators('en-GB'))).toEqual({ error });
});

test('reopening and saving an amount changes nothing', () => {
  const amounts = fc.record({ minorUnits: fc.nat(), currency: fc.constantFrom('JPY', 'EUR', 'KWD') });
  fc.assert(
    fc.property(amounts, fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR'), (amount, locale) => {
      const separators = getNumberSeparators(locale);
      expect(
        parseAmount(convertToDecimal(amount).replace('.', separators.decimal), amount.currency, separators),
      ).toEqual({ value: amount });
    }),
  );
});

test('relabelling keeps each figure, and skips one that the new currency cannot hold', () => {
  const transactions = [1200, 1250].map((minorUnits) => ({
    id: 'id',
    spaceId: 'space',
    amount: { minorUnits, currency: 'GBP' },
  }));
  expect(relabelCurrency({ transactions, limits: [], terms: [] }, { from: 'GBP', to: 'JPY' })).toMatchObject({
    operations: [{ fields: { amount: { minorUnits: 12, currency: 'JPY' } } }],
    skippedCount: 1,
  });
});
