import {
  isCreateOperation,
  readRows,
  selectByKeys,
  type CommandContext,
  type DataStore,
  type Operation,
} from '@all-one/sync';
import { eventEntity } from '../calendar/entities.ts';
import { reminderLeadEntity, type LeadFields } from './entities.ts';
import { setReminderLead } from './leads.ts';

interface EventLeadOptions {
  /** The event that the operations edit. Absent for a new event. */
  readonly eventId?: string;
  /** Set only if the user chose a lead in the form. */
  readonly chosenLead?: LeadFields | null;
}

/**
 * Appends the lead of the event that `operations` create or edit. Without a chosen one, an event
 * that an edit splits off a series takes that series' own lead.
 */
export async function appendEventLead(
  store: DataStore,
  context: CommandContext,
  operations: readonly Operation[],
  { eventId, chosenLead }: EventLeadOptions,
): Promise<readonly Operation[]> {
  const creation = operations.find(
    (operation) => operation.entity === eventEntity.name && isCreateOperation(operation),
  );
  const [inheritedLead] =
    creation && eventId ? await readRows(store, selectByKeys(reminderLeadEntity, 'id', [eventId])) : [];
  const lead = chosenLead ?? inheritedLead;
  const targetId = creation?.id ?? eventId;
  return lead && targetId ? [...operations, ...setReminderLead(context, targetId, lead.minutes)] : operations;
}
