import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { useToday } from '../../services';
import { useFormatter } from '../formatter-context';
import type { IconName } from '../icon';
import type { PickerProps } from './date-time-pickers';
import { PickerButton } from './picker-button';
import { useField, type FieldProps } from './use-validated-form';

// The picker library is large, and the first screen does not need it.
const LazyDatePicker = lazy(async () => ({ default: (await import('./date-time-pickers')).DatePicker }));
const LazyTimePicker = lazy(async () => ({ default: (await import('./date-time-pickers')).TimePicker }));

/** A calendar sheet, open for as long as it is rendered. `value` is YYYY-MM-DD. */
export function DatePicker(props: PickerProps): ReactNode {
  return (
    <Suspense>
      <LazyDatePicker {...props} />
    </Suspense>
  );
}

/** A clock dialog, open for as long as it is rendered. `value` is HH:MM. */
function TimePicker(props: PickerProps): ReactNode {
  return (
    <Suspense>
      <LazyTimePicker {...props} />
    </Suspense>
  );
}

interface DateTimeFieldProps<Values> extends FieldProps<Values> {
  /** The user can clear it to null. */
  readonly isOptional?: boolean;
  /** Runs after the user has changed the value. */
  readonly onValueChange?: (value: string | null, previousValue: string | null) => void;
}

interface PickerFieldProps<Values> extends DateTimeFieldProps<Values> {
  readonly Picker: ComponentType<PickerProps>;
  readonly icon: IconName;
  readonly defaultValue: string;
  readonly formatValue: (value: string) => string;
}

function PickerField<Values>({
  form,
  name,
  label,
  isOptional,
  onValueChange,
  Picker,
  icon,
  defaultValue,
  formatValue,
}: PickerFieldProps<Values>): ReactNode {
  const { value, error, onChange } = useField<string>(form, name);
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: string | null): void {
    setIsOpen(false);
    onChange(selectedValue);
    onValueChange?.(selectedValue, value);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={icon}
        valueText={value && formatValue(value)}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => selectValue(null) : undefined}
      />
      {isOpen && (
        <Picker
          label={label}
          value={value ?? defaultValue}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateField<Values>(props: DateTimeFieldProps<Values>): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  return (
    <PickerField
      {...props}
      Picker={DatePicker}
      icon="calendar-blank-outline"
      defaultValue={today}
      formatValue={(date) => formatRelativeDate(date, today)}
    />
  );
}

export function TimeField<Values>(props: DateTimeFieldProps<Values>): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <PickerField
      {...props}
      Picker={TimePicker}
      icon="clock-outline"
      defaultValue="09:00"
      formatValue={formatTime}
    />
  );
}
