import { addDays, formatCount, getWeekStart, listDates } from '@all-one/domain/common';
import { selectDoneWorkouts, summarizeWorkoutWeek } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery, useToday } from '../../../services';
import { HStack, Icon, SummaryPanel, Text, useFormatter, usePalette, VStack } from '../../../ui';
import { formatWorkoutDuration } from '../../../ui/fitness/use-fitness-formatter';
import { usePlannedWorkouts } from '../../../ui/fitness/workout-hooks';

const DAY_APPEARANCES = {
  done: { icon: 'check-circle', color: 'accent', description: 'worked out' },
  planned: { icon: 'circle-outline', color: 'accent', description: 'workout planned' },
  empty: { icon: 'circle-small', color: 'outline', description: 'no workout' },
} as const;

function DayMark({ date, status }: { date: string; status: keyof typeof DAY_APPEARANCES }): ReactNode {
  const palette = usePalette();
  const { formatDate } = useFormatter();
  const isToday = useToday() === date;
  const { icon, color, description } = DAY_APPEARANCES[status];
  return (
    <VStack
      fill
      accessible
      role="img"
      aria-label={`${formatDate(date, 'weekday')}: ${description}`}
      style={styles.day}
    >
      <Icon name={icon} size={28} color={palette[color]} />
      <Text
        variant="labelMedium"
        tone={isToday ? 'text' : 'mutedText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={isToday && styles.today}
      >
        {formatDate(date, 'shortWeekday')}
      </Text>
    </VStack>
  );
}

export function WeekPanel(): ReactNode {
  const { formatNumber } = useFormatter();
  const today = useToday();
  const weekStart = getWeekStart(today);
  const range = { from: weekStart, to: addDays(weekStart, 6) };
  const doneWorkouts = useQuery(selectDoneWorkouts(range));
  const occurrences = usePlannedWorkouts({ ...range, from: today });
  if (!doneWorkouts) return null;

  const { workouts, durationSec, calories } = summarizeWorkoutWeek(doneWorkouts, weekStart);
  const details = [
    'This week',
    durationSec > 0 && formatWorkoutDuration(durationSec),
    calories > 0 && `${formatNumber(calories)} kcal`,
  ];

  function getDayStatus(date: string): keyof typeof DAY_APPEARANCES {
    if (workouts.some((workout) => workout.date === date)) return 'done';
    return occurrences?.some((occurrence) => occurrence.date === date) ? 'planned' : 'empty';
  }

  return (
    <SummaryPanel>
      <VStack>
        <Text tone="mutedText">{details.filter(Boolean).join(' · ')}</Text>
        <Text variant="displaySmall">{formatCount(workouts.length, 'workout')}</Text>
      </VStack>
      <HStack>
        {listDates(range).map((date) => (
          <DayMark key={date} date={date} status={getDayStatus(date)} />
        ))}
      </HStack>
    </SummaryPanel>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', gap: 2 },
  today: { fontWeight: '700', textDecorationLine: 'underline' },
});
