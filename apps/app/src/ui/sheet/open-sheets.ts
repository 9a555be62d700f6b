import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

/** Returns the function to call when the sheet closes. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
