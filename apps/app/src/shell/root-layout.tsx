import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useObservableProperty, useServices } from '../services';
import { EmptyState, FormatterProvider, Icon, useAccentTheme } from '../ui';
import { KeyboardAvoidingFrame } from '../ui/keyboard-avoidance';
import { useControlKeys } from './control-keys';
import { InputRoot } from './input-root';
import { LinkAfterSignIn } from './link-after-sign-in';
import { RouteReporter } from './route-reporter';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name} size={size} color={color} />
  ),
};

function SessionNavigator(): ReactNode {
  const { accounts } = useServices();
  const status = useObservableProperty(accounts.session, 'status');
  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);
  if (status === 'loading') return null;
  if (status === 'storage-failed') {
    return (
      <EmptyState
        icon="database-alert-outline"
        message="All One can't open its storage on this device."
        action={{ label: 'Try again', onPress: () => accounts.restoreSession() }}
      />
    );
  }
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={status === 'signed-in'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signed-in'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <LinkAfterSignIn />
      <RouteReporter />
    </>
  );
}

export function RootLayout(): ReactNode {
  useControlKeys();
  const theme = useAccentTheme('home');
  const { background } = theme.palette;
  const navigationTheme = theme.dark ? DarkTheme : DefaultTheme;
  return (
    <InputRoot style={{ flex: 1, backgroundColor: background }}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <ThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}>
          <FormatterProvider>
            <StatusBar />
            <KeyboardAvoidingFrame>
              <SessionNavigator />
            </KeyboardAvoidingFrame>
          </FormatterProvider>
        </ThemeProvider>
      </PaperProvider>
    </InputRoot>
  );
}
