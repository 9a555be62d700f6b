import {
  compareStrings,
  deleteRecord,
  upsertRecord,
  type CommandContext,
  type Operation,
} from '@all-one/sync';
import { normalizeText } from '../common/index.ts';
import { productEntity, type Product, type ShoppingItem } from './entities.ts';
import { getProductKey } from './product-key.ts';

const MAX_ID_LENGTH = 200;

/** Derived from the name, so that a user's devices share one record for a product. */
function buildProductId(name: string): string {
  return getProductKey(name)
    .replace(/[^a-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(36)}-`)
    .slice(0, MAX_ID_LENGTH);
}

export function findProduct(products: readonly Product[], name: string): Product | undefined {
  const productId = buildProductId(name);
  return products.find(({ id }) => id === productId);
}

export function recordProductUse(
  context: CommandContext,
  products: readonly Product[],
  name: string,
): Operation[] {
  const useCount = (findProduct(products, name)?.useCount ?? 0) + 1;
  return upsertRecord(context, productEntity, { name, useCount }, { id: buildProductId(name) });
}

/** A name that was used once and then edited is taken for a typing error, and is no longer suggested. */
export function renameProduct(
  context: CommandContext,
  products: readonly Product[],
  oldName: string,
  newName: string,
): Operation[] {
  const product = findProduct(products, oldName);
  if (product?.useCount !== 1 || product.aisleId !== null || product.id === buildProductId(newName))
    return [];
  return [
    deleteRecord(productEntity, product, { purge: true }),
    ...recordProductUse(context, products, newName),
  ];
}

export function rememberAisle(context: CommandContext, name: string, aisleId: string | null): Operation[] {
  return upsertRecord(context, productEntity, { name, aisleId }, { id: buildProductId(name) });
}

export function sortByFrequency(products: readonly Product[]): Product[] {
  return [...products].sort(
    (left, right) => right.useCount - left.useCount || compareStrings(left.id, right.id),
  );
}

/** The ids of the products that are still to buy among `items`. */
export function listNeededProductIds(items: readonly ShoppingItem[]): Set<string> {
  return new Set(items.filter(({ checked }) => !checked).map(({ name }) => buildProductId(name)));
}

/** Products with a word that starts with `typedName`, most frequent first, less those still to buy. */
export function suggestProducts(
  products: readonly Product[],
  items: readonly ShoppingItem[],
  typedName: string,
): Product[] {
  const neededIds = listNeededProductIds(items);
  const wordPrefix = ` ${normalizeText(typedName)}`;
  return sortByFrequency(
    products.filter(({ id, name }) => !neededIds.has(id) && ` ${normalizeText(name)}`.includes(wordPrefix)),
  );
}
