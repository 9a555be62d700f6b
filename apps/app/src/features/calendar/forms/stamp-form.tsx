import {
  addStampedEvents,
  compareItems,
  convertStampToItem,
  createDraftFromSaved,
  DEFAULT_TIMES,
  findSavedSpaceId,
  getPeriodRange,
  toggleStamp,
  validateStampDraft,
  viewableDateType,
  type SavedEvent,
  type StampDraft,
} from '@all-one/domain/calendar';
import { addMonths, formatCount, getMonth } from '@all-one/domain/common';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommandContext, useTimeZone, useToday } from '../../../services';
import {
  FieldMessage,
  FormScreen,
  NotFoundScreen,
  PeriodSwitcher,
  playSelectionHaptic,
  spacing,
  TimeField,
  useField,
  useFormatter,
  useMutations,
  useValidatedForm,
  useValidParam,
} from '../../../ui';
import { useOccurrences } from '../../../ui/calendar/use-occurrences';
import { useSavedEvents } from '../use-saved-events';
import { MonthGrid } from '../views/month-grid';
import { CalendarField } from './calendar-field';
import { returnToCalendar } from './return-to-calendar';
import { SavedEventChips } from './saved-event-chips';
import { useCalendarChoices, type CalendarChoices } from './use-calendar-choices';

interface StampGridProps {
  readonly initialDate: string;
  readonly stamps: StampDraft['stamps'];
  readonly choices: CalendarChoices;
  readonly onDayPress: (date: string) => void;
}

/** Draws the new events in colour, ahead of the existing ones in grey. */
function StampGrid({ initialDate, stamps, choices, onDayPress }: StampGridProps): ReactNode {
  const { formatDate } = useFormatter();
  const [month, setMonth] = useState(getMonth(initialDate));
  const occurrences = useOccurrences(getPeriodRange('month', `${month}-01`)) ?? [];
  const existingItems = occurrences.map((occurrence) => ({ ...occurrence, color: 'gray' as const }));
  const newItems = stamps.map((stamp) => convertStampToItem(stamp, choices.calendars)).sort(compareItems);
  const stepMonth = (direction: -1 | 1): void => setMonth(addMonths(month, direction));
  return (
    <View style={styles.fullWidth}>
      <PeriodSwitcher unit="month" title={formatDate(`${month}-01`, 'monthYear')} onStep={stepMonth} />
      <MonthGrid
        month={month}
        items={[...newItems, ...existingItems]}
        preferredHeight={0}
        onDayPress={onDayPress}
        onStep={stepMonth}
      />
    </View>
  );
}

interface StampFormProps {
  readonly savedEvents: readonly SavedEvent[];
  readonly initialSaved: SavedEvent;
  readonly choices: CalendarChoices;
}

function StampForm({ savedEvents, initialSaved, choices }: StampFormProps): ReactNode {
  const context = useCommandContext();
  const today = useToday();
  const timeZone = useTimeZone();
  const { transact } = useMutations();
  const initialDate = useValidParam('date', viewableDateType) ?? today;
  const [saved, setSaved] = useState(initialSaved);
  const form = useValidatedForm({
    validate: validateStampDraft,
    initialValues: {
      startTime: initialSaved.startTime ?? DEFAULT_TIMES.start,
      calendarSpaceId: findSavedSpaceId(initialSaved, choices),
      stamps: [],
    },
    onSubmit: ({ stamps }) => transact(addStampedEvents(context, stamps)),
  });
  const { value, error, onChange } = useField<StampDraft['stamps']>(form, 'stamps');
  const stamps = value ?? [];

  function selectSavedEvent(selected: SavedEvent): void {
    setSaved(selected);
    form.setValue('startTime', selected.startTime ?? DEFAULT_TIMES.start);
    form.setValue('calendarSpaceId', findSavedSpaceId(selected, choices));
  }

  function toggleDate(date: string): void {
    const { startTime, calendarSpaceId } = form.getValues() as StampDraft;
    playSelectionHaptic();
    onChange(
      toggleStamp(
        stamps,
        createDraftFromSaved({ ...saved, calendarSpaceId }, { ...choices, date, time: startTime, timeZone }),
      ),
    );
  }

  return (
    <FormScreen
      title="Add to several days"
      form={form}
      submitLabel={stamps.length === 0 ? 'Add events' : `Add ${formatCount(stamps.length, 'event')}`}
      onSaved={() => returnToCalendar(stamps[0]?.startDate ?? initialDate)}
    >
      <SavedEventChips savedEvents={savedEvents} selectedId={saved.id} onSelect={selectSavedEvent} />
      <View>
        <View style={styles.fullWidth}>
          <FieldMessage error={error} hint="Tap a day to add it. Tap again to take it off." />
        </View>
        <StampGrid initialDate={initialDate} stamps={stamps} choices={choices} onDayPress={toggleDate} />
      </View>
      {!saved.isAllDay && <TimeField form={form} name="startTime" label="Start time" />}
      <CalendarField form={form} name="calendarSpaceId" choices={choices} />
    </FormScreen>
  );
}

export function StampScreen(): ReactNode {
  const { savedId } = useLocalSearchParams();
  const choices = useCalendarChoices();
  const savedEvents = useSavedEvents();
  if (!choices || !savedEvents) return null;
  const initialSaved = savedEvents.find(({ id }) => id === savedId) ?? savedEvents[0];
  return initialSaved ? (
    <StampForm savedEvents={savedEvents} initialSaved={initialSaved} choices={choices} />
  ) : (
    <NotFoundScreen />
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.lg } });
