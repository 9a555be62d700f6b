import type { ReactNode } from 'react';
import { Chip } from '../selection-controls';
import { useLead, useSetLead } from './lead-hooks';
import { LeadPicker } from './lead-picker';

/** Shows the lead of a stored item, and saves another as soon as it is chosen. */
export function ReminderChip({ itemId, isAllDay }: { itemId: string; isAllDay: boolean }): ReactNode {
  const lead = useLead(itemId);
  const setLead = useSetLead(itemId);
  if (lead === undefined) return null;
  return (
    <LeadPicker
      title="Reminder"
      value={lead}
      isAllDay={isAllDay}
      onChange={setLead}
      renderButton={(valueText, openSheet) => (
        <Chip
          label={valueText}
          icon={lead === null ? 'bell-off-outline' : 'bell-outline'}
          onPress={openSheet}
        />
      )}
    />
  );
}
