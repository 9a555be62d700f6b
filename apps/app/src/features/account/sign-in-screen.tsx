import { currentPasswordType, emailType } from '@all-one/domain/account';
import { type } from 'arktype';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { Button, PasswordField } from '../../ui';
import { AuthScreen } from './auth-screen';
import { EmailField } from './email-field';
import { useAccountForm } from './use-account-form';

const formType = type({ email: emailType, password: currentPasswordType });

export function SignInScreen(): ReactNode {
  const { accounts } = useServices();
  const form = useAccountForm({
    formType,
    initialValues: { email: '', password: '' },
    sendRequest: ({ email, password }) => accounts.signInWithPassword(email, password),
  });
  return (
    <AuthScreen
      title="All One"
      description="Money, workouts, tasks, calendar, meals, shopping and what to watch, in one place."
      form={form}
      submitLabel="Sign in"
      alternatives={<Button mode="outlined" label="Sign up" onPress={() => router.navigate('/sign-up')} />}
    >
      <EmailField form={form} />
      <PasswordField form={form} name="password" label="Password" autoComplete="current-password" />
    </AuthScreen>
  );
}
