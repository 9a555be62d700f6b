import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useObservableProperty, useServices } from '../services';
import { ErrorScreen } from './error-screen';
import { SafeAreaFrame } from './safe-area-frame';

export function AuthLayout(): ReactNode {
  const isRegistering = useObservableProperty(useServices().accounts.session, 'status') === 'registering';
  return (
    <SafeAreaFrame>
      <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ErrorScreen}>
        <Stack.Protected guard={!isRegistering}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="sign-in-with-code" />
          <Stack.Screen name="reset-password" />
          <Stack.Screen name="social-callback" />
        </Stack.Protected>
        <Stack.Protected guard={isRegistering}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </SafeAreaFrame>
  );
}
