import { saveAsTemplate } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { useCommandContext } from '../../../services';
import { NameSheet, openRecord, useMutations } from '../../../ui';
import type { WorkoutProps } from '../workout-loader';

export function SaveTemplateSheet({
  workout,
  blocks,
  onDismiss,
}: WorkoutProps & { onDismiss: () => void }): ReactNode {
  const context = useCommandContext();
  const { transact, showMessage } = useMutations();

  async function saveTemplate(name: string): Promise<boolean> {
    const operations = saveAsTemplate(context, workout, blocks, name);
    const isSaved = await transact(operations);
    if (isSaved)
      showMessage('Template saved', {
        label: 'Open',
        onPress: () => openRecord('/fitness/template', operations[0]),
      });
    return isSaved;
  }

  return (
    <NameSheet
      title="Save as template"
      initialName={workout.name}
      onSubmit={saveTemplate}
      onDismiss={onDismiss}
    />
  );
}
