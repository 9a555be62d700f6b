import {
  convertMinuteToTime,
  MINUTES_PER_DAY,
  type Block,
  type DayLayout,
  type OverflowBlock,
} from '@all-one/domain/calendar';
import { memo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useLocalTime, useToday } from '../../../services';
import { radius, spacing, useFormatter, usePalette } from '../../../ui';
import { formatSpanTimes } from '../../../ui/calendar/format-span';
import { describeItem, GridText, ItemSurface } from './grid-parts';
import { getBlockStyle, HOUR_HEIGHT, MINUTE_HEIGHT } from './time-grid-metrics';
import { DRAG_HOLD_MS, type DragPosition } from './use-block-drag';
import { useViewActions } from './view-actions';

const SLOT_MINUTES = 30;
/** From this width a block has room for its times and detail. */
const WIDE_BLOCK_WIDTH = 84;
/** A narrower block clips its words instead of breaking them after every few letters. */
const MIN_TITLE_WIDTH = 60;

/** Memoised, because every step of a drag redraws the columns. */
const ItemBlock = memo(function ItemBlock({
  block,
  date,
  dayWidth,
  isDragged,
}: {
  block: Block;
  date: string;
  dayWidth: number;
  isDragged: boolean;
}): ReactNode {
  const { openItem } = useViewActions();
  const formatter = useFormatter();
  const { item } = block;
  const isWide = block.width * dayWidth >= WIDE_BLOCK_WIDTH;
  // The top of a night's second part is usually scrolled out of view.
  const endsInMorning = item.startDate !== date && block.endMinute >= 4 * 60;
  const hasSecondLine = block.endMinute - block.startMinute >= 40;
  return (
    <Pressable
      role="button"
      aria-label={describeItem(item, date, formatter)}
      onPress={() => openItem(item)}
      // With a long-press handler, releasing a drag does not also press.
      onLongPress={() => {}}
      delayLongPress={DRAG_HOLD_MS}
      style={({ pressed }) => [getBlockStyle(block), (pressed || isDragged) && styles.dimmed]}
    >
      <ItemSurface
        item={item}
        style={[isWide ? styles.wideBlock : styles.narrowBlock, endsInMorning && styles.titleAtEnd]}
      >
        <GridText
          numberOfLines={hasSecondLine ? undefined : 1}
          style={isWide ? styles.wideTitle : styles.narrowTitle}
        >
          {item.title}
        </GridText>
        {isWide && hasSecondLine && (
          <GridText tone="mutedText">
            {[formatSpanTimes(item, date, formatter), item.detail].filter(Boolean).join(' · ')}
          </GridText>
        )}
      </ItemSurface>
    </Pressable>
  );
});

function OverflowButton({ overflow, date }: { overflow: OverflowBlock; date: string }): ReactNode {
  const palette = usePalette();
  const { showDate } = useViewActions();
  return (
    <Pressable
      role="button"
      aria-label={`Show ${overflow.itemCount} more`}
      onPress={() => showDate(date, 'agenda')}
      style={({ pressed }) => [getBlockStyle(overflow), pressed && styles.dimmed]}
    >
      <View style={[styles.overflow, { backgroundColor: palette.divider }]}>
        <GridText style={styles.overflowCount}>{`+${overflow.itemCount}`}</GridText>
      </View>
    </Pressable>
  );
}

function DragPreview({ drag: { block, startMinute } }: { drag: DragPosition }): ReactNode {
  const { formatTime } = useFormatter();
  const endMinute = startMinute + block.endMinute - block.startMinute;
  return (
    <View style={[getBlockStyle({ startMinute, endMinute, left: 0, width: 1 }), styles.overlay]}>
      <ItemSurface item={block.item} style={styles.preview}>
        <GridText style={styles.previewTime}>{formatTime(convertMinuteToTime(startMinute))}</GridText>
        <GridText style={styles.narrowTitle}>{block.item.title}</GridText>
      </ItemSurface>
    </View>
  );
}

function NowLine(): ReactNode {
  const { accent } = usePalette();
  const { time } = useLocalTime();
  const top = Number(time.slice(0, 2)) * HOUR_HEIGHT + Number(time.slice(3)) * MINUTE_HEIGHT;
  return (
    <View
      role="img"
      aria-label="Now"
      style={[styles.nowLine, styles.overlay, { top, backgroundColor: accent }]}
    >
      <View style={[styles.nowDot, { backgroundColor: accent }]} />
    </View>
  );
}

/** The day's background. "New event" does the same for screen readers and keyboards. */
function EmptySlots({ date }: { date: string }): ReactNode {
  const palette = usePalette();
  const { createEvent } = useViewActions();
  const [startMinute, setStartMinute] = useState(0);

  function selectSlot({ nativeEvent }: GestureResponderEvent): void {
    const minute = Math.min(nativeEvent.locationY / MINUTE_HEIGHT, MINUTES_PER_DAY - 1);
    setStartMinute(Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES);
  }

  const slotStyle = getBlockStyle({ startMinute, endMinute: startMinute + 60, left: 0, width: 1 });
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPressIn={selectSlot}
      onPress={() => createEvent({ date, time: convertMinuteToTime(startMinute) })}
      style={StyleSheet.absoluteFill}
    >
      {({ pressed }) =>
        pressed && <View style={[slotStyle, styles.overlay, { backgroundColor: palette.accentContainer }]} />
      }
    </Pressable>
  );
}

interface DayColumnProps {
  readonly date: string;
  readonly layout: DayLayout;
  readonly width: number;
  readonly draggedKey?: string;
  /** Set while a block is held over this day. */
  readonly drag?: DragPosition;
}

export function DayColumn({ date, layout, width, draggedKey, drag }: DayColumnProps): ReactNode {
  const palette = usePalette();
  const isToday = date === useToday();
  return (
    <View style={[styles.column, { borderColor: palette.divider }]}>
      <EmptySlots date={date} />
      {layout.blocks.map((block) => (
        <ItemBlock
          key={block.item.key}
          block={block}
          date={date}
          dayWidth={width}
          isDragged={block.item.key === draggedKey}
        />
      ))}
      {layout.overflows.map((overflow) => (
        <OverflowButton key={overflow.startMinute} overflow={overflow} date={date} />
      ))}
      {isToday && <NowLine />}
      {drag && <DragPreview drag={drag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  dimmed: { opacity: 0.45 },
  overlay: { pointerEvents: 'none' },
  titleAtEnd: { justifyContent: 'flex-end', paddingBottom: 3 },
  narrowBlock: { paddingTop: 3 },
  wideBlock: { paddingTop: 3, paddingLeft: spacing.xs + 2, paddingRight: 2, borderLeftWidth: 3 },
  narrowTitle: { minWidth: MIN_TITLE_WIDTH, textAlign: 'left' },
  wideTitle: { fontSize: 13, lineHeight: 16 },
  overflow: { flex: 1, borderRadius: 4, paddingTop: 3, alignItems: 'center' },
  overflowCount: { fontSize: 10, width: 32, textAlign: 'center' },
  preview: { borderWidth: 2, borderRadius: 4 },
  previewTime: { fontWeight: '700' },
  nowLine: { position: 'absolute', left: 0, right: 0, height: 2, marginTop: -1 },
  nowDot: { width: 10, height: 10, top: -4, left: -5, borderRadius: radius.full },
});
