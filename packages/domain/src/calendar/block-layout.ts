import { clipSpanToDate, type CalendarItem } from './items.ts';
import { MINUTES_PER_DAY } from './wall-time.ts';

/** A shorter item is drawn this long, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

/** A rectangle in one day of a time grid. `left` and `width` are fractions of the day's width. */
export interface BlockFrame {
  readonly startMinute: number;
  readonly endMinute: number;
  readonly left: number;
  readonly width: number;
}

export interface Block extends BlockFrame {
  readonly item: CalendarItem;
}

/** Stands for the items at its time that found no column. */
export interface OverflowBlock extends BlockFrame {
  readonly itemCount: number;
}

export interface DayLayout {
  readonly blocks: readonly Block[];
  readonly overflows: readonly OverflowBlock[];
}

type Interval = Pick<BlockFrame, 'startMinute' | 'endMinute'>;

function overlaps(left: Interval, right: Interval): boolean {
  return left.startMinute < right.endMinute && right.startMinute < left.endMinute;
}

function getDrawnInterval(item: CalendarItem, date: string): Interval {
  const clipped = clipSpanToDate(item, date);
  const startMinute = Math.min(clipped.startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  return { startMinute, endMinute: Math.max(clipped.endMinute, startMinute + MIN_BLOCK_MINUTES) };
}

/** Splits intervals in start order wherever none of them is running. */
function splitIntoClusters<Entry extends Interval>(intervals: readonly Entry[]): Entry[][] {
  const clusters: Entry[][] = [];
  let clusterEnd = 0;
  for (const interval of intervals) {
    if (interval.startMinute >= clusterEnd) clusters.push([]);
    clusters.at(-1)?.push(interval);
    clusterEnd = Math.max(clusterEnd, interval.endMinute);
  }
  return clusters;
}

function layOutCluster(
  cluster: readonly (Interval & { item: CalendarItem })[],
  maxColumnCount: number,
): DayLayout {
  const columnEnds: number[] = [];
  const entries = cluster.map((interval) => {
    const freeColumn = columnEnds.findIndex((endMinute) => endMinute <= interval.startMinute);
    const column = freeColumn === -1 ? columnEnds.length : freeColumn;
    columnEnds[column] = interval.endMinute;
    return { ...interval, column };
  });
  const columnCount = Math.min(columnEnds.length, maxColumnCount);
  const overflowColumn = columnEnds.length > maxColumnCount ? maxColumnCount - 1 : columnCount;

  const blocks: Block[] = entries
    .filter(({ column }) => column < overflowColumn)
    .map(({ column, ...entry }) => {
      // A block widens over the columns to its right that are free at its time.
      const blockingColumns = entries.filter((other) => other.column > column && overlaps(other, entry));
      const endColumn = Math.min(
        columnCount,
        ...blockingColumns.map((other) => Math.min(other.column, overflowColumn)),
      );
      return { ...entry, left: column / columnCount, width: (endColumn - column) / columnCount };
    });

  const overflows: OverflowBlock[] = [];
  for (const [first, ...others] of splitIntoClusters(
    entries.filter(({ column }) => column >= overflowColumn),
  )) {
    if (!first) continue;
    const frame = {
      startMinute: first.startMinute,
      endMinute: Math.max(first.endMinute, ...others.map(({ endMinute }) => endMinute)),
      left: overflowColumn / columnCount,
      width: 1 / columnCount,
    };
    if (others.length === 0) blocks.push({ ...frame, item: first.item });
    else overflows.push({ ...frame, itemCount: others.length + 1 });
  }
  return { blocks, overflows };
}

/** Puts the overlapping ones among `items`, which touch `date` and are in start order, side by side. */
export function layOutDay(items: readonly CalendarItem[], date: string, maxColumnCount: number): DayLayout {
  const intervals = items.map((item) => ({ item, ...getDrawnInterval(item, date) }));
  const layouts = splitIntoClusters(intervals).map((cluster) => layOutCluster(cluster, maxColumnCount));
  return {
    blocks: layouts.flatMap(({ blocks }) => blocks),
    overflows: layouts.flatMap(({ overflows }) => overflows),
  };
}

/** `fraction` is the position across the day's width, from 0 to 1. */
export function findBlockAt({ blocks }: DayLayout, minute: number, fraction: number): Block | undefined {
  return blocks.find(
    ({ startMinute, endMinute, left, width }) =>
      minute >= startMinute && minute < endMinute && fraction >= left && fraction < left + width,
  );
}
