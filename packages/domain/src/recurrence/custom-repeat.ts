import { validateWith, type ValidationResult } from '@all-one/sync';
import { type } from 'arktype';
import { addDays, createIntegerType, dateType, getMonth, getWeekdayIndex } from '../common/index.ts';
import { findFirstOccurrence } from './occurrence-dates.ts';
import { buildRule, parseRule, REPEAT_FREQUENCIES, type RepeatOptions } from './rule-options.ts';

const DEFAULT_COUNT = 10;
const DEFAULT_DURATION_DAYS = 91;

const customRepeatType = type({
  frequency: type.enumerated(...REPEAT_FREQUENCIES),
  interval: createIntegerType(1, 999),
  weekdays: type('number[]').atLeastLength(1).configure({ message: 'Choose at least one day' }),
  monthPattern: "'day' | 'lastDay' | 'weekday' | 'lastWeekday'",
  end: "'never' | 'date' | 'count'",
  endDate: dateType,
  count: createIntegerType(1, 9999),
});

/** The fields of the custom repeat form. Those that `frequency` and `end` hide keep a valid value. */
export type CustomRepeat = typeof customRepeatType.infer;
export type MonthPattern = CustomRepeat['monthPattern'];
type RepeatDays = Pick<RepeatOptions, 'weekdays' | 'weekdayOrdinal' | 'monthDay'>;

/** The ways to repeat monthly that include `startDate`. */
export function listMonthPatterns(startDate: string): MonthPattern[] {
  const isWithinLastDays = (dayCount: number): boolean =>
    getMonth(addDays(startDate, dayCount)) !== getMonth(startDate);
  const patterns: MonthPattern[] = ['day'];
  if (Number(startDate.slice(8)) <= 28) patterns.push('weekday');
  if (isWithinLastDays(7)) patterns.push('lastWeekday');
  if (isWithinLastDays(1)) patterns.push('lastDay');
  return patterns;
}

export function getMonthPatternDays(pattern: MonthPattern, startDate: string): RepeatDays {
  if (pattern === 'day' || pattern === 'lastDay') {
    return { weekdays: [], weekdayOrdinal: null, monthDay: pattern === 'lastDay' ? -1 : null };
  }
  const ordinal = Math.ceil(Number(startDate.slice(8)) / 7);
  return {
    weekdays: [getWeekdayIndex(startDate)],
    weekdayOrdinal: pattern === 'lastWeekday' || ordinal === 5 ? -1 : ordinal,
    monthDay: null,
  };
}

export function getMonthPattern({ weekdayOrdinal, monthDay }: RepeatDays): MonthPattern {
  if (weekdayOrdinal !== null) return weekdayOrdinal === -1 ? 'lastWeekday' : 'weekday';
  return monthDay === -1 ? 'lastDay' : 'day';
}

export function convertToCustomRepeat(rule: string | null, startDate: string): CustomRepeat {
  const options = rule === null ? null : parseRule(rule);
  const monthPattern = options ? getMonthPattern(options) : 'day';
  const countEnd = options?.count ? 'count' : 'never';
  return {
    frequency: options?.frequency ?? 'weekly',
    interval: options?.interval ?? 1,
    weekdays: options?.weekdays.length ? [...options.weekdays] : [getWeekdayIndex(startDate)],
    monthPattern: listMonthPatterns(startDate).includes(monthPattern) ? monthPattern : 'day',
    end: options?.endDate ? 'date' : countEnd,
    endDate: options?.endDate ?? addDays(startDate, DEFAULT_DURATION_DAYS),
    count: options?.count ?? DEFAULT_COUNT,
  };
}

export function buildCustomRule(repeat: CustomRepeat, startDate: string): string {
  const { frequency, interval, weekdays, monthPattern, end, endDate, count } = repeat;
  return buildRule({
    frequency,
    interval,
    ...(frequency === 'weekly' && { weekdays }),
    ...(frequency === 'monthly' && getMonthPatternDays(monthPattern, startDate)),
    ...(end === 'date' && { endDate }),
    ...(end === 'count' && { count }),
  });
}

export function validateCustomRepeat(
  input: Partial<CustomRepeat>,
  startDate: string,
): ValidationResult<CustomRepeat> {
  const result = validateWith(customRepeatType, {
    ...input,
    ...(input.frequency !== 'weekly' && { weekdays: [getWeekdayIndex(startDate)] }),
    ...(input.end !== 'count' && { count: DEFAULT_COUNT }),
  });
  if (result.issues || findFirstOccurrence(buildCustomRule(result.values, startDate), startDate))
    return result;
  return { issues: [{ field: 'endDate', message: 'Choose a date after the first repeat' }] };
}
