import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { Text } from '../text';
import { radius, spacing } from '../theme/tokens';

export interface TextInputProps extends Omit<ComponentProps<typeof PaperTextInput>, 'label' | 'error'> {
  readonly label: string;
  readonly error?: string;
  /** Shown under the field while there is no error. */
  readonly hint?: string;
  /** A unit, shown after the text. */
  readonly suffix?: string;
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

/** A labelled input that is not bound to a form. */
export function TextInput({
  label,
  error,
  hint,
  suffix,
  isProminent,
  style,
  ...props
}: TextInputProps): ReactNode {
  return (
    <View>
      <View style={styles.clip}>
        <PaperTextInput
          label={label}
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          underlineColor="transparent"
          right={suffix ? <PaperTextInput.Affix text={suffix} textStyle={styles.suffix} /> : undefined}
          style={[isProminent && styles.prominent, style]}
          {...props}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  prominent: { fontSize: 28, height: 76 },
  suffix: { fontSize: 16 },
  clip: { borderRadius: radius.md, overflow: 'hidden' },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
