import { buildRule, WEEKDAY_NAMES, type RepeatFrequency } from '../recurrence/index.ts';
import { COUNT, NUMBER_WORDS, ORDINAL_DAY, WEEKDAY } from './vocabulary.ts';

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth'];
const WEEK_ORDINAL = `(?:${ORDINAL_WORDS.join('|')}|1st|2nd|3rd|4th|last)`;
const WEEKDAY_LIST = `${WEEKDAY}(?:(?:,? and | & |, ?|/| )${WEEKDAY})*`;
const INTERVAL = `(?:other|${COUNT})`;

export const REPEAT_PHRASE = `(?:every|each) (?:${[
  `${WEEK_ORDINAL} ${WEEKDAY}(?: of the month)?`,
  `(?:last day|${ORDINAL_DAY}(?! (?:day|week|month|year)))(?: of the month)?`,
  `(?:${INTERVAL} )?months? on the ${ORDINAL_DAY}`,
  `(?:other |(?:${INTERVAL} )?weeks? on )?${WEEKDAY_LIST}`,
  `(?:${INTERVAL} )?(?:day|week|month|year)s?`,
  'weekday|workday|weekend|fortnight|quarter',
].join('|')})`;

export const REPEAT_ADVERB = 'daily|everyday|weekly|fortnightly|monthly|quarterly|yearly|annually';

interface Period {
  readonly frequency: RepeatFrequency;
  readonly interval?: number;
  readonly weekdays?: readonly number[];
}

/** The first that matches applies. */
const PERIODS: readonly (readonly [RegExp, Period])[] = [
  [/weekday|workday/, { frequency: 'weekly', weekdays: [0, 1, 2, 3, 4] }],
  [/weekend/, { frequency: 'weekly', weekdays: [5] }],
  [/fortnight/, { frequency: 'weekly', interval: 2 }],
  [/quarter/, { frequency: 'monthly', interval: 3 }],
  [/year|annually/, { frequency: 'yearly' }],
  [/month/, { frequency: 'monthly' }],
  [/\bday|daily|everyday/, { frequency: 'daily' }],
];

function parseInterval(text: string): number {
  const word = new RegExp(` (${INTERVAL}) `).exec(text)?.[1] ?? '1';
  return word === 'other' ? 2 : Number(word) || NUMBER_WORDS.indexOf(word) + 1;
}

function parseWeekdays(text: string): number[] {
  return (text.match(new RegExp(`\\b${WEEKDAY}\\b`, 'g')) ?? []).map((word) =>
    WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(word)),
  );
}

function parseWeekOrdinal(text: string): number | null {
  const word = new RegExp(` (${WEEK_ORDINAL}) ${WEEKDAY}`).exec(text)?.[1];
  if (word === undefined) return null;
  return word === 'last' ? -1 : parseInt(word, 10) || ORDINAL_WORDS.indexOf(word) + 1;
}

function parseMonthDay(text: string): number | null {
  if (text.includes('last day')) return -1;
  const word = new RegExp(`\\b${ORDINAL_DAY}`).exec(text)?.[0];
  return word === undefined ? null : parseInt(word, 10);
}

/** Returns the rule for a `phrase` that matches `REPEAT_PHRASE` or `REPEAT_ADVERB`. */
export function parseRepeatPhrase(phrase: string): string {
  const text = phrase.toLowerCase();
  const interval = parseInterval(text);
  const weekdays = parseWeekdays(text);
  const weekdayOrdinal = parseWeekOrdinal(text);
  if (weekdayOrdinal !== null) return buildRule({ frequency: 'monthly', weekdays, weekdayOrdinal });
  const monthDay = parseMonthDay(text);
  if (monthDay !== null) return buildRule({ frequency: 'monthly', interval, monthDay });
  const period = PERIODS.find(([pattern]) => pattern.test(text))?.[1];
  return buildRule({ frequency: 'weekly', interval, weekdays, ...period });
}
