import type { PlanBuilder } from '../import/plan-builder.ts';
import { findMaxBy, getFraction } from '../statistics.ts';
import { inferAmountColumns, type AmountColumns } from './amount-columns.ts';
import type { ColumnProfile } from './bank-table.ts';
import { HEADINGS } from './heading-terms.ts';
import { findDirection, isCurrencyName, parseCurrency } from './value-terms.ts';

/** The columns that the user can correct. */
const COLUMN_LABELS = {
  date: 'Date',
  amount: 'Amount',
  moneyOut: 'Money out',
  moneyIn: 'Money in',
  direction: 'In or out',
  note: 'Note',
  detail: 'Added to the note',
  category: 'Category',
  currency: 'Currency of each row',
} as const;

/** Column indexes by role. */
export type BankColumns = AmountColumns & Partial<Record<keyof typeof COLUMN_LABELS | 'status', number>>;

const NO_COLUMN = 'none';

function countDistinctValues({ values }: ColumnProfile): number {
  return new Set(values).size;
}

/** The day of the payment is preferred to the day on which it was settled. */
function scoreAsDate({ heading, values, cells }: ColumnProfile): number {
  const isMostlyFilled = values.length * 2 > cells.length;
  return (
    4 * Number(isMostlyFilled) +
    2 * Number(HEADINGS.date.test(heading)) -
    Number(HEADINGS.settlementDate.test(heading))
  );
}

function scoreAsDirection({ heading, values, cells }: ColumnProfile): number {
  const knownFraction = getFraction(values, findDirection);
  const isLetterPair = new Set(values).size === 2 && cells.every((cell) => cell.length === 1);
  // Unknown words are explained by the running balance, or else by the user.
  if (isLetterPair || HEADINGS.direction.test(heading))
    return knownFraction || (values.length > 0 && new Set(values).size <= 4 ? 0.01 : 0);
  // A lone "C" in every row more probably means "cleared", and a lone dash "nothing".
  const isOneSymbol = new Set(values).size === 1 && values[0]!.length === 1;
  const isFiller = isOneSymbol && (values.length === cells.length || values[0] === '-');
  return knownFraction >= 0.8 && !isFiller && !HEADINGS.category.test(heading) ? knownFraction : 0;
}

function findCurrencyColumn(columns: readonly ColumnProfile[], amountIndex = 0): ColumnProfile | undefined {
  const primaryColumns = columns.filter(({ heading }) => !HEADINGS.secondary.test(heading));
  const codeColumns = primaryColumns.filter(({ cells }) => getFraction(cells, parseCurrency) > 0.6);
  const nameColumns = primaryColumns.filter(
    ({ heading, cells }) => HEADINGS.currency.test(heading) && getFraction(cells, isCurrencyName) > 0.6,
  );
  const candidates = codeColumns.length > 0 ? codeColumns : nameColumns;
  // The nearest, and of two neighbours the one after the amount.
  return findMaxBy(candidates, ({ index }) => -Math.abs(index - amountIndex - 0.25));
}

/** The other party first, then what the payment was for. Unknown headings are ranked by how much their text says. */
function listNoteColumns(textColumns: readonly ColumnProfile[]): ColumnProfile[] {
  const measureText = ({ values }: ColumnProfile): number =>
    [...new Set(values)]
      .join(' ')
      .replace(/\S*\d\S*/g, '')
      .trim().length;
  const candidates = textColumns.filter(
    ({ heading }) =>
      !HEADINGS.ownAccount.test(heading) && !/\b(?:iban|id|city|state|zip|country|address)\b/.test(heading),
  );
  const findNamed = (pattern: RegExp): ColumnProfile | undefined =>
    findMaxBy(
      candidates.filter(({ heading }) => pattern.test(heading)),
      measureText,
    );
  const [payee, description, memo] = [HEADINGS.payee, HEADINGS.description, HEADINGS.memo].map(findNamed);
  const ranked = [
    payee ?? description ?? findMaxBy(candidates, measureText),
    description,
    memo && measureText(memo) > 0 ? memo : undefined,
  ];
  return [...new Set(ranked)].filter((column) => column !== undefined);
}

export function inferBankColumns(columns: readonly ColumnProfile[]): BankColumns {
  const amountColumns = inferAmountColumns(columns);
  const textColumns = columns.filter(({ valueType }) => valueType === 'text');
  const direction = findMaxBy(
    columns.filter(
      (column) =>
        column.valueType !== 'number' && column.valueType !== 'date' && scoreAsDirection(column) > 0,
    ),
    scoreAsDirection,
  );
  const currency = findCurrencyColumn(textColumns, amountColumns.amount ?? amountColumns.moneyOut);
  const status = textColumns.find(
    (column) => HEADINGS.status.test(column.heading) && countDistinctValues(column) <= 6,
  );
  // The shortest heading is the category itself, and not "Category Group".
  const category = findMaxBy(
    textColumns.filter(({ heading }) => HEADINGS.category.test(heading)),
    ({ heading }) => -heading.length,
  );
  const [note, detail] = listNoteColumns(
    textColumns.filter((column) => ![direction, currency, category].includes(column)),
  );
  return {
    ...amountColumns,
    date: findMaxBy(
      columns.filter(({ valueType }) => valueType === 'date'),
      scoreAsDate,
    )?.index,
    direction: amountColumns.amount === undefined ? undefined : direction?.index,
    currency: currency?.index,
    status: status === note ? undefined : status?.index,
    category: category?.index,
    note: (note ?? direction)?.index,
    detail: detail?.index,
  };
}

function describeColumn({ index, title, values }: ColumnProfile): string {
  const name = title || `Column ${index + 1}`;
  return values[0] ? `${name} (${values[0].replace(/\s+/g, ' ').slice(0, 24)})` : name;
}

/** Applies the user's corrections to `inferred`. */
export function offerColumns(
  plan: PlanBuilder,
  profiles: readonly ColumnProfile[],
  inferred: BankColumns,
): BankColumns {
  const isChosen = (role: string): boolean => (plan.answers[`column.${role}`] ?? NO_COLUMN) !== NO_COLUMN;
  const columns: BankColumns = {
    ...inferred,
    ...(isChosen('amount') && { moneyOut: undefined, moneyIn: undefined }),
    ...((isChosen('moneyOut') || isChosen('moneyIn')) && { amount: undefined }),
  };
  const choices = [
    { value: NO_COLUMN, label: 'None' },
    ...profiles.map((profile) => ({ value: String(profile.index), label: describeColumn(profile) })),
  ];
  for (const role of Object.keys(COLUMN_LABELS) as (keyof typeof COLUMN_LABELS)[]) {
    const option = { name: `column.${role}`, label: COLUMN_LABELS[role], choices, isColumn: true };
    const value = plan.offerOption({ ...option, value: String(columns[role] ?? NO_COLUMN) });
    columns[role] = value === NO_COLUMN ? undefined : Number(value);
  }
  return columns;
}
