import type { LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Returns the ref for a list that scrolls back to its top when `resetKey` changes. */
export function useScrollReset(resetKey: unknown): RefObject<LegendListRef | null> {
  const listRef = useRef<LegendListRef>(null);
  useLayoutEffect(() => {
    const list = listRef.current;
    if (list && list.getState().scroll > 0) void list.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
