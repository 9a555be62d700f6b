import { MIN_PASSWORD_LENGTH } from '@all-one/domain/account';
import { normalizeHandle } from '@all-one/domain/social';
import type { ReactNode } from 'react';
import { ParsedField, PasswordField, TextField, type Form } from '../../ui';

export function EmailField<Values extends { email: string }>({
  form,
  autoFocus,
}: {
  form: Form<Values>;
  autoFocus?: boolean;
}): ReactNode {
  return (
    <TextField
      form={form}
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
    />
  );
}

export function CodeField<Values extends { code: string }>({ form }: { form: Form<Values> }): ReactNode {
  return (
    <ParsedField
      form={form}
      name="code"
      label="Code"
      parseText={(text) => text.replace(/[\s-]/g, '')}
      formatValue={String}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}

export function NewPasswordField<Values extends { newPassword: string }>({
  form,
  label = 'New password',
}: {
  form: Form<Values>;
  label?: string;
}): ReactNode {
  return (
    <PasswordField
      form={form}
      name="newPassword"
      label={label}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      autoComplete="new-password"
    />
  );
}

export function NameAndHandleFields<Values extends { displayName: string; handle: string }>({
  form,
}: {
  form: Form<Values>;
}): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
      <ParsedField
        form={form}
        name="handle"
        label="Handle"
        hint="Friends find you by this"
        parseText={normalizeHandle}
        formatValue={String}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </>
  );
}
