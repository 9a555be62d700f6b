import { CODE_LENGTH, codeType, emailType } from '@all-one/domain/account';
import { type } from 'arktype';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { Button, ParsedField } from '../../ui';
import { AuthScreen } from './auth-screen';
import { EmailField } from './email-field';
import { useAccountForm } from './use-account-form';

const emailFormType = type({ email: emailType });
const codeFormType = type({ code: codeType });

function CodeStep({ email, onRestart }: { email: string; onRestart: () => void }): ReactNode {
  const { accounts } = useServices();
  const form = useAccountForm({
    formType: codeFormType,
    initialValues: { code: '' },
    sendRequest: ({ code }) => accounts.signInWithCode(email, code),
  });
  return (
    <AuthScreen
      title="Check your email"
      description={`We sent a ${CODE_LENGTH}-digit code to ${email}.`}
      form={form}
      submitLabel="Continue"
      alternatives={<Button label="Send a new code" onPress={onRestart} />}
    >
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
    </AuthScreen>
  );
}

export function SignUpScreen(): ReactNode {
  const { accounts } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useAccountForm({
    formType: emailFormType,
    initialValues: { email: '' },
    async sendRequest({ email }) {
      await accounts.requestCode(email);
      setRecipient(email);
    },
  });

  if (recipient) return <CodeStep email={recipient} onRestart={() => setRecipient(null)} />;
  return (
    <AuthScreen
      title="Sign up"
      description="We'll email you a code to confirm your address."
      form={form}
      submitLabel="Send code"
      alternatives={<Button label="I already have an account" onPress={() => router.dismissTo('/sign-in')} />}
    >
      <EmailField form={form} />
    </AuthScreen>
  );
}
