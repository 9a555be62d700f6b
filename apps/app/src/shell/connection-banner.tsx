import { formatCount } from '@all-one/domain/common';
import type { ConnectionState } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RenewSessionSheet } from '../features/account/renew-session-sheet';
import { useObservable, useSession } from '../services';
import { Button, HStack, Icon, spacing, Text, usePalette, VStack, type IconName } from '../ui';

const NOTICES: Partial<Record<ConnectionState, { icon: IconName; text: string }>> = {
  offline: { icon: 'cloud-off-outline', text: "You're offline" },
  unauthorized: { icon: 'lock-outline', text: 'Your session has ended' },
  outdated: { icon: 'update', text: 'Update All One to keep syncing' },
  'storage-error': { icon: 'database-alert-outline', text: "This device's storage is full or damaged" },
};

export function ConnectionBanner(): ReactNode {
  const palette = usePalette();
  const { connection, pendingCount } = useObservable(useSession().store.status);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const notice = NOTICES[connection];
  if (!notice) return null;
  return (
    <HStack
      role="status"
      aria-live="polite"
      gap="sm"
      style={[styles.banner, { backgroundColor: palette.named.yellow.container }]}
    >
      <Icon name={notice.icon} size={18} color={palette.text} />
      <VStack fill style={styles.message}>
        <Text variant="labelLarge">
          {pendingCount > 0 ? `${notice.text} · ${formatCount(pendingCount, 'edit')} waiting` : notice.text}
        </Text>
      </VStack>
      {connection === 'unauthorized' && <Button label="Sign in" onPress={() => setIsSigningIn(true)} />}
      {isSigningIn && <RenewSessionSheet onDismiss={() => setIsSigningIn(false)} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  message: { paddingVertical: spacing.sm },
});
