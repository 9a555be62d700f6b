import {
  getOccurrenceFields,
  isRuleDate,
  isSupportedTimeZone,
  type Calendar,
  type EventTiming,
  type OccurrenceFields,
  type StoredSeries,
} from '@all-one/domain/calendar';
import { addDays } from '@all-one/domain/common';
import { convertToPortableRule, getRuleEndDate } from '@all-one/domain/recurrence';
import { groupBy } from '@all-one/sync';
import ICAL from 'ical.js';
import { buildExportFile, joinIntoParts, type ExportFile } from '../export-file.ts';
import type { TransferEnvironment } from '../import/import-plan.ts';
import { convertToEpochMs } from '../import/instants.ts';
import { cleanText } from '../text/words.ts';
import { mapInSlices } from '../time-slices.ts';
import { ORIGINAL_RULE_PROPERTY } from './read-series.ts';
import { getUid, readAllSeries } from './stored-series.ts';
import { buildZoneComponent, type JCalComponent } from './write-zone.ts';

const FUTURE_ZONE_YEARS = 15;

function formatUtc(epochMs: number): string {
  return `${new Date(epochMs).toISOString().slice(0, 19)}Z`;
}

function buildTimeProperty(
  name: string,
  date: string,
  { time }: EventTiming,
  edge: 'start' | 'end' = 'start',
): unknown[] {
  if (!time) return [name, {}, 'date', edge === 'end' ? addDays(date, 1) : date];
  const dateTime = `${date}T${time[edge]}:${String(time.seconds?.[edge] ?? 0).padStart(2, '0')}`;
  if (time.zone === 'UTC') return [name, {}, 'date-time', `${dateTime}Z`];
  return [name, time.zone ? { tzid: time.zone } : {}, 'date-time', dateTime];
}

/** UNTIL must have the type of DTSTART, and be in UTC if that has a zone. */
function formatUntil(endDate: string, { time }: EventTiming): string {
  if (!time) return endDate;
  if (!time.zone || !isSupportedTimeZone(time.zone)) return `${endDate}T23:59:59`;
  return formatUtc(convertToEpochMs(endDate, '23:59:59', time.zone));
}

function buildRuleProperties(rule: string, timing: EventTiming): unknown[][] {
  const portableRule = convertToPortableRule(rule, timing.startDate);
  const endDate = getRuleEndDate(rule);
  const value = endDate
    ? portableRule.replace(/UNTIL=\d+/, `UNTIL=${formatUntil(endDate, timing).replace(/[-:]/g, '')}`)
    : portableRule;
  // The original keeps the rule editable as "monthly" when it comes back.
  return [
    ICAL.Property.fromString(`RRULE:${value}`).toJSON(),
    ...(portableRule === rule ? [] : [[ORIGINAL_RULE_PROPERTY, {}, 'unknown', rule]]),
  ];
}

function buildEventComponents({ event, exceptions }: StoredSeries, stamp: string): JCalComponent[] {
  const buildEvent = (
    { title, timing, place, notes }: OccurrenceFields,
    properties: unknown[][],
  ): JCalComponent => [
    'vevent',
    [
      ['uid', {}, 'text', getUid(event)],
      ['dtstamp', {}, 'date-time', stamp],
      buildTimeProperty('dtstart', timing.startDate, timing),
      buildTimeProperty('dtend', timing.endDate, timing, 'end'),
      ['summary', {}, 'text', title],
      ...(place || event.place ? [['location', {}, 'text', place]] : []),
      ...(notes || event.notes ? [['description', {}, 'text', notes]] : []),
      ...properties,
    ],
    [],
  ];
  if (!event.repeat) return [buildEvent(event, [])];

  const buildDate = (name: string, { date }: { date: string }): unknown[] =>
    buildTimeProperty(name, date, event.timing);
  const changed = exceptions.filter(
    ({ isCancelled, timing, date }) => !isCancelled && (timing ?? isRuleDate(event, date)),
  );
  return [
    buildEvent(event, [
      ...buildRuleProperties(event.repeat, event.timing),
      ...exceptions
        .filter(({ isCancelled }) => isCancelled)
        .map((exception) => buildDate('exdate', exception)),
      ...changed
        .filter(({ date }) => !isRuleDate(event, date))
        .map((exception) => buildDate('rdate', exception)),
    ]),
    ...changed.map((exception) =>
      buildEvent(getOccurrenceFields(event, exception.date, exception), [
        buildDate('recurrence-id', exception),
      ]),
    ),
  ];
}

export async function exportCalendar(
  { store, now }: TransferEnvironment,
  calendar: Pick<Calendar, 'spaceId' | 'name'>,
): Promise<ExportFile> {
  const allSeries = await readAllSeries(store, calendar.spaceId);
  const timings = allSeries.flatMap(({ event, exceptions }) =>
    [event, ...exceptions].flatMap(({ timing }) => timing ?? []),
  );
  const zones = await mapInSlices(
    groupBy(timings, ({ time }) => time?.zone),
    ([zone, zoneTimings]) => {
      if (!zone || zone === 'UTC' || !isSupportedTimeZone(zone)) return undefined;
      const firstYear = Math.min(
        ...new Set(zoneTimings.map(({ startDate }) => Number.parseInt(startDate, 10))),
      );
      return buildZoneComponent(zone, firstYear, Number.parseInt(now.date, 10) + FUTURE_ZONE_YEARS);
    },
  );
  const events = await mapInSlices(allSeries, (series) =>
    buildEventComponents(series, formatUtc(now.epochMs)),
  );

  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//All One//EN',
    ICAL.helpers.foldline(`X-WR-CALNAME:${cleanText(calendar.name).replace(/[,;\\]/g, '\\$&')}`),
    ...(await mapInSlices([...zones, ...events.flat()], (component) =>
      new ICAL.Component(component).toString(),
    )),
    'END:VCALENDAR',
  ];
  return buildExportFile(calendar.name, now.date, 'ics', await joinIntoParts(lines, '\r\n'));
}
