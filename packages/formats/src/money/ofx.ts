import { Parser } from 'htmlparser2';
import { ImportError } from '../import-error.ts';
import { createDateReader } from '../import/date-reader.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { getSignedValue } from '../text/numbers.ts';
import { mapInSlices } from '../time-slices.ts';
import { planTransactions } from './plan-transactions.ts';
import { chooseBudget, chooseCurrency, joinNote, readMoney } from './statement.ts';

/** The text of each element, by lower-case name. */
type OfxFields = ReadonlyMap<string, string>;

/** A tolerant tokenizer reads both OFX 1, which is SGML without end tags, and OFX 2, which is XML. */
function readFields(markup: string): OfxFields {
  const fields = new Map<string, string>();
  let openName = '';
  const handler = {
    onopentagname(name: string): void {
      openName = fields.has(name) ? '' : name;
    },
    onclosetag(): void {
      openName = '';
    },
    ontext(text: string): void {
      fields.set(openName, (fields.get(openName) ?? '') + text);
    },
  };
  // Banks leave a "<" in a payee's name unescaped.
  new Parser(handler, { recognizeCDATA: true }).end(
    markup.replace(/(<!\[CDATA\[[^]*?\]\]>|<\/?[\w.]+ ?\/?>)|</g, (_, tag?: string) => tag ?? '&lt;'),
  );
  return fields;
}

function getField(fields: OfxFields, name: string): string {
  return fields.get(name)?.trim() ?? '';
}

async function planOfx(plan: PlanBuilder, text: string): Promise<void> {
  const budget = await chooseBudget(plan);
  // A file can hold several statements, each of which states its currency before its transactions.
  let statedCurrency: string | undefined;
  const sections = await mapInSlices(text.split(/<STMTTRN>/i), (markup) => {
    const section = { fields: readFields(markup.split(/<\/STMTTRN>/i)[0]!), currency: statedCurrency };
    statedCurrency = /<CURDEF>\s*([A-Z]{3})/i.exec(markup)?.[1]?.toUpperCase() ?? statedCurrency;
    return section;
  });
  const transactions = sections.slice(1);
  const defaultCurrency = transactions.every(({ currency }) => currency)
    ? budget.currency
    : chooseCurrency(plan, budget.currency);
  const getDateCell = (fields: OfxFields): string => getField(fields, 'dtposted').slice(0, 8);
  const readDate = await createDateReader(
    plan,
    transactions.map(({ fields }) => getDateCell(fields)),
  );
  const isSigned = /<TRNAMT>\s*-/i.test(text);

  const getLocation = (_: unknown, index: number): string => `Transaction ${index + 1}`;
  const entries = await plan.readItems(
    transactions,
    getLocation,
    ({ fields, currency = defaultCurrency }, index) => {
      const amount = readMoney(getField(fields, 'trnamt'));
      // OFX has no thousands separator, so the only mark is the decimal one.
      const value = getSignedValue(amount, amount.digits.includes('.') ? '.' : ',');
      return {
        location: getLocation(fields, index),
        date: readDate(getDateCell(fields)).date,
        value:
          !isSigned && /^(?:DEBIT|POS|ATM|FEE|CHECK)$/i.test(getField(fields, 'trntype')) ? -value : value,
        currency,
        note: joinNote(getField(fields, 'name'), getField(fields, 'memo')),
      };
    },
  );
  await planTransactions(plan, budget, entries);
}

export function recognizeOfx(text: string): ImportSource | null {
  if (!/^[^,]*<OFX[\s>]/i.test(text.slice(0, 4000))) return null;
  if (!/<STMTTRN>/i.test(text)) throw new ImportError('This statement has no transactions.');
  return { formatName: 'Bank statement (OFX)', module: 'money', fillPlan: (plan) => planOfx(plan, text) };
}
