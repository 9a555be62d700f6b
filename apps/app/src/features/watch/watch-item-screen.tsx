import {
  listUpNext,
  markWatched,
  moveToTop,
  selectListItems,
  watchItemEntity,
  type WatchItem,
} from '@all-one/domain/watch';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery, useToday } from '../../services';
import {
  Button,
  DatePicker,
  FieldGroup,
  IconButton,
  navigateBack,
  openRecord,
  PickerButton,
  RecordLoader,
  Screen,
  ScrollBody,
  SummaryPanel,
  Text,
  useFormatter,
  useMutations,
  useOtherMembers,
} from '../../ui';
import { EpisodeField } from './episode-controls';
import { useItemActions } from './item-actions';
import { StarsField } from './stars';
import { TitleFacts, TitleOverview } from './title-overview';

function WatchedDateField({ item }: { item: WatchItem }): ReactNode {
  const { transact } = useMutations();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  function selectDate(date: string | null): void {
    setIsPicking(false);
    void transact(markWatched(item, date));
  }

  return (
    <>
      <PickerButton
        label="Watched on"
        icon="calendar-blank-outline"
        valueText={item.watchedOn && formatRelativeDate(item.watchedOn, today)}
        onPress={() => setIsPicking(true)}
        onClear={() => selectDate(null)}
      />
      {isPicking && (
        <DatePicker
          label="Watched on"
          value={item.watchedOn ?? today}
          onSelect={selectDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function UpNextButtons({ item }: { item: WatchItem }): ReactNode {
  const { transact, showMessage } = useMutations();
  const today = useToday();
  const items = useQuery(selectListItems(item));

  async function watchNext(listItems: readonly WatchItem[]): Promise<void> {
    if (await transact(moveToTop(listItems, item))) showMessage('Moved to the top of Up next');
  }

  return (
    <>
      {items && listUpNext(items)[0]?.id !== item.id && (
        <Button label="Watch next" icon="arrow-collapse-up" onPress={() => watchNext(items)} />
      )}
      <Button
        mode="contained"
        label="Mark as watched"
        icon="check"
        onPress={() => transact(markWatched(item, today))}
      />
    </>
  );
}

function ItemView({ item }: { item: WatchItem }): ReactNode {
  const { deleteItem, setWatchedWithMessage } = useItemActions(item);
  const adder = useOtherMembers(item.spaceId).find(({ id }) => id === item.addedBy);

  function deleteAndClose(): void {
    navigateBack();
    deleteItem();
  }

  return (
    <Screen
      title={item.title}
      subtitle={adder && `Added by ${adder.displayName}`}
      headerActions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit"
            onPress={() => openRecord('/watch/edit-title', item)}
          />
          <IconButton icon="trash-can-outline" label="Delete" onPress={deleteAndClose} />
        </>
      }
      footer={
        item.watched ? (
          <Button mode="outlined" label="Move back to Up next" onPress={() => setWatchedWithMessage(false)} />
        ) : (
          <UpNextButtons item={item} />
        )
      }
    >
      <ScrollBody padded>
        <SummaryPanel style={styles.panel}>
          <TitleOverview title={item}>
            <TitleFacts detail={item} />
          </TitleOverview>
        </SummaryPanel>
        {item.type === 'series' && <EpisodeField item={item} />}
        <StarsField item={item} />
        {item.watched && <WatchedDateField item={item} />}
        {item.note !== '' && (
          <FieldGroup label="Note">
            <Text selectable variant="bodyLarge">
              {item.note}
            </Text>
          </FieldGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function WatchItemScreen(): ReactNode {
  return <RecordLoader entity={watchItemEntity}>{(item) => <ItemView item={item} />}</RecordLoader>;
}

const styles = StyleSheet.create({ panel: { marginHorizontal: 0 } });
