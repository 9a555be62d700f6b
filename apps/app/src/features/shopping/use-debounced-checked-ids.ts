import type { ShoppingItem } from '@all-one/domain/shopping';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

const REORDER_DELAY_MS = 1800;

/**
 * The ids of the items to show in the checked section. They follow `items` only after a pause in
 * everyone's ticking and never during a touch, so that rows do not move under the user's finger.
 */
export function useDebouncedCheckedIds(items: readonly ShoppingItem[]): {
  checkedIds: ReadonlySet<string>;
  setIsTouching: (isTouching: boolean) => void;
} {
  // A string compares by value, so edits other than ticks do not restart the delay.
  const joinedIds = items.flatMap(({ id, checked }) => (checked ? id : [])).join();
  const [debouncedIds, setDebouncedIds] = useState(joinedIds);
  // Refs, so that a touch renders nothing.
  const isTouchingRef = useRef(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartDelay = useLatestCallback(() => {
    clearTimeout(timerRef.current);
    if (!isTouchingRef.current)
      timerRef.current = setTimeout(() => setDebouncedIds(joinedIds), REORDER_DELAY_MS);
  });
  useEffect(() => {
    restartDelay();
    return () => clearTimeout(timerRef.current);
  }, [joinedIds, restartDelay]);

  function setIsTouching(isTouching: boolean): void {
    isTouchingRef.current = isTouching;
    restartDelay();
  }

  // "Untick all" takes effect at once.
  return { checkedIds: new Set(joinedIds === '' ? [] : debouncedIds.split(',')), setIsTouching };
}
