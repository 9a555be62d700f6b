import {
  addShoppingItems,
  listNeededProductIds,
  productEntity,
  shoppingListEntity,
  sortByFrequency,
  type Product,
  type ShoppingList,
  type ShoppingTarget,
} from '@all-one/domain/shopping';
import { deleteRecord } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext } from '../../services';
import {
  Icon,
  IconButton,
  ItemList,
  ListRow,
  navigateBack,
  RecordLoader,
  Screen,
  Text,
  useMutations,
  usePalette,
} from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import { useShoppingTarget } from '../../ui/shopping/list-hooks';

interface ProductRowProps {
  readonly product: Product;
  readonly target: ShoppingTarget;
  readonly isOnList: boolean;
}

function ProductRow({ product, target, isOnList }: ProductRowProps): ReactNode {
  const context = useCommandContext();
  const palette = usePalette();
  const { transact, deleteWithUndo } = useMutations();
  const { name } = product;
  const deleteProduct = (): void =>
    deleteWithUndo([deleteRecord(productEntity, product, { purge: true })], `${name} won't be suggested`);
  return (
    <SwipeRow onDelete={deleteProduct}>
      <ListRow
        title={name}
        leading={
          <Icon name={isOnList ? 'check-circle' : 'plus-circle-outline'} size={26} color={palette.accent} />
        }
        trailing={isOnList && <Text tone="mutedText">On the list</Text>}
        endControl={
          <IconButton isMuted icon="close" label={`Stop suggesting ${name}`} onPress={deleteProduct} />
        }
        onPress={
          isOnList ? undefined : () => transact(addShoppingItems(context, target, [{ name, quantity: '' }]))
        }
      />
    </SwipeRow>
  );
}

function ProductList({ target }: { target: ShoppingTarget }): ReactNode {
  // Adding a product raises its count, which must not reorder the rows while the screen is open.
  const [initialCounts] = useState(() => new Map(target.products.map(({ id, useCount }) => [id, useCount])));
  const products = target.products.map((product) => ({
    ...product,
    useCount: initialCounts.get(product.id) ?? 0,
  }));
  const neededIds = listNeededProductIds(target.items);
  return (
    <ItemList
      items={sortByFrequency(products)}
      renderItem={(product) => (
        <ProductRow product={product} target={target} isOnList={neededIds.has(product.id)} />
      )}
      empty={{
        icon: 'history',
        message: 'What you buy shows here, to add again in a tap.',
        action: { label: 'Add an item', icon: 'plus', onPress: navigateBack },
      }}
    />
  );
}

function History({ list }: { list: ShoppingList }): ReactNode {
  const target = useShoppingTarget(list);
  return (
    <Screen title="Bought before" subtitle={`Tap to add to ${list.name}`}>
      {target && <ProductList target={target} />}
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  return <RecordLoader entity={shoppingListEntity}>{(list) => <History list={list} />}</RecordLoader>;
}
