import {
  createRecord,
  type CommandContext,
  type InputOf,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { generateOrdersAfter, setLastUsed } from '../common/index.ts';
import { budgetEntity, categoryEntity, transactionEntity, type CategoryAppearance } from './entities.ts';

export const DEFAULT_BUDGET_ID = 'default';

const DEFAULT_CATEGORIES: readonly CategoryAppearance[] = [
  { name: 'Food', color: 'orange', icon: 'silverware-fork-knife' },
  { name: 'Transport', color: 'blue', icon: 'bus' },
  { name: 'Housing', color: 'teal', icon: 'home-outline' },
  { name: 'Bills', color: 'yellow', icon: 'lightning-bolt-outline' },
  { name: 'Shopping', color: 'pink', icon: 'shopping-outline' },
  { name: 'Health', color: 'green', icon: 'heart-outline' },
  { name: 'Fun', color: 'purple', icon: 'ticket-outline' },
];

function createBudget(
  context: CommandContext,
  fields: InputOf<typeof budgetEntity>,
  id?: string,
): Operation[] {
  const budget = createRecord(context, budgetEntity, fields, { id });
  const orders = generateOrdersAfter([], DEFAULT_CATEGORIES.length);
  const categories = DEFAULT_CATEGORIES.map((category, index) =>
    createRecord(
      context,
      categoryEntity,
      { ...category, order: orders[index]! },
      { parent: budget, id: category.name.toLowerCase() },
    ),
  );
  return [budget, ...categories];
}

export function createDefaultBudget(context: CommandContext, currency: string): Operation[] {
  return createBudget(context, { name: 'Personal', currency }, DEFAULT_BUDGET_ID);
}

/** Creates a further budget and makes it the current one. */
export function addBudget(context: CommandContext, fields: InputOf<typeof budgetEntity>): Operation[] {
  const operations = createBudget(context, fields);
  return [...operations, ...setLastUsed(context, budgetEntity, operations[0]!)];
}

export function addTransaction(
  context: CommandContext,
  budget: RecordRef,
  fields: InputOf<typeof transactionEntity>,
): Operation[] {
  return [createRecord(context, transactionEntity, fields, { parent: budget })];
}
