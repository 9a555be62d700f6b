import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './buttons';
import { IconTile, type IconName } from './icon';
import { VStack } from './layout';
import { Text } from './text';
import { spacing } from './theme/tokens';

export interface EmptyStateProps {
  readonly icon: IconName;
  /** One line that says what to do next. */
  readonly message: string;
  readonly action?: Action;
  readonly secondaryAction?: Action;
}

/** Offered by each module that can be filled from another app's file. */
export const IMPORT_ACTION: Action = {
  label: 'Import',
  icon: 'file-import-outline',
  onPress: () => router.navigate('/import'),
};

export function EmptyState({ icon, message, action, secondaryAction }: EmptyStateProps): ReactNode {
  return (
    <VStack testID="empty-state" gap="lg" style={styles.container}>
      <IconTile name={icon} size={64} />
      <Text variant="bodyLarge" tone="mutedText" style={styles.message}>
        {message}
      </Text>
      {action && <Button mode="contained" {...action} />}
      {secondaryAction && <Button {...secondaryAction} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  message: { textAlign: 'center' },
});
