import {
  addExercises,
  readRecentHistory,
  TEMPLATE_CONTENT,
  templateEntity,
  WORKOUT_CONTENT,
  workoutEntity,
  type ContentEntities,
  type ExerciseChoice,
} from '@all-one/domain/fitness';
import { readRows, selectChildren, type RecordRef } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext, useSession } from '../../../services';
import { navigateBack, RecordLoader, useExclusiveAction, useMutations } from '../../../ui';
import { ExercisePicker } from './exercise-picker';

interface AddExerciseProps {
  readonly content: ContentEntities;
  readonly parent: RecordRef & { readonly templateId?: string | null };
}

function AddExercise({ content, parent }: AddExerciseProps): ReactNode {
  const context = useCommandContext();
  const { store } = useSession();
  const { transact } = useMutations();
  const addChoices = useExclusiveAction(async (choices: readonly ExerciseChoice[]) => {
    const exerciseIds = choices.map(({ id }) => id);
    const history = await readRecentHistory(store, exerciseIds, parent.templateId ?? null);
    const siblings = await readRows(store, selectChildren(content.entryEntity, parent));
    if (await transact(addExercises(context, content, parent, { choices, siblings, history })))
      navigateBack();
  });
  return <ExercisePicker onAdd={addChoices} />;
}

export function AddWorkoutExerciseScreen(): ReactNode {
  return (
    <RecordLoader entity={workoutEntity}>
      {(workout) => <AddExercise content={WORKOUT_CONTENT} parent={workout} />}
    </RecordLoader>
  );
}

export function AddTemplateExerciseScreen(): ReactNode {
  return (
    <RecordLoader entity={templateEntity}>
      {(template) => <AddExercise content={TEMPLATE_CONTENT} parent={template} />}
    </RecordLoader>
  );
}
