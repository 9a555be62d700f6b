import { setLastUsed } from '@all-one/domain/common';
import {
  addTitles,
  addWatchList,
  DEFAULT_WATCH_LIST_NAME,
  selectListItems,
  watchListEntity,
  type NewWatchItem,
  type WatchItem,
  type WatchList,
} from '@all-one/domain/watch';
import type { RecordRef } from '@all-one/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCommandContext, useCurrentItem, useQuery } from '../../services';
import { useMutations, useRecordParams } from '../../ui';
import { useMoveToTop } from './item-actions';

export interface TargetList {
  readonly lists: readonly WatchList[];
  /** Undefined while the user has no list. Adding a title then creates one. */
  readonly list: WatchList | undefined;
  readonly items: readonly WatchItem[];
  /** Resolves with whether the title was stored. */
  readonly addTitle: (title: NewWatchItem) => Promise<boolean>;
  /** Closes the search, and any form above it, and shows the list. */
  readonly showList: () => void;
}

function dismissToList({ spaceId, id }: RecordRef): void {
  router.dismissTo({ pathname: '/watch/list', params: { spaceId, id } });
}

/** The list that the address names, or else the one used last. Undefined while the lists load. */
export function useTargetList(): TargetList | undefined {
  const context = useCommandContext();
  const { transact, showMessage } = useMutations();
  const moveItemToTop = useMoveToTop();
  const requestedSpaceId = useRecordParams()?.spaceId;
  const { items: lists, currentItem } = useCurrentItem(watchListEntity) ?? {};
  const list = lists?.find(({ spaceId }) => spaceId === requestedSpaceId) ?? currentItem;
  const items = useQuery(list && selectListItems(list)) ?? [];
  // Built once, so that two titles added in quick succession go to the same new list.
  const [listCreation] = useState(() => addWatchList(context, DEFAULT_WATCH_LIST_NAME));
  const listRef = list ?? listCreation[0];

  async function addTitle(title: NewWatchItem): Promise<boolean> {
    const listOperations = list ? setLastUsed(context, watchListEntity, list) : listCreation;
    const operations = addTitles(context, listRef, items, [title]);
    const isStored = await transact([...listOperations, ...operations]);
    // The end of a list may be out of sight.
    const [item] = operations;
    if (isStored && item && items.some(({ watched }) => !watched)) {
      showMessage('Added to the end of the list', {
        label: 'Watch next',
        onPress: () => moveItemToTop(item),
      });
    }
    return isStored;
  }

  return lists && { lists, list, items, addTitle, showList: () => dismissToList(listRef) };
}
