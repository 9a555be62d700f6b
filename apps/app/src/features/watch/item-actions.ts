import {
  formatEpisode,
  markUnwatched,
  markWatched,
  moveToTop,
  selectListItems,
  setLastEpisode,
  watchItemEntity,
  type Episode,
  type WatchItem,
} from '@all-one/domain/watch';
import { deleteRecord, readRows, type Operation, type RecordRef } from '@all-one/sync';
import { useSession, useToday } from '../../services';
import { openRecord, useMutations } from '../../ui';

interface ItemActions {
  readonly deleteItem: () => void;
  /** For a row, which leaves the screen when this changes. */
  readonly setWatchedWithMessage: (isWatched: boolean) => Promise<void>;
  readonly logEpisode: (episode: Episode) => Promise<void>;
}

/** Returns a function that puts a title first in its list's "Up next". */
export function useMoveToTop(): (item: RecordRef) => Promise<void> {
  const { store } = useSession();
  const { transact, showMessage } = useMutations();
  return async (item) => {
    const items = await readRows(store, selectListItems(item));
    if (await transact(moveToTop(items, item))) showMessage('Moved to the top');
  };
}

export function useItemActions(item: WatchItem): ItemActions {
  const { transact, deleteWithUndo, showMessage } = useMutations();
  const today = useToday();

  async function transactWithUndo(
    operations: Operation[],
    message: string,
    inverse: Operation[],
  ): Promise<void> {
    if (await transact(operations)) showMessage(message, { label: 'Undo', onPress: () => transact(inverse) });
  }

  return {
    deleteItem: () => deleteWithUndo([deleteRecord(watchItemEntity, item)], `${item.title} deleted`),
    async setWatchedWithMessage(isWatched) {
      if (!isWatched) {
        return transactWithUndo(
          markUnwatched(item),
          'Moved back to Up next',
          markWatched(item, item.watchedOn),
        );
      }
      if (await transact(markWatched(item, today))) {
        showMessage('Marked as watched', {
          label: 'Rate it',
          onPress: () => openRecord('/watch/item', item),
        });
      }
    },
    logEpisode: (episode) =>
      transactWithUndo(
        setLastEpisode(item, episode),
        `${formatEpisode(episode)} watched`,
        setLastEpisode(item, item.lastEpisode),
      ),
  };
}
