import { getOrInsert } from '@all-one/sync';
import { normalizeText, type NumberSeparators } from '../common/index.ts';
import { parseAmount } from './amount.ts';
import type { Category, MoneyTransaction } from './entities.ts';
import { isCategorized } from './month-summary.ts';

export type TransactionSearch = (query: string) => MoneyTransaction[];

/** Normalises `items` once. In the result, every word must match the note, category or exact amount. */
export function createSearchByTransaction<Item>(
  items: readonly Item[],
  getTransaction: (item: Item) => MoneyTransaction,
  categories: readonly Category[],
  separators: NumberSeparators,
): (query: string) => Item[] {
  const categoryNames = new Map(categories.map(({ spaceId, id, name }) => [`${spaceId}/${id}`, name]));
  const normalizedTexts = new Map<string, string>();
  const documents = items.map((item) => {
    const entry = getTransaction(item);
    const label = isCategorized(entry.kind)
      ? (categoryNames.get(`${entry.spaceId}/${entry.categoryId}`) ?? 'Uncategorised')
      : entry.kind;
    const text = `${entry.note} ${label}${entry.kind === 'refund' ? ' refund' : ''}`;
    return {
      item,
      amount: entry.amount,
      text: getOrInsert(normalizedTexts, text, () => normalizeText(text)),
    };
  });
  const currencies = [...new Set(documents.map(({ amount }) => amount.currency))];

  function filterByWord(candidates: typeof documents, word: string): typeof documents {
    const amounts = currencies
      .map((currency) => parseAmount(word, currency, separators))
      .flatMap((result) => ('value' in result ? result.value : []));
    if (amounts.length === 0) return candidates.filter(({ text }) => text.includes(word));
    const minorUnitsByCurrency = new Map(amounts.map(({ currency, minorUnits }) => [currency, minorUnits]));
    return candidates.filter(
      ({ amount, text }) =>
        text.includes(word) || minorUnitsByCurrency.get(amount.currency) === amount.minorUnits,
    );
  }

  return (query) => {
    const words = normalizeText(query).split(' ').filter(Boolean);
    return words.length === 0 ? [] : words.reduce(filterByWord, documents).map(({ item }) => item);
  };
}

export function createTransactionSearch(
  entries: readonly MoneyTransaction[],
  categories: readonly Category[],
  separators: NumberSeparators,
): TransactionSearch {
  return createSearchByTransaction(entries, (entry) => entry, categories, separators);
}
