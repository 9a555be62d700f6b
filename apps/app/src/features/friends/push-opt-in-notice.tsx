import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservable, useServices } from '../../services';
import { Notice, spacing } from '../../ui';

/** Someone who shares lists but never sets a reminder is otherwise never asked for permission. */
export function PushOptInNotice(): ReactNode {
  const { permission, canReceivePush, requestPermission } = useServices().notifications;
  if (useObservable(permission) !== 'undetermined' || !canReceivePush) return null;
  return (
    <View style={styles.notice}>
      <Notice
        message="Get notified when a friend shares or changes something."
        action={{ label: 'Allow', onPress: requestPermission }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg } });
