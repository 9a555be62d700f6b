import { defineEntity, type FieldsOf, type Row } from '@all-one/sync';
import { type } from 'arktype';
import {
  colorType,
  countDaysBetween,
  createIntegerType,
  createNameType,
  createTextType,
  dateType,
  noteType,
  spaceIdType,
  timeType,
} from '../common/index.ts';
import { repeatRuleType } from '../recurrence/rule-type.ts';
import { eventTimingType, type EventTiming } from './timing.ts';
import { MINUTES_PER_DAY } from './wall-time.ts';

/** An event that ends within this many days of its start is found by its start date. */
export const MAX_SHORT_EVENT_DAYS = 14;
export const MAX_SAVED_EVENT_DAYS = 3660;

export const eventTitleType = createNameType('Enter a title');
export const placeType = createTextType(2000);

export const calendarEntity = defineEntity({
  name: 'calendar',
  shareable: true,
  fields: () => type({ name: createNameType('Enter a name'), color: colorType }),
});

/** Whether the event can show on dates far from its start date. */
export function isLongRunning({ timing, repeat }: { timing: EventTiming; repeat?: string | null }): boolean {
  const { startDate, endDate } = timing;
  return (
    Boolean(repeat) || (startDate !== endDate && countDaysBetween(startDate, endDate) > MAX_SHORT_EVENT_DAYS)
  );
}

/** With `repeat` it is a series, and `timing` is that of its first occurrence. */
export const eventEntity = defineEntity({
  name: 'event',
  parent: calendarEntity,
  fields: () =>
    type({
      title: eventTitleType,
      timing: eventTimingType,
      repeat: repeatRuleType.or('null').default(null),
      place: placeType.default(''),
      notes: noteType.default(''),
      /** The iCalendar UID of an imported event. */
      uid: createTextType(1000).or('null').default(null),
    }),
  indexes: {
    shortStartDate: (event) => (isLongRunning(event) ? null : event.timing.startDate),
    longRunningStartDate: (event) => (isLongRunning(event) ? event.timing.startDate : null),
    uid: ({ uid }) => uid,
  },
});

/**
 * Cancels or changes one occurrence of a series. A null field follows the series. With a `timing`
 * it shows even if the rule does not select `date`, which also stores an iCalendar RDATE.
 */
export const eventExceptionEntity = defineEntity({
  name: 'eventException',
  parent: eventEntity,
  fields: () =>
    type({
      /** The date on which the rule starts the occurrence, in the series' own zone. */
      date: dateType,
      isCancelled: 'boolean = false',
      title: eventTitleType.or('null').default(null),
      timing: eventTimingType.or('null').default(null),
      place: placeType.or('null').default(null),
      notes: noteType.or('null').default(null),
    }),
  indexes: { latestDate: ({ date, timing }) => (timing && timing.endDate > date ? timing.endDate : date) },
});

export const savedEventEntity = defineEntity({
  name: 'savedEvent',
  fields: () =>
    type({
      title: eventTitleType,
      durationMin: createIntegerType(0, MAX_SAVED_EVENT_DAYS * MINUTES_PER_DAY),
      isAllDay: 'boolean = false',
      /** The usual start time. */
      startTime: timeType.or('null').default(null),
      repeat: repeatRuleType.or('null').default(null),
      calendarSpaceId: spaceIdType.or('null').default(null),
      place: placeType.default(''),
      notes: noteType.default(''),
    }),
});

/** One member's own state about a calendar. Its id is the calendar's space id. */
export const calendarPreferenceEntity = defineEntity({
  name: 'calendarPreference',
  fields: () => type({ isHidden: 'boolean = false' }),
});

const CALENDAR_VIEWS = ['month', 'week', 'day', 'agenda'] as const;
export const calendarViewType = type.enumerated(...CALENDAR_VIEWS);

/** One record per user. */
export const calendarSettingsEntity = defineEntity({
  name: 'calendarSettings',
  fields: () => type({ view: calendarViewType.default('month') }),
});

export const calendarEntities = [
  calendarEntity,
  eventEntity,
  eventExceptionEntity,
  savedEventEntity,
  calendarPreferenceEntity,
  calendarSettingsEntity,
];

export type Calendar = Row<typeof calendarEntity>;
export type CalendarEvent = Row<typeof eventEntity>;
export type EventFields = FieldsOf<typeof eventEntity>;
export type EventException = Row<typeof eventExceptionEntity>;
export type ExceptionFields = FieldsOf<typeof eventExceptionEntity>;
export type SavedEvent = Row<typeof savedEventEntity>;
export type SavedEventFields = FieldsOf<typeof savedEventEntity>;
export type CalendarPreference = Row<typeof calendarPreferenceEntity>;
export type CalendarView = typeof calendarViewType.infer;
