import { compareStrings, groupBy } from '@all-one/sync';
import { addDays, getWeekStart, type DateRange, type LocalTime } from '../common/index.ts';
import type { Deadline } from './entities.ts';
import { isDone, type PlanEntry } from './entries.ts';

export type WallClock = Pick<LocalTime, 'date' | 'time'>;

const DEADLINE_GROUPS = ['overdue', 'today', 'tomorrow', 'thisWeek', 'later', 'noDate'] as const;
export type DeadlineGroup = (typeof DEADLINE_GROUPS)[number];

/** A date alone passes at the start of the next day. */
export function hasDeadlinePassed({ date, time }: Deadline, now: WallClock): boolean {
  return date === now.date ? time !== null && time <= now.time : date < now.date;
}

export function isOverdue(entry: Pick<PlanEntry, 'deadline' | 'completedAt'>, now: WallClock): boolean {
  return !isDone(entry) && entry.deadline !== null && hasDeadlinePassed(entry.deadline, now);
}

export function getDeadlineGroup(deadline: Deadline | null, now: WallClock): DeadlineGroup {
  if (!deadline) return 'noDate';
  if (hasDeadlinePassed(deadline, now)) return 'overdue';
  if (deadline.date === now.date) return 'today';
  if (deadline.date === addDays(now.date, 1)) return 'tomorrow';
  return getWeekStart(deadline.date) <= now.date ? 'thisWeek' : 'later';
}

function getDeadlineSortKey({ deadline }: PlanEntry): string {
  return deadline ? `${deadline.date} ${deadline.time ?? '24:00'}` : 'none';
}

/** By deadline with none last, then by priority. Being ticked does not move an entry. */
export function sortByDeadline(entries: readonly PlanEntry[]): PlanEntry[] {
  return [...entries].sort(
    (left, right) =>
      compareStrings(getDeadlineSortKey(left), getDeadlineSortKey(right)) ||
      left.item.priority - right.item.priority ||
      compareStrings(left.item.id, right.item.id),
  );
}

/** Omits empty groups. */
export function groupByDeadline(
  entries: readonly PlanEntry[],
  now: WallClock,
): { group: DeadlineGroup; entries: PlanEntry[] }[] {
  const entriesByGroup = groupBy(sortByDeadline(entries), ({ deadline }) => getDeadlineGroup(deadline, now));
  return DEADLINE_GROUPS.map((group) => ({ group, entries: entriesByGroup.get(group) ?? [] })).filter(
    (section) => section.entries.length > 0,
  );
}

/** The entries whose deadline is in `range`, sorted. An omitted bound is open. */
export function listDueEntries(
  entries: readonly PlanEntry[],
  { from = '0000-01-01', to = '9999-12-31' }: Partial<DateRange>,
): PlanEntry[] {
  return sortByDeadline(
    entries.filter(({ deadline }) => deadline && deadline.date >= from && deadline.date <= to),
  );
}

export type QuickDateName = 'today' | 'tomorrow' | 'weekend' | 'nextWeek';

/** The dates offered for postponing, each at most once. */
export function listQuickDates(today: string): { name: QuickDateName; date: string }[] {
  const tomorrow = addDays(today, 1);
  const laterDates = [
    { name: 'weekend', date: addDays(getWeekStart(today), 5) },
    { name: 'nextWeek', date: addDays(getWeekStart(today), 7) },
  ] as const;
  return [
    { name: 'today', date: today },
    { name: 'tomorrow', date: tomorrow },
    ...laterDates.filter(({ date }) => date > tomorrow),
  ];
}
