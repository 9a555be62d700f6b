import {
  convertEpochToWallMs,
  convertToWallMs,
  convertToWallTime,
  convertWallToEpochMs,
  MS_PER_MINUTE,
  type EventTiming,
} from '@all-one/domain/calendar';
import { isValidDate, MS_PER_DAY } from '@all-one/domain/common';
import ICAL from 'ical.js';
import { ImportError, quoteValue } from '../import-error.ts';
import type { ZoneResolver } from './ics-zones.ts';

export interface IcsTime {
  readonly wallMs: number;
  readonly isDate: boolean;
  /** Null for a date or a floating time. */
  readonly zone: string | null;
}

export interface IcsZones {
  readonly resolveZone: ZoneResolver;
  /** The calendar's own zone, in which a single event that the file gives in UTC is kept. */
  readonly calendarZone: string | undefined;
}

// ical.js would read a TZID without a VTIMEZONE as the device's zone, so the raw values are used.
export function parseTime(value: string, tzid: string | undefined, { resolveZone }: IcsZones): IcsTime {
  const [, date = '', time, seconds = '00'] = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d):(\d\d)?)?/.exec(value) ?? [];
  const wallMs = convertToWallMs(date, time ?? '00:00') + Number(seconds) * 1000;
  if (!isValidDate(date) || Number.isNaN(wallMs))
    throw new ImportError(`${quoteValue(value)} is not a date.`);
  if (!time) return { wallMs, isDate: true, zone: null };
  if (value.endsWith('Z')) return { wallMs, isDate: false, zone: 'UTC' };
  return { wallMs, isDate: false, zone: tzid ? resolveZone(tzid, Number(date.slice(0, 4))) : null };
}

/** Every value of every property called `name`. Of a period, its start. */
export function listTimes(component: ICAL.Component, name: string, zones: IcsZones): IcsTime[] {
  return component.getAllProperties(name).flatMap((property) => {
    const values: unknown[] = property.toJSON().slice(3);
    return values.map((value) =>
      parseTime(String([value].flat()[0]), property.getFirstParameter('tzid'), zones),
    );
  });
}

export function getWallMsInZone({ wallMs, zone }: IcsTime, targetZone: string | null): number {
  return zone && targetZone && zone !== targetZone
    ? convertEpochToWallMs(convertWallToEpochMs(wallMs, zone), targetZone)
    : wallMs;
}

/** The date of the series' occurrence that `time` names. */
export function getOccurrenceDate(time: IcsTime, seriesTiming: EventTiming): string {
  // Outlook names an all-day occurrence by its local midnight converted to UTC.
  const isMidnightInUtc = !seriesTiming.time && time.zone === 'UTC' && time.wallMs % MS_PER_MINUTE === 0;
  const wallMs = isMidnightInUtc
    ? time.wallMs + MS_PER_DAY / 2
    : getWallMsInZone(time, seriesTiming.time?.zone ?? null);
  return convertToWallTime(wallMs).date;
}

function readEnd(component: ICAL.Component, start: IcsTime, zones: IcsZones): IcsTime {
  const [end] = listTimes(component, 'dtend', zones);
  if (end) return end;
  const duration = component.getFirstPropertyValue('duration');
  return {
    ...start,
    wallMs: start.wallMs + (duration instanceof ICAL.Duration ? duration.toSeconds() * 1000 : 0),
  };
}

function pickZone(component: ICAL.Component, start: IcsTime, { calendarZone }: IcsZones): string | null {
  if (start.zone !== 'UTC' || !calendarZone || component.hasProperty('rrule')) return start.zone;
  // The hour that a clock change repeats has no wall time of its own.
  return convertWallToEpochMs(getWallMsInZone(start, calendarZone), calendarZone) === start.wallMs
    ? calendarZone
    : start.zone;
}

export function readTiming(component: ICAL.Component, zones: IcsZones): EventTiming {
  const [start] = listTimes(component, 'dtstart', zones);
  if (!start) throw new ImportError('It has no start.');
  const zone = pickZone(component, start, zones);
  const startMs = getWallMsInZone(start, zone);
  // An all-day event's DTEND is exclusive.
  const endMs = Math.max(
    startMs,
    getWallMsInZone(readEnd(component, start, zones), zone) - (start.isDate ? 1 : 0),
  );
  const [from, to] = [convertToWallTime(startMs), convertToWallTime(endMs)];
  const seconds = { start: new Date(startMs).getUTCSeconds(), end: new Date(endMs).getUTCSeconds() };
  const time = { start: from.time, end: to.time, zone, ...(seconds.start + seconds.end > 0 && { seconds }) };
  return { startDate: from.date, endDate: to.date, time: start.isDate ? null : time };
}
