import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './buttons';
import { MaxFontScaleContext } from './font-scale';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';
import { KeyboardScrollView } from './keyboard-avoidance';
import { HStack, VStack } from './layout';
import { navigateBack } from './navigation';
import { useScreenFocus } from './screen-focus';
import { SnackbarHost } from './snackbar/snackbar';
import { Text } from './text';
import { usePalette } from './theme/theme';
import { FAB_CLEARANCE, MAX_CONTENT_WIDTH, spacing } from './theme/tokens';

/** Like the systems' own bars, the header grows little with the text size, which leaves room for the content. */
const MAX_HEADER_FONT_SCALE = 1.3;
const MAX_TAB_TITLE_FONT_SCALE = 1.15;

export interface ScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A tab has a large title, a detail screen "Back" and a modal "Close". */
  readonly variant?: 'tab' | 'detail' | 'modal';
  /** Icon buttons at the end of the header. */
  readonly headerActions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
}

/** The frame of every screen. The shell around it handles the safe areas and the keyboard. */
export function Screen({
  title,
  subtitle,
  variant = 'detail',
  headerActions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const screenRef = useScreenFocus();
  return (
    <View ref={screenRef} role="main" style={[styles.screen, { backgroundColor: palette.background }]}>
      <VStack fill style={styles.column}>
        <HStack style={styles.header}>
          {variant === 'detail' && <IconButton icon="arrow-left" label="Back" onPress={navigateBack} />}
          {variant === 'modal' && <IconButton icon="close" label="Close" onPress={navigateBack} />}
          <VStack fill style={styles.titles}>
            <Text
              role="heading"
              aria-level={1}
              variant={variant === 'tab' ? 'headlineMedium' : 'titleLarge'}
              numberOfLines={2}
              maxFontSizeMultiplier={variant === 'tab' ? MAX_TAB_TITLE_FONT_SCALE : MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text tone="mutedText" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {subtitle}
              </Text>
            ) : null}
          </VStack>
          <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>{headerActions}</MaxFontScaleContext>
        </HStack>
        <VStack fill>{children}</VStack>
        <SnackbarHost />
        {footer && <View style={styles.footer}>{footer}</View>}
      </VStack>
    </View>
  );
}

interface ScrollBodyProps {
  /** Insets and spaces the children. */
  readonly padded?: boolean;
  /** For a body with no control in it, which a keyboard could otherwise not scroll. */
  readonly isFocusable?: boolean;
  readonly children: ReactNode;
}

/** A screen's scrolling body when it is not a long list. */
export function ScrollBody({ padded, isFocusable, children }: ScrollBodyProps): ReactNode {
  return (
    <KeyboardScrollView
      {...KEYBOARD_SCROLL_PROPS}
      tabIndex={isFocusable ? 0 : undefined}
      contentContainerStyle={padded ? styles.paddedBody : styles.body}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 64, padding: spacing.sm, paddingTop: spacing.md },
  titles: { paddingHorizontal: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  body: { flexGrow: 1, paddingBottom: FAB_CLEARANCE },
  paddedBody: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
});
