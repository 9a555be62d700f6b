import { importLayoutEntity } from '@all-one/domain/imports';
import { readRows, selectByKeys, upsertRecord } from '@all-one/sync';
import { hashValues } from '../import/derived-ids.ts';
import { undoCreation, type PlanBuilder } from '../import/plan-builder.ts';
import type { BankTable } from './bank-table.ts';

const LAYOUT_ANSWER_NAME = /^(?:column\.|direction\.|dateOrder|spendingSign|decimalMark|currency)/;
const MAX_ANSWER_COUNT = 100;

/** Applies the answers given for the last file with the same headings, and stores the new ones with the import. */
export async function applyRememberedLayout(plan: PlanBuilder, { columns }: BankTable): Promise<void> {
  const { store, context } = plan.environment;
  const id = hashValues(...columns.map(({ heading, valueType }) => heading || valueType));
  const [layout] = await readRows(store, selectByKeys(importLayoutEntity, 'id', [id]));
  if (layout) {
    plan.answers = {
      ...Object.fromEntries(layout.answers.map(({ name, value }) => [name, value])),
      ...plan.answers,
    };
    plan.notices.push('Using the choices that you made for the last file with these columns.');
  }

  const answers = Object.entries(plan.answers)
    .flatMap(([name, value]) => (value && LAYOUT_ANSWER_NAME.test(name) ? { name, value } : []))
    .slice(-MAX_ANSWER_COUNT);
  if (answers.length === 0) return;
  const operations = upsertRecord(context, importLayoutEntity, { answers }, { id });
  plan.setup.operations.push(...operations);
  // An import is often undone because an answer was wrong.
  plan.setup.undoOperations.push(
    ...(layout
      ? upsertRecord(context, importLayoutEntity, { answers: layout.answers }, { id })
      : [undoCreation(operations[0]!)]),
  );
}
