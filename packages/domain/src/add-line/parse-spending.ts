import { addDays, getWeekdayIndex, isValidDate } from '../common/index.ts';
import { getFractionDigits, parseAmount, type Amount } from '../money/index.ts';
import { WEEKDAY_NAMES } from '../recurrence/index.ts';
import type { LineOptions } from './interpret-line.ts';

export interface SpendingLine {
  /** Null if the line has none, or has one in another currency. */
  readonly amount: Amount | null;
  /** The amount is written as money, with a symbol or decimals, so it cannot be a count or a date. */
  readonly isUnmistakable: boolean;
  readonly isAmountFirst: boolean;
  readonly note: string;
  readonly date: string;
}

// "sat" and "sun" are also ordinary words.
const PAST_DAY = new RegExp(
  `(?:^| )(?:on |last )?(today|yesterday|mon|tues?|wed|thur?s?|fri|${WEEKDAY_NAMES.join('|')})$`,
  'i',
);

/** Spending is in the past, so a weekday is the most recent one. */
function resolvePastDay(dayName: string, today: string): string {
  const weekdayIndex = WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(dayName.slice(0, 3)));
  if (weekdayIndex === -1) return dayName === 'yesterday' ? addDays(today, -1) : today;
  return addDays(today, -((getWeekdayIndex(today) - weekdayIndex + 7) % 7));
}

/** Reads a date such as "5 jan" in `note`. The date parser looks ahead, so its year is moved back. */
function extractPastDate(
  note: string,
  { parseDates, today }: LineOptions,
): { note: string; date: string } | null {
  const dated = /\d/.test(note) ? parseDates(note, { allowsRepeat: false }) : null;
  if (!dated || dated.time) return null;
  const date =
    dated.date > today ? `${Number(dated.date.slice(0, 4)) - 1}${dated.date.slice(4)}` : dated.date;
  return isValidDate(date) ? { note: dated.title, date } : null;
}

/** Reads "12.50 lunch", "taxi £9 yesterday" or "spent 4 on coffee". */
export function parseSpendingLine(line: string, options: LineOptions): SpendingLine {
  const date = resolvePastDay(PAST_DAY.exec(line)?.[1]?.toLowerCase() ?? 'today', options.today);
  const hasVerb = /^(?:spent|paid) /i.test(line);
  const words = line
    .replace(PAST_DAY, '')
    .replace(/(\d) (\p{Sc})(?!\d)/u, '$1$2')
    .split(' ')
    .slice(hasVerb ? 1 : 0);
  const withoutAmount = {
    amount: null,
    isUnmistakable: false,
    isAmountFirst: false,
    note: words.join(' '),
    date,
  };

  const candidates = [0, words.length - 1].flatMap((index): SpendingLine | [] => {
    const word = words[index] ?? '';
    const result = parseAmount(word, options.currency, options.separators);
    if ('error' in result || result.value.minorUnits === 0) return [];
    const isAmountFirst = index === 0;
    const symbol = /\p{Sc}/u.exec(word)?.[0];
    if (symbol && symbol !== options.currencySymbol)
      return { ...withoutAmount, isUnmistakable: true, isAmountFirst };

    const isLargeWholeAmount = getFractionDigits(options.currency) === 0 && isAmountFirst && word.length > 2;
    const isUnmistakable = hasVerb || symbol !== undefined || /[.,]\d{2,3}$/.test(word) || isLargeWholeAmount;
    const note = words
      .filter((_, otherIndex) => otherIndex !== index)
      .join(' ')
      .replace(/^(?:on|for) /i, '');
    return {
      amount: result.value,
      isUnmistakable,
      isAmountFirst,
      note,
      date,
      ...extractPastDate(note, options),
    };
  });
  return candidates.find(({ isUnmistakable }) => isUnmistakable) ?? candidates[0] ?? withoutAmount;
}
