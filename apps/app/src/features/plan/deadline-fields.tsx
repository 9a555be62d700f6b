import type { DeadlineFormValues } from '@all-one/domain/plan';
import type { ReactNode } from 'react';
import { DateField, TimeField, useFieldValue, type Form } from '../../ui';

/** The time is offered once there is a date, and is cleared with it. */
export function DeadlineFields({ form }: { form: Form<DeadlineFormValues> }): ReactNode {
  const date = useFieldValue(form, 'date');
  return (
    <>
      <DateField
        isOptional
        form={form}
        name="date"
        label="Deadline"
        onValueChange={(newDate) => {
          if (newDate === null) form.setValue('time', null);
        }}
      />
      {date !== null && <TimeField isOptional form={form} name="time" label="Time" />}
    </>
  );
}
