import { validateWith, type CommandContext, type Operation, type ValidationResult } from '@all-one/sync';
import { type } from 'arktype';
import { spaceIdType, timeType } from '../common/index.ts';
import type { Calendar } from './entities.ts';
import { convertDraftToFields, eventDraftType, type EventDraft } from './event-draft.ts';
import { buildAllDaySpan, type CalendarItem } from './items.ts';
import { createSeries } from './series-records.ts';

/** Each stamp takes up to two of a transaction's operations. */
const MAX_STAMP_COUNT = 400;

const stampDraftType = type({
  startTime: timeType,
  calendarSpaceId: spaceIdType,
  stamps: eventDraftType
    .array()
    .narrow(({ length }, context) => length > 0 || context.reject({ message: 'Tap at least one day' }))
    .narrow(
      ({ length }, context) =>
        length <= MAX_STAMP_COUNT || context.reject({ message: `Add at most ${MAX_STAMP_COUNT} at a time` }),
    ),
});

/** The form that puts saved events on several days. `startTime` and `calendarSpaceId` apply to the next stamp. */
export type StampDraft = typeof stampDraftType.infer;

export function validateStampDraft(input: object): ValidationResult<StampDraft> {
  return validateWith(stampDraftType, input);
}

function getStampKey({ startDate, startTime, title }: EventDraft): string {
  return `${startDate}/${startTime}/${title}`;
}

/** Adds `stamp` without its repeat, or removes it if `stamps` already has it. */
export function toggleStamp(stamps: readonly EventDraft[], stamp: EventDraft): EventDraft[] {
  const otherStamps = stamps.filter((other) => getStampKey(other) !== getStampKey(stamp));
  return otherStamps.length < stamps.length ? otherStamps : [...stamps, { ...stamp, repeat: null }];
}

/** A preview on the stamp's start date alone, so that night shifts in a row do not overlap. */
export function convertStampToItem(stamp: EventDraft, calendars: readonly Calendar[]): CalendarItem {
  const color = calendars.find(({ spaceId }) => spaceId === stamp.calendarSpaceId)?.color ?? 'gray';
  return { ...buildAllDaySpan(stamp.startDate), key: getStampKey(stamp), title: stamp.title, color };
}

export function addStampedEvents(context: CommandContext, stamps: readonly EventDraft[]): Operation[] {
  return stamps.flatMap((stamp) =>
    createSeries(context, stamp.calendarSpaceId, { event: convertDraftToFields(stamp), exceptions: [] }),
  );
}
