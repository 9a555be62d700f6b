import { type } from 'arktype';
import { addDays, countDaysBetween, dateType, timeType } from '../common/index.ts';
import { addMinutes, convertToWallMs, MINUTES_PER_DAY, MS_PER_MINUTE } from './wall-time.ts';

export const END_BEFORE_START_MESSAGE = 'The end must be at or after the start';

/** An IANA name. Only its form is checked, because zone databases differ between devices. */
export const timeZoneType = type(/^[\w+/-]{1,64}$/).as<string>();

export const eventTimingType = type({
  startDate: dateType,
  /** Inclusive for an all-day event. */
  endDate: dateType,
  /** Wall-clock times, or null for all day. A null zone floats: the times hold wherever the viewer is. */
  time: type({
    start: timeType,
    end: timeType,
    zone: timeZoneType.or('null'),
    /** Only an imported event has seconds. No screen shows them; an export writes them back. */
    'seconds?': { start: '0 <= number.integer <= 59', end: '0 <= number.integer <= 59' },
  }).or('null'),
}).narrow(
  ({ startDate, endDate, time }, context) =>
    endDate + (time?.end ?? '') >= startDate + (time?.start ?? '') ||
    context.reject({ message: END_BEFORE_START_MESSAGE }),
);

export type EventTiming = typeof eventTimingType.infer;

/** Measured on the wall clock, so a night shift keeps its end time when the clocks change. */
export function getDurationMin({ startDate, endDate, time }: EventTiming): number {
  if (!time) return (countDaysBetween(startDate, endDate) + 1) * MINUTES_PER_DAY;
  return (convertToWallMs(endDate, time.end) - convertToWallMs(startDate, time.start)) / MS_PER_MINUTE;
}

export function buildTimedTiming(
  date: string,
  time: string,
  durationMin: number,
  zone: string | null,
): EventTiming {
  const end = addMinutes({ date, time }, durationMin);
  return { startDate: date, endDate: end.date, time: { start: time, end: end.time, zone } };
}

export function buildAllDayTiming(date: string, dayCount = 1): EventTiming {
  return { startDate: date, endDate: addDays(date, dayCount - 1), time: null };
}

/** The same times and length from another date. */
export function moveTimingToDate(timing: EventTiming, date: string): EventTiming {
  const { startDate, endDate, time } = timing;
  const movedEndDate = startDate === endDate ? date : addDays(date, countDaysBetween(startDate, endDate));
  return { startDate: date, endDate: movedEndDate, time };
}
