import {
  addEvent,
  convertDraftToFields,
  createDraftFromSaved,
  createEventDraft,
  eventTitleType,
  findRepeatEndIssue,
  mergeDraftEdits,
  validateEventDraft,
  viewableDateType,
  type EventDraft,
  type SavedEvent,
} from '@all-one/domain/calendar';
import { timeType } from '@all-one/domain/common';
import { appendEventLead } from '@all-one/domain/reminders';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useCommandContext, useServices, useSession } from '../../../services';
import {
  FormScreen,
  navigateBack,
  TextField,
  useMutations,
  useValidatedForm,
  useValidParam,
  type FieldName,
} from '../../../ui';
import { useSavedEvents } from '../use-saved-events';
import { EventFields } from './event-fields';
import { returnToCalendar } from './return-to-calendar';
import { SavedEventChips } from './saved-event-chips';
import { getDraft } from './timing-fields';
import { useCalendarChoices, type CalendarChoices } from './use-calendar-choices';

function NewEventForm({
  choices,
  savedEvents,
}: {
  choices: CalendarChoices;
  savedEvents: readonly SavedEvent[];
}): ReactNode {
  const context = useCommandContext();
  const { store } = useSession();
  const { clock } = useServices();
  const { transact } = useMutations();
  const { savedId, returnTo } = useLocalSearchParams();
  const date = useValidParam('date', viewableDateType);
  const time = useValidParam('time', timeType);
  const title = useValidParam('title', eventTitleType);

  /** The values that the form proposes, before any edit. */
  function proposeDraft(saved: SavedEvent | undefined): EventDraft {
    const now = clock.localTime.getSnapshot();
    const draft = createEventDraft(choices.defaultSpaceId, now, {
      date,
      time: time ?? saved?.startTime ?? undefined,
      title,
    });
    if (!saved) return draft;
    return createDraftFromSaved(saved, {
      ...choices,
      date: draft.startDate,
      time: draft.startTime,
      timeZone: now.timeZone,
    });
  }

  async function saveEvent(draft: EventDraft): Promise<boolean> {
    const operations = addEvent(context, draft.calendarSpaceId, convertDraftToFields(draft));
    return transact(await appendEventLead(store, context, operations, { chosenLead: draft.reminderLead }));
  }

  const [proposal, setProposal] = useState(() => {
    const saved = savedEvents.find(({ id }) => id === savedId);
    return { saved, draft: proposeDraft(saved) };
  });
  const form = useValidatedForm({
    validate: validateEventDraft,
    initialValues: { ...proposal.draft, reminderLead: null },
    onSubmit: async (draft) => findRepeatEndIssue(draft) ?? saveEvent(draft),
  });

  function applySavedEvent(saved: SavedEvent): void {
    const draft = proposeDraft(saved);
    const merged = mergeDraftEdits(proposal.draft, getDraft(form), draft);
    for (const [name, value] of Object.entries(merged)) form.setValue(name as FieldName<EventDraft>, value);
    setProposal({ saved, draft });
    Keyboard.dismiss();
  }

  return (
    <FormScreen
      title="New event"
      form={form}
      onSaved={returnTo === 'calendar' ? () => returnToCalendar(getDraft(form).startDate) : navigateBack}
    >
      <TextField form={form} name="title" label="Title" autoFocus={savedId === undefined} />
      <SavedEventChips savedEvents={savedEvents} selectedId={proposal.saved?.id} onSelect={applySavedEvent} />
      <EventFields
        form={form}
        choices={choices}
        hasDetails={Boolean(proposal.draft.place || proposal.draft.notes)}
      />
    </FormScreen>
  );
}

export function NewEventScreen(): ReactNode {
  const choices = useCalendarChoices();
  const savedEvents = useSavedEvents();
  return choices && savedEvents && <NewEventForm choices={choices} savedEvents={savedEvents} />;
}
