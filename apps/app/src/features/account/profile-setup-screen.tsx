import { getRegionalDefaults, MIN_PASSWORD_LENGTH, profileFormType } from '@all-one/domain/account';
import { normalizeHandle } from '@all-one/domain/social';
import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { Button, ParsedField, PasswordField, TextField } from '../../ui';
import { AuthScreen } from './auth-screen';
import { useAccountForm } from './use-account-form';

export function ProfileSetupScreen(): ReactNode {
  const { accounts } = useServices();
  const [locale] = useLocales();
  const form = useAccountForm({
    formType: profileFormType,
    initialValues: { displayName: '', handle: '', password: '' },
    sendRequest: (values) => accounts.completeRegistration({ ...values, ...getRegionalDefaults(locale) }),
  });
  return (
    <AuthScreen
      title="Almost there"
      description="Choose how friends will see you, and a password."
      form={form}
      submitLabel="Create account"
      alternatives={<Button label="Cancel" onPress={() => accounts.signOut()} />}
    >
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
      <PasswordField
        form={form}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
      />
    </AuthScreen>
  );
}
