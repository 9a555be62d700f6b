import { convertDateToUtcMs } from '../common/index.ts';
import { buildAllDaySpan, type LocalSpan } from './items.ts';
import { convertEpochToWallMs, convertWallToEpochMs, isSupportedTimeZone } from './time-zones.ts';
import { buildTimedTiming, getDurationMin, moveTimingToDate, type EventTiming } from './timing.ts';
import { convertToWallMs, convertToWallTime, MS_PER_MINUTE, type WallTime } from './wall-time.ts';

export interface LocalTiming extends LocalSpan {
  /** Epoch milliseconds. Null for an all-day event, which has only dates. */
  readonly startMs: number | null;
  readonly endMs: number | null;
}

function resolveZone(zone: string | null, viewerZone: string): string {
  return zone !== null && isSupportedTimeZone(zone) ? zone : viewerZone;
}

export function convertToLocalTiming(
  { startDate, endDate, time }: EventTiming,
  viewerZone: string,
): LocalTiming {
  if (!time) return { ...buildAllDaySpan(startDate, endDate), startMs: null, endMs: null };
  const zone = resolveZone(time.zone, viewerZone);
  const startWallMs = convertToWallMs(startDate, time.start);
  const endWallMs = convertToWallMs(endDate, time.end);
  const startMs = convertWallToEpochMs(startWallMs, zone);
  // A start that the clocks skip moves forward, and takes the end with it.
  const isStartSkipped = convertEpochToWallMs(startMs, zone) !== startWallMs;
  const endMs = isStartSkipped ? startMs + endWallMs - startWallMs : convertWallToEpochMs(endWallMs, zone);

  const localStartMs = convertEpochToWallMs(startMs, viewerZone);
  // The viewer's clocks can go back during the event.
  const localEndMs = Math.max(localStartMs, convertEpochToWallMs(endMs, viewerZone));
  const localStartDate = convertToWallTime(localStartMs).date;
  const localEndDate = convertToWallTime(Math.max(localStartMs, localEndMs - 1)).date;
  return {
    isAllDay: false,
    startDate: localStartDate,
    endDate: localEndDate,
    startMinute: (localStartMs - convertDateToUtcMs(localStartDate)) / MS_PER_MINUTE,
    endMinute: (localEndMs - convertDateToUtcMs(localEndDate)) / MS_PER_MINUTE,
    startMs,
    endMs,
  };
}

/** Moves `timing` to a start on the viewer's clock. It keeps its length and its own zone. */
export function moveTimingToLocalStart(
  timing: EventTiming,
  start: WallTime,
  viewerZone: string,
): EventTiming {
  if (!timing.time) return moveTimingToDate(timing, start.date);
  const { zone } = timing.time;
  const startMs = convertWallToEpochMs(convertToWallMs(start.date, start.time), viewerZone);
  const { date, time } = convertToWallTime(convertEpochToWallMs(startMs, resolveZone(zone, viewerZone)));
  return buildTimedTiming(date, time, getDurationMin(timing), zone);
}
