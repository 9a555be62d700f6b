import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 250;
const MIN_STALL_MS = 1000;

/** Calls `onStall` after the JavaScript thread has kept the screen from responding for a second or more. */
export function detectStalls(onStall: (durationMs: number) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(): void {
    clearTimeout(timer);
    // The system delays timers in the background.
    if (AppState.currentState !== 'active') return;
    const dueAt = performance.now() + CHECK_INTERVAL_MS;
    timer = setTimeout(() => {
      const delayMs = Math.round(performance.now() - dueAt);
      if (delayMs >= MIN_STALL_MS) onStall(delayMs);
      scheduleCheck();
    }, CHECK_INTERVAL_MS);
  }

  AppState.addEventListener('change', scheduleCheck);
  scheduleCheck();
}
