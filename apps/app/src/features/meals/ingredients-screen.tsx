import { formatCount, getWeekRange } from '@all-one/domain/common';
import { gatherIngredients, listDatesToShopFor, type MealDay } from '@all-one/domain/meals';
import {
  addIngredients,
  DEFAULT_LIST_NAME,
  indexItems,
  listMealNames,
  listMissingSources,
  shoppingListEntity,
  type Ingredient,
} from '@all-one/domain/shopping';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommandContext, useCurrentItem, useToday } from '../../services';
import {
  Button,
  ItemList,
  ListRow,
  navigateBack,
  openRecord,
  Screen,
  spacing,
  useMutations,
  VisibilityNotice,
  VStack,
} from '../../ui';
import { useMealDays } from '../../ui/meals/use-meal-days';
import { ShareableItemChooser } from '../../ui/sharing/shareable-item-chooser';
import { useShoppingTarget } from '../../ui/shopping/list-hooks';
import { QuantityText } from '../../ui/shopping/shopping-item-row';
import { ChipChecklist } from './chip-checklist';
import { useDateParam, useFormatDay } from './meal-hooks';

interface IngredientRowProps {
  readonly ingredient: Ingredient;
  readonly isOnList: boolean;
  readonly isSelected: boolean;
  readonly onToggle: () => void;
}

function IngredientRow({ ingredient, isOnList, isSelected, onToggle }: IngredientRowProps): ReactNode {
  return (
    <ListRow
      title={ingredient.name}
      subtitle={isOnList ? 'Already added' : listMealNames(ingredient).join(', ')}
      tone={isSelected ? 'text' : 'mutedText'}
      trailing={<QuantityText quantity={ingredient.quantity} isMuted={!isSelected} />}
      {...(!isOnList && { selection: { role: 'checkbox', isSelected }, onPress: onToggle })}
    />
  );
}

function IngredientPicker({
  days,
  initialDates,
}: {
  days: readonly MealDay[];
  initialDates: string[];
}): ReactNode {
  const context = useCommandContext();
  const { transactInChunks, showMessage } = useMutations();
  const formatDay = useFormatDay();
  const lists = useCurrentItem(shoppingListEntity);
  const [dates, setDates] = useState(initialDates);
  const [spaceId, setSpaceId] = useState<string>();
  const [excludedIds, setExcludedIds] = useState<readonly string[]>([]);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const list = lists?.items.find((candidate) => candidate.spaceId === spaceId) ?? lists?.currentItem;
  const target = useShoppingTarget(list);

  const itemsByKey = indexItems(target?.items ?? []);
  const ingredients = gatherIngredients(
    days.flatMap(({ date, entries }) => (dates.includes(date) ? entries : [])),
  );
  const isOnList = (ingredient: Ingredient): boolean =>
    listMissingSources(ingredient, itemsByKey.get(ingredient.id)).length === 0;
  const selection = ingredients.filter(
    (ingredient) => !isOnList(ingredient) && !excludedIds.includes(ingredient.id),
  );
  const selectionLabel = formatCount(selection.length, 'item');

  function toggleIngredient({ id }: Ingredient): void {
    setExcludedIds(
      excludedIds.includes(id) ? excludedIds.filter((otherId) => otherId !== id) : [...excludedIds, id],
    );
  }

  async function addSelection(): Promise<void> {
    if (!lists || !target) return;
    setIsSubmitting(true);
    const result = addIngredients(context, target, selection);
    if (!(await transactInChunks(result.operations))) return setIsSubmitting(false);
    navigateBack();
    showMessage(`${selectionLabel} added to ${list?.name ?? DEFAULT_LIST_NAME}`, {
      label: 'Open list',
      onPress: () => openRecord('/shopping/list', result.list),
    });
  }

  const header = (
    <VStack gap="lg" style={styles.header}>
      <ChipChecklist
        label="Days"
        options={days.map(({ date }) => ({ value: date, label: formatDay(date) }))}
        values={dates}
        onChange={setDates}
      />
      <ShareableItemChooser
        label="List"
        items={lists?.items ?? []}
        spaceId={list?.spaceId}
        onChange={setSpaceId}
      />
      <VisibilityNotice spaceId={list?.spaceId} />
    </VStack>
  );
  const footer = (
    <Button
      mode="contained"
      label={selection.length > 0 ? `Add ${selectionLabel}` : 'Nothing to add'}
      disabled={selection.length === 0 || isSubmitting}
      onPress={addSelection}
    />
  );
  return (
    <Screen
      variant="modal"
      title="Add to shopping list"
      subtitle="Untick what you already have"
      footer={footer}
    >
      <ItemList
        header={header}
        items={ingredients}
        renderItem={(ingredient) => (
          <IngredientRow
            ingredient={ingredient}
            isOnList={isOnList(ingredient)}
            isSelected={selection.includes(ingredient)}
            onToggle={() => toggleIngredient(ingredient)}
          />
        )}
        empty={{
          icon: 'basket-outline',
          message: 'No ingredients on these days. Add them under a meal’s More options.',
          action: { label: 'Back to meals', onPress: navigateBack },
        }}
      />
    </Screen>
  );
}

export function IngredientsScreen(): ReactNode {
  const today = useToday();
  const date = useDateParam();
  const { scope, spaceId } = useLocalSearchParams();
  const days = useMealDays(getWeekRange(date))?.map((day) => ({
    ...day,
    entries: day.entries.filter((entry) => !spaceId || entry.spaceId === spaceId),
  }));
  return (
    days && (
      <IngredientPicker
        days={days}
        initialDates={scope === 'day' ? [date] : listDatesToShopFor(days, today)}
      />
    )
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
