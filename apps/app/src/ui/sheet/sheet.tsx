import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { IconButton } from '../buttons';
import { useBottomInset } from '../keyboard';
import { HStack, VStack } from '../layout';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { FocusScope } from './focus-scope';

const MAX_WIDTH = 560;

export interface SheetProps {
  readonly title: string;
  readonly onDismiss: () => void;
  /** Insets and spaces the children. Rows bring their own padding. */
  readonly padded?: boolean;
  /** Stops a stray tap outside the sheet from dismissing it. */
  readonly hasUnsavedInput?: boolean;
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({
  title,
  onDismiss,
  padded,
  hasUnsavedInput,
  footer,
  children,
}: SheetProps): ReactNode {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH);
  // On a phone, pressing the button that opens a sheet leaves the focus in the field behind it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <Portal>
      <FocusScope label={title} onDismiss={onDismiss}>
        <Modal
          visible
          dismissable={!hasUnsavedInput}
          dismissableBackButton
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Dismiss"
          style={styles.overlay}
          contentContainerStyle={[
            styles.sheet,
            { width, backgroundColor: palette.sheet, paddingBottom: bottomInset + spacing.md },
          ]}
        >
          <HStack style={styles.header}>
            <VStack fill>
              <Text role="heading" aria-level={2} variant="titleLarge" numberOfLines={2}>
                {title}
              </Text>
            </VStack>
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </HStack>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={padded && styles.paddedContent}
          >
            {children}
          </ScrollView>
          {footer && (
            <VStack gap="sm" style={styles.footer}>
              {footer}
            </VStack>
          )}
        </Modal>
      </FocusScope>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { top: '8%', justifyContent: 'flex-end', marginBottom: 0 },
  // On iOS, Paper gives `width` and `flexShrink` to an outer view, and maximum sizes to an inner one.
  sheet: {
    flexShrink: 1,
    maxHeight: '100%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  body: { flexGrow: 0 },
  paddedContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
