import { listLoggedSets } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { Button, openRecord, Screen, ScrollBody } from '../../../ui';
import { WorkoutLoader, type WorkoutProps } from '../workout-loader';
import { BlockList } from './block-list';
import { DoneWorkout } from './done-workout';
import { PlannedWorkout } from './planned-workout';

function ActiveWorkout({ workout, blocks }: WorkoutProps): ReactNode {
  return (
    <Screen
      title={workout.name}
      subtitle="In progress"
      footer={
        <Button mode="contained" label="Resume" onPress={() => openRecord('/fitness/session', workout)} />
      }
    >
      <ScrollBody>
        <BlockList blocks={blocks} listSets={listLoggedSets} />
      </ScrollBody>
    </Screen>
  );
}

/** The address of any workout, whatever its status. */
export function WorkoutScreen(): ReactNode {
  return <WorkoutLoader views={{ planned: PlannedWorkout, active: ActiveWorkout, done: DoneWorkout }} />;
}
