import { expect, test } from 'vitest';
import { buildAllDaySpan, compareItems, layOutBars } from '../calendar/index.ts';
import { buildBillItems, buildDeadlineItems, listAvailableLayers } from './index.ts';

const DATE = '2027-01-13';
const buildDeadline = (time) =>
  buildDeadlineItems([{ id: 'essay', title: 'Essay', deadline: { date: DATE, time } }])[0];

test('a hidden module has no layer', () => {
  expect(listAvailableLayers(['calendar', 'money'])).toEqual(['bills']);
});

test('a deadline with a time is drawn at that time', () => {
  expect(buildDeadline('17:30')).toMatchObject({ isAllDay: false, startMinute: 17 * 60 + 30 });
});

test('the bills layer leaves out income and ordinary spending', () => {
  const entries = [
    { note: 'Rent', kind: 'spending', billId: 'rent' },
    { note: 'Salary', kind: 'income', billId: 'salary' },
    { note: 'Lunch', kind: 'spending', billId: null },
  ];
  expect(buildBillItems(entries, String)).toMatchObject([{ title: 'Rent' }]);
});

test('a layer item never takes the last lane from an event', () => {
  const event = { ...buildAllDaySpan(DATE), isAllDay: false, startMinute: 600, key: 'dentist' };
  const items = [buildDeadline(null), event].sort(compareItems);
  expect(layOutBars(items, { from: DATE, to: DATE }, 1).bars).toMatchObject([{ item: event }]);
});
