import { findMaxBy, getFraction } from '../statistics.ts';
import { getSignedValue } from '../text/numbers.ts';
import type { ColumnProfile } from './bank-table.ts';
import { HEADINGS } from './heading-terms.ts';
import { countReconciledRows } from './running-balance.ts';
import { parseMoney } from './value-terms.ts';

/** Column indexes. A file has `amount`, or else `moneyOut` and `moneyIn`. */
export type AmountColumns = Partial<Record<'amount' | 'moneyOut' | 'moneyIn' | 'balance' | 'fee', number>>;

type NumberRole = keyof AmountColumns | 'ignored' | 'unknown';

interface NumberColumn extends ColumnProfile {
  readonly role: NumberRole;
  /** One for each sampled row. NaN where the cell holds no number. */
  readonly numbers: readonly number[];
}

export function findRoleByHeading(heading: string): NumberRole {
  if (HEADINGS.balance.test(heading)) return 'balance';
  if (HEADINGS.fee.test(heading) && !/after|in[ck]l/.test(heading)) return 'fee';
  if (HEADINGS.secondary.test(heading)) return 'ignored';
  const isOut = HEADINGS.moneyOut.test(heading);
  // "in" is a direction in "Amount in", but not in "Amount in EUR".
  const isIn = HEADINGS.moneyIn.test(heading) || /^in\b| in$/.test(heading);
  if (isOut !== isIn && !/\b(?:id|no|number|card|account)\b/.test(heading))
    return isOut ? 'moneyOut' : 'moneyIn';
  if ((isOut && isIn) || HEADINGS.amount.test(heading)) return 'amount';
  return HEADINGS.identifier.test(heading) ? 'ignored' : 'unknown';
}

/** Account numbers, references and row counters are plain digits that are long, constant or consecutive. */
function holdsIdentifiers({ values }: ColumnProfile): boolean {
  if (values.length === 0 || !values.every((value) => /^['="]*\d+"?$/.test(value))) return false;
  const steps = values.slice(1).map((value, index) => Math.abs(Number(value) - Number(values[index])));
  return (
    values.some((value) => /^0\d|\d{9}/.test(value)) || (steps.length > 1 && steps.every((step) => step <= 1))
  );
}

function profileNumbers(column: ColumnProfile): NumberColumn {
  const role = findRoleByHeading(column.heading);
  const numbers = column.cells.map(parseMoney).map((number) => (number ? getSignedValue(number, '.') : NaN));
  return { ...column, numbers, role: role === 'unknown' && holdsIdentifiers(column) ? 'ignored' : role };
}

function findBalance(
  amounts: readonly number[],
  candidates: readonly NumberColumn[],
): NumberColumn | undefined {
  const minCount = Math.max(1, (amounts.length - 1) / 2);
  return candidates.find(
    ({ numbers }) => numbers !== amounts && countReconciledRows(amounts, numbers) >= minCount,
  );
}

function hasDecimals({ values }: ColumnProfile): boolean {
  return values.some((value) => /[.,]/.test(value));
}

function scoreAsAmount(column: NumberColumn, balances: readonly NumberColumn[]): number {
  const { heading, numbers } = column;
  return (
    4 * getFraction(numbers, Boolean) +
    3 * Number(findBalance(numbers, balances) !== undefined) +
    Number(numbers.some((number) => number < 0)) +
    Number(hasDecimals(column)) / 2 +
    Number(HEADINGS.billedAmount.test(heading))
  );
}

/** Whether nearly every row has an amount in exactly one of the two columns, and none has both. */
function areComplementary(left: NumberColumn, right: NumberColumn): boolean {
  const counts = left.numbers.map(
    (number, index) => Number(Boolean(number)) + Number(Boolean(right.numbers[index])),
  );
  return !counts.includes(2) && getFraction(counts, Boolean) > 0.6;
}

/** Returns the columns of money out and of money in. Without headings, that order is only the usual one. */
function findColumnPair(columns: readonly NumberColumn[]): readonly [NumberColumn, NumberColumn] | undefined {
  const findFullest = (role: NumberRole): NumberColumn | undefined =>
    findMaxBy(
      columns.filter((column) => column.role === role),
      ({ values }) => values.length,
    );
  // Cheque numbers also occur only beside debits, so columns with decimals are tried first.
  const unknown = columns
    .filter(({ role }) => role === 'unknown')
    .sort((left, right) => Number(hasDecimals(right)) - Number(hasDecimals(left)));
  const findPartner = (column: NumberColumn | undefined): NumberColumn | undefined =>
    column && unknown.find((other) => other.values.length > 0 && areComplementary(column, other));

  const [namedOut, namedIn] = [findFullest('moneyOut'), findFullest('moneyIn')];
  const amountCount = findFullest('amount')?.values.length ?? 0;
  if (namedOut && namedIn && namedOut.values.length + namedIn.values.length >= Math.max(1, amountCount))
    return [namedOut, namedIn];
  if (amountCount > 0) return undefined;
  const moneyOut =
    namedOut ??
    findPartner(namedIn) ??
    unknown.find((column) => column.values.length > 0 && findPartner(column));
  const moneyIn = namedIn ?? findPartner(moneyOut);
  return moneyOut && moneyIn && [moneyOut, moneyIn];
}

export function inferAmountColumns(allColumns: readonly ColumnProfile[]): AmountColumns {
  const columns = allColumns
    .filter(({ valueType }) => valueType === 'number' || valueType === 'empty')
    .map(profileNumbers);
  const listFilled = (...roles: NumberRole[]): NumberColumn[] =>
    roles.flatMap((role) =>
      columns.filter((column) => column.role === role && column.valueType === 'number'),
    );
  const balances = listFilled('balance', 'unknown');
  const findBalanceIndex = (amounts: readonly number[]): number | undefined =>
    (findBalance(amounts, balances) ?? listFilled('balance')[0])?.index;

  const pair = findColumnPair(columns);
  if (pair) {
    const amounts = pair[0].numbers.map((number, index) => number || pair[1].numbers[index]!);
    return { moneyOut: pair[0].index, moneyIn: pair[1].index, balance: findBalanceIndex(amounts) };
  }

  const candidates = [listFilled('amount'), listFilled('moneyOut', 'moneyIn'), listFilled('unknown')];
  const amount = findMaxBy(candidates.find((group) => group.length > 0) ?? [], (column) =>
    scoreAsAmount(column, balances),
  );
  if (!amount) return {};
  const role = amount.role === 'unknown' ? 'amount' : amount.role;
  return {
    [role]: amount.index,
    balance: findBalanceIndex(amount.numbers),
    fee: listFilled('fee')[0]?.index,
  };
}
