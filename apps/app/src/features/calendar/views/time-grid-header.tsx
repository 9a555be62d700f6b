import { getWeekRange, layOutBars, type CalendarItem } from '@all-one/domain/calendar';
import { listDates, type DateRange } from '@all-one/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, MIN_TOUCH_SIZE, radius, Touchable, useFormatter, usePalette, VStack } from '../../../ui';
import { BarSurface, DayNumber, describeItem, getBarStyle, GridText } from './grid-parts';
import { GUTTER_WIDTH } from './time-grid-metrics';
import { useViewActions } from './view-actions';

/** Each lane has the full touch size. A week fills its lanes more often, so it has fewer. */
const MAX_DAY_LANE_COUNT = 3;
const MAX_WEEK_LANE_COUNT = 2;

/** The days of `date`'s week. Each opens its day view. */
export function WeekStrip({ date, marksDate }: { date: string; marksDate: boolean }): ReactNode {
  const palette = usePalette();
  const { formatDate } = useFormatter();
  const { showDate } = useViewActions();
  return (
    <HStack style={styles.strip}>
      {listDates(getWeekRange(date)).map((day) => (
        <Touchable
          key={day}
          isRounded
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
        </Touchable>
      ))}
    </HStack>
  );
}

/** The items that last a whole day or longer. */
export function AllDayRow({ items, range }: { items: readonly CalendarItem[]; range: DateRange }): ReactNode {
  const formatter = useFormatter();
  const { openItem, showDate } = useViewActions();
  const laneCount = range.from === range.to ? MAX_DAY_LANE_COUNT : MAX_WEEK_LANE_COUNT;
  const { bars, columns } = layOutBars(items, range, laneCount);
  if (bars.length === 0) return null;
  return (
    <View style={styles.allDayRow}>
      <GridText tone="mutedText" style={styles.allDayLabel}>
        All day
      </GridText>
      <VStack fill>
        <View style={{ height: (Math.max(...bars.map(({ laneIndex }) => laneIndex)) + 1) * MIN_TOUCH_SIZE }}>
          {bars.map((bar) => (
            <Touchable
              key={bar.item.key}
              role="button"
              aria-label={describeItem(bar.item, bar.item.startDate, formatter)}
              onPress={() => openItem(bar.item)}
              style={[getBarStyle(bar, columns.length, MIN_TOUCH_SIZE), styles.bar]}
            >
              <BarSurface item={bar.item} />
            </Touchable>
          ))}
        </View>
        <HStack>
          {columns.map(({ date, hiddenCount }) => (
            <VStack key={date} fill>
              {hiddenCount > 0 && (
                <Touchable
                  role="button"
                  aria-label={`Show ${hiddenCount} more`}
                  onPress={() => showDate(date, 'agenda')}
                  style={styles.more}
                >
                  <GridText tone="accent">{`+${hiddenCount}`}</GridText>
                </Touchable>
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
  bar: { height: MIN_TOUCH_SIZE },
  more: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
