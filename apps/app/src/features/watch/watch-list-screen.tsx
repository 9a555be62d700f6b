import { formatCount } from '@all-one/domain/common';
import {
  filterItems,
  NO_WATCH_FILTER,
  selectListItems,
  watchListEntity,
  type WatchItem,
  type WatchList,
} from '@all-one/domain/watch';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../services';
import {
  EmptyState,
  FloatingButton,
  IconButton,
  navigateBack,
  openRecord,
  RecordLoader,
  Screen,
  ScrollBody,
  SegmentedControl,
  spacing,
  useSharingLabel,
  type Action,
} from '../../ui';
import { ShareableItemMenu } from '../../ui/sharing/shareable-item-row';
import { FilterBar } from './filter-bar';
import { joinFacts } from './title-text';
import { UpNextView } from './up-next-view';
import { usePosterPrefetch } from './use-poster-prefetch';
import { WATCHED_EMPTY_STATE, WatchedView } from './watched-view';

/** A shorter list is read at a glance, and needs no text filter. */
const MIN_SEARCHABLE_COUNT = 10;

const VIEW_OPTIONS = [
  { value: false, label: 'Up next' },
  { value: true, label: 'Watched' },
];

function openRandomItem(items: readonly WatchItem[]): void {
  openRecord('/watch/item', items[Math.floor(Math.random() * items.length)]!);
}

function ListView({ list }: { list: WatchList }): ReactNode {
  const items = useQuery(selectListItems(list));
  const sharingLabel = useSharingLabel(list.spaceId);
  const [showsWatched, setShowsWatched] = useState(false);
  const [filter, setFilter] = useState(NO_WATCH_FILTER);
  const [isFinding, setIsFinding] = useState(false);
  usePosterPrefetch(items);

  // Rows are slow to mount, so a chip or a typed letter is shown before them.
  const appliedFilter = useDeferredValue(filter);
  const viewItems = useMemo(
    () => items?.filter(({ watched }) => watched === showsWatched) ?? [],
    [items, showsWatched],
  );
  const matchingItems = useMemo(() => filterItems(viewItems, appliedFilter), [viewItems, appliedFilter]);
  const addAction: Action = { label: 'Add', icon: 'plus', onPress: () => openRecord('/watch/search', list) };
  const pickAction: Action = {
    label: 'Pick one for me',
    icon: 'dice-5-outline',
    onPress: () => openRandomItem(matchingItems),
  };

  function toggleFinding(): void {
    setIsFinding(!isFinding);
    setFilter({ ...filter, text: '' });
  }

  function renderEmptyState(): ReactNode {
    if (viewItems.length > 0) {
      const clearAction = { label: 'Clear filters', onPress: () => setFilter(NO_WATCH_FILTER) };
      return <EmptyState icon="filter-outline" message="Nothing here matches." action={clearAction} />;
    }
    if (showsWatched) return <EmptyState {...WATCHED_EMPTY_STATE} action={addAction} />;
    return (
      <EmptyState icon="movie-open-outline" message="Add a film or series to see next." action={addAction} />
    );
  }

  return (
    <Screen
      title={list.name}
      subtitle={joinFacts(items && formatCount(matchingItems.length, 'title'), sharingLabel)}
      headerActions={
        <>
          {(isFinding || viewItems.length >= MIN_SEARCHABLE_COUNT) && (
            <IconButton
              icon={isFinding ? 'magnify-close' : 'magnify'}
              label={isFinding ? 'Stop finding' : 'Find in this list'}
              onPress={toggleFinding}
            />
          )}
          <ShareableItemMenu
            entity={watchListEntity}
            item={list}
            actions={[!showsWatched && matchingItems.length > 1 && pickAction]}
            onRemoved={navigateBack}
          />
        </>
      }
    >
      <View style={styles.views}>
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={showsWatched}
          onChange={setShowsWatched}
        />
      </View>
      {viewItems.length > 0 && <FilterBar filter={filter} showsTextField={isFinding} onChange={setFilter} />}
      {matchingItems.length > 0 ? (
        <>
          {showsWatched ? (
            <WatchedView items={matchingItems} />
          ) : (
            <UpNextView matchingItems={matchingItems} filter={appliedFilter} />
          )}
          <FloatingButton {...addAction} />
        </>
      ) : (
        items && <ScrollBody>{renderEmptyState()}</ScrollBody>
      )}
    </Screen>
  );
}

export function WatchListScreen(): ReactNode {
  return (
    <RecordLoader entity={watchListEntity}>
      {(list) => <ListView key={list.spaceId} list={list} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: spacing.lg } });
