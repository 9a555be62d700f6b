import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorScreen } from './error-screen';
import { renderWithAccent } from './route-accent';

/** Keeps each tab's state. The bar itself is in `AppLayout`, so that it stays under pushed screens. */
export function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithAccent}
      unstable_screenErrorBoundary={ErrorScreen}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="plan" />
      <Tabs.Screen name="calendar" />
      <Tabs.Screen name="money" />
      <Tabs.Screen name="fitness" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
