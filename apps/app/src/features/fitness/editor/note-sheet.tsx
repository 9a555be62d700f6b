import { noteType } from '@all-one/domain/common';
import { editRecord, validateWith, type Entity, type RecordRef } from '@all-one/sync';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { FormSheet, TextField, useMutations, useValidatedForm } from '../../../ui';

const noteFormType = type({ note: noteType });

interface NoteSheetProps {
  readonly title: string;
  readonly entity: Entity<{ note: string }>;
  readonly record: RecordRef & { readonly note: string };
  readonly onDismiss: () => void;
}

export function NoteSheet({ entity, record, ...props }: NoteSheetProps): ReactNode {
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: (input) => validateWith(noteFormType, input),
    initialValues: { note: record.note },
    onSubmit: (_values, changes) => transact([editRecord(entity, record, changes)]),
  });
  return (
    <FormSheet form={form} {...props}>
      <TextField form={form} name="note" label="Note" multiline numberOfLines={3} autoFocus />
    </FormSheet>
  );
}
