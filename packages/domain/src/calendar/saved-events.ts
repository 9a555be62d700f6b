import { createRecord, editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { normalizeText } from '../common/index.ts';
import { savedEventEntity, type Calendar, type SavedEvent, type SavedEventFields } from './entities.ts';
import { convertDraftToFields, convertFieldsToDraft, type EventDraft } from './event-draft.ts';
import { createSeries, pickChangedFields } from './series-records.ts';
import { buildAllDayTiming, buildTimedTiming, getDurationMin } from './timing.ts';
import { MINUTES_PER_DAY } from './wall-time.ts';

/** The length of an all-day saved event. */
export function countSavedDays({ durationMin }: Pick<SavedEventFields, 'durationMin'>): number {
  return Math.max(1, Math.ceil(durationMin / MINUTES_PER_DAY));
}

/** Updates the saved event with the same title, start time and length, if `savedEvents` has one. */
export function saveAsReusable(
  context: CommandContext,
  draft: EventDraft,
  savedEvents: readonly SavedEvent[],
): Operation[] {
  const { timing, ...textFields } = convertDraftToFields(draft);
  const fields: SavedEventFields = {
    ...textFields,
    durationMin: getDurationMin(timing),
    isAllDay: draft.isAllDay,
    startTime: timing.time?.start ?? null,
    calendarSpaceId: draft.calendarSpaceId,
  };
  const existing = savedEvents.find(
    ({ title, startTime, durationMin }) =>
      normalizeText(title) === normalizeText(fields.title) &&
      startTime === fields.startTime &&
      durationMin === fields.durationMin,
  );
  return [
    existing
      ? editRecord(savedEventEntity, existing, pickChangedFields<SavedEventFields>(existing, fields))
      : createRecord(context, savedEventEntity, fields),
  ];
}

export interface SavedEventPlacement {
  readonly date: string;
  readonly time: string;
  readonly timeZone: string;
  /** Used when the saved event's own calendar is not among `calendars`. */
  readonly defaultSpaceId: string;
  readonly calendars: readonly Calendar[];
}

/** An event that runs from the chosen start for the saved duration. */
export function createDraftFromSaved(
  saved: SavedEventFields,
  { date, time, timeZone, defaultSpaceId, calendars }: SavedEventPlacement,
): EventDraft {
  const timing = saved.isAllDay
    ? buildAllDayTiming(date, countSavedDays(saved))
    : buildTimedTiming(date, time, saved.durationMin, timeZone);
  const calendar = calendars.find(({ spaceId }) => spaceId === saved.calendarSpaceId);
  return convertFieldsToDraft({ ...saved, timing }, calendar?.spaceId ?? defaultSpaceId, timeZone);
}

/** Adds `stamp` without its repeat, or removes the one with its title that `stamps` has on its date. */
export function toggleStamp(stamps: readonly EventDraft[], stamp: EventDraft): EventDraft[] {
  const otherStamps = stamps.filter(
    ({ title, startDate }) => title !== stamp.title || startDate !== stamp.startDate,
  );
  return otherStamps.length < stamps.length ? otherStamps : [...stamps, { ...stamp, repeat: null }];
}

export function addStampedEvents(context: CommandContext, stamps: readonly EventDraft[]): Operation[] {
  return stamps.flatMap((stamp) =>
    createSeries(context, stamp.calendarSpaceId, { event: convertDraftToFields(stamp), exceptions: [] }),
  );
}
