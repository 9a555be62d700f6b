import {
  convertToStepValues,
  editPlanStep,
  listStepEntries,
  planStepEntity,
  stepFormType,
  type PlanStep,
} from '@all-one/domain/plan';
import { validateWith } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useToday } from '../../services';
import { FormScreen, RecordLoader, TextField, useMutations, useValidatedForm } from '../../ui';
import { useEntryActions } from '../../ui/plan/use-entry-actions';
import { DeadlineFields } from './deadline-fields';
import { useItemEntry } from './use-item-entry';

function StepForm({ step }: { step: PlanStep }): ReactNode {
  const today = useToday();
  const { transact } = useMutations();
  const { removeEntry } = useEntryActions();
  const itemEntry = useItemEntry({ spaceId: step.spaceId, id: step.parentId! });
  const entry = itemEntry && listStepEntries(itemEntry).find(({ id }) => id === step.id);
  const form = useValidatedForm({
    validate: (input) => validateWith(stepFormType, input),
    initialValues: convertToStepValues(step),
    onSubmit: (_values, changes) => transact([editPlanStep(step, changes, today)]),
  });
  return (
    <FormScreen title="Edit step" form={form} onDelete={entry && (() => removeEntry(entry))}>
      <TextField form={form} name="title" label="Title" autoFocus />
      <DeadlineFields form={form} />
      <TextField form={form} name="notes" label="Notes" multiline numberOfLines={4} />
    </FormScreen>
  );
}

export function EditStepScreen(): ReactNode {
  return <RecordLoader entity={planStepEntity}>{(step) => <StepForm step={step} />}</RecordLoader>;
}
