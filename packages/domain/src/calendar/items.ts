import { compareStrings, getOrInsert } from '@all-one/sync';
import { countDaysBetween, listDates, type ColorName, type DateRange } from '../common/index.ts';
import { addMinutes, MINUTES_PER_DAY, type WallTime } from './wall-time.ts';

/** When something happens on the viewer's own clock. */
export interface LocalSpan {
  readonly isAllDay: boolean;
  readonly startDate: string;
  /** The last date that it touches: what ends at midnight does not touch the next day. */
  readonly endDate: string;
  /** Minutes after midnight on `startDate`. */
  readonly startMinute: number;
  /** Minutes after midnight on `endDate`, up to 1440. */
  readonly endMinute: number;
}

/** Anything that the calendar's views can draw: an event's occurrence, or another module's record. */
export interface CalendarItem extends LocalSpan {
  /** Unique among all items, and the same in every zone. */
  readonly key: string;
  readonly title: string;
  readonly color: ColorName;
  /** Shown under the title where there is room. */
  readonly detail?: string;
  readonly icon?: string;
  /** It can be opened, but not dragged or swiped away. */
  readonly isReadOnly?: boolean;
}

export function buildAllDaySpan(startDate: string, endDate = startDate): LocalSpan {
  return { isAllDay: true, startDate, endDate, startMinute: 0, endMinute: MINUTES_PER_DAY };
}

export function overlapsRange({ startDate, endDate }: LocalSpan, { from, to }: DateRange): boolean {
  return startDate <= to && endDate >= from;
}

export function lastsWholeDay({ startDate, endDate, startMinute, endMinute }: LocalSpan): boolean {
  const dayCount = startDate === endDate ? 0 : countDaysBetween(startDate, endDate);
  return dayCount * MINUTES_PER_DAY + endMinute - startMinute >= MINUTES_PER_DAY;
}

/** The minutes of `date` that the span covers. */
export function clipSpanToDate(span: LocalSpan, date: string): Pick<LocalSpan, 'startMinute' | 'endMinute'> {
  return {
    startMinute: span.startDate === date ? span.startMinute : 0,
    endMinute: span.endDate === date ? span.endMinute : MINUTES_PER_DAY,
  };
}

/** The start of `span` after it has moved by `minuteCount`. */
export function getShiftedStart({ startDate, startMinute }: LocalSpan, minuteCount: number): WallTime {
  return addMinutes({ date: startDate, time: '00:00' }, startMinute + minuteCount);
}

/** By start, with all-day and longer items first. */
export function compareItems(left: CalendarItem, right: CalendarItem): number {
  return (
    compareStrings(left.startDate, right.startDate) ||
    left.startMinute - right.startMinute ||
    compareStrings(right.endDate, left.endDate) ||
    right.endMinute - left.endMinute ||
    compareStrings(left.key, right.key)
  );
}

/** Lists each item under every date of `range` that it touches. Dates without items are absent. */
export function groupItemsByDate<Item extends CalendarItem>(
  items: readonly Item[],
  range: DateRange,
): Map<string, Item[]> {
  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) {
    if (!overlapsRange(item, range)) continue;
    const from = item.startDate < range.from ? range.from : item.startDate;
    const to = item.endDate > range.to ? range.to : item.endDate;
    for (const date of from === to ? [from] : listDates({ from, to })) {
      getOrInsert(itemsByDate, date, () => []).push(item);
    }
  }
  return itemsByDate;
}
