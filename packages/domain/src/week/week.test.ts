import { expect, test } from 'vitest';
import { buildPounds } from '../../../../test/support/money-records.ts';
import { computeDailyAverage, computeWeekUsage, convertToCompletionRange } from './index.ts';

const WEEK = { from: '2027-01-11', to: '2027-01-17' };
const BUDGET = { currency: 'GBP', monthStartDay: 1 };

function buildRecords(limit, transactions = []) {
  return {
    categories: [{ id: 'food', order: 'a0' }],
    limits: limit ? [{ parentId: 'food', month: '2027-01', amount: buildPounds(limit) }] : [],
    transactions: transactions.map(([date, minorUnits, billId = null]) => ({
      kind: 'spending',
      categoryId: 'food',
      amount: buildPounds(minorUnits),
      date,
      billId,
    })),
  };
}

test("a week's spend is measured against its days' share of the monthly limit", () => {
  const records = buildRecords(31_000, [
    ['2027-01-10', 900],
    ['2027-01-17', 2000],
  ]);
  expect(computeWeekUsage(BUDGET, records, WEEK)).toMatchObject({ limit: 7000, remaining: 5000 });
});

test('a bill leaves both the limit and the spend', () => {
  const records = buildRecords(31_000, [['2027-01-12', 15_500, 'bill']]);
  expect(computeWeekUsage(BUDGET, records, WEEK)).toMatchObject({ limit: 3500, remaining: 3500 });
});

test('a week across two months takes a share of each', () => {
  const week = { from: '2027-03-29', to: '2027-04-04' };
  expect(computeWeekUsage(BUDGET, buildRecords(93_000), week).limit).toBe(3 * 3000 + 4 * 3100);
});

test('there is no usage without a limit', () => {
  expect(computeWeekUsage(BUDGET, buildRecords(null), WEEK)).toBeNull();
});

test('the daily average skips empty days and days to come', () => {
  const days = [1800, 0, 2200, 500].map((kcal, index) => ({
    date: `2027-01-1${index + 1}`,
    totals: { kcal },
  }));
  expect(computeDailyAverage(days, 'kcal', '2027-01-13')).toBe(2000);
});

test('a completion range follows local midnights across a clock change', () => {
  expect(convertToCompletionRange({ from: '2027-03-22', to: '2027-03-28' }, 'Europe/London')).toEqual({
    from: Date.parse('2027-03-22T00:00:00Z'),
    to: Date.parse('2027-03-28T22:59:59.999Z'),
  });
});
