import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from './theme/theme';

/** Like Paper, this draws a ripple over a view's children only from Android 9. */
const HAS_RIPPLE = Platform.OS === 'android' && Platform.Version >= 28;
/** Material's state layers, 12% and 6%, as the alpha digits of a hexadecimal colour. */
const PRESSED_ALPHA = '1F';
const HOVERED_ALPHA = '0F';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Clips the press feedback to the rounded corners of `style`. */
  readonly isRounded?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A pressable area with the platform's feedback. Paper's `TouchableRipple` parses two colours in every render. */
export function Touchable({ isRounded, style, children, ...props }: TouchableProps): ReactNode {
  const { text } = usePalette();

  function renderContent({ pressed, hovered }: { pressed: boolean; hovered?: boolean }): ReactNode {
    const backgroundColor = text + (pressed ? PRESSED_ALPHA : HOVERED_ALPHA);
    return (
      <>
        {children}
        {!HAS_RIPPLE && (pressed || hovered) && <View style={[styles.stateLayer, { backgroundColor }]} />}
      </>
    );
  }

  return (
    <Pressable
      android_ripple={HAS_RIPPLE ? { color: text + PRESSED_ALPHA, foreground: true } : undefined}
      style={[isRounded && styles.rounded, style]}
      {...props}
    >
      {renderContent}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  rounded: { overflow: 'hidden' },
  stateLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
