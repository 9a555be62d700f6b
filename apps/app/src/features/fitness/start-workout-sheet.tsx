import type { WorkoutSource, WorkoutTemplate } from '@all-one/domain/fitness';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconTile, ListRow, Sheet } from '../../ui';
import { TemplateRow } from './templates/template-section';

interface StartWorkoutSheetProps {
  readonly templates: readonly WorkoutTemplate[];
  readonly onStart: (source: WorkoutSource) => void;
  readonly onDismiss: () => void;
}

export function StartWorkoutSheet({ templates, onStart, onDismiss }: StartWorkoutSheetProps): ReactNode {
  function selectSource(source: WorkoutSource): void {
    onDismiss();
    onStart(source);
  }

  function openLogForm(): void {
    onDismiss();
    router.navigate('/fitness/log-workout');
  }

  return (
    <Sheet title="Start workout" onDismiss={onDismiss}>
      <ListRow
        title="Empty workout"
        subtitle="Add exercises as you go"
        leading={<IconTile name="play" />}
        onPress={() => selectSource({ type: 'empty' })}
      />
      {templates.map((template) => (
        <TemplateRow
          key={template.id}
          template={template}
          onPress={() => selectSource({ type: 'template', template })}
        />
      ))}
      <ListRow
        title="Log a past workout"
        subtitle="Or a run, with its date"
        leading={<IconTile name="history" color="gray" />}
        onPress={openLogForm}
      />
    </Sheet>
  );
}
