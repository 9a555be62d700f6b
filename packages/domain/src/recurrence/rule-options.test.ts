import { describe, expect, test } from 'vitest';
import {
  buildCustomRule,
  buildRule,
  convertToCustomRepeat,
  describeRule,
  isValidRule,
  listMonthPatterns,
  parseRule,
  PRESET_RULES,
  validateCustomRepeat,
} from './index.ts';

const SECOND_TUESDAY = '2027-01-12';

test.each([
  [null, 'Does not repeat'],
  [PRESET_RULES.weekly, 'Weekly on Tuesday'],
  [PRESET_RULES.monthly, 'Monthly on day 12'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Weekly on weekdays'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE;UNTIL=20270630', 'Every 2 weeks on Mon, Wed, until 2027-06-30'],
  ['FREQ=MONTHLY;BYDAY=2TU;COUNT=6', 'Monthly on the second Tuesday, 6 times'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Monthly on the last day'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,15', 'Monthly on set days'],
  ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=12', 'Yearly'],
])('describes %s', (rule, expected) => {
  expect(describeRule(rule, SECOND_TUESDAY)).toBe(expected);
});

test.each([
  '',
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;UNTIL=20270231',
  'FREQ=DAILY;BYHOUR=9',
  'FREQ=DAILY;COUNT=1=2',
  'FREQ=SECONDLY;FREQ=DAILY',
])('refuses the rule "%s"', (rule) => {
  expect(isValidRule(rule)).toBe(false);
});

test.each([...Object.values(PRESET_RULES), 'FREQ=MONTHLY;INTERVAL=3;BYDAY=-1FR;UNTIL=20280101'])(
  'parsing and building %s changes nothing',
  (rule) => {
    expect(buildRule(parseRule(rule))).toBe(rule);
  },
);

describe('the custom repeat form', () => {
  const validate = (changes) =>
    validateCustomRepeat({ ...convertToCustomRepeat(null, SECOND_TUESDAY), ...changes }, SECOND_TUESDAY);

  test.each(['FREQ=MONTHLY;BYDAY=2TU;COUNT=6', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;UNTIL=20270630'])(
    'returns %s unchanged',
    (rule) => {
      expect(buildCustomRule(convertToCustomRepeat(rule, SECOND_TUESDAY), SECOND_TUESDAY)).toBe(rule);
    },
  );

  test('offers the last weekday and the last day at the end of a month', () => {
    expect(listMonthPatterns('2027-01-31')).toEqual(['day', 'lastWeekday', 'lastDay']);
  });

  test.each([
    ['weekdays', { weekdays: [] }],
    ['interval', { interval: 0 }],
    ['endDate', { end: 'date', endDate: '2027-01-11' }],
  ])('refuses an unusable %s', (field, changes) => {
    expect(validate(changes).issues).toMatchObject([{ field }]);
  });

  test('ignores the fields that it hides', () => {
    expect(validate({ frequency: 'daily', weekdays: [], count: null }).issues).toBeUndefined();
  });
});
