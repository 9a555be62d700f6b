import { currentPasswordType, emailType } from '@all-one/domain/account';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services';
import { Button, HStack, PasswordField, Text, VStack } from '../../ui';
import { EmailField } from './account-fields';
import { AuthScreen } from './auth-screen';
import { ProviderButtons } from './provider-buttons';
import { navigateWithEmail } from './typed-email';
import { useAccountForm } from './use-account-form';

const formType = type({ email: emailType, password: currentPasswordType });

export function SignInScreen(): ReactNode {
  const { accounts } = useServices();
  const form = useAccountForm({
    formType,
    initialValues: { email: '', password: '' },
    sendRequest: ({ email, password }) => accounts.signInWithPassword(email, password),
  });

  function openScreen(path: string): void {
    navigateWithEmail(path, form.getValues().email ?? '');
  }

  const alternatives = (
    <VStack gap="sm">
      <HStack spread>
        <Button compact label="Forgot password?" onPress={() => openScreen('/reset-password')} />
        <Button compact label="Email me a code" onPress={() => openScreen('/sign-in-with-code')} />
      </HStack>
      <ProviderButtons />
      <HStack wrap style={styles.centered}>
        <Text variant="bodyLarge" tone="mutedText">
          New here?
        </Text>
        <Button compact label="Sign up" onPress={() => openScreen('/sign-up')} />
      </HStack>
    </VStack>
  );
  return (
    <AuthScreen
      title="All One"
      description="Money, workouts, tasks, calendar, meals, shopping and what to watch, in one place."
      form={form}
      submitLabel="Sign in"
      alternatives={alternatives}
    >
      <EmailField form={form} />
      <PasswordField form={form} name="password" label="Password" autoComplete="current-password" />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
