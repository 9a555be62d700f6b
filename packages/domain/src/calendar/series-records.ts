import {
  createRecord,
  deleteRecord,
  editRecord,
  readRows,
  selectById,
  selectChildren,
  upsertRecord,
  type CommandContext,
  type DataStore,
  type InputOf,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { pickChangedFields } from '../common/index.ts';
import { ensureCalendar, getCalendarRef } from './calendars.ts';
import {
  eventEntity,
  eventExceptionEntity,
  isLongRunning,
  type CalendarEvent,
  type EventException,
  type ExceptionFields,
} from './entities.ts';
import type { Series } from './series.ts';

export type StoredSeries = Series<CalendarEvent, EventException>;
export type NewSeries = Series<InputOf<typeof eventEntity>, InputOf<typeof eventExceptionEntity>>;

/** Null if the event does not exist. */
export async function readSeries(store: DataStore, ref: RecordRef): Promise<StoredSeries | null> {
  const [[event], exceptions] = await Promise.all([
    readRows(store, selectById(eventEntity, ref)),
    readRows(store, selectChildren(eventExceptionEntity, ref)),
  ]);
  return event ? { event, exceptions } : null;
}

/** Its id derives from its date, so two devices' changes to one occurrence merge field by field. */
export function setException(
  context: CommandContext,
  event: RecordRef,
  {
    date,
    isCancelled,
    title,
    timing,
    place,
    notes,
  }: Pick<ExceptionFields, 'date'> & Partial<ExceptionFields>,
): Operation[] {
  const fields = { date, isCancelled, title, timing, place, notes };
  return upsertRecord(context, eventExceptionEntity, fields, { parent: event, id: `${date}~${event.id}` });
}

/** Every view loads the long-running events. The prefix keeps them together, apart from the pages of history. */
function generateEventId(context: CommandContext, event: NewSeries['event']): string {
  return `${isLongRunning(event) ? 'long-' : ''}${context.generateId()}`;
}

/** Each split lengthens the id, which must leave room for an exception's date. */
const MAX_SPLIT_ID_LENGTH = 180;

/** The id of the series that continues `event` from `date`, which is the same on every device. */
export function deriveSplitId(context: CommandContext, event: CalendarEvent, date: string): string {
  const id = `${event.id}~${date}`;
  return id.length <= MAX_SPLIT_ID_LENGTH ? id : generateEventId(context, event);
}

export function createSeries(
  context: CommandContext,
  spaceId: string,
  { event, exceptions }: NewSeries,
  id = generateEventId(context, event),
): Operation[] {
  const parent = getCalendarRef(spaceId);
  const { title, timing, repeat, place, notes, uid } = event;
  const creation = createRecord(
    context,
    eventEntity,
    { title, timing, repeat, place, notes, uid },
    { parent, id },
  );
  return [
    ...ensureCalendar(context, spaceId),
    creation,
    ...exceptions.flatMap((exception) => setException(context, creation, exception)),
  ];
}

/** Writes only what differs between `stored` and `next`. */
export function updateSeries(context: CommandContext, stored: StoredSeries, next: Series): Operation[] {
  const storedByDate = new Map<string, ExceptionFields>(stored.exceptions.map((row) => [row.date, row]));
  const nextDates = new Set(next.exceptions.map(({ date }) => date));

  function writeException(exception: ExceptionFields): Operation[] {
    const storedException = storedByDate.get(exception.date);
    if (storedException === exception) return [];
    const changes = storedException ? pickChangedFields(storedException, exception) : exception;
    return setException(context, stored.event, { ...changes, date: exception.date });
  }

  return [
    editRecord(eventEntity, stored.event, pickChangedFields<Series['event']>(stored.event, next.event)),
    ...stored.exceptions
      .filter(({ date }) => !nextDates.has(date))
      .map((row) => deleteRecord(eventExceptionEntity, row)),
    ...next.exceptions.flatMap(writeException),
  ];
}
