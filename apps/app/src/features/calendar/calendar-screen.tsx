import {
  calendarSettingsEntity,
  calendarViewType,
  getWeekRange,
  setCalendarView,
  stepPeriod,
  viewableDateType,
  type CalendarView,
  type PeriodUnit,
} from '@all-one/domain/calendar';
import { getMonth, getWeekStart } from '@all-one/domain/common';
import { selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommandContext, useQuery, useToday } from '../../services';
import {
  DateTimePicker,
  HStack,
  IMPORT_ACTION,
  MenuButton,
  PeriodSwitcher,
  Screen,
  SegmentedControl,
  spacing,
  useFormatter,
  useMutations,
  useValidParam,
  VStack,
  type Formatter,
  type Option,
} from '../../ui';
import { PlanCalendarSwitch } from '../../ui/plan/plan-calendar-switch';
import { useSelectedDate, type DateSelector } from '../../ui/use-selected-date';
import { createEvent, ViewActionsProvider } from './view-actions-provider';
import { AgendaView } from './views/agenda-view';
import { MonthView } from './views/month-view';
import { TimeView } from './views/time-view';

const VIEW_OPTIONS: readonly Option<CalendarView>[] = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
  { value: 'agenda', label: 'Agenda' },
];

function formatPeriodTitle(unit: PeriodUnit, date: string, { formatDate }: Formatter): string {
  if (unit === 'day') return formatDate(date, 'medium');
  const { from, to } = getWeekRange(date);
  if (unit === 'month' || getMonth(from) === getMonth(to)) return formatDate(date, 'monthYear');
  return `${formatDate(from, 'shortMonth')} – ${formatDate(to, 'shortMonth')} ${to.slice(0, 4)}`;
}

function CalendarMenu({ date, onSelectDate }: { date: string; onSelectDate: DateSelector }): ReactNode {
  const [isPickingDate, setIsPickingDate] = useState(false);

  function goToDate(pickedDate: string): void {
    setIsPickingDate(false);
    onSelectDate(pickedDate);
  }

  return (
    <>
      <MenuButton
        title="Calendar"
        actions={[
          {
            label: 'Saved events',
            icon: 'bookmark-outline',
            onPress: () => router.navigate({ pathname: '/calendar/saved-events', params: { date } }),
          },
          {
            label: 'Calendars and sharing',
            icon: 'calendar-multiple',
            onPress: () => router.navigate('/calendar/calendars'),
          },
          { label: 'Go to date', icon: 'calendar-search', onPress: () => setIsPickingDate(true) },
          IMPORT_ACTION,
        ]}
      />
      {isPickingDate && (
        <DateTimePicker
          mode="date"
          label="Go to date"
          value={date}
          onSelect={goToDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

function CalendarBody({ view }: { view: CalendarView }): ReactNode {
  const context = useCommandContext();
  const formatter = useFormatter();
  const { transact } = useMutations();
  const today = useToday();
  const [date, selectDate] = useSelectedDate(viewableDateType);
  const unit = view === 'agenda' ? 'month' : view;
  const showsToday = unit === 'week' ? getWeekStart(date) === getWeekStart(today) : date === today;
  const onStep = (direction: -1 | 1): void => selectDate(stepPeriod(unit, date, direction, today));
  const viewProps = { date, onStep, addAction: { label: 'New event', onPress: () => createEvent({ date }) } };

  function selectView(selectedView: CalendarView): void {
    router.setParams({ view: selectedView });
    void transact(setCalendarView(context, selectedView));
  }

  return (
    <ViewActionsProvider onSelectDate={selectDate}>
      <HStack gap="xs" style={styles.toolbar}>
        <VStack fill>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={selectView} />
        </VStack>
        <CalendarMenu date={date} onSelectDate={selectDate} />
      </HStack>
      <PeriodSwitcher
        unit={unit}
        title={formatPeriodTitle(unit, date, formatter)}
        onStep={onStep}
        onReset={showsToday ? undefined : () => selectDate(undefined)}
      />
      {view === 'month' && <MonthView {...viewProps} />}
      {view === 'agenda' && <AgendaView {...viewProps} />}
      {unit !== 'month' && <TimeView unit={unit} {...viewProps} />}
    </ViewActionsProvider>
  );
}

/** The view that an address last named, or else the one that the user last chose. Undefined while loading. */
function useCalendarView(): CalendarView | undefined {
  const settings = useQuery(selectAll(calendarSettingsEntity));
  const viewParam = useValidParam('view', calendarViewType);
  const [view, setView] = useState(viewParam);
  if (viewParam && viewParam !== view) setView(viewParam);
  return view ?? (settings && (settings[0]?.view ?? 'month'));
}

export function CalendarScreen(): ReactNode {
  const view = useCalendarView();
  return (
    <Screen variant="tab" title="Calendar" headerActions={<PlanCalendarSwitch current="calendar" />}>
      {view && <CalendarBody view={view} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingLeft: spacing.lg, paddingRight: spacing.sm } });
