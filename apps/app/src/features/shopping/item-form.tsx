import {
  AISLES,
  getAisleId,
  moveItemToList,
  productEntity,
  shoppingItemEntity,
  shoppingListEntity,
  updateShoppingItem,
  type ShoppingItem,
} from '@all-one/domain/shopping';
import { selectAll } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useQuery } from '../../services';
import {
  ChipGroup,
  FieldGroup,
  FormScreen,
  MoreOptions,
  RecordLoader,
  TextField,
  useFieldValue,
  useMutations,
  useValidatedForm,
  VisibilityNotice,
} from '../../ui';
import { ShareableItemChooser } from '../../ui/sharing/shareable-item-chooser';
import { useDeleteShoppingItem } from '../../ui/shopping/shopping-item-row';

const AISLE_OPTIONS = AISLES.map(({ id, name, icon }) => ({ value: id, label: name, icon }));

function ItemForm({ item }: { item: ShoppingItem }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const lists = useQuery(selectAll(shoppingListEntity)) ?? [];
  const products = useQuery(selectAll(productEntity)) ?? [];
  const [spaceId, setSpaceId] = useState(item.spaceId);
  const otherList = lists.find((list) => list.spaceId === spaceId && spaceId !== item.spaceId);
  const form = useValidatedForm({
    validate: shoppingItemEntity.validateFields,
    initialValues: item,
    onSubmit: (_values, changes) =>
      transact([
        ...updateShoppingItem(context, products, item, changes),
        ...(otherList ? moveItemToList(context, { ...item, ...changes }, otherList) : []),
      ]),
  });
  const name = useFieldValue(form, 'name') ?? '';
  const aisleId = useFieldValue(form, 'aisleId');

  return (
    <FormScreen title="Edit item" form={form} onDelete={useDeleteShoppingItem(item)}>
      <TextField form={form} name="name" label="Name" />
      <TextField form={form} name="quantity" label="Quantity" autoCapitalize="none" />
      <VisibilityNotice spaceId={spaceId} />
      <FieldGroup label="Aisle">
        <ChipGroup
          label="Aisle"
          options={AISLE_OPTIONS}
          value={getAisleId({ name, aisleId })}
          onChange={(chosenId) => form.setValue('aisleId', chosenId)}
        />
      </FieldGroup>
      <MoreOptions isInitiallyOpen={item.note !== ''}>
        <TextField form={form} name="note" label="Note" multiline />
        <ShareableItemChooser label="List" items={lists} spaceId={spaceId} onChange={setSpaceId} />
      </MoreOptions>
    </FormScreen>
  );
}

export function EditItemScreen(): ReactNode {
  return <RecordLoader entity={shoppingItemEntity}>{(item) => <ItemForm item={item} />}</RecordLoader>;
}
