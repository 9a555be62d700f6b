import type { DateRange } from '@all-one/domain/common';
import {
  billEntity,
  billExceptionEntity,
  billTermsEntity,
  buildLedger,
  categoryEntity,
  categoryLimitEntity,
  computeAllowance,
  getBudgetMonthRange,
  selectTransactions,
  summarizeMonth,
  type Allowance,
  type BillRecords,
  type Budget,
  type Category,
  type CategoryLimit,
  type Ledger,
  type MonthSummary,
} from '@all-one/domain/money';
import { selectAll } from '@all-one/sync';
import { useQuery, useToday } from '../../services';

export interface BudgetLedger extends Ledger {
  readonly categories: readonly Category[];
  readonly limits: readonly CategoryLimit[];
}

export interface BudgetMonth extends BudgetLedger {
  readonly summary: MonthSummary;
  readonly allowance: Allowance | null;
}

// Each hook returns undefined while it loads.

/** Without `spaceId`, the bills of every budget. */
export function useBillRecords(spaceId?: string): BillRecords | undefined {
  const bills = useQuery(selectAll(billEntity, spaceId));
  const terms = useQuery(selectAll(billTermsEntity, spaceId));
  const exceptions = useQuery(selectAll(billExceptionEntity, spaceId));
  return bills && terms && exceptions && { bills, terms, exceptions };
}

export function useLedger(budget: Budget, { from, to }: DateRange): BudgetLedger | undefined {
  const today = useToday();
  const transactions = useQuery(selectTransactions(budget, { from, to }));
  const billRecords = useBillRecords(budget.spaceId);
  const categories = useQuery(selectAll(categoryEntity, budget.spaceId));
  const limits = useQuery(selectAll(categoryLimitEntity, budget.spaceId));
  if (!transactions || !billRecords || !categories || !limits) return undefined;
  return { ...buildLedger(transactions, billRecords, { from, to }, today), categories, limits };
}

export function useBudgetMonth(budget: Budget, month: string): BudgetMonth | undefined {
  const today = useToday();
  const ledger = useLedger(budget, getBudgetMonthRange(budget, month));
  if (!ledger) return undefined;
  const summary = summarizeMonth({ ...ledger, transactions: ledger.entries }, month, budget.currency);
  return {
    ...ledger,
    summary,
    allowance: computeAllowance(summary, ledger.upcoming, getBudgetMonthRange(budget, month), today),
  };
}
