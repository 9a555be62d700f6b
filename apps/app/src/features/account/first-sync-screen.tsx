import type { ReactNode } from 'react';
import { useObservableProperty, useServices, useSession } from '../../services';
import { EmptyState } from '../../ui';

/** Shown until a new device has the account's data, so that "not downloaded" never looks like "empty". */
export function FirstSyncScreen(): ReactNode {
  const { accounts } = useServices();
  const connection = useObservableProperty(useSession().store.status, 'connection');
  if (connection === 'connecting' || connection === 'online')
    return <EmptyState icon="cloud-download-outline" message="Getting your data…" />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      message="Your data will download as soon as All One can connect."
      action={{ label: 'Sign out', onPress: () => accounts.signOut() }}
    />
  );
}
