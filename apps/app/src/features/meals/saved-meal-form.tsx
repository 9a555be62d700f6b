import { findSavedMeal, savedMealEntity, type SavedMeal } from '@all-one/domain/meals';
import { createRecord, deleteRecord, editRecord, selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext, useQuery } from '../../services';
import { FormScreen, RecordLoader, TextField, useMutations, useValidatedForm } from '../../ui';
import { NutritionFields, RecipeFields } from './meal-fields';

export function useDeleteSavedMeal(): (savedMeal: SavedMeal) => void {
  const { deleteWithUndo } = useMutations();
  return (savedMeal) =>
    deleteWithUndo([deleteRecord(savedMealEntity, savedMeal)], `${savedMeal.name} deleted`);
}

function SavedMealForm({ savedMeal }: { savedMeal?: SavedMeal }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const deleteSavedMeal = useDeleteSavedMeal();
  const otherMeals = useQuery(selectAll(savedMealEntity))?.filter(({ id }) => id !== savedMeal?.id) ?? [];
  const form = useValidatedForm({
    validate: savedMealEntity.validateFields,
    initialValues: savedMeal ?? { ...savedMealEntity.defaults, name: '' },
    async onSubmit(values, changes) {
      if (changes.name && findSavedMeal(otherMeals, changes.name))
        return { field: 'name', message: 'You already have a saved meal with that name' };
      return transact([
        savedMeal
          ? editRecord(savedMealEntity, savedMeal, changes)
          : createRecord(context, savedMealEntity, values),
      ]);
    },
  });
  return (
    <FormScreen
      title={savedMeal ? 'Edit saved meal' : 'New saved meal'}
      form={form}
      onDelete={savedMeal && (() => deleteSavedMeal(savedMeal))}
    >
      <TextField form={form} name="name" label="Meal name" autoFocus={!savedMeal} />
      <NutritionFields form={form} />
      <RecipeFields form={form} />
    </FormScreen>
  );
}

export function NewSavedMealScreen(): ReactNode {
  return <SavedMealForm />;
}

export function EditSavedMealScreen(): ReactNode {
  return (
    <RecordLoader entity={savedMealEntity}>
      {(savedMeal) => <SavedMealForm savedMeal={savedMeal} />}
    </RecordLoader>
  );
}
