import { ImportError } from '../import-error.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { getFraction } from '../statistics.ts';
import { getCell, type CsvRow } from '../text/csv.ts';
import { getSignedValue, type DecimalMark } from '../text/numbers.ts';
import { cleanText } from '../text/words.ts';
import { mapInSlices } from '../time-slices.ts';
import { findRoleByHeading } from './amount-columns.ts';
import { inferBankColumns, offerColumns, type BankColumns } from './bank-columns.ts';
import { readStatedCurrencies } from './bank-currencies.ts';
import { readPaymentRows, type PaymentRow } from './bank-rows.ts';
import { findBankTable, type BankTable } from './bank-table.ts';
import { resolveSingleColumn, resolveUnnamedPair, type DirectionEvidence } from './directions.ts';
import { HEADINGS } from './heading-terms.ts';
import { planTransactions } from './plan-transactions.ts';
import { applyRememberedLayout } from './remembered-layout.ts';
import { countReconciledRows, listBalanceDirections } from './running-balance.ts';
import { chooseBudget, chooseCurrency, chooseDecimalMark } from './statement.ts';
import { findDirection, parseMoney } from './value-terms.ts';

/** Banks write either column with or without a minus. The rarer sign within a column marks a reversal. */
function applyColumnDirections(
  payments: readonly PaymentRow[],
  values: readonly number[],
  columns: BankColumns,
): number[] {
  const getUsualSign = (columnIndex: number | undefined): number => {
    const columnValues = values.filter((_, index) => payments[index]!.amountIndex === columnIndex);
    return getFraction(columnValues, (value) => value < 0) > 0.5 ? -1 : 1;
  };
  const [outFactor, inFactor] = [-getUsualSign(columns.moneyOut), getUsualSign(columns.moneyIn)];
  return values.map(
    (value, index) => value * (payments[index]!.amountIndex === columns.moneyOut ? outFactor : inFactor),
  );
}

async function collectEvidence(
  table: BankTable,
  payments: readonly PaymentRow[],
  columns: BankColumns,
  mark: DecimalMark,
): Promise<DirectionEvidence[]> {
  const readColumn = (rows: readonly (CsvRow | undefined)[], index: number | undefined): Promise<number[]> =>
    mapInSlices(rows, (row) => {
      const number = row && parseMoney(getCell(row, index));
      if (!number) return NaN;
      return getSignedValue(number, mark) * (number.affixes.map(findDirection).find(Boolean) ?? 1);
    });
  // The rows on either side of the payments may hold the opening balance.
  const rowBefore = table.rows.find(({ number }) => number + 1 === payments[0]?.number);
  const rowAfter = table.rows.find(({ number }) => number - 1 === payments.at(-1)?.number);
  const balances = await readColumn([rowBefore, ...payments, rowAfter], columns.balance);
  const fees = await readColumn(payments, columns.fee);
  const written = await mapInSlices(payments, ({ amount }) => getSignedValue(amount, mark));
  const gross = columns.amount === undefined ? applyColumnDirections(payments, written, columns) : written;
  // A fee is charged on top of the amount only if the running balance says so.
  const net = gross.map((value, index) => value - Math.abs(fees[index] || 0));
  const countReconciled = (amounts: readonly number[]): number =>
    countReconciledRows([0, ...amounts], balances);
  const values = fees.some(Boolean) && countReconciled(net) > countReconciled(gross) ? net : gross;

  const [firstDate = '', lastDate = ''] = [payments[0]?.date, payments.at(-1)?.date];
  const balanceDirections = listBalanceDirections(
    [0, ...values],
    balances,
    firstDate > lastDate ? [1, -1] : [-1, 1],
  );
  return mapInSlices(payments, (row, index) => ({
    value: values[index]!,
    note: row.note,
    amountCell: getCell(row, row.amountIndex),
    directionWord: row.amount.affixes.find(findDirection) ?? getCell(row, columns.direction),
    balanceDirection: balanceDirections[index + 1],
  }));
}

function resolveValues(
  plan: PlanBuilder,
  table: BankTable,
  columns: BankColumns,
  rows: readonly DirectionEvidence[],
): number[] {
  const isAccountLayout = table.columns.some(({ heading }) => HEADINGS.accountDetail.test(heading));
  if (columns.amount !== undefined) return resolveSingleColumn(plan, rows, isAccountLayout);
  const isNamed = (['moneyOut', 'moneyIn'] as const).some(
    (role) =>
      plan.answers[`column.${role}`] ??
      findRoleByHeading(table.columns[columns[role] ?? -1]?.heading ?? '') === role,
  );
  return isNamed ? rows.map(({ value }) => value) : resolveUnnamedPair(plan, rows);
}

async function planBankCsv(plan: PlanBuilder, table: BankTable, inferredColumns: BankColumns): Promise<void> {
  await applyRememberedLayout(plan, table);
  const budget = await chooseBudget(plan);
  const columns = offerColumns(plan, table.columns, inferredColumns);
  const payments = await readPaymentRows(plan, table, columns);

  const { fileCurrency, rowCurrencies } = await readStatedCurrencies(plan, table, columns, payments);
  const currency = rowCurrencies.includes(null)
    ? chooseCurrency(plan, fileCurrency ?? budget.currency)
    : (rowCurrencies[0] ?? budget.currency);

  const balances =
    table.columns[columns.balance ?? -1]?.values.flatMap((cell) => parseMoney(cell) ?? []) ?? [];
  const isStated = Boolean(fileCurrency ?? rowCurrencies[0]);
  const mark = chooseDecimalMark(plan, [...payments.map(({ amount }) => amount), ...balances], {
    currency,
    isStated,
  });
  const values = resolveValues(plan, table, columns, await collectEvidence(table, payments, columns, mark));

  const entries = await plan.readRows(payments, (row, index) => {
    const value = values[index]!;
    if (Number.isNaN(value)) throw new ImportError("It doesn't say whether the money went out or came in.");
    const { date, note, isPending } = row;
    const categoryName = cleanText(getCell(row, columns.category));
    return {
      location: `Row ${row.number}`,
      date,
      value,
      note,
      isPending,
      categoryName,
      currency: rowCurrencies[index] ?? currency,
    };
  });
  await planTransactions(plan, budget, entries);
}

/** Accepts any table that has a column of dates and a column of numbers. */
export function recognizeBankCsv(rows: readonly CsvRow[]): ImportSource | null {
  const table = findBankTable(rows);
  const columns = inferBankColumns(table.columns);
  if (columns.date === undefined || !table.columns.some(({ valueType }) => valueType === 'number'))
    return null;
  return {
    formatName: 'Bank statement (CSV)',
    module: 'money',
    fillPlan: (plan) => planBankCsv(plan, table, columns),
  };
}
