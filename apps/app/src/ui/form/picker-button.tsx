import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons';
import { MAX_CONTROL_FONT_SCALE } from '../font-scale';
import { Icon, type IconName } from '../icon';
import { HStack, VStack } from '../layout';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Touchable } from '../touchable';
import { FieldMessage } from './text-input';

interface PickerButtonProps {
  readonly label: string;
  /** Null shows "None". */
  readonly valueText: string | null;
  readonly icon?: IconName;
  readonly error?: string;
  readonly onPress: () => void;
  /** Adds a button that empties the field. */
  readonly onClear?: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  icon = 'chevron-down',
  error,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const palette = usePalette();
  const isClearable = onClear !== undefined && valueText !== null;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <HStack style={[styles.field, { backgroundColor: palette.panel }]}>
        <Touchable
          role="button"
          aria-label={`${label}: ${valueText ?? 'None'}`}
          onPress={openPicker}
          style={styles.button}
        >
          <HStack gap="sm">
            <VStack fill>
              <Text
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                variant="bodySmall"
                tone={error ? 'error' : 'mutedText'}
              >
                {label}
              </Text>
              <Text
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                variant="bodyLarge"
                tone={valueText === null ? 'mutedText' : 'text'}
              >
                {valueText ?? 'None'}
              </Text>
            </VStack>
            {!isClearable && <Icon name={icon} />}
          </HStack>
        </Touchable>
        {isClearable && <IconButton icon="close" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />}
      </HStack>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.md, overflow: 'hidden' },
  button: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
