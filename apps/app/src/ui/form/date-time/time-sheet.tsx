import { timeType } from '@all-one/domain/common';
import { validateWith } from '@all-one/sync';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../formatter-context';
import { HStack } from '../../layout';
import { FieldGroup } from '../choice-fields';
import { FormSheet } from '../form-containers';
import { ParsedField } from '../text-fields';
import { ToggleCell } from '../toggle-cell';
import { useFieldValue, useValidatedForm } from '../use-validated-form';
import { buildTime, formatTwoDigits, parseClockTime } from './clock-time';
import type { PickerProps } from './picker';

const timeFormType = type({ time: timeType });

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface NumberGridProps {
  readonly label: string;
  readonly options: readonly number[];
  readonly value: number | undefined;
  readonly formatOption: (option: number) => string;
  readonly onChange: (option: number) => void;
}

function formatTwelveHour(hour: number): string {
  return String(hour % 12 || 12);
}

function NumberGrid({ label, options, value, formatOption, onChange }: NumberGridProps): ReactNode {
  return (
    <FieldGroup label={label}>
      <HStack wrap gap="xs" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ToggleCell
            key={option}
            role="radio"
            label={`${label} ${formatOption(option)}`}
            text={formatOption(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={styles.cell}
          />
        ))}
      </HStack>
    </FieldGroup>
  );
}

/** The browser's time picker: any time can be typed, and a round one tapped. */
export function TimeSheet({ label, value, onSelect, onDismiss }: PickerProps): ReactNode {
  const { formatTime, uses24HourClock } = useFormatter();
  const form = useValidatedForm({
    validate: (input) => validateWith(timeFormType, input),
    initialValues: { time: value },
    async onSubmit({ time }) {
      onSelect(time);
      return true;
    },
  });
  const [hour, minute] = useFieldValue(form, 'time')?.split(':').map(Number) ?? [];
  const hourProps = {
    value: hour,
    onChange: (option: number) => form.setValue('time', buildTime(option, minute ?? 0)),
  };
  return (
    <FormSheet form={form} title={label} submitLabel="OK" onDismiss={onDismiss}>
      <ParsedField
        form={form}
        name="time"
        label="Time"
        selectTextOnFocus
        parseText={(text) =>
          parseClockTime(text) ?? { parseError: `Enter a time such as ${formatTime('18:30')}` }
        }
        formatValue={formatTime}
      />
      {uses24HourClock ? (
        <NumberGrid label="Hour" options={HOURS} formatOption={formatTwoDigits} {...hourProps} />
      ) : (
        <>
          <NumberGrid
            label="AM"
            options={HOURS.slice(0, 12)}
            formatOption={formatTwelveHour}
            {...hourProps}
          />
          <NumberGrid label="PM" options={HOURS.slice(12)} formatOption={formatTwelveHour} {...hourProps} />
        </>
      )}
      <NumberGrid
        label="Minute"
        options={MINUTES}
        value={minute}
        formatOption={formatTwoDigits}
        onChange={(option) => form.setValue('time', buildTime(hour ?? 0, option))}
      />
    </FormSheet>
  );
}

// Six cells fit in a line.
const styles = StyleSheet.create({ cell: { flexBasis: '15%' } });
