import {
  alignStartDate,
  continueRuleFrom,
  endRuleBefore,
  extendRuleTo,
  listOccurrenceDates,
  moveOccurrenceDate,
  moveRule,
  moveStartDate,
  parseRule,
  type DateMove,
} from '../recurrence/index.ts';
import type { EventFields, ExceptionFields } from './entities.ts';
import { getOccurrenceFields, type OccurrenceFields } from './occurrences.ts';
import { moveTimingToDate } from './timing.ts';

/** An event with its exceptions. An event that does not repeat is a series of one. */
export interface Series<Event = EventFields, Exception = ExceptionFields> {
  readonly event: Event;
  readonly exceptions: readonly Exception[];
}

/** What the user changed while looking at one occurrence. `timing` is that occurrence's. */
export type EventChanges = Partial<OccurrenceFields & Pick<EventFields, 'repeat'>>;

export function findOccurrenceFields({ event, exceptions }: Series, date: string): OccurrenceFields {
  if (event.repeat === null) return getOccurrenceFields(event, event.timing.startDate, undefined);
  return getOccurrenceFields(
    event,
    date,
    exceptions.find((exception) => exception.date === date),
  );
}

export function isRuleDate(
  { repeat, timing }: Pick<EventFields, 'repeat' | 'timing'>,
  date: string,
): boolean {
  return (
    repeat !== null && listOccurrenceDates(repeat, timing.startDate, { from: date, to: date }).length > 0
  );
}

/** Starts a series on the first day that its rule selects, and makes sure that it occurs at least then. */
export function alignSeriesStart<Event extends Pick<EventFields, 'timing'> & { repeat?: string | null }>(
  event: Event,
): Event {
  if (!event.repeat) return event;
  const startDate = alignStartDate(event.repeat, event.timing.startDate);
  return {
    ...event,
    timing: moveTimingToDate(event.timing, startDate),
    repeat: extendRuleTo(event.repeat, startDate),
  };
}

export function takeSeriesBefore({ event, exceptions }: Series, date: string): Series {
  return {
    event: { ...event, repeat: event.repeat && endRuleBefore(event.repeat, date) },
    exceptions: exceptions.filter((exception) => exception.date < date),
  };
}

export function takeSeriesFrom({ event, exceptions }: Series, date: string): Series {
  const repeat = event.repeat && continueRuleFrom(event.repeat, event.timing.startDate, date);
  return {
    event: { ...event, repeat, timing: moveTimingToDate(event.timing, date), uid: null },
    exceptions: exceptions.filter((exception) => exception.date >= date),
  };
}

/** Replaces the values in which the edited occurrence already differed from its series. */
function updateOverrides(exception: ExceptionFields, changes: EventChanges): ExceptionFields {
  const { repeat, ...fields } = changes;
  const entries = Object.entries(fields).filter(([name]) => exception[name as keyof typeof fields] !== null);
  return { ...exception, ...Object.fromEntries(entries) };
}

function moveSeriesDates({ event, exceptions }: Series, rule: string, move: DateMove): Series {
  const startDate = moveStartDate(event.timing.startDate, rule, move);
  return {
    event: { ...event, repeat: rule, timing: moveTimingToDate(event.timing, startDate) },
    exceptions: exceptions.map((exception) => ({
      ...exception,
      date: moveOccurrenceDate(exception.date, rule, move),
    })),
  };
}

/** Applies to every occurrence the `changes` that the user made to the one on `date`. */
export function changeSeries(series: Series, date: string, changes: EventChanges): Series {
  const { event } = series;
  const occurrence = findOccurrenceFields(series, date);
  const { timing = occurrence.timing, repeat = event.repeat } = changes;
  if (event.repeat === null || repeat === null) {
    return { event: alignSeriesStart({ ...event, ...occurrence, ...changes }), exceptions: [] };
  }

  const changed = {
    event: {
      ...event,
      ...changes,
      timing: moveTimingToDate(changes.timing ?? event.timing, event.timing.startDate),
    },
    exceptions: series.exceptions.map((exception) =>
      exception.date === date ? updateOverrides(exception, changes) : exception,
    ),
  };
  const hasNewDate = timing.startDate !== occurrence.timing.startDate;
  if (!hasNewDate && repeat === event.repeat) return changed;

  const move = { fromDate: date, toDate: hasNewDate ? timing.startDate : date };
  const rule = changes.repeat ?? moveRule(repeat, event.timing.startDate, move);
  // A new frequency takes its day from the edited occurrence, as the form described it.
  const hasNewFrequency = parseRule(rule)?.frequency !== parseRule(event.repeat)?.frequency;
  const moved = hasNewDate || hasNewFrequency ? moveSeriesDates(changed, rule, move) : changed;
  const { exceptions } = hasNewFrequency ? changed : moved;
  const alignedEvent = alignSeriesStart(moved.event);
  return {
    event: alignedEvent,
    exceptions: exceptions.filter((exception) => isRuleDate(alignedEvent, exception.date)),
  };
}
