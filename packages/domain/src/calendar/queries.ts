import { selectRange, type Query } from '@all-one/sync';
import { addDays, type DateRange } from '../common/index.ts';
import { eventEntity, eventExceptionEntity, MAX_SHORT_EVENT_DAYS } from './entities.ts';

/** Zones are up to 26 hours apart, so an event's own date can differ from the viewer's by two days. */
export const MAX_ZONE_SHIFT_DAYS = 2;
/** An exception is keyed by its occurrence's start, and a yearly series' occurrence can last this long. */
const MAX_OCCURRENCE_DAYS = 366;

interface OccurrenceQueries {
  readonly shortEvents: Query<typeof eventEntity>;
  readonly longRunningEvents: Query<typeof eventEntity>;
  readonly exceptions: Query<typeof eventExceptionEntity>;
}

/** Selects the rows that `listOccurrences` needs for `range`, in every calendar. */
export function selectOccurrenceRows({ from, to }: DateRange): OccurrenceQueries {
  return {
    shortEvents: selectRange(eventEntity, 'shortStartDate', {
      from: addDays(from, -MAX_SHORT_EVENT_DAYS - MAX_ZONE_SHIFT_DAYS),
      to: addDays(to, MAX_ZONE_SHIFT_DAYS),
    }),
    // Unbounded, because an occurrence can be moved outside its series' own dates.
    longRunningEvents: selectRange(eventEntity, 'longRunningStartDate', {}),
    exceptions: selectRange(eventExceptionEntity, 'latestDate', {
      from: addDays(from, -MAX_OCCURRENCE_DAYS),
    }),
  };
}
