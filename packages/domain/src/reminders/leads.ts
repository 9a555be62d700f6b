import { upsertRecord, type CommandContext, type Operation } from '@all-one/sync';
import { MINUTES_PER_DAY } from '../calendar/wall-time.ts';
import { formatCount } from '../common/index.ts';
import { reminderLeadEntity, type LeadMinutes, type ReminderLead } from './entities.ts';

/** The id of the lead in Settings, which applies to every item without one of its own. */
export const DEFAULT_LEAD_ID = 'default';
const INITIAL_DEFAULT_MINUTES = 10;

/** When an all-day event or a deadline without a time reminds, on the device's clock. */
export const ALL_DAY_REMINDER_TIME = '09:00';

const ALL_DAY_LEAD_CHOICES = [0, 1, 2, 7].map((dayCount) => dayCount * MINUTES_PER_DAY);
const TIMED_LEAD_CHOICES = [0, 5, 10, 15, 30, 60, 120, ...ALL_DAY_LEAD_CHOICES.slice(1)];

export function listLeadChoices(isAllDay: boolean): LeadMinutes[] {
  return [null, ...(isAllDay ? ALL_DAY_LEAD_CHOICES : TIMED_LEAD_CHOICES)];
}

/** Returns an item's own lead, or else `fallback`, which is the default lead unless given. */
export type LeadLookup = (itemId: string, fallback?: LeadMinutes) => LeadMinutes;

export function createLeadLookup(leads: readonly ReminderLead[]): LeadLookup {
  const leadsById = new Map(leads.map((lead) => [lead.id, lead]));
  const { minutes: defaultMinutes } = leadsById.get(DEFAULT_LEAD_ID) ?? { minutes: INITIAL_DEFAULT_MINUTES };
  return (itemId, fallback = defaultMinutes) => {
    const lead = leadsById.get(itemId);
    return lead ? lead.minutes : fallback;
  };
}

export function setReminderLead(context: CommandContext, itemId: string, minutes: LeadMinutes): Operation[] {
  return upsertRecord(context, reminderLeadEntity, { minutes }, { id: itemId });
}

/** Without a time of day, only the whole days of a lead count. */
export function countLeadDays(minutes: number): number {
  return Math.floor(minutes / MINUTES_PER_DAY);
}

function describeDuration(minutes: number): string {
  if (minutes % (7 * MINUTES_PER_DAY) === 0) return formatCount(minutes / (7 * MINUTES_PER_DAY), 'week');
  if (minutes % MINUTES_PER_DAY === 0) return formatCount(minutes / MINUTES_PER_DAY, 'day');
  return minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute');
}

export function describeLead(
  minutes: LeadMinutes,
  isAllDay: boolean,
  formatTime: (time: string) => string,
): string {
  if (minutes === null) return 'No reminder';
  if (!isAllDay) return minutes === 0 ? 'At the time' : `${describeDuration(minutes)} before`;
  const dayCount = countLeadDays(minutes);
  const day = dayCount === 0 ? 'On the day' : `${describeDuration(dayCount * MINUTES_PER_DAY)} before`;
  return `${day} at ${formatTime(ALL_DAY_REMINDER_TIME)}`;
}
