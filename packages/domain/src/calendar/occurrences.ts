import { groupBy } from '@all-one/sync';
import { addDays, countDaysBetween, type DateRange } from '../common/index.ts';
import type { Calendar, CalendarEvent, EventException, EventFields, ExceptionFields } from './entities.ts';
import { compareItems, overlapsRange, type CalendarItem } from './items.ts';
import { convertToLocalTiming, type LocalTiming } from './local-timing.ts';
import { MAX_ZONE_SHIFT_DAYS } from './queries.ts';
import { listSeriesDates } from './series-dates.ts';
import { moveTimingToDate } from './timing.ts';

/** The fields in which one occurrence can differ from its series. */
export type OccurrenceFields = Pick<EventFields, 'title' | 'timing' | 'place' | 'notes'>;

export interface OccurrenceRef {
  readonly event: CalendarEvent;
  /** Identifies it within its series, wherever it has been moved. For a single event, the start date. */
  readonly occurrenceDate: string;
}

export interface Occurrence extends OccurrenceRef, CalendarItem, LocalTiming, Readonly<OccurrenceFields> {}

export interface OccurrenceRows {
  /** Events of other calendars are left out. */
  readonly calendars: readonly Calendar[];
  readonly events: readonly CalendarEvent[];
  readonly exceptions: readonly EventException[];
}

export function isOccurrence(item: CalendarItem): item is Occurrence {
  return 'occurrenceDate' in item;
}

export function getOccurrenceFields(
  event: EventFields,
  date: string,
  exception: ExceptionFields | undefined,
): OccurrenceFields {
  return {
    title: exception?.title ?? event.title,
    timing: exception?.timing ?? moveTimingToDate(event.timing, date),
    place: exception?.place ?? event.place,
    notes: exception?.notes ?? event.notes,
  };
}

/** The occurrence dates that may touch `range`, each with its exception. */
function listCandidates(
  event: CalendarEvent,
  exceptions: readonly EventException[],
  { from, to }: DateRange,
): [date: string, exception?: EventException][] {
  const { startDate, endDate } = event.timing;
  if (event.repeat === null) return startDate <= to && endDate >= from ? [[startDate]] : [];
  const earliestStart = startDate === endDate ? from : addDays(from, countDaysBetween(endDate, startDate));
  const dates = listSeriesDates(event, { from: earliestStart, to });
  const candidates = new Map<string, EventException | undefined>(dates.map((date) => [date, undefined]));
  for (const exception of exceptions) {
    const { date, timing, isCancelled } = exception;
    const isInRange = timing ? timing.startDate <= to && timing.endDate >= from : candidates.has(date);
    if (isInRange && !isCancelled) candidates.set(date, exception);
    else candidates.delete(date);
  }
  return [...candidates];
}

/** The occurrences that touch `range` for a viewer in `viewerZone`, in order of their start. */
export function listOccurrences(
  { calendars, events, exceptions }: OccurrenceRows,
  range: DateRange,
  viewerZone: string,
): Occurrence[] {
  const colorsBySpace = new Map(calendars.map(({ spaceId, color }) => [spaceId, color]));
  const exceptionsByEvent = groupBy(exceptions, ({ spaceId, parentId }) => `${spaceId}/${parentId}`);
  const paddedRange = {
    from: addDays(range.from, -MAX_ZONE_SHIFT_DAYS),
    to: addDays(range.to, MAX_ZONE_SHIFT_DAYS),
  };

  function listEventOccurrences(event: CalendarEvent): Occurrence[] {
    const color = colorsBySpace.get(event.spaceId);
    if (!color) return [];
    const eventKey = `${event.spaceId}/${event.id}`;
    return listCandidates(event, exceptionsByEvent.get(eventKey) ?? [], paddedRange).map(
      ([date, exception]) => {
        const fields = getOccurrenceFields(event, date, exception);
        return {
          ...convertToLocalTiming(fields.timing, viewerZone),
          ...fields,
          key: event.repeat === null ? eventKey : `${eventKey}/${date}`,
          color,
          detail: fields.place,
          icon: event.repeat === null ? undefined : 'repeat',
          event,
          occurrenceDate: date,
        };
      },
    );
  }

  return events
    .flatMap(listEventOccurrences)
    .filter((occurrence) => overlapsRange(occurrence, range))
    .sort(compareItems);
}
