import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseItem, parseItemLines, parseItemPhrase } from './parse-item.ts';

const listNames = (drafts) => drafts.map(({ name }) => name);

test.each([
  ['2 l milk', 'Milk', '2 l'],
  ['  2L   milk ', 'Milk', '2L'],
  ['milk 2 l', 'Milk', '2 l'],
  ['milk, 2 pints', 'Milk', '2 pints'],
  ['eggs x12', 'Eggs', '12'],
  ['EGGS X 12', 'EGGS', '12'],
  ['12× eggs', 'Eggs', '12'],
  ['eggs (12)', 'Eggs', '12'],
  ['2 lemons', 'Lemons', '2'],
  ['2 large eggs', 'Large eggs', '2'],
  ['6 rolls', 'Rolls', '6'],
  ['500g of flour', 'Flour', '500g'],
  ['1,5 kg rice', 'Rice', '1,5 kg'],
  ['1 1/2 cups sugar', 'Sugar', '1 1/2 cups'],
  ['½ tsp. salt', 'Salt', '½ tsp'],
  ['2-3 onions', 'Onions', '2-3'],
  ['2 x 400g tins chopped tomatoes', 'Chopped tomatoes', '2 x 400g tins'],
  ['7up x2', '7up', '2'],
  ['2 L حليب', 'حليب', '2 L'],
])('"%s" is %s with quantity %s', (line, name, quantity) => {
  expect(parseItem(line)).toEqual({ name, quantity });
});

test.each([
  '7up',
  '7 Up',
  '2% milk',
  '00 flour',
  'Omega 3',
  'WD-40',
  'Xbox 360',
  '3 in 1 oil',
  'iPhone case',
  '12',
])('"%s" has no quantity', (name) => expect(parseItem(name)).toEqual({ name, quantity: '' }));

test('pasted lines lose their bullets, headings and blank lines', () => {
  const text = 'Dairy:\r\n- milk\r\n\r\n• eggs\n1. bread\n- [ ] jam\n-';
  expect(listNames(parseItemLines(text))).toEqual(['Milk', 'Eggs', 'Bread', 'Jam']);
});

test.each([
  ['milk, eggs', ['Milk', 'Eggs']],
  ['milk,1,5 kg rice and eggs', ['Milk', 'Rice', 'Eggs']],
  ['milk, eggs, and jam', ['Milk', 'Eggs', 'Jam']],
  ['salt and vinegar crisps', ['Salt and vinegar crisps']],
])('the phrase "%s" names %j', (phrase, expected) => {
  expect(listNames(parseItemPhrase(phrase))).toEqual(expected);
});

test('no text gives an item with a blank name', () => {
  const unit = fc.constantFrom('2', ' ', 'x', 'kg', '-', '\n', '(', ')', ',', '½', 'of', 'milk');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => parseItemLines(text).every(({ name }) => name.trim() !== '')),
  );
});
