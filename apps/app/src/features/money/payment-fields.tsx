import { isCategorized, type Category, type TransactionKind } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { ChoiceField, useFieldValue, type Form, type Option } from '../../ui';

/** The fields that a transaction and a bill have in common. */
interface PaymentValues {
  readonly kind: TransactionKind;
  readonly categoryId: string | null;
}

export const KIND_OPTIONS: readonly Option<TransactionKind>[] = [
  { value: 'spending', label: 'Spending' },
  { value: 'refund', label: 'Refund' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfer' },
];

export function CategoryField<Values extends PaymentValues>({
  form,
  categories,
}: {
  form: Form<Values>;
  categories: readonly Category[];
}): ReactNode {
  const kind = useFieldValue(form, 'kind');
  if (!kind || !isCategorized(kind)) return null;
  return (
    <ChoiceField
      form={form}
      name="categoryId"
      label="Category"
      options={categories.map(({ id, name, icon, color }) => ({ value: id, label: name, icon, color }))}
    />
  );
}
