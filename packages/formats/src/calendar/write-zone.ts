import { Temporal } from 'temporal-polyfill';

/** A component in the jCal form of RFC 7265, which ical.js writes as text. */
export type JCalComponent = [name: string, properties: unknown[][], components: JCalComponent[]];

function buildObservance(before: Temporal.ZonedDateTime, after: Temporal.ZonedDateTime): JCalComponent {
  const onset = after.withTimeZone('UTC').add({ nanoseconds: before.offsetNanoseconds }).toPlainDateTime();
  const properties = [
    ['dtstart', {}, 'date-time', onset.toString()],
    ['tzoffsetfrom', {}, 'utc-offset', before.offset],
    ['tzoffsetto', {}, 'utc-offset', after.offset],
  ];
  return [after.offsetNanoseconds > before.offsetNanoseconds ? 'daylight' : 'standard', properties, []];
}

/** RFC 5545 requires a VTIMEZONE for each TZID. This one lists every clock change of the given years. */
export function buildZoneComponent(timeZone: string, firstYear: number, lastYear: number): JCalComponent {
  let current = Temporal.ZonedDateTime.from({ year: firstYear, month: 1, day: 1, timeZone });
  const observances = [buildObservance(current, current)];
  for (
    let next = current.getTimeZoneTransition('next');
    next && next.year <= lastYear;
    next = next.getTimeZoneTransition('next')
  ) {
    observances.push(buildObservance(current, next));
    current = next;
  }
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], observances];
}
