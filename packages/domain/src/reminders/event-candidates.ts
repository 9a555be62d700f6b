import { MS_PER_DAY } from '../common/dates.ts';
import { groupBy } from '@all-one/sync';
import { dequal } from 'dequal/lite';
import {
  convertMinuteToTime,
  convertToWallTime,
  isCalendarHidden,
  listOccurrences,
  MS_PER_MINUTE,
  type Calendar,
  type CalendarEvent,
  type EventException,
  type Occurrence,
} from '../calendar/index.ts';
import { buildRecordPath } from '../notifications/index.ts';
import { getAllDayTrigger, type Candidate } from './candidate.ts';
import { countLeadDays, createLeadLookup } from './leads.ts';
import type { ReminderSources } from './sources.ts';

/** Trigger times from `startMs` up to but excluding `endMs`. Both are midnights in UTC. */
export interface TriggerWindow {
  readonly index: number;
  readonly startMs: number;
  readonly endMs: number;
}

interface ExpansionInput {
  readonly calendars: readonly Calendar[];
  readonly exceptions: readonly EventException[];
  readonly leadMinutes: number;
  readonly window: TriggerWindow;
  readonly timeZone: string;
}

/** By event row and window index. An unchanged row keeps its identity, so an edit expands one event again. */
const expansionCache = new WeakMap<CalendarEvent, { input: ExpansionInput; candidates: Candidate[] }[]>();

function convertToCandidate(occurrence: Occurrence, { leadMinutes, timeZone }: ExpansionInput): Candidate {
  const { key, title, place, startDate, startMinute, startMs, event, occurrenceDate } = occurrence;
  return {
    type: 'event',
    key,
    triggerAt:
      startMs === null
        ? getAllDayTrigger(startDate, leadMinutes, timeZone)
        : startMs - leadMinutes * MS_PER_MINUTE,
    title,
    date: startDate,
    time: startMs === null ? null : convertMinuteToTime(startMinute),
    detail: place,
    path: `${buildRecordPath('/calendar/event', event)}&date=${occurrenceDate}`,
  };
}

function expandEvent(event: CalendarEvent, input: ExpansionInput): Candidate[] {
  const { calendars, exceptions, leadMinutes, window, timeZone } = input;
  // A local date is within one day of the date in UTC.
  const range = {
    from: convertToWallTime(window.startMs + (countLeadDays(leadMinutes) - 1) * MS_PER_DAY).date,
    to: convertToWallTime(window.endMs + (countLeadDays(leadMinutes) + 1) * MS_PER_DAY).date,
  };
  return listOccurrences({ calendars, events: [event], exceptions }, range, timeZone)
    .map((occurrence) => convertToCandidate(occurrence, input))
    .filter(({ triggerAt }) => triggerAt >= window.startMs && triggerAt < window.endMs);
}

function expandEventWithCache(event: CalendarEvent, input: ExpansionInput): Candidate[] {
  const expansions = expansionCache.get(event) ?? [];
  const cached = expansions[input.window.index];
  if (cached && dequal(cached.input, input)) return cached.candidates;
  const candidates = expandEvent(event, input);
  expansions[input.window.index] = { input, candidates };
  expansionCache.set(event, expansions);
  return candidates;
}

/** Yields the candidates in `window`, one event at a time. A hidden calendar's events have no default lead. */
export function* generateEventCandidates(
  sources: ReminderSources,
  window: TriggerWindow,
  timeZone: string,
): Generator<Candidate[]> {
  const { leads, calendars, calendarPreferences, shortEvents, longRunningEvents } = sources;
  const getLead = createLeadLookup(leads);
  const exceptionsByEvent = groupBy(sources.exceptions, ({ spaceId, parentId }) => `${spaceId}/${parentId}`);
  for (const event of [...shortEvents, ...longRunningEvents]) {
    const leadMinutes = getLead(
      event.id,
      isCalendarHidden(calendarPreferences, event.spaceId) ? null : undefined,
    );
    if (leadMinutes === null) continue;
    const exceptions = exceptionsByEvent.get(`${event.spaceId}/${event.id}`) ?? [];
    yield expandEventWithCache(event, { calendars, exceptions, leadMinutes, window, timeZone });
  }
}
