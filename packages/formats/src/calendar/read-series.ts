import {
  buildTimedTiming,
  convertToWallTime,
  getDurationMin,
  isRuleDate,
  moveTimingToDate,
  type EventFields,
  type EventTiming,
  type ExceptionFields,
  type Series,
} from '@all-one/domain/calendar';
import { addDays, MAX_NOTE_LENGTH } from '@all-one/domain/common';
import { convertToPortableRule, isValidRule } from '@all-one/domain/recurrence';
import { dequal } from 'dequal/lite';
import ICAL from 'ical.js';
import { ImportError, quoteValue } from '../import-error.ts';
import { truncateText } from '../text/words.ts';
import {
  getOccurrenceDate,
  getWallMsInZone,
  listTimes,
  parseTime,
  readTiming,
  type IcsTime,
  type IcsZones,
} from './ics-times.ts';

/** Makes a series of an event whose other dates are all listed in RDATE. */
const SINGLE_OCCURRENCE_RULE = 'FREQ=DAILY;COUNT=1';
/** Our export's copy of a rule that RRULE gives in a form that other calendars understand. */
export const ORIGINAL_RULE_PROPERTY = 'x-all-one-rrule';
const NO_CHANGES = { isCancelled: false, title: null, timing: null, place: null, notes: null };

export function readText(component: ICAL.Component, name: string): string | undefined {
  const value = component.getFirstPropertyValue(name);
  return typeof value === 'string' ? truncateText(value, MAX_NOTE_LENGTH) : undefined;
}

function readTitle(component: ICAL.Component): string | undefined {
  const title = readText(component, 'summary');
  return title?.trim() ? title : undefined;
}

export function isCancelled(component: ICAL.Component): boolean {
  return readText(component, 'status')?.trim().toUpperCase() === 'CANCELLED';
}

function getLastDate(until: IcsTime, timing: EventTiming): string {
  const date = getOccurrenceDate(until, timing);
  if (!timing.time || until.isDate) return date;
  return convertToWallTime(getWallMsInZone(until, timing.time.zone)).time < timing.time.start
    ? addDays(date, -1)
    : date;
}

/** A stored rule selects dates only: UNTIL becomes a date, and parts that restate the start time are dropped. */
function readRule(component: ICAL.Component, timing: EventTiming, zones: IcsZones): string | null {
  const jCal = component.getFirstProperty('rrule')?.toJSON();
  if (!jCal) return null;
  const { until } = jCal[3];
  const line = ICAL.stringify.property(jCal, ICAL.design.icalendar, true);
  const rule = line
    .slice(line.lastIndexOf(':') + 1)
    .replace(
      /UNTIL=\w+/,
      () => `UNTIL=${getLastDate(parseTime(until, undefined, zones), timing).replaceAll('-', '')}`,
    )
    .split(';')
    .filter((part) => !/^(?:X-|=|$)|^BY(?:HOUR|MINUTE|SECOND)=\d+$/.test(part))
    .join(';');
  if (!isValidRule(rule))
    throw new ImportError(`It repeats in a way that the calendar can't show: ${quoteValue(rule)}.`);
  const originalRule = readText(component, ORIGINAL_RULE_PROPERTY);
  return originalRule && convertToPortableRule(originalRule, timing.startDate) === rule ? originalRule : rule;
}

function buildExtraOccurrence(time: IcsTime, seriesTiming: EventTiming): ExceptionFields {
  const date = getOccurrenceDate(time, seriesTiming);
  const zone = seriesTiming.time?.zone ?? null;
  const startTime = convertToWallTime(getWallMsInZone(time, zone)).time;
  const hasOwnTime = seriesTiming.time && !time.isDate && startTime !== seriesTiming.time.start;
  const timing = hasOwnTime
    ? buildTimedTiming(date, startTime, getDurationMin(seriesTiming), zone)
    : moveTimingToDate(seriesTiming, date);
  return { ...NO_CHANGES, date, timing };
}

/** Reads the VEVENT that has no RECURRENCE-ID. */
export function readSeries(component: ICAL.Component, uid: string, zones: IcsZones): Series {
  const timing = readTiming(component, zones);
  const extraOccurrences = listTimes(component, 'rdate', zones).map((time) =>
    buildExtraOccurrence(time, timing),
  );
  const event = {
    uid,
    timing,
    title: readTitle(component) ?? 'Untitled event',
    repeat:
      readRule(component, timing, zones) ?? (extraOccurrences.length > 0 ? SINGLE_OCCURRENCE_RULE : null),
    place: readText(component, 'location') ?? '',
    notes: readText(component, 'description') ?? '',
  };
  if (!event.repeat) return { event, exceptions: [] };

  // DTSTART is an occurrence even if the rule's BY parts do not select it.
  const isStartOffRule = event.repeat.includes('BY') && !isRuleDate(event, timing.startDate);
  const cancelledDates = listTimes(component, 'exdate', zones).map((time) => getOccurrenceDate(time, timing));
  const exceptions = [
    ...(isStartOffRule ? [{ ...NO_CHANGES, date: timing.startDate, timing }] : []),
    ...extraOccurrences,
    ...cancelledDates.map((date) => ({ ...NO_CHANGES, date, isCancelled: true })),
  ];
  return { event, exceptions };
}

function readOverride(component: ICAL.Component, event: EventFields, zones: IcsZones): ExceptionFields {
  const date = getOccurrenceDate(listTimes(component, 'recurrence-id', zones)[0]!, event.timing);
  if (isCancelled(component)) return { ...NO_CHANGES, date, isCancelled: true };
  const keepIfChanged = (value: string | undefined, seriesValue: string): string | null =>
    value === seriesValue ? null : (value ?? null);
  const timing = readTiming(component, zones);
  const isUnmoved = dequal(timing, moveTimingToDate(event.timing, date)) && isRuleDate(event, date);
  return {
    date,
    isCancelled: false,
    title: keepIfChanged(readTitle(component), event.title),
    timing: isUnmoved ? null : timing,
    place: keepIfChanged(readText(component, 'location'), event.place),
    notes: keepIfChanged(readText(component, 'description'), event.notes),
  };
}

/** Applies the VEVENTs that have a RECURRENCE-ID. The result has one exception per date. */
export function applyOverrides(
  { event, exceptions }: Series,
  overrides: readonly ICAL.Component[],
  zones: IcsZones,
): Series {
  const allExceptions = [
    ...exceptions,
    ...overrides.map((component) => readOverride(component, event, zones)),
  ];
  return {
    event,
    exceptions: [...new Map(allExceptions.map((exception) => [exception.date, exception])).values()],
  };
}
