import { defineEntity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import { MINUTES_PER_DAY } from '../calendar/wall-time.ts';
import { createIntegerType } from '../common/index.ts';

export const MAX_LEAD_DAYS = 28;

export const leadFieldsType = type({
  minutes: createIntegerType(0, MAX_LEAD_DAYS * MINUTES_PER_DAY).or('null'),
});
export type LeadFields = typeof leadFieldsType.infer;

/**
 * How long before an event or deadline the user is reminded; null means never. Its id is that of the
 * event or task, or `DEFAULT_LEAD_ID`. It is private, so each member of a shared calendar has their own.
 */
export const reminderLeadEntity = defineEntity({
  name: 'reminderLead',
  fields: () => leadFieldsType,
});

export type ReminderLead = Row<typeof reminderLeadEntity>;
export type LeadMinutes = ReminderLead['minutes'];
