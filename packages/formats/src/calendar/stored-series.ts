import {
  eventEntity,
  eventExceptionEntity,
  type CalendarEvent,
  type StoredSeries,
} from '@all-one/domain/calendar';
import { groupBy, readRows, selectAll, type DataStore } from '@all-one/sync';

export function getUid({ uid, id }: CalendarEvent): string {
  return uid ?? `${id}@all-one`;
}

/** Of one calendar, or without `spaceId` of all that the user can see. */
export async function readAllSeries(store: DataStore, spaceId?: string): Promise<StoredSeries[]> {
  const events = await readRows(store, selectAll(eventEntity, spaceId));
  const exceptions = await readRows(store, selectAll(eventExceptionEntity, spaceId));
  const exceptionsByEvent = groupBy(exceptions, (exception) => `${exception.spaceId}/${exception.parentId}`);
  return events.map((event) => ({
    event,
    exceptions: exceptionsByEvent.get(`${event.spaceId}/${event.id}`) ?? [],
  }));
}
