import { Stack, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { FirstSyncScreen } from '../features/account/first-sync-screen';
import { ActiveWorkoutHost } from '../features/fitness/session/active-workout-host';
import { NotificationTapHandler } from '../features/notifications/notification-tap-handler';
import { MergedItemCompleter } from '../features/plan/merged-item-completer';
import { SessionContext, useObservable, useObservableProperty, useServices, useSession } from '../services';
import { useIsStartUpOver } from '../services/start-up';
import { SnackbarProvider, VStack, WIDE_LAYOUT_WIDTH } from '../ui';
import { useIsKeyboardVisible } from '../ui/keyboard-avoidance';
import { ConnectionBanner } from './connection-banner';
import { ErrorScreen } from './error-screen';
import { NavigationBar } from './navigation-bar';
import { renderWithAccent } from './route-accent';
import { SafeAreaFrame } from './safe-area-frame';

/** Routes in this group are forms and other focused tasks: they slide up and hide the tabs. */
const MODAL_GROUP = '(modal)';

function AppStack(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: route.name.startsWith(MODAL_GROUP) ? 'fade_from_bottom' : 'default',
      })}
      screenLayout={renderWithAccent}
      unstable_screenErrorBoundary={ErrorScreen}
    />
  );
}

function AfterStartUp({ children }: { children: ReactNode }): ReactNode {
  return useIsStartUpOver() && children;
}

function AppFrame(): ReactNode {
  const isInitialized = useObservableProperty(useSession().store.status, 'isInitialized');
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
  const isKeyboardVisible = useIsKeyboardVisible();
  const segments: readonly string[] = useSegments();
  const showsTabs = isInitialized && !segments.includes(MODAL_GROUP);
  const showsBottomBars = showsTabs && !isKeyboardVisible;
  return (
    <View style={styles.frame}>
      {isInitialized && (
        <AfterStartUp>
          <MergedItemCompleter />
        </AfterStartUp>
      )}
      {isInitialized && <NotificationTapHandler />}
      {showsTabs && isWide && <NavigationBar isRail />}
      <VStack fill>
        <VStack fill>{isInitialized ? <AppStack /> : <FirstSyncScreen />}</VStack>
        <ConnectionBanner />
        {isInitialized && (
          <AfterStartUp>
            <ActiveWorkoutHost showsBar={showsBottomBars} />
          </AfterStartUp>
        )}
        {showsBottomBars && !isWide && <NavigationBar isRail={false} />}
      </VStack>
    </View>
  );
}

export function AppLayout(): ReactNode {
  const session = useObservable(useServices().accounts.session);
  if (session.status !== 'signed-in') return null;
  return (
    // The key resets all screen state when another user signs in.
    <SessionContext key={session.profile.id} value={session}>
      <SnackbarProvider>
        <Portal.Host>
          <SafeAreaFrame>
            <AppFrame />
          </SafeAreaFrame>
        </Portal.Host>
      </SnackbarProvider>
    </SessionContext>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
