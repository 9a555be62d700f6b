import { compareStrings, groupBy, selectRange, type Query } from '@all-one/sync';
import type { DateRange } from '../common/index.ts';
import type { Amount } from './amount.ts';
import { DEFAULT_BUDGET_ID } from './commands.ts';
import { transactionEntity, type Budget, type MoneyTransaction } from './entities.ts';
import { sumSpendByCurrency } from './month-summary.ts';

export function selectTransactions(
  budget: Budget,
  range: Partial<DateRange>,
): Query<typeof transactionEntity> {
  return selectRange(transactionEntity, 'date', range, budget.spaceId);
}

/** The budget that came with the account. It holds the currency in Settings and cannot be deleted. */
export function isPersonalBudget(budget: Budget, userId: string): boolean {
  return budget.ownerId === userId && budget.id === DEFAULT_BUDGET_ID;
}

export interface DayGroup {
  readonly date: string;
  readonly spend: readonly Amount[];
  readonly transactions: readonly MoneyTransaction[];
}

/** Newest day first, and within a day the last one entered first. */
export function groupTransactionsByDay(transactions: readonly MoneyTransaction[]): DayGroup[] {
  return [...groupBy(transactions, ({ date }) => date)]
    .map(([date, group]) => ({ date, spend: sumSpendByCurrency(group), transactions: group.reverse() }))
    .sort((left, right) => compareStrings(right.date, left.date));
}
