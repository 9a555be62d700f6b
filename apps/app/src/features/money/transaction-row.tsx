import {
  transactionEntity,
  type Category,
  type CategoryAppearance,
  type MoneyTransaction,
  type TransactionKind,
} from '@all-one/domain/money';
import { deleteRecord } from '@all-one/sync';
import type { ReactNode } from 'react';
import { IconTile, ListRow, openRecord, SwipeRow, Text, useFormatter, useMutations } from '../../ui';
import { getCategoryAppearance } from './category-appearance';

const KIND_APPEARANCES: Partial<Record<TransactionKind, CategoryAppearance>> = {
  income: { name: 'Income', color: 'green', icon: 'arrow-bottom-left' },
  transfer: { name: 'Transfer', color: 'gray', icon: 'swap-horizontal' },
};

export function useDeleteTransaction(transaction: MoneyTransaction): () => void {
  const { deleteWithUndo } = useMutations();
  return () => deleteWithUndo([deleteRecord(transactionEntity, transaction)], 'Transaction deleted');
}

export function TransactionRow({
  transaction,
  category,
}: {
  transaction: MoneyTransaction;
  category: Category | undefined;
}): ReactNode {
  const { formatAmount } = useFormatter();
  const deleteTransaction = useDeleteTransaction(transaction);
  const { kind, note, amount } = transaction;
  const { name, color, icon } = KIND_APPEARANCES[kind] ?? getCategoryAppearance(category);
  const isIncoming = kind === 'income' || kind === 'refund';
  return (
    <SwipeRow onDelete={deleteTransaction}>
      <ListRow
        title={note || name}
        subtitle={[note && name, kind === 'refund' && 'Refund'].filter(Boolean).join(' · ')}
        leading={<IconTile name={icon} color={color} />}
        trailing={
          <Text
            variant="titleMedium"
            tone={isIncoming ? 'accent' : 'text'}
          >{`${isIncoming ? '+' : ''}${formatAmount(amount)}`}</Text>
        }
        onPress={() => openRecord('/money/transaction', transaction)}
      />
    </SwipeRow>
  );
}
