import {
  alignSeriesStart,
  buildAllDayTiming,
  buildTimedTiming,
  calendarEntity,
  convertMinuteToTime,
  createSeries,
  ensureCalendar,
  eventEntity,
  getDefaultCalendarSpaceId,
  savedEventEntity,
  type NewSeries,
} from '@all-one/domain/calendar';
import { addDays, getWeekStart } from '@all-one/domain/common';
import { buildRule, PRESET_RULES } from '@all-one/domain/recurrence';
import { buildSpaceId, createRecord, type Operation } from '@all-one/sync';
import type { SampleBuilder, SampleOptions } from './sample-options.ts';

type CalendarId = 'default' | 'work' | 'family';
type Template = readonly [
  calendarId: CalendarId,
  title: string,
  time: string,
  durationMin: number,
  place?: string,
];

const FUTURE_DAY_COUNT = 45;
const EVENTS_PER_DAY = { typical: 0.3, heavy: 5000 / 3650 };
const HEAVY_SERIES_PER_DAY = 500 / 3650;

const ONE_OFF_EVENTS: readonly Template[] = [
  ['default', 'Dentist', '14:30', 45, 'High Street surgery'],
  ['default', 'Haircut', '17:00', 30],
  ['default', 'Cinema', '19:30', 150, 'Picturehouse'],
  ['default', 'Coffee with friends', '11:00', 60, 'Market Square'],
  ['work', 'Client call', '15:00', 60],
  ['work', 'Workshop', '10:00', 150, 'Room 2'],
  ['work', 'Interview', '13:30', 45],
  ['family', 'Dinner out', '19:00', 120],
  ['family', 'Boiler service', '08:00', 120],
  ['family', 'Vet', '16:30', 30],
];

/** Each with its rule. */
const ROUTINES: readonly (readonly [Template, string])[] = [
  [['work', 'Team meeting', '09:30', 60, 'Room 4'], buildRule({ frequency: 'weekly', weekdays: [0] })],
  [['work', 'Review', '14:00', 90], buildRule({ frequency: 'weekly', interval: 2, weekdays: [4] })],
  [['default', 'Spanish class', '18:30', 90, 'Library'], buildRule({ frequency: 'weekly', weekdays: [3] })],
  [['family', 'Swimming', '10:00', 60, 'Leisure centre'], buildRule({ frequency: 'weekly', weekdays: [5] })],
  [
    ['default', 'Book club', '19:30', 120],
    buildRule({ frequency: 'monthly', weekdays: [1], weekdayOrdinal: 2 }),
  ],
];

const ANNIVERSARY_TITLES = ["Mum's birthday", 'Anniversary', 'Car insurance renews', "Grandad's birthday"];

function getSpaceId({ context }: SampleOptions, calendarId: CalendarId): string {
  return buildSpaceId(context.userId, calendarEntity.name, calendarId);
}

function buildEvent(options: SampleOptions, calendarId: CalendarId, event: NewSeries['event']): Operation[] {
  const series = { event: alignSeriesStart(event), exceptions: [] };
  return createSeries(options.context, getSpaceId(options, calendarId), series).filter(
    ({ entity }) => entity === eventEntity.name,
  );
}

function buildFromTemplate(
  options: SampleOptions,
  [calendarId, title, time, durationMin, place]: Template,
  date: string,
  repeat?: string,
): Operation[] {
  const timing = buildTimedTiming(date, time, durationMin, options.timeZone);
  return buildEvent(options, calendarId, { title, timing, place, repeat });
}

function buildCalendars({ context }: SampleOptions): Operation[] {
  return [
    ...ensureCalendar(context, getDefaultCalendarSpaceId(context.userId)),
    createRecord(context, calendarEntity, { name: 'Work', color: 'orange' }, { id: 'work' }),
    createRecord(context, calendarEntity, { name: 'Family', color: 'green' }, { id: 'family' }),
  ];
}

function buildSavedEvents(options: SampleOptions): Operation[] {
  const calendarSpaceId = getSpaceId(options, 'work');
  return [
    { title: 'Gym', durationMin: 60, startTime: '18:00' },
    { title: 'Early shift', durationMin: 480, startTime: '06:00', calendarSpaceId },
    { title: 'Late shift', durationMin: 480, startTime: '14:00', calendarSpaceId },
  ].map((fields) => createRecord(options.context, savedEventEntity, fields));
}

/** `count` dates in order, from the start of the history into the coming weeks. */
function pickDates({ today, dayCount, random }: SampleOptions, count: number): string[] {
  return Array.from({ length: Math.round(count) }, () =>
    addDays(today, random.pickInteger(-dayCount, FUTURE_DAY_COUNT)),
  ).sort();
}

function buildCurrentEvents(options: SampleOptions): Operation[] {
  const { today, dayCount } = options;
  return [
    ...ROUTINES.flatMap(([template, rule]) =>
      buildFromTemplate(options, template, addDays(today, -dayCount), rule),
    ),
    ...ANNIVERSARY_TITLES.flatMap((title, index) =>
      buildEvent(options, 'family', {
        title,
        timing: buildAllDayTiming(addDays(today, 2 + index * 37)),
        repeat: PRESET_RULES.yearly,
      }),
    ),
    ...buildFromTemplate(options, ['work', 'Planning', '11:30', 90, 'Room 2'], today),
    ...buildFromTemplate(options, ['default', 'Lunch in town', '12:30', 60, 'Market Square'], today),
    ...buildEvent(options, 'family', {
      title: 'Weekend by the sea',
      timing: buildAllDayTiming(addDays(getWeekStart(today), 11), 4),
    }),
  ];
}

/** Anniversaries, monthly meetings, terms of a weekly class, and a few weekly routines without an end. */
function buildRandomSeries(options: SampleOptions, date: string): Operation[] {
  const { random } = options;
  const percentile = random.pickInteger(1, 100);
  if (percentile <= 40) {
    const title = random.pickItem(ANNIVERSARY_TITLES);
    return buildEvent(options, 'family', {
      title,
      timing: buildAllDayTiming(date),
      repeat: PRESET_RULES.yearly,
    });
  }
  const weeklyRule = buildRule({ frequency: 'weekly', count: percentile <= 94 ? 12 : null });
  const [calendarId, title, , durationMin, place] = random.pickItem(ROUTINES)[0];
  const time = convertMinuteToTime(random.pickInteger(14, 41) * 30);
  return buildFromTemplate(
    options,
    [calendarId, title, time, durationMin, place],
    date,
    percentile <= 55 ? PRESET_RULES.monthly : weeklyRule,
  );
}

export const buildCalendarSample: SampleBuilder = (options) => {
  const { dayCount, density, random } = options;
  const seriesCount = density === 'heavy' ? dayCount * HEAVY_SERIES_PER_DAY : 0;
  return [
    ...buildCalendars(options),
    ...buildSavedEvents(options),
    ...pickDates(options, dayCount * EVENTS_PER_DAY[density]).flatMap((date) =>
      buildFromTemplate(options, random.pickItem(ONE_OFF_EVENTS), date),
    ),
    ...pickDates(options, seriesCount).flatMap((date) => buildRandomSeries(options, date)),
    ...buildCurrentEvents(options),
  ];
};
