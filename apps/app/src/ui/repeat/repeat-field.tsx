import { describeRule, FREQUENCY_NAMES, PRESET_RULES, REPEAT_FREQUENCIES } from '@all-one/domain/recurrence';
import { useState, type ReactNode } from 'react';
import { PickerButton } from '../form/picker-button';
import { useField, type FieldProps } from '../form/use-validated-form';
import { useFormatter } from '../formatter-context';
import { ListRow } from '../list/list-row';
import { Sheet } from '../sheet/sheet';
import { CustomRepeatSheet } from './custom-repeat-sheet';

const PRESETS = [
  { label: 'None', rule: null },
  ...REPEAT_FREQUENCIES.map((frequency) => ({
    label: FREQUENCY_NAMES[frequency].label,
    rule: PRESET_RULES[frequency],
  })),
];

interface RepeatFieldProps<Values> extends FieldProps<Values> {
  /** The date that the rule counts from. */
  readonly startDate: string;
  /** The real start date is chosen later, so a preset's description names no day. */
  readonly isStartDateOpen?: boolean;
  /** Leaves out "None". */
  readonly isRequired?: boolean;
}

/** Its value is a repeat rule, or null for no repeat. */
export function RepeatField<Values>({
  form,
  name,
  label,
  startDate,
  isStartDateOpen,
  isRequired,
}: RepeatFieldProps<Values>): ReactNode {
  const { formatDate } = useFormatter();
  const { value, error, onChange } = useField<string>(form, name);
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const description = value && describeRule(value, startDate, (date) => formatDate(date, 'medium'));
  const presetLabel = PRESETS.find(({ rule }) => rule === value)?.label;
  const isCustom = presetLabel === undefined;

  function selectRule(rule: string | null): void {
    setOpenSheet(null);
    onChange(rule);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="repeat"
        valueText={value && isStartDateOpen && presetLabel ? presetLabel : description}
        error={error}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <Sheet title={label} onDismiss={() => setOpenSheet(null)}>
          {PRESETS.filter(({ rule }) => rule !== null || !isRequired).map((preset) => (
            <ListRow
              key={preset.label}
              title={preset.label}
              selection={{ role: 'radio', isSelected: preset.rule === value }}
              onPress={() => selectRule(preset.rule)}
            />
          ))}
          <ListRow
            title="Custom"
            subtitle={isCustom && description}
            selection={{ role: 'radio', isSelected: isCustom }}
            onPress={() => setOpenSheet('custom')}
          />
        </Sheet>
      )}
      {openSheet === 'custom' && (
        <CustomRepeatSheet
          rule={value}
          startDate={startDate}
          onSelect={onChange}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
