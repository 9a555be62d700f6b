import type { ShoppingItem } from '@all-one/domain/shopping';
import { useEffect, useState } from 'react';

const REORDER_DELAY_MS = 1800;

/**
 * The ids of the items to show in the checked section. They follow `items` only after a pause in
 * everyone's ticking and never while `isTouching`, so that rows do not move under the user's finger.
 */
export function useDebouncedCheckedIds(
  items: readonly ShoppingItem[],
  isTouching: boolean,
): ReadonlySet<string> {
  // A string compares by value, so edits other than ticks do not restart the delay.
  const joinedIds = items.flatMap(({ id, checked }) => (checked ? id : [])).join();
  const [debouncedIds, setDebouncedIds] = useState(joinedIds);

  useEffect(() => {
    if (isTouching) return undefined;
    const timer = setTimeout(() => setDebouncedIds(joinedIds), REORDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [joinedIds, isTouching]);

  // "Untick all" takes effect at once.
  return new Set(joinedIds === '' ? [] : debouncedIds.split(','));
}
