import { saveAsReusable, validateEventDraft, type EventDraft } from '@all-one/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommandContext } from '../../../services';
import { Button, MoreOptions, TextField, useFieldValue, useMutations, type Form } from '../../../ui';
import { ReminderField } from '../../../ui/reminders/reminder-field';
import { RepeatField } from '../../../ui/repeat/repeat-field';
import { useSavedEvents } from '../use-saved-events';
import { CalendarField } from './calendar-field';
import { TimeZoneField } from './time-zone-field';
import { getDraft, TimingFields } from './timing-fields';
import type { CalendarChoices } from './use-calendar-choices';

function SaveAsReusableButton({ form }: { form: Form<EventDraft> }): ReactNode {
  const context = useCommandContext();
  const savedEvents = useSavedEvents() ?? [];
  const { transact, showMessage } = useMutations();

  async function saveDraft(): Promise<void> {
    const result = validateEventDraft(form.getValues());
    // Submitting an invalid form saves nothing, and shows its errors.
    if (result.issues) await form.submit();
    else if (await transact(saveAsReusable(context, result.values, savedEvents)))
      showMessage('Added to saved events');
  }

  return (
    <Button label="Save as reusable" icon="bookmark-plus-outline" onPress={saveDraft} style={styles.button} />
  );
}

interface EventFieldsProps {
  readonly form: Form<EventDraft>;
  readonly choices: CalendarChoices;
  /** Opens "More options". */
  readonly hasDetails: boolean;
  /** Absent for a new event. */
  readonly eventId?: string;
}

/** The fields under an event form's title. */
export function EventFields({ form, choices, hasDetails, eventId }: EventFieldsProps): ReactNode {
  const startDate = useFieldValue(form, 'startDate') ?? getDraft(form).startDate;
  const isAllDay = useFieldValue(form, 'isAllDay');
  return (
    <>
      <CalendarField form={form} name="calendarSpaceId" choices={choices} />
      <TimingFields form={form} />
      <RepeatField form={form} name="repeat" label="Repeat" startDate={startDate} />
      <MoreOptions key={String(hasDetails)} isInitiallyOpen={hasDetails}>
        <ReminderField
          form={form}
          name="reminderLead"
          label="Reminder"
          itemId={eventId}
          isAllDay={isAllDay === true}
        />
        <TextField form={form} name="place" label="Place" />
        <TextField form={form} name="notes" label="Notes" multiline />
        {!isAllDay && <TimeZoneField form={form} name="timeZone" label="Time zone" />}
      </MoreOptions>
      <SaveAsReusableButton form={form} />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
