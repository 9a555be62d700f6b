import { useSegments } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useServices } from '../services';

/** Tells monitoring which screen is open. Segments are file names, so they hold no parameter values. */
export function RouteReporter(): null {
  const { monitoring } = useServices();
  const route = `/${useSegments().join('/')}`;
  // A layout effect runs before the timer that would report this screen's slow render.
  useLayoutEffect(() => monitoring.setRoute(route), [monitoring, route]);
  return null;
}
