import { listKnownMeals, savedMealEntity, selectMealHistory, type KnownMeal } from '@all-one/domain/meals';
import { selectAll } from '@all-one/sync';
import { useQuery, useToday } from '../../services';

/** The saved and the recently planned meals. Empty while loading. */
export function useKnownMeals(): KnownMeal[] {
  const savedMeals = useQuery(selectAll(savedMealEntity));
  const entries = useQuery(selectMealHistory(useToday()));
  return listKnownMeals(savedMeals ?? [], entries ?? []);
}
