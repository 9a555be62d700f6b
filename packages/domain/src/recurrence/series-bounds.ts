import { addDays } from '../common/dates.ts';
import { listOccurrenceDates } from './occurrence-dates.ts';
import { formatUntil, getRuleEndDate, joinRule, splitRule } from './rule-parts.ts';

/** The rule without its occurrences from `date` on. With COUNT, `date` must not be after the last occurrence. */
export function endRuleBefore(rule: string, date: string): string {
  const endDate = getRuleEndDate(rule);
  if (endDate !== null && endDate < date) return rule;
  return joinRule({ ...splitRule(rule), COUNT: undefined, UNTIL: formatUntil(addDays(date, -1)) });
}

/** The rule for a series that takes over on the occurrence at `date`: COUNT loses the earlier occurrences. */
export function continueRuleFrom(rule: string, startDate: string, date: string): string {
  const parts = splitRule(rule);
  if (!parts.COUNT) return rule;
  const earlierCount = listOccurrenceDates(rule, startDate, {
    from: startDate,
    to: addDays(date, -1),
  }).length;
  return joinRule({ ...parts, COUNT: String(Math.max(1, Number(parts.COUNT) - earlierCount)) });
}
