import {
  convertDateToUtcMs,
  countDaysBetween,
  getNumberSeparators,
  type NumberSeparators,
} from '@all-one/domain/common';
import { convertToDecimal, getFractionDigits, type Amount } from '@all-one/domain/money';
import { getOrInsert } from '@all-one/sync';

const DATE_STYLES = {
  /** 8 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Fri 8 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Fri, 8 Jan 2027 */
  medium: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 8 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_NAMES: Readonly<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export interface Formatter {
  readonly locale: string;
  readonly uses24HourClock: boolean;
  readonly separators: NumberSeparators;
  readonly formatNumber: (value: number, maximumFractionDigits?: number) => string;
  readonly formatAmount: (amount: Amount) => string;
  readonly formatDate: (date: string, style: keyof typeof DATE_STYLES) => string;
  /** "Today", "Tomorrow", "Fri 8 Jan", or with the year when it is not that of `today`. */
  readonly formatRelativeDate: (date: string, today: string) => string;
  /** `time` is HH:MM. */
  readonly formatTime: (time: string) => string;
}

/** `Intl` formatters are slow to construct, so each is built once. */
export function createFormatter(locale: string, prefers24HourClock: boolean | null): Formatter {
  // Only phones report the user's own clock setting.
  const uses24HourClock =
    prefers24HourClock ?? !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
  const numberFormats = new Map<string | number, Intl.NumberFormat>();
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  // Plain dates and times are formatted as UTC instants, so that no time zone can shift them.
  const getDateFormat = (key: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    getOrInsert(
      dateFormats,
      key,
      () => new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
    );
  const formatDate: Formatter['formatDate'] = (date, style) =>
    getDateFormat(style, DATE_STYLES[style]).format(convertDateToUtcMs(date));

  return {
    locale,
    uses24HourClock,
    separators: getNumberSeparators(locale),
    formatDate,
    formatNumber: (value, maximumFractionDigits = 2) =>
      getOrInsert(
        numberFormats,
        maximumFractionDigits,
        () => new Intl.NumberFormat(locale, { maximumFractionDigits }),
      ).format(value),
    formatAmount(amount) {
      const { currency } = amount;
      const digits = getFractionDigits(currency);
      const createFormat = (): Intl.NumberFormat =>
        new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          minimumFractionDigits: digits,
          maximumFractionDigits: digits,
        });
      return getOrInsert(numberFormats, currency, createFormat).format(Number(convertToDecimal(amount)));
    },
    formatRelativeDate: (date, today) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
      formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'),
    formatTime(time) {
      const hourOptions = uses24HourClock
        ? ({ hour: '2-digit', hourCycle: 'h23' } as const)
        : ({ hour: 'numeric', hourCycle: 'h12' } as const);
      return getDateFormat('time', { ...hourOptions, minute: '2-digit' }).format(
        Date.parse(`1970-01-01T${time}:00Z`),
      );
    },
  };
}
