import { isOccurrence } from '@all-one/domain/calendar';
import { isLayerItem } from '@all-one/domain/layers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openOccurrence } from '../../ui/calendar/open-occurrence';
import { openLayerItem } from './use-layer-items';
import { useOccurrenceActions } from './use-occurrence-actions';
import { ViewActionsContext, type ViewActions } from './views/view-actions';

export const createEvent: ViewActions['createEvent'] = (start) =>
  router.navigate({ pathname: '/calendar/new-event', params: { ...start, returnTo: 'calendar' } });

const openItem: ViewActions['openItem'] = (item) => {
  if (isOccurrence(item)) openOccurrence(item);
  else if (isLayerItem(item)) openLayerItem(item);
};

/** Connects the views' items to the records behind them. */
export function ViewActionsProvider({
  onSelectDate,
  children,
}: {
  onSelectDate: (date: string) => void;
  children: ReactNode;
}): ReactNode {
  const { deleteOccurrence, moveOccurrence, scopeSheet } = useOccurrenceActions();
  const actions: ViewActions = {
    showDate: (date, view) => {
      onSelectDate(date);
      if (view) router.setParams({ date, view });
    },
    createEvent,
    openItem,
    deleteItem: (item) => {
      if (isOccurrence(item)) void deleteOccurrence(item);
    },
    moveItem: async (item, start) => {
      if (isOccurrence(item)) await moveOccurrence(item, start);
    },
  };
  return (
    <ViewActionsContext value={actions}>
      {children}
      {scopeSheet}
    </ViewActionsContext>
  );
}
