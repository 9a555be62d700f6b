import { copyMeal, mealEntryEntity, updateMeal, type MealEntry } from '@all-one/domain/meals';
import { useState, type ReactNode } from 'react';
import { useCommandContext } from '../../services';
import { FormSheet, MenuButton, useFormatter, useMutations, useValidatedForm } from '../../ui';
import { ScheduleFields } from './meal-fields';
import { useDeleteMeal } from './meal-hooks';

interface DestinationSheetProps {
  readonly entry: MealEntry;
  readonly verb: 'Move' | 'Copy';
  readonly onDismiss: () => void;
}

/** Asks for the date and slot to move or copy `entry` to. */
export function DestinationSheet({ entry, verb, onDismiss }: DestinationSheetProps): ReactNode {
  const context = useCommandContext();
  const { transact, showMessage } = useMutations();
  const { formatDate } = useFormatter();
  const form = useValidatedForm({
    validate: mealEntryEntity.validateFields,
    initialValues: entry,
    async onSubmit({ date, slot }, changes) {
      const isStored = await transact(
        verb === 'Copy' ? [copyMeal(context, entry, changes)] : updateMeal(context, entry, changes),
      );
      if (isStored)
        showMessage(`${verb === 'Copy' ? 'Copied' : 'Moved'} to ${slot} on ${formatDate(date, 'short')}`);
      return isStored;
    },
  });
  return (
    <FormSheet title={`${verb} ${entry.name}`} form={form} submitLabel={verb} onDismiss={onDismiss}>
      <ScheduleFields form={form} />
    </FormSheet>
  );
}

export function MealMenu({ entry }: { entry: MealEntry }): ReactNode {
  const deleteMeal = useDeleteMeal(entry);
  const [verb, setVerb] = useState<DestinationSheetProps['verb'] | null>(null);
  return (
    <>
      <MenuButton
        title={entry.name}
        label={`Actions for ${entry.name}`}
        actions={[
          { label: 'Move', icon: 'calendar-arrow-right', onPress: () => setVerb('Move') },
          { label: 'Copy', icon: 'content-copy', onPress: () => setVerb('Copy') },
          { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: deleteMeal },
        ]}
      />
      {verb && <DestinationSheet entry={entry} verb={verb} onDismiss={() => setVerb(null)} />}
    </>
  );
}
