import { getPeriodRange, lastsWholeDay } from '@all-one/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FloatingButton } from '../../../ui';
import { useCalendarItems } from '../use-calendar-items';
import { PeriodSwipe } from './period-swipe';
import { TimeGrid } from './time-grid';
import { AllDayRow, WeekStrip } from './time-grid-header';
import type { ViewProps } from './view-props';

/** The week view and the day view. */
export function TimeView({ unit, date, addAction, onStep }: ViewProps & { unit: 'week' | 'day' }): ReactNode {
  const range = getPeriodRange(unit, date);
  const items = useCalendarItems(range) ?? [];
  return (
    <>
      <PeriodSwipe onStep={onStep} style={styles.fill}>
        <WeekStrip date={date} marksDate={unit === 'day'} />
        <AllDayRow items={items.filter(lastsWholeDay)} range={range} />
        <TimeGrid items={items.filter((item) => !lastsWholeDay(item))} range={range} />
      </PeriodSwipe>
      <FloatingButton {...addAction} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
