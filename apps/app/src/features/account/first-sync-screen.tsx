import { useState, type ReactNode } from 'react';
import { useObservableProperty, useSession } from '../../services';
import { EmptyState } from '../../ui';
import { SignOutSheet } from './account-sheets';

/** Shown until a new device has the account's data, so that "not downloaded" never looks like "empty". */
export function FirstSyncScreen(): ReactNode {
  const [isSigningOut, setIsSigningOut] = useState(false);
  const connection = useObservableProperty(useSession().store.status, 'connection');
  if (connection === 'connecting' || connection === 'online')
    return <EmptyState icon="cloud-download-outline" message="Getting your data…" />;
  return (
    <>
      <EmptyState
        icon="cloud-off-outline"
        message="Your data will download as soon as All One can connect."
        action={{ label: 'Sign out', onPress: () => setIsSigningOut(true) }}
      />
      {/* A device that is downloading afresh after a repair may have unsent edits. */}
      {isSigningOut && <SignOutSheet onDismiss={() => setIsSigningOut(false)} />}
    </>
  );
}
