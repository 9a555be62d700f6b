import type { DateRange } from '@all-one/domain/common';
import {
  billEntity,
  billExceptionEntity,
  billTermsEntity,
  listBillOccurrences,
  type Amount,
  type Budget,
  type MoneyTransaction,
} from '@all-one/domain/money';
import { readRows, selectAll, type DataStore } from '@all-one/sync';
import { mapInSlices } from '../time-slices.ts';

export async function readBillOccurrences(
  store: DataStore,
  { spaceId }: Budget,
  range: DateRange,
): Promise<MoneyTransaction[]> {
  const [bills, terms, exceptions] = await Promise.all([
    readRows(store, selectAll(billEntity, spaceId)),
    readRows(store, selectAll(billTermsEntity, spaceId)),
    readRows(store, selectAll(billExceptionEntity, spaceId)),
  ]);
  const occurrences = await mapInSlices(bills, (bill) =>
    listBillOccurrences({ bills: [bill], terms, exceptions }, range),
  );
  return occurrences.flat();
}

/** Negative for money out, which includes a transfer. */
export function getSignedAmount({ kind, amount }: Pick<MoneyTransaction, 'kind' | 'amount'>): Amount {
  return kind === 'income' || kind === 'refund' ? amount : { ...amount, minorUnits: -amount.minorUnits };
}
