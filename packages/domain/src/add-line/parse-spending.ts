import { addDays, getWeekdayIndex, type NumberSeparators } from '../common/index.ts';
import { getFractionDigits, parseAmount, type Amount } from '../money/index.ts';
import { WEEKDAY_NAMES } from '../recurrence/index.ts';

export interface SpendingLine {
  readonly amount: Amount | null;
  /** The amount is written as money, with a symbol or decimals, so it cannot be a count or a date. */
  readonly isUnmistakable: boolean;
  readonly isAmountFirst: boolean;
  readonly note: string;
  readonly date: string;
}

const PAST_DAY = new RegExp(`(?:^| )(?:on |last )?(today|yesterday|${WEEKDAY_NAMES.join('|')})$`, 'i');

/** Spending is in the past, so a weekday is the most recent one. */
function resolvePastDay(dayName: string, today: string): string {
  const weekdayIndex = WEEKDAY_NAMES.findIndex((name) => name.toLowerCase() === dayName);
  if (weekdayIndex === -1) return dayName === 'yesterday' ? addDays(today, -1) : today;
  return addDays(today, -((getWeekdayIndex(today) - weekdayIndex + 7) % 7));
}

/** Reads "12.50 lunch", "taxi £9 yesterday" or "spent 4 on coffee". */
export function parseSpendingLine(
  line: string,
  options: { currency: string; separators: NumberSeparators; today: string },
): SpendingLine {
  const date = resolvePastDay(PAST_DAY.exec(line)?.[1]?.toLowerCase() ?? '', options.today);
  const hasVerb = /^(?:spent|paid) /i.test(line);
  const words = line
    .replace(PAST_DAY, '')
    .replace(/(\d) (\p{Sc})(?!\d)/u, '$1$2')
    .split(' ')
    .slice(hasVerb ? 1 : 0);

  const candidates = [0, words.length - 1].flatMap((index) => {
    const word = words[index] ?? '';
    const result = parseAmount(word, options.currency, options.separators);
    if ('error' in result || result.value.minorUnits === 0) return [];
    const looksLikeMoney =
      /\p{Sc}|[.,]\d{2,3}$/u.test(word) ||
      (getFractionDigits(options.currency) === 0 && index === 0 && word.length > 2);
    const note = words
      .filter((_, otherIndex) => otherIndex !== index)
      .join(' ')
      .replace(/^(?:on|for) /i, '');
    return {
      amount: result.value,
      isUnmistakable: hasVerb || looksLikeMoney,
      isAmountFirst: index === 0,
      note,
      date,
    };
  });
  return (
    candidates.find(({ isUnmistakable }) => isUnmistakable) ??
    candidates[0] ?? {
      amount: null,
      isUnmistakable: false,
      isAmountFirst: false,
      note: words.join(' '),
      date,
    }
  );
}
