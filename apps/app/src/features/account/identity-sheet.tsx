import { codeType, currentPasswordType, newPasswordType, type IdentityProof } from '@all-one/domain/account';
import { type } from 'arktype';
import { useState, type ReactNode } from 'react';
import { useServices, useSession } from '../../services';
import { FormSheet, PasswordField, Text } from '../../ui';
import { CodeField, NewPasswordField } from './account-fields';
import { FailureNotice } from './failure-notice';
import { SendCodeButton } from './send-code-button';
import { useAccountForm } from './use-account-form';

interface IdentitySheetProps {
  readonly title: string;
  readonly message: string;
  readonly submitLabel: string;
  readonly isDestructive?: boolean;
  readonly asksForNewPassword?: boolean;
  readonly unreachableMessage?: string;
  /** Mails a confirmation code by default. */
  readonly onRequestCode?: () => Promise<void>;
  readonly onSubmit: (proof: IdentityProof, newPassword: string) => Promise<void>;
  readonly onDismiss: () => void;
}

/** Asks the signed-in user to prove who they are, by password or by mailed code. */
export function IdentitySheet({
  message,
  asksForNewPassword,
  unreachableMessage,
  onRequestCode,
  onSubmit,
  ...props
}: IdentitySheetProps): ReactNode {
  const { accounts } = useServices();
  const { email, hasPassword } = useSession();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const usesCode = isCodeSent || !hasPassword;
  const form = useAccountForm({
    formType: type({
      code: usesCode ? codeType : type.string,
      password: usesCode ? type.string : currentPasswordType,
      newPassword: asksForNewPassword ? newPasswordType : type.string,
    }),
    initialValues: { code: '', password: '', newPassword: '' },
    unreachableMessage,
    sendRequest: ({ code, password, newPassword }) =>
      onSubmit(usesCode ? { code } : { password }, newPassword),
  });

  async function sendCode(): Promise<void> {
    await (onRequestCode ? onRequestCode() : accounts.requestConfirmationCode());
    setIsCodeSent(true);
  }

  return (
    <FormSheet form={form} {...props}>
      <Text variant="bodyLarge" tone="mutedText">
        {message}
      </Text>
      {!usesCode && (
        <PasswordField
          form={form}
          name="password"
          label={asksForNewPassword ? 'Current password' : 'Password'}
          autoComplete="current-password"
          autoFocus
        />
      )}
      <SendCodeButton
        label={isCodeSent ? 'Send a new code' : `Email me a code${hasPassword ? ' instead' : ''}`}
        email={email}
        isProminent={!hasPassword && !isCodeSent}
        onSend={sendCode}
      />
      {usesCode && <CodeField form={form} />}
      {asksForNewPassword && <NewPasswordField form={form} />}
      <FailureNotice message={form.failureMessage} />
    </FormSheet>
  );
}
