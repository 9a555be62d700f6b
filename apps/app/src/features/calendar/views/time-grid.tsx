import {
  convertMinuteToTime,
  groupItemsByDate,
  layOutDay,
  type CalendarItem,
} from '@all-one/domain/calendar';
import { listDates, type DateRange, type LocalTime } from '@all-one/domain/common';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../../services';
import { FAB_CLEARANCE, MAX_CONTENT_WIDTH, spacing, useFormatter, usePalette } from '../../../ui';
import { DayColumn } from './day-column';
import { GridText } from './grid-parts';
import { GUTTER_WIDTH, HOUR_HEIGHT } from './time-grid-metrics';
import { useBlockDrag } from './use-block-drag';
import { useScrollLock } from './use-scroll-lock';

const LABELLED_HOURS = Array.from({ length: 23 }, (_, index) => index + 1);
const MORNING_HOUR = 8;
const MIN_COLUMN_COUNT = 3;
const PREFERRED_COLUMN_WIDTH = 64;

/** The morning, unless the current time would then be out of view. */
function getInitialHour({ from, to }: DateRange, now: LocalTime): number {
  if (now.date < from || now.date > to) return MORNING_HOUR;
  const currentHour = Number(now.time.slice(0, 2));
  return Math.min(currentHour, Math.max(MORNING_HOUR, currentHour - 4));
}

function HourLines(): ReactNode {
  const palette = usePalette();
  const { formatTime, uses24HourClock } = useFormatter();
  return LABELLED_HOURS.map((hour) => {
    const label = formatTime(convertMinuteToTime(hour * 60));
    return (
      <View
        key={hour}
        aria-hidden
        style={[styles.hourLine, { top: hour * HOUR_HEIGHT, borderColor: palette.divider }]}
      >
        <GridText tone="mutedText" numberOfLines={1} style={styles.hourLabel}>
          {uses24HourClock ? label : label.replace(/[:.]00/, '')}
        </GridText>
      </View>
    );
  });
}

/** The hours of the days in `range`, with `items` that are shorter than a day. */
export function TimeGrid({ items, range }: { items: readonly CalendarItem[]; range: DateRange }): ReactNode {
  const palette = usePalette();
  const { clock } = useServices();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolledRef = useRef(false);
  const estimatedWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - GUTTER_WIDTH;
  const [measuredWidth, setMeasuredWidth] = useState(0);

  const dates = listDates(range);
  // A screen that is covered by another measures zero.
  const dayWidth = (measuredWidth || estimatedWidth) / dates.length;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(dayWidth / PREFERRED_COLUMN_WIDTH));
  const itemsByDate = groupItemsByDate(items, range);
  const layouts = dates.map((date) => ({
    date,
    ...layOutDay(itemsByDate.get(date) ?? [], date, columnCount),
  }));
  const { gesture, drag } = useBlockDrag(layouts, dayWidth);
  const { scrollEnabled } = useScrollLock(drag !== null);

  function scrollToInitialHour(_width: number, contentHeight: number): void {
    if (hasScrolledRef.current || contentHeight === 0) return;
    hasScrolledRef.current = true;
    const hour = getInitialHour(range, clock.localTime.getSnapshot());
    scrollRef.current?.scrollTo({ y: Math.max(0, hour * HOUR_HEIGHT - spacing.lg), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={scrollEnabled}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToInitialHour}
      style={[styles.scroll, { borderColor: palette.divider }]}
      contentContainerStyle={styles.content}
    >
      <HourLines />
      <View style={styles.daysInset}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
            style={styles.days}
          >
            {layouts.map((layout, dayIndex) => (
              <DayColumn
                key={dayIndex}
                date={layout.date}
                layout={layout}
                width={dayWidth}
                draggedKey={drag?.block.item.key}
                drag={drag?.dayIndex === dayIndex ? drag : undefined}
              />
            ))}
          </View>
        </GestureDetector>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  content: { paddingBottom: FAB_CLEARANCE },
  daysInset: { paddingLeft: GUTTER_WIDTH },
  days: { flexDirection: 'row', height: 24 * HOUR_HEIGHT },
  hourLine: { position: 'absolute', left: GUTTER_WIDTH, right: 0, borderTopWidth: StyleSheet.hairlineWidth },
  hourLabel: { position: 'absolute', left: -GUTTER_WIDTH, top: -7, width: GUTTER_WIDTH, textAlign: 'center' },
});
