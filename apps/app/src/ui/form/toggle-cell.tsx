import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';
import { Touchable } from '../touchable';

interface ToggleCellProps {
  readonly role: 'radio' | 'checkbox';
  /** The accessible name, which `text` abbreviates. */
  readonly label: string;
  readonly text: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** A small option in a row or a grid: a weekday, a day or an hour. */
export function ToggleCell({ label, text, isSelected, style, ...props }: ToggleCellProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      isRounded
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.cell,
        { backgroundColor: palette.panel },
        style,
        isSelected && { backgroundColor: palette.accent },
      ]}
      {...props}
    >
      <Text variant="labelLarge" style={isSelected && { color: palette.background }}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven fit in one line on the narrowest phone, and grow from there.
  cell: {
    flexGrow: 1,
    minWidth: 36,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
