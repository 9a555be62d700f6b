import {
  adjustRest,
  formatClockDuration,
  getRemainingRestSec,
  skipRest,
  type Workout,
} from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { Button, HStack, ProgressBar, Text, useMutations, VStack } from '../../../ui';
import { useClockValue } from './use-clock-value';

const ADJUSTMENT_SEC = 15;

export function RestTimerBar({
  workout,
  rest,
}: {
  workout: Workout;
  rest: NonNullable<Workout['rest']>;
}): ReactNode {
  const { transact } = useMutations();
  const remainingSec = useClockValue((now) => getRemainingRestSec(workout, now));
  if (remainingSec === 0) {
    return (
      <HStack spread>
        <Text role="alert" variant="titleLarge" tone="accent">
          Rest finished
        </Text>
        <Button mode="contained-tonal" label="OK" onPress={() => transact(skipRest(workout))} />
      </HStack>
    );
  }
  return (
    <VStack gap="sm">
      <ProgressBar label="Rest left" fraction={(remainingSec * 1000) / (rest.endsAt - rest.startedAt)} />
      <HStack spread>
        <Text role="timer" variant="headlineMedium">
          {formatClockDuration(remainingSec)}
        </Text>
        <HStack gap="xs">
          <Button
            compact
            label={`−${ADJUSTMENT_SEC} s`}
            onPress={() => transact(adjustRest(workout, -ADJUSTMENT_SEC))}
          />
          <Button
            compact
            label={`+${ADJUSTMENT_SEC} s`}
            onPress={() => transact(adjustRest(workout, ADJUSTMENT_SEC))}
          />
          <Button mode="contained-tonal" label="Skip" onPress={() => transact(skipRest(workout))} />
        </HStack>
      </HStack>
    </VStack>
  );
}
