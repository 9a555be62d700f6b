import {
  getPeriodRange,
  getWeekRange,
  layOutBars,
  type BarColumn,
  type CalendarItem,
} from '@all-one/domain/calendar';
import { formatCount, getMonth, getWeekStart, listDates } from '@all-one/domain/common';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HStack, radius, spacing, Touchable, useFormatter, usePalette } from '../../../ui';
import { BarSurface, DayNumber, getBarStyle, GridText, useGridFontScale } from './grid-parts';
import { PeriodSwipe } from './period-swipe';

const DAY_NUMBER_SIZE = 22;
const CELL_PADDING = 1;
const LANE_HEIGHT = 17;
const MIN_LANE_COUNT = 2;
const MAX_LANE_COUNT = 5;
/** The window width, at the default text size, from which "+5" fits beside a centred day number. */
const MIN_CENTERED_NUMBER_WIDTH = 360;

interface DayCellProps extends BarColumn {
  readonly isInMonth: boolean;
  readonly isSelected: boolean;
  readonly isNarrow: boolean;
  readonly numberSize: number;
  readonly onPress: (date: string) => void;
}

/** `otherCount` is of the layers' items: deadlines, workouts, bills and meals. */
function describeCounts(eventCount: number, otherCount: number): string {
  const events = formatCount(eventCount, 'event');
  return otherCount === 0 ? events : `${events}, ${formatCount(otherCount, 'other item')}`;
}

const DayCell = memo(function DayCell({
  date,
  itemCount,
  readOnlyCount,
  hiddenCount,
  isInMonth,
  isSelected,
  isNarrow,
  numberSize,
  onPress,
}: DayCellProps): ReactNode {
  const palette = usePalette();
  const { formatDate } = useFormatter();
  return (
    <Touchable
      isRounded
      role="button"
      aria-label={`${formatDate(date, 'long')}, ${describeCounts(itemCount - readOnlyCount, readOnlyCount)}${isSelected ? ', selected' : ''}`}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        isNarrow && hiddenCount > 0 && styles.cellBesideCount,
        isSelected && { backgroundColor: palette.accentPanel, borderColor: palette.accent },
      ]}
    >
      <DayNumber date={date} size={numberSize} isMuted={!isInMonth} />
    </Touchable>
  );
});

interface MonthGridProps {
  readonly month: string;
  readonly items: readonly CalendarItem[];
  readonly selectedDate?: string;
  /** Decides how many titles a day shows. The grid is taller than this if it must be. */
  readonly preferredHeight: number;
  readonly onDayPress: (date: string) => void;
  readonly onStep: (direction: -1 | 1) => void;
}

type WeekRowProps = Omit<MonthGridProps, 'preferredHeight' | 'onStep'> & {
  weekStart: string;
  laneCount: number;
};

/** Memoised, so that selecting a day redraws only the weeks that it leaves and enters. */
const WeekRow = memo(function WeekRow({
  month,
  items,
  selectedDate,
  onDayPress,
  weekStart,
  laneCount,
}: WeekRowProps): ReactNode {
  const palette = usePalette();
  const scale = useGridFontScale();
  const isNarrow = useWindowDimensions().width / scale < MIN_CENTERED_NUMBER_WIDTH;
  const { bars, columns } = layOutBars(items, getWeekRange(weekStart), laneCount);
  const barsTop = DAY_NUMBER_SIZE * scale + 2 * CELL_PADDING;
  return (
    <View
      style={[
        styles.week,
        { height: barsTop + laneCount * LANE_HEIGHT * scale + 3, borderColor: palette.divider },
      ]}
    >
      {columns.map((column, weekday) => (
        <DayCell
          key={weekday}
          {...column}
          isInMonth={getMonth(column.date) === month}
          isSelected={column.date === selectedDate}
          isNarrow={isNarrow}
          numberSize={DAY_NUMBER_SIZE * scale}
          onPress={onDayPress}
        />
      ))}
      <View aria-hidden style={[styles.bars, { top: barsTop }]}>
        {bars.map((bar) => (
          <BarSurface
            key={`${bar.laneIndex}/${bar.firstColumn}`}
            item={bar.item}
            style={getBarStyle(bar, 7, LANE_HEIGHT * scale)}
          />
        ))}
        {columns.map(
          ({ hiddenCount }, weekday) =>
            hiddenCount > 0 && (
              <GridText
                key={weekday}
                tone="mutedText"
                style={[
                  styles.hiddenCount,
                  { top: 6 * scale - barsTop, right: `${((6 - weekday) / 7) * 100}%` },
                ]}
              >{`+${hiddenCount}`}</GridText>
            ),
        )}
      </View>
    </View>
  );
});

export function MonthGrid({ preferredHeight, onStep, selectedDate, ...props }: MonthGridProps): ReactNode {
  const { formatDate } = useFormatter();
  const scale = useGridFontScale();
  const dates = listDates(getPeriodRange('month', `${props.month}-01`));
  const weekStarts = dates.filter((_, index) => index % 7 === 0);
  const fittingLaneCount = Math.floor(
    (preferredHeight / weekStarts.length / scale - DAY_NUMBER_SIZE) / LANE_HEIGHT,
  );
  const laneCount = Math.min(Math.max(MIN_LANE_COUNT, fittingLaneCount), MAX_LANE_COUNT);
  const selectedWeekStart = selectedDate && getWeekStart(selectedDate);
  return (
    <PeriodSwipe onStep={onStep}>
      <HStack aria-hidden>
        {dates.slice(0, 7).map((date) => (
          <GridText key={date} tone="mutedText" numberOfLines={1} style={styles.weekday}>
            {formatDate(date, 'shortWeekday')}
          </GridText>
        ))}
      </HStack>
      {/* Weeks, cells and bars are keyed by position, so that another month reuses their views. */}
      {weekStarts.map((weekStart, weekIndex) => (
        <WeekRow
          key={weekIndex}
          {...props}
          weekStart={weekStart}
          laneCount={laneCount}
          selectedDate={weekStart === selectedWeekStart ? selectedDate : undefined}
        />
      ))}
    </PeriodSwipe>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, textAlign: 'center', paddingBottom: spacing.xs },
  week: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  cell: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radius.sm,
    borderWidth: CELL_PADDING,
    borderColor: 'transparent',
  },
  cellBesideCount: { paddingRight: spacing.md },
  hiddenCount: { position: 'absolute', paddingRight: 2, fontSize: 10 },
  bars: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
