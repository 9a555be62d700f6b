import type { Reminder } from '@all-one/domain/reminders';
import { dequal } from 'dequal/lite';
import { MAX_LATENESS_MS, type NotificationSystem } from './notification-system';

/** iOS rounds a trigger down to the second, and refuses one that is then in the past. */
const MIN_DELAY_MS = 1000;

function buildId({ channelId, triggerAt, key }: Reminder): string {
  return [channelId, triggerAt, key].join('/');
}

/** A due reminder is no longer in the plan, but the system may still be about to show it. */
function isAwaitingDelivery(id: string, now: number): boolean {
  const [channelId, triggerAt] = id.split('/');
  const latenessMs = now - Number(triggerAt);
  return channelId === 'reminders' && latenessMs >= 0 && latenessMs < MAX_LATENESS_MS;
}

/** Brings the system's schedule to a plan with the fewest calls. */
export class ReminderSchedule {
  private readonly system: NotificationSystem;
  private readonly getTime: () => number;
  /** Empty at start, so everything is scheduled again: Android drops a force-stopped app's alarms but still lists them. */
  private appliedById = new Map<string, Reminder>();

  constructor(system: NotificationSystem, getTime: () => number) {
    this.system = system;
    this.getTime = getTime;
    // An alarm that was set without the exact alarm permission stays inexact until it is set again.
    system.permission.subscribe(() => this.appliedById.clear());
  }

  async applyPlan(reminders: readonly Reminder[]): Promise<void> {
    const { system, getTime } = this;
    const plannedById = new Map(reminders.map((reminder) => [buildId(reminder), reminder]));
    const scheduledIds = new Set(await system.listScheduledIds());
    for (const id of scheduledIds) {
      if (!plannedById.has(id) && !isAwaitingDelivery(id, getTime())) await system.cancelReminder(id);
    }
    for (const [id, reminder] of plannedById) {
      const isCurrent = scheduledIds.has(id) && dequal(this.appliedById.get(id), reminder);
      if (!isCurrent && reminder.triggerAt > getTime() + MIN_DELAY_MS)
        await system.scheduleReminder(id, reminder);
    }
    this.appliedById = plannedById;
  }
}
