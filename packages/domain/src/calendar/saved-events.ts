import { createRecord, editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { normalizeText, pickChangedFields } from '../common/index.ts';
import { savedEventEntity, type Calendar, type SavedEvent, type SavedEventFields } from './entities.ts';
import { convertDraftToFields, convertFieldsToDraft, moveDraftEnd, type EventDraft } from './event-draft.ts';
import { buildAllDayTiming, buildTimedTiming, getDurationMin } from './timing.ts';
import { MINUTES_PER_DAY, type WallTime } from './wall-time.ts';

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

interface TargetCalendars {
  /** Used when the saved event's own calendar is not among `calendars`. */
  readonly defaultSpaceId: string;
  readonly calendars: readonly Calendar[];
}

export function findSavedSpaceId(
  { calendarSpaceId }: SavedEventFields,
  { calendars, defaultSpaceId }: TargetCalendars,
): string {
  return calendars.find(({ spaceId }) => spaceId === calendarSpaceId)?.spaceId ?? defaultSpaceId;
}

/** An event that runs from the chosen start for the saved duration. */
export function createDraftFromSaved(
  saved: SavedEventFields,
  { date, time, timeZone, ...targets }: WallTime & TargetCalendars & { timeZone: string },
): EventDraft {
  const timing = saved.isAllDay
    ? buildAllDayTiming(date, countSavedDays(saved))
    : buildTimedTiming(date, time, saved.durationMin, timeZone);
  return convertFieldsToDraft({ ...saved, timing }, findSavedSpaceId(saved, targets), timeZone);
}

/** `next` with what the user changed from `proposed` to `edited`, except that it keeps its own length. */
export function mergeDraftEdits(proposed: EventDraft, edited: EventDraft, next: EventDraft): EventDraft {
  const { isAllDay, endDate, endTime, ...edits } = pickChangedFields(proposed, edited);
  const merged = { ...next, ...edits, title: edits.title || next.title };
  return { ...merged, ...moveDraftEnd(merged, { date: next.startDate, time: next.startTime }) };
}
