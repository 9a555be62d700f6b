import { getPeriodRange, overlapsRange, selectOccurrenceRows } from '@all-one/domain/calendar';
import { addDays, getMonth } from '@all-one/domain/common';
import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePrefetch } from '../../../ui/use-prefetch';
import { useCalendarItems } from '../use-calendar-items';
import { DayList } from './day-list';
import { MonthGrid } from './month-grid';
import { useViewActions } from './view-actions';
import type { ViewProps } from './view-props';

/** Leaves room under the grid for the first rows of the selected day. */
const GRID_SHARE_OF_WINDOW = 0.46;
/** From any day of a month, this reaches the far ends of both neighbouring grids. */
const PREFETCH_DAY_COUNT = 68;

export function MonthView({ date, addAction, onStep }: ViewProps): ReactNode {
  const { showDate } = useViewActions();
  const gridHeight = useWindowDimensions().height * GRID_SHARE_OF_WINDOW;
  const items = useCalendarItems(getPeriodRange('month', date));
  const nearbyRange = { from: addDays(date, -PREFETCH_DAY_COUNT), to: addDays(date, PREFETCH_DAY_COUNT) };
  usePrefetch(Object.values(selectOccurrenceRows(nearbyRange)));
  const dayItems = items?.filter((item) => overlapsRange(item, { from: date, to: date }));
  // Swipeable rows are slow to mount, so the grid answers a tap first.
  const days = useDeferredValue(dayItems && [[date, dayItems] as const]);
  return (
    <DayList
      days={days}
      addAction={addAction}
      estimatedHeaderSize={gridHeight}
      header={
        <MonthGrid
          month={getMonth(date)}
          items={items ?? []}
          selectedDate={date}
          preferredHeight={gridHeight}
          onDayPress={showDate}
          onStep={onStep}
        />
      }
    />
  );
}
