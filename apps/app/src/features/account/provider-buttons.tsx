import type { ReactNode } from 'react';
import { useObservable, useServices } from '../../services';
import { Button, VStack, type IconName } from '../../ui';
import { FailureNotice } from './failure-notice';
import { SIGN_IN_UNREACHABLE_MESSAGE, useRequest } from './use-request';

const PROVIDER_ICONS: Readonly<Record<string, IconName>> = { apple: 'apple', google: 'google' };

export function ProviderButtons(): ReactNode {
  const { accounts } = useServices();
  const providers = useObservable(accounts.socialProviders);
  const { isPending, failureMessage, sendRequest } = useRequest(SIGN_IN_UNREACHABLE_MESSAGE);
  if (providers.length === 0) return null;
  return (
    <VStack gap="sm">
      <FailureNotice message={failureMessage} />
      {providers.map((provider) => (
        <Button
          key={provider.id}
          mode="outlined"
          icon={PROVIDER_ICONS[provider.id] ?? 'key-outline'}
          label={`Continue with ${provider.name}`}
          disabled={isPending}
          onPress={() => sendRequest(() => accounts.signInWithProvider(provider))}
        />
      ))}
    </VStack>
  );
}
