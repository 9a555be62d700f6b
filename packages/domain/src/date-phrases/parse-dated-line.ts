import { addDays, type LocalTime } from '../common/index.ts';
import { buildRule, findFirstOccurrence, parseRule } from '../recurrence/index.ts';
import { parseDatePhrase, parseDayPartTime, parseTimePhrase } from './date-time-phrase.ts';
import { findPhrases, removePhrases, type Phrase } from './find-phrases.ts';
import { parseRepeatPhrase } from './repeat-phrase.ts';

export interface DatedLine {
  /** The line without the words that were read. Never empty. */
  readonly title: string;
  /** For a repeat, its first occurrence. For a time alone, the next day that has that time ahead. */
  readonly date: string;
  readonly time: string | null;
  /** From a range such as "3-4pm". Earlier than `time` when it is on the next day. */
  readonly endTime: string | null;
  readonly rule: string | null;
}

export interface DatedLineOptions {
  readonly now: Pick<LocalTime, 'date' | 'time'>;
  /** Reads 01/02 as 2 January. */
  readonly isMonthFirst?: boolean;
  /** False leaves "every monday" in the title. */
  readonly allowsRepeat?: boolean;
}

interface Schedule extends Partial<Omit<DatedLine, 'title'>> {
  readonly dayPartTime?: string;
  readonly repeatEndDate?: string;
}

function parsePhrase(
  { kind, text }: Phrase,
  line: string,
  { now, isMonthFirst = false, allowsRepeat = true }: DatedLineOptions,
): Schedule | null {
  if (kind === 'repeat') return allowsRepeat ? { rule: parseRepeatPhrase(text) } : null;
  if (kind === 'time') {
    const isEveningHour =
      /\b(?:tonight|evening|night)\b/i.test(line) && /^(?:[89]|1[01])(?::\d\d)?$/.test(text);
    return parseTimePhrase(isEveningHour ? `${text}pm` : text);
  }
  const date = parseDatePhrase(text, now.date, isMonthFirst);
  if (date === null) return null;
  if (kind === 'repeatEnd') return { repeatEndDate: date };
  const dayPartTime = parseDayPartTime(text);
  return dayPartTime && (date !== now.date || dayPartTime > now.time) ? { date, dayPartTime } : { date };
}

function findFirstDate({ date, time, rule }: Schedule, now: DatedLineOptions['now']): string {
  const startDate = date ?? (time && time <= now.time ? addDays(now.date, 1) : now.date);
  const options = rule ? parseRule(rule) : null;
  // "Every other monday" starts on the coming Monday, whichever week that is in.
  return (options && findFirstOccurrence(buildRule({ ...options, interval: 1 }), startDate)) ?? startDate;
}

function buildBoundedRule({ rule, repeatEndDate }: Schedule): string | null {
  const options = rule ? parseRule(rule) : null;
  return options && buildRule({ ...options, endDate: repeatEndDate });
}

/**
 * Reads the date, time and repeat in one line of English, such as "Essay draft friday 5pm". Returns
 * null when it has none of them, or nothing else: the whole line is then the title.
 */
export function parseDatedLine(text: string, options: DatedLineOptions): DatedLine | null {
  const line = text.trim().replace(/\s+/g, ' ');
  const foundPhrases = findPhrases(line, (phrase) => {
    const schedule = parsePhrase(phrase, line, options);
    return schedule && { ...phrase, schedule };
  });
  const hasRepeat = foundPhrases.some(({ kind }) => kind === 'repeat');
  const phrases = foundPhrases.filter(({ kind }) => hasRepeat || kind !== 'repeatEnd');
  const title = removePhrases(line, phrases);
  if (phrases.length === 0 || title === '') return null;
  const schedule: Schedule = Object.assign({}, ...phrases.map((phrase) => phrase.schedule));
  return {
    title,
    date: findFirstDate(schedule, options.now),
    time: schedule.time ?? schedule.dayPartTime ?? null,
    endTime: schedule.endTime ?? null,
    rule: buildBoundedRule(schedule),
  };
}
