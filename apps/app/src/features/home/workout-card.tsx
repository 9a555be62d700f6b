import type { ReactNode } from 'react';
import { Button, ListRow, openRecord, useFormatter } from '../../ui';
import { useFitnessFormatter } from '../../ui/fitness/use-fitness-formatter';
import { useWorkoutStarter } from '../../ui/fitness/use-workout-starter';
import { ModuleCard } from '../../ui/module-card';
import type { Day } from './use-day';

export function WorkoutCard({ day: { date, plannedWorkouts, lastWorkout } }: { day: Day }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const { formatSummary } = useFitnessFormatter();
  const { requestStart, sheet } = useWorkoutStarter();
  return (
    <ModuleCard module="fitness" title="Workouts">
      {plannedWorkouts.map((occurrence) => (
        <ListRow
          key={occurrence.id}
          title={occurrence.plan.name}
          subtitle="Planned for today"
          endControl={
            <Button
              mode="contained"
              icon="play"
              label="Start"
              onPress={() => requestStart({ type: 'planned', occurrence })}
            />
          }
        />
      ))}
      {lastWorkout && (
        <ListRow
          title={`Last: ${lastWorkout.workout.name}`}
          subtitle={`${formatRelativeDate(lastWorkout.workout.date ?? date, date)} · ${formatSummary(lastWorkout.workout, lastWorkout.summary)}`}
          onPress={() => openRecord('/fitness/workout', lastWorkout.workout)}
        />
      )}
      {sheet}
    </ModuleCard>
  );
}
