import { RRuleTemporal } from 'rrule-temporal';
import { addDays, convertDateToUtcMs, type DateRange } from '../common/dates.ts';
import { formatUntil, getRuleEndDate, joinRule, splitRule } from './rule-parts.ts';
import { isValidRule } from './rule-type.ts';

const SHORTEST_MONTH_LENGTH = 28;

/**
 * Rewrites the month-end clamp of RFC 7529 as the equivalent RFC 5545 parts. Other calendars
 * understand those, and rrule-temporal seeks through them instead of iterating from `startDate`.
 */
export function convertToPortableRule(rule: string, startDate: string): string {
  const { RSCALE, SKIP, ...parts } = splitRule(rule);
  const { FREQ, INTERVAL, COUNT, UNTIL, BYMONTHDAY = startDate.slice(8), ...otherParts } = parts;
  const day = Number(BYMONTHDAY);
  const isPlainClamp = RSCALE === 'GREGORIAN' && SKIP === 'BACKWARD' && Object.keys(otherParts).length === 0;
  const selectsOneDay = FREQ === 'MONTHLY' ? day > 0 : FREQ === 'YEARLY' && !parts.BYMONTHDAY;
  if (!isPlainClamp || !selectsOneDay) return rule;
  if (day <= SHORTEST_MONTH_LENGTH) return joinRule(parts);
  return joinRule({
    ...parts,
    BYMONTH: FREQ === 'YEARLY' ? String(Number(startDate.slice(5, 7))) : undefined,
    BYMONTHDAY: [28, 29, 30, 31].filter((candidate) => candidate <= day).join(','),
    BYSETPOS: '-1',
  });
}

/** Expands in UTC, where every date has a midnight. A rule that cannot be expanded occurs only on `startDate`. */
function expandRule(
  rule: string,
  startDate: string,
  selectInstants: (recurrence: RRuleTemporal) => readonly ({ epochMilliseconds: number } | null)[],
): string[] {
  if (!isValidRule(rule)) return [startDate];
  try {
    const rruleString = `DTSTART:${formatUntil(startDate)}T000000Z\nRRULE:${convertToPortableRule(rule, startDate)}`;
    return selectInstants(new RRuleTemporal({ rruleString })).flatMap((instant) =>
      instant ? new Date(instant.epochMilliseconds).toISOString().slice(0, 10) : [],
    );
  } catch {
    return [startDate];
  }
}

/** The dates of `range` on which the rule occurs, in order. `startDate` counts only if it matches the rule. */
export function listOccurrenceDates(rule: string, startDate: string, { from, to }: DateRange): string[] {
  if (startDate > to || from > (getRuleEndDate(rule) ?? to)) return [];
  return expandRule(rule, startDate, (recurrence) =>
    recurrence.between(new Date(convertDateToUtcMs(from)), new Date(convertDateToUtcMs(to)), true),
  ).filter((date) => date >= from && date <= to);
}

/** The first occurrence strictly after `afterDate`, or null when the rule has ended. */
export function findNextOccurrence(rule: string, startDate: string, afterDate: string): string | null {
  const dates = expandRule(rule, startDate, (recurrence) => [
    recurrence.next(new Date(convertDateToUtcMs(afterDate))),
  ]);
  return dates.find((date) => date > afterDate) ?? null;
}

/** `startDate` if it matches the rule, or else the next date that does. */
export function findFirstOccurrence(rule: string, startDate: string): string | null {
  return findNextOccurrence(rule, startDate, addDays(startDate, -1));
}
