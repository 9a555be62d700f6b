import {
  createRecord,
  deleteRecord,
  editRecord,
  upsertRecord,
  type CommandContext,
  type FieldsOf,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { createNameType } from '../common/index.ts';
import type { BillOccurrence } from './bill-occurrences.ts';
import {
  billEntity,
  billExceptionEntity,
  billScheduleType,
  billTermsEntity,
  transactionEntity,
  type Bill,
  type BillTerms,
} from './entities.ts';

export const billFormType = billScheduleType.merge({ name: createNameType('Enter a name') });
export type BillFormValues = typeof billFormType.infer;

function setTerms(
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
  return [bill, ...setTerms(context, bill, { ...schedule, effectiveDate })];
}

/** Applies `changes` from `today` on. Earlier occurrences keep the terms that they had. */
export function changeBill(
  context: CommandContext,
  bill: Bill,
  latestTerms: BillTerms,
  { name, ...scheduleChanges }: Partial<BillFormValues>,
  today: string,
): Operation[] {
  const renaming = editRecord(billEntity, bill, { name });
  if (Object.keys(scheduleChanges).length === 0) return [renaming];
  const { kind, amount, categoryId, startDate, rule } = latestTerms;
  // A collaborator in a zone ahead of this one may already have written tomorrow's terms.
  const effectiveDate = latestTerms.effectiveDate > today ? latestTerms.effectiveDate : today;
  return [
    renaming,
    ...setTerms(context, bill, {
      kind,
      amount,
      categoryId,
      startDate,
      rule,
      ...scheduleChanges,
      effectiveDate,
    }),
  ];
}

/** Keeps the occurrences up to and including `today`. */
export function endBill(bill: RecordRef, today: string): Operation[] {
  return [editRecord(billEntity, bill, { endDate: today })];
}

export function deleteBill(bill: RecordRef): Operation[] {
  return [deleteRecord(billEntity, bill)];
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
