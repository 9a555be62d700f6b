import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { useFormatter } from '../formatter-context';
import { Sheet } from '../sheet/sheet';

export interface PickerProps {
  readonly label: string;
  readonly value: string;
  readonly onSelect: (value: string) => void;
  readonly onDismiss: () => void;
}

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Month and weekday names follow the device's locale; the pickers' own labels stay in English. */
function usePickerLocale(): string {
  const { locale } = useFormatter();
  registerTranslation(locale, en);
  return locale;
}

export function DatePicker({ label, value, onSelect, onDismiss }: PickerProps): ReactNode {
  const locale = usePickerLocale();

  function handleChange({ date }: { date: Date | undefined }): void {
    if (date)
      onSelect(
        `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`,
      );
  }

  return (
    <Sheet title={label} onDismiss={onDismiss}>
      <View style={styles.calendar}>
        {/* The picker works in local time. Noon exists on every date; midnight does not. */}
        <Calendar
          mode="single"
          startWeekOnMonday
          locale={locale}
          date={new Date(`${value}T12:00:00`)}
          onChange={handleChange}
        />
      </View>
    </Sheet>
  );
}

export function TimePicker({ label, value, onSelect, onDismiss }: PickerProps): ReactNode {
  const locale = usePickerLocale();
  const { uses24HourClock } = useFormatter();
  return (
    <TimePickerModal
      visible
      label={label}
      locale={locale}
      use24HourClock={uses24HourClock}
      hours={Number(value.slice(0, 2))}
      minutes={Number(value.slice(3))}
      confirmLabel="OK"
      onConfirm={({ hours, minutes }) => onSelect(`${padNumber(hours % 24)}:${padNumber(minutes)}`)}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({ calendar: { height: 470 } });
