import {
  getOrInsert,
  upsertRecord,
  type CommandContext,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { planMove, sortByOrder } from '../common/index.ts';
import { AISLE_WORDS } from './aisle-words.ts';
import { aislePositionEntity, type AislePosition, type ShoppingItem } from './entities.ts';
import { getProductKey } from './product-key.ts';

export interface Aisle {
  readonly id: string;
  readonly name: string;
  readonly icon: string;
  readonly order: string;
}

const FALLBACK_AISLE_ID = 'other';

/** Stored positions are relative to these `order` keys, so a released key must never change. */
export const AISLES: readonly Aisle[] = [
  { id: 'produce', name: 'Fruit & veg', icon: 'food-apple-outline', order: 'a0' },
  { id: 'bakery', name: 'Bakery', icon: 'bread-slice-outline', order: 'a1' },
  { id: 'meat', name: 'Meat & fish', icon: 'food-drumstick-outline', order: 'a2' },
  { id: 'dairy', name: 'Dairy & chilled', icon: 'cheese', order: 'a3' },
  { id: 'pantry', name: 'Cupboard', icon: 'barley', order: 'a4' },
  { id: 'tins', name: 'Tins & jars', icon: 'cylinder', order: 'a5' },
  { id: 'condiments', name: 'Sauces & spices', icon: 'shaker-outline', order: 'a6' },
  { id: 'snacks', name: 'Snacks', icon: 'cookie-outline', order: 'a7' },
  { id: 'drinks', name: 'Drinks', icon: 'cup-outline', order: 'a8' },
  { id: 'frozen', name: 'Frozen', icon: 'snowflake', order: 'a9' },
  { id: 'household', name: 'Household', icon: 'spray-bottle', order: 'aA' },
  { id: 'health', name: 'Health & beauty', icon: 'lotion-outline', order: 'aB' },
  { id: 'baby', name: 'Baby', icon: 'baby-bottle-outline', order: 'aC' },
  { id: 'pets', name: 'Pets', icon: 'paw-outline', order: 'aD' },
  { id: FALLBACK_AISLE_ID, name: 'Other', icon: 'basket-outline', order: 'aE' },
];

/** Words that decide the aisle whatever they describe: "frozen spinach". */
const AISLE_IDS_BY_MODIFIER = new Map([
  ['frozen', 'frozen'],
  ['tinned', 'tins'],
  ['canned', 'tins'],
]);
const MAX_PHRASE_WORD_COUNT = 3;

// Built on first use, to keep it off the start-up path.
let aisleIdsByPhrase: Map<string, string> | undefined;
const aisleIdsByName = new Map<string, string>();

function findPhraseAisleId(phrase: string): string | undefined {
  aisleIdsByPhrase ??= new Map(
    Object.entries(AISLE_WORDS).flatMap(([aisleId, phrases]) =>
      phrases.split(',').map((knownPhrase) => [getProductKey(knownPhrase), aisleId] as const),
    ),
  );
  return aisleIdsByPhrase.get(phrase);
}

/** English puts the head noun last, so the longest phrase that ends latest wins: "chicken stock". */
function classifyName(name: string): string {
  // What follows a preposition only describes the product: "tuna in olive oil".
  const words = getProductKey(name)
    .replace(/ (?:in|with|for) \D.*/, '')
    .split(/[^a-z0-9]+/);
  const modifierAisleId = words.map((word) => AISLE_IDS_BY_MODIFIER.get(word)).find(Boolean);
  if (modifierAisleId) return modifierAisleId;
  for (let end = words.length; end > 0; end -= 1) {
    for (let start = Math.max(0, end - MAX_PHRASE_WORD_COUNT); start < end; start += 1) {
      const aisleId = findPhraseAisleId(words.slice(start, end).join(' '));
      if (aisleId) return aisleId;
    }
  }
  return FALLBACK_AISLE_ID;
}

/** The aisle chosen for the item, or else the word list's. */
export function getAisleId({ name, aisleId }: Pick<ShoppingItem, 'name' | 'aisleId'>): string {
  const chosenAisle = AISLES.find(({ id }) => id === aisleId);
  return chosenAisle?.id ?? getOrInsert(aisleIdsByName, name, () => classifyName(name));
}

/** Every aisle, in the order of the list that `positions` belong to. */
export function sortAisles(positions: readonly AislePosition[]): Aisle[] {
  const orders = new Map(positions.map(({ id, order }) => [id, order]));
  return sortByOrder(AISLES.map((aisle) => ({ ...aisle, order: orders.get(aisle.id) ?? aisle.order })));
}

export function moveAisle(
  context: CommandContext,
  list: RecordRef,
  sortedAisles: readonly Aisle[],
  fromIndex: number,
  toIndex: number,
): Operation[] {
  return planMove(sortedAisles, fromIndex, toIndex).flatMap(({ item, order }) =>
    upsertRecord(context, aislePositionEntity, { order }, { parent: list, id: item.id }),
  );
}
