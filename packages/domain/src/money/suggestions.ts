import { compareStrings, groupBy } from '@all-one/sync';
import { normalizeText, sortByOrder } from '../common/index.ts';
import type { Category, MoneyTransaction } from './entities.ts';
import { isCategorized } from './month-summary.ts';

export interface NoteSuggestion {
  readonly note: string;
  readonly normalizedNote: string;
  /** The category that the note had most recently, if that still exists. */
  readonly categoryId: string | null;
}

const MAX_SUGGESTION_COUNT = 4;

/** Most used first, and the user's own order among equals. */
export function sortCategoriesByUse(
  categories: readonly Category[],
  history: readonly MoneyTransaction[],
): Category[] {
  const historyByCategory = groupBy(history, ({ categoryId }) => categoryId);
  const countUses = ({ id }: Category): number => historyByCategory.get(id)?.length ?? 0;
  return sortByOrder(categories).sort((left, right) => countUses(right) - countUses(left));
}

/** Lists each distinct note of `history`, most frequent first. */
export function listEarlierNotes(
  history: readonly MoneyTransaction[],
  categories: readonly Category[],
): NoteSuggestion[] {
  const categoryIds = new Set<string | null>(categories.map(({ id }) => id));
  const newestFirst = history
    .filter(({ note, kind }) => note && isCategorized(kind))
    .reverse()
    .sort((left, right) => compareStrings(right.date, left.date));
  return [...groupBy(newestFirst, ({ note }) => normalizeText(note))]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([normalizedNote, uses]) => ({
      note: uses[0]!.note,
      normalizedNote,
      categoryId: uses.find(({ categoryId }) => categoryIds.has(categoryId))?.categoryId ?? null,
    }));
}

/** Returns the notes that have a word starting with `typedText`, other than that text itself. */
export function suggestNotes(earlierNotes: readonly NoteSuggestion[], typedText: string): NoteSuggestion[] {
  const prefix = normalizeText(typedText);
  return earlierNotes
    .filter(({ normalizedNote }) => normalizedNote !== prefix && ` ${normalizedNote}`.includes(` ${prefix}`))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function findCategoryOfNote(earlierNotes: readonly NoteSuggestion[], note: string): string | null {
  const normalizedNote = normalizeText(note);
  return earlierNotes.find((earlier) => earlier.normalizedNote === normalizedNote)?.categoryId ?? null;
}
