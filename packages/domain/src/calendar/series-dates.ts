import { addDays, countDaysBetween, type DateRange } from '../common/index.ts';
import { listOccurrenceDates } from '../recurrence/index.ts';
import type { CalendarEvent } from './entities.ts';

// An expansion also covers the neighbouring periods, which the user is likely to open next.
const MARGIN_PERIOD_COUNT = 4;
const MAX_MARGIN_DAYS = 42;

// A row keeps its identity until it changes, so an edit expands only its own series again.
const expansionsByEvent = new WeakMap<CalendarEvent, DateRange & { readonly dates: readonly string[] }>();

/** The dates from `from` to `to` on which the event starts, before its exceptions. */
export function listSeriesDates(event: CalendarEvent, { from, to }: DateRange): string[] {
  let expansion = expansionsByEvent.get(event);
  if (!expansion || from < expansion.from || to > expansion.to) {
    const { startDate } = event.timing;
    const marginDays = Math.min(MAX_MARGIN_DAYS, MARGIN_PERIOD_COUNT * (countDaysBetween(from, to) + 1));
    const range = { from: addDays(from, -marginDays), to: addDays(to, marginDays) };
    expansion = {
      ...range,
      dates: event.repeat ? listOccurrenceDates(event.repeat, startDate, range) : [startDate],
    };
    expansionsByEvent.set(event, expansion);
  }
  return expansion.dates.filter((date) => date >= from && date <= to);
}
