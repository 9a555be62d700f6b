import { summarizeWorkout, WORKOUT_CONTENT, type Workout } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  HStack,
  Icon,
  ListRow,
  openRecord,
  radius,
  Text,
  useFormatter,
  usePalette,
  VStack,
} from '../../../ui';
import { useFitnessFormatter } from '../../../ui/fitness/use-fitness-formatter';
import { useBlocks } from '../../../ui/fitness/workout-hooks';
import { SwipeRow } from '../../../ui/list/swipe-row';
import { useDeleteWorkout } from './workout-actions';

function DateTile({ date }: { date: string }): ReactNode {
  const palette = usePalette();
  const { formatDate } = useFormatter();
  return (
    <VStack style={[styles.dateTile, { backgroundColor: palette.panel }]}>
      <Text variant="labelSmall" tone="mutedText">
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="titleSmall">{Number(date.slice(8))}</Text>
    </VStack>
  );
}

export function WorkoutRow({ workout }: { workout: Workout }): ReactNode {
  const palette = usePalette();
  const { formatSummary } = useFitnessFormatter();
  const blocks = useBlocks(WORKOUT_CONTENT, workout);
  const deleteWorkout = useDeleteWorkout(workout);
  const { name, date, rating } = workout;
  return (
    <SwipeRow onDelete={deleteWorkout}>
      <ListRow
        title={name}
        subtitle={blocks && formatSummary(workout, summarizeWorkout(blocks))}
        leading={date !== null && <DateTile date={date} />}
        trailing={
          rating !== null && (
            <HStack gap="xs" role="img" aria-label={`Rating ${rating} of 5`}>
              <Icon name="star" size={16} color={palette.accent} />
              <Text variant="titleSmall">{rating}</Text>
            </HStack>
          )
        }
        onPress={() => openRecord('/fitness/workout', workout)}
      />
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  dateTile: {
    minWidth: 40,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
