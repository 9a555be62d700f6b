import { addStep, buildDeadline, MAX_STEP_COUNT, type PlanEntry } from '@all-one/domain/plan';
import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useToday } from '../../services';
import { ConfirmSheet, useMutations } from '../../ui';
import { QuickAddBar, type QuickAddValues } from './quick-add-bar';

export function StepAddBar({ entry, onAdd }: { entry: PlanEntry; onAdd: () => void }): ReactNode {
  const context = useCommandContext();
  const today = useToday();
  const { transact, showMessage } = useMutations();
  const [text, setText] = useState('');
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const allowRemoval = usePreventRemove(text.trim() !== '', setBlockedNavigation);

  async function addTypedStep(values: QuickAddValues): Promise<boolean> {
    if (entry.steps.length >= MAX_STEP_COUNT) {
      showMessage(`An item can have up to ${MAX_STEP_COUNT} steps.`);
      return false;
    }
    onAdd();
    return transact(
      addStep(context, entry, { title: values.title, deadline: buildDeadline(values, today) }, today),
    );
  }

  function discardAndLeave(): void {
    allowRemoval();
    blockedNavigation?.repeat();
  }

  return (
    <>
      <QuickAddBar
        allowsRepeat={false}
        label="Add a step"
        text={text}
        onChangeText={setText}
        onAdd={addTypedStep}
      />
      {blockedNavigation && (
        <ConfirmSheet
          title="Discard this step?"
          message="The step you typed hasn't been added."
          cancelLabel="Keep editing"
          actions={[{ label: 'Discard', isDestructive: true, onPress: discardAndLeave }]}
          onDismiss={() => setBlockedNavigation(null)}
        />
      )}
    </>
  );
}
