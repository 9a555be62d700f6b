import {
  calendarEntity,
  calendarPreferenceEntity,
  isCalendarHidden,
  pickUnusedColor,
  setCalendarHidden,
  type Calendar,
} from '@all-one/domain/calendar';
import { createRecord, editRecord, selectAll, type FieldsOf, type Operation } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useQuery } from '../../services';
import {
  ColorField,
  FormSheet,
  IconTile,
  IMPORT_ACTION,
  ItemList,
  Screen,
  TextField,
  useMutations,
  useValidatedForm,
} from '../../ui';
import { ShareableItemRow } from '../../ui/sharing/shareable-item-row';
import { LayerSection } from './layer-section';
import { useFileExport } from '../../ui/transfer/use-file-export';

type CalendarFields = FieldsOf<typeof calendarEntity>;

interface CalendarSheetProps {
  readonly title: string;
  readonly initialValues: CalendarFields;
  readonly buildOperation: (values: CalendarFields, changes: Partial<CalendarFields>) => Operation;
  readonly onDismiss: () => void;
}

function CalendarSheet({ initialValues, buildOperation, ...props }: CalendarSheetProps): ReactNode {
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: calendarEntity.validateFields,
    initialValues,
    onSubmit: (values, changes) => transact([buildOperation(values, changes)]),
  });
  return (
    <FormSheet form={form} {...props}>
      <TextField form={form} name="name" label="Name" autoFocus={initialValues.name === ''} />
      <ColorField form={form} name="color" label="Colour" />
    </FormSheet>
  );
}

function CalendarRow({ calendar, isHidden }: { calendar: Calendar; isHidden: boolean }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const exportFile = useFileExport();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ShareableItemRow
        entity={calendarEntity}
        item={calendar}
        summary={isHidden ? 'Hidden' : undefined}
        leading={<IconTile name={isHidden ? 'eye-off-outline' : 'calendar-blank'} color={calendar.color} />}
        selection={{ role: 'checkbox', isSelected: !isHidden }}
        actions={[
          { label: 'Change colour', icon: 'palette-outline', onPress: () => setIsEditing(true) },
          {
            label: 'Export as ICS',
            icon: 'export-variant',
            onPress: () =>
              exportFile((formats, environment) => formats.exportCalendar(environment, calendar)),
          },
        ]}
        onPress={() => transact(setCalendarHidden(context, calendar, !isHidden))}
      />
      {isEditing && (
        <CalendarSheet
          title="Edit calendar"
          initialValues={calendar}
          buildOperation={(_values, changes) => editRecord(calendarEntity, calendar, changes)}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function CalendarsScreen(): ReactNode {
  const context = useCommandContext();
  const calendars = useQuery(selectAll(calendarEntity));
  const preferences = useQuery(selectAll(calendarPreferenceEntity));
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title="Calendars" subtitle="Tick the ones to show">
      <ItemList
        items={preferences && calendars}
        renderItem={(calendar) => (
          <CalendarRow calendar={calendar} isHidden={isCalendarHidden(preferences ?? [], calendar.spaceId)} />
        )}
        footer={<LayerSection />}
        empty={{
          icon: 'calendar-multiple',
          message: 'Keep a calendar for work, study or family.',
          secondaryAction: IMPORT_ACTION,
        }}
        addAction={{ label: 'New calendar', onPress: () => setIsAdding(true) }}
      />
      {isAdding && (
        <CalendarSheet
          title="New calendar"
          initialValues={{ name: '', color: pickUnusedColor(calendars ?? []) }}
          buildOperation={(values) => createRecord(context, calendarEntity, values)}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
