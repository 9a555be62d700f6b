import {
  formatEpisode,
  markUnwatched,
  markWatched,
  setLastEpisode,
  watchItemEntity,
  type Episode,
  type WatchItem,
} from '@all-one/domain/watch';
import { deleteRecord, type Operation } from '@all-one/sync';
import { useToday } from '../../services';
import { openRecord, useMutations } from '../../ui';

interface ItemActions {
  readonly deleteItem: () => void;
  /** For a row, which leaves the screen when this changes. */
  readonly setWatchedWithMessage: (isWatched: boolean) => Promise<void>;
  readonly logEpisode: (episode: Episode) => Promise<void>;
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
