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
  type Amount,
  type Budget,
  type Category,
  type CategoryFormValues,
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
import { IconField } from './icon-field';

function LimitField({
  form,
  currency,
  autoFocus,
}: {
  form: Form<CategoryFormValues>;
  currency: string;
  autoFocus?: boolean;
}): ReactNode {
  const { formatDate } = useFormatter();
  const hint = `From ${formatDate(`${useLimitMonth()}-01`, 'monthYear')} on. Leave empty for no limit.`;
  return (
    <AmountField
      form={form}
      name="limit"
      label="Monthly limit"
      currency={currency}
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
  const month = useLimitMonth();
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
      <LimitField form={form} currency={budget.currency} />
      <AppearanceFields form={form} />
    </FormScreen>
  );
}

function EditCategoryForm({
  category,
  limit,
  currency,
}: {
  category: Category;
  limit: Amount | null;
  currency: string;
}): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const month = useLimitMonth();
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
      limit: limit?.currency === currency ? limit : null,
    },
    onSubmit: async (_values, changes) =>
      findDuplicateNameIssue(siblings, changes.name) ??
      transact(updateCategory(context, category, month, changes)),
  });
  return (
    <FormScreen title={category.name} form={form} onDelete={useDeleteCategory(category)}>
      <LimitField form={form} currency={currency} autoFocus />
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
  const month = useLimitMonth();
  const budget = useQuery(selectAll(budgetEntity, category.spaceId))?.[0];
  const limits = useQuery(selectChildren(categoryLimitEntity, category));
  return (
    budget &&
    limits && (
      <EditCategoryForm
        category={category}
        limit={findEffectiveLimit(limits, category.id, month)}
        currency={budget.currency}
      />
    )
  );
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
