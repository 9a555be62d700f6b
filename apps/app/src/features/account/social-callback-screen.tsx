import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { EmptyState, Screen } from '../../ui';
import { PROVIDER_FAILURE_MESSAGE, SIGN_IN_UNREACHABLE_MESSAGE } from './use-request';

/** Where a provider's page returns to, with a handoff `code` or an `error`. */
export function SocialCallbackScreen(): ReactNode {
  const { accounts } = useServices();
  const { code, error } = useLocalSearchParams<{ code?: string; error?: string }>();
  const [hasHandoffFailed, setHasHandoffFailed] = useState(false);

  useEffect(() => {
    if (code) accounts.completeProviderSignIn(code).catch(() => setHasHandoffFailed(true));
  }, [accounts, code]);

  if (error === 'cancelled') return <Redirect href="/sign-in" />;
  return (
    <Screen variant="tab" title="Sign in">
      {code && !hasHandoffFailed ? (
        <EmptyState icon="login" message="Signing you in…" />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          message={hasHandoffFailed ? SIGN_IN_UNREACHABLE_MESSAGE : PROVIDER_FAILURE_MESSAGE}
          action={{ label: 'Retry', onPress: () => router.dismissTo('/sign-in') }}
        />
      )}
    </Screen>
  );
}
