import { getWeekRange, layOutBars, type CalendarItem } from '@all-one/domain/calendar';
import { listDates, type DateRange } from '@all-one/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { HStack, MIN_TOUCH_SIZE, radius, useFormatter, usePalette, VStack } from '../../../ui';
import { BarSurface, DayNumber, describeItem, getBarStyle, GridText } from './grid-parts';
import { GUTTER_WIDTH } from './time-grid-metrics';
import { useViewActions } from './view-actions';

/** Seven days share the row, and each opens its day view, whose lanes have the full touch size. */
const WEEK_LANE_HEIGHT = 26;
const MAX_LANE_COUNT = 3;

/** The days of `date`'s week. Each opens its day view. */
export function WeekStrip({ date, marksDate }: { date: string; marksDate: boolean }): ReactNode {
  const palette = usePalette();
  const { formatDate } = useFormatter();
  const { showDate } = useViewActions();
  return (
    <HStack style={styles.strip}>
      {listDates(getWeekRange(date)).map((day) => (
        <TouchableRipple
          key={day}
          borderless
          role="button"
          // Voice control finds a button by its visible text.
          aria-label={`${formatDate(day, 'shortWeekday')} ${Number(day.slice(8))} ${formatDate(day, 'monthYear')}`}
          onPress={() => showDate(day, 'day')}
          style={[styles.day, marksDate && day === date && { backgroundColor: palette.accentContainer }]}
        >
          <>
            <GridText tone="mutedText" numberOfLines={1}>
              {formatDate(day, 'shortWeekday')}
            </GridText>
            <DayNumber date={day} size={30} />
          </>
        </TouchableRipple>
      ))}
    </HStack>
  );
}

/** The items that last a whole day or longer. */
export function AllDayRow({ items, range }: { items: readonly CalendarItem[]; range: DateRange }): ReactNode {
  const formatter = useFormatter();
  const { openItem, showDate } = useViewActions();
  const { bars, columns } = layOutBars(items, range, MAX_LANE_COUNT);
  const laneHeight = columns.length === 1 ? MIN_TOUCH_SIZE : WEEK_LANE_HEIGHT;
  if (bars.length === 0) return null;
  return (
    <View style={styles.allDayRow}>
      <GridText tone="mutedText" style={styles.allDayLabel}>
        All day
      </GridText>
      <VStack fill>
        <View style={{ height: (Math.max(...bars.map(({ laneIndex }) => laneIndex)) + 1) * laneHeight }}>
          {bars.map((bar) => (
            <TouchableRipple
              key={bar.item.key}
              role="button"
              aria-label={describeItem(bar.item, bar.item.startDate, formatter)}
              onPress={() => openItem(bar.item)}
              style={getBarStyle(bar, columns.length, laneHeight)}
            >
              <BarSurface item={bar.item} />
            </TouchableRipple>
          ))}
        </View>
        <HStack>
          {columns.map(({ date, hiddenCount }) => (
            <VStack key={date} fill>
              {hiddenCount > 0 && (
                <TouchableRipple
                  role="button"
                  aria-label={`Show ${hiddenCount} more`}
                  onPress={() => showDate(date, 'agenda')}
                  style={[styles.more, { height: laneHeight }]}
                >
                  <GridText tone="accent">{`+${hiddenCount}`}</GridText>
                </TouchableRipple>
              )}
            </VStack>
          ))}
        </HStack>
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: GUTTER_WIDTH, paddingBottom: 2 },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 3, borderRadius: radius.md },
  allDayRow: { flexDirection: 'row', paddingBottom: 2 },
  allDayLabel: { width: GUTTER_WIDTH, paddingTop: 6, textAlign: 'center' },
  more: { alignItems: 'center', justifyContent: 'center' },
});
