import { countSavedDays, viewableDateType, type SavedEvent } from '@all-one/domain/calendar';
import { formatCount } from '@all-one/domain/common';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../services';
import {
  IconTile,
  ItemList,
  ListRow,
  MenuButton,
  openRecord,
  Screen,
  useFormatter,
  useValidParam,
  type Formatter,
} from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import { useDeleteSavedEvent, useSavedEvents } from './use-saved-events';

function describeLength(saved: SavedEvent): string {
  if (saved.isAllDay)
    return countSavedDays(saved) === 1 ? 'All day' : formatCount(countSavedDays(saved), 'day');
  const hours = Math.floor(saved.durationMin / 60);
  const minutes = saved.durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function describeSavedEvent(saved: SavedEvent, { formatTime }: Formatter): string {
  const start = !saved.isAllDay && saved.startTime && formatTime(saved.startTime);
  return [start, describeLength(saved), saved.repeat && 'Repeats', saved.place].filter(Boolean).join(' · ');
}

function SavedEventRow({ saved, date }: { saved: SavedEvent; date: string }): ReactNode {
  const formatter = useFormatter();
  const deleteSavedEvent = useDeleteSavedEvent();
  const params = { savedId: saved.id, date, returnTo: 'calendar' };
  return (
    <SwipeRow onDelete={() => deleteSavedEvent(saved)}>
      <ListRow
        title={saved.title}
        subtitle={describeSavedEvent(saved, formatter)}
        leading={<IconTile name="bookmark-outline" />}
        endControl={
          <MenuButton
            title={saved.title}
            label={`Actions for ${saved.title}`}
            actions={[
              {
                label: 'Add to several days',
                icon: 'calendar-multiselect',
                onPress: () => router.navigate({ pathname: '/calendar/stamp', params }),
              },
              {
                label: 'Edit',
                icon: 'pencil-outline',
                onPress: () => openRecord('/calendar/saved-event', saved),
              },
              {
                label: 'Delete',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: () => deleteSavedEvent(saved),
              },
            ]}
          />
        }
        onPress={() => router.navigate({ pathname: '/calendar/new-event', params })}
      />
    </SwipeRow>
  );
}

export function SavedEventsScreen(): ReactNode {
  const today = useToday();
  const date = useValidParam('date', viewableDateType) ?? today;
  return (
    <Screen title="Saved events" subtitle="Tap one to put it in your calendar">
      <ItemList
        items={useSavedEvents()}
        renderItem={(saved) => <SavedEventRow saved={saved} date={date} />}
        empty={{ icon: 'bookmark-outline', message: 'Save a shift or a class once, and reuse it.' }}
        addAction={{ label: 'New saved event', onPress: () => router.navigate('/calendar/new-saved-event') }}
      />
    </Screen>
  );
}
