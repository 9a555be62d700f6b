import {
  applySuggestion,
  findLink,
  MEAL_SLOTS,
  suggestMeals,
  type MealDetails,
  type MealEntryFields,
} from '@all-one/domain/meals';
import { useState, type ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useSession } from '../../services';
import {
  Button,
  ChoiceField,
  DateField,
  HStack,
  NumberField,
  TextField,
  useFieldValue,
  useOtherMembers,
  VStack,
  type Form,
} from '../../ui';
import { useKnownMeals } from '../../ui/meals/use-known-meals';
import { SLOT_APPEARANCES } from '../../ui/meals/slot-appearance';
import { SuggestionStrip } from '../../ui/suggestion-strip';
import { ChipChecklist } from './chip-checklist';

const SLOT_OPTIONS = MEAL_SLOTS.map((slot) => ({ value: slot, label: SLOT_APPEARANCES[slot].label }));

interface EntryFormProps {
  readonly form: Form<MealEntryFields>;
}

export function NutritionFields<Values extends MealDetails>({ form }: { form: Form<Values> }): ReactNode {
  return (
    <HStack gap="md" style={styles.fieldPair}>
      <VStack fill>
        <NumberField form={form} name="kcal" label="Calories" suffix="kcal" isInteger />
      </VStack>
      <VStack fill>
        <NumberField form={form} name="proteinG" label="Protein" suffix="g" isInteger />
      </VStack>
    </HStack>
  );
}

export function RecipeFields<Values extends MealDetails>({ form }: { form: Form<Values> }): ReactNode {
  const link = findLink(useFieldValue(form, 'note') ?? '');
  const lineCount = (useFieldValue(form, 'ingredients') ?? '').split('\n').length;
  return (
    <>
      <TextField
        form={form}
        name="ingredients"
        label="Ingredients"
        hint="One to a line, such as 500 g mince. You can paste them."
        multiline
        numberOfLines={Math.max(3, lineCount)}
      />
      <TextField form={form} name="note" label="Note or link" multiline numberOfLines={3} />
      {link && (
        <Button mode="outlined" icon="open-in-new" label="Open link" onPress={() => Linking.openURL(link)} />
      )}
    </>
  );
}

export function ScheduleFields({ form }: EntryFormProps): ReactNode {
  return (
    <>
      <ChoiceField form={form} name="slot" label="When" options={SLOT_OPTIONS} variant="segments" />
      <DateField form={form} name="date" label="Date" />
    </>
  );
}

/** Renders nothing for a private plan, unless the entry names eaters from when it was shared. */
export function EatersField({ form, spaceId }: EntryFormProps & { spaceId: string | undefined }): ReactNode {
  const userId = useSession().profile.id;
  const members = useOtherMembers(spaceId);
  const eaterIds = useFieldValue(form, 'eaterIds');
  if (members.length === 0 && !eaterIds) return null;
  const people = [{ id: userId, displayName: 'You' }, ...members];

  function selectEaters(chosenIds: string[]): void {
    const isEveryone = chosenIds.length === 0 || chosenIds.length === people.length;
    form.setValue('eaterIds', isEveryone ? null : chosenIds);
  }

  return (
    <ChipChecklist
      label="Who eats it"
      options={people.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      values={eaterIds ?? people.map(({ id }) => id)}
      onChange={selectEaters}
    />
  );
}

export function MealSuggestions({
  form,
  onApplied,
}: EntryFormProps & { onApplied: (meal: MealDetails) => void }): ReactNode {
  const knownMeals = useKnownMeals();
  const name = useFieldValue(form, 'name') ?? '';
  const slot = useFieldValue(form, 'slot') ?? 'dinner';
  const [chosenMeal, setChosenMeal] = useState<MealDetails | null>(null);

  function selectSuggestion(suggestion: MealDetails): void {
    const details = applySuggestion(form.getValues(), suggestion, chosenMeal);
    for (const field of Object.keys(details) as (keyof MealDetails)[]) form.setValue(field, details[field]);
    setChosenMeal(suggestion);
    onApplied(suggestion);
  }

  if (name === chosenMeal?.name) return null;
  return <SuggestionStrip suggestions={suggestMeals(knownMeals, name, slot)} onSelect={selectSuggestion} />;
}

const styles = StyleSheet.create({ fieldPair: { alignItems: 'flex-start' } });
