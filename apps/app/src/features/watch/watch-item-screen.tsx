import { markWatched, watchItemEntity, type WatchItem } from '@all-one/domain/watch';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../services';
import {
  Button,
  Chip,
  DateTimePicker,
  FieldGroup,
  HStack,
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
import { useItemActions, useMoveToTop } from './item-actions';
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
        <DateTimePicker
          mode="date"
          label="Watched on"
          value={item.watchedOn ?? today}
          onSelect={selectDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function ItemView({ item }: { item: WatchItem }): ReactNode {
  const { deleteItem, setWatchedWithMessage } = useItemActions(item);
  const { transact } = useMutations();
  const moveItemToTop = useMoveToTop();
  const today = useToday();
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
          <Button
            mode="contained"
            label="Mark as watched"
            icon="check"
            onPress={() => transact(markWatched(item, today))}
          />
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
        {item.watched ? (
          <WatchedDateField item={item} />
        ) : (
          <HStack>
            <Chip label="Watch next" icon="arrow-collapse-up" onPress={() => moveItemToTop(item)} />
          </HStack>
        )}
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
