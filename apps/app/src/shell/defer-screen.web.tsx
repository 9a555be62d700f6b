import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { runAfterStartUp } from '../services/start-up';
import type * as ScreensModule from './deferred-screens';

type Screens = typeof ScreensModule;

let loadedScreens: Screens | undefined;

async function loadScreens(): Promise<Screens> {
  loadedScreens = await import('./deferred-screens');
  return loadedScreens;
}

/** Loads the deferred screens once Home is shown, or at once if the app was opened at one of them. */
export function preloadScreens(): void {
  // After a failure, the next screen that opens tries again.
  const startLoading = (): void => void loadScreens().catch(() => {});
  if (location.pathname === '/') runAfterStartUp(startLoading);
  else startLoading();
}

/** Not `React.lazy`: once a Suspense fallback is shown, React holds the content back for 300 ms. */
function useScreens(): Screens | undefined {
  const [screens, setScreens] = useState(loadedScreens);
  const [loadError, setLoadError] = useState<Error>();
  useEffect(() => {
    if (!screens) loadScreens().then(setScreens, setLoadError);
  }, [screens]);
  if (loadError) throw loadError;
  return screens;
}

/** Returns a route's component, whose code is outside the entry bundle. */
export function deferScreen(name: keyof Screens): ComponentType {
  return function DeferredScreen(): ReactNode {
    const Screen = useScreens()?.[name];
    return Screen && <Screen />;
  };
}
