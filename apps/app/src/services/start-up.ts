import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

// Start-up is over once the first screen has its data. Work that this screen does not need waits for that.

/** Long enough for the loaded data to be painted. */
const END_DELAY_MS = 100;
/** A query on damaged storage may never load. */
const TIMEOUT_MS = 3000;

const isOverState = createStore(() => false);
let loadingCount = 0;
let endTimer: ReturnType<typeof setTimeout> | undefined;

function changeLoadingCount(change: number): void {
  loadingCount += change;
  clearTimeout(endTimer);
  endTimer = setTimeout(() => isOverState.setState(true), loadingCount === 0 ? END_DELAY_MS : TIMEOUT_MS);
}

/** Keeps start-up from ending while `isLoading`. */
export function useStartUpLoad(isLoading: boolean): void {
  useEffect(() => {
    if (isOverState.getState()) return;
    changeLoadingCount(isLoading ? 1 : 0);
    if (isLoading) return () => changeLoadingCount(-1);
  }, [isLoading]);
}

export function useIsStartUpOver(): boolean {
  // Starts the timer for a first screen that has no query.
  useStartUpLoad(false);
  return useStore(isOverState);
}

/** `task` never runs if no signed-in screen is shown, as in a background launch. */
export function runAfterStartUp(task: () => void): void {
  if (isOverState.getState()) task();
  else isOverState.subscribe(task);
}

/** Runs `task` now, unless the first screen is mounted and still loading. */
export function yieldToFirstScreen(task: () => void): void {
  if (endTimer === undefined) task();
  else runAfterStartUp(task);
}
