import type { WatchItem } from '@all-one/domain/watch';
import type { ReactNode } from 'react';
import { Checkbox, HStack, Icon, ListRow, openRecord, Text, VStack } from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import { Poster } from '../../ui/watch/poster';
import { useItemActions } from './item-actions';
import { joinFacts, KIND_LABELS } from './title-text';

const ROW_POSTER_WIDTH = 60;

export function CatalogRating({ item: { rating, ratingSource } }: { item: WatchItem }): ReactNode {
  if (rating === null) return <Text tone="mutedText">Rating unknown</Text>;
  return (
    <HStack wrap gap="xs">
      <Icon name="star" size={15} />
      <Text variant="labelLarge">{rating}</Text>
      <Text variant="bodySmall" tone="mutedText">
        {ratingSource}
      </Text>
    </HStack>
  );
}

interface ItemRowProps {
  readonly item: WatchItem;
  readonly dragHandle?: ReactNode;
  /** Goes under the check box. */
  readonly secondaryControl?: ReactNode;
  /** The line under the year and runtime. */
  readonly children: ReactNode;
}

export function ItemRow({ item, dragHandle, secondaryControl, children }: ItemRowProps): ReactNode {
  const { deleteItem, setWatchedWithMessage } = useItemActions(item);
  const facts = joinFacts(
    item.year,
    item.runtime ?? 'Runtime unknown',
    item.type === 'series' && KIND_LABELS.series,
  );
  return (
    <SwipeRow onDelete={deleteItem}>
      <ListRow
        title={item.title}
        leading={<Poster title={item} width={ROW_POSTER_WIDTH} />}
        subtitle={
          <>
            <Text tone="mutedText">{facts}</Text>
            {children}
          </>
        }
        endControl={
          <VStack>
            <HStack>
              <Checkbox
                label={`Watched ${item.title}`}
                isChecked={item.watched}
                onChange={setWatchedWithMessage}
              />
              {dragHandle}
            </HStack>
            {secondaryControl}
          </VStack>
        }
        onPress={() => openRecord('/watch/item', item)}
      />
    </SwipeRow>
  );
}
