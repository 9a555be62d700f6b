import {
  categoryEntity,
  categoryLimitEntity,
  selectMonthTransactions,
  summarizeMonth,
  type Budget,
  type Category,
  type MoneyTransaction,
  type MonthSummary,
} from '@all-one/domain/money';
import { selectAll } from '@all-one/sync';
import { useQuery } from '../../services';

interface BudgetMonth {
  readonly transactions: readonly MoneyTransaction[];
  readonly categories: readonly Category[];
  readonly summary: MonthSummary;
}

/** Undefined while loading. */
export function useBudgetMonth(budget: Budget, month: string): BudgetMonth | undefined {
  const transactions = useQuery(selectMonthTransactions(budget, month));
  const categories = useQuery(selectAll(categoryEntity, budget.spaceId));
  const limits = useQuery(selectAll(categoryLimitEntity, budget.spaceId));
  if (!transactions || !categories || !limits) return undefined;
  return {
    transactions,
    categories,
    summary: summarizeMonth({ transactions, categories, limits }, month, budget.currency),
  };
}
