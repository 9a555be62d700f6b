import { use, type ComponentProps, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton, TouchableRipple } from 'react-native-paper';
import { MaxFontScaleContext } from './font-scale';
import { Icon, type IconName } from './icon';
import { usePalette } from './theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/tokens';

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
  ...props
}: Action & Omit<ComponentProps<typeof PaperButton>, 'children'>): ReactNode {
  const palette = usePalette();
  const maxFontScale = use(MaxFontScaleContext);
  // Paper would size the icon like the label's text, where it is too small.
  const renderIcon = icon
    ? ({ color }: { color: string }): ReactNode => <Icon name={icon} size={20} color={color} />
    : undefined;
  const destructiveColors =
    mode === 'contained' ? { buttonColor: palette.error } : { textColor: palette.error };
  return (
    <PaperButton
      mode={mode}
      icon={loading ? renderSpinner : renderIcon}
      style={[styles.button, style]}
      contentStyle={styles.buttonContent}
      labelStyle={styles.buttonLabel}
      maxFontSizeMultiplier={maxFontScale}
      {...(isDestructive && destructiveColors)}
      {...props}
    >
      {label}
    </PaperButton>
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
  const color = isMuted ? palette.outline : palette.text;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.iconButton, disabled && styles.disabled]}
    >
      <Icon name={icon} size={isMuted ? 20 : 24} color={isDestructive ? palette.error : color} />
    </TouchableRipple>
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
