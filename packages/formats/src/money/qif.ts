import { ImportError } from '../import-error.ts';
import { createDateReader } from '../import/date-reader.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { getSignedValue } from '../text/numbers.ts';
import { cleanText } from '../text/words.ts';
import { forEachInSlices, mapInSlices } from '../time-slices.ts';
import { planTransactions } from './plan-transactions.ts';
import { chooseBudget, chooseCurrency, chooseDecimalMark, joinNote, readMoney } from './statement.ts';
import { parseMoney } from './value-terms.ts';

interface QifRecord {
  readonly location: string;
  /** By the letter that starts each line: D date, T amount, P payee, M memo, L category, S a split's category. */
  readonly fields: Record<string, string | undefined>;
}

/** Other sections list accounts, categories, prices or investment trades. */
const PAYMENT_SECTION = /^!type:\s*(?:bank|cash|ccard|oth)/i;

async function readRecords(text: string): Promise<QifRecord[]> {
  const records: QifRecord[] = [];
  let isPaymentSection = false;
  let openRecord: QifRecord | undefined;
  await forEachInSlices(text.split('\n'), (paddedLine, index) => {
    const line = paddedLine.trim();
    if (/^!(?:type|account)/i.test(line)) isPaymentSection = PAYMENT_SECTION.test(line);
    if (/^[!^]/.test(line)) openRecord = undefined;
    if (!isPaymentSection || !/^[A-Z]/.test(line)) return;
    if (!openRecord) {
      openRecord = { location: `Line ${index + 1}`, fields: {} };
      records.push(openRecord);
    }
    openRecord.fields[line[0]!] ??= line.slice(1).trim();
  });
  return records.filter(({ fields }) => fields.P?.toLowerCase() !== 'opening balance');
}

function getAmountCell({ fields }: QifRecord): string {
  return fields.T ?? fields.U ?? '';
}

/** "[Savings]" names an account, and what follows a slash is a class. */
function readCategoryName({ fields }: QifRecord): string {
  return cleanText((fields.L ?? fields.S ?? '').replace(/^\[.*|^--.*|\/.*/, ''));
}

async function planQif(plan: PlanBuilder, text: string): Promise<void> {
  const records = await readRecords(text);
  if (records.length === 0) throw new ImportError('This QIF file has no bank, cash or card transactions.');
  const budget = await chooseBudget(plan);
  const currency = chooseCurrency(plan, budget.currency);
  const readDate = await createDateReader(
    plan,
    records.map(({ fields }) => fields.D ?? ''),
  );
  const numbers = await mapInSlices(records, (record) => parseMoney(getAmountCell(record)) ?? undefined);
  const mark = chooseDecimalMark(plan, numbers, { currency, isStated: false });

  const entries = await plan.readItems(
    records,
    ({ location }) => location,
    (record) => ({
      location: record.location,
      date: readDate(record.fields.D ?? '').date,
      value: getSignedValue(readMoney(getAmountCell(record)), mark),
      currency,
      note: joinNote(record.fields.P ?? '', record.fields.M ?? ''),
      categoryName: readCategoryName(record),
    }),
  );
  await planTransactions(plan, budget, entries);
}

export function recognizeQif(text: string): ImportSource | null {
  if (!/^\s*!(?:type:|account|option:)/i.test(text)) return null;
  return { formatName: 'Bank statement (QIF)', module: 'money', fillPlan: (plan) => planQif(plan, text) };
}
