import { CURRENCIES } from '@all-one/domain/money';
import { quoteValue } from '../import-error.ts';
import { hashValues } from '../import/derived-ids.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { getCell } from '../text/csv.ts';
import { normalizeWords } from '../text/words.ts';
import { mapInSlices } from '../time-slices.ts';
import type { BankColumns } from './bank-columns.ts';
import type { PaymentRow } from './bank-rows.ts';
import type { BankTable } from './bank-table.ts';
import { listCurrencyChoices } from './statement.ts';
import { findCurrency, isCurrencyName, parseCurrency } from './value-terms.ts';

/** A column with more unknown values than this does not hold currencies. */
const MAX_UNKNOWN_NAME_COUNT = 20;

const CURRENCY_ALIASES = [
  { name: 'TL', code: 'TRY' },
  { name: 'RUR', code: 'RUB' },
  { name: 'RMB', code: 'CNY' },
  { name: '人民币', code: 'CNY' },
];

function findCurrencyByName(cell: string): string | undefined {
  const words = normalizeWords(cell);
  const matches = [...CURRENCIES, ...CURRENCY_ALIASES].filter(({ name }) => normalizeWords(name) === words);
  return matches.length === 1 ? matches[0]!.code : undefined;
}

function askForCurrency(plan: PlanBuilder, name: string): string {
  return plan.offerOption({
    name: `currency.${hashValues(name)}`,
    label: quoteValue(name),
    question: `Which currency is ${quoteValue(name)}?`,
    choices: listCurrencyChoices(),
    value: null,
  });
}

/** Maps each of `cells` to its currency code. A name such as "Kronor" or "$" becomes a question. */
function resolveCurrencyCells(plan: PlanBuilder, cells: readonly string[]): Map<string, string | undefined> {
  const codesByCell = new Map([...new Set(cells)].map((cell) => [cell, parseCurrency(cell)]));
  const unknownNames = [...codesByCell.keys()].filter(
    (cell) => !codesByCell.get(cell) && isCurrencyName(cell),
  );
  if (unknownNames.length <= MAX_UNKNOWN_NAME_COUNT)
    for (const name of unknownNames)
      codesByCell.set(name, findCurrencyByName(name) ?? askForCurrency(plan, name));
  return codesByCell;
}

interface StatedCurrencies {
  /** From the amount's heading, or the first amount's symbol. */
  readonly fileCurrency: string | undefined;
  /** For each payment, its own currency, or null if it states none that overrides the file's. */
  readonly rowCurrencies: (string | null)[];
}

export async function readStatedCurrencies(
  plan: PlanBuilder,
  table: BankTable,
  columns: BankColumns,
  payments: readonly PaymentRow[],
): Promise<StatedCurrencies> {
  const titleWords = table.columns[columns.amount ?? columns.moneyOut ?? -1]?.title
    .normalize('NFKC')
    .split(/[ ()[\]_/,]/);
  const fileCurrency = findCurrency([...(titleWords ?? []), ...(payments[0]?.amount.affixes ?? [])]);
  // Beside "Amount (EUR)", a currency column describes the original amount of a foreign payment.
  const cells = fileCurrency ? [] : payments.map((row) => getCell(row, columns.currency));
  const codesByCell = resolveCurrencyCells(plan, cells);
  const rowCurrencies = await mapInSlices(payments, (row) => {
    const symbolCurrency = findCurrency(row.amount.affixes);
    if (symbolCurrency && symbolCurrency !== fileCurrency) return symbolCurrency;
    return codesByCell.get(getCell(row, columns.currency)) ?? null;
  });
  return { fileCurrency, rowCurrencies };
}
