import { type } from 'arktype';
import { isValidDate } from '../common/dates.ts';
import { getRuleEndDate, joinRule, splitRule } from './rule-parts.ts';

const MAX_RULE_LENGTH = 500;
const WEEKDAY = '(?:MO|TU|WE|TH|FR|SA|SU)';
const POSITION = '[+-]?[1-9]\\d{0,2}';

function createListPattern(itemPattern: string): RegExp {
  return new RegExp(`^${itemPattern}(?:,${itemPattern})*$`);
}

const PART_PATTERNS: ReadonlyMap<string, RegExp> = new Map([
  ['FREQ', /^(?:DAILY|WEEKLY|MONTHLY|YEARLY)$/],
  ['INTERVAL', /^[1-9]\d{0,3}$/],
  ['COUNT', /^[1-9]\d{0,3}$/],
  ['UNTIL', /^\d{8}$/],
  ['BYDAY', createListPattern(`(?:${POSITION})?${WEEKDAY}`)],
  ['BYMONTHDAY', createListPattern(POSITION)],
  ['BYYEARDAY', createListPattern(POSITION)],
  ['BYWEEKNO', createListPattern(POSITION)],
  ['BYMONTH', createListPattern('\\d{1,2}L?')],
  ['BYSETPOS', createListPattern(POSITION)],
  ['WKST', new RegExp(`^${WEEKDAY}$`)],
  ['RSCALE', /^[A-Z-]+$/],
  ['SKIP', /^(?:OMIT|BACKWARD|FORWARD)$/],
]);

export function isValidRule(rule: string): boolean {
  if (rule.length > MAX_RULE_LENGTH) return false;
  const parts = splitRule(rule);
  const endDate = getRuleEndDate(rule);
  return (
    joinRule(parts) === rule &&
    parts.FREQ !== undefined &&
    Object.entries(parts).every(([name, value = '']) => PART_PATTERNS.get(name)?.test(value)) &&
    (endDate === null || isValidDate(endDate))
  );
}

/**
 * An RFC 5545 RRULE value over dates, such as `FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270630`. The start
 * date, time and zone belong to the record, so UNTIL is a date and no part is finer than a day.
 */
export const repeatRuleType = type('string').narrow(isValidRule).configure({ message: 'Choose a repeat' });
