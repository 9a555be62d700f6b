import { budgetEntity, type Budget } from '@all-one/domain/money';
import { useState, type ReactNode } from 'react';
import { useCurrentItem } from '../../services';

interface CurrentBudgetProps {
  /** For a form: a switch on another device must not move a private entry into a shared budget. */
  readonly isPinned?: boolean;
  readonly children: (budget: Budget, budgetCount: number) => ReactNode;
}

/** Renders `children` with the budget used last. Every account has at least its personal one. */
export function CurrentBudget({ isPinned, children }: CurrentBudgetProps): ReactNode {
  const { items = [], currentItem } = useCurrentItem(budgetEntity) ?? {};
  const [pinnedBudget, setPinnedBudget] = useState<Budget>();
  if (isPinned && !pinnedBudget && currentItem) setPinnedBudget(currentItem);
  const budget = pinnedBudget ?? currentItem;
  return budget ? children(budget, items.length) : null;
}
