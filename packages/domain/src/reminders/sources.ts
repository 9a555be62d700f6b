import { selectAll, type Query, type Row } from '@all-one/sync';
import {
  calendarEntity,
  calendarPreferenceEntity,
  type eventEntity,
  type eventExceptionEntity,
} from '../calendar/entities.ts';
import { selectOccurrenceRows } from '../calendar/queries.ts';
import { addDays } from '../common/index.ts';
import type { workoutEntity } from '../fitness/entities.ts';
import { selectActiveWorkouts } from '../fitness/queries.ts';
import type { planItemEntity, planStepEntity } from '../plan/entities.ts';
import { OPEN_RANGE, selectItemsInRange, selectStepsInRange } from '../plan/queries.ts';
import { MAX_LEAD_DAYS, reminderLeadEntity } from './entities.ts';

/** How far ahead events are searched for reminders. It covers the next occurrence of a yearly one. */
export const HORIZON_DAYS = 367;

interface SourceEntities {
  leads: typeof reminderLeadEntity;
  calendars: typeof calendarEntity;
  calendarPreferences: typeof calendarPreferenceEntity;
  shortEvents: typeof eventEntity;
  longRunningEvents: typeof eventEntity;
  exceptions: typeof eventExceptionEntity;
  openItems: typeof planItemEntity;
  openSteps: typeof planStepEntity;
  activeWorkouts: typeof workoutEntity;
}

export type ReminderSources = {
  readonly [Name in keyof SourceEntities]: readonly Row<SourceEntities[Name]>[];
};

/** Selects the rows that `planReminders` needs on the local date `today`. */
export function selectReminderSources(today: string): {
  [Name in keyof SourceEntities]: Query<SourceEntities[Name]>;
} {
  return {
    ...selectOccurrenceRows({ from: today, to: addDays(today, HORIZON_DAYS + MAX_LEAD_DAYS) }),
    leads: selectAll(reminderLeadEntity),
    calendars: selectAll(calendarEntity),
    calendarPreferences: selectAll(calendarPreferenceEntity),
    openItems: selectItemsInRange(OPEN_RANGE),
    openSteps: selectStepsInRange(OPEN_RANGE),
    activeWorkouts: selectActiveWorkouts(),
  };
}
