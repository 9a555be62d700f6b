import { MS_PER_DAY } from '@all-one/domain/common';
import { convertWallToEpochMs, isSupportedTimeZone, timeZoneType } from '@all-one/domain/calendar';
import { getOrInsert } from '@all-one/sync';
import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { ImportError, quoteValue } from '../import-error.ts';

/** Returns the IANA name for a TZID that is used in `year`. */
export type ZoneResolver = (tzid: string, year: number) => string;

/** Territory 001 holds each Windows zone's principal IANA zone. */
const ZONES_BY_WINDOWS_NAME = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(({ windowsName, iana }) => [
    windowsName,
    iana[0],
  ]),
);

/** Also finds the name at the end of "/mozilla.org/20050126_1/Europe/Berlin". */
export function findZoneByName(tzid: string): string | undefined {
  const segments = tzid.split('/');
  return [
    ZONES_BY_WINDOWS_NAME.get(tzid) ?? tzid,
    segments.slice(-3).join('/'),
    segments.slice(-2).join('/'),
  ].find((name) => timeZoneType.allows(name) && isSupportedTimeZone(name));
}

/** For a name such as "Customized Time Zone": a zone with the defined offset in every week of `year`. */
function findZoneByOffsets(definition: ICAL.Component, year: number, deviceZone: string): string | undefined {
  const definedZone = new ICAL.Timezone(definition);
  const samples = Array.from({ length: 52 }, (_, week) => {
    const wallMs = Date.UTC(year, 0, 1, 12) + week * 7 * MS_PER_DAY;
    return {
      wallMs,
      epochMs: wallMs - definedZone.utcOffset(ICAL.Time.fromJSDate(new Date(wallMs), true)) * 1000,
    };
  });
  return [deviceZone, ...ZONES_BY_WINDOWS_NAME.values()].find(
    (zone) =>
      isSupportedTimeZone(zone) &&
      samples.every(({ wallMs, epochMs }) => convertWallToEpochMs(wallMs, zone) === epochMs),
  );
}

/** `definitions` are the file's VTIMEZONE components. */
export function createZoneResolver(definitions: readonly ICAL.Component[], deviceZone: string): ZoneResolver {
  const zonesByTzid = new Map<string, string | null>();
  return (tzid, year) => {
    const zone = getOrInsert(zonesByTzid, tzid, () => {
      const definition = definitions.find((component) => component.getFirstPropertyValue('tzid') === tzid);
      return findZoneByName(tzid) ?? (definition && findZoneByOffsets(definition, year, deviceZone)) ?? null;
    });
    if (!zone) throw new ImportError(`Its time zone, ${quoteValue(tzid)}, is unknown.`);
    return zone;
  };
}
