import { calendarPreferenceEntity } from '@all-one/domain/calendar';
import type { DateRange } from '@all-one/domain/common';
import {
  buildBillItems,
  buildDeadlineItems,
  buildMealItems,
  buildWorkoutItems,
  isLayerHidden,
  listAvailableLayers,
  type LayerItem,
  type LayerName,
} from '@all-one/domain/layers';
import { selectMeals, summarizeMealDays } from '@all-one/domain/meals';
import { buildLedger, transactionEntity } from '@all-one/domain/money';
import { selectAll, selectRange } from '@all-one/sync';
import { useQuery, useSession, useVisibleModules } from '../../services';
import { openRecord, useFormatter } from '../../ui';
import { usePlannedWorkouts } from '../../ui/fitness/workout-hooks';
import { SLOT_APPEARANCES } from '../../ui/meals/slot-appearance';
import { openTransaction } from '../../ui/money/open-transaction';
import { useBillRecords } from '../../ui/money/use-ledger';
import { useDueEntries } from '../../ui/plan/use-plan-entries';

/** The layers of the visible modules. Empty while loading. */
export function useLayers(): { name: LayerName; isHidden: boolean }[] {
  const modules = useVisibleModules();
  const preferences = useQuery(selectAll(calendarPreferenceEntity));
  if (!modules || !preferences) return [];
  return listAvailableLayers(modules).map((name) => ({ name, isHidden: isLayerHidden(preferences, name) }));
}

function useBillItems(range: DateRange | null): LayerItem[] {
  const { formatAmount } = useFormatter();
  const billRecords = useBillRecords();
  // An edited occurrence of a bill is a stored transaction.
  const transactions = useQuery(range && selectRange(transactionEntity, 'date', range));
  if (!range || !billRecords || !transactions) return [];
  return buildBillItems(buildLedger(transactions, billRecords, range, range.to).entries, formatAmount);
}

function useMealItems(range: DateRange | null): LayerItem[] {
  const userId = useSession().profile.id;
  const entries = useQuery(range && selectMeals(range));
  if (!range || !entries) return [];
  const eatenEntries = summarizeMealDays(entries, range, userId).flatMap((day) => day.eatenEntries);
  return buildMealItems(eatenEntries, (slot) => SLOT_APPEARANCES[slot].label);
}

/** The items of the layers that are on and have loaded, so that events never wait for them. */
export function useLayerItems({ from, to }: DateRange): LayerItem[] {
  const range = { from, to };
  const visibleLayers = useLayers()
    .filter(({ isHidden }) => !isHidden)
    .map(({ name }) => name);
  const dueEntries = useDueEntries(range);
  const plannedWorkouts = usePlannedWorkouts(range);
  const billItems = useBillItems(visibleLayers.includes('bills') ? range : null);
  const mealItems = useMealItems(visibleLayers.includes('meals') ? range : null);
  return [
    ...(dueEntries && visibleLayers.includes('deadlines') ? buildDeadlineItems(dueEntries) : []),
    ...(plannedWorkouts && visibleLayers.includes('workouts') ? buildWorkoutItems(plannedWorkouts) : []),
    ...billItems,
    ...mealItems,
  ];
}

export function openLayerItem({ source }: LayerItem): void {
  switch (source.layer) {
    case 'deadlines':
      return openRecord('/plan/item', source.entry.item);
    case 'workouts':
      return openRecord('/fitness/workout', source.occurrence.plan, { date: source.occurrence.date });
    case 'bills':
      return openTransaction(source.entry);
    case 'meals':
      return openRecord('/meals/meal', source.entry);
  }
}
