import { expect, test } from 'vitest';
import { buildZoneComponent } from './write-zone.ts';

function listObservances(timeZone) {
  const [, , observances] = buildZoneComponent(timeZone, 2027, 2027);
  return observances.map(([name, properties]) => [name, ...properties.map((property) => property[3])]);
}

test('a zone lists its first offset and each clock change', () => {
  expect(listObservances('America/St_Johns')).toEqual([
    ['standard', '2027-01-01T00:00:00', '-03:30', '-03:30'],
    ['daylight', '2027-03-14T02:00:00', '-03:30', '-02:30'],
    ['standard', '2027-11-07T02:00:00', '-02:30', '-03:30'],
  ]);
});

test('a zone with no clock changes has one observance', () => {
  expect(listObservances('Asia/Tokyo')).toEqual([['standard', '2027-01-01T00:00:00', '+09:00', '+09:00']]);
});
