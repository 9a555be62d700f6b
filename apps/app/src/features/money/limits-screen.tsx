import { moveRecord, sortByOrder } from '@all-one/domain/common';
import {
  categoryEntity,
  categoryLimitEntity,
  findEffectiveLimit,
  type Amount,
  type Budget,
  type Category,
} from '@all-one/domain/money';
import { selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useQuery } from '../../services';
import {
  EmptyState,
  FloatingButton,
  IconTile,
  ListRow,
  openRecord,
  Screen,
  Text,
  useFormatter,
  useMutations,
} from '../../ui';
import { ReorderableList } from '../../ui/list/reorderable-list';
import { SwipeRow } from '../../ui/list/swipe-row';
import { useDeleteCategory, useLimitMonth } from './category-hooks';
import { CurrentBudget } from './current-budget';
import { formatMonthStart } from './format-budget-month';

function CategoryRow({
  category,
  limit,
  month,
  dragHandle,
}: {
  category: Category;
  limit: Amount | null;
  month: string;
  dragHandle: ReactNode;
}): ReactNode {
  const { formatAmount } = useFormatter();
  return (
    <SwipeRow onDelete={useDeleteCategory(category)}>
      <ListRow
        title={category.name}
        leading={<IconTile name={category.icon} color={category.color} />}
        trailing={
          limit ? (
            <Text variant="titleMedium">{formatAmount(limit)}</Text>
          ) : (
            <Text tone="mutedText">No limit</Text>
          )
        }
        endControl={dragHandle}
        onPress={() => openRecord('/money/category', category, { month })}
      />
    </SwipeRow>
  );
}

function CategoryList({ budget, month }: { budget: Budget; month: string }): ReactNode {
  const { transact } = useMutations();
  const categories = useQuery(selectAll(categoryEntity, budget.spaceId));
  const limits = useQuery(selectAll(categoryLimitEntity, budget.spaceId));
  const addAction = {
    label: 'Add category',
    onPress: () => router.navigate({ pathname: '/money/new-category', params: { month } }),
  };
  if (!categories || !limits) return null;
  if (categories.length === 0)
    return <EmptyState icon="tag-outline" message="Add a category to set a limit." action={addAction} />;

  const sortedCategories = sortByOrder(categories);
  return (
    <>
      <ReorderableList
        items={sortedCategories}
        getLabel={({ name }) => name}
        renderItem={(category, dragHandle) => (
          <CategoryRow
            category={category}
            limit={findEffectiveLimit(limits, category.id, month)}
            month={month}
            dragHandle={dragHandle}
          />
        )}
        onMove={(fromIndex, toIndex) =>
          transact(moveRecord(categoryEntity, sortedCategories, fromIndex, toIndex))
        }
      />
      <FloatingButton {...addAction} />
    </>
  );
}

function BudgetLimits({ budget }: { budget: Budget }): ReactNode {
  const month = useLimitMonth(budget);
  const monthStart = formatMonthStart(useFormatter(), budget, month);
  return (
    <Screen title="Budgets" subtitle={`Monthly limits from ${monthStart}`}>
      <CategoryList budget={budget} month={month} />
    </Screen>
  );
}

export function LimitsScreen(): ReactNode {
  return <CurrentBudget>{(budget) => <BudgetLimits budget={budget} />}</CurrentBudget>;
}
