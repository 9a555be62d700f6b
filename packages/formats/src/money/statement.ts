import {
  budgetEntity,
  CURRENCIES,
  getFractionDigits,
  type Budget,
  type TransactionKind,
} from '@all-one/domain/money';
import { readRows, selectAll } from '@all-one/sync';
import { ImportError, quoteValue } from '../import-error.ts';
import { chooseDestination } from '../import/destination.ts';
import type { ImportOption } from '../import/import-plan.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { findDecimalMark, type DecimalMark, type ParsedNumber } from '../text/numbers.ts';
import { cleanText } from '../text/words.ts';
import { parseMoney } from './value-terms.ts';

/** A payment as any money format gives it. */
export interface StatementEntry {
  readonly location: string;
  readonly date: string;
  /** In major units. Negative for money out. */
  readonly value: number;
  readonly currency: string;
  readonly note: string;
  readonly categoryName?: string;
  readonly kind?: TransactionKind;
  readonly isPending?: boolean;
}

export const NOTE_SEPARATOR = ' · ';

/** Leaves out a `detail` that only restates the `payee`. */
export function joinNote(payee: string, detail: string): string {
  const [first, second] = [cleanText(payee), cleanText(detail)];
  if (!first) return second;
  if (first.toLowerCase().includes(second.toLowerCase())) return first;
  if (second.startsWith(first)) return second;
  // In another letter case, `payee` is the bank's tidied form of a card terminal's text.
  return second.startsWith(first.toUpperCase()) ? first : first + NOTE_SEPARATOR + second;
}

export function readMoney(cell: string): ParsedNumber {
  const number = parseMoney(cell);
  if (!number) throw new ImportError(cell ? `${quoteValue(cell)} is not an amount.` : 'It has no amount.');
  return number;
}

export async function chooseBudget(plan: PlanBuilder): Promise<Budget> {
  const budgets = await readRows(plan.environment.store, selectAll(budgetEntity));
  const { spaceId } = chooseDestination(plan, 'Budget', budgets);
  return budgets.find((budget) => budget.spaceId === spaceId)!;
}

export function listCurrencyChoices(): ImportOption['choices'] {
  return CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
}

export function chooseCurrency(plan: PlanBuilder, defaultCurrency: string): string {
  const choices = listCurrencyChoices();
  return plan.offerOption({ name: 'currency', label: 'Currency', choices, value: defaultCurrency });
}

/** Settles whether "1.234" is about a thousand, from the file's other numbers or its currency, or else asks. */
export function chooseDecimalMark(
  plan: PlanBuilder,
  numbers: readonly ParsedNumber[],
  { currency, isStated }: { readonly currency: string; readonly isStated: boolean },
): DecimalMark {
  const decisiveNumber = numbers.find(findDecimalMark);
  if (decisiveNumber) return findDecimalMark(decisiveNumber)!;
  const digits = numbers.find((number) => /[.,]/.test(number.digits))?.digits;
  if (!digits) return '.';

  const [usedMark, otherMark] = digits.includes('.') ? (['.', ','] as const) : ([',', '.'] as const);
  const fractionDigits = getFractionDigits(currency);
  // Dinars and rials have three decimal places after a dot, so a dot needs the currency to be certain.
  const isGroupMark = fractionDigits === 0 || (fractionDigits < 3 && (isStated || usedMark === ','));
  if (isGroupMark) return otherMark;
  return plan.offerOption({
    name: 'decimalMark',
    label: 'Numbers',
    question: `How much is ${quoteValue(digits)}?`,
    choices: [
      { value: otherMark, label: `${digits.replace(usedMark, '')}, a whole number` },
      { value: usedMark, label: `${digits}, with three decimal places` },
    ],
    value: null,
  });
}
