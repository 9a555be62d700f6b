import { expect, test } from 'vitest';
import {
  createEventDraft,
  findRepeatEndIssue,
  getToggledEndDate,
  moveDraftEnd,
  validateEventDraft,
} from './index.ts';

const NOW = { date: '2027-01-13', time: '10:20', timeZone: 'Europe/London' };
const DRAFT = createEventDraft('user-a~calendar~default', NOW, { title: 'Dentist' });

test.each([
  ['10:20', { startTime: '11:00', endDate: '2027-01-13', endTime: '12:00' }],
  ['23:40', { startTime: '23:00', endDate: '2027-01-14', endTime: '00:00' }],
])('a new event at %s proposes an hour that starts today', (time, expected) => {
  expect(createEventDraft('space', { ...NOW, time })).toMatchObject({ startDate: NOW.date, ...expected });
});

test.each([
  ['endTime', '10:59'],
  ['endDate', '2027-01-12'],
])('an %s before the start is refused at that field', (field, value) => {
  expect(validateEventDraft({ ...DRAFT, [field]: value }).issues).toEqual([
    { field, message: 'The end must be at or after the start' },
  ]);
});

test('an end equal to the start is valid', () => {
  expect(validateEventDraft({ ...DRAFT, endTime: DRAFT.startTime }).issues).toBeUndefined();
});

test('an all-day event ignores its hidden times', () => {
  expect(validateEventDraft({ ...DRAFT, isAllDay: true, endTime: '08:00' }).issues).toBeUndefined();
});

test('a repeat that ends before the start is refused', () => {
  expect(findRepeatEndIssue({ ...DRAFT, repeat: 'FREQ=DAILY;UNTIL=20270112' })).toMatchObject({
    field: 'repeat',
  });
});

test('moving the start time keeps the length past midnight', () => {
  expect(moveDraftEnd({ ...DRAFT, startTime: '23:30' }, { time: '11:00' })).toEqual({
    endDate: '2027-01-14',
    endTime: '00:30',
  });
});

test('moving the start date keeps the length', () => {
  expect(moveDraftEnd({ ...DRAFT, startDate: '2027-02-01' }, { date: NOW.date })).toEqual({
    endDate: '2027-02-01',
    endTime: '12:00',
  });
});

test('an event until midnight becomes one whole day, not two', () => {
  expect(getToggledEndDate({ ...DRAFT, isAllDay: true, endDate: '2027-01-14', endTime: '00:00' })).toBe(
    NOW.date,
  );
});
