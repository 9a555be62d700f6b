import { isDone, OPEN_RANGE, storeCompletion } from '@all-one/domain/plan';
import { useEffect, useRef } from 'react';
import { useCommandContext, useToday } from '../../services';
import { useMutations } from '../../ui';
import { useCandidateEntries } from '../../ui/plan/use-plan-entries';

/**
 * A merge can finish an item without any device having stored that: its last steps were ticked on
 * different devices, or a tick outlasted a concurrent untick. Every screen derives the right state
 * anyway; this stores it, which brings a repeating item's next occurrence.
 */
export function MergedItemCompleter(): null {
  const context = useCommandContext();
  const today = useToday();
  const { transact } = useMutations();
  const entries = useCandidateEntries(OPEN_RANGE);
  // A failed write rolls back, and must not be retried in a loop.
  const attemptedKeysRef = useRef(new Set<string>());

  useEffect(() => {
    for (const entry of entries?.filter(isDone) ?? []) {
      const key = `${entry.id}/${entry.completedAt}`;
      if (attemptedKeysRef.current.has(key)) continue;
      attemptedKeysRef.current.add(key);
      void transact(storeCompletion(context, entry, today));
    }
  }, [entries, context, today, transact]);

  return null;
}
