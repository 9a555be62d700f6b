import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../services';
import { EmptyState, Screen } from '../ui';

/** Takes the place of one screen that threw. The tabs and other screens keep working. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { monitoring } = useServices();
  useEffect(() => monitoring.reportError(error), [monitoring, error]);
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon="alert-circle-outline"
        message="This screen couldn't be shown. Your data is safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
