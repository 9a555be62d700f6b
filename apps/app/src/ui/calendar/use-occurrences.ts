import {
  calendarEntity,
  calendarPreferenceEntity,
  isCalendarHidden,
  listOccurrences,
  selectOccurrenceRows,
  type Occurrence,
} from '@all-one/domain/calendar';
import type { DateRange } from '@all-one/domain/common';
import { selectAll } from '@all-one/sync';
import { useMemo } from 'react';
import { useQuery, useTimeZone } from '../../services';

/** The occurrences from `from` to `to` in the calendars that the user has not hidden. Undefined while loading. */
export function useOccurrences({ from, to }: DateRange): readonly Occurrence[] | undefined {
  const timeZone = useTimeZone();
  const queries = selectOccurrenceRows({ from, to });
  const calendars = useQuery(selectAll(calendarEntity));
  const preferences = useQuery(selectAll(calendarPreferenceEntity));
  const shortEvents = useQuery(queries.shortEvents);
  const longRunningEvents = useQuery(queries.longRunningEvents);
  const exceptions = useQuery(queries.exceptions);

  return useMemo(() => {
    if (!calendars || !preferences || !shortEvents || !longRunningEvents || !exceptions) return undefined;
    const rows = {
      calendars: calendars.filter(({ spaceId }) => !isCalendarHidden(preferences, spaceId)),
      events: [...shortEvents, ...longRunningEvents],
      exceptions,
    };
    return listOccurrences(rows, { from, to }, timeZone);
  }, [calendars, preferences, shortEvents, longRunningEvents, exceptions, from, to, timeZone]);
}
