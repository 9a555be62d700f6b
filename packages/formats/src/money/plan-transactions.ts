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
import { createRecord, type DataStore } from '@all-one/sync';
import { ImportError, quoteValue } from '../import-error.ts';
import { createIdDeriver } from '../import/derived-ids.ts';
import type { ItemSummary } from '../import/import-plan.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { filterInSlices, indexInSlices, readRowsInSlices } from '../time-slices.ts';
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

function summarizePayment(payment: Payment, detail?: string): ItemSummary {
  return { title: payment.note || 'No note', date: payment.date, amount: getSignedAmount(payment), detail };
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

/** The transactions and bills around the dates of `payments`, but not those that an import of them stored. */
async function listMatchCandidates(
  store: DataStore,
  budget: Budget,
  history: readonly MoneyTransaction[],
  payments: readonly Payment[],
): Promise<MoneyTransaction[]> {
  const dates = [...new Set(payments.map(({ date }) => date))].sort();
  const range = { from: addDays(dates[0]!, -MAX_MATCH_DAYS), to: addDays(dates.at(-1)!, MAX_MATCH_DAYS) };
  const paymentsById = await indexInSlices(payments, ({ id }) => id);
  const transactions = await filterInSlices(
    history,
    ({ id, date }) => date >= range.from && date <= range.to && !paymentsById.has(id),
  );
  return transactions.concat(await readBillOccurrences(store, budget, range));
}

export async function planTransactions(
  plan: PlanBuilder,
  budget: Budget,
  entries: readonly StatementEntry[],
): Promise<void> {
  const { store, context } = plan.environment;
  const payments = await convertToPayments(plan, entries);
  if (payments.length === 0) return;

  const history = await readRowsInSlices(store, selectTransactions(budget, {}));
  const storedById = await indexInSlices(history, ({ id }) => id);
  const matches = await matchTransactions(
    await filterInSlices(payments, ({ id }) => !storedById.has(id)),
    await listMatchCandidates(store, budget, history, payments),
  );
  const resolveCategory = await createCategoryResolver(plan, budget, history);

  await plan.readItems(payments, getLocation, (payment) => {
    const { id, kind, amount, date, note } = payment;
    if (storedById.has(id)) return plan.addExisting(summarizePayment(payment));

    const match = matches.get(payment);
    if (match) {
      const answerName = `match.${id}`;
      const isAdded = plan.answers[answerName] === 'add';
      const detail = `Matches ${match.billId ? 'the bill ' : ''}${match.note ? quoteValue(match.note) : 'one that you added'}`;
      plan.matches.push({ summary: summarizePayment(payment, detail), answerName, isAdded });
      if (!isAdded) return;
    }

    const category = isCategorized(kind) || payment.categoryName ? resolveCategory(payment) : undefined;
    const fields = { kind, amount, date, note, categoryId: category?.id };
    plan.addItem(summarizePayment(payment, category?.name), [
      createRecord(context, transactionEntity, fields, { parent: budget, id }),
    ]);
  });
}
