import { expect, test } from 'vitest';
import { computeLimitUsage } from './limit-usage.ts';

test.each([
  [7999, 10_000, { level: 'normal', percent: 79 }],
  [8000, 10_000, { level: 'warning', percent: 80 }],
  [10_000, 10_000, { level: 'warning', percent: 100 }],
  [10_001, 10_000, { level: 'exceeded', percent: 101, remaining: -1 }],
  [240, 300, { level: 'warning', percent: 80 }],
  [0, 0, { level: 'normal', percent: null, barFraction: 0 }],
  [500, 0, { level: 'exceeded', percent: null, barFraction: 1, remaining: -500 }],
  [-200, 1000, { level: 'normal', percent: 0, barFraction: 0, remaining: 1200 }],
])('a spend of %i against a limit of %i is %o', (spend, limit, expected) => {
  expect(computeLimitUsage(spend, limit)).toMatchObject(expected);
});
