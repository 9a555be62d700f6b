import { listDates, type DateRange } from '../common/index.ts';
import { overlapsRange, type CalendarItem } from './items.ts';

/** An item drawn across the columns of its dates. Both column indexes are inclusive. */
export interface Bar {
  readonly item: CalendarItem;
  readonly laneIndex: number;
  readonly firstColumn: number;
  readonly lastColumn: number;
}

export interface BarColumn {
  readonly date: string;
  readonly itemCount: number;
  /** Those among them that belong to other modules. */
  readonly readOnlyCount: number;
  /** The items of this date that found no lane. */
  readonly hiddenCount: number;
}

/** Stacks `items`, which are in start order, into at most `laneCount` lanes over the dates of `range`. */
export function layOutBars(
  items: readonly CalendarItem[],
  range: DateRange,
  laneCount: number,
): { bars: Bar[]; columns: BarColumn[] } {
  const dates = listDates(range);
  const columns = dates.map((date) => ({
    date,
    itemCount: 0,
    readOnlyCount: 0,
    usedLanes: new Set<number>(),
  }));
  const laneIndexes = Array.from({ length: laneCount }, (_, index) => index);
  const itemsInRange = items.filter((item) => overlapsRange(item, range));
  const bars: Bar[] = [];

  function placeItem(item: CalendarItem): void {
    const firstColumn = Math.max(0, dates.indexOf(item.startDate));
    const lastColumn = item.endDate > range.to ? dates.length - 1 : dates.indexOf(item.endDate);
    const spannedColumns = columns.slice(firstColumn, lastColumn + 1);
    const laneIndex = laneIndexes.find((index) =>
      spannedColumns.every(({ usedLanes }) => !usedLanes.has(index)),
    );
    for (const column of spannedColumns) {
      column.itemCount += 1;
      if (item.isReadOnly) column.readOnlyCount += 1;
    }
    if (laneIndex === undefined) return;
    for (const column of spannedColumns) column.usedLanes.add(laneIndex);
    bars.push({ item, laneIndex, firstColumn, lastColumn });
  }

  // Multi-day items go first, because each needs one lane that is free on all its dates.
  itemsInRange.filter(({ startDate, endDate }) => startDate !== endDate).forEach(placeItem);
  const singleDayItems = itemsInRange.filter(({ startDate, endDate }) => startDate === endDate);
  // Other modules' read-only items get the lanes that events leave.
  singleDayItems.filter(({ isReadOnly }) => !isReadOnly).forEach(placeItem);
  singleDayItems.filter(({ isReadOnly }) => isReadOnly).forEach(placeItem);
  return {
    bars,
    columns: columns.map(({ date, itemCount, readOnlyCount, usedLanes }) => ({
      date,
      itemCount,
      readOnlyCount,
      hiddenCount: itemCount - usedLanes.size,
    })),
  };
}
