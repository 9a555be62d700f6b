import { validateWith, type ValidationResult } from '@all-one/sync';
import { type } from 'arktype';
import { createIntegerType } from '../common/index.ts';
import { MAX_SAVED_EVENT_DAYS, savedEventEntity, type SavedEventFields } from './entities.ts';
import { countSavedDays } from './saved-events.ts';
import { MINUTES_PER_DAY } from './wall-time.ts';

const lengthType = type({
  days: createIntegerType(1, MAX_SAVED_EVENT_DAYS),
  hours: createIntegerType(0, 9999),
  minutes: createIntegerType(0, 9999),
});

/** The fields of the saved event form, which takes `durationMin` as days, or as hours and minutes. */
export type SavedEventDraft = SavedEventFields & typeof lengthType.infer;

const NEW_SAVED_EVENT = { ...savedEventEntity.defaults, title: '', durationMin: 60 } as SavedEventFields;

export function convertToSavedEventDraft(saved: SavedEventFields = NEW_SAVED_EVENT): SavedEventDraft {
  const timedMin = saved.isAllDay ? NEW_SAVED_EVENT.durationMin : saved.durationMin;
  return { ...saved, days: countSavedDays(saved), hours: Math.floor(timedMin / 60), minutes: timedMin % 60 };
}

/** Sets `durationMin` from the length fields that `isAllDay` shows. An empty one counts as zero. */
export function validateSavedEventDraft(input: Partial<SavedEventDraft>): ValidationResult<SavedEventDraft> {
  const length = validateWith(
    lengthType,
    input.isAllDay
      ? { days: input.days, hours: 0, minutes: 0 }
      : { days: 1, hours: input.hours ?? 0, minutes: input.minutes ?? 0 },
  );
  const fields = savedEventEntity.validateFields(input);
  if (fields.issues || length.issues) return { issues: [...(fields.issues ?? []), ...(length.issues ?? [])] };
  const { days, hours, minutes } = length.values;
  const durationMin = input.isAllDay ? days * MINUTES_PER_DAY : hours * 60 + minutes;
  return { values: { ...fields.values, ...length.values, durationMin } };
}
