/** A card shows this many rows, so that a busy day still reads at a glance. */
export const MAX_CARD_ROWS = 4;

/** The rows up to the last open one that fits. A ticked row stays where it is, and lets the next one in. */
export function takeOpenRows<Item>(items: readonly Item[], isOpen: (item: Item) => boolean): readonly Item[] {
  const firstHiddenItem = items.filter(isOpen)[MAX_CARD_ROWS];
  return firstHiddenItem ? items.slice(0, items.indexOf(firstHiddenItem)) : items;
}

export function formatOverflow(rowCount: number): string | undefined {
  return rowCount > MAX_CARD_ROWS ? `${rowCount - MAX_CARD_ROWS} more` : undefined;
}
