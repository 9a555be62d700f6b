import {
  calendarEntity,
  calendarPreferenceEntity,
  isCalendarHidden,
  listTargetCalendars,
  type Calendar,
} from '@all-one/domain/calendar';
import { pickCurrentItem, selectLastUsed } from '@all-one/domain/common';
import { selectAll } from '@all-one/sync';
import { useQuery, useSession } from '../../../services';
import type { Option } from '../../../ui';

export interface CalendarChoices {
  readonly calendars: readonly Calendar[];
  readonly options: readonly Option<string>[];
  readonly hiddenSpaceIds: readonly string[];
  /** The calendar used last. */
  readonly defaultSpaceId: string;
}

/** The calendars that an event can go to. Undefined while loading. */
export function useCalendarChoices(): CalendarChoices | undefined {
  const userId = useSession().profile.id;
  const storedCalendars = useQuery(selectAll(calendarEntity));
  const preferences = useQuery(selectAll(calendarPreferenceEntity));
  const lastUsed = useQuery(selectLastUsed(calendarEntity));
  if (!storedCalendars || !preferences || !lastUsed) return undefined;
  const calendars = listTargetCalendars(storedCalendars, userId);
  const current = pickCurrentItem(calendars, lastUsed[0]?.targetSpaceId, userId);
  return (
    current && {
      calendars,
      options: calendars.map(({ spaceId, name, color }) => ({
        value: spaceId,
        label: name,
        color,
        icon: 'circle',
      })),
      hiddenSpaceIds: calendars
        .map(({ spaceId }) => spaceId)
        .filter((spaceId) => isCalendarHidden(preferences, spaceId)),
      defaultSpaceId: current.spaceId,
    }
  );
}
