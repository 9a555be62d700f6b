import { compareItems, type CalendarItem } from '@all-one/domain/calendar';
import type { DateRange } from '@all-one/domain/common';
import { useOccurrences } from '../../ui/calendar/use-occurrences';
import { useLayerItems } from './use-layer-items';

/** All that the views draw for `range`, sorted by `compareItems`. Undefined while loading. */
export function useCalendarItems(range: DateRange): readonly CalendarItem[] | undefined {
  const occurrences = useOccurrences(range);
  const layerItems = useLayerItems(range);
  return occurrences && [...occurrences, ...layerItems].sort(compareItems);
}
