import {
  createRecord,
  editRecord,
  upsertRecord,
  type CommandContext,
  type FieldIssue,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { generateOrderAfter, normalizeText } from '../common/index.ts';
import { amountType, type Amount } from './amount.ts';
import { categoryAppearanceType, categoryEntity, categoryLimitEntity, type Category } from './entities.ts';

export const categoryFormType = categoryAppearanceType.merge({ limit: amountType.or('null') });
export type CategoryFormValues = typeof categoryFormType.infer;

export function findDuplicateNameIssue(
  siblings: readonly Category[],
  name: string | undefined,
): FieldIssue | null {
  const isDuplicate =
    name !== undefined && siblings.some((sibling) => normalizeText(sibling.name) === normalizeText(name));
  return isDuplicate ? { field: 'name', message: 'There is already a category with that name' } : null;
}

/** Sets the limit from `month` onwards, or ends it with null. Earlier months keep theirs. */
export function setCategoryLimit(
  context: CommandContext,
  category: RecordRef,
  month: string,
  amount: Amount | null,
): Operation[] {
  return upsertRecord(
    context,
    categoryLimitEntity,
    { month, amount },
    { parent: category, id: `${category.id}:${month}` },
  );
}

export function addCategory(
  context: CommandContext,
  budget: RecordRef,
  siblings: readonly Category[],
  limitMonth: string,
  { limit, ...appearance }: CategoryFormValues,
): Operation[] {
  const category = createRecord(
    context,
    categoryEntity,
    { ...appearance, order: generateOrderAfter(siblings) },
    { parent: budget },
  );
  return [category, ...(limit ? setCategoryLimit(context, category, limitMonth, limit) : [])];
}

export function updateCategory(
  context: CommandContext,
  category: RecordRef,
  limitMonth: string,
  { limit, ...appearance }: Partial<CategoryFormValues>,
): Operation[] {
  const limitOperations = limit === undefined ? [] : setCategoryLimit(context, category, limitMonth, limit);
  return [editRecord(categoryEntity, category, appearance), ...limitOperations];
}
