import {
  addWatchList,
  listUpNext,
  selectListItems,
  watchListEntity,
  type WatchItem,
  type WatchList,
} from '@all-one/domain/watch';
import { selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommandContext, useQuery } from '../../services';
import {
  Icon,
  IconButton,
  IMPORT_ACTION,
  ItemList,
  NameSheet,
  openRecord,
  radius,
  Screen,
  useMutations,
  usePalette,
} from '../../ui';
import { ShareableItemRow } from '../../ui/sharing/shareable-item-row';
import { Poster } from '../../ui/watch/poster';
import { joinFacts } from './title-text';
import { usePosterPrefetch } from './use-poster-prefetch';

const POSTER_WIDTH = 52;
const POSTER_OFFSET = 22;
const POSTER_COUNT = 3;

/** The first titles, overlapping like cards, with the very first on top. */
function PosterStack({ items }: { items: readonly WatchItem[] }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.stack, { backgroundColor: palette.accentPanel }]}>
      {items.length === 0 && <Icon name="movie-open-outline" size={28} color={palette.accent} />}
      {items.slice(0, POSTER_COUNT).map((item, index) => (
        <View
          key={item.id}
          style={[styles.poster, { left: index * POSTER_OFFSET, zIndex: POSTER_COUNT - index }]}
        >
          <Poster title={item} width={POSTER_WIDTH} />
        </View>
      ))}
    </View>
  );
}

function describeCounts(upNextCount: number, watchedCount: number): string {
  const counts = joinFacts(
    upNextCount > 0 && `${upNextCount} to watch`,
    watchedCount > 0 && `${watchedCount} watched`,
  );
  return counts || 'Empty';
}

function WatchListRow({ list }: { list: WatchList }): ReactNode {
  const items = useQuery(selectListItems(list));
  const upNext = listUpNext(items ?? []);
  usePosterPrefetch(items);
  return (
    <ShareableItemRow
      entity={watchListEntity}
      item={list}
      summary={items && describeCounts(upNext.length, items.length - upNext.length)}
      leading={<PosterStack items={upNext.length > 0 ? upNext : (items ?? [])} />}
      onPress={() => openRecord('/watch/list', list)}
    />
  );
}

export function WatchListsScreen(): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const lists = useQuery(selectAll(watchListEntity));
  const [isAdding, setIsAdding] = useState(false);

  async function createList(name: string): Promise<boolean> {
    const operations = addWatchList(context, name);
    const isStored = await transact(operations);
    if (isStored) openRecord('/watch/list', operations[0]);
    return isStored;
  }

  return (
    <Screen
      title="Watch"
      headerActions={
        <IconButton icon="magnify" label="Search titles" onPress={() => router.navigate('/watch/search')} />
      }
    >
      <ItemList
        items={lists}
        renderItem={(list) => <WatchListRow list={list} />}
        empty={{
          icon: 'movie-open-outline',
          message: 'Start a list of films and series to see.',
          secondaryAction: IMPORT_ACTION,
        }}
        addAction={{ label: 'New list', onPress: () => setIsAdding(true) }}
      />
      {isAdding && <NameSheet title="New list" onSubmit={createList} onDismiss={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: {
    width: POSTER_WIDTH + (POSTER_COUNT - 1) * POSTER_OFFSET,
    height: POSTER_WIDTH * 1.5,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  poster: { position: 'absolute', top: 0 },
});
