import { readRows, type Query } from '@all-one/sync';
import { useEffect } from 'react';
import { useSession } from '../services';

/** Lets the calling screen paint first. */
const PREFETCH_DELAY_MS = 150;

/** Loads the rows of `queries` from storage, so that the screen's next period renders without a blank frame. */
export function usePrefetch(queries: readonly Query[]): void {
  const { store } = useSession();
  useEffect(() => {
    // A failure is reported by the query that needs the rows.
    const readAll = (): unknown => Promise.allSettled(queries.map((query) => readRows(store, query)));
    const timer = setTimeout(readAll, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store, queries]);
}
