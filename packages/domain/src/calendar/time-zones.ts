import { MS_PER_DAY } from '../common/dates.ts';
import { getOrInsert } from '@all-one/sync';
import { readZoneOffsetMs } from '../common/zone-offset.ts';
import { MS_PER_MINUTE } from './wall-time.ts';

// Asking Intl for an offset is too slow to do for each occurrence without a JIT.
// These conversions ask once for each zone and day.

/** Clocks change on a quarter of an hour in UTC. */
const TRANSITION_STEP_MS = 15 * MS_PER_MINUTE;
/** Under current rules, no zone changes its clocks and changes them back sooner than this. */
const MIN_TRANSITION_INTERVAL_MS = 28 * MS_PER_DAY;

const offsetsByZone = new Map<string, Map<number, number>>();
const supportByZone = new Map<string, boolean>();

function readOffsetMs(timeZone: string, epochMs: number): number {
  return getOrInsert(
    getOrInsert(offsetsByZone, timeZone, () => new Map()),
    epochMs,
    () => readZoneOffsetMs(timeZone, epochMs),
  );
}

function getOffsetMs(timeZone: string, epochMs: number): number {
  const dayStartMs = Math.floor(epochMs / MS_PER_DAY) * MS_PER_DAY;
  const offsetMs = readOffsetMs(timeZone, dayStartMs);
  if (offsetMs === readOffsetMs(timeZone, dayStartMs + MS_PER_DAY)) return offsetMs;
  return readOffsetMs(timeZone, Math.floor(epochMs / TRANSITION_STEP_MS) * TRANSITION_STEP_MS);
}

/** Zone databases differ between devices, so a stored name can be unknown here. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return getOrInsert(supportByZone, timeZone, () => {
    try {
      readOffsetMs(timeZone, 0);
      return true;
    } catch {
      return false;
    }
  });
}

export interface ClockChange {
  readonly epochMs: number;
  readonly offsetBeforeMs: number;
  readonly offsetAfterMs: number;
}

/** Bisects the interval from `startMs` to `endMs`, both of which must be on a quarter of an hour. */
export function listClockChanges(timeZone: string, startMs: number, endMs: number): ClockChange[] {
  const offsetBeforeMs = readOffsetMs(timeZone, startMs);
  const offsetAfterMs = readOffsetMs(timeZone, endMs);
  const lengthMs = endMs - startMs;
  if (offsetBeforeMs === offsetAfterMs && lengthMs <= MIN_TRANSITION_INTERVAL_MS) return [];
  if (lengthMs <= TRANSITION_STEP_MS) return [{ epochMs: endMs, offsetBeforeMs, offsetAfterMs }];
  const middleMs = startMs + Math.floor(lengthMs / TRANSITION_STEP_MS / 2) * TRANSITION_STEP_MS;
  return [...listClockChanges(timeZone, startMs, middleMs), ...listClockChanges(timeZone, middleMs, endMs)];
}

export function convertEpochToWallMs(epochMs: number, timeZone: string): number {
  return epochMs + getOffsetMs(timeZone, epochMs);
}

/** As in RFC 5545, a time that a clock change skips or repeats takes the offset from before the change. */
export function convertWallToEpochMs(wallMs: number, timeZone: string): number {
  const withEarlierOffset = wallMs - getOffsetMs(timeZone, wallMs - MS_PER_DAY);
  if (convertEpochToWallMs(withEarlierOffset, timeZone) === wallMs) return withEarlierOffset;
  const withLaterOffset = wallMs - getOffsetMs(timeZone, wallMs + MS_PER_DAY);
  return convertEpochToWallMs(withLaterOffset, timeZone) === wallMs ? withLaterOffset : withEarlierOffset;
}
