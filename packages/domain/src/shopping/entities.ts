import { defineEntity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import { createNameType, createTextType, noteType, orderType, recordIdType } from '../common/index.ts';

const quantityType = createTextType(200);
/** Not an enumeration, so that an aisle from a newer release is valid on an older one. */
const aisleIdType = recordIdType.or('null');

export const shoppingListEntity = defineEntity({
  name: 'shoppingList',
  shareable: true,
  fields: () => type({ name: createNameType('Enter a name'), groupsByAisle: 'boolean = true' }),
});

/** The position of an aisle that was moved in one list. Its id is the aisle's. */
export const aislePositionEntity = defineEntity({
  name: 'aislePosition',
  parent: shoppingListEntity,
  fields: () => type({ order: orderType }),
});

/** What one planned meal contributed to an item. */
const itemSourceType = type({
  mealId: recordIdType,
  mealName: createNameType('Enter a name'),
  quantity: quantityType,
  /** It was bought before the item was needed again, so the item's quantity no longer includes it. */
  isBought: 'boolean',
});

export const shoppingItemEntity = defineEntity({
  name: 'shoppingItem',
  parent: shoppingListEntity,
  fields: () =>
    type({
      name: createNameType('Enter an item'),
      quantity: quantityType.default(''),
      checked: 'boolean = false',
      note: noteType.default(''),
      /** Null leaves the aisle to the built-in word list. */
      aisleId: aisleIdType.default(null),
      /** Written with `quantity`, whose breakdown it is, so that both win or lose a merge together. */
      sources: itemSourceType.array().or('null').default(null),
    }),
});

/** What one user has bought before, on any list. Its id derives from its name. */
export const productEntity = defineEntity({
  name: 'shoppingProduct',
  fields: () =>
    type({
      name: createNameType('Enter an item'),
      useCount: 'number.integer >= 0 = 0',
      /** The user's correction of the built-in word list. */
      aisleId: aisleIdType.default(null),
    }),
});

export const shoppingEntities = [shoppingListEntity, aislePositionEntity, shoppingItemEntity, productEntity];

export type ShoppingList = Row<typeof shoppingListEntity>;
export type AislePosition = Row<typeof aislePositionEntity>;
export type ShoppingItem = Row<typeof shoppingItemEntity>;
export type ItemSource = typeof itemSourceType.infer;
export type Product = Row<typeof productEntity>;
