import { WEEKDAY_NAMES } from '@all-one/domain/recurrence';
import type { ReactNode } from 'react';
import { FieldGroup } from '../form/choice-fields';
import { ToggleCell } from '../form/toggle-cell';
import { useField, type FieldProps } from '../form/use-validated-form';
import { HStack } from '../layout';

/** Its value lists weekdays, from 0 for Monday to 6 for Sunday. */
export function WeekdaysField<Values>({ form, name, label }: FieldProps<Values>): ReactNode {
  const { value, error, onChange } = useField<number[]>(form, name);
  const weekdays = value ?? [];

  function renderToggle(weekdayName: string, weekday: number): ReactNode {
    const isSelected = weekdays.includes(weekday);
    return (
      <ToggleCell
        key={weekdayName}
        role="checkbox"
        label={weekdayName}
        text={weekdayName.slice(0, 3)}
        isSelected={isSelected}
        onPress={() =>
          onChange(isSelected ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday])
        }
      />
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
