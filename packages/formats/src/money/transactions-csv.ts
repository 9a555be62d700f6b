import {
  categoryEntity,
  convertToDecimal,
  getFractionDigits,
  selectTransactions,
  type Budget,
  type TransactionKind,
} from '@all-one/domain/money';
import { compareStrings, readRows, selectAll } from '@all-one/sync';
import { buildExportFile, type ExportFile } from '../export-file.ts';
import { createDateReader } from '../import/date-reader.ts';
import type { TransferEnvironment } from '../import/import-plan.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { escapeFormula, getCell, iterateCells, unescapeFormula, writeCsv, type CsvRow } from '../text/csv.ts';
import { findNamedTable, type NamedTable } from '../text/named-columns.ts';
import { getSignedValue } from '../text/numbers.ts';
import { mapInSlices, readRowsInSlices } from '../time-slices.ts';
import { getSignedAmount, readBillOccurrences } from './ledger.ts';
import { planTransactions } from './plan-transactions.ts';
import { chooseBudget, readMoney } from './statement.ts';

// The app's own CSV. Unlike a bank's, it states each kind, and its notes are read back unchanged.

const HEADER = ['Date', 'Amount', 'Currency', 'Kind', 'Category', 'Note'];
const COLUMN_PATTERNS = {
  date: /^date$/,
  amount: /^amount$/,
  currency: /^currency$/,
  kind: /^kind$/,
  category: /^category$/,
  note: /^note$/,
};
type ColumnName = keyof typeof COLUMN_PATTERNS;

const KINDS: readonly TransactionKind[] = ['spending', 'refund', 'income', 'transfer'];

/** Includes the bills that have fallen due, as the budget's totals do. */
export async function exportTransactions(
  { store, now }: TransferEnvironment,
  budget: Budget,
): Promise<ExportFile> {
  const categories = await readRows(store, selectAll(categoryEntity, budget.spaceId));
  const namesById = new Map(categories.map(({ id, name }) => [id, name]));
  const entries = [
    ...(await readRowsInSlices(store, selectTransactions(budget, {}))),
    ...(await readBillOccurrences(store, budget, { from: '1900-01-01', to: now.date })),
  ].sort((left, right) => compareStrings(left.date, right.date));

  const rows = await mapInSlices(entries, (entry) => [
    entry.date,
    convertToDecimal(getSignedAmount(entry)),
    entry.amount.currency,
    entry.kind,
    escapeFormula(namesById.get(entry.categoryId ?? '') ?? ''),
    escapeFormula(entry.note),
  ]);
  return buildExportFile(`${budget.name} transactions`, now.date, 'csv', await writeCsv([HEADER, ...rows]));
}

function findKind(row: CsvRow, { columns }: NamedTable<ColumnName>): TransactionKind | undefined {
  return KINDS.find((kind) => kind === getCell(row, columns.kind).toLowerCase());
}

async function planTransactionsCsv(plan: PlanBuilder, table: NamedTable<ColumnName>): Promise<void> {
  const { rows, columns } = table;
  const budget = await chooseBudget(plan);
  const readDate = await createDateReader(plan, iterateCells(rows, columns.date));
  const entries = await plan.readRows(rows, (row) => {
    const amount = readMoney(getCell(row, columns.amount));
    const currency = getCell(row, columns.currency).toUpperCase() || budget.currency;
    // Three digits after the only mark are decimals exactly when the currency has three.
    const isCommaDecimal = amount.digits.includes(',') === (getFractionDigits(currency) === 3);
    return {
      location: `Row ${row.number}`,
      date: readDate(getCell(row, columns.date)).date,
      value: getSignedValue(amount, isCommaDecimal ? ',' : '.'),
      currency,
      kind: findKind(row, table),
      categoryName: unescapeFormula(getCell(row, columns.category)),
      note: unescapeFormula(row.cells[columns.note!] ?? ''),
    };
  });
  await planTransactions(plan, budget, entries);
}

export function recognizeTransactionsCsv(rows: readonly CsvRow[]): ImportSource | null {
  const table = findNamedTable(rows, COLUMN_PATTERNS, Object.keys(COLUMN_PATTERNS) as ColumnName[]);
  if (!table?.rows.some((row) => findKind(row, table))) return null;
  return {
    formatName: 'All One transactions',
    module: 'money',
    fillPlan: (plan) => planTransactionsCsv(plan, table),
  };
}
