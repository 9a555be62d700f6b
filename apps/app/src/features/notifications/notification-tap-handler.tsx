import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../services';

/** Opens the item of a tapped notification. After a cold start it waits for the navigator's first screen. */
export function NotificationTapHandler(): null {
  const { subscribeToTaps } = useServices().notifications;
  const isNavigatorReady = useSegments().length > 1;
  useEffect(() => {
    if (isNavigatorReady) return subscribeToTaps((path) => router.navigate(path));
  }, [isNavigatorReady, subscribeToTaps]);
  return null;
}
