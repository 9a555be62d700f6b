import type { DataStore } from '@all-one/sync';
import * as Linking from 'expo-linking';
import { router, useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useObservable, useObservableProperty, useServices } from '../services';
import { storeTransientValue, takeTransientValue } from '../services/transient-storage';
import { getLinkTarget } from './link-target';

const STORAGE_KEY = 'link-after-sign-in';

function StoredLinkOpener({ store }: { store: DataStore }): null {
  // The app's navigator is mounted only after the first sync.
  const isInitialized = useObservableProperty(store.status, 'isInitialized');
  const [group, screen]: readonly string[] = useSegments();
  const isNavigatorReady = isInitialized && group === '(app)' && screen !== undefined;
  useEffect(() => {
    const target = isNavigatorReady && takeTransientValue(STORAGE_KEY);
    if (target) router.navigate(target);
  }, [isNavigatorReady]);
  return null;
}

/** Keeps a link that was opened while signed out, and follows it after sign-in. Mount it once the session has loaded. */
export function LinkAfterSignIn(): ReactNode {
  const { accounts } = useServices();
  const session = useObservable(accounts.session);
  // Read while rendering, before the router replaces a browser's URL with that of the sign-in screen.
  const [initialUrl] = useState(Linking.getLinkingURL);

  useEffect(() => {
    function storeLink(url: string): void {
      const target = getLinkTarget(url);
      if (target && accounts.session.getSnapshot().status !== 'signed-in')
        storeTransientValue(STORAGE_KEY, target);
    }
    if (initialUrl) storeLink(initialUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => storeLink(url));
    return () => subscription.remove();
  }, [accounts, initialUrl]);

  return session.status === 'signed-in' && <StoredLinkOpener store={session.store} />;
}
