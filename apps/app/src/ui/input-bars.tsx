import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { IconButton, type Action } from './buttons';
import { MAX_CONTROL_FONT_SCALE } from './font-scale';
import { Icon, type IconName } from './icon';
import { HStack } from './layout';
import { usePalette } from './theme/theme';
import { radius, spacing } from './theme/tokens';

interface InputBarProps extends TextInputProps {
  readonly ref?: Ref<ComponentRef<typeof TextInput>>;
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

function InputBar({
  label,
  icon,
  action,
  onFocus,
  onBlur,
  ...props
}: InputBarProps & { icon: IconName; action: Action & { icon: IconName } }): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? palette.accent : palette.panel;
  return (
    <HStack gap="sm" style={[styles.bar, { backgroundColor: palette.panel, borderColor }]}>
      <Icon name={icon} color={palette.accent} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.mutedText}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        cursorColor={palette.accent}
        style={[styles.input, props.multiline && styles.multilineInput, { color: palette.text }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {props.value !== '' && <IconButton {...action} />}
    </HStack>
  );
}

export function SearchBar(props: InputBarProps): ReactNode {
  return (
    <InputBar
      icon="magnify"
      action={{ icon: 'close', label: 'Clear search', onPress: () => props.onChangeText('') }}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}

/** Adds one entry after another from a screen's footer, keeping the keyboard up until an empty one. */
export function AddBar({ onAdd, ...props }: InputBarProps & { onAdd: () => void }): ReactNode {
  // React Native for Web reads only the older `blurOnSubmit`.
  return (
    <InputBar
      icon="plus"
      action={{ icon: 'arrow-up-circle', label: 'Add', onPress: onAdd }}
      enterKeyHint="done"
      submitBehavior={props.value === '' ? 'blurAndSubmit' : 'submit'}
      blurOnSubmit={false}
      onSubmitEditing={onAdd}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.md, borderWidth: 2, paddingLeft: spacing.md, paddingRight: spacing.xs },
  input: { flex: 1, minWidth: 0, minHeight: 48, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  multilineInput: { paddingVertical: 14, lineHeight: 20 },
});
