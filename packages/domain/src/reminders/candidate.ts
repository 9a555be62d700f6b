import { MS_PER_DAY } from '../common/dates.ts';
import { convertWallToEpochMs } from '../calendar/time-zones.ts';
import { convertToWallMs } from '../calendar/wall-time.ts';
import { ALL_DAY_REMINDER_TIME, countLeadDays } from './leads.ts';

/** An event's or a deadline's reminder, before the soonest are chosen and given their text. */
export interface Candidate {
  readonly type: 'event' | 'deadline';
  readonly key: string;
  readonly triggerAt: number;
  readonly title: string;
  /** The start or the deadline on the device's clock. `time` is null for a whole day. */
  readonly date: string;
  readonly time: string | null;
  /** An event's place, or the task of a step. */
  readonly detail: string | undefined;
  readonly path: string;
}

export function getAllDayTrigger(date: string, leadMinutes: number, timeZone: string): number {
  const wallMs = convertToWallMs(date, ALL_DAY_REMINDER_TIME) - countLeadDays(leadMinutes) * MS_PER_DAY;
  return convertWallToEpochMs(wallMs, timeZone);
}
