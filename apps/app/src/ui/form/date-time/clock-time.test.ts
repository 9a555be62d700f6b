import { expect, test } from 'vitest';
import { parseClockTime } from './clock-time';

test.each([
  ['18:30', '18:30'],
  ['1830', '18:30'],
  [' 18.30 ', '18:30'],
  ['18h30', '18:30'],
  ['930', '09:30'],
  ['18', '18:00'],
  ['6:30\u202FPM', '18:30'],
  ['6 p.m.', '18:00'],
  ['12am', '00:00'],
  ['12:05pm', '12:05'],
])('%j is read as %s', (text, expected) => {
  expect(parseClockTime(text)).toBe(expected);
});

test.each(['', '24:00', '9:60', '9:5', '13pm', '0am', 'soon'])('%j is not a time', (text) => {
  expect(parseClockTime(text)).toBeNull();
});
