import { formatCount, sortByName } from '@all-one/domain/common';
import { savedMealEntity, type SavedMeal } from '@all-one/domain/meals';
import { parseItemLines } from '@all-one/domain/shopping';
import { selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useQuery } from '../../services';
import { IconButton, IconTile, ItemList, ListRow, openRecord, Screen } from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import { useNutritionLabel } from '../../ui/meals/nutrients';
import { useDeleteSavedMeal } from './saved-meal-form';

function SavedMealRow({ savedMeal }: { savedMeal: SavedMeal }): ReactNode {
  const deleteSavedMeal = useDeleteSavedMeal();
  const nutritionLabel = useNutritionLabel(savedMeal);
  const ingredientCount = parseItemLines(savedMeal.ingredients).length;
  return (
    <SwipeRow onDelete={() => deleteSavedMeal(savedMeal)}>
      <ListRow
        title={savedMeal.name}
        subtitle={[nutritionLabel, ingredientCount > 0 && formatCount(ingredientCount, 'ingredient')]
          .filter(Boolean)
          .join(' · ')}
        leading={<IconTile name="bookmark-outline" />}
        endControl={
          <IconButton
            icon="calendar-plus"
            label={`Plan ${savedMeal.name}`}
            onPress={() => openRecord('/meals/new-meal', savedMeal)}
          />
        }
        onPress={() => openRecord('/meals/saved-meal', savedMeal)}
      />
    </SwipeRow>
  );
}

export function SavedMealsScreen(): ReactNode {
  const savedMeals = useQuery(selectAll(savedMealEntity));
  return (
    <Screen title="Saved meals">
      <ItemList
        items={savedMeals && sortByName(savedMeals)}
        renderItem={(savedMeal) => <SavedMealRow savedMeal={savedMeal} />}
        empty={{
          icon: 'bookmark-outline',
          message: 'Keep the meals you make often, with their ingredients.',
        }}
        addAction={{ label: 'New saved meal', onPress: () => router.navigate('/meals/new-saved-meal') }}
      />
    </Screen>
  );
}
