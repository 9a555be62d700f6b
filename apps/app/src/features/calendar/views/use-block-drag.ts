import {
  findBlockAt,
  getShiftedStart,
  MINUTES_PER_DAY,
  type Block,
  type DayLayout,
} from '@all-one/domain/calendar';
import { useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { playSelectionHaptic } from '../../../ui';
import { MINUTE_HEIGHT } from './time-grid-metrics';
import { useViewActions } from './view-actions';

export const DRAG_HOLD_MS = 350;
const SNAP_MINUTES = 15;

export interface DragPosition {
  readonly block: Block;
  readonly dayIndex: number;
  readonly startMinute: number;
}

interface Point {
  readonly x: number;
  readonly y: number;
}

function clampNumber(value: number, max: number): number {
  return Math.min(Math.max(0, value), max);
}

function countMinutesBetween(from: DragPosition, to: DragPosition): number {
  return (to.dayIndex - from.dayIndex) * MINUTES_PER_DAY + to.startMinute - from.startMinute;
}

/** One hold-and-drag gesture for all the blocks of a time grid. `drag` is where the held block would land. */
export function useBlockDrag(
  layouts: readonly DayLayout[],
  dayWidth: number,
): { gesture: PanGesture; drag: DragPosition | null } {
  const { moveItem } = useViewActions();
  const originRef = useRef<(DragPosition & Point) | null>(null);
  const [drag, setDrag] = useState<DragPosition | null>(null);

  function getPosition(origin: DragPosition & Point, { x, y }: Point): DragPosition {
    const draggedMinutes = (y - origin.y) / MINUTE_HEIGHT;
    const snappedMinute = Math.round((origin.startMinute + draggedMinutes) / SNAP_MINUTES) * SNAP_MINUTES;
    // A sideways move keeps a start that is off the snap grid, such as 09:05.
    const keepsTime = Math.abs(draggedMinutes) < SNAP_MINUTES / 2;
    return {
      block: origin.block,
      dayIndex: clampNumber(Math.floor(x / dayWidth), layouts.length - 1),
      startMinute: keepsTime
        ? origin.startMinute
        : clampNumber(snappedMinute, MINUTES_PER_DAY - SNAP_MINUTES),
    };
  }

  function startDrag({ x, y }: Point): void {
    const dayIndex = Math.floor(x / dayWidth);
    const layout = layouts[dayIndex];
    const block = layout && findBlockAt(layout, y / MINUTE_HEIGHT, x / dayWidth - dayIndex);
    if (!block || block.item.isReadOnly) return;
    playSelectionHaptic();
    originRef.current = { block, dayIndex, startMinute: block.startMinute, x, y };
    setDrag(originRef.current);
  }

  function updateDrag(point: Point): void {
    if (!originRef.current) return;
    const position = getPosition(originRef.current, point);
    setDrag((current) => (current && countMinutesBetween(current, position) === 0 ? current : position));
  }

  async function endDrag(event: Point & { canceled: boolean }): Promise<void> {
    const origin = originRef.current;
    if (!origin) return;
    originRef.current = null;
    const minuteCount = event.canceled ? 0 : countMinutesBetween(origin, getPosition(origin, event));
    const { item } = origin.block;
    if (minuteCount !== 0) await moveItem(item, getShiftedStart(item, minuteCount));
    setDrag(null);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: DRAG_HOLD_MS,
    onActivate: startDrag,
    onUpdate: updateDrag,
    onDeactivate: endDrag,
  });
  return { gesture, drag };
}
