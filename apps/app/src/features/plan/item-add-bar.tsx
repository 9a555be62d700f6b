import { addPlanItem, type PlanItemType } from '@all-one/domain/plan';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useToday } from '../../services';
import { IconButton, openRecord, useMutations } from '../../ui';
import { TYPE_APPEARANCES } from '../../ui/plan/plan-appearance';
import { QuickAddBar, type QuickAddValues } from './quick-add-bar';

const ADD_LABELS: Readonly<Record<PlanItemType, string>> = {
  task: 'Add a task',
  assignment: 'Add an assignment',
  project: 'Add a project',
  event: 'Add an event',
};

export function ItemAddBar({ type }: { type: PlanItemType }): ReactNode {
  const context = useCommandContext();
  const today = useToday();
  const { transact, showMessage } = useMutations();
  const [text, setText] = useState('');

  async function addItem(values: QuickAddValues): Promise<boolean> {
    const item = addPlanItem(context, { ...values, type }, today);
    if (!(await transact([item]))) return false;
    showMessage(`${TYPE_APPEARANCES[type].label} added`, {
      label: 'Open',
      onPress: () => openRecord('/plan/item', item),
    });
    return true;
  }

  function continueInForm({ title, date, time, rule }: QuickAddValues): void {
    setText('');
    router.navigate({ pathname: '/plan/new-item', params: { type, title, date, time, rule } });
  }

  return (
    <QuickAddBar
      allowsRepeat
      label={ADD_LABELS[type]}
      text={text}
      onChangeText={setText}
      onAdd={addItem}
      renderEndControl={(readValues) => (
        <IconButton
          icon="square-edit-outline"
          label="Add with details"
          onPress={() => continueInForm(readValues())}
        />
      )}
    />
  );
}
