import { getOrInsert } from '@all-one/sync';

const formatsByZone = new Map<string, Intl.DateTimeFormat>();

function createFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
}

/**
 * Returns how far the clocks of `timeZone` are ahead of UTC at `epochMs`. Throws for an unknown zone.
 *
 * The Temporal polyfill reads this from `formatToParts`, whose labels Hermes on iOS only guesses from the
 * pattern. The order of the numbers in "1/13/2027, 09:30:00" is the same in every engine.
 */
export function readZoneOffsetMs(timeZone: string, epochMs: number): number {
  const wholeSecondMs = Math.floor(epochMs / 1000) * 1000;
  const text = getOrInsert(formatsByZone, timeZone, () => createFormat(timeZone)).format(wholeSecondMs);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = (text.match(/\d+/g) ?? []).map(Number);
  const wallClock = new Date(0);
  // `Date.UTC` would read the years 0 to 99 as 1900 to 1999.
  wallClock.setUTCFullYear(year, month - 1, day);
  return wallClock.setUTCHours(hour, minute, second) - wholeSecondMs;
}
