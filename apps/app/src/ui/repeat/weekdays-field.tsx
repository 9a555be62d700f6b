import { WEEKDAY_NAMES } from '@all-one/domain/recurrence';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { FieldGroup } from '../form/choice-fields';
import { useField, type FieldProps } from '../form/use-validated-form';
import { HStack } from '../layout';
import { Text } from '../text';
import { usePalette } from '../theme/theme';
import { MIN_TOUCH_SIZE, radius } from '../theme/tokens';

/** Its value lists weekdays, from 0 for Monday to 6 for Sunday. */
export function WeekdaysField<Values>({ form, name, label }: FieldProps<Values>): ReactNode {
  const palette = usePalette();
  const { value, error, onChange } = useField<number[]>(form, name);
  const weekdays = value ?? [];

  function renderToggle(weekdayName: string, weekday: number): ReactNode {
    const isSelected = weekdays.includes(weekday);
    return (
      <TouchableRipple
        key={weekdayName}
        borderless
        role="checkbox"
        aria-label={weekdayName}
        aria-checked={isSelected}
        onPress={() =>
          onChange(isSelected ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday])
        }
        style={[styles.toggle, { backgroundColor: isSelected ? palette.accent : palette.panel }]}
      >
        <Text variant="labelLarge" style={isSelected && { color: palette.background }}>
          {weekdayName.slice(0, 3)}
        </Text>
      </TouchableRipple>
    );
  }

  return (
    <FieldGroup label={label} error={error}>
      <HStack wrap gap="xs">
        {WEEKDAY_NAMES.map(renderToggle)}
      </HStack>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  // Seven fit in one line on the narrowest phone, and grow from there.
  toggle: {
    flexGrow: 1,
    minWidth: 36,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
