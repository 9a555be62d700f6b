import {
  FIGURE_ERRORS,
  formatClockDuration,
  parseClockDuration,
  type WorkoutDetails,
} from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  DateField,
  DateTimeRow,
  FieldGroup,
  HStack,
  Icon,
  NumberField,
  ParsedField,
  radius,
  TimeField,
  Touchable,
  useField,
  useFormatter,
  usePalette,
  type FieldProps,
  type Form,
  type TextFieldProps,
  type UnparsedInput,
} from '../../../ui';

const RATINGS = [1, 2, 3, 4, 5];

function RatingField<Values>({ form, name, label }: FieldProps<Values>): ReactNode {
  const palette = usePalette();
  const { value, error, onChange } = useField<number>(form, name);
  return (
    <FieldGroup label={label} error={error}>
      <HStack role="radiogroup" aria-label={label}>
        {RATINGS.map((rating) => {
          const isFilled = rating <= (value ?? 0);
          return (
            <Touchable
              key={rating}
              isRounded
              role="radio"
              aria-label={`${rating} of 5`}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={40}
                color={isFilled ? palette.accent : palette.outline}
              />
            </Touchable>
          );
        })}
      </HStack>
    </FieldGroup>
  );
}

/** Takes minutes or a clock reading. Its value is in seconds. */
export function DurationField<Values>(props: TextFieldProps<Values>): ReactNode {
  const { separators } = useFormatter();

  function parseText(text: string): number | UnparsedInput | null {
    if (text.trim() === '') return null;
    return parseClockDuration(text, separators) ?? { parseError: FIGURE_ERRORS.durationSec };
  }

  return (
    <ParsedField
      keyboardType="numbers-and-punctuation"
      hint="In minutes, or like 25:30"
      parseText={parseText}
      formatValue={formatClockDuration}
      {...props}
    />
  );
}

export function OutcomeFields<Values extends Pick<WorkoutDetails, 'rating' | 'calories'>>({
  form,
}: {
  form: Form<Values>;
}): ReactNode {
  return (
    <>
      <RatingField form={form} name="rating" label="Rating" />
      <NumberField form={form} name="calories" label="Calories" hint="Optional" suffix="kcal" isInteger />
    </>
  );
}

export function TimingFields<Values extends Pick<WorkoutDetails, 'date' | 'time' | 'durationSec'>>({
  form,
}: {
  form: Form<Values>;
}): ReactNode {
  return (
    <>
      <DateTimeRow
        dateField={<DateField form={form} name="date" label="Date" />}
        timeField={<TimeField form={form} name="time" label="Start" />}
      />
      <DurationField form={form} name="durationSec" label="Duration" />
    </>
  );
}

const styles = StyleSheet.create({
  star: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
