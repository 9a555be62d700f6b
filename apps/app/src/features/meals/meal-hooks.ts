import { dateType, formatCount } from '@all-one/domain/common';
import { mealEntryEntity, mealPlanEntity, type MealEntry } from '@all-one/domain/meals';
import { deleteRecord, selectAll, type Operation } from '@all-one/sync';
import { useQuery, useSession, useToday } from '../../services';
import { useFormatter, useMutations, useOtherMembers, useValidParam } from '../../ui';
import { useShareableItemOptions } from '../../ui/sharing/shareable-item-chooser';

/** The address's `date`, or today. */
export function useDateParam(): string {
  const today = useToday();
  return useValidParam('date', dateType) ?? today;
}

export function useDeleteMeal(entry: MealEntry): () => void {
  const { deleteWithUndo } = useMutations();
  return () => deleteWithUndo([deleteRecord(mealEntryEntity, entry)], `${entry.name} deleted`);
}

/** Returns a function that stores copies of meals and offers to undo that. */
export function useStoreCopies(): (creations: readonly Operation[]) => Promise<void> {
  const { transact, showMessage } = useMutations();
  return async (creations) => {
    if (creations.length === 0) return showMessage('Those meals are already there.');
    if (!(await transact(creations))) return;
    showMessage(`${formatCount(creations.length, 'meal')} copied`, {
      label: 'Undo',
      onPress: () => transact(creations.map((copy) => deleteRecord(mealEntryEntity, copy, { purge: true }))),
    });
  };
}

/** Names who eats the meal. Empty when everyone does. */
export function useEatersLabel({ spaceId, eaterIds }: MealEntry): string {
  const userId = useSession().profile.id;
  const members = useOtherMembers(eaterIds ? spaceId : undefined);
  if (!eaterIds) return '';
  const eaters = [{ id: userId, displayName: 'you' }, ...members].filter(({ id }) => eaterIds.includes(id));
  return `For ${eaters.map(({ displayName }) => displayName).join(', ') || 'someone else'}`;
}

/** Names the meal's plan. Empty when the user has only one. */
export function usePlanLabel({ spaceId }: MealEntry): string {
  const options = useShareableItemOptions(useQuery(selectAll(mealPlanEntity)) ?? []);
  const option = options.find(({ value }) => value === spaceId);
  return option && options.length > 1 ? option.label : '';
}

/** Returns a function that formats a date as "Mon 11". */
export function useFormatDay(): (date: string) => string {
  const { formatDate } = useFormatter();
  return (date) => `${formatDate(date, 'shortWeekday')} ${Number(date.slice(-2))}`;
}
