import { addMonths } from '../common/index.ts';
import { getBudgetMonthRange } from './budget-month.ts';
import type { Budget } from './entities.ts';
import type { LimitUsage } from './limit-usage.ts';
import { summarizeMonth, type MonthRecords } from './month-summary.ts';

export const TREND_MONTH_COUNT = 12;

export interface TrendPoint {
  readonly month: string;
  readonly spend: number;
  /** For the whole budget, covers only the categories that have a limit. */
  readonly usage: LimitUsage | null;
}

/** Returns the months up to `lastMonth`, oldest first, for one category or, with null, for all. */
export function computeTrend(
  budget: Budget,
  records: MonthRecords,
  lastMonth: string,
  categoryId: string | null,
): TrendPoint[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - TREND_MONTH_COUNT);
    const { from, to } = getBudgetMonthRange(budget, month);
    const transactions = records.transactions.filter(({ date }) => date >= from && date <= to);
    const summary = summarizeMonth({ ...records, transactions }, month, budget.currency);
    const figures =
      categoryId === null ? summary : summary.categories.find(({ category }) => category?.id === categoryId);
    return { month, spend: figures?.spend ?? 0, usage: figures?.usage ?? null };
  });
}

/** Leaves out the months before the first spend and, unless it is the only one, the unfinished last month. */
export function computeAverageSpend(points: readonly TrendPoint[]): number {
  const sinceFirstSpend = points.slice(points.findIndex(({ spend }) => spend !== 0));
  const counted = sinceFirstSpend.length > 1 ? sinceFirstSpend.slice(0, -1) : sinceFirstSpend;
  return Math.round(counted.reduce((total, { spend }) => total + spend, 0) / counted.length);
}
