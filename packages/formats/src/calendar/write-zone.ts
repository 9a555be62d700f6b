import {
  convertEpochToWallMs,
  convertMinuteToTime,
  listClockChanges,
  MS_PER_MINUTE,
  type ClockChange,
} from '@all-one/domain/calendar';

/** A component in the jCal form of RFC 7265, which ical.js writes as text. */
export type JCalComponent = [name: string, properties: unknown[][], components: JCalComponent[]];

function formatOffset(offsetMs: number): string {
  return (offsetMs < 0 ? '-' : '+') + convertMinuteToTime(Math.abs(offsetMs) / MS_PER_MINUTE);
}

function buildObservance({ epochMs, offsetBeforeMs, offsetAfterMs }: ClockChange): JCalComponent {
  const properties = [
    ['dtstart', {}, 'date-time', new Date(epochMs + offsetBeforeMs).toISOString().slice(0, 19)],
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(offsetBeforeMs)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(offsetAfterMs)],
  ];
  return [offsetAfterMs > offsetBeforeMs ? 'daylight' : 'standard', properties, []];
}

/** RFC 5545 requires a VTIMEZONE for each TZID. This one lists every clock change of the given years. */
export function buildZoneComponent(timeZone: string, firstYear: number, lastYear: number): JCalComponent {
  const startMs = Date.UTC(firstYear, 0);
  const offsetMs = convertEpochToWallMs(startMs, timeZone) - startMs;
  const changes = [
    { epochMs: startMs - offsetMs, offsetBeforeMs: offsetMs, offsetAfterMs: offsetMs },
    ...listClockChanges(timeZone, startMs, Math.max(startMs, Date.UTC(lastYear + 1, 0))),
  ];
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], changes.map(buildObservance)];
}
