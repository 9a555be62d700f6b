import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../common/index.ts';
import {
  computeAllowance,
  computeTrend,
  getBudgetMonth,
  getBudgetMonthRange,
  summarizeMonth,
} from './index.ts';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const categories = [
  { id: 'food', order: 'a0' },
  { id: 'housing', order: 'a1' },
];
const foodLimit = { parentId: 'food', month: '2026-12', amount: { minorUnits: 10_000, currency: 'GBP' } };

function buildEntry(minorUnits, fields) {
  return {
    kind: 'spending',
    categoryId: 'food',
    date: '2027-01-05',
    amount: { minorUnits, currency: 'GBP' },
    ...fields,
  };
}

const summarizeJanuary = (transactions, limits) =>
  summarizeMonth({ transactions, categories, limits }, '2027-01', 'GBP');

test('a month that starts on payday ends the day before the next one', () => {
  expect(getBudgetMonthRange({ monthStartDay: 28 }, '2027-01')).toEqual({
    from: '2027-01-28',
    to: '2027-02-27',
  });
});

test('every date is within its budget month, for any start day', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 28 }), fc.nat(1500), (monthStartDay, dayOffset) => {
      const date = addDays('2026-01-01', dayOffset);
      const { from, to } = getBudgetMonthRange({ monthStartDay }, getBudgetMonth({ monthStartDay }, date));
      expect([from, date, to]).toEqual([from, date, to].sort());
    }),
  );
});

test('the daily allowance sets aside only the upcoming bills of limited categories', () => {
  const upcoming = [buildEntry(1000), buildEntry(80_000, { categoryId: 'housing' })];
  expect(
    computeAllowance(summarizeJanuary([buildEntry(4000)], [foodLimit]), upcoming, JANUARY, '2027-01-22'),
  ).toEqual({ basis: 'limits', remaining: 6000, daily: { minorUnits: 500, dayCount: 10 } });
});

test('without limits, what is left is measured against income', () => {
  const summary = summarizeJanuary([buildEntry(4000), buildEntry(9000, { kind: 'income' })], []);
  expect(computeAllowance(summary, [], JANUARY, '2027-02-01')).toEqual({
    basis: 'income',
    remaining: 5000,
    daily: null,
  });
});

test('with neither limits nor income there is no allowance', () => {
  expect(computeAllowance(summarizeJanuary([buildEntry(4000)], []), [], JANUARY, '2027-01-22')).toBeNull();
});

test("a category's trend has twelve months, each against its own limit", () => {
  const transactions = [
    buildEntry(100, { date: '2026-02-01' }),
    buildEntry(200),
    buildEntry(999, { categoryId: 'housing' }),
  ];
  const trend = computeTrend(
    { monthStartDay: 1, currency: 'GBP' },
    { transactions, categories, limits: [foodLimit] },
    '2027-01',
    'food',
  );
  expect(trend).toHaveLength(12);
  expect([trend[0], trend[11]]).toMatchObject([
    { month: '2026-02', spend: 100, usage: null },
    { month: '2027-01', spend: 200, usage: { limit: 10_000 } },
  ]);
});
