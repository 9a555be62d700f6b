import { getWeekdayIndex } from '../common/dates.ts';
import { hasAdvancedParts, parseRule, type RepeatFrequency, type RepeatOptions } from './rule-options.ts';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const FREQUENCY_NAMES: Readonly<Record<RepeatFrequency, { label: string; unit: string }>> = {
  daily: { label: 'Daily', unit: 'day' },
  weekly: { label: 'Weekly', unit: 'week' },
  monthly: { label: 'Monthly', unit: 'month' },
  yearly: { label: 'Yearly', unit: 'year' },
};

const ORDINAL_NAMES = ['first', 'second', 'third', 'fourth', 'fifth'];

function describeOrdinal(ordinal: number): string {
  if (ordinal === -1) return 'last';
  const name = ORDINAL_NAMES[Math.abs(ordinal) - 1] ?? `no. ${Math.abs(ordinal)}`;
  return ordinal < 0 ? `${name} to last` : name;
}

function describeWeekdays(weekdays: readonly number[]): string {
  if (weekdays.join('') === '01234') return 'weekdays';
  const names = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index));
  return (names.length === 1 ? names : names.map((name) => name.slice(0, 3))).join(', ');
}

/** "Mon, Wed", "the second Tuesday" or "day 15". Null when the frequency says it all. */
export function describeRepeatDays(
  {
    frequency,
    weekdays,
    weekdayOrdinal,
    monthDay,
  }: Pick<RepeatOptions, 'frequency' | 'weekdays' | 'weekdayOrdinal' | 'monthDay'>,
  startDate: string,
): string | null {
  if (weekdayOrdinal !== null) return `the ${describeOrdinal(weekdayOrdinal)} ${describeWeekdays(weekdays)}`;
  if (weekdays.length > 0) return describeWeekdays(weekdays);
  if (frequency === 'weekly') return describeWeekdays([getWeekdayIndex(startDate)]);
  if (frequency !== 'monthly') return null;
  return monthDay === -1 ? 'the last day' : `day ${monthDay ?? Number(startDate.slice(8))}`;
}

function describeEnd({ endDate, count }: RepeatOptions, formatDate: (date: string) => string): string {
  if (endDate !== null) return `, until ${formatDate(endDate)}`;
  if (count === null) return '';
  return count === 1 ? ', once' : `, ${count} times`;
}

/** "Every 2 weeks on Mon, Wed, until 30 Jun". `formatDate` formats the end date. */
export function describeRule(
  rule: string | null,
  startDate: string,
  formatDate: (date: string) => string = String,
): string {
  const options = rule === null ? null : parseRule(rule);
  if (rule === null || !options) return 'Does not repeat';
  const { label, unit } = FREQUENCY_NAMES[options.frequency];
  const period = options.interval === 1 ? label : `Every ${options.interval} ${unit}s`;
  const days = hasAdvancedParts(rule) ? 'set days' : describeRepeatDays(options, startDate);
  return `${period}${days === null ? '' : ` on ${days}`}${describeEnd(options, formatDate)}`;
}
