import { expect, test } from 'vitest';
import { parseDatedLine } from '../date-phrases/index.ts';
import { detectLineKinds, interpretLine } from './interpret-line.ts';

// A Wednesday.
const now = { date: '2027-01-13', time: '10:00' };
const options = {
  today: now.date,
  currency: 'GBP',
  currencySymbol: '£',
  separators: { decimal: '.', group: ',' },
  parseDates: (text, extra) => parseDatedLine(text, { now, ...extra }),
};

test.each([
  ['12.50 lunch', { kind: 'money', amount: { minorUnits: 1250 }, note: 'Lunch', date: '2027-01-13' }],
  ['lunch 12,50', { kind: 'money', amount: { minorUnits: 1250 }, note: 'Lunch' }],
  ['taxi £9 yesterday', { kind: 'money', amount: { minorUnits: 900 }, note: 'Taxi', date: '2027-01-12' }],
  [
    'spent 4 on coffee on monday',
    { kind: 'money', amount: { minorUnits: 400 }, note: 'Coffee', date: '2027-01-11' },
  ],
  ['2 coffees 7.20', { kind: 'money', amount: { minorUnits: 720 }, note: '2 coffees' }],
  ['lunch 12', { kind: 'money', amount: { minorUnits: 1200 } }],
  ['€15 museum', { kind: 'money', amount: null, note: '€15 museum' }],
  ['12.50 lunch mon', { kind: 'money', note: 'Lunch', date: '2027-01-11' }],
  ['12.50 lunch 5 jan', { kind: 'money', note: 'Lunch', date: '2027-01-05' }],
  ['30 min run', { kind: 'plan', title: '30 min run' }],
  ['dentist 9.30 friday', { kind: 'calendar', title: 'Dentist', date: '2027-01-15', time: '09:30' }],
  ['meeting at 10.30', { kind: 'calendar', title: 'Meeting', time: '10:30' }],
  ['12 lunch', { kind: 'money', amount: { minorUnits: 1200 } }],
  ['dentist tue 3pm', { kind: 'calendar', title: 'Dentist', date: '2027-01-19', time: '15:00' }],
  ['3 pm standup', { kind: 'calendar', title: 'Standup', time: '15:00' }],
  ['dinner with the team friday', { kind: 'calendar', title: 'Dinner with the team', date: '2027-01-15' }],
  ['watch the match friday 8pm', { kind: 'calendar', title: 'Watch the match' }],
  ['essay due friday', { kind: 'plan', title: 'Essay', date: '2027-01-15', time: null }],
  ['call the bank tomorrow 9am', { kind: 'plan', title: 'Call the bank', time: '09:00' }],
  ['buy a gift friday', { kind: 'plan', title: 'Buy a gift', date: '2027-01-15' }],
  ['3 chapters left to read', { kind: 'plan', title: '3 chapters left to read', date: null }],
  ['paint room 3', { kind: 'plan', title: 'Paint room 3' }],
  ['buy milk, eggs', { kind: 'shopping', items: [{ name: 'Milk' }, { name: 'Eggs' }] }],
  ['Buy  2 l milk', { kind: 'shopping', items: [{ name: 'Milk', quantity: '2 l' }] }],
  ['buy sun cream', { kind: 'shopping', items: [{ name: 'Sun cream' }] }],
  ['dinner tomorrow lasagne', { kind: 'meals', name: 'Lasagne', slot: 'dinner', date: '2027-01-14' }],
  ['dinner tonight curry', { kind: 'meals', name: 'Curry', date: '2027-01-13' }],
  ['Lunch: soup', { kind: 'meals', name: 'Soup', slot: 'lunch', date: '2027-01-13' }],
  ['watch Dune', { kind: 'watch', query: 'Dune' }],
  ['watch 28 days later', { kind: 'watch', query: '28 days later' }],
])('"%s" is read as %o', (text, expected) => {
  expect(interpretLine(detectLineKinds(text, options)[0], text, options)).toMatchObject(expected);
});

test('a line can be read as another kind than its likeliest', () => {
  expect(interpretLine('plan', 'dentist tue 3pm', options)).toEqual({
    kind: 'plan',
    title: 'Dentist',
    date: '2027-01-19',
    time: '15:00',
    rule: null,
  });
});
