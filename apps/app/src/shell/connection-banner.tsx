import { formatCount } from '@all-one/domain/common';
import type { ConnectionState, RecoveryNotice } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RenewSessionSheet } from '../features/account/renew-session-sheet';
import { RecoverySheet } from '../features/recovery/recovery-sheet';
import { useObservable, useObservableProperty, useSession } from '../services';
import { Button, HStack, Icon, spacing, Text, usePalette, VStack, type IconName } from '../ui';

interface BannerContent {
  readonly icon: IconName;
  readonly text: string;
}

const CONNECTION_BANNERS: Partial<Record<ConnectionState, BannerContent>> = {
  offline: { icon: 'cloud-off-outline', text: "You're offline" },
  unauthorized: { icon: 'lock-outline', text: 'Your session has ended' },
  outdated: { icon: 'update', text: 'Update All One to keep syncing' },
  'storage-error': { icon: 'database-alert-outline', text: "This device's storage is full or damaged" },
};

const RECOVERY_BANNERS: Record<RecoveryNotice, BannerContent> = {
  'server-restored': { icon: 'history', text: 'Recent changes may be missing' },
  'storage-repaired': { icon: 'database-alert-outline', text: "This device's storage was damaged" },
  'edits-lost': { icon: 'database-alert-outline', text: 'Unsent edits may have been lost' },
};

function Banner({ icon, text, children }: BannerContent & { children?: ReactNode }): ReactNode {
  const palette = usePalette();
  return (
    <HStack
      role="status"
      aria-live="polite"
      gap="sm"
      style={[styles.banner, { backgroundColor: palette.named.yellow.container }]}
    >
      <Icon name={icon} size={18} color={palette.text} />
      <VStack fill style={styles.message}>
        <Text variant="labelLarge">{text}</Text>
      </VStack>
      {children}
    </HStack>
  );
}

function ConnectionStateBanner(): ReactNode {
  const { connection, pendingCount } = useObservable(useSession().store.status);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const content = CONNECTION_BANNERS[connection];
  if (!content) return null;
  const text =
    pendingCount > 0 ? `${content.text} · ${formatCount(pendingCount, 'edit')} waiting` : content.text;
  return (
    <Banner icon={content.icon} text={text}>
      {connection === 'unauthorized' && <Button label="Sign in" onPress={() => setIsSigningIn(true)} />}
      {isSigningIn && <RenewSessionSheet onDismiss={() => setIsSigningIn(false)} />}
    </Banner>
  );
}

function RecoveryBanner(): ReactNode {
  const { status, recovery } = useSession().store;
  const isDamaged = useObservableProperty(status, 'isDamaged');
  const [notice] = useObservable(recovery.notices);
  const [isOpen, setIsOpen] = useState(false);
  if (isDamaged)
    return <Banner icon="database-alert-outline" text="Some data here is damaged. Go online to repair it." />;
  if (!notice) return null;
  return (
    <Banner {...RECOVERY_BANNERS[notice]}>
      <Button label="Details" onPress={() => setIsOpen(true)} />
      {isOpen && <RecoverySheet notice={notice} onDismiss={() => setIsOpen(false)} />}
    </Banner>
  );
}

export function ConnectionBanner(): ReactNode {
  return (
    <>
      <RecoveryBanner />
      <ConnectionStateBanner />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  message: { paddingVertical: spacing.sm },
});
