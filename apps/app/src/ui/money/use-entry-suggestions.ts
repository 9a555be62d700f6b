import { addDays } from '@all-one/domain/common';
import {
  categoryEntity,
  listEarlierNotes,
  sortCategoriesByUse,
  transactionEntity,
  type Category,
  type NoteSuggestion,
} from '@all-one/domain/money';
import { selectAll, selectRange } from '@all-one/sync';
import { useQuery, useToday } from '../../services';

/** Long enough to remember a yearly payment. */
const HISTORY_DAY_COUNT = 400;

/** A budget's categories, most used first, and its earlier notes. Both are empty while loading. */
export function useEntrySuggestions(spaceId: string | undefined): {
  categories: readonly Category[];
  earlierNotes: readonly NoteSuggestion[];
} {
  const from = addDays(useToday(), -HISTORY_DAY_COUNT);
  const categories = useQuery(spaceId ? selectAll(categoryEntity, spaceId) : null);
  const history = useQuery(spaceId ? selectRange(transactionEntity, 'date', { from }, spaceId) : null);
  if (!categories || !history) return { categories: [], earlierNotes: [] };
  return {
    categories: sortCategoriesByUse(categories, history),
    earlierNotes: listEarlierNotes(history, categories),
  };
}
