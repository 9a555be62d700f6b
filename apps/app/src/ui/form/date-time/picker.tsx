import { convertToWallMs, convertWallToEpochMs } from '@all-one/domain/calendar';
import { getLocalTime } from '@all-one/domain/common';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTimeZone } from '../../../services';
import { Button } from '../../buttons';
import { Sheet } from '../../sheet/sheet';
import { usePalette } from '../../theme/theme';

/** No zone changed its clocks on this date, so every time exists on it. */
const TIME_REFERENCE_DATE = '2024-02-07';
const ANDROID_MONDAY = 1;

export interface PickerProps<Value = string> {
  readonly mode: 'date' | 'time';
  readonly label: string;
  /** YYYY-MM-DD or HH:MM. */
  readonly value: Value;
  readonly onSelect: (value: Value) => void;
  readonly onDismiss: () => void;
}

/** Uses the imperative API, because the library's component resets the open dialog when a handler changes. */
function AndroidDialog({ mode, value, onSelect, onDismiss }: PickerProps<Date>): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      firstDayOfWeek: ANDROID_MONDAY,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosSheet({ mode, label, value, onSelect, onDismiss }: PickerProps<Date>): ReactNode {
  const palette = usePalette();
  const [draft, setDraft] = useState(value);
  return (
    <Sheet
      title={label}
      onDismiss={onDismiss}
      footer={<Button mode="contained" label="OK" onPress={() => onSelect(draft)} />}
    >
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draft}
        accentColor={palette.accent}
        onValueChange={(_event, date) => setDraft(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const PlatformPicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

/** The system's date or time picker, open for as long as it is rendered. */
export function DateTimePicker({ value, onSelect, ...props }: PickerProps): ReactNode {
  const timeZone = useTimeZone();
  // Noon exists on every date; midnight does not.
  const wallMs =
    props.mode === 'date' ? convertToWallMs(value, '12:00') : convertToWallMs(TIME_REFERENCE_DATE, value);
  return (
    <PlatformPicker
      {...props}
      value={new Date(convertWallToEpochMs(wallMs, timeZone))}
      onSelect={(date) => onSelect(getLocalTime(date.getTime(), timeZone)[props.mode])}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
