import { CODE_LENGTH, codeType, emailType, newPasswordType } from '@all-one/domain/account';
import { type } from 'arktype';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { Button } from '../../ui';
import { CodeField, EmailField, NewPasswordField } from './account-fields';
import { AuthScreen } from './auth-screen';
import { ProviderButtons } from './provider-buttons';
import { SendCodeButton } from './send-code-button';
import { useTypedEmail } from './typed-email';
import { useAccountForm } from './use-account-form';

const emailFormType = type({ email: emailType });
const codeFormType = type({ code: codeType, newPassword: 'string' });
const resetFormType = codeFormType.merge({ newPassword: newPasswordType });

interface CodeStepProps {
  readonly email: string;
  readonly resetsPassword?: boolean;
  readonly onChangeEmail: () => void;
}

function CodeStep({ email, resetsPassword, onChangeEmail }: CodeStepProps): ReactNode {
  const { accounts } = useServices();
  const form = useAccountForm({
    formType: resetsPassword ? resetFormType : codeFormType,
    initialValues: { code: '', newPassword: '' },
    sendRequest: ({ code, newPassword }) =>
      resetsPassword
        ? accounts.resetPassword(email, code, newPassword)
        : accounts.signInWithCode(email, code),
  });
  return (
    <AuthScreen
      title="Check your email"
      description={`We sent a ${CODE_LENGTH}-digit code to ${email}.`}
      form={form}
      submitLabel={resetsPassword ? 'Reset password' : 'Continue'}
      alternatives={
        <>
          <SendCodeButton label="Send a new code" email={email} onSend={() => accounts.requestCode(email)} />
          <Button label="Use another email" onPress={onChangeEmail} />
        </>
      }
    >
      <CodeField form={form} />
      {resetsPassword && <NewPasswordField form={form} />}
    </AuthScreen>
  );
}

interface MailedCodeFlowProps {
  readonly title: string;
  readonly description: string;
  readonly resetsPassword?: boolean;
  readonly backLabel?: string;
  readonly alternatives?: ReactNode;
}

function MailedCodeFlow({
  resetsPassword,
  backLabel = 'Back to sign in',
  alternatives,
  ...headings
}: MailedCodeFlowProps): ReactNode {
  const { accounts } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useAccountForm({
    formType: emailFormType,
    initialValues: { email: useTypedEmail() },
    async sendRequest({ email }) {
      await accounts.requestCode(email);
      setRecipient(email);
    },
  });

  if (recipient)
    return (
      <CodeStep email={recipient} resetsPassword={resetsPassword} onChangeEmail={() => setRecipient(null)} />
    );
  return (
    <AuthScreen
      {...headings}
      form={form}
      submitLabel="Send code"
      alternatives={
        <>
          {alternatives}
          <Button label={backLabel} onPress={() => router.dismissTo('/sign-in')} />
        </>
      }
    >
      <EmailField form={form} autoFocus />
    </AuthScreen>
  );
}

export function SignUpScreen(): ReactNode {
  return (
    <MailedCodeFlow
      title="Sign up"
      description="We'll email you a code to confirm your address."
      backLabel="I already have an account"
      alternatives={<ProviderButtons />}
    />
  );
}

export function CodeSignInScreen(): ReactNode {
  return (
    <MailedCodeFlow title="Sign in with a code" description="We'll email you a code. No password needed." />
  );
}

export function ResetPasswordScreen(): ReactNode {
  return (
    <MailedCodeFlow
      resetsPassword
      title="Reset your password"
      description="We'll email you a code, then you choose a new password. Your other devices are signed out."
    />
  );
}
