import {
  buildSpaceId,
  createRecord,
  getSpaceRoot,
  upsertRecord,
  type CommandContext,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { COLOR_NAMES, type ColorName } from '../common/index.ts';
import {
  calendarEntity,
  calendarPreferenceEntity,
  calendarSettingsEntity,
  type Calendar,
  type CalendarPreference,
  type CalendarView,
} from './entities.ts';

const DEFAULT_CALENDAR_ID = 'default';
const DEFAULT_CALENDAR_FIELDS = { name: 'Personal', color: 'blue' } as const;

export function getDefaultCalendarSpaceId(userId: string): string {
  return buildSpaceId(userId, calendarEntity.name, DEFAULT_CALENDAR_ID);
}

export function getCalendarRef(spaceId: string): RecordRef {
  const root = getSpaceRoot(spaceId);
  if (!root) throw new Error('spaceId names a private space, not a calendar');
  return root;
}

/** The first event creates the default calendar. Its id is fixed, so two offline devices make the same one. */
export function ensureCalendar(context: CommandContext, spaceId: string): Operation[] {
  if (spaceId !== getDefaultCalendarSpaceId(context.userId)) return [];
  return [createRecord(context, calendarEntity, DEFAULT_CALENDAR_FIELDS, { id: DEFAULT_CALENDAR_ID })];
}

/** Where an event can go. A user who owns no calendar is also offered the default one, not yet created. */
export function listTargetCalendars(calendars: readonly Calendar[], userId: string): readonly Calendar[] {
  if (calendars.some(({ ownerId }) => ownerId === userId)) return calendars;
  const defaultCalendar = {
    ...DEFAULT_CALENDAR_FIELDS,
    id: DEFAULT_CALENDAR_ID,
    spaceId: getDefaultCalendarSpaceId(userId),
    parentId: null,
    ownerId: userId,
    addedBy: userId,
  };
  return [defaultCalendar, ...calendars];
}

export function pickUnusedColor(calendars: readonly Calendar[]): ColorName {
  return COLOR_NAMES.find((color) => calendars.every((calendar) => calendar.color !== color)) ?? 'gray';
}

export function isCalendarHidden(preferences: readonly CalendarPreference[], spaceId: string): boolean {
  return preferences.some(({ id, isHidden }) => id === spaceId && isHidden);
}

/** Applies to this user alone. */
export function setCalendarHidden(
  context: CommandContext,
  { spaceId }: Pick<RecordRef, 'spaceId'>,
  isHidden: boolean,
): Operation[] {
  return upsertRecord(context, calendarPreferenceEntity, { isHidden }, { id: spaceId });
}

export function setCalendarView(context: CommandContext, view: CalendarView): Operation[] {
  return upsertRecord(context, calendarSettingsEntity, { view }, { id: calendarSettingsEntity.name });
}
