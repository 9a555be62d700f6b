import { type } from 'arktype';
import { parseDecimal, type NumberSeparators } from '../common/index.ts';
import { currencyType, getFractionDigits } from './currency.ts';

const MAX_MINOR_UNITS = 10_000_000_000_000;

/** An integer count of the currency's minor unit. The two are one value, so they merge together. */
export const amountType = type({
  minorUnits: type('number.integer >= 0').atMost(MAX_MINOR_UNITS),
  currency: currencyType,
});

export const positiveAmountType = amountType
  .narrow((amount) => amount.minorUnits > 0)
  .configure({ message: 'Enter an amount above zero' });

export type Amount = typeof amountType.infer;

/** Converts typed text to an amount without passing through a float. `error` is shown to the user. */
export function parseAmount(
  text: string,
  currency: string,
  separators: NumberSeparators,
): { value: Amount } | { error: string } {
  const decimal = parseDecimal(text.replace(/^\s*\p{Sc}|\p{Sc}\s*$/u, ''), separators);
  if (decimal === null) return { error: `Enter a number, like 12${separators.decimal}50` };

  const fractionDigits = getFractionDigits(currency);
  const [integer = '', typedFraction = ''] = decimal.split('.');
  // "1.500" typed for fifteen hundred must not be read as 1.50, so excess zeros are refused too.
  if (typedFraction.length > fractionDigits) {
    return {
      error:
        fractionDigits === 0
          ? `${currency} has no decimal places`
          : `${currency} has ${fractionDigits} decimal places`,
    };
  }
  const minorUnits = Number(integer + typedFraction.padEnd(fractionDigits, '0'));
  return minorUnits > MAX_MINOR_UNITS
    ? { error: 'That amount is too large' }
    : { value: { minorUnits, currency } };
}

/** Returns the exact decimal string of `amount`, such as "-12.50". */
export function convertToDecimal({ minorUnits, currency }: Amount): string {
  const fractionDigits = getFractionDigits(currency);
  const digits = String(Math.abs(minorUnits)).padStart(fractionDigits + 1, '0');
  const unsigned =
    fractionDigits === 0 ? digits : `${digits.slice(0, -fractionDigits)}.${digits.slice(-fractionDigits)}`;
  return minorUnits < 0 ? `-${unsigned}` : unsigned;
}
