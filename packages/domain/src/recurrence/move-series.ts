import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getMonthRange,
  getWeekdayIndex,
} from '../common/dates.ts';
import { getMonthPattern, getMonthPatternDays, listMonthPatterns } from './custom-repeat.ts';
import { listOccurrenceDates } from './occurrence-dates.ts';
import { buildRule, hasAdvancedParts, parseRule } from './rule-options.ts';
import { getRuleEndDate } from './rule-parts.ts';
import { alignStartDate, extendRuleTo } from './series-bounds.ts';

/** One occurrence's change of date, which the rest of its series is to follow. */
export interface DateMove {
  readonly fromDate: string;
  readonly toDate: string;
}

/** False when the rule's days cannot be rewritten, or already include the new weekday beside the old one. */
export function canRuleFollow(rule: string, { fromDate, toDate }: DateMove): boolean {
  if (fromDate === toDate) return true;
  const toWeekday = getWeekdayIndex(toDate);
  const isWeekdayTaken =
    toWeekday !== getWeekdayIndex(fromDate) && parseRule(rule)?.weekdays.includes(toWeekday);
  return !isWeekdayTaken && !hasAdvancedParts(rule);
}

/** Makes a rule that names the day of `fromDate`, such as "second Tuesday", name that of `toDate`. */
function moveRuleDays(rule: string, { fromDate, toDate }: DateMove): string {
  const options = parseRule(rule);
  if (!options || fromDate === toDate || hasAdvancedParts(rule)) return rule;
  if (options.weekdayOrdinal !== null || options.monthDay !== null) {
    const pattern = getMonthPattern(options);
    const plainPattern = options.weekdayOrdinal === null ? 'day' : 'weekday';
    const movedPattern = listMonthPatterns(toDate).includes(pattern) ? pattern : plainPattern;
    return buildRule({ ...options, ...getMonthPatternDays(movedPattern, toDate) });
  }
  if (options.weekdays.length === 0 || options.weekdays.includes(getWeekdayIndex(toDate))) return rule;
  const otherWeekdays = options.weekdays.filter((weekday) => weekday !== getWeekdayIndex(fromDate));
  return buildRule({ ...options, weekdays: [...otherWeekdays, getWeekdayIndex(toDate)] });
}

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

function getMonthIndex(date: string): number {
  return getYear(date) * 12 + Number(date.slice(5, 7));
}

/** Where the occurrence on `date` goes when its series follows `move` and then has `movedRule`. */
export function moveOccurrenceDate(date: string, movedRule: string, { fromDate, toDate }: DateMove): string {
  const options = parseRule(movedRule);
  if (options?.frequency !== 'monthly' && options?.frequency !== 'yearly') {
    const dayCount = countDaysBetween(fromDate, toDate);
    const isOnKeptWeekday = options?.weekdays.includes(getWeekdayIndex(date));
    return addDays(date, isOnKeptWeekday ? Math.trunc(dayCount / 7) * 7 : dayCount);
  }
  const monthCount =
    options.frequency === 'yearly'
      ? (getYear(date) - getYear(fromDate)) * 12
      : getMonthIndex(date) - getMonthIndex(fromDate);
  const month = addMonths(getMonth(toDate), monthCount);
  const { from: monthStart, to: monthEnd } = getMonthRange(month);
  if (options.weekdays.length > 0 || options.monthDay !== null) return alignStartDate(movedRule, monthStart);
  const sameDay = `${month}${toDate.slice(7)}`;
  return sameDay < monthEnd ? sameDay : monthEnd;
}

/** The rule of a series that follows `move`. Its end date grows if the last occurrence would pass it. */
export function moveRule(rule: string, startDate: string, move: DateMove): string {
  const movedRule = moveRuleDays(rule, move);
  const endDate = getRuleEndDate(rule);
  if (endDate === null) return movedRule;
  const lastDates = listOccurrenceDates(rule, startDate, { from: move.fromDate, to: endDate }).slice(-7);
  return lastDates.map((date) => moveOccurrenceDate(date, movedRule, move)).reduce(extendRuleTo, movedRule);
}

/** The start date of a series that follows `move` and then has `movedRule`. */
export function moveStartDate(startDate: string, movedRule: string, move: DateMove): string {
  const movedDate = moveOccurrenceDate(startDate, movedRule, move);
  const { frequency, weekdays = [] } = parseRule(movedRule) ?? {};
  if (frequency === 'weekly' && weekdays.length === 0) {
    return addDays(movedDate, (getWeekdayIndex(move.toDate) - getWeekdayIndex(movedDate) + 7) % 7);
  }
  // Moving Monday to Thursday makes the Wednesday between them the first occurrence.
  const mayPassOtherWeekday =
    weekdays.length > 1 && movedDate > startDate && movedDate < addDays(startDate, 7);
  return alignStartDate(movedRule, mayPassOtherWeekday ? startDate : movedDate);
}
