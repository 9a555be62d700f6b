import { getRegionalDefaults, newPasswordType, profileFormType } from '@all-one/domain/account';
import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useObservable, useServices } from '../../services';
import { Button } from '../../ui';
import { NameAndHandleFields, NewPasswordField } from './account-fields';
import { AuthScreen } from './auth-screen';
import { useAccountForm } from './use-account-form';

const passwordlessFormType = profileFormType.merge({ newPassword: 'string' });
const passwordFormType = profileFormType.merge({ newPassword: newPasswordType });

export function ProfileSetupScreen(): ReactNode {
  const { accounts } = useServices();
  const session = useObservable(accounts.session);
  const needsPassword = session.status === 'registering' && session.needsPassword;
  const [locale] = useLocales();
  const form = useAccountForm({
    formType: needsPassword ? passwordFormType : passwordlessFormType,
    initialValues: { displayName: '', handle: '', newPassword: '' },
    sendRequest: ({ newPassword, ...fields }) =>
      accounts.completeRegistration({
        ...fields,
        ...getRegionalDefaults(locale),
        ...(needsPassword && { password: newPassword }),
      }),
  });
  return (
    <AuthScreen
      title="Almost there"
      description={`Choose how friends will see you${needsPassword ? ', and a password' : ''}.`}
      form={form}
      submitLabel="Create account"
      alternatives={<Button label="Cancel" onPress={() => accounts.signOut()} />}
    >
      <NameAndHandleFields form={form} />
      {needsPassword && <NewPasswordField form={form} label="Password" />}
    </AuthScreen>
  );
}
