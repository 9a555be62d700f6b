import {
  convertDraftToFields,
  convertFieldsToDraft,
  eventEntity,
  eventExceptionEntity,
  findOccurrenceFields,
  validateEventDraft,
  viewableDateType,
  type CalendarEvent,
  type StoredSeries,
} from '@all-one/domain/calendar';
import { pickChangedFields } from '@all-one/domain/common';
import { pinClampedDay } from '@all-one/domain/recurrence';
import { setReminderLead } from '@all-one/domain/reminders';
import { selectChildren } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useQuery, useTimeZone } from '../../../services';
import {
  FormScreen,
  RecordLoader,
  TextField,
  useMutations,
  useValidatedForm,
  useValidParam,
} from '../../../ui';
import { useOccurrenceActions } from '../use-occurrence-actions';
import { EventFields } from './event-fields';
import { useCalendarChoices, type CalendarChoices } from './use-calendar-choices';

function EditEventForm({ series, choices }: { series: StoredSeries; choices: CalendarChoices }): ReactNode {
  const { event } = series;
  const context = useCommandContext();
  const { transact } = useMutations();
  const timeZone = useTimeZone();
  const { editOccurrence, deleteOccurrence, scopeSheet } = useOccurrenceActions();
  const occurrenceDate = useValidParam('date', viewableDateType) ?? event.timing.startDate;
  const [initialFields] = useState(() => ({
    ...findOccurrenceFields(series, occurrenceDate),
    repeat: event.repeat && pinClampedDay(event.repeat, event.timing.startDate, occurrenceDate),
  }));
  const form = useValidatedForm({
    validate: validateEventDraft,
    initialValues: { ...convertFieldsToDraft(initialFields, event.spaceId, timeZone), reminderLead: null },
    async onSubmit(draft) {
      const changes = pickChangedFields(initialFields, convertDraftToFields(draft));
      const { calendarSpaceId, reminderLead } = draft;
      if (Object.keys(changes).length > 0 || calendarSpaceId !== event.spaceId) {
        return editOccurrence({ event, occurrenceDate }, changes, { calendarSpaceId, reminderLead });
      }
      return reminderLead ? transact(setReminderLead(context, event.id, reminderLead.minutes)) : true;
    },
  });

  return (
    <FormScreen
      title="Edit event"
      form={form}
      onRequestDelete={() => deleteOccurrence({ event, occurrenceDate })}
    >
      <TextField form={form} name="title" label="Title" />
      <EventFields
        form={form}
        choices={choices}
        eventId={event.id}
        hasDetails={Boolean(initialFields.place || initialFields.notes)}
      />
      {scopeSheet}
    </FormScreen>
  );
}

function EditEventLoader({ event }: { event: CalendarEvent }): ReactNode {
  const choices = useCalendarChoices();
  const exceptions = useQuery(selectChildren(eventExceptionEntity, event));
  return choices && exceptions && <EditEventForm series={{ event, exceptions }} choices={choices} />;
}

export function EditEventScreen(): ReactNode {
  return <RecordLoader entity={eventEntity}>{(event) => <EditEventLoader event={event} />}</RecordLoader>;
}
