import type { LocalTime } from '@all-one/domain/common';
import { useObservable, useObservableProperty, useServices } from './app-services';

/** Renders again every minute. Prefer `useToday` where the time of day does not matter. */
export function useLocalTime(): LocalTime {
  return useObservable(useServices().clock.localTime);
}

export function useToday(): string {
  return useObservableProperty(useServices().clock.localTime, 'date');
}

export function useTimeZone(): string {
  return useObservableProperty(useServices().clock.localTime, 'timeZone');
}
