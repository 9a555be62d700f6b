import {
  convertDraftToFields,
  convertFieldsToDraft,
  eventEntity,
  eventExceptionEntity,
  findOccurrenceFields,
  pickChangedFields,
  validateEventDraft,
  viewableDateType,
  type CalendarEvent,
  type StoredSeries,
} from '@all-one/domain/calendar';
import { pinClampedDay } from '@all-one/domain/recurrence';
import { selectChildren } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useQuery, useTimeZone } from '../../../services';
import { FormScreen, RecordLoader, TextField, useValidatedForm, useValidParam } from '../../../ui';
import { useOccurrenceActions } from '../use-occurrence-actions';
import { EventFields } from './event-fields';
import { useCalendarChoices, type CalendarChoices } from './use-calendar-choices';

function EditEventForm({ series, choices }: { series: StoredSeries; choices: CalendarChoices }): ReactNode {
  const { event } = series;
  const timeZone = useTimeZone();
  const { editOccurrence, deleteOccurrence, scopeSheet } = useOccurrenceActions();
  const occurrenceDate = useValidParam('date', viewableDateType) ?? event.timing.startDate;
  const [initialFields] = useState(() => ({
    ...findOccurrenceFields(series, occurrenceDate),
    repeat: event.repeat && pinClampedDay(event.repeat, event.timing.startDate, occurrenceDate),
  }));
  const form = useValidatedForm({
    validate: validateEventDraft,
    initialValues: convertFieldsToDraft(initialFields, event.spaceId, timeZone),
    async onSubmit(draft) {
      const changes = pickChangedFields(initialFields, convertDraftToFields(draft));
      if (Object.keys(changes).length === 0 && draft.calendarSpaceId === event.spaceId) return true;
      return editOccurrence({ event, occurrenceDate }, changes, draft.calendarSpaceId);
    },
  });

  return (
    <FormScreen title="Event" form={form} onRequestDelete={() => deleteOccurrence({ event, occurrenceDate })}>
      <TextField form={form} name="title" label="Title" />
      <EventFields
        form={form}
        choices={choices}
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
