import { expect, test } from 'vitest';
import {
  createTransactionSearch,
  findCategoryOfNote,
  listEarlierNotes,
  sortCategoriesByUse,
  suggestNotes,
} from './index.ts';

const categories = [
  { id: 'food', name: 'Food', order: 'a0' },
  { id: 'fun', name: 'Fun', order: 'a1' },
];
const history = [
  ['Café lunch', 'food', 1250],
  ['Cinema', 'fun', 900],
  ['cafe lunch', 'fun', 700],
  ['Stamps', 'deleted', 1250],
].map(([note, categoryId, minorUnits], index) => ({
  kind: 'spending',
  note,
  categoryId,
  date: `2027-01-0${index + 1}`,
  amount: { minorUnits, currency: 'GBP' },
}));

test.each([
  ['CAFE', ['Café lunch', 'cafe lunch']],
  ['fun lunch', ['cafe lunch']],
  ['12,50', ['Café lunch', 'Stamps']],
  ['uncategorised', ['Stamps']],
  [' ', []],
])('searching for "%s" finds %o', (query, expected) => {
  const searchTransactions = createTransactionSearch(history, categories, { decimal: '.', group: ',' });
  expect(searchTransactions(query).map(({ note }) => note)).toEqual(expected);
});

test('a refund is found by the word that its row shows', () => {
  const refund = { ...history[1], kind: 'refund' };
  const searchTransactions = createTransactionSearch([...history, refund], categories, {
    decimal: '.',
    group: ',',
  });
  expect(searchTransactions('refund')).toEqual([refund]);
});

test('a note brings the category that it had last', () => {
  expect(findCategoryOfNote(listEarlierNotes(history, categories), 'CAFÉ LUNCH')).toBe('fun');
});

test('a note does not bring a deleted category', () => {
  expect(findCategoryOfNote(listEarlierNotes(history, categories), 'Stamps')).toBeNull();
});

test('notes are suggested by the start of a word, most frequent first', () => {
  expect(suggestNotes(listEarlierNotes(history, categories), 'c').map(({ note }) => note)).toEqual([
    'cafe lunch',
    'Cinema',
  ]);
});

test('the most used category comes first', () => {
  expect(sortCategoriesByUse(categories, history).map(({ name }) => name)).toEqual(['Fun', 'Food']);
});
