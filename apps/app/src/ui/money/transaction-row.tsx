import {
  isBillOccurrence,
  skipOccurrence,
  transactionEntity,
  type MoneyTransaction,
} from '@all-one/domain/money';
import { deleteRecord } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext } from '../../services';
import { IconTile, ListRow, useMutations } from '..';
import { SwipeRow } from '../list/swipe-row';
import type { CategoryLabel } from './category-label';
import { openTransaction } from './open-transaction';
import { SignedAmount } from './signed-amount';

/** For an occurrence of a bill, skips that one date. */
export function useDeleteTransaction(entry: MoneyTransaction): () => void {
  const context = useCommandContext();
  const { deleteWithUndo } = useMutations();
  return () =>
    isBillOccurrence(entry)
      ? deleteWithUndo(skipOccurrence(context, entry), 'Skipped this once')
      : deleteWithUndo([deleteRecord(transactionEntity, entry)], 'Transaction deleted');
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
