import { setLastUsed } from '@all-one/domain/common';
import { budgetEntity } from '@all-one/domain/money';
import type { RecordRef } from '@all-one/sync';
import { router } from 'expo-router';
import { useCommandContext, useCurrentItem } from '../../services';
import { useMutations } from '../snackbar/snackbar';

/** The Money tab shows the budget used last, so opening another one makes it that. */
export function useOpenBudget(): (budget: RecordRef) => void {
  const context = useCommandContext();
  const { transact } = useMutations();
  const currentSpaceId = useCurrentItem(budgetEntity)?.currentItem?.spaceId;
  return (budget) => {
    if (budget.spaceId !== currentSpaceId) void transact(setLastUsed(context, budgetEntity, budget));
    router.navigate('/money');
  };
}
