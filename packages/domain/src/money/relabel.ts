import { editRecord, type Operation } from '@all-one/sync';
import type { Amount } from './amount.ts';
import { getFractionDigits } from './currency.ts';
import {
  billTermsEntity,
  categoryLimitEntity,
  transactionEntity,
  type BillTerms,
  type CategoryLimit,
  type MoneyTransaction,
} from './entities.ts';

/** Keeps the figure and swaps the currency. Null if `currency` has too few decimal places for it. */
function relabelAmount({ minorUnits, currency: previousCurrency }: Amount, currency: string): Amount | null {
  const extraDigits = getFractionDigits(currency) - getFractionDigits(previousCurrency);
  const scale = 10 ** Math.abs(extraDigits);
  if (extraDigits >= 0) return { minorUnits: minorUnits * scale, currency };
  return minorUnits % scale === 0 ? { minorUnits: minorUnits / scale, currency } : null;
}

/**
 * For someone who began with the wrong currency: 12.50 in `from` becomes 12.50 in `to`. A figure
 * that `to` cannot hold exactly is left as it is and counted in `skippedCount`.
 */
export function relabelCurrency(
  records: {
    transactions: readonly MoneyTransaction[];
    limits: readonly CategoryLimit[];
    terms: readonly BillTerms[];
  },
  { from, to }: { from: string; to: string },
): { operations: Operation[]; skippedCount: number } {
  const candidates = [
    ...records.transactions.map((row) => ({ entity: transactionEntity, row })),
    ...records.limits.map((row) => ({ entity: categoryLimitEntity, row })),
    ...records.terms.map((row) => ({ entity: billTermsEntity, row })),
  ].filter(({ row }) => row.amount?.currency === from);
  const operations = candidates.flatMap(({ entity, row }) => {
    const amount = row.amount && relabelAmount(row.amount, to);
    return amount ? editRecord(entity, row, { amount }) : [];
  });
  return { operations, skippedCount: candidates.length - operations.length };
}
