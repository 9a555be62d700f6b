import {
  createRecord,
  deleteRecord,
  editRecord,
  selectByKeys,
  upsertRecord,
  type CommandContext,
  type FieldsOf,
  type Operation,
  type Query,
  type RecordRef,
} from '@all-one/sync';
import { createNameType } from '../common/index.ts';
import type { BillOccurrence, StoredBill } from './bill-occurrences.ts';
import {
  billEntity,
  billExceptionEntity,
  billScheduleType,
  billTermsEntity,
  transactionEntity,
  type MoneyTransaction,
} from './entities.ts';

export const billFormType = billScheduleType.merge({ name: createNameType('Enter a name') });
export type BillFormValues = typeof billFormType.infer;

export function setBillTerms(
  context: CommandContext,
  bill: RecordRef,
  terms: FieldsOf<typeof billTermsEntity>,
): Operation[] {
  return upsertRecord(context, billTermsEntity, terms, {
    parent: bill,
    id: `${bill.id}:${terms.effectiveDate}`,
  });
}

export function addBill(
  context: CommandContext,
  budget: RecordRef,
  { name, ...schedule }: BillFormValues,
  today: string,
): Operation[] {
  const bill = createRecord(context, billEntity, { name }, { parent: budget });
  // Never after today, so that any later change supersedes these terms.
  const effectiveDate = schedule.startDate < today ? schedule.startDate : today;
  return [bill, ...setBillTerms(context, bill, { ...schedule, effectiveDate })];
}

/** Selects the transactions that replace the bill's changed occurrences. */
export function selectReplacements({ bill, exceptions }: StoredBill): Query<typeof transactionEntity> {
  const occurrenceIds = exceptions.map(({ id }) => id);
  return selectByKeys(transactionEntity, 'id', occurrenceIds, bill.spaceId);
}

/** Keeps the payments that were due or made up to and including `today`. */
export function endBill(
  { bill, exceptions }: StoredBill,
  replacements: readonly MoneyTransaction[],
  today: string,
): Operation[] {
  const cancellations = exceptions.flatMap((exception) => {
    const replacement = replacements.find(({ id }) => id === exception.id);
    return replacement && replacement.date > today && exception.date > today
      ? [deleteRecord(transactionEntity, replacement), deleteRecord(billExceptionEntity, exception)]
      : [];
  });
  return [editRecord(billEntity, bill, { endDate: today }), ...cancellations];
}

export function deleteBill(bill: RecordRef, replacements: readonly MoneyTransaction[]): Operation[] {
  return [
    deleteRecord(billEntity, bill),
    ...replacements.map((replacement) => deleteRecord(transactionEntity, replacement)),
  ];
}

export function skipOccurrence(
  context: CommandContext,
  { id, spaceId, billId, date }: BillOccurrence,
): Operation[] {
  return [createRecord(context, billExceptionEntity, { date }, { id, parent: { spaceId, id: billId } })];
}

/** Replaces one occurrence with an ordinary transaction. */
export function changeOccurrence(
  context: CommandContext,
  occurrence: BillOccurrence,
  changes: Partial<FieldsOf<typeof transactionEntity>>,
): Operation[] {
  if (Object.keys(changes).length === 0) return [];
  const { id, spaceId, parentId, kind, amount, categoryId, date, note, billId } = occurrence;
  const replacement = createRecord(
    context,
    transactionEntity,
    { kind, amount, categoryId, date, note, billId },
    { id, parent: { spaceId, id: parentId ?? '' } },
  );
  return [
    ...skipOccurrence(context, occurrence),
    replacement,
    editRecord(transactionEntity, replacement, changes),
  ];
}
