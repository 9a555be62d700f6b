import { COLOR_NAMES } from '@all-one/domain/common';
import {
  addCategory,
  budgetEntity,
  categoryEntity,
  categoryFormType,
  categoryLimitEntity,
  findDuplicateNameIssue,
  findEffectiveLimit,
  updateCategory,
  type Budget,
  type Category,
  type CategoryFormValues,
  type CategoryLimit,
} from '@all-one/domain/money';
import { selectAll, selectChildren, validateWith } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext, useQuery } from '../../services';
import {
  AmountField,
  ColorField,
  FormScreen,
  MoreOptions,
  RecordLoader,
  TextField,
  useFormatter,
  useMutations,
  useValidatedForm,
  type Form,
} from '../../ui';
import { useDeleteCategory, useLimitMonth } from './category-hooks';
import { CurrentBudget } from './current-budget';
import { formatMonthStart } from './format-budget-month';
import { IconField } from './icon-field';

function LimitField({
  form,
  budget,
  autoFocus,
}: {
  form: Form<CategoryFormValues>;
  budget: Budget;
  autoFocus?: boolean;
}): ReactNode {
  const monthStart = formatMonthStart(useFormatter(), budget, useLimitMonth(budget));
  const hint = `From ${monthStart} on. Leave empty for no limit.`;
  return (
    <AmountField
      form={form}
      name="limit"
      label="Monthly limit"
      currency={budget.currency}
      hint={hint}
      autoFocus={autoFocus}
    />
  );
}

function AppearanceFields({ form }: { form: Form<CategoryFormValues> }): ReactNode {
  return (
    <MoreOptions>
      <ColorField form={form} name="color" label="Colour" />
      <IconField form={form} name="icon" label="Icon" />
    </MoreOptions>
  );
}

function NewCategoryForm({ budget, siblings }: { budget: Budget; siblings: readonly Category[] }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const month = useLimitMonth(budget);
  const unusedColor = COLOR_NAMES.find((color) => siblings.every((sibling) => sibling.color !== color));
  const form = useValidatedForm({
    validate: (input) => validateWith(categoryFormType, input),
    initialValues: { name: '', limit: null, color: unusedColor ?? 'gray', icon: 'tag-outline' },
    onSubmit: async (values) =>
      findDuplicateNameIssue(siblings, values.name) ??
      transact(addCategory(context, budget, siblings, month, values)),
  });
  return (
    <FormScreen title="Add category" form={form}>
      <TextField form={form} name="name" label="Name" autoFocus />
      <LimitField form={form} budget={budget} />
      <AppearanceFields form={form} />
    </FormScreen>
  );
}

function EditCategoryForm({
  budget,
  category,
  limits,
}: {
  budget: Budget;
  category: Category;
  limits: readonly CategoryLimit[];
}): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const month = useLimitMonth(budget);
  const limit = findEffectiveLimit(limits, category.id, month);
  const siblings = (useQuery(selectAll(categoryEntity, category.spaceId)) ?? []).filter(
    ({ id }) => id !== category.id,
  );
  const form = useValidatedForm({
    validate: (input) => validateWith(categoryFormType, input),
    // A limit from before a change of currency no longer applies.
    initialValues: {
      name: category.name,
      color: category.color,
      icon: category.icon,
      limit: limit?.currency === budget.currency ? limit : null,
    },
    onSubmit: async (_values, changes) =>
      findDuplicateNameIssue(siblings, changes.name) ??
      transact(updateCategory(context, category, month, changes)),
  });
  return (
    <FormScreen title={category.name} form={form} onDelete={useDeleteCategory(category)}>
      <LimitField form={form} budget={budget} autoFocus />
      <TextField form={form} name="name" label="Name" />
      <AppearanceFields form={form} />
    </FormScreen>
  );
}

function NewCategoryLoader({ budget }: { budget: Budget }): ReactNode {
  const siblings = useQuery(selectChildren(categoryEntity, budget));
  return siblings && <NewCategoryForm budget={budget} siblings={siblings} />;
}

function EditCategoryLoader({ category }: { category: Category }): ReactNode {
  const budget = useQuery(selectAll(budgetEntity, category.spaceId))?.[0];
  const limits = useQuery(selectChildren(categoryLimitEntity, category));
  return budget && limits && <EditCategoryForm budget={budget} category={category} limits={limits} />;
}

export function NewCategoryScreen(): ReactNode {
  return <CurrentBudget isPinned>{(budget) => <NewCategoryLoader budget={budget} />}</CurrentBudget>;
}

export function EditCategoryScreen(): ReactNode {
  return (
    <RecordLoader entity={categoryEntity}>
      {(category) => <EditCategoryLoader category={category} />}
    </RecordLoader>
  );
}
