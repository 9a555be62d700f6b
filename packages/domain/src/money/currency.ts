import { type, type Type } from 'arktype';
import currencyCodes from 'currency-codes';

export interface Currency {
  readonly code: string;
  readonly name: string;
  /** Decimal places per ISO 4217, from which `Intl` differs for some currencies. */
  readonly fractionDigits: number;
}

export const CURRENCIES: readonly Currency[] = [
  ...currencyCodes.data.map(({ code, currency, digits }) => ({
    code,
    name: currency,
    fractionDigits: digits,
  })),
  // Introduced in 2025, after the list that currency-codes ships.
  { code: 'XCG', name: 'Caribbean Guilder', fractionDigits: 2 },
];

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

// Any well-formed code is valid, so that stored amounts outlive a currency's withdrawal from the list.
export const currencyType: Type<string> = type(/^[A-Z]{3}$/).configure({ message: 'Choose a currency' });

export function getFractionDigits(currency: string): number {
  return currenciesByCode.get(currency)?.fractionDigits ?? 2;
}
