import { COLOR_NAMES, type ColorName } from '@all-one/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { HStack, VStack } from '../layout';
import { ListRow } from '../list/list-row';
import { ChipGroup, SegmentedControl, type Option } from '../selection-controls';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';
import { Touchable } from '../touchable';
import { FieldMessage } from './text-input';
import { useField, type FieldProps } from './use-validated-form';

/** The label and error around a field that is not a text input. */
export function FieldGroup({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <VStack gap="sm">
      <Text variant="labelLarge" tone="mutedText">
        {label}
      </Text>
      {children}
      <FieldMessage error={error} />
    </VStack>
  );
}

export function ChoiceField<Values>({
  form,
  name,
  label,
  options,
  variant = 'chips',
}: FieldProps<Values> & { options: readonly Option<unknown>[]; variant?: 'chips' | 'segments' }): ReactNode {
  const { value, error, onChange } = useField<unknown>(form, name);
  const Control = variant === 'chips' ? ChipGroup : SegmentedControl;
  return (
    <FieldGroup label={label} error={error}>
      <Control label={label} options={options} value={value} onChange={onChange} />
    </FieldGroup>
  );
}

/** `onValueChange` runs after the user has changed the value. */
export function BooleanField<Values>({
  form,
  name,
  label,
  onValueChange,
}: FieldProps<Values> & { onValueChange?: (value: boolean) => void }): ReactNode {
  const palette = usePalette();
  const { value, onChange } = useField<boolean>(form, name);

  function toggleValue(): void {
    onChange(!value);
    onValueChange?.(!value);
  }

  return (
    <View style={[styles.booleanField, { backgroundColor: palette.panel }]}>
      <ListRow
        title={label}
        selection={{ role: 'checkbox', isSelected: value === true }}
        onPress={toggleValue}
      />
    </View>
  );
}

export function ColorField<Values>({ form, name, label }: FieldProps<Values>): ReactNode {
  const palette = usePalette();
  const { value, error, onChange } = useField<ColorName>(form, name);
  return (
    <FieldGroup label={label} error={error}>
      <HStack wrap gap="sm" role="radiogroup" aria-label={label}>
        {COLOR_NAMES.map((color) => (
          <Touchable
            key={color}
            isRounded
            role="radio"
            aria-label={color}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: palette.named[color].solid }]}
          >
            <Icon name="check" color={color === value ? palette.background : 'transparent'} />
          </Touchable>
        ))}
      </HStack>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  booleanField: { borderRadius: radius.md, overflow: 'hidden' },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
