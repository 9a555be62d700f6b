import { lazy, Suspense, useState, type ReactNode } from 'react';
import { PickerButton, useField, type FieldProps } from '../../../ui';
import { formatZoneName } from './format-zone-name';

// The list of zones is large, and few events need it.
const TimeZoneSheet = lazy(async () => ({ default: (await import('./time-zone-sheet')).TimeZoneSheet }));

/** Its value is an IANA name. An imported event's can be null, for times that hold in every zone. */
export function TimeZoneField<Values>({ form, name, label }: FieldProps<Values>): ReactNode {
  const { value, onChange } = useField<string>(form, name);
  const [isOpen, setIsOpen] = useState(false);

  function selectZone(timeZone: string): void {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="earth"
        valueText={value === null ? 'Wherever you are' : formatZoneName(value)}
        onPress={() => setIsOpen(true)}
      />
      <Suspense>
        {isOpen && <TimeZoneSheet onSelect={selectZone} onDismiss={() => setIsOpen(false)} />}
      </Suspense>
    </>
  );
}
