import { readZoneOffsetMs } from './zone-offset.ts';

// Dates (YYYY-MM-DD), months (YYYY-MM) and times (HH:MM) are strings, which sort and sync as they are.

export interface DateRange {
  readonly from: string;
  /** Inclusive. */
  readonly to: string;
}

/** An instant as read on the device's wall clock. */
export interface LocalTime {
  readonly epochMs: number;
  readonly timeZone: string;
  readonly date: string;
  readonly time: string;
}

export const MS_PER_DAY = 86_400_000;

// Day arithmetic uses UTC instants: it is exact there, and far cheaper than the Temporal polyfill.
export function convertDateToUtcMs(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function convertUtcMsToDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function isValidDate(text: string): boolean {
  if (!/^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  // Every month has these days, so most dates need no conversion.
  return text.slice(8) <= '28' || convertUtcMsToDate(convertDateToUtcMs(text)) === text;
}

export function getLocalTime(epochMs: number, timeZone: string): LocalTime {
  const dateTime = new Date(epochMs + readZoneOffsetMs(timeZone, epochMs)).toISOString();
  return { epochMs, timeZone, date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}

export function addDays(date: string, dayCount: number): string {
  return convertUtcMsToDate(convertDateToUtcMs(date) + dayCount * MS_PER_DAY);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return (convertDateToUtcMs(to) - convertDateToUtcMs(from)) / MS_PER_DAY;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(convertDateToUtcMs(date)).getUTCDay() + 6) % 7;
}

/** Weeks start on Monday in every locale. */
export function getWeekStart(date: string): string {
  return addDays(date, -getWeekdayIndex(date));
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const from = getWeekStart(date);
  return { from, to: addDays(from, 6) };
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(convertDateToUtcMs(`${month}-01`));
  return getMonth(convertUtcMsToDate(firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount)));
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}
