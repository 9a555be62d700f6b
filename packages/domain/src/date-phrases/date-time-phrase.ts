import { casual, GB, type ParsedResult } from 'chrono-node/en';
import { addDays, getWeekdayIndex, getWeekStart } from '../common/index.ts';
import { buildRule, findFirstOccurrence } from '../recurrence/index.ts';

/** "At 5" means 17:00, and "at 8" 08:00. */
const LAST_AFTERNOON_HOUR = 7;
const SATURDAY_INDEX = 5;
const DAY_PART_TIMES: Readonly<Record<string, string>> = {
  morning: '09:00',
  afternoon: '14:00',
  evening: '19:00',
  night: '21:00',
};
/** chrono-node drops a time that a clock change skips, so times are read on a day with no such change. */
const TIME_REFERENCE_DATE = '2024-02-07';

/** chrono-node works in the system's zone, in which noon exists on every date. */
function buildReference(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function padNumber(value: number | null): string {
  return String(value).padStart(2, '0');
}

function formatTime(components: ParsedResult['start']): string {
  return `${padNumber(components.get('hour'))}:${padNumber(components.get('minute'))}`;
}

/** The next date from `today` that `phrase` can mean, or null if there is no such date. */
export function parseDatePhrase(phrase: string, today: string, isMonthFirst: boolean): string | null {
  const text = phrase.toLowerCase();
  if (text === 'tonight' || (text.startsWith('this ') && text.slice(5) in DAY_PART_TIMES)) return today;
  if (text === 'next week') return addDays(getWeekStart(today), 7);
  if (text === 'this weekend' && getWeekdayIndex(today) >= SATURDAY_INDEX) return today;
  const monthDay = /^the (\d+)\w\w$/.exec(text)?.[1];
  if (monthDay)
    return findFirstOccurrence(buildRule({ frequency: 'monthly', monthDay: Number(monthDay) }), today);

  const start = (isMonthFirst ? casual : GB).parse(text, buildReference(today), { forwardDate: true })[0]
    ?.start;
  // Given "31 feb", chrono-node falls back to the month or weekday alone.
  if (!start || (/\d/.test(text) && !text.startsWith('in ') && !start.isCertain('day'))) return null;
  return `${start.get('year')}-${padNumber(start.get('month'))}-${padNumber(start.get('day'))}`;
}

/** The usual time for a date phrase that ends in a part of the day, such as "tomorrow morning". */
export function parseDayPartTime(phrase: string): string | undefined {
  return DAY_PART_TIMES[phrase.toLowerCase().replace(/.* /, '')];
}

export function parseTimePhrase(phrase: string): { time: string; endTime: string | null } | null {
  // "Friday midnight" means the end of Friday.
  if (phrase.toLowerCase() === 'midnight') return { time: '23:59', endTime: null };
  const hour = Number(/^([1-9])(?::\d\d)?$/.exec(phrase)?.[1]);
  const text = hour <= LAST_AFTERNOON_HOUR ? `${phrase}pm` : phrase;
  const result = GB.parse(`at ${text}`, buildReference(TIME_REFERENCE_DATE))[0];
  return result
    ? { time: formatTime(result.start), endTime: result.end ? formatTime(result.end) : null }
    : null;
}
