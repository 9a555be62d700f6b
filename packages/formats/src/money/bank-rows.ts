import { ImportError, quoteValue } from '../import-error.ts';
import { createDateReader } from '../import/date-reader.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { getCell, type CsvRow } from '../text/csv.ts';
import { parseDate } from '../text/dates.ts';
import type { ParsedNumber } from '../text/numbers.ts';
import { normalizeWords } from '../text/words.ts';
import type { BankColumns } from './bank-columns.ts';
import type { BankTable } from './bank-table.ts';
import { joinNote, readMoney } from './statement.ts';
import { FAILED_STATUS, isBlankAmount, PENDING_STATUS, SUMMARY_LABEL, TOTAL_LABEL } from './value-terms.ts';

/** One amount of a row. A row with both a debit and a credit gives two. */
export interface PaymentRow extends CsvRow {
  readonly date: string;
  readonly amountIndex: number;
  readonly amount: ParsedNumber;
  readonly note: string;
  readonly isPending: boolean;
}

/** A cheap test that spares most cells the cost of being normalized. */
const POSSIBLE_SUMMARY = /balance|s ?a ?l ?d ?o|solde|kontostand|forward/i;

function isSummaryRow(row: CsvRow, { date, category }: BankColumns): boolean {
  const isBalanceLabel = (cell: string, index: number): boolean =>
    index !== category && POSSIBLE_SUMMARY.test(cell) && SUMMARY_LABEL.test(normalizeWords(cell));
  if (row.cells.some(isBalanceLabel)) return true;
  const dateCell = getCell(row, date);
  const isDated = /^\d/.test(dateCell) || parseDate(dateCell) !== null;
  return !isDated && row.cells.some((cell) => TOTAL_LABEL.test(normalizeWords(cell)));
}

/** Some banks continue a description in the rows below, which hold nothing else. */
function readNote(rows: readonly CsvRow[], rowIndex: number, { note, detail }: BankColumns): string {
  const isContinuation = (row: CsvRow | undefined): boolean =>
    row !== undefined && row.cells.every((cell, index) => index === note || index === detail || !cell.trim());
  const details = [getCell(rows[rowIndex]!, detail)];
  for (let index = rowIndex + 1; note !== 0 && isContinuation(rows[index]); index += 1)
    details.push(...rows[index]!.cells);
  return joinNote(getCell(rows[rowIndex]!, note), details.join(' '));
}

/** Leaves out balances, totals and zero amounts, and reports every other row that is not a payment. */
export async function readPaymentRows(
  plan: PlanBuilder,
  table: BankTable,
  columns: BankColumns,
): Promise<PaymentRow[]> {
  const amountIndexes = (
    columns.amount === undefined ? [columns.moneyOut, columns.moneyIn] : [columns.amount]
  ).filter((index) => index !== undefined);
  const readDate = await createDateReader(
    plan,
    table.rows.map((row) => getCell(row, columns.date)),
    table.columns.flatMap(({ valueType, values }) => (valueType === 'date' ? values : [])),
  );

  const payments = await plan.readRows(table.rows, (row, rowIndex) => {
    const dateCell = getCell(row, columns.date);
    const filledIndexes = amountIndexes.filter((index) => !isBlankAmount(getCell(row, index)));
    if ((filledIndexes.length === 0 && !parseDate(dateCell)) || isSummaryRow(row, columns)) return undefined;

    const statusCell = getCell(row, columns.status);
    const status = statusCell && normalizeWords(statusCell);
    if (FAILED_STATUS.test(status))
      throw new ImportError(`It is marked ${quoteValue(statusCell)}, so no money moved.`);
    if (!/\d/.test(dateCell) && PENDING_STATUS.test(`${normalizeWords(dateCell)} ${status}`)) {
      throw new ImportError('It is still pending and has no date yet.');
    }
    const { date } = readDate(dateCell);
    if (filledIndexes.length === 0) throw new ImportError('It has no amount.');
    if (getCell(row, table.headerWidth) && /^\d{1,3}(?:\.\d\d)?$/.test(getCell(row, filledIndexes[0]! + 1))) {
      throw new ImportError('It has more cells than there are columns. A comma may have split its amount.');
    }

    const note = readNote(table.rows, rowIndex, columns);
    const isPending = PENDING_STATUS.test(status);
    return filledIndexes
      .map((amountIndex) => ({
        ...row,
        date,
        note,
        isPending,
        amountIndex,
        amount: readMoney(getCell(row, amountIndex)),
      }))
      .filter(({ amount }) => /[1-9]/.test(amount.digits));
  });
  return payments.flat();
}
