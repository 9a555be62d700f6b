import { createNameType } from '@all-one/domain/common';
import { validateWith } from '@all-one/sync';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { FormSheet } from './form-containers';
import { TextField } from './text-fields';
import { useValidatedForm } from './use-validated-form';

const nameFormType = type({ name: createNameType('Enter a name') });

interface NameSheetProps {
  readonly title: string;
  readonly initialName?: string;
  readonly submitLabel?: string;
  readonly onSubmit: (name: string) => Promise<boolean>;
  readonly onDismiss: () => void;
}

/** Asks for the name of something new, or renames something. */
export function NameSheet({ initialName = '', onSubmit, ...props }: NameSheetProps): ReactNode {
  const form = useValidatedForm({
    validate: (input) => validateWith(nameFormType, input),
    initialValues: { name: initialName },
    onSubmit: ({ name }) => onSubmit(name),
  });
  return (
    <FormSheet form={form} {...props}>
      <TextField form={form} name="name" label="Name" autoFocus selectTextOnFocus />
    </FormSheet>
  );
}
