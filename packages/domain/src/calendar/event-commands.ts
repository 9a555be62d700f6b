import { deleteRecord, editRecord, type CommandContext, type InputOf, type Operation } from '@all-one/sync';
import { dequal } from 'dequal/lite';
import { pickChangedFields, setLastUsed } from '../common/index.ts';
import { canRuleFollow } from '../recurrence/index.ts';
import { getCalendarRef } from './calendars.ts';
import { calendarEntity, eventEntity } from './entities.ts';
import type { OccurrenceRef } from './occurrences.ts';
import {
  alignSeriesStart,
  changeSeries,
  findOccurrenceFields,
  isRuleDate,
  takeSeriesBefore,
  takeSeriesFrom,
  type EventChanges,
} from './series.ts';
import {
  createSeries,
  deriveSplitId,
  setException,
  updateSeries,
  type StoredSeries,
} from './series-records.ts';
import { moveTimingToDate } from './timing.ts';

/** Which occurrences of a series an edit or a delete applies to. */
export type SeriesScope = 'single' | 'following' | 'all';

export interface OccurrenceTarget {
  readonly series: StoredSeries;
  /** The `occurrenceDate` of the occurrence that the user acted on. */
  readonly date: string;
  readonly scope: SeriesScope;
}

/** Adds an event to the calendar of `spaceId`, and makes that the one used last. */
export function addEvent(
  context: CommandContext,
  spaceId: string,
  fields: InputOf<typeof eventEntity>,
): Operation[] {
  return [
    ...createSeries(context, spaceId, { event: alignSeriesStart(fields), exceptions: [] }),
    ...setLastUsed(context, calendarEntity, getCalendarRef(spaceId)),
  ];
}

function getEffectiveScope({ series: { event }, date, scope }: OccurrenceTarget): SeriesScope {
  const coversSeries = event.repeat === null || (scope === 'following' && date <= event.timing.startDate);
  return coversSeries ? 'all' : scope;
}

export function deleteOccurrences(context: CommandContext, target: OccurrenceTarget): Operation[] {
  const { series, date } = target;
  switch (getEffectiveScope(target)) {
    case 'single':
      return setException(context, series.event, { date, isCancelled: true });
    case 'following':
      return updateSeries(context, series, takeSeriesBefore(series, date));
    case 'all':
      return [deleteRecord(eventEntity, series.event)];
  }
}

type EditCommand = (
  context: CommandContext,
  target: OccurrenceTarget,
  changes: EventChanges,
  spaceId: string,
) => Operation[];

const editSingle: EditCommand = (context, { series, date }, changes, spaceId) => {
  if (spaceId === series.event.spaceId) {
    // An occurrence that is moved back to its usual time follows the series again.
    const hasUsualTiming =
      dequal(changes.timing, moveTimingToDate(series.event.timing, date)) && isRuleDate(series.event, date);
    return setException(context, series.event, { ...changes, date, ...(hasUsualTiming && { timing: null }) });
  }
  const event = { ...findOccurrenceFields(series, date), ...changes };
  return [
    ...createSeries(context, spaceId, { event, exceptions: [] }),
    ...setException(context, series.event, { date, isCancelled: true }),
  ];
};

const editFollowing: EditCommand = (context, { series, date }, changes, spaceId) => {
  const following = takeSeriesFrom(series, date);
  const next = changeSeries(following, date, changes);
  const id = deriveSplitId(context, series.event, date);
  return [
    ...createSeries(context, spaceId, next, id),
    // The create changes nothing if another device made the same split first.
    editRecord(eventEntity, { spaceId, id }, pickChangedFields(following.event, next.event)),
    ...updateSeries(context, series, takeSeriesBefore(series, date)),
  ];
};

const editAll: EditCommand = (context, target, changes, spaceId) => {
  const { series, date } = target;
  const { event } = series;
  const next = changeSeries(series, date, changes);
  // A series from February cannot start on the 31st, so its earlier occurrences stay as they are.
  const movedDate = changes.repeat === undefined ? changes.timing?.startDate : undefined;
  const hasNewStart = next.event.timing.startDate !== event.timing.startDate;
  if (
    event.repeat &&
    movedDate &&
    hasNewStart &&
    date > event.timing.startDate &&
    !isRuleDate(next.event, movedDate)
  ) {
    return editFollowing(context, target, changes, spaceId);
  }
  if (spaceId === event.spaceId) return updateSeries(context, series, next);
  return [
    ...createSeries(context, spaceId, next, event.id),
    deleteRecord(eventEntity, event, { purge: true }),
  ];
};

const EDIT_COMMANDS: Readonly<Record<SeriesScope, EditCommand>> = {
  single: editSingle,
  following: editFollowing,
  all: editAll,
};

/** A `spaceId` other than the event's own moves the occurrences to that calendar. */
export function editOccurrences(
  context: CommandContext,
  target: OccurrenceTarget,
  changes: EventChanges,
  spaceId = target.series.event.spaceId,
): Operation[] {
  return EDIT_COMMANDS[getEffectiveScope(target)](context, target, changes, spaceId);
}

/** The scopes that `changes`, or a delete, can apply to. One occurrence has no repeat of its own to change. */
export function listScopes(
  { event, occurrenceDate }: OccurrenceRef,
  changes: EventChanges = {},
): SeriesScope[] {
  if (event.repeat === null) return ['all'];
  if (changes.repeat !== undefined) return ['following', 'all'];
  const move = { fromDate: occurrenceDate, toDate: changes.timing?.startDate ?? occurrenceDate };
  return canRuleFollow(event.repeat, move) ? ['single', 'following', 'all'] : ['single'];
}
