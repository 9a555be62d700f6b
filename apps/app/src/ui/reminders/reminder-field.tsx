import { DEFAULT_LEAD_ID, type LeadFields } from '@all-one/domain/reminders';
import type { ReactNode } from 'react';
import { PickerButton } from '../form/picker-button';
import { useField, type FieldProps } from '../form/use-validated-form';
import { useLead } from './lead-hooks';
import { LeadPicker } from './lead-picker';
import { PermissionNotice } from './permission-notice';

interface ReminderFieldProps<Values> extends FieldProps<Values> {
  /** Absent for an item that is not stored yet. */
  readonly itemId?: string;
  readonly isAllDay: boolean;
}

/** Its value is null until the user chooses, so an untouched item keeps following the default lead. */
export function ReminderField<Values>({
  form,
  name,
  label,
  itemId = DEFAULT_LEAD_ID,
  isAllDay,
}: ReminderFieldProps<Values>): ReactNode {
  const { value: chosenLead, onChange } = useField<LeadFields>(form, name);
  const storedLead = useLead(itemId);
  const lead = chosenLead ? chosenLead.minutes : storedLead;
  if (lead === undefined) return null;
  return (
    <>
      <LeadPicker
        title={label}
        value={lead}
        isAllDay={isAllDay}
        onChange={(minutes) => onChange({ minutes })}
        renderButton={(valueText, openSheet) => (
          <PickerButton label={label} icon="bell-outline" valueText={valueText} onPress={openSheet} />
        )}
      />
      {lead !== null && <PermissionNotice />}
    </>
  );
}
