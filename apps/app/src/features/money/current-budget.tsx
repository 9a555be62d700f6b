import { budgetEntity, type Budget } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { useCurrentItem } from '../../services';

/** Renders `children` with the budget used last. Every account has at least its personal one. */
export function CurrentBudget({
  children,
}: {
  children: (budget: Budget, budgetCount: number) => ReactNode;
}): ReactNode {
  const budgets = useCurrentItem(budgetEntity);
  return budgets?.currentItem ? children(budgets.currentItem, budgets.items.length) : null;
}
