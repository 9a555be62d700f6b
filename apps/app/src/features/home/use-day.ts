import type { Occurrence } from '@all-one/domain/calendar';
import type { WorkoutOccurrence } from '@all-one/domain/fitness';
import type { MealDay } from '@all-one/domain/meals';
import type { ModuleName } from '@all-one/domain/modules';
import type { PlanEntry } from '@all-one/domain/plan';
import { useToday } from '../../services';
import { useOccurrences } from '../../ui/calendar/use-occurrences';
import { useLastWorkout, usePlannedWorkouts } from '../../ui/fitness/workout-hooks';
import { useMealDays } from '../../ui/meals/use-meal-days';
import { useDueEntries, useRecentTicks } from '../../ui/plan/use-plan-entries';
import { useCurrentShoppingList } from '../../ui/shopping/list-hooks';

export interface Day {
  readonly date: string;
  readonly occurrences: readonly Occurrence[];
  readonly dueEntries: readonly PlanEntry[];
  readonly meals: MealDay;
  readonly plannedWorkouts: readonly WorkoutOccurrence[];
  readonly lastWorkout: Exclude<ReturnType<typeof useLastWorkout>, undefined>;
  readonly shopping: Exclude<ReturnType<typeof useCurrentShoppingList>, undefined>;
}

/** Undefined until every part has loaded, so that the cards do not push each other about as they arrive. */
export function useDay(): Day | undefined {
  const today = useToday();
  const range = { from: today, to: today };
  const occurrences = useOccurrences(range);
  const dueEntries = useDueEntries({ to: today }, useRecentTicks().doneSince);
  const meals = useMealDays(range)?.[0];
  const plannedWorkouts = usePlannedWorkouts(range);
  const lastWorkout = useLastWorkout();
  const shopping = useCurrentShoppingList();
  if (
    !occurrences ||
    !dueEntries ||
    !meals ||
    !plannedWorkouts ||
    lastWorkout === undefined ||
    shopping === undefined
  )
    return undefined;
  return { date: today, occurrences, dueEntries, meals, plannedWorkouts, lastWorkout, shopping };
}

/** A module with nothing for today has a shortcut instead of an empty card. */
export function hasCard(day: Day, module: ModuleName): boolean {
  const cardsByModule: Partial<Record<ModuleName, boolean>> = {
    calendar: day.occurrences.length > 0,
    plan: day.dueEntries.length > 0,
    meals: day.meals.eatenEntries.length > 0,
    fitness: day.plannedWorkouts.length > 0 || day.lastWorkout !== null,
    shopping: Boolean(day.shopping?.items.length),
    money: true,
  };
  return cardsByModule[module] ?? false;
}
