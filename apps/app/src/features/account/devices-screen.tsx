import type { SignedInDevice } from '@all-one/domain/account';
import { getLocalTime } from '@all-one/domain/common';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useSWR from 'swr';
import { useServices, useSession, useTimeZone, useToday } from '../../services';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  Screen,
  ScrollBody,
  spacing,
  useFormatter,
  VStack,
} from '../../ui';
import { FailureNotice } from './failure-notice';
import { describeFailure, useRequest } from './use-request';

function DeviceRow({ device, onSignOut }: { device: SignedInDevice; onSignOut: () => void }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const lastActiveDay = formatRelativeDate(getLocalTime(device.lastActiveAt, useTimeZone()).date, useToday());
  return (
    <ListRow
      title={device.name}
      subtitle={device.isCurrent ? 'This device' : `Last active: ${lastActiveDay}`}
      leading={<IconTile name={device.kind === 'app' ? 'cellphone' : 'web'} />}
      endControl={
        !device.isCurrent && (
          <IconButton icon="logout" label={`Sign out ${device.name}`} onPress={onSignOut} />
        )
      }
    />
  );
}

function DevicesPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  if (!error) return <EmptyState icon="devices" message="Looking for your devices…" />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      message={describeFailure(error, "Can't show your devices right now.")}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { accounts } = useServices();
  const {
    data: devices,
    error,
    mutate: reloadDevices,
  } = useSWR(['devices', useSession().profile.id], () => accounts.listDevices(), { dedupingInterval: 0 });
  const { isPending, failureMessage, sendRequest } = useRequest("Can't sign devices out right now.");
  const [target, setTarget] = useState<SignedInDevice | 'others' | null>(null);

  async function signOut(device: SignedInDevice | 'others'): Promise<void> {
    await (device === 'others' ? accounts.signOutOtherDevices() : accounts.signOutDevice(device.id));
    await reloadDevices();
  }

  const footer = devices?.some(({ isCurrent }) => !isCurrent) && (
    <Button
      mode="outlined"
      label="Sign out all other devices"
      loading={isPending}
      onPress={() => setTarget('others')}
    />
  );
  return (
    <Screen title="Devices" subtitle="Where you are signed in" footer={footer}>
      <VStack style={styles.notice}>
        <FailureNotice message={failureMessage} />
      </VStack>
      {devices ? (
        <ScrollBody>
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} onSignOut={() => setTarget(device)} />
          ))}
        </ScrollBody>
      ) : (
        <DevicesPlaceholder error={error} onRetry={() => reloadDevices()} />
      )}
      {target && (
        <ConfirmSheet
          title={`Sign out ${target === 'others' ? 'all other devices' : target.name}?`}
          message="Syncing stops there at once. What was already downloaded stays on the device."
          actions={[{ label: 'Sign out', onPress: () => sendRequest(() => signOut(target)) }]}
          onDismiss={() => setTarget(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg } });
