import { getOrInsert } from '@all-one/sync';
import { Temporal } from 'temporal-polyfill';
import { MS_PER_DAY, MS_PER_MINUTE } from './wall-time.ts';

// Temporal asks Intl for every offset, which is too slow to do for each occurrence without a JIT.
// These conversions ask once for each zone and day.

/** Clocks change on a quarter of an hour in UTC. */
const TRANSITION_STEP_MS = 15 * MS_PER_MINUTE;

const offsetsByZone = new Map<string, Map<number, number>>();
const supportByZone = new Map<string, boolean>();

function readOffsetMs(timeZone: string, epochMs: number): number {
  return getOrInsert(
    getOrInsert(offsetsByZone, timeZone, () => new Map()),
    epochMs,
    () =>
      Temporal.Instant.fromEpochMilliseconds(epochMs).toZonedDateTimeISO(timeZone).offsetNanoseconds / 1e6,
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
