import {
  eventEntity,
  eventExceptionEntity,
  type CalendarEvent,
  type StoredSeries,
} from '@all-one/domain/calendar';
import { selectAll, type DataStore } from '@all-one/sync';
import { groupInSlices, mapInSlices, readRowsInSlices } from '../time-slices.ts';

export function getUid({ uid, id }: CalendarEvent): string {
  return uid ?? `${id}@all-one`;
}

/** Of one calendar, or without `spaceId` of all that the user can see. */
export async function readAllSeries(store: DataStore, spaceId?: string): Promise<StoredSeries[]> {
  const events = await readRowsInSlices(store, selectAll(eventEntity, spaceId));
  const exceptions = await readRowsInSlices(store, selectAll(eventExceptionEntity, spaceId));
  const exceptionsByEvent = await groupInSlices(
    exceptions,
    (exception) => `${exception.spaceId}/${exception.parentId}`,
  );
  return mapInSlices(events, (event) => ({
    event,
    exceptions: exceptionsByEvent.get(`${event.spaceId}/${event.id}`) ?? [],
  }));
}
