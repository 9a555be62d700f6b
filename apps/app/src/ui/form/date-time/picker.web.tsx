import type { ReactNode } from 'react';
import { DateSheet } from './date-sheet';
import type { PickerProps } from './picker';
import { TimeSheet } from './time-sheet';

export function DateTimePicker(props: PickerProps): ReactNode {
  return props.mode === 'date' ? <DateSheet {...props} /> : <TimeSheet {...props} />;
}
