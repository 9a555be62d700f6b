import {
  addEvent,
  buildTimedTiming,
  calendarEntity,
  convertMinuteToTime,
  deleteOccurrences,
  editOccurrences,
  getDefaultCalendarSpaceId,
  listOccurrences,
  readSeries,
  selectOccurrenceRows,
} from '@all-one/domain/calendar';
import { readRows, selectAll } from '@all-one/sync';

// Each function takes a memory account or a test device.

export const LONDON = 'Europe/London';
export const NEW_YORK = 'America/New_York';
export const DEVICE_ZONES = [LONDON, NEW_YORK, 'Pacific/Auckland', 'Asia/Kolkata'];
export const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

export function buildHour(date, time = '09:00', zone = LONDON) {
  return buildTimedTiming(date, time, 60, zone);
}

export function storeEvent({ context, store }, fields, spaceId = getDefaultCalendarSpaceId(context.userId)) {
  return store.transact(addEvent(context, spaceId, { title: 'Class', ...fields }));
}

export async function readOccurrences({ store }, range = FEBRUARY, viewerZone = LONDON) {
  const queries = selectOccurrenceRows(range);
  const [calendars, shortEvents, longRunningEvents, exceptions] = await Promise.all(
    [selectAll(calendarEntity), queries.shortEvents, queries.longRunningEvents, queries.exceptions].map(
      (query) => readRows(store, query),
    ),
  );
  return listOccurrences(
    { calendars, events: [...shortEvents, ...longRunningEvents], exceptions },
    range,
    viewerZone,
  );
}

/** Each occurrence as "MM-DD HH:MM" on the viewer's clock. */
export async function readStarts(account, range, viewerZone) {
  const occurrences = await readOccurrences(account, range, viewerZone);
  return occurrences.map(
    ({ startDate, startMinute }) => `${startDate.slice(5)} ${convertMinuteToTime(startMinute)}`,
  );
}

async function readTarget(account, shownDate, scope, viewerZone) {
  const [occurrence] = await readOccurrences(account, { from: shownDate, to: shownDate }, viewerZone);
  return {
    series: await readSeries(account.store, occurrence.event),
    date: occurrence.occurrenceDate,
    scope,
  };
}

export async function editShownOn(account, shownDate, scope, changes, spaceId) {
  const target = await readTarget(account, shownDate, scope);
  await account.store.transact(editOccurrences(account.context, target, changes, spaceId));
}

export async function deleteShownOn(account, shownDate, scope, viewerZone) {
  const target = await readTarget(account, shownDate, scope, viewerZone);
  await account.store.transact(deleteOccurrences(account.context, target));
}
