import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText, type TextProps } from 'react-native-paper';
import { usePalette } from './theme/theme';

export type TextTone = 'text' | 'mutedText' | 'accent' | 'warning' | 'error';

/** Paper's text with tabular figures and a colour from the palette. */
export function Text({
  tone = 'text',
  variant = 'bodyMedium',
  style,
  ...props
}: Omit<TextProps<never>, 'ref'> & { tone?: TextTone }): ReactNode {
  const palette = usePalette();
  return <PaperText variant={variant} style={[styles.text, { color: palette[tone] }, style]} {...props} />;
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], writingDirection: 'auto' } });
