import { expect, test } from 'vitest';
import { AISLE_WORDS } from './aisle-words.ts';
import { getAisleId } from './aisles.ts';

test.each([
  ['TOMATOES', 'produce'],
  ['Jalapeños', 'produce'],
  ['Semi-skimmed milk', 'dairy'],
  ['Milk chocolate', 'snacks'],
  ['Coconut milk', 'tins'],
  ['Peanut butter', 'pantry'],
  ['Chicken thighs', 'meat'],
  ['Chicken stock', 'condiments'],
  ['Tuna in olive oil', 'tins'],
  ['Frozen spinach', 'frozen'],
  ['Birthday card', 'other'],
  ['constructor', 'other'],
])('%s is in the %s aisle', (name, expected) => {
  expect(getAisleId({ name, aisleId: null })).toBe(expected);
});

test('an aisle id from a newer release falls back to the word list', () => {
  expect(getAisleId({ name: 'Milk', aisleId: 'unknown' })).toBe('dairy');
});

test('every phrase of the word list resolves to its own aisle', () => {
  const misfiledPhrases = Object.entries(AISLE_WORDS).flatMap(([aisleId, phrases]) =>
    phrases.split(',').filter((name) => getAisleId({ name, aisleId: null }) !== aisleId),
  );
  expect(misfiledPhrases).toEqual([]);
});
