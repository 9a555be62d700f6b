import { monthType } from '@all-one/domain/common';
import { categoryEntity, getBudgetMonth, type Budget, type Category } from '@all-one/domain/money';
import { deleteRecord } from '@all-one/sync';
import { useToday } from '../../services';
import { useMutations, useValidParam } from '../../ui';

/** The month from which a limit set on this screen applies. */
export function useLimitMonth(budget: Budget): string {
  const currentMonth = getBudgetMonth(budget, useToday());
  return useValidParam('month', monthType) ?? currentMonth;
}

export function useDeleteCategory(category: Category): () => void {
  const { deleteWithUndo } = useMutations();
  return () => deleteWithUndo([deleteRecord(categoryEntity, category)], `${category.name} deleted`);
}
