import { listVisibleModules, modulePreferenceEntity, type ModuleName } from '@all-one/domain/modules';
import { selectAll } from '@all-one/sync';
import { useQuery } from '../services';
import type { IconName } from './icon';

/** A module's name is also its accent's, and its address is `/${name}`. */
export const MODULE_APPEARANCES: Readonly<
  Record<ModuleName, { label: string; description: string; icon: IconName }>
> = {
  plan: { label: 'Plan', description: 'Tasks, projects and deadlines', icon: 'check-circle-outline' },
  calendar: { label: 'Calendar', description: 'Events and routines', icon: 'calendar-month-outline' },
  money: { label: 'Money', description: 'Spending, budgets and bills', icon: 'wallet-outline' },
  fitness: { label: 'Fitness', description: 'Workouts and progress', icon: 'dumbbell' },
  meals: { label: 'Meals', description: "The week's menu and nutrition", icon: 'silverware-fork-knife' },
  shopping: { label: 'Shopping', description: 'Lists to tick off together', icon: 'cart-outline' },
  watch: { label: 'Watch', description: 'Films and series to see', icon: 'movie-open-outline' },
};

/** The modules that the user has not hidden in Settings. Undefined while loading. */
export function useVisibleModules(): readonly ModuleName[] | undefined {
  const preferences = useQuery(selectAll(modulePreferenceEntity));
  return preferences && listVisibleModules(preferences);
}
