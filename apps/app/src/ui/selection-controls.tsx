import type { ColorName } from '@all-one/domain/common';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { MaxFontScaleContext } from './font-scale';
import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { HStack } from './layout';
import { Text } from './text';
import { usePalette } from './theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme/tokens';
import { Touchable } from './touchable';

// Paper's own chips, segments and check boxes are under 44 points and drop their checked state on the web.

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: string;
  readonly color?: ColorName;
}

export interface ChoiceProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  readonly role?: 'button' | 'radio' | 'checkbox';
  readonly isSelected?: boolean;
  /** Shows that pressing the chip removes it. */
  readonly isRemovable?: boolean;
  readonly onPress: () => void;
}

export function Chip({
  label,
  icon,
  color,
  role = 'button',
  isSelected = false,
  isRemovable = false,
  onPress,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const handlePress = useLatestCallback(onPress);
  const { solid, container } = color
    ? palette.named[color]
    : { solid: palette.accent, container: palette.accentContainer };
  const colors = isSelected
    ? { backgroundColor: container, borderColor: solid }
    : { backgroundColor: palette.panel, borderColor: palette.panel };
  return (
    <Touchable
      isRounded
      role={role}
      aria-label={isRemovable ? `Remove ${label}` : undefined}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[styles.chip, colors]}
    >
      <HStack gap="sm" style={styles.chipContent}>
        {icon && <Icon name={icon} size={18} color={solid} />}
        <Text variant="labelLarge" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={18} />}
      </HStack>
    </Touchable>
  );
}

export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <HStack wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={String(optionValue)}
          {...option}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </HStack>
  );
}

/** For two to four short options. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const palette = usePalette();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, { backgroundColor: palette.panel }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            isRounded
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette.accentContainer }]}
          >
            <Text
              variant="labelLarge"
              tone={isSelected ? 'text' : 'mutedText'}
              maxFontSizeMultiplier={maxFontScale}
              style={isSelected && styles.selectedSegmentLabel}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function CheckIcon({ isChecked }: { isChecked: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={26}
      color={isChecked ? palette.accent : palette.outline}
    />
  );
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}): ReactNode {
  function toggleChecked(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }
  return (
    <Touchable
      isRounded
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleChecked}
      style={styles.checkbox}
    >
      <CheckIcon isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  chipContent: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  selectedSegmentLabel: { fontWeight: '700' },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
