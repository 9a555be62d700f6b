import {
  createLeadLookup,
  DEFAULT_LEAD_ID,
  reminderLeadEntity,
  setReminderLead,
  type LeadMinutes,
} from '@all-one/domain/reminders';
import { selectByKeys } from '@all-one/sync';
import { useCommandContext, useQuery } from '../../services';
import { useMutations } from '../snackbar/snackbar';

/** The item's own lead, or else the default. Undefined while loading. */
export function useLead(itemId: string): LeadMinutes | undefined {
  const leads = useQuery(selectByKeys(reminderLeadEntity, 'id', [DEFAULT_LEAD_ID, itemId]));
  return leads && createLeadLookup(leads)(itemId);
}

export function useSetLead(itemId: string): (minutes: LeadMinutes) => void {
  const context = useCommandContext();
  const { transact } = useMutations();
  return (minutes) => void transact(setReminderLead(context, itemId, minutes));
}
