import { describe, expect, test } from 'vitest';
import { LONDON, readStarts } from '../../../../test/support/calendar-records.ts';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import {
  addStampedEvents,
  convertToSavedEventDraft,
  createDraftFromSaved,
  getDefaultCalendarSpaceId,
  mergeDraftEdits,
  saveAsReusable,
  savedEventEntity,
  toggleStamp,
  validateSavedEventDraft,
} from './index.ts';

const DEFAULT_SPACE_ID = getDefaultCalendarSpaceId('user-a');

function buildDraft(savedFields, date = '2027-02-05', time = '18:00') {
  const saved = { ...savedEventEntity.defaults, title: 'Gym', durationMin: 60, ...savedFields };
  return createDraftFromSaved(saved, {
    date,
    time,
    timeZone: LONDON,
    calendars: [],
    defaultSpaceId: DEFAULT_SPACE_ID,
  });
}

describe('an event from a saved event', () => {
  test.each([
    [60, { endDate: '2027-02-05', endTime: '19:00' }],
    [720, { endDate: '2027-02-06', endTime: '06:00' }],
  ])('ends %i minutes after the chosen start', (durationMin, expected) => {
    expect(buildDraft({ durationMin })).toMatchObject(expected);
  });

  test('covers the saved number of whole days', () => {
    expect(buildDraft({ isAllDay: true, durationMin: 2880 })).toMatchObject({
      isAllDay: true,
      endDate: '2027-02-06',
    });
  });

  test('goes to the default calendar when its own is gone', () => {
    expect(buildDraft({ calendarSpaceId: 'user-b~calendar~gone' }).calendarSpaceId).toBe(DEFAULT_SPACE_ID);
  });

  test('keeps the start and notes that the user had entered', () => {
    const proposed = buildDraft({ title: '' });
    const edited = buildDraft({ title: '', notes: 'Bring a towel' }, '2027-02-08', '07:00');
    expect(mergeDraftEdits(proposed, edited, buildDraft({ durationMin: 90 }))).toEqual(
      buildDraft({ durationMin: 90, notes: 'Bring a towel' }, '2027-02-08', '07:00'),
    );
  });
});

test('saving the same event as reusable twice updates one saved event', async () => {
  const { context, transact, readAll } = await createMemoryAccount();
  await transact(saveAsReusable(context, buildDraft(), []));
  await transact(
    saveAsReusable(context, buildDraft({ title: 'gym', place: 'Hall' }), readAll(savedEventEntity)),
  );
  expect(readAll(savedEventEntity)).toMatchObject([{ place: 'Hall', startTime: '18:00', durationMin: 60 }]);
});

test.each([
  [{ hours: null, minutes: 90 }, 90],
  [{ hours: 7, minutes: 30 }, 450],
  [{ isAllDay: true, days: 2 }, 2880],
])('the saved event form reads %o as %i minutes', (length, expected) => {
  expect(
    validateSavedEventDraft({ ...convertToSavedEventDraft(), title: 'Shift', ...length }).values.durationMin,
  ).toBe(expected);
});

describe('stamping', () => {
  test('adds one event a day, without the saved repeat', async () => {
    const account = await createMemoryAccount();
    const stamps = ['2027-02-01', '2027-02-02']
      .map((date) => buildDraft({ repeat: 'FREQ=DAILY' }, date))
      .reduce(toggleStamp, []);
    await account.transact(addStampedEvents(account.context, stamps));
    expect(await readStarts(account)).toEqual(['02-01 18:00', '02-02 18:00']);
  });

  test('the same day again removes the stamp', () => {
    expect([buildDraft(), buildDraft()].reduce(toggleStamp, [])).toEqual([]);
  });
});
