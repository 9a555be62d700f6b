import { selectRange, type Query } from '@all-one/sync';
import { getMonthRange } from '../common/index.ts';
import { DEFAULT_BUDGET_ID } from './commands.ts';
import { transactionEntity, type Budget } from './entities.ts';

export function selectMonthTransactions(budget: Budget, month: string): Query<typeof transactionEntity> {
  return selectRange(transactionEntity, 'date', getMonthRange(month), budget.spaceId);
}

/** The budget that came with the account. It holds the currency in Settings and cannot be deleted. */
export function isPersonalBudget(budget: Budget, userId: string): boolean {
  return budget.ownerId === userId && budget.id === DEFAULT_BUDGET_ID;
}
