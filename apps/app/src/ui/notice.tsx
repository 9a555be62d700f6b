import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from './buttons';
import { Icon } from './icon';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { usePalette } from './theme/theme';
import { radius, spacing } from './theme/tokens';

/** A hint or an error that stays in the page. */
export function Notice({
  message,
  isError,
  action,
}: {
  message: string;
  isError?: boolean;
  action?: Action;
}): ReactNode {
  const palette = usePalette();
  return (
    <HStack
      role={isError ? 'alert' : undefined}
      gap="md"
      style={[styles.notice, { backgroundColor: isError ? palette.errorContainer : palette.accentPanel }]}
    >
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-outline'}
        color={isError ? palette.error : palette.accent}
      />
      <VStack fill style={styles.message}>
        <Text>{message}</Text>
      </VStack>
      {action && <Button compact {...action} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md, paddingHorizontal: spacing.md },
  message: { paddingVertical: spacing.md },
});
