import { setLastUsed } from '@all-one/domain/common';
import { addBudget, budgetEntity, isPersonalBudget, type Budget } from '@all-one/domain/money';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useCurrentItem } from '../../services';
import { IconTile, ItemList, NameSheet, navigateBack, Screen, useMutations } from '../../ui';
import { ShareableItemRow } from '../../ui/sharing/shareable-item-row';

function BudgetRow({ budget, isCurrent }: { budget: Budget; isCurrent: boolean }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();

  function selectBudget(): void {
    void transact(setLastUsed(context, budgetEntity, budget));
    navigateBack();
  }

  return (
    <ShareableItemRow
      entity={budgetEntity}
      item={budget}
      summary={budget.currency}
      leading={<IconTile name="wallet-outline" />}
      selection={{ role: 'radio', isSelected: isCurrent }}
      isRemovable={!isPersonalBudget(budget, context.userId)}
      onPress={selectBudget}
    />
  );
}

export function BudgetsScreen(): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const { items, currentItem } = useCurrentItem(budgetEntity) ?? {};
  const personalBudget = items?.find((budget) => isPersonalBudget(budget, context.userId));
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title="Your budgets" subtitle="Keep a shared one beside your own">
      <ItemList
        items={items}
        renderItem={(budget) => <BudgetRow budget={budget} isCurrent={budget === currentItem} />}
        empty={{ icon: 'wallet-outline', message: 'Start a budget.' }}
        addAction={{ label: 'New budget', onPress: () => setIsAdding(true) }}
      />
      {isAdding && personalBudget && (
        <NameSheet
          title="New budget"
          onSubmit={(name) => transact(addBudget(context, { name, currency: personalBudget.currency }))}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
