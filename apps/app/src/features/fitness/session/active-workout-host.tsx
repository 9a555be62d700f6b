import {
  formatClockDuration,
  getRemainingRestSec,
  getRestAlert,
  type Workout,
} from '@all-one/domain/fitness';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AccentProvider,
  ConfirmSheet,
  HStack,
  Icon,
  openRecord,
  spacing,
  Text,
  Touchable,
  usePalette,
  VStack,
} from '../../../ui';
import { useActiveWorkouts } from '../../../ui/fitness/workout-hooks';
import { useDeleteWorkout, useStartLabel } from '../workouts/workout-actions';
import { RestAlarm } from './rest-alarm';
import { useClockValue, useElapsedSec } from './use-clock-value';

function ActiveWorkoutBar({ workout }: { workout: Workout }): ReactNode {
  const palette = usePalette();
  const elapsedSec = useElapsedSec(workout);
  const restSec = useClockValue((now) => getRemainingRestSec(workout, now));
  const clockText = restSec > 0 ? `Rest ${formatClockDuration(restSec)}` : formatClockDuration(elapsedSec);
  return (
    <Touchable
      role="button"
      aria-label={`Resume ${workout.name}, ${clockText}`}
      onPress={() => openRecord('/fitness/session', workout)}
      style={{ backgroundColor: palette.accentContainer }}
    >
      <HStack gap="md" style={styles.bar}>
        <Icon name={restSec > 0 ? 'timer-outline' : 'dumbbell'} color={palette.accent} />
        <VStack fill>
          <Text variant="titleSmall" numberOfLines={1}>
            {workout.name}
          </Text>
        </VStack>
        <Text variant="titleSmall">{clockText}</Text>
        <Icon name="chevron-up" color={palette.text} />
      </HStack>
    </Touchable>
  );
}

function OlderWorkoutSheet({ workout, onDismiss }: { workout: Workout; onDismiss: () => void }): ReactNode {
  const startLabel = useStartLabel(workout);
  const discardWorkout = useDeleteWorkout(workout);
  return (
    <ConfirmSheet
      title="Two workouts are in progress"
      message={`What should happen to the older one, ${workout.name} (${startLabel})?`}
      cancelLabel="Decide later"
      actions={[
        { label: 'Finish it', onPress: () => openRecord('/fitness/finish', workout) },
        { label: 'Discard it', isDestructive: true, onPress: discardWorkout },
      ]}
      onDismiss={onDismiss}
    />
  );
}

/** The shell's part of an active workout: its bar above the tabs, and its rest alert on any screen. */
export function ActiveWorkoutHost({ showsBar }: { showsBar: boolean }): ReactNode {
  const workouts = useActiveWorkouts() ?? [];
  const [dismissedId, setDismissedId] = useState<string>();
  const [newestWorkout, olderWorkout] = workouts;
  const restAlert = newestWorkout && getRestAlert(newestWorkout);
  return (
    <AccentProvider accent="fitness">
      {restAlert && <RestAlarm alert={restAlert} />}
      {showsBar && workouts.map((workout) => <ActiveWorkoutBar key={workout.id} workout={workout} />)}
      {showsBar && olderWorkout && olderWorkout.id !== dismissedId && (
        <OlderWorkoutSheet workout={olderWorkout} onDismiss={() => setDismissedId(olderWorkout.id)} />
      )}
    </AccentProvider>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: 48, paddingHorizontal: spacing.lg } });
