import {
  isBillOccurrence,
  skipOccurrence,
  transactionEntity,
  type MoneyTransaction,
} from '@all-one/domain/money';
import { deleteRecord } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext } from '../../services';
import { IconTile, ListRow, openRecord, Text, useFormatter, useMutations } from '..';
import { SwipeRow } from '../list/swipe-row';
import type { CategoryLabel } from './category-label';

export function openTransaction(entry: MoneyTransaction): void {
  if (isBillOccurrence(entry))
    openRecord('/money/occurrence', { spaceId: entry.spaceId, id: entry.billId }, { date: entry.date });
  else openRecord('/money/transaction', entry);
}

/** For an occurrence of a bill, skips that one date. */
export function useDeleteTransaction(entry: MoneyTransaction): () => void {
  const context = useCommandContext();
  const { deleteWithUndo } = useMutations();
  return () =>
    isBillOccurrence(entry)
      ? deleteWithUndo(skipOccurrence(context, entry), 'Skipped this once')
      : deleteWithUndo([deleteRecord(transactionEntity, entry)], 'Transaction deleted');
}

export function SignedAmount({
  payment: { kind, amount },
}: {
  payment: Pick<MoneyTransaction, 'kind' | 'amount'>;
}): ReactNode {
  const { formatAmount } = useFormatter();
  const isIncoming = kind === 'income' || kind === 'refund';
  return (
    <Text
      variant="titleMedium"
      tone={isIncoming ? 'accent' : 'text'}
    >{`${isIncoming ? '+' : ''}${formatAmount(amount)}`}</Text>
  );
}

interface TransactionRowProps {
  readonly entry: MoneyTransaction;
  readonly category: CategoryLabel;
  /** Added to the subtitle: a date, or who spent it. */
  readonly detail?: string;
}

export function TransactionRow({ entry, category, detail }: TransactionRowProps): ReactNode {
  const { kind, note, billId } = entry;
  return (
    <SwipeRow label={isBillOccurrence(entry) ? 'Skip' : 'Delete'} onDelete={useDeleteTransaction(entry)}>
      <ListRow
        title={note || category.name}
        subtitle={[note && category.name, kind === 'refund' && 'Refund', billId && 'Recurring', detail]
          .filter(Boolean)
          .join(' · ')}
        leading={<IconTile name={category.icon} color={category.color} />}
        trailing={<SignedAmount payment={entry} />}
        onPress={() => openTransaction(entry)}
      />
    </SwipeRow>
  );
}
