import {
  buildCustomRule,
  convertToCustomRepeat,
  describeRepeatDays,
  FREQUENCY_NAMES,
  getMonthPatternDays,
  listMonthPatterns,
  REPEAT_FREQUENCIES,
  validateCustomRepeat,
  type CustomRepeat,
  type MonthPattern,
} from '@all-one/domain/recurrence';
import type { ReactNode } from 'react';
import { ChoiceField } from '../form/choice-fields';
import { DateField } from '../form/date-time-fields';
import { FormSheet } from '../form/form-containers';
import { NumberField } from '../form/text-fields';
import { useFieldValue, useValidatedForm } from '../form/use-validated-form';
import type { Option } from '../selection-controls';
import { WeekdaysField } from './weekdays-field';

const FREQUENCY_OPTIONS = REPEAT_FREQUENCIES.map((value) => ({ value, label: FREQUENCY_NAMES[value].label }));

const END_OPTIONS: readonly Option<CustomRepeat['end']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'date', label: 'On a date' },
  { value: 'count', label: 'After' },
];

function listMonthOptions(startDate: string): Option<MonthPattern>[] {
  return listMonthPatterns(startDate).map((value) => ({
    value,
    label: `On ${describeRepeatDays({ frequency: 'monthly', ...getMonthPatternDays(value, startDate) }, startDate)}`,
  }));
}

interface CustomRepeatSheetProps {
  readonly rule: string | null;
  readonly startDate: string;
  readonly onSelect: (rule: string) => void;
  readonly onDismiss: () => void;
}

export function CustomRepeatSheet({
  rule,
  startDate,
  onSelect,
  onDismiss,
}: CustomRepeatSheetProps): ReactNode {
  const form = useValidatedForm({
    validate: (input) => validateCustomRepeat(input, startDate),
    initialValues: convertToCustomRepeat(rule, startDate),
    async onSubmit(repeat) {
      onSelect(buildCustomRule(repeat, startDate));
      return true;
    },
  });
  const frequency = useFieldValue(form, 'frequency') ?? 'weekly';
  const interval = useFieldValue(form, 'interval');
  const end = useFieldValue(form, 'end');
  const { unit } = FREQUENCY_NAMES[frequency];

  return (
    <FormSheet title="Custom repeat" submitLabel="Done" form={form} onDismiss={onDismiss}>
      <ChoiceField
        form={form}
        name="frequency"
        label="Repeats"
        variant="segments"
        options={FREQUENCY_OPTIONS}
      />
      <NumberField
        form={form}
        name="interval"
        label="Every"
        suffix={interval === 1 ? unit : `${unit}s`}
        isInteger
        selectTextOnFocus
      />
      {frequency === 'weekly' && <WeekdaysField form={form} name="weekdays" label="Days" />}
      {frequency === 'monthly' && (
        <ChoiceField form={form} name="monthPattern" label="Day" options={listMonthOptions(startDate)} />
      )}
      <ChoiceField form={form} name="end" label="Ends" variant="segments" options={END_OPTIONS} />
      {end === 'date' && <DateField form={form} name="endDate" label="Last day" />}
      {end === 'count' && (
        <NumberField form={form} name="count" label="Number of times" isInteger selectTextOnFocus />
      )}
    </FormSheet>
  );
}
