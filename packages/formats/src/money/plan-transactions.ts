import { addDays, normalizeText } from '@all-one/domain/common';
import {
  getFractionDigits,
  isCategorized,
  selectTransactions,
  transactionEntity,
  type Amount,
  type Budget,
  type MoneyTransaction,
  type TransactionKind,
} from '@all-one/domain/money';
import { createRecord } from '@all-one/sync';
import { readRowsInSlices } from '../time-slices.ts';
import { ImportError, quoteValue } from '../import-error.ts';
import { createIdDeriver } from '../import/derived-ids.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { createCategoryResolver } from './category-resolver.ts';
import { getSignedAmount, readBillOccurrences } from './ledger.ts';
import { matchTransactions, MAX_MATCH_DAYS } from './match-transactions.ts';
import type { StatementEntry } from './statement.ts';
import { REFUND_TERMS } from './value-terms.ts';

type Payment = Pick<StatementEntry, 'location' | 'categoryName'> &
  Pick<MoneyTransaction, 'id' | 'kind' | 'amount' | 'date' | 'note'>;

/** In minor units. It admits floating-point error, and no further decimal digit. */
const ROUNDING_TOLERANCE = 0.005;

function convertToAmount({ value, currency }: StatementEntry): Amount {
  const exactMinorUnits = Math.abs(value) * 10 ** getFractionDigits(currency);
  const minorUnits = Math.round(exactMinorUnits);
  if (Math.abs(exactMinorUnits - minorUnits) > ROUNDING_TOLERANCE) {
    throw new ImportError(
      `${Math.abs(value)} has more decimal places than ${currency} has. Check the currency.`,
    );
  }
  return { minorUnits, currency };
}

function inferKind(value: number, normalizedNote: string): TransactionKind {
  if (value < 0) return 'spending';
  return REFUND_TERMS.test(normalizedNote) ? 'refund' : 'income';
}

function getLocation({ location }: Pick<StatementEntry, 'location'>): string {
  return location;
}

function convertToPayments(plan: PlanBuilder, entries: readonly StatementEntry[]): Promise<Payment[]> {
  const deriveId = createIdDeriver();
  return plan.readItems(entries, getLocation, (entry) => {
    const { location, date, value, note, isPending } = entry;
    if (value === 0) return undefined;
    const normalizedNote = normalizeText(note);
    const content = [value.toFixed(4), normalizedNote];
    // A pending row's date and wording can change. With the suffix it is later matched as a typed one is.
    const id = isPending ? `${deriveId(date, ...content, 'pending')}-pending` : deriveId(date, ...content);
    const kind = entry.kind ?? inferKind(value, normalizedNote);
    // A bank's "Salary" is not a spending category. Only our own export states `kind`.
    const categoryName = isCategorized(kind) || entry.kind ? entry.categoryName : undefined;
    return { location, id, date, note, categoryName, kind, amount: convertToAmount(entry) };
  });
}

export async function planTransactions(
  plan: PlanBuilder,
  budget: Budget,
  entries: readonly StatementEntry[],
): Promise<void> {
  const { store, context } = plan.environment;
  const payments = await convertToPayments(plan, entries);
  if (payments.length === 0) return;

  const dates = [...new Set(payments.map(({ date }) => date))].sort();
  const range = { from: addDays(dates[0]!, -MAX_MATCH_DAYS), to: addDays(dates.at(-1)!, MAX_MATCH_DAYS) };
  const history = await readRowsInSlices(store, selectTransactions(budget, {}));
  const storedIds = new Set(history.map(({ id }) => id));
  const fileIds = new Set(payments.map(({ id }) => id));
  const matches = await matchTransactions(
    payments.filter(({ id }) => !storedIds.has(id)),
    [
      ...history.filter(({ id, date }) => !fileIds.has(id) && date >= range.from && date <= range.to),
      ...(await readBillOccurrences(store, budget, range)),
    ],
  );
  const resolveCategory = await createCategoryResolver(plan, budget, history);

  await plan.readItems(payments, getLocation, (payment) => {
    const { id, kind, amount, date, note } = payment;
    const summary = { title: note || 'No note', date, amount: getSignedAmount(payment) };
    if (storedIds.has(id)) return void plan.existing.push(summary);

    const match = matches.get(payment);
    if (match) {
      const answerName = `match.${id}`;
      const isAdded = plan.answers[answerName] === 'add';
      const detail = `Matches ${match.billId ? 'the bill ' : ''}${match.note ? quoteValue(match.note) : 'one that you added'}`;
      plan.matches.push({ summary: { ...summary, detail }, answerName, isAdded });
      if (!isAdded) return;
    }

    const category = isCategorized(kind) || payment.categoryName ? resolveCategory(payment) : undefined;
    const fields = { kind, amount, date, note, categoryId: category?.id };
    plan.addItem({ ...summary, detail: category?.name }, [
      createRecord(context, transactionEntity, fields, { parent: budget, id }),
    ]);
  });
}
