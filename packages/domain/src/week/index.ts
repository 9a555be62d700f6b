import { groupBy } from '@all-one/sync';
import { convertWallToEpochMs } from '../calendar/time-zones.ts';
import { addDays, convertDateToUtcMs, listDates, type DateRange } from '../common/index.ts';
import type { MealDay, NutritionTotals } from '../meals/index.ts';
import {
  computeLimitUsage,
  getBudgetMonth,
  getBudgetMonthRange,
  summarizeMonth,
  type Amount,
  type Budget,
  type LimitUsage,
  type MoneyTransaction,
  type MonthRecords,
} from '../money/index.ts';
import type { CompletionRange } from '../plan/index.ts';

export function shiftWeek({ from, to }: DateRange, weekCount: number): DateRange {
  return { from: addDays(from, 7 * weekCount), to: addDays(to, 7 * weekCount) };
}

export function convertToCompletionRange({ from, to }: DateRange, timeZone: string): CompletionRange {
  const getDayStart = (date: string): number => convertWallToEpochMs(convertDateToUtcMs(date), timeZone);
  return { from: getDayStart(from), to: getDayStart(addDays(to, 1)) - 1 };
}

/** Widens `range` to whole budget months. */
export function expandToBudgetMonths(budget: Budget, { from, to }: DateRange): DateRange {
  return {
    from: getBudgetMonthRange(budget, getBudgetMonth(budget, from)).from,
    to: getBudgetMonthRange(budget, getBudgetMonth(budget, to)).to,
  };
}

function filterByDate(
  transactions: readonly MoneyTransaction[],
  { from, to }: DateRange,
): MoneyTransaction[] {
  return transactions.filter(({ date }) => date >= from && date <= to);
}

/** The spend in the budget's currency, then in any others. */
export function sumWeekSpend(budget: Budget, records: MonthRecords, week: DateRange): Amount[] {
  const transactions = filterByDate(records.transactions, week);
  const { spend, currency, foreignSpend } = summarizeMonth(
    { ...records, transactions },
    getBudgetMonth(budget, week.from),
    budget.currency,
  );
  return [{ minorUnits: spend, currency }, ...foreignSpend];
}

/**
 * The week's spend against its days' share of the monthly limits, or null without limits. Bills leave both sides,
 * or the week of the rent would always be over. `records` must cover the week's whole months, upcoming bills included.
 */
export function computeWeekUsage(budget: Budget, records: MonthRecords, week: DateRange): LimitUsage | null {
  const bills = records.transactions.filter(({ billId }) => billId !== null);
  const otherSpending = filterByDate(records.transactions, week).filter(({ billId }) => billId === null);
  const shares = [...groupBy(listDates(week), (date) => getBudgetMonth(budget, date))].flatMap(
    ([month, dates]) => {
      const monthRange = getBudgetMonthRange(budget, month);
      const [billUsage, usage] = [bills, otherSpending].map(
        (transactions) =>
          summarizeMonth(
            { ...records, transactions: filterByDate(transactions, monthRange) },
            month,
            budget.currency,
          ).usage,
      );
      if (!billUsage || !usage) return [];
      const dailyLimit = Math.max(0, billUsage.remaining) / listDates(monthRange).length;
      return { spend: usage.limit - usage.remaining, limit: Math.round(dailyLimit * dates.length) };
    },
  );
  const sumShares = (key: 'spend' | 'limit'): number =>
    shares.reduce((total, share) => total + share[key], 0);
  return shares.length > 0 ? computeLimitUsage(sumShares('spend'), sumShares('limit')) : null;
}

/** The mean over the days up to `today` that have a figure for `nutrient`, or null if none has. */
export function computeDailyAverage(
  days: readonly MealDay[],
  nutrient: keyof NutritionTotals,
  today: string,
): number | null {
  const values = days
    .filter(({ date }) => date <= today)
    .map(({ totals }) => totals[nutrient])
    .filter((value) => value > 0);
  return values.length > 0
    ? Math.round(values.reduce((total, value) => total + value) / values.length)
    : null;
}
