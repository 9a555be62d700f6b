import {
  addShoppingItems,
  parseItemPhrase,
  recordProductUse,
  shoppingItemEntity,
  shoppingListEntity,
  ensureList,
} from '@all-one/domain/shopping';
import { createRecord, type Operation, type RecordRef } from '@all-one/sync';
import type { SampleBuilder } from './sample-options.ts';

const NEEDED_GROCERIES =
  '6 bananas, spinach, 2 avocados, sourdough, 600 g chicken thighs, 2 l milk, eggs x12, Greek yoghurt, coffee beans, washing up liquid';
const BOUGHT_GROCERIES = '1 kg basmati rice, olive oil';
const EARLIER_GROCERIES =
  'butter, cheddar, apples, carrots, onions, garlic, potatoes, tomatoes, cucumber, lemons, pasta, porridge oats, peanut butter, honey, orange juice, tea, frozen peas, toilet roll, toothpaste, dark chocolate';
const HARDWARE = '4 AA batteries, masking tape, 2 light bulbs, picture hooks';
const HEAVY_LIST_COUNT = 8;
const HEAVY_VARIANTS = [
  'Organic',
  'Large',
  'Small',
  'Value',
  'Local',
  'Premium',
  'Mini',
  'Family',
  'Fresh',
  'Spare',
];

export const buildShoppingSample: SampleBuilder = ({ context, density }) => {
  function createItems(list: RecordRef, phrase: string, checked = false): Operation[] {
    return parseItemPhrase(phrase).flatMap((draft) => [
      createRecord(context, shoppingItemEntity, { ...draft, checked }, { parent: list }),
      ...recordProductUse(context, [], draft.name),
    ]);
  }

  function createList(name: string, phrase: string): Operation[] {
    const list = createRecord(context, shoppingListEntity, { name });
    return [list, ...createItems(list, phrase)];
  }

  const earlierNames = parseItemPhrase(EARLIER_GROCERIES).map(({ name }) => name);
  const longPhrase = HEAVY_VARIANTS.flatMap((variant) =>
    earlierNames.map((name) => `${variant} ${name.toLowerCase()}`),
  ).join();
  const groceries = ensureList(context, undefined);
  return [
    ...groceries.operations,
    ...addShoppingItems(
      context,
      { list: groceries.list, items: [], products: [] },
      parseItemPhrase(NEEDED_GROCERIES),
    ),
    ...createItems(groceries.list, BOUGHT_GROCERIES, true),
    ...earlierNames.flatMap((name) => recordProductUse(context, [], name)),
    ...createList('Hardware shop', HARDWARE),
    ...Array.from({ length: density === 'heavy' ? HEAVY_LIST_COUNT : 0 }, (_, index) =>
      createList(`Big shop ${index + 1}`, longPhrase),
    ).flat(),
  ];
};
