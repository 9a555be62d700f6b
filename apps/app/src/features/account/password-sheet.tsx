import { currentPasswordType } from '@all-one/domain/account';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { FormSheet, Notice, PasswordField, Text } from '../../ui';
import { useAccountForm } from './use-account-form';

const formType = type({ password: currentPasswordType });

interface PasswordSheetProps {
  readonly title: string;
  readonly message: string;
  readonly submitLabel: string;
  readonly isDestructive?: boolean;
  readonly unreachableMessage?: string;
  readonly onSubmit: (password: string) => Promise<void>;
  readonly onDismiss: () => void;
}

/** Asks the signed-in user to prove who they are. */
export function PasswordSheet({
  message,
  unreachableMessage,
  onSubmit,
  ...props
}: PasswordSheetProps): ReactNode {
  const form = useAccountForm({
    formType,
    initialValues: { password: '' },
    unreachableMessage,
    sendRequest: ({ password }) => onSubmit(password),
  });
  return (
    <FormSheet form={form} {...props}>
      <Text variant="bodyLarge" tone="mutedText">
        {message}
      </Text>
      <PasswordField form={form} name="password" label="Password" autoComplete="current-password" autoFocus />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
    </FormSheet>
  );
}
