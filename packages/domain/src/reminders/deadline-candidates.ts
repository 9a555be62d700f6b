import { convertWallToEpochMs } from '../calendar/time-zones.ts';
import { convertToWallMs, MS_PER_MINUTE } from '../calendar/wall-time.ts';
import { buildRecordPath } from '../notifications/index.ts';
import type { Deadline } from '../plan/entities.ts';
import { getSeriesId } from '../plan/ids.ts';
import { getAllDayTrigger, type Candidate } from './candidate.ts';
import { createLeadLookup } from './leads.ts';
import type { ReminderSources } from './sources.ts';

function getDeadlineTrigger({ date, time }: Deadline, leadMinutes: number, timeZone: string): number {
  if (time === null) return getAllDayTrigger(date, leadMinutes, timeZone);
  return convertWallToEpochMs(convertToWallMs(date, time), timeZone) - leadMinutes * MS_PER_MINUTE;
}

/** A task's lead also holds for its steps and its later repeats. Skips deadlines before `today`. */
export function* generateDeadlineCandidates(
  { leads, openItems, openSteps }: ReminderSources,
  today: string,
  timeZone: string,
): Generator<Candidate> {
  const getLead = createLeadLookup(leads);
  const titlesByItemId = new Map<string | null, string>(openItems.map(({ id, title }) => [id, title]));
  for (const { spaceId, id, parentId, title, deadline } of [...openItems, ...openSteps]) {
    if (!deadline || deadline.date < today) continue;
    const itemId = parentId ?? id;
    const leadMinutes = getLead(getSeriesId(itemId));
    if (leadMinutes === null) continue;
    yield {
      ...deadline,
      type: 'deadline',
      key: id,
      triggerAt: getDeadlineTrigger(deadline, leadMinutes, timeZone),
      title,
      detail: titlesByItemId.get(parentId),
      path: buildRecordPath('/plan/item', { spaceId, id: itemId }),
    };
  }
}
