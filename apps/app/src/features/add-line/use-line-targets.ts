import type { LineKind, LineTargets } from '@all-one/domain/add-line';
import { calendarEntity } from '@all-one/domain/calendar';
import { mealPlanEntity } from '@all-one/domain/meals';
import { budgetEntity, type Budget, type Category } from '@all-one/domain/money';
import { shoppingListEntity } from '@all-one/domain/shopping';
import { useCurrentItem } from '../../services';
import type { ShareableItem } from '../../ui';
import { useKnownMeals } from '../../ui/meals/use-known-meals';
import { useEntrySuggestions } from '../../ui/money/use-entry-suggestions';
import { useShoppingTarget } from '../../ui/shopping/list-hooks';

export interface LoadedTargets extends LineTargets {
  readonly budget: Budget;
  readonly categories: readonly Category[];
  readonly destinations: Partial<Record<LineKind, ShareableItem>>;
}

/** The budget, calendar, plan and list used last. Undefined while loading. */
export function useLineTargets(): LoadedTargets | undefined {
  const budget = useCurrentItem(budgetEntity)?.currentItem;
  const calendars = useCurrentItem(calendarEntity);
  const mealPlans = useCurrentItem(mealPlanEntity);
  const lists = useCurrentItem(shoppingListEntity);
  const shopping = useShoppingTarget(lists?.currentItem);
  const { categories, earlierNotes } = useEntrySuggestions(budget?.spaceId);
  const knownMeals = useKnownMeals();
  if (!budget || !calendars || !mealPlans || !lists || !shopping) return undefined;

  const calendar = calendars.currentItem;
  const mealPlan = mealPlans.currentItem;
  return {
    budget,
    categories,
    earlierNotes,
    calendar,
    mealPlan,
    shopping,
    knownMeals,
    destinations: { money: budget, calendar, meals: mealPlan, shopping: lists.currentItem },
  };
}
