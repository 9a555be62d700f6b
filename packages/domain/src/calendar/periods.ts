import {
  addDays,
  addMonths,
  dateType,
  getMonth,
  getMonthRange,
  getWeekStart,
  type DateRange,
} from '../common/index.ts';

export type PeriodUnit = 'month' | 'week' | 'day';

/** A date whose surrounding periods still have four-digit years. */
export const viewableDateType = dateType.narrow((date) => date >= '1000' && date < '9000');

export function getWeekRange(date: string): DateRange {
  const from = getWeekStart(date);
  return { from, to: addDays(from, 6) };
}

/** The dates that a grid shows around `date`. A month is padded to whole weeks. */
export function getPeriodRange(unit: PeriodUnit, date: string): DateRange {
  if (unit === 'day') return { from: date, to: date };
  if (unit === 'week') return getWeekRange(date);
  const { from, to } = getMonthRange(getMonth(date));
  return { from: getWeekStart(from), to: getWeekRange(to).to };
}

/** The date to select in the next or previous period. Another month opens on `today` or its first day. */
export function stepPeriod(unit: PeriodUnit, date: string, direction: -1 | 1, today: string): string {
  if (unit !== 'month') return addDays(date, unit === 'week' ? direction * 7 : direction);
  const month = addMonths(getMonth(date), direction);
  return month === getMonth(today) ? today : `${month}-01`;
}
