import { getMonth } from '@all-one/domain/common';
import { templateEntity, type Workout } from '@all-one/domain/fitness';
import { groupBy, selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useQuery } from '../../services';
import { Button, IMPORT_ACTION, ItemList, MenuButton, Screen, SectionHeader, useFormatter } from '../../ui';
import { useWorkoutStarter } from '../../ui/fitness/use-workout-starter';
import { useRecentWorkouts } from '../../ui/fitness/workout-hooks';
import { WeekPanel } from './progress/week-panel';
import { StartWorkoutSheet } from './start-workout-sheet';
import { PlannedSection } from './templates/planned-section';
import { TemplateSection } from './templates/template-section';
import { WorkoutRow } from './workouts/workout-row';

const INITIAL_WORKOUT_COUNT = 10;
const ESTIMATED_HEADER_HEIGHT = 400;

type HistoryItem = Workout | { readonly id: string; readonly month: string };

function insertMonthHeaders(workouts: readonly Workout[]): HistoryItem[] {
  return [...groupBy(workouts, ({ date }) => getMonth(date!))].flatMap(([month, monthWorkouts]) => [
    { id: month, month },
    ...monthWorkouts,
  ]);
}

function MonthHeader({ month }: { month: string }): ReactNode {
  return <SectionHeader title={useFormatter().formatDate(`${month}-01`, 'monthYear')} />;
}

function renderHistoryItem(item: HistoryItem): ReactNode {
  return 'month' in item ? <MonthHeader month={item.month} /> : <WorkoutRow workout={item} />;
}

export function FitnessScreen(): ReactNode {
  const starter = useWorkoutStarter();
  const templates = useQuery(selectAll(templateEntity));
  const [showsAllHistory, setShowsAllHistory] = useState(false);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const history = useRecentWorkouts(showsAllHistory ? Infinity : INITIAL_WORKOUT_COUNT);
  return (
    <Screen
      variant="tab"
      title="Fitness"
      headerActions={
        <>
          <Button label="Progress" icon="chart-line" onPress={() => router.navigate('/fitness/progress')} />
          <MenuButton
            title="Fitness"
            actions={[
              {
                label: 'Log a past workout',
                icon: 'history',
                onPress: () => router.navigate('/fitness/log-workout'),
              },
            ]}
          />
        </>
      }
    >
      {history && templates && (
        <ItemList
          items={insertMonthHeaders(history.workouts)}
          renderItem={renderHistoryItem}
          estimatedHeaderSize={ESTIMATED_HEADER_HEIGHT}
          header={
            <>
              <WeekPanel />
              <PlannedSection onStart={starter.requestStart} />
              <TemplateSection templates={templates} onStart={starter.requestStart} />
            </>
          }
          footer={
            history.isComplete ? undefined : (
              <Button label="Show earlier workouts" onPress={() => setShowsAllHistory(true)} />
            )
          }
          empty={{
            icon: 'dumbbell',
            message: 'No workouts yet. Start your first one.',
            secondaryAction: IMPORT_ACTION,
          }}
          addAction={{
            label: 'Start workout',
            icon: 'play',
            onPress: () => starter.confirmNoActiveWorkout(() => setIsChoosingSource(true)),
          }}
        />
      )}
      {isChoosingSource && (
        <StartWorkoutSheet
          templates={templates ?? []}
          onStart={starter.requestStart}
          onDismiss={() => setIsChoosingSource(false)}
        />
      )}
      {starter.sheet}
    </Screen>
  );
}
