import { setLastUsed } from '@all-one/domain/common';
import { addMealPlan, mealPlanEntity } from '@all-one/domain/meals';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useCurrentItem } from '../../services';
import { IconTile, ItemList, NameSheet, Screen, useMutations } from '../../ui';
import { ShareableItemRow } from '../../ui/sharing/shareable-item-row';

export function MealPlansScreen(): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const { items: plans, currentItem: currentPlan } = useCurrentItem(mealPlanEntity) ?? {};
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title="Your plans" subtitle="New meals go to the one ticked">
      <ItemList
        items={plans}
        renderItem={(plan) => (
          <ShareableItemRow
            entity={mealPlanEntity}
            item={plan}
            leading={<IconTile name="notebook-outline" />}
            selection={{ role: 'radio', isSelected: plan === currentPlan }}
            onPress={() => transact(setLastUsed(context, mealPlanEntity, plan))}
          />
        )}
        empty={{ icon: 'notebook-outline', message: 'Start a plan, for yourself or to share.' }}
        addAction={{ label: 'New plan', onPress: () => setIsAdding(true) }}
      />
      {isAdding && (
        <NameSheet
          title="New plan"
          onSubmit={(name) => transact(addMealPlan(context, name))}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
