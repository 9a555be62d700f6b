import { getWorkoutDurationSec, type Workout } from '@all-one/domain/fitness';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../../services';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** A value derived from the current time. It renders again only when that value changes. */
export function useClockValue<Value extends number | boolean>(getValue: (now: number) => Value): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => getValue(clock.getTime()));
}

export function useElapsedSec({ startedAt, endedAt }: Workout): number {
  return useClockValue((now) => getWorkoutDurationSec({ startedAt, endedAt: endedAt ?? now }) ?? 0);
}
