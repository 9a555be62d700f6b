import { createRecord, editRecord, type CommandContext, type Operation } from '@all-one/sync';
import { addDays } from '../common/index.ts';
import {
  continueRuleFrom,
  endRuleBefore,
  findNextOccurrence,
  listOccurrenceDates,
  moveRule,
  parseRule,
  type RepeatFrequency,
} from '../recurrence/index.ts';
import { setBillTerms, type BillFormValues } from './bill-commands.ts';
import { buildOccurrenceId, type StoredBill } from './bill-occurrences.ts';
import { billEntity, billExceptionEntity, billTermsEntity, type BillTerms } from './entities.ts';

type BillSchedule = Pick<BillTerms, 'startDate' | 'rule'>;

/** Half a period: an occurrence that moves no further than this is still the same payment. */
const MAX_SHIFT_DAYS: Readonly<Record<RepeatFrequency, number>> = {
  daily: 0,
  weekly: 3,
  monthly: 15,
  yearly: 182,
};

/** The first date that a change made on `today` applies to. */
function getEffectiveDate({ bill, latestTerms }: StoredBill, today: string): string {
  // A collaborator in a zone ahead of this one may already have written tomorrow's terms.
  return [today, latestTerms.effectiveDate, bill.endDate ? addDays(bill.endDate, 1) : today].sort().at(-1)!;
}

/** The bill as it continues: its next date, and a rule whose count is the payments that remain. */
export function convertToBillValues(stored: StoredBill, today: string): BillFormValues {
  const { kind, amount, categoryId, startDate, rule } = stored.latestTerms;
  const nextDate = findNextOccurrence(rule, startDate, addDays(getEffectiveDate(stored, today), -1));
  const schedule = nextDate
    ? { startDate: nextDate, rule: continueRuleFrom(rule, startDate, nextDate) }
    : { startDate: today, rule };
  return { name: stored.bill.name, kind, amount, categoryId, ...schedule };
}

/** A new date alone also moves the day that the rule names. */
function changeSchedule(
  current: BillSchedule,
  { startDate = current.startDate, rule }: Partial<BillSchedule>,
): BillSchedule {
  const move = { fromDate: current.startDate, toDate: startDate };
  return { startDate, rule: rule ?? moveRule(current.rule, current.startDate, move) };
}

/** Keeps a skipped or changed payment from counting again on its new date. */
function moveExceptions(
  context: CommandContext,
  { bill, exceptions }: StoredBill,
  current: BillSchedule,
  next: BillSchedule,
): Operation[] {
  const maxShiftDays = MAX_SHIFT_DAYS[parseRule(next.rule)?.frequency ?? 'daily'];
  return exceptions
    .filter(({ date }) => date >= current.startDate)
    .flatMap((exception) => {
      const range = {
        from: addDays(exception.date, -maxShiftDays),
        to: addDays(exception.date, maxShiftDays),
      };
      const currentDates = listOccurrenceDates(current.rule, current.startDate, range);
      const nextDates = listOccurrenceDates(next.rule, next.startDate, range);
      const hasMoved = currentDates.includes(exception.date) && !nextDates.includes(exception.date);
      const date = nextDates.find((nextDate) => !currentDates.includes(nextDate));
      if (!hasMoved || !date) return [];
      return createRecord(
        context,
        billExceptionEntity,
        { date },
        { parent: bill, id: buildOccurrenceId(bill.id, date) },
      );
    });
}

/** The end moves from the bill into its old rule, so that the pause has no payments. */
function clearEndDate({ bill, latestTerms }: StoredBill): Operation[] {
  if (bill.endDate === null) return [];
  const { rule, startDate } = latestTerms;
  const hasLaterDates = findNextOccurrence(rule, startDate, bill.endDate) !== null;
  return [
    editRecord(billEntity, bill, { endDate: null }),
    editRecord(billTermsEntity, latestTerms, {
      rule: hasLaterDates ? endRuleBefore(rule, addDays(bill.endDate, 1)) : rule,
    }),
  ];
}

/** Applies `changes` from `today` on, and resumes an ended bill. Earlier occurrences keep their terms. */
export function changeBill(
  context: CommandContext,
  stored: StoredBill,
  { name, ...changes }: Partial<BillFormValues>,
  today: string,
): Operation[] {
  const { bill, latestTerms } = stored;
  const renaming = editRecord(billEntity, bill, { name });
  if (bill.endDate === null && Object.keys(changes).length === 0) return [renaming];

  const current = convertToBillValues(stored, today);
  const next = changes.startDate || changes.rule ? changeSchedule(current, changes) : null;
  const { kind, amount, categoryId, startDate, rule } = { ...latestTerms, ...changes, ...next };
  const effectiveDate = getEffectiveDate(stored, today);
  return [
    renaming,
    ...clearEndDate(stored),
    ...setBillTerms(context, bill, { kind, amount, categoryId, startDate, rule, effectiveDate }),
    ...(next ? moveExceptions(context, stored, current, next) : []),
  ];
}
