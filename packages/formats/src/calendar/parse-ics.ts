import ICAL from 'ical.js';
import { ImportError } from '../import-error.ts';
import { createIdDeriver } from '../import/derived-ids.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { forEachInSlices, groupInSlices } from '../time-slices.ts';
import type { IcsZones } from './ics-times.ts';
import { createZoneResolver, findZoneByName } from './ics-zones.ts';
import { readText } from './read-series.ts';

export interface IcsFile extends IcsZones {
  readonly name: string | undefined;
  /** Each group is in the order of SEQUENCE, so that the newest revision is last. */
  readonly eventsByUid: ReadonlyMap<string, readonly ICAL.Component[]>;
}

/** Editors add trailing spaces, which ical.js would take for part of a date or a rule. */
const PADDED_LINE = /^((?:DT|DURATION|RRULE|[RE]X?DATE|RECURRENCE|BEGIN|END|TZ).*\S)[ \t]+$(?!\n[ \t])/gm;

/** ical.js throws errors of many classes on damaged input, some only when a value is read. */
export function reportAsDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('One of its lines is damaged.', { cause: error });
  }
}

/** Parses each component alone, so that a damaged one does not lose the others and parsing can yield. */
function parseComponents(
  plan: PlanBuilder,
  text: string,
  name: string,
  label: string,
): Promise<ICAL.Component[]> {
  const endPattern = new RegExp(`^END:${name}`, 'im');
  return plan.readItems(
    text.split(new RegExp(`^BEGIN:${name}[ \t]*`, 'im')).slice(1),
    (_, index) => `${label} ${index + 1}`,
    (section) => {
      const endIndex = section.search(endPattern);
      if (endIndex === -1) throw new ImportError('It is cut off before its end.');
      const lines = section.slice(0, endIndex).replace(PADDED_LINE, '$1');
      return reportAsDamaged(() => ICAL.Component.fromString(`BEGIN:${name}${lines}END:${name}`));
    },
  );
}

function findCalendarProperty(text: string, name: string): string | undefined {
  const value = new RegExp(`^${name}[^:\\n]*:(.*(?:\\n[ \\t].*)*)`, 'im').exec(text)?.[1];
  return (
    value
      ?.replace(/\n[ \t]/g, '')
      .replace(/\\([,;\\])/g, '$1')
      .trim() || undefined
  );
}

function getSequence(event: ICAL.Component): number {
  return Number(event.getFirstProperty('sequence')?.toJSON()[3]) || 0;
}

export async function parseIcs(plan: PlanBuilder, text: string): Promise<IcsFile> {
  const isCancellation = findCalendarProperty(text, 'METHOD')?.toUpperCase() === 'CANCEL';
  const deriveId = createIdDeriver();
  const components = await parseComponents(plan, text, 'VEVENT', 'Event');
  const events = await plan.readItems(
    components,
    (_, index) => `Event ${index + 1}`,
    (event) =>
      reportAsDamaged(() => {
        if (isCancellation) event.updatePropertyWithValue('status', 'CANCELLED');
        const getStart = (): string => String(event.getFirstProperty('dtstart')?.toJSON()[3]);
        event.updatePropertyWithValue(
          'uid',
          readText(event, 'uid')?.trim() || deriveId(getStart(), readText(event, 'summary') ?? ''),
        );
        return event;
      }),
  );
  const eventsByUid = await groupInSlices(events, (event) => readText(event, 'uid') ?? '');
  await forEachInSlices(eventsByUid.values(), (revisions) =>
    revisions.sort((left, right) => getSequence(left) - getSequence(right)),
  );
  return {
    name: findCalendarProperty(text, 'X-WR-CALNAME'),
    calendarZone: findZoneByName(findCalendarProperty(text, 'X-WR-TIMEZONE') ?? ''),
    resolveZone: createZoneResolver(
      await parseComponents(plan, text, 'VTIMEZONE', 'Time zone'),
      plan.environment.now.timeZone,
    ),
    eventsByUid,
  };
}
