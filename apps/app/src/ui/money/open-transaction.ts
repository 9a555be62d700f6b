import { isBillOccurrence, type MoneyTransaction } from '@all-one/domain/money';
import { openRecord } from '../navigation';

export function openTransaction(entry: MoneyTransaction): void {
  if (isBillOccurrence(entry))
    openRecord('/money/occurrence', { spaceId: entry.spaceId, id: entry.billId }, { date: entry.date });
  else openRecord('/money/transaction', entry);
}
