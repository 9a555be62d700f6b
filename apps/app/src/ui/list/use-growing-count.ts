import { useEffect, useState } from 'react';

/** About one screen of rows. */
const INITIAL_COUNT = 6;
const STEP_SIZE = 2;
/** Leaves time for a frame and for input between two steps. */
const STEP_DELAY_MS = 50;

/** How many of a list's `totalCount` rows to render. It grows in steps, and starts again when `resetKey` changes. */
export function useGrowingCount(totalCount: number, resetKey: unknown): number {
  const [state, setState] = useState({ resetKey, count: INITIAL_COUNT });
  if (state.resetKey !== resetKey) setState({ resetKey, count: INITIAL_COUNT });

  useEffect(() => {
    if (state.count >= totalCount) return undefined;
    const timer = setTimeout(() => setState({ ...state, count: state.count + STEP_SIZE }), STEP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, totalCount]);

  return Math.min(state.count, totalCount);
}
