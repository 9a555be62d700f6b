import type { DateRange } from '@all-one/domain/common';
import { selectMeals, summarizeMealDays, type MealDay } from '@all-one/domain/meals';
import { useQuery, useSession } from '../../services';

/** The user's meals and totals for each date of the range, across all their plans. Undefined while loading. */
export function useMealDays({ from, to }: DateRange): MealDay[] | undefined {
  const userId = useSession().profile.id;
  const entries = useQuery(selectMeals({ from, to }));
  return entries && summarizeMealDays(entries, { from, to }, userId);
}
