import {
  addMeal,
  findSavedMeal,
  mealEntryEntity,
  mealPlanEntity,
  mealSlotType,
  savedMealEntity,
  saveMeal,
  updateMeal,
  type MealEntry,
  type MealEntryFields,
  type MealPlan,
  type SavedMeal,
} from '@all-one/domain/meals';
import { selectAll } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useCurrentItem, useQuery, useRecord } from '../../services';
import {
  Chip,
  FormScreen,
  HStack,
  IconButton,
  MoreOptions,
  RecordLoader,
  TextField,
  useFieldValue,
  useMutations,
  useRecordParams,
  useValidatedForm,
  useValidParam,
  VisibilityNotice,
  type Draft,
  type Form,
} from '../../ui';
import { ShareableItemChooser } from '../../ui/sharing/shareable-item-chooser';
import { EatersField, MealSuggestions, NutritionFields, RecipeFields, ScheduleFields } from './meal-fields';
import { useDateParam, useDeleteMeal } from './meal-hooks';
import { DestinationSheet } from './meal-menu';

interface MealFormProps {
  readonly plans: readonly MealPlan[];
  readonly initialSpaceId: string | undefined;
  readonly initialValues: Draft<MealEntryFields>;
  /** Omitted for a new meal. */
  readonly entry?: MealEntry;
  readonly onDelete?: () => void;
}

function CopyMealButton({ entry }: { entry: MealEntry }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="content-copy" label="Copy meal" onPress={() => setIsOpen(true)} />
      {isOpen && <DestinationSheet entry={entry} verb="Copy" onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

interface SaveMealChipProps {
  readonly form: Form<MealEntryFields>;
  readonly savedMeals: readonly SavedMeal[];
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function SaveMealChip({ form, savedMeals, ...chipProps }: SaveMealChipProps): ReactNode {
  const savedMeal = findSavedMeal(savedMeals, useFieldValue(form, 'name') ?? '');
  return (
    <HStack>
      <Chip
        role="checkbox"
        icon={chipProps.isSelected ? 'bookmark' : 'bookmark-outline'}
        label={savedMeal ? 'Update my saved meal too' : 'Keep in saved meals'}
        {...chipProps}
      />
    </HStack>
  );
}

function MealForm({ plans, initialSpaceId, initialValues, entry, onDelete }: MealFormProps): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const savedMeals = useQuery(selectAll(savedMealEntity)) ?? [];
  const [spaceId, setSpaceId] = useState(initialSpaceId);
  const [shouldSaveMeal, setShouldSaveMeal] = useState(false);
  const plan = plans.find((candidate) => candidate.spaceId === spaceId);
  const form = useValidatedForm({
    validate: mealEntryEntity.validateFields,
    initialValues,
    onSubmit: (values, changes) =>
      transact([
        ...(entry ? updateMeal(context, entry, changes, plan) : addMeal(context, plan, values)),
        ...(shouldSaveMeal ? saveMeal(context, savedMeals, values) : []),
      ]),
  });
  // A suggestion can bring a recipe, which the user should see.
  const [showsRecipe, setShowsRecipe] = useState(Boolean(initialValues.ingredients || initialValues.note));

  function selectPlan(chosenSpaceId: string): void {
    if (chosenSpaceId !== spaceId) form.setValue('eaterIds', null);
    setSpaceId(chosenSpaceId);
  }

  return (
    <FormScreen
      title={entry ? 'Edit meal' : 'Add meal'}
      form={form}
      onDelete={onDelete}
      headerActions={entry && <CopyMealButton entry={entry} />}
    >
      <TextField form={form} name="name" label="Meal name" autoFocus={!entry} />
      {!entry && (
        <MealSuggestions
          form={form}
          onApplied={({ ingredients, note }) => (ingredients || note) && setShowsRecipe(true)}
        />
      )}
      <NutritionFields form={form} />
      <ScheduleFields form={form} />
      <ShareableItemChooser label="Plan" items={plans} spaceId={spaceId} onChange={selectPlan} />
      <EatersField form={form} spaceId={spaceId} />
      <VisibilityNotice spaceId={spaceId} />
      <MoreOptions key={String(showsRecipe)} isInitiallyOpen={showsRecipe}>
        <RecipeFields form={form} />
        <SaveMealChip
          form={form}
          savedMeals={savedMeals}
          isSelected={shouldSaveMeal}
          onPress={() => setShouldSaveMeal(!shouldSaveMeal)}
        />
      </MoreOptions>
    </FormScreen>
  );
}

/** The address can name a `date`, a `slot` and a saved meal to start from. */
export function NewMealScreen(): ReactNode {
  const plans = useCurrentItem(mealPlanEntity);
  const date = useDateParam();
  const slot = useValidParam('slot', mealSlotType) ?? 'dinner';
  const savedMeal = useRecord(savedMealEntity, useRecordParams());
  if (!plans || savedMeal === undefined) return null;
  return (
    <MealForm
      plans={plans.items}
      initialSpaceId={plans.currentItem?.spaceId}
      initialValues={{ ...mealEntryEntity.defaults, name: '', ...savedMeal, date, slot }}
    />
  );
}

function EditMealForm({ entry }: { entry: MealEntry }): ReactNode {
  const plans = useQuery(selectAll(mealPlanEntity));
  const deleteMeal = useDeleteMeal(entry);
  return (
    plans && (
      <MealForm
        plans={plans}
        initialSpaceId={entry.spaceId}
        initialValues={entry}
        entry={entry}
        onDelete={deleteMeal}
      />
    )
  );
}

export function EditMealScreen(): ReactNode {
  return <RecordLoader entity={mealEntryEntity}>{(entry) => <EditMealForm entry={entry} />}</RecordLoader>;
}
