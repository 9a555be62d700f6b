import { memo, use, type ComponentProps, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { MaxFontScaleContext } from './font-scale';
import { Icon, type IconName } from './icon';
import { usePalette } from './theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/tokens';
import { Touchable } from './touchable';

// Paper's buttons are slow to render, and most renders of their parents change only `onPress`.
const MemoizedButton = memo(PaperButton);

/** Something the user can do, as a button or a menu entry shows it. */
export interface Action {
  readonly label: string;
  readonly icon?: IconName;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

function renderSpinner({ size, color }: { size: number; color: string }): ReactNode {
  return <ActivityIndicator aria-hidden size={size} color={color} />;
}

export function Button({
  label,
  isDestructive,
  icon,
  loading,
  mode = 'text',
  style,
  onPress,
  ...props
}: Action & Omit<ComponentProps<typeof PaperButton>, 'children'>): ReactNode {
  const palette = usePalette();
  const maxFontScale = use(MaxFontScaleContext);
  const handlePress = useLatestCallback(onPress);
  // Paper would size the icon like the label's text, where it is too small.
  const renderIcon = icon
    ? ({ color }: { color: string }): ReactNode => <Icon name={icon} size={20} color={color} />
    : undefined;
  const destructiveColors =
    mode === 'contained' ? { buttonColor: palette.error } : { textColor: palette.error };
  return (
    <MemoizedButton
      mode={mode}
      onPress={handlePress}
      icon={loading ? renderSpinner : renderIcon}
      style={[styles.button, style]}
      contentStyle={styles.buttonContent}
      labelStyle={styles.buttonLabel}
      maxFontSizeMultiplier={maxFontScale}
      {...(isDestructive && destructiveColors)}
      {...props}
    >
      {label}
    </MemoizedButton>
  );
}

export function IconButton({
  label,
  icon,
  isDestructive,
  isMuted,
  disabled,
  onPress,
}: Action & { icon: IconName; isMuted?: boolean; disabled?: boolean }): ReactNode {
  const palette = usePalette();
  const handlePress = useLatestCallback(onPress);
  const color = isMuted ? palette.outline : palette.text;
  return (
    <Touchable
      isRounded
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.iconButton, disabled && styles.disabled]}
    >
      <Icon name={icon} size={isMuted ? 20 : 24} color={isDestructive ? palette.error : color} />
    </Touchable>
  );
}

/** A screen's main action, at the bottom right. */
export function FloatingButton({ label, icon = 'plus', onPress }: Action): ReactNode {
  return (
    <Button
      mode="contained"
      icon={icon}
      label={label}
      onPress={onPress}
      style={styles.floatingButton}
      contentStyle={styles.floatingButtonContent}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md },
  buttonContent: { minHeight: 48 },
  buttonLabel: { fontSize: 15 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
  },
  floatingButtonContent: { minHeight: 56 },
});
