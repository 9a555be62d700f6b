import { listDuplicatePairs, mergeDuplicatePair, type ShoppingItem } from '@all-one/domain/shopping';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useMutations } from '../../ui';

/** Merges the rows that offline devices have added for the same product. */
export function useDuplicateMerging(items: readonly ShoppingItem[]): void {
  const { transact } = useMutations();
  const isFocused = useIsFocused();
  // A failed write rolls back, and must not be retried in a loop.
  const attemptedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    // The duplicate may be open in a form above the list.
    if (!isFocused) return;
    for (const pair of listDuplicatePairs(items)) {
      if (attemptedIdsRef.current.has(pair.duplicate.id)) continue;
      attemptedIdsRef.current.add(pair.duplicate.id);
      void transact(mergeDuplicatePair(pair));
    }
  }, [isFocused, items, transact]);
}
