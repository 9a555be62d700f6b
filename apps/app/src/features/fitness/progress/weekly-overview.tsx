import { addDays, getWeekStart } from '@all-one/domain/common';
import { selectDoneWorkouts, summarizeWorkoutWeek, type WorkoutWeek } from '@all-one/domain/fitness';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery, useToday } from '../../../services';
import {
  HStack,
  IconButton,
  radius,
  SegmentedControl,
  spacing,
  Text,
  useFormatter,
  usePalette,
  VStack,
} from '../../../ui';

const WEEK_COUNT = 8;
const MAX_BAR_HEIGHT = 112;

interface WeekMeasure {
  readonly label: string;
  readonly getValue: (week: WorkoutWeek) => number | null;
  /** The value of a full bar, unless a week exceeds it. */
  readonly minScale: number;
}

const MEASURES: readonly WeekMeasure[] = [
  { label: 'Workouts', getValue: ({ workouts }) => workouts.length, minScale: 3 },
  { label: 'Calories', getValue: ({ calories }) => calories, minScale: 1 },
  { label: 'Rating', getValue: ({ averageRating }) => averageRating, minScale: 5 },
];
const MEASURE_OPTIONS = MEASURES.map(({ label }, index) => ({ value: index, label }));

function WeekBars({ weeks, measure }: { weeks: readonly WorkoutWeek[]; measure: WeekMeasure }): ReactNode {
  const palette = usePalette();
  const { formatDate, formatNumber } = useFormatter();
  const scale = Math.max(measure.minScale, ...weeks.map((week) => measure.getValue(week) ?? 0));
  return (
    <HStack style={styles.bars}>
      {weeks.map((week) => {
        const value = measure.getValue(week);
        const valueText = value === null ? '–' : formatNumber(value, 1);
        const weekText = formatDate(week.weekStart, 'dayMonth');
        const height = Math.max(2, ((value ?? 0) / scale) * MAX_BAR_HEIGHT);
        return (
          <VStack
            key={week.weekStart}
            fill
            gap="xs"
            accessible
            role="img"
            aria-label={`${measure.label}, week of ${weekText}: ${valueText}`}
            style={styles.column}
          >
            <Text variant="labelMedium" maxFontSizeMultiplier={1.2}>
              {valueText}
            </Text>
            <View
              style={[styles.bar, { height, backgroundColor: value ? palette.accent : palette.divider }]}
            />
            <Text variant="labelSmall" tone="mutedText" maxFontSizeMultiplier={1.2} style={styles.weekLabel}>
              {weekText.replace(/\s/, '\n')}
            </Text>
          </VStack>
        );
      })}
    </HStack>
  );
}

/** Workouts, calories and rating by week. */
export function WeeklyOverview(): ReactNode {
  const { formatDate } = useFormatter();
  const [measureIndex, setMeasureIndex] = useState(0);
  const [pageOffset, setPageOffset] = useState(0);
  const to = addDays(getWeekStart(useToday()), 6 + pageOffset * WEEK_COUNT * 7);
  const from = addDays(to, 1 - WEEK_COUNT * 7);
  const workouts = useQuery(selectDoneWorkouts({ from, to }));
  const weeks =
    workouts &&
    Array.from({ length: WEEK_COUNT }, (_, index) =>
      summarizeWorkoutWeek(workouts, addDays(from, index * 7)),
    );
  return (
    <VStack gap="sm" style={styles.container}>
      <SegmentedControl
        label="By week"
        options={MEASURE_OPTIONS}
        value={measureIndex}
        onChange={setMeasureIndex}
      />
      <HStack>
        <VStack fill>
          <Text
            variant="titleMedium"
            aria-live="polite"
          >{`${formatDate(from, 'dayMonth')} – ${formatDate(to, 'dayMonth')} ${to.slice(0, 4)}`}</Text>
        </VStack>
        <IconButton icon="chevron-left" label="Earlier weeks" onPress={() => setPageOffset(pageOffset - 1)} />
        <IconButton
          icon="chevron-right"
          label="Later weeks"
          disabled={pageOffset === 0}
          onPress={() => setPageOffset(pageOffset + 1)}
        />
      </HStack>
      <WeekBars weeks={weeks ?? []} measure={MEASURES[measureIndex]!} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  bars: { alignItems: 'flex-end', minHeight: MAX_BAR_HEIGHT + 56 },
  column: { alignItems: 'center' },
  bar: { width: '60%', borderRadius: radius.sm },
  weekLabel: { textAlign: 'center' },
});
