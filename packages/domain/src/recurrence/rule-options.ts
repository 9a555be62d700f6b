import { formatUntil, getRuleEndDate, joinRule, splitRule } from './rule-parts.ts';
import { isValidRule } from './rule-type.ts';

export const REPEAT_FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** A day that the options leave open is that of the start date. */
export interface RepeatOptions {
  readonly frequency: RepeatFrequency;
  readonly interval: number;
  /** 0 for Monday to 6 for Sunday. */
  readonly weekdays: readonly number[];
  /** Which of a month's `weekdays`: 2 for the second, -1 for the last. */
  readonly weekdayOrdinal: number | null;
  /** 1 to 31, or -1 for the last day of the month. */
  readonly monthDay: number | null;
  /** Inclusive. Takes precedence over `count`. */
  readonly endDate: string | null;
  readonly count: number | null;
}

/** A day that a month lacks, such as the 31st or 29 February, falls on that month's last day. */
export function buildRule({
  frequency,
  interval = 1,
  weekdays = [],
  weekdayOrdinal,
  monthDay,
  endDate,
  count,
}: Pick<RepeatOptions, 'frequency'> & Partial<RepeatOptions>): string {
  const isClamped =
    (frequency === 'monthly' || frequency === 'yearly') && weekdays.length === 0 && monthDay !== -1;
  return joinRule({
    RSCALE: isClamped ? 'GREGORIAN' : undefined,
    FREQ: frequency.toUpperCase(),
    INTERVAL: interval > 1 ? String(interval) : undefined,
    BYDAY: WEEKDAY_CODES.filter((_, index) => weekdays.includes(index))
      .map((code) => `${weekdayOrdinal ?? ''}${code}`)
      .join(','),
    BYMONTHDAY: monthDay?.toString(),
    SKIP: isClamped ? 'BACKWARD' : undefined,
    ...(endDate ? { UNTIL: formatUntil(endDate) } : { COUNT: count?.toString() }),
  });
}

function parseInteger(text: string | undefined): number | null {
  return text ? Number(text) : null;
}

/** Null for an invalid rule. Drops what the options cannot express: see `hasAdvancedParts`. */
export function parseRule(rule: string): RepeatOptions | null {
  if (!isValidRule(rule)) return null;
  const { FREQ = '', INTERVAL, BYDAY, BYMONTHDAY, COUNT } = splitRule(rule);
  const days = BYDAY?.split(',') ?? [];
  return {
    frequency: FREQ.toLowerCase() as RepeatFrequency,
    interval: parseInteger(INTERVAL) ?? 1,
    weekdays: WEEKDAY_CODES.flatMap((code, index) => (BYDAY?.includes(code) ? index : [])),
    weekdayOrdinal: parseInteger(days[0]?.slice(0, -2)),
    monthDay: parseInteger(BYMONTHDAY?.split(',')[0]),
    endDate: getRuleEndDate(rule),
    count: parseInteger(COUNT),
  };
}

/** Whether an imported rule selects days in a way that `RepeatOptions` cannot express. */
export function hasAdvancedParts(rule: string): boolean {
  const { FREQ, BYDAY = '', BYMONTHDAY = '', BYMONTH, BYYEARDAY, BYWEEKNO, BYSETPOS } = splitRule(rule);
  const hasSeveralOrdinals = BYDAY.includes(',') && /\d/.test(BYDAY);
  const hasAdvancedMonthDay = BYMONTHDAY !== '' && (BYDAY !== '' || !/^(?:\d+|-1)$/.test(BYMONTHDAY));
  // Other calendars restate the start date's month and day in a plain yearly rule.
  const isOneDayAYear = FREQ === 'YEARLY' && /^\d+\/\d+$/.test(`${BYMONTH}/${BYMONTHDAY}`);
  const hasAdvancedMonth = BYMONTH !== undefined && !isOneDayAYear;
  return (
    hasSeveralOrdinals ||
    hasAdvancedMonthDay ||
    hasAdvancedMonth ||
    Boolean(BYYEARDAY ?? BYWEEKNO ?? BYSETPOS)
  );
}

/** A preset takes its day from the start date, so it stays right when that date changes. */
export const PRESET_RULES: Readonly<Record<RepeatFrequency, string>> = {
  daily: buildRule({ frequency: 'daily' }),
  weekly: buildRule({ frequency: 'weekly' }),
  monthly: buildRule({ frequency: 'monthly' }),
  yearly: buildRule({ frequency: 'yearly' }),
};
