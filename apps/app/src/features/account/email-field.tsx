import type { ReactNode } from 'react';
import { TextField, type Form } from '../../ui';

export function EmailField<Values extends { email: string }>({ form }: { form: Form<Values> }): ReactNode {
  return (
    <TextField
      form={form}
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
    />
  );
}
