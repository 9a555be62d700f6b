import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

// Start-up is over once the first screen has its data. Work that this screen does not need waits for that.

/** Long enough for the loaded data to be painted. */
const END_DELAY_MS = 100;

const isOverState = createStore(() => false);
let loadingCount = 0;
let endTimer: ReturnType<typeof setTimeout> | undefined;

/** Keeps start-up from ending while `isLoading`. */
export function useStartUpLoad(isLoading: boolean): void {
  useEffect(() => {
    if (isOverState.getState()) return;
    changeLoadingCount(isLoading ? 1 : 0);
    if (isLoading) return () => changeLoadingCount(-1);
  }, [isLoading]);
}

function changeLoadingCount(change: number): void {
  loadingCount += change;
  clearTimeout(endTimer);
  if (loadingCount === 0) endTimer = setTimeout(() => isOverState.setState(true), END_DELAY_MS);
}

export function useIsStartUpOver(): boolean {
  return useStore(isOverState);
}

export function runAfterStartUp(task: () => void): void {
  if (isOverState.getState()) task();
  else isOverState.subscribe(task);
}
