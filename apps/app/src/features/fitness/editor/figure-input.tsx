import type { FigureName } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, radius, usePalette } from '../../../ui';

const FIGURE_INPUTS: Readonly<Record<FigureName, TextInputProps & { noun: string }>> = {
  weight: { noun: 'weight', inputMode: 'decimal' },
  reps: { noun: 'reps', inputMode: 'numeric' },
  distance: { noun: 'distance', inputMode: 'decimal' },
  // The decimal keypad has no colon.
  durationSec: { noun: 'time', keyboardType: 'numbers-and-punctuation', placeholder: 'min' },
};

interface FigureInputProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'onBlur'> {
  readonly name: FigureName;
  readonly setLabel: string;
  readonly isSuggested: boolean;
  readonly isCompleted: boolean;
  readonly isInvalid: boolean;
}

/** One cell of the set table. */
export function FigureInput({
  name,
  setLabel,
  isSuggested,
  isCompleted,
  isInvalid,
  ...props
}: FigureInputProps): ReactNode {
  const palette = usePalette();
  const { noun, placeholder = '–', ...inputProps } = FIGURE_INPUTS[name];
  return (
    <TextInput
      aria-label={`${setLabel} ${noun}`}
      aria-invalid={isInvalid}
      selectTextOnFocus
      autoCorrect={false}
      enterKeyHint="done"
      maxFontSizeMultiplier={1.4}
      placeholder={isCompleted ? '–' : placeholder}
      placeholderTextColor={palette.mutedText}
      cursorColor={palette.accent}
      style={[
        styles.input,
        !isSuggested && styles.logged,
        { color: isSuggested ? palette.mutedText : palette.text, outlineColor: palette.accent },
        !isCompleted && { backgroundColor: palette.panel },
        isInvalid && { backgroundColor: palette.errorContainer },
      ]}
      {...inputProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: radius.md,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  logged: { fontWeight: '700' },
});
