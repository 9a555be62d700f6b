import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { MAX_CONTROL_FONT_SCALE, useIsLargeText } from '../font-scale';
import { HStack } from '../layout';
import { Text, type TextTone } from '../text';
import { usePalette } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

const BORDER_WIDTH = 2;
const TEXT_INSET = spacing.lg - BORDER_WIDTH;

export interface TextInputProps extends Omit<NativeTextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  readonly ref?: Ref<ComponentRef<typeof NativeTextInput>>;
  readonly label: string;
  readonly error?: string;
  /** Shown under the field while there is no error. */
  readonly hint?: string;
  /** A unit, shown after the text. */
  readonly suffix?: string;
  readonly endControl?: ReactNode;
  /** Large text, for a form's main figure. */
  readonly isProminent?: boolean;
}

export function FieldMessage({ error, hint }: Pick<TextInputProps, 'error' | 'hint'>): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text
      variant="bodySmall"
      role={error ? 'alert' : undefined}
      tone={error ? 'error' : 'mutedText'}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

function getStateTone(hasError: boolean, isFocused: boolean): TextTone | undefined {
  if (hasError) return 'error';
  return isFocused ? 'accent' : undefined;
}

/** A labelled input that is not bound to a form. The label is its placeholder until it has focus or text. */
export function TextInput({
  label,
  error,
  hint,
  suffix,
  endControl,
  isProminent,
  ...props
}: TextInputProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const showsLabel = isFocused || Boolean(props.value);
  const stateTone = getStateTone(Boolean(error), isFocused);
  return (
    <View>
      <HStack
        style={[styles.field, { backgroundColor: palette.panel, borderColor: palette[stateTone ?? 'panel'] }]}
      >
        {showsLabel && (
          <Text
            aria-hidden
            variant="bodySmall"
            tone={stateTone ?? 'mutedText'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={[styles.label, props.multiline && { backgroundColor: palette.panel }]}
          >
            {label}
          </Text>
        )}
        <NativeTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={showsLabel ? undefined : label}
          placeholderTextColor={palette.mutedText}
          cursorColor={palette.accent}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { color: palette.text },
            isProminent && styles.prominentInput,
            showsLabel && { paddingTop: isLargeText ? 30 : 22, paddingBottom: 6 },
          ]}
          {...props}
        />
        {suffix && showsLabel ? (
          <Text
            variant="bodyLarge"
            tone="mutedText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.suffix}
          >
            {suffix}
          </Text>
        ) : null}
        {endControl}
      </HStack>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.md, borderWidth: BORDER_WIDTH },
  // It covers the lines of a long note that have scrolled under it.
  label: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    paddingTop: 6,
    left: TEXT_INSET,
    right: TEXT_INSET,
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingLeft: TEXT_INSET,
    paddingRight: spacing.sm,
    paddingTop: 14,
    paddingBottom: 14,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  prominentInput: { minHeight: 72, fontSize: 28 },
  suffix: { paddingRight: TEXT_INSET },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
