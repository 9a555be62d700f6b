import {
  aislePositionEntity,
  moveAisle,
  shoppingListEntity,
  sortAisles,
  type ShoppingList,
} from '@all-one/domain/shopping';
import { editRecord, selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext, useQuery } from '../../services';
import { IconTile, ListRow, RecordLoader, Screen, SectionHeader, useMutations } from '../../ui';
import { ReorderableList } from '../../ui/list/reorderable-list';

function AisleSettings({ list }: { list: ShoppingList }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const positions = useQuery(selectAll(aislePositionEntity, list.spaceId));
  const { groupsByAisle } = list;
  const aisles = positions && groupsByAisle ? sortAisles(positions) : [];
  const header = (
    <>
      <ListRow
        title="Group by aisle"
        subtitle="When off, items stay in the order added"
        selection={{ role: 'checkbox', isSelected: groupsByAisle }}
        onPress={() => transact([editRecord(shoppingListEntity, list, { groupsByAisle: !groupsByAisle })])}
      />
      {groupsByAisle && <SectionHeader title="Drag into the order you walk the shop" />}
    </>
  );
  return (
    <Screen title="Aisles" subtitle={list.name}>
      <ReorderableList
        header={header}
        items={aisles}
        getLabel={({ name }) => name}
        renderItem={({ name, icon }, dragHandle) => (
          <ListRow title={name} leading={<IconTile name={icon} />} endControl={dragHandle} />
        )}
        onMove={(fromIndex, toIndex) => transact(moveAisle(context, list, aisles, fromIndex, toIndex))}
      />
    </Screen>
  );
}

export function AislesScreen(): ReactNode {
  return <RecordLoader entity={shoppingListEntity}>{(list) => <AisleSettings list={list} />}</RecordLoader>;
}
