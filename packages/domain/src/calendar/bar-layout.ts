import { listDates, type DateRange } from '../common/index.ts';
import { overlapsRange, type CalendarItem } from './items.ts';

/** An item drawn across the columns of its dates. Both column indexes are inclusive. */
export interface Bar<Item> {
  readonly item: Item;
  readonly laneIndex: number;
  readonly firstColumn: number;
  readonly lastColumn: number;
}

export interface BarLayout<Item> {
  readonly bars: readonly Bar<Item>[];
  /** For each column, the number of items without a bar. A column that has any keeps its last lane free. */
  readonly hiddenCounts: readonly number[];
}

/** Stacks `items`, which are in start order, into at most `laneCount` lanes over the dates of `range`. */
export function layOutBars<Item extends CalendarItem>(
  items: readonly Item[],
  range: DateRange,
  laneCount: number,
): BarLayout<Item> {
  const dates = listDates(range);
  const spans = items
    .filter((item) => overlapsRange(item, range))
    .map((item) => ({
      item,
      firstColumn: Math.max(0, dates.indexOf(item.startDate)),
      lastColumn: item.endDate > range.to ? dates.length - 1 : dates.indexOf(item.endDate),
    }));
  const columns = dates.map(() => ({ usedLanes: new Set<number>(), itemCount: 0, barCount: 0 }));
  const getColumns = ({ firstColumn, lastColumn }: (typeof spans)[number]): typeof columns =>
    columns.slice(firstColumn, lastColumn + 1);
  const laneIndexes = Array.from({ length: laneCount }, (_, index) => index);

  // Multi-day bars go first, because each needs one lane that is free on all its dates.
  const placedBars = [
    ...spans.filter((span) => span.firstColumn !== span.lastColumn),
    ...spans.filter((span) => span.firstColumn === span.lastColumn),
  ].flatMap((span) => {
    const spannedColumns = getColumns(span);
    for (const column of spannedColumns) column.itemCount += 1;
    const laneIndex = laneIndexes.find((index) =>
      spannedColumns.every(({ usedLanes }) => !usedLanes.has(index)),
    );
    if (laneIndex === undefined) return [];
    for (const column of spannedColumns) column.usedLanes.add(laneIndex);
    return { ...span, laneIndex };
  });

  const bars = placedBars.filter(
    (bar) =>
      bar.laneIndex < laneCount - 1 ||
      getColumns(bar).every(({ usedLanes, itemCount }) => usedLanes.size === itemCount),
  );
  for (const column of bars.flatMap(getColumns)) column.barCount += 1;
  return { bars, hiddenCounts: columns.map(({ itemCount, barCount }) => itemCount - barCount) };
}
