import { compareStrings } from '@all-one/sync';
import { addDays, type DateRange } from '../common/index.ts';
import { findNextOccurrence, listOccurrenceDates } from '../recurrence/index.ts';
import type { Bill, BillException, BillTerms, MoneyTransaction } from './entities.ts';

/** One budget's bills. */
export interface BillRecords {
  readonly bills: readonly Bill[];
  readonly terms: readonly BillTerms[];
  readonly exceptions: readonly BillException[];
}

/** One bill with its child records. */
export interface StoredBill {
  readonly bill: Bill;
  readonly latestTerms: BillTerms;
  readonly exceptions: readonly BillException[];
}

/** A computed occurrence, in the shape of the transaction that would replace it. */
export interface BillOccurrence extends MoneyTransaction {
  readonly billId: string;
  readonly isComputed: true;
}

export function isBillOccurrence(entry: MoneyTransaction): entry is BillOccurrence {
  return 'isComputed' in entry;
}

/** Also the id of its exception and its replacement, so that two offline devices store the same ones. */
export function buildOccurrenceId(billId: string, date: string): string {
  return `${billId}:${date}`;
}

/** Oldest first. */
export function listTermsOfBill(bill: Bill, terms: readonly BillTerms[]): BillTerms[] {
  return terms
    .filter(({ parentId }) => parentId === bill.id)
    .sort((left, right) => compareStrings(left.effectiveDate, right.effectiveDate));
}

function buildOccurrence(bill: Bill, { kind, amount, categoryId }: BillTerms, date: string): BillOccurrence {
  const { spaceId, parentId, ownerId, addedBy } = bill;
  const id = buildOccurrenceId(bill.id, date);
  return {
    id,
    spaceId,
    parentId,
    ownerId,
    addedBy,
    kind,
    amount,
    categoryId,
    date,
    note: bill.name,
    billId: bill.id,
    isComputed: true,
  };
}

function listOccurrencesOfBill(
  bill: Bill,
  history: readonly BillTerms[],
  range: DateRange,
): BillOccurrence[] {
  return history.flatMap((terms, index) => {
    const nextTerms = history[index + 1];
    const from = terms.effectiveDate > range.from ? terms.effectiveDate : range.from;
    const to = [
      range.to,
      bill.endDate ?? range.to,
      nextTerms ? addDays(nextTerms.effectiveDate, -1) : range.to,
    ].sort()[0]!;
    return from > to
      ? []
      : listOccurrenceDates(terms.rule, terms.startDate, { from, to }).map((date) =>
          buildOccurrence(bill, terms, date),
        );
  });
}

/** Lists the occurrences in `range` that are neither skipped nor replaced by a transaction. */
export function listBillOccurrences(
  { bills, terms, exceptions }: BillRecords,
  range: DateRange,
): BillOccurrence[] {
  const exceptionIds = new Set(exceptions.map(({ id }) => id));
  return bills
    .flatMap((bill) => listOccurrencesOfBill(bill, listTermsOfBill(bill, terms), range))
    .filter(({ id }) => !exceptionIds.has(id));
}

function findNextComputedDate({ latestTerms, exceptions }: StoredBill, today: string): string | null {
  const { rule, startDate } = latestTerms;
  const exceptionDates = new Set(exceptions.map(({ date }) => date));
  let date = findNextOccurrence(rule, startDate, addDays(today, -1));
  while (date && exceptionDates.has(date)) date = findNextOccurrence(rule, startDate, date);
  return date;
}

/**
 * Returns the date of the bill's first payment from `today` on, or null if it has ended. `transactions` must
 * include those from `today` on that replace its occurrences.
 */
export function findNextBillDate(
  stored: StoredBill,
  transactions: readonly MoneyTransaction[],
  today: string,
): string | null {
  const { bill } = stored;
  if (bill.endDate !== null) return null;
  const replacements = transactions.filter(({ billId, date }) => billId === bill.id && date >= today);
  const dates = [findNextComputedDate(stored, today), ...replacements.map(({ date }) => date)];
  return dates.filter((date) => date !== null).sort()[0] ?? null;
}

/** Whether the bill's schedule still has dates from `today` on, so that it can be ended. */
export function isBillRunning(
  { bill, latestTerms: { rule, startDate } }: StoredBill,
  today: string,
): boolean {
  return bill.endDate === null && findNextOccurrence(rule, startDate, addDays(today, -1)) !== null;
}

export interface Ledger {
  /** What counts: the transactions, and the bills whose date has come. */
  readonly entries: readonly MoneyTransaction[];
  /** The bills still to come, soonest first. */
  readonly upcoming: readonly MoneyTransaction[];
}

/** `transactions` must be those of `range`. */
export function buildLedger(
  transactions: readonly MoneyTransaction[],
  billRecords: BillRecords,
  range: DateRange,
  today: string,
): Ledger {
  const allEntries = [...listBillOccurrences(billRecords, range), ...transactions];
  return {
    entries: allEntries.filter((entry) => !isUpcoming(entry, today)),
    upcoming: allEntries
      .filter((entry) => isUpcoming(entry, today))
      .sort((left, right) => compareStrings(left.date, right.date)),
  };
}

/** Whether `entry` is a bill's payment that is not due yet. */
export function isUpcoming({ billId, date }: MoneyTransaction, today: string): boolean {
  return billId !== null && date > today;
}
