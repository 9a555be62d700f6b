import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../services';
import { useIsLargeText } from '../font-scale';
import { useFormatter } from '../formatter-context';
import type { IconName } from '../icon';
import { spacing } from '../theme/tokens';
import { DateTimePicker, type PickerProps } from './date-time/picker';
import { PickerButton } from './picker-button';
import { useField, type FieldProps } from './use-validated-form';

interface DateTimeFieldProps<Values> extends FieldProps<Values> {
  /** The user can clear it to null. */
  readonly isOptional?: boolean;
  /** Runs after the user has changed the value. */
  readonly onValueChange?: (value: string | null, previousValue: string | null) => void;
}

interface PickerFieldProps<Values> extends DateTimeFieldProps<Values> {
  readonly mode: PickerProps['mode'];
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
  mode,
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
        <DateTimePicker
          mode={mode}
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
      mode="date"
      icon="calendar-blank-outline"
      defaultValue={today}
      formatValue={(date) => formatRelativeDate(date, today)}
    />
  );
}

export function TimeField<Values>(props: DateTimeFieldProps<Values>): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <PickerField {...props} mode="time" icon="clock-outline" defaultValue="09:00" formatValue={formatTime} />
  );
}

/** A date field beside its time field, or above it when the text is large. */
export function DateTimeRow({
  dateField,
  timeField,
}: {
  dateField: ReactNode;
  timeField: ReactNode;
}): ReactNode {
  const isSideBySide = !useIsLargeText();
  return (
    <View style={[styles.fields, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.date}>{dateField}</View>
      {timeField && <View style={isSideBySide && styles.time}>{timeField}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  date: { flex: 4 },
  time: { flex: 3 },
});
