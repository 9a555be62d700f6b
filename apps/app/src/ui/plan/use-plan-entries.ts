import type { DateRange } from '@all-one/domain/common';
import {
  buildItemEntries,
  includeDatedSteps,
  isInCompletionRange,
  listDueEntries,
  selectItemsInRange,
  selectRelatedRecords,
  selectStepsInRange,
  type CompletionRange,
  type PlanEntry,
} from '@all-one/domain/plan';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useQuery, useServices } from '../../services';

/** On coming back to a screen, what was ticked within this time is still in view. */
const RECENT_TICK_MS = 60_000;

/** The items that are in `range`, or have a step in it, by their stored state. Undefined until first loaded. */
export function useCandidateEntries(range: CompletionRange | undefined): readonly PlanEntry[] | undefined {
  const items = useQuery(range && selectItemsInRange(range));
  const steps = useQuery(range && selectStepsInRange(range));
  const related = items && steps && selectRelatedRecords(items, steps);
  const otherItems = useQuery(related?.otherItems);
  const allSteps = useQuery(related?.allSteps);
  const entries = useMemo(
    () => items && otherItems && allSteps && buildItemEntries([...items, ...otherItems], allSteps),
    [items, otherItems, allSteps],
  );

  // A new item can make the related queries load again, and a list must not go blank meanwhile.
  const [loadedEntries, setLoadedEntries] = useState(entries);
  if (entries && entries !== loadedEntries) setLoadedEntries(entries);
  return entries ?? loadedEntries;
}

/** The items whose completion is in `range`, without entries for their steps. */
export function useItemEntries(range: CompletionRange | undefined): readonly PlanEntry[] | undefined {
  const candidates = useCandidateEntries(range);
  return range && candidates?.filter((entry) => isInCompletionRange(entry, range));
}

/** Open items, and open steps that have a deadline. With `doneSince`, also those completed since that time. */
export function useOpenEntries(doneSince: number | null = null): readonly PlanEntry[] | undefined {
  const range = { from: doneSince, to: null };
  const itemEntries = useItemEntries(range);
  return itemEntries && includeDatedSteps(itemEntries, range);
}

/** Those of `useOpenEntries` that are due in `dateRange`, by deadline. */
export function useDueEntries(
  dateRange: Partial<DateRange>,
  doneSince: number | null = null,
): readonly PlanEntry[] | undefined {
  const entries = useOpenEntries(doneSince);
  return entries && listDueEntries(entries, dateRange);
}

/** A `doneSince` that keeps what is ticked in view for as long as the user stays on the screen. */
export function useRecentTicks(): { doneSince: number; dismissTicks: () => void } {
  const { clock } = useServices();
  const [doneSince, setDoneSince] = useState(clock.getTime);
  useFocusEffect(
    useCallback(
      () => setDoneSince((previous) => Math.max(previous, clock.getTime() - RECENT_TICK_MS)),
      [clock],
    ),
  );
  return { doneSince, dismissTicks: () => setDoneSince(clock.getTime()) };
}
