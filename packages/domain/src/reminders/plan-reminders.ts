import { compareStrings } from '@all-one/sync';
import { convertEpochToWallMs } from '../calendar/time-zones.ts';
import { convertToWallTime } from '../calendar/wall-time.ts';
import { countDaysBetween, MS_PER_DAY } from '../common/index.ts';
import type { Workout } from '../fitness/entities.ts';
import { getRestAlert } from '../fitness/rest.ts';
import { buildRecordPath } from '../notifications/index.ts';
import type { Candidate } from './candidate.ts';
import { generateDeadlineCandidates } from './deadline-candidates.ts';
import { generateEventCandidates, type TriggerWindow } from './event-candidates.ts';
import { HORIZON_DAYS, type ReminderSources } from './sources.ts';

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 50;

/** A full calendar reaches `MAX_REMINDER_COUNT` in an early window, so the later ones are never expanded. */
const WINDOW_END_DAYS = [3, 14, 60, HORIZON_DAYS];

export interface Reminder {
  /** Identifies the occurrence, task, step or workout. */
  readonly key: string;
  /** Epoch milliseconds. */
  readonly triggerAt: number;
  readonly channelId: 'reminders' | 'rest';
  readonly title: string;
  readonly body: string;
  /** The address in the app that a tap opens. */
  readonly path: string;
}

export interface ReminderFormatter {
  readonly formatRelativeDate: (date: string, today: string) => string;
  readonly formatTime: (time: string) => string;
}

interface PlanOptions {
  /** Epoch milliseconds. */
  readonly now: number;
  readonly timeZone: string;
  readonly formatter: ReminderFormatter;
}

function getLocalDate(epochMs: number, timeZone: string): string {
  return convertToWallTime(convertEpochToWallMs(epochMs, timeZone)).date;
}

function listWindows(now: number): TriggerWindow[] {
  const dayStartMs = Math.floor(now / MS_PER_DAY) * MS_PER_DAY;
  return WINDOW_END_DAYS.map((endDay, index) => ({
    index,
    startMs: dayStartMs + (WINDOW_END_DAYS[index - 1] ?? 0) * MS_PER_DAY,
    endMs: dayStartMs + endDay * MS_PER_DAY,
  }));
}

function takeSoonest<Item extends Pick<Reminder, 'key' | 'triggerAt'>>(
  items: readonly Item[],
  now: number,
): Item[] {
  return items
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((left, right) => left.triggerAt - right.triggerAt || compareStrings(left.key, right.key))
    .slice(0, MAX_REMINDER_COUNT);
}

/** "Today" and "Tomorrow" are relative to when the reminder shows. */
function convertToReminder(candidate: Candidate, { timeZone, formatter }: PlanOptions): Reminder {
  const { type, key, triggerAt, title, date, time, detail, path } = candidate;
  const triggerDate = getLocalDate(triggerAt, timeZone);
  const day = formatter.formatRelativeDate(date, triggerDate);
  const dueDay = `Due ${countDaysBetween(triggerDate, date) <= 1 ? day.toLowerCase() : day}`;
  const when = (type === 'event' ? day : dueDay) + (time === null ? '' : ` at ${formatter.formatTime(time)}`);
  return { key, triggerAt, channelId: 'reminders', title, body: detail ? `${when} · ${detail}` : when, path };
}

function listRestReminders(workout: Workout): Reminder[] {
  const alert = getRestAlert(workout);
  if (!alert) return [];
  return [
    { ...alert, key: workout.id, channelId: 'rest', path: buildRecordPath('/fitness/session', workout) },
  ];
}

/**
 * Returns the reminders that should be pending at `options.now`, soonest first. It is a generator so
 * that its caller can pause between records, and keep a large calendar from blocking the interface.
 */
export function* planReminders(sources: ReminderSources, options: PlanOptions): Generator<void, Reminder[]> {
  const { now, timeZone } = options;
  const candidates: Candidate[] = [];
  for (const candidate of generateDeadlineCandidates(sources, getLocalDate(now, timeZone), timeZone)) {
    candidates.push(candidate);
    yield;
  }
  for (const window of listWindows(now)) {
    const earlierCount = candidates.filter(
      ({ triggerAt }) => triggerAt > now && triggerAt < window.startMs,
    ).length;
    if (earlierCount >= MAX_REMINDER_COUNT) break;
    for (const eventCandidates of generateEventCandidates(sources, window, timeZone)) {
      candidates.push(...eventCandidates);
      yield;
    }
  }
  const reminders = takeSoonest(candidates, now).map((candidate) => convertToReminder(candidate, options));
  return takeSoonest([...reminders, ...sources.activeWorkouts.flatMap(listRestReminders)], now);
}
