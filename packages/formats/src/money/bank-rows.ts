import { ImportError, quoteValue } from '../import-error.ts';
import { createDateReader } from '../import/date-reader.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { getCell, type CsvRow } from '../text/csv.ts';
import { parseDate } from '../text/dates.ts';
import type { ParsedNumber } from '../text/numbers.ts';
import { normalizeWords } from '../text/words.ts';
import { mapInSlices } from '../time-slices.ts';
import type { BankColumns } from './bank-columns.ts';
import type { BankTable } from './bank-table.ts';
import { joinNote, readMoney } from './statement.ts';
import {
  FAILED_STATUS,
  isBlankAmount,
  parseMoney,
  PENDING_STATUS,
  SUMMARY_LABEL,
  TOTAL_LABEL,
} from './value-terms.ts';

/** One amount of a row. A row with both a debit and a credit gives two. */
export interface PaymentRow extends CsvRow {
  readonly date: string;
  readonly amountIndex: number;
  readonly amount: ParsedNumber;
  readonly note: string;
  readonly isPending: boolean;
}

/** A cheap test that spares most cells the cost of being normalized. */
const POSSIBLE_SUMMARY =
  /balance|s ?a ?l ?d ?o|solde|kontostand|statek|forward|turnover|käive|total|繰越|остаток/i;

function isSummaryRow(row: CsvRow, { date, category, moneyOut, moneyIn }: BankColumns): boolean {
  const isBalanceLabel = (cell: string, index: number): boolean =>
    index !== category && POSSIBLE_SUMMARY.test(cell) && SUMMARY_LABEL.test(normalizeWords(cell));
  if (row.cells.some(isBalanceLabel)) return true;
  const dateCell = getCell(row, date);
  const isDated = /^\d/.test(dateCell) || parseDate(dateCell) !== null;
  const hasBothAmounts = [moneyOut, moneyIn].every((index) => /[1-9]/.test(getCell(row, index)));
  return (!isDated || hasBothAmounts) && row.cells.some((cell) => TOTAL_LABEL.test(normalizeWords(cell)));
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

/** Some statements date only the first row of each day. Undated rows at either end are pending or a footer. */
function listDateCells(rows: readonly CsvRow[], { date, balance }: BankColumns): Promise<string[]> {
  const lastDatedIndex = rows.findLastIndex((row) => parseDate(getCell(row, date)));
  let dateCell = '';
  return mapInSlices(rows, (row, index) => {
    const followsRow = rows[index - 1]?.number === row.number - 1;
    const isInStatement = index < lastDatedIndex || getCell(row, balance) !== '';
    dateCell = getCell(row, date) || (followsRow && isInStatement ? dateCell : '');
    return dateCell;
  });
}

/** An unquoted delimiter in a description pushes its later words into the amount column. */
function rejoinSplitNote(row: CsvRow, headerWidth: number, { note, amount, moneyOut }: BankColumns): CsvRow {
  const amountIndex = amount ?? moneyOut ?? 0;
  if (note === undefined || note > amountIndex || !getCell(row, headerWidth)) return row;
  const noteCells = row.cells.slice(note, note + 1 + row.cells.length - headerWidth);
  if (
    noteCells.some((cell) => !cell.trim() || parseMoney(cell.trim())) ||
    parseMoney(getCell(row, amountIndex))
  )
    return row;
  return {
    ...row,
    cells: [...row.cells.slice(0, note), noteCells.join(','), ...row.cells.slice(note + noteCells.length)],
  };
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
  const rows = await mapInSlices(table.rows, (row) => rejoinSplitNote(row, table.headerWidth, columns));
  const dateCells = await listDateCells(rows, columns);
  const readDate = await createDateReader(
    plan,
    dateCells,
    table.columns.flatMap(({ valueType, values }) => (valueType === 'date' ? values : [])),
  );

  const payments = await plan.readRows(rows, (row, rowIndex) => {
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
    const { date } = readDate(getCell(row, columns.note) ? dateCells[rowIndex]! : dateCell);
    if (filledIndexes.length === 0) throw new ImportError('It has no amount.');
    if (getCell(row, table.headerWidth) && /^\d{1,3}(?:\.\d\d)?$/.test(getCell(row, filledIndexes[0]! + 1))) {
      throw new ImportError('It has more cells than there are columns. A comma may have split its amount.');
    }

    const note = readNote(rows, rowIndex, columns);
    const isPending = PENDING_STATUS.test(status);
    return filledIndexes
      .map((amountIndex) => ({
        number: row.number,
        cells: row.cells,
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
