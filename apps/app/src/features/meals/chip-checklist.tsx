import type { ReactNode } from 'react';
import { Chip, FieldGroup, HStack, type Option } from '../../ui';

interface ChipChecklistProps {
  readonly label: string;
  readonly options: readonly Option<string>[];
  readonly values: readonly string[];
  readonly onChange: (values: string[]) => void;
}

/** Chips of which any number can be chosen. `onChange` gets the values in the order of `options`. */
export function ChipChecklist({ label, options, values, onChange }: ChipChecklistProps): ReactNode {
  function toggleValue(toggledValue: string): void {
    const allValues = options.map(({ value }) => value);
    onChange(
      allValues.filter((value) =>
        value === toggledValue ? !values.includes(value) : values.includes(value),
      ),
    );
  }
  return (
    <FieldGroup label={label}>
      <HStack wrap gap="sm" role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </HStack>
    </FieldGroup>
  );
}
