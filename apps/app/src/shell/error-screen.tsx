import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../ui';

/** Takes the place of one screen that threw. The tabs and other screens keep working. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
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
