import { getLocalTime, type LocalTime } from '@all-one/domain/common';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../app-services';

// No event reports a change of time zone or of the clock on every platform.
const POLL_INTERVAL_MS = 2000;
const MS_PER_MINUTE = 60_000;

function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function createSystemClock(): Clock {
  const state = createStore<LocalTime>(() => getLocalTime(Date.now(), getTimeZone()));

  function refreshLocalTime(): void {
    const { epochMs, timeZone } = state.getState();
    const isSameMinute = Math.floor(epochMs / MS_PER_MINUTE) === Math.floor(Date.now() / MS_PER_MINUTE);
    if (!isSameMinute || timeZone !== getTimeZone()) state.setState(getLocalTime(Date.now(), getTimeZone()));
  }
  setInterval(refreshLocalTime, POLL_INTERVAL_MS);
  AppState.addEventListener('change', refreshLocalTime);

  return {
    getTime: () => Date.now(),
    localTime: { getSnapshot: state.getState, subscribe: state.subscribe },
  };
}
