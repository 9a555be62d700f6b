import type { Category, CategoryAppearance, MoneyTransaction, TransactionKind } from '@all-one/domain/money';

/** A category, or one of the groups that stand in for one. */
export interface CategoryLabel extends CategoryAppearance {
  readonly id: string;
}

// No record id can start with "#".
export const UNCATEGORISED: CategoryLabel = {
  id: '#none',
  name: 'Uncategorised',
  color: 'gray',
  icon: 'tag-outline',
};

const KIND_LABELS: Partial<Record<TransactionKind, CategoryLabel>> = {
  income: { id: '#income', name: 'Income', color: 'green', icon: 'arrow-bottom-left' },
  transfer: { id: '#transfer', name: 'Transfer', color: 'gray', icon: 'swap-horizontal' },
};

export function getCategoryLabel(
  { kind, categoryId, spaceId }: Pick<MoneyTransaction, 'kind' | 'categoryId' | 'spaceId'>,
  categories: readonly Category[],
): CategoryLabel {
  return (
    KIND_LABELS[kind] ??
    categories.find((category) => category.id === categoryId && category.spaceId === spaceId) ??
    UNCATEGORISED
  );
}
