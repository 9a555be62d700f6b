import { getOrInsert } from '@all-one/sync';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { fonts, usePalette } from './theme/theme';

/** Text that is large already grows less, as in the systems' own type scales, so that a figure keeps to one line. */
const MAX_FONT_SCALES: Readonly<Record<string, number>> = {
  displaySmall: 1.4,
  headlineMedium: 1.5,
  headlineSmall: 1.6,
};

export type TextTone = 'text' | 'mutedText' | 'accent' | 'warning' | 'error';

const colorStyles = new Map<string, TextStyle>();

/** React Native for Web resolves a created style once, and an inline one in every render. */
function getColorStyle(color: string): TextStyle {
  return getOrInsert(colorStyles, color, () => StyleSheet.create({ text: { color } }).text);
}

/** Text in one of the theme's variants, with tabular figures and a colour from the palette. */
export function Text({
  tone = 'text',
  variant = 'bodyMedium',
  style,
  ...props
}: TextProps & { tone?: TextTone; variant?: `${keyof typeof fonts}` }): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[variantStyles[variant], styles.text, getColorStyle(palette[tone]), style]}
      {...props}
    />
  );
}

// Copies, so that the theme's own objects stay inline styles for Paper's components.
const variantStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(fonts).map(([variant, font]) => [variant, { ...font }])),
);
const styles = StyleSheet.create({
  text: { textAlign: 'left', fontVariant: ['tabular-nums'], writingDirection: 'auto' },
});
