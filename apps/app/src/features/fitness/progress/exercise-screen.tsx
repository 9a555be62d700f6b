import {
  exerciseEntity,
  findBestSets,
  listChartMetrics,
  listLoggedSets,
  resolveExercise,
  type BestSet,
  type Exercise,
  type Performance,
} from '@all-one/domain/fitness';
import { selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery, useToday } from '../../../services';
import {
  ItemList,
  ListRow,
  openRecord,
  RecordLoader,
  Screen,
  SectionHeader,
  spacing,
  useFormatter,
} from '../../../ui';
import { useFitnessFormatter } from '../../../ui/fitness/use-fitness-formatter';
import { useWorkoutStarter } from '../../../ui/fitness/use-workout-starter';
import { useExerciseHistory } from '../history-hooks';
import { METRIC_LABELS } from '../labels';
import { Stat, StatRow } from '../stat-row';
import { SetLines } from '../workouts/block-list';
import { ExerciseActions } from './exercise-actions';
import { ProgressChart } from './progress-chart';

const ESTIMATED_HEADER_HEIGHT = 560;

function BestSets({ bestSets }: { bestSets: readonly BestSet[] }): ReactNode {
  const { formatMetric } = useFitnessFormatter();
  return (
    <>
      <SectionHeader title="Personal records" />
      <View style={styles.bestSets}>
        <StatRow>
          {bestSets.map(({ metric, value }) => (
            <Stat key={metric} label={METRIC_LABELS[metric]} value={formatMetric(metric, value)} />
          ))}
        </StatRow>
      </View>
    </>
  );
}

function PerformanceRow({ workout, block }: Performance): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  return (
    <ListRow
      title={`${formatRelativeDate(workout.date ?? today, today)} · ${workout.name}`}
      subtitle={<SetLines sets={listLoggedSets(block)} />}
      onPress={() => openRecord('/fitness/workout', workout)}
    />
  );
}

function ExerciseProgress({
  exercises,
  exercise,
}: {
  exercises: readonly Exercise[];
  exercise: Exercise;
}): ReactNode {
  const starter = useWorkoutStarter();
  const history = useExerciseHistory(exercise.id);
  const performances = history?.get(exercise.id) ?? [];
  const metrics = listChartMetrics(exercise.kind, performances);
  const header =
    history && metrics.length > 0 ? (
      <>
        <ProgressChart metrics={metrics} performances={performances} />
        <BestSets bestSets={findBestSets(history).get(exercise.id) ?? []} />
        <SectionHeader title="History" />
      </>
    ) : undefined;
  return (
    <Screen
      title={exercise.name}
      subtitle="Progress"
      headerActions={<ExerciseActions exercises={exercises} exercise={exercise} />}
    >
      <ItemList
        items={
          history && performances.map((performance) => ({ id: performance.block.entry.id, performance }))
        }
        renderItem={({ performance }) => <PerformanceRow {...performance} />}
        header={header}
        estimatedHeaderSize={ESTIMATED_HEADER_HEIGHT}
        empty={{
          icon: 'chart-line',
          message: 'Finish a workout with this exercise to see your progress.',
          action: {
            label: 'Start workout',
            icon: 'play',
            onPress: () => starter.requestStart({ type: 'empty' }),
          },
        }}
      />
      {starter.sheet}
    </Screen>
  );
}

/** The address of a merged exercise shows the one that it was merged into. */
export function ExerciseScreen(): ReactNode {
  const exercises = useQuery(selectAll(exerciseEntity));
  return (
    <RecordLoader entity={exerciseEntity}>
      {(exercise) =>
        exercises && (
          <ExerciseProgress
            exercises={exercises}
            exercise={resolveExercise(exercises, exercise.id) ?? exercise}
          />
        )
      }
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ bestSets: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs } });
