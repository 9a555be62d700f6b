import { getPeriodRange, overlapsRange } from '@all-one/domain/calendar';
import { getMonth } from '@all-one/domain/common';
import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useCalendarItems } from '../use-calendar-items';
import { DayList } from './day-list';
import { MonthGrid } from './month-grid';
import { useViewActions } from './view-actions';
import type { ViewProps } from './view-props';

/** Leaves room under the grid for the first rows of the selected day. */
const GRID_SHARE_OF_WINDOW = 0.46;

export function MonthView({ date, addAction, onStep }: ViewProps): ReactNode {
  const { showDate } = useViewActions();
  const { height } = useWindowDimensions();
  const items = useCalendarItems(getPeriodRange('month', date));
  const dayItems = items?.filter((item) => overlapsRange(item, { from: date, to: date }));
  // Swipeable rows are slow to mount, so the grid answers a tap first.
  const days = useDeferredValue(dayItems && [[date, dayItems] as const]);
  return (
    <DayList
      days={days}
      addAction={addAction}
      header={
        <MonthGrid
          month={getMonth(date)}
          items={items ?? []}
          selectedDate={date}
          preferredHeight={height * GRID_SHARE_OF_WINDOW}
          onDayPress={showDate}
          onStep={onStep}
        />
      }
    />
  );
}
