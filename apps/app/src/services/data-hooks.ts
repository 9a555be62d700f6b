import { pickCurrentItem, selectLastUsed } from '@all-one/domain/common';
import { listVisibleModules, modulePreferenceEntity, type ModuleName } from '@all-one/domain/modules';
import { DEFAULT_SETTINGS, settingsEntity, type Settings } from '@all-one/domain/settings';
import {
  generateId,
  selectAll,
  selectById,
  type CommandContext,
  type Entity,
  type Observable,
  type Query,
  type RecordRef,
  type Row,
} from '@all-one/sync';
import { createContext, use, useMemo } from 'react';
import type { ActiveSession } from './accounts';
import { useObservable, useObservableProperty, useServices } from './app-services';
import { useStartUpLoad } from './start-up';

export const SessionContext = createContext<ActiveSession | null>(null);

const NO_QUERY: Observable<undefined> = { getSnapshot: () => undefined, subscribe: () => () => {} };

export function useSession(): ActiveSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useCommandContext(): CommandContext {
  return { userId: useSession().profile.id, generateId, getTime: useServices().clock.getTime };
}

/** Returns the live rows of `query`, which need not be memoised. Undefined while loading or without a query. */
export function useQuery<E extends Entity>(
  query: Query<E> | null | undefined,
): readonly Row<E>[] | undefined {
  const { store } = useSession();
  const entity = query?.entity;
  const criteriaJson = JSON.stringify({ spaceId: query?.spaceId, filter: query?.filter });
  const liveQuery = useMemo(
    () => (entity ? store.query<E>({ entity, ...JSON.parse(criteriaJson) }) : NO_QUERY),
    [store, entity, criteriaJson],
  );
  const rows = useObservable(liveQuery);
  useStartUpLoad(entity !== undefined && rows === undefined);
  return rows;
}

/** Undefined while loading; null if the record does not exist or `ref` is null. */
export function useRecord<E extends Entity>(entity: E, ref: RecordRef | null): Row<E> | null | undefined {
  const rows = useQuery(ref && selectById(entity, ref));
  return ref && rows && (rows[0] ?? null);
}

/** Undefined while loading. */
export function useSettings(): Settings | undefined {
  const rows = useQuery(selectAll(settingsEntity));
  return rows && (rows[0] ?? DEFAULT_SETTINGS);
}

/** The modules that the user has not hidden in Settings. Undefined while loading. */
export function useVisibleModules(): readonly ModuleName[] | undefined {
  const preferences = useQuery(selectAll(modulePreferenceEntity));
  return preferences && listVisibleModules(preferences);
}

/** The budget, calendar, plan or list used last, among all that the user can see. Undefined while loading. */
export function useCurrentItem<E extends Entity>(
  shareableEntity: E,
): { items: readonly Row<E>[]; currentItem: Row<E> | undefined } | undefined {
  const userId = useSession().profile.id;
  const items = useQuery(selectAll(shareableEntity));
  const lastUsed = useQuery(selectLastUsed(shareableEntity));
  return (
    items && lastUsed && { items, currentItem: pickCurrentItem(items, lastUsed[0]?.targetSpaceId, userId) }
  );
}

/** Whether our server is failing to answer, whatever the radio reports. */
export function useIsOffline(): boolean {
  return useObservableProperty(useSession().store.status, 'connection') === 'offline';
}
