import {
  convertToSavedEventDraft,
  savedEventEntity,
  validateSavedEventDraft,
  type SavedEvent,
  type SavedEventDraft,
} from '@all-one/domain/calendar';
import { createRecord, editRecord } from '@all-one/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommandContext, useToday } from '../../../services';
import {
  BooleanField,
  ChoiceField,
  FormScreen,
  MoreOptions,
  NumberField,
  RecordLoader,
  spacing,
  TextField,
  TimeField,
  useFieldValue,
  useMutations,
  useValidatedForm,
  VStack,
  type Form,
} from '../../../ui';
import { RepeatField } from '../../../ui/repeat/repeat-field';
import { useDeleteSavedEvent } from '../use-saved-events';
import { useCalendarChoices } from './use-calendar-choices';

function omitLengthFields<Draft extends Partial<SavedEventDraft>>({
  days,
  hours,
  minutes,
  ...fields
}: Draft): Omit<Draft, 'days' | 'hours' | 'minutes'> {
  return fields;
}

function LengthFields({ form }: { form: Form<SavedEventDraft> }): ReactNode {
  const isAllDay = useFieldValue(form, 'isAllDay');
  if (isAllDay) return <NumberField form={form} name="days" label="Days" isInteger selectTextOnFocus />;
  return (
    <>
      <View style={styles.row}>
        <VStack fill>
          <NumberField form={form} name="hours" label="Hours" isInteger selectTextOnFocus />
        </VStack>
        <VStack fill>
          <NumberField form={form} name="minutes" label="Minutes" isInteger selectTextOnFocus />
        </VStack>
      </View>
      <TimeField form={form} name="startTime" label="Usual start time" isOptional />
    </>
  );
}

function SavedEventForm({ saved }: { saved?: SavedEvent }): ReactNode {
  const context = useCommandContext();
  const today = useToday();
  const { transact } = useMutations();
  const deleteSavedEvent = useDeleteSavedEvent();
  const calendarOptions = useCalendarChoices()?.options ?? [];
  const form = useValidatedForm({
    validate: validateSavedEventDraft,
    initialValues: convertToSavedEventDraft(saved),
    onSubmit: (values, changes) =>
      transact([
        saved
          ? editRecord(savedEventEntity, saved, omitLengthFields(changes))
          : createRecord(context, savedEventEntity, omitLengthFields(values)),
      ]),
  });
  return (
    <FormScreen
      title={saved ? 'Edit saved event' : 'New saved event'}
      form={form}
      onDelete={saved && (() => deleteSavedEvent(saved))}
    >
      <TextField form={form} name="title" label="Title" autoFocus={!saved} />
      <BooleanField form={form} name="isAllDay" label="All day" />
      <LengthFields form={form} />
      {calendarOptions.length > 1 && (
        <ChoiceField
          form={form}
          name="calendarSpaceId"
          label="Calendar"
          options={[{ value: null, label: 'Last used' }, ...calendarOptions]}
        />
      )}
      <RepeatField form={form} name="repeat" label="Repeat" startDate={today} isStartDateOpen />
      <MoreOptions isInitiallyOpen={Boolean(saved?.place || saved?.notes)}>
        <TextField form={form} name="place" label="Place" />
        <TextField form={form} name="notes" label="Notes" multiline />
      </MoreOptions>
    </FormScreen>
  );
}

export function NewSavedEventScreen(): ReactNode {
  return <SavedEventForm />;
}

export function EditSavedEventScreen(): ReactNode {
  return <RecordLoader entity={savedEventEntity}>{(saved) => <SavedEventForm saved={saved} />}</RecordLoader>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
