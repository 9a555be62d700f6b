import { describe, expect, test } from 'vitest';
import {
  buildRule,
  continueRuleFrom,
  endRuleBefore,
  findNextOccurrence,
  listOccurrenceDates,
  PRESET_RULES,
} from './index.ts';

const SPRING = { from: '2027-02-01', to: '2027-04-30' };

describe('listOccurrenceDates', () => {
  test.each([
    ['2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['2027-01-30', ['2027-02-28', '2027-03-30', '2027-04-30']],
    ['2027-01-15', ['2027-02-15', '2027-03-15', '2027-04-15']],
  ])('the monthly preset from %s never skips or overruns a month', (startDate, expected) => {
    expect(listOccurrenceDates(PRESET_RULES.monthly, startDate, SPRING)).toEqual(expected);
  });

  test.each(['2027-01-30', '2027-01-31'])('the monthly preset from %s falls on a leap day', (startDate) => {
    const february = { from: '2028-02-01', to: '2028-02-29' };
    expect(listOccurrenceDates(PRESET_RULES.monthly, startDate, february)).toEqual(['2028-02-29']);
  });

  test('the yearly preset from 29 February falls on the 28th in common years', () => {
    expect(
      listOccurrenceDates(PRESET_RULES.yearly, '2024-02-29', { from: '2027-01-01', to: '2028-12-31' }),
    ).toEqual(['2027-02-28', '2028-02-29']);
  });

  test('an imported monthly rule skips months that lack its day', () => {
    expect(listOccurrenceDates('FREQ=MONTHLY', '2027-01-31', SPRING)).toEqual(['2027-03-31']);
  });

  test('selects the second Tuesday', () => {
    const rule = buildRule({ frequency: 'monthly', weekdays: [1], weekdayOrdinal: 2 });
    expect(listOccurrenceDates(rule, '2027-01-12', SPRING)).toEqual([
      '2027-02-09',
      '2027-03-09',
      '2027-04-13',
    ]);
  });

  test('includes the end date', () => {
    const rule = buildRule({ frequency: 'daily', endDate: '2027-02-02' });
    expect(listOccurrenceDates(rule, '2027-01-01', SPRING)).toEqual(['2027-02-01', '2027-02-02']);
  });

  test.each(['nonsense', 'FREQ=SECONDLY', 'RSCALE=UNKNOWN;FREQ=YEARLY'])(
    'the unusable rule %s occurs only on its start date',
    (rule) => {
      expect(listOccurrenceDates(rule, '2027-02-03', SPRING)).toEqual(['2027-02-03']);
    },
  );
});

describe('findNextOccurrence', () => {
  test('excludes afterDate', () => {
    expect(findNextOccurrence(PRESET_RULES.monthly, '2027-01-31', '2027-02-28')).toBe('2027-03-31');
  });

  test('returns null after the last occurrence', () => {
    expect(findNextOccurrence('FREQ=DAILY;COUNT=2', '2027-01-01', '2027-01-02')).toBeNull();
  });

  test('returns null for a rule that never matches', () => {
    expect(findNextOccurrence('FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', '2027-01-01', '2027-01-01')).toBeNull();
  });
});

describe('dividing a series', () => {
  const rule = 'FREQ=WEEKLY;COUNT=4';

  test('endRuleBefore keeps only the earlier occurrences', () => {
    expect(listOccurrenceDates(endRuleBefore(rule, '2027-02-17'), '2027-02-03', SPRING)).toEqual([
      '2027-02-03',
      '2027-02-10',
    ]);
  });

  test('endRuleBefore never extends an end date', () => {
    expect(endRuleBefore('FREQ=DAILY;UNTIL=20270201', '2027-03-01')).toBe('FREQ=DAILY;UNTIL=20270201');
  });

  test('continueRuleFrom keeps the remaining count', () => {
    expect(continueRuleFrom(rule, '2027-02-03', '2027-02-24')).toBe('FREQ=WEEKLY;COUNT=1');
  });
});
