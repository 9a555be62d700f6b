import { addDays, countDaysBetween, getMonth, getMonthRange, type DateRange } from '../common/index.ts';
import type { Budget, MoneyTransaction } from './entities.ts';
import { sumIncome, sumSpend, type MonthSummary } from './month-summary.ts';

type BudgetCalendar = Pick<Budget, 'monthStartDay'>;

/** Returns the budget month that contains `date`, named for the calendar month in which it starts. */
export function getBudgetMonth({ monthStartDay }: BudgetCalendar, date: string): string {
  return getMonth(addDays(date, 1 - monthStartDay));
}

export function getBudgetMonthRange({ monthStartDay }: BudgetCalendar, month: string): DateRange {
  const { from, to } = getMonthRange(month);
  return { from: addDays(from, monthStartDay - 1), to: addDays(to, monthStartDay - 1) };
}

export interface Allowance {
  /** What the spend is measured against: the categories' limits or, without any, the month's income. */
  readonly basis: 'limits' | 'income';
  /** Negative when overspent. */
  readonly remaining: number;
  /** What each day from today can take once the upcoming bills are set aside. Null outside the month. */
  readonly daily: { readonly minorUnits: number; readonly dayCount: number } | null;
}

/** Returns what is left of the month, or null if it has neither limits nor income. */
export function computeAllowance(
  summary: MonthSummary,
  upcomingEntries: readonly MoneyTransaction[],
  range: DateRange,
  today: string,
): Allowance | null {
  const upcoming = upcomingEntries.filter(({ amount }) => amount.currency === summary.currency);
  const expectedIncome = summary.income + sumIncome(upcoming);
  if (!summary.usage && expectedIncome === 0) return null;

  const basis = summary.usage ? 'limits' : 'income';
  const remaining = summary.usage?.remaining ?? expectedIncome - summary.spend;
  if (today < range.from || today > range.to) return { basis, remaining, daily: null };

  const limitedIds = new Set(
    summary.categories.filter(({ usage }) => usage).map(({ category }) => category?.id),
  );
  const reserved = sumSpend(
    upcoming.filter(({ categoryId }) => basis === 'income' || limitedIds.has(categoryId ?? undefined)),
  );
  const dayCount = countDaysBetween(today, range.to) + 1;
  return {
    basis,
    remaining,
    daily: { minorUnits: Math.max(0, Math.floor((remaining - reserved) / dayCount)), dayCount },
  };
}
