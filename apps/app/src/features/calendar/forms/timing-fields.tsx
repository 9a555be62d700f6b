import {
  convertDraftToFields,
  convertMinuteToTime,
  convertToLocalTiming,
  getToggledEndDate,
  moveDraftEnd,
  type EventDraft,
  type WallTime,
} from '@all-one/domain/calendar';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTimeZone } from '../../../services';
import {
  BooleanField,
  DateField,
  DateTimeRow,
  Text,
  TimeField,
  useFieldValue,
  useFormatter,
  VStack,
  type Form,
} from '../../../ui';
import { formatZoneName } from './format-zone-name';

/** The pickers always hold a value, so only a draft's texts can be invalid. */
export function getDraft(form: Form<EventDraft>): EventDraft {
  return form.getValues() as EventDraft;
}

/** Says when an event in another zone starts on the viewer's clock. */
function ZoneHint({ form }: { form: Form<EventDraft> }): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const draft = useWatch({ control: form.control }) as EventDraft;
  const { startDate, startMinute } = convertToLocalTiming(convertDraftToFields(draft).timing, useTimeZone());
  const startTime = convertMinuteToTime(startMinute);
  if (draft.isAllDay || !draft.timeZone || (startDate === draft.startDate && startTime === draft.startTime))
    return null;
  return (
    <Text tone="mutedText">
      {`${formatZoneName(draft.timeZone)} time. For you it starts ${formatDate(startDate, 'short')}, ${formatTime(startTime)}.`}
    </Text>
  );
}

export function TimingFields({ form }: { form: Form<EventDraft> }): ReactNode {
  const hasTimes = !useFieldValue(form, 'isAllDay');

  function keepLength(part: keyof WallTime, previousValue: string | null): void {
    const { endDate, endTime } = moveDraftEnd(getDraft(form), { [part]: previousValue });
    form.setValue('endDate', endDate);
    form.setValue('endTime', endTime);
  }

  return (
    <VStack gap="sm">
      <DateTimeRow
        dateField={
          <DateField
            form={form}
            name="startDate"
            label="Start date"
            onValueChange={(_, previous) => keepLength('date', previous)}
          />
        }
        timeField={
          hasTimes && (
            <TimeField
              form={form}
              name="startTime"
              label="Start time"
              onValueChange={(_, previous) => keepLength('time', previous)}
            />
          )
        }
      />
      <DateTimeRow
        dateField={
          <DateField
            form={form}
            name="endDate"
            label="End date"
            // A later date can make a rejected end time valid, so that field is validated again.
            onValueChange={() => form.setValue('endTime', getDraft(form).endTime)}
          />
        }
        timeField={hasTimes && <TimeField form={form} name="endTime" label="End time" />}
      />
      <ZoneHint form={form} />
      <BooleanField
        form={form}
        name="isAllDay"
        label="All day"
        onValueChange={() => form.setValue('endDate', getToggledEndDate(getDraft(form)))}
      />
    </VStack>
  );
}
