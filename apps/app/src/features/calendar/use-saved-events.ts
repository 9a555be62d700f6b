import { savedEventEntity, type SavedEvent } from '@all-one/domain/calendar';
import { normalizeText } from '@all-one/domain/common';
import { compareStrings, deleteRecord, selectAll } from '@all-one/sync';
import { useQuery } from '../../services';
import { useMutations } from '../../ui';

/** By title. Undefined while loading. */
export function useSavedEvents(): readonly SavedEvent[] | undefined {
  const savedEvents = useQuery(selectAll(savedEventEntity));
  return (
    savedEvents &&
    [...savedEvents].sort((left, right) =>
      compareStrings(normalizeText(left.title), normalizeText(right.title)),
    )
  );
}

export function useDeleteSavedEvent(): (saved: SavedEvent) => void {
  const { deleteWithUndo } = useMutations();
  return (saved) => deleteWithUndo([deleteRecord(savedEventEntity, saved)], 'Saved event deleted');
}
