import { addDays } from '../common/dates.ts';
import { findFirstOccurrence, listOccurrenceDates } from './occurrence-dates.ts';
import { formatUntil, getRuleEndDate, joinRule, splitRule } from './rule-parts.ts';

/** The first day from `startDate` on that the rule selects, so that its interval can count from there. */
export function alignStartDate(rule: string, startDate: string): string {
  const dayRule = joinRule({ ...splitRule(rule), INTERVAL: undefined, UNTIL: undefined });
  return findFirstOccurrence(dayRule, startDate) ?? startDate;
}

/** The rule without its occurrences from `date` on. With COUNT, `date` must not be after the last occurrence. */
export function endRuleBefore(rule: string, date: string): string {
  const endDate = getRuleEndDate(rule);
  if (endDate !== null && endDate < date) return rule;
  return joinRule({ ...splitRule(rule), COUNT: undefined, UNTIL: formatUntil(addDays(date, -1)) });
}

/** Moves an end date that is before `date` to `date`. */
export function extendRuleTo(rule: string, date: string): string {
  const endDate = getRuleEndDate(rule);
  return endDate !== null && endDate < date
    ? joinRule({ ...splitRule(rule), UNTIL: formatUntil(date) })
    : rule;
}

/** Names the day of `startDate` if the occurrence on `date` was clamped, so that the 31st does not read as the 28th. */
export function pinClampedDay(rule: string, startDate: string, date: string): string {
  const parts = splitRule(rule);
  const takesDayFromStart = parts.RSCALE === 'GREGORIAN' && !parts.BYMONTHDAY && !parts.BYDAY;
  if (!takesDayFromStart || startDate.slice(8) === date.slice(8)) return rule;
  return joinRule({
    ...parts,
    ...(parts.FREQ === 'YEARLY' && !parts.BYMONTH && { BYMONTH: String(Number(startDate.slice(5, 7))) }),
    BYMONTHDAY: String(Number(startDate.slice(8))),
  });
}

/** The rule for a series that starts at the occurrence on `date` and has the same dates from there on. */
export function continueRuleFrom(rule: string, startDate: string, date: string): string {
  const parts = splitRule(pinClampedDay(rule, startDate, date));
  if (!parts.COUNT) return joinRule(parts);
  const earlierCount = listOccurrenceDates(rule, startDate, {
    from: startDate,
    to: addDays(date, -1),
  }).length;
  return joinRule({ ...parts, COUNT: String(Math.max(1, Number(parts.COUNT) - earlierCount)) });
}
