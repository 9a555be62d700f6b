import { addDays, type LocalTime } from '../common/index.ts';
import { buildRule, findFirstOccurrence, parseRule } from '../recurrence/index.ts';
import { parseDatePhrase, parseTimePhrase } from './date-time-phrase.ts';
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

type Schedule = Partial<Omit<DatedLine, 'title'>>;

function parsePhrase(
  { kind, text }: Phrase,
  line: string,
  { now, isMonthFirst = false, allowsRepeat = true }: DatedLineOptions,
): Schedule | null {
  if (kind === 'repeat') return allowsRepeat ? { rule: parseRepeatPhrase(text) } : null;
  if (kind === 'time') {
    const isEveningHour = /\b(?:tonight|evening)\b/i.test(line) && /^(?:[89]|1[01])(?::\d\d)?$/.test(text);
    return parseTimePhrase(isEveningHour ? `${text}pm` : text);
  }
  const date = parseDatePhrase(text, now.date, isMonthFirst);
  return date === null ? null : { date };
}

function findFirstDate({ date, time, rule }: Schedule, now: DatedLineOptions['now']): string {
  const startDate = date ?? (time && time <= now.time ? addDays(now.date, 1) : now.date);
  const options = rule ? parseRule(rule) : null;
  // "Every other monday" starts on the coming Monday, whichever week that is in.
  return (options && findFirstOccurrence(buildRule({ ...options, interval: 1 }), startDate)) ?? startDate;
}

/**
 * Reads the date, time and repeat in one line of English, such as "Essay draft friday 5pm". Returns
 * null when it has none of them, or nothing else: the whole line is then the title.
 */
export function parseDatedLine(text: string, options: DatedLineOptions): DatedLine | null {
  const line = text.trim().replace(/\s+/g, ' ');
  const phrases = findPhrases(line, (phrase) => {
    const schedule = parsePhrase(phrase, line, options);
    return schedule && { ...phrase, schedule };
  });
  const title = removePhrases(line, phrases);
  if (phrases.length === 0 || title === '') return null;
  const schedule: Schedule = Object.assign({}, ...phrases.map((phrase) => phrase.schedule));
  return {
    title,
    time: null,
    endTime: null,
    rule: null,
    ...schedule,
    date: findFirstDate(schedule, options.now),
  };
}
