import { convertDateToUtcMs, MS_PER_DAY } from '@all-one/domain/common';
import type { MoneyTransaction } from '@all-one/domain/money';
import { isDerivedId } from '../import/derived-ids.ts';
import { filterInSlices, forEachInSlices, groupInSlices, indexInSlices } from '../time-slices.ts';
import { getSignedAmount } from './ledger.ts';

export const MAX_MATCH_DAYS = 3;
/** Nearest first. A bank more often books a payment after the day on which it was typed. */
const DAY_OFFSETS = [0, -1, 1, -2, 2, -MAX_MATCH_DAYS, MAX_MATCH_DAYS];

type Payment = Pick<MoneyTransaction, 'kind' | 'amount' | 'date'>;

function buildKey({ amount, date }: Payment, dayOffset = 0): string {
  return `${amount.minorUnits} ${amount.currency} ${convertDateToUtcMs(date) / MS_PER_DAY + dayOffset}`;
}

function isMatch(payment: Payment, stored: MoneyTransaction, dayOffset: number): boolean {
  // Yesterday's fare from the previous statement is not today's fare.
  if (dayOffset !== 0 && isDerivedId(stored.id)) return false;
  return (
    stored.kind === 'transfer' || getSignedAmount(stored).minorUnits === getSignedAmount(payment).minorUnits
  );
}

/** Pairs `payments` one to one with `storedEntries` of the same amount, up to three days apart. */
export async function matchTransactions<Item extends Payment>(
  payments: readonly Item[],
  storedEntries: readonly MoneyTransaction[],
): Promise<Map<Item, MoneyTransaction>> {
  const storedByKey = await groupInSlices(storedEntries, buildKey);
  const storedByAmount = await indexInSlices(storedEntries, ({ amount }) => amount.minorUnits);
  const unmatched = new Set(
    await filterInSlices(payments, ({ amount }) => storedByAmount.has(amount.minorUnits)),
  );

  const matches = new Map<Item, MoneyTransaction>();
  for (const dayOffset of DAY_OFFSETS) {
    await forEachInSlices(unmatched, (payment) => {
      const candidates = storedByKey.get(buildKey(payment, dayOffset)) ?? [];
      const index = candidates.findIndex((stored) => isMatch(payment, stored, dayOffset));
      if (index === -1) return;
      matches.set(payment, candidates.splice(index, 1)[0]!);
      unmatched.delete(payment);
    });
  }
  return matches;
}
