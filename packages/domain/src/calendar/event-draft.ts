import { validateWith, type FieldIssue, type ValidationResult } from '@all-one/sync';
import { type } from 'arktype';
import { addDays, dateType, noteType, spaceIdType, timeType, type LocalTime } from '../common/index.ts';
import { getRuleEndDate, repeatRuleType } from '../recurrence/index.ts';
import { leadFieldsType } from '../reminders/entities.ts';
import { eventTitleType, placeType } from './entities.ts';
import type { EventChanges } from './series.ts';
import { buildTimedTiming, END_BEFORE_START_MESSAGE, timeZoneType } from './timing.ts';
import { convertMinuteToTime, convertToWallMs, convertToWallTime, type WallTime } from './wall-time.ts';

export const DEFAULT_TIMES = { start: '09:00', end: '10:00' };
const DEFAULT_DURATION_MIN = 60;

export const eventDraftType = type({
  title: eventTitleType,
  calendarSpaceId: spaceIdType,
  isAllDay: 'boolean',
  startDate: dateType,
  startTime: timeType,
  endDate: dateType,
  endTime: timeType,
  timeZone: timeZoneType.or('null'),
  repeat: repeatRuleType.or('null'),
  place: placeType,
  notes: noteType,
  /** Null until the user chooses one. It is stored apart from the event, in their private space. */
  'reminderLead?': leadFieldsType.or('null'),
});

/** The fields of the event form. It keeps its times while `isAllDay` hides them. */
export type EventDraft = typeof eventDraftType.infer;
type DraftEnd = Pick<EventDraft, 'endDate' | 'endTime'>;

function findDraftIssue({ isAllDay, startDate, startTime, endDate, endTime }: EventDraft): FieldIssue | null {
  if (endDate < startDate) return { field: 'endDate', message: END_BEFORE_START_MESSAGE };
  const isTimeReversed = !isAllDay && endDate === startDate && endTime < startTime;
  return isTimeReversed ? { field: 'endTime', message: END_BEFORE_START_MESSAGE } : null;
}

export function validateEventDraft(input: object): ValidationResult<EventDraft> {
  const result = validateWith(eventDraftType, input);
  const issue = result.issues ? null : findDraftIssue(result.values);
  return issue ? { issues: [issue] } : result;
}

/** For a new series. An occurrence of an existing one may be moved past the series' end. */
export function findRepeatEndIssue({ repeat, startDate }: EventDraft): FieldIssue | null {
  const endDate = repeat && getRuleEndDate(repeat);
  return endDate && endDate < startDate
    ? { field: 'repeat', message: 'The repeat ends before the event starts' }
    : null;
}

export function convertDraftToFields(draft: EventDraft): Required<EventChanges> {
  const { title, startDate, endDate, repeat, place, notes } = draft;
  const time = draft.isAllDay ? null : { start: draft.startTime, end: draft.endTime, zone: draft.timeZone };
  return { title, timing: { startDate, endDate, time }, repeat, place, notes };
}

export function convertFieldsToDraft(
  { title, timing, repeat, place, notes }: Required<EventChanges>,
  calendarSpaceId: string,
  viewerZone: string,
): EventDraft {
  const { start, end, zone } = timing.time ?? { ...DEFAULT_TIMES, zone: viewerZone };
  return {
    title,
    calendarSpaceId,
    isAllDay: timing.time === null,
    startDate: timing.startDate,
    startTime: start,
    endDate: timing.endDate,
    endTime: end,
    timeZone: zone,
    repeat,
    place,
    notes,
  };
}

/** The next full hour today, and the morning on any other date. */
function getDefaultStartTime(date: string, now: LocalTime): string {
  if (date !== now.date) return DEFAULT_TIMES.start;
  return convertMinuteToTime(Math.min(23, Number(now.time.slice(0, 2)) + 1) * 60);
}

export function createEventDraft(
  calendarSpaceId: string,
  now: LocalTime,
  {
    date = now.date,
    time = getDefaultStartTime(date, now),
    title = '',
  }: Partial<WallTime & { title: string }> = {},
): EventDraft {
  const timing = buildTimedTiming(date, time, DEFAULT_DURATION_MIN, now.timeZone);
  return convertFieldsToDraft(
    { title, timing, repeat: null, place: '', notes: '' },
    calendarSpaceId,
    now.timeZone,
  );
}

/** The end that keeps the length which `draft` had when it started at `previousStart`. */
export function moveDraftEnd(draft: EventDraft, previousStart: Partial<WallTime>): DraftEnd {
  const { startDate, startTime, endDate, endTime } = draft;
  const previousStartMs = convertToWallMs(previousStart.date ?? startDate, previousStart.time ?? startTime);
  const durationMs = Math.max(0, convertToWallMs(endDate, endTime) - previousStartMs);
  const end = convertToWallTime(convertToWallMs(startDate, startTime) + durationMs);
  return { endDate: end.date, endTime: end.time };
}

/** The end date after `isAllDay` was toggled: an end at midnight does not touch its own date. */
export function getToggledEndDate({ isAllDay, startDate, endDate, endTime }: EventDraft): string {
  if (endTime !== '00:00') return endDate;
  if (!isAllDay) return addDays(endDate, 1);
  return endDate > startDate ? addDays(endDate, -1) : endDate;
}
