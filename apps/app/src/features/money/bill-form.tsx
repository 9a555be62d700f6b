import { sortByOrder } from '@all-one/domain/common';
import {
  addBill,
  billEntity,
  billFormType,
  billTermsEntity,
  categoryEntity,
  changeBill,
  findNextBillDate,
  listTermsOfBill,
  type Bill,
  type BillFormValues,
  type BillTerms,
  type Budget,
} from '@all-one/domain/money';
import { PRESET_RULES } from '@all-one/domain/recurrence';
import { selectAll, selectChildren, validateWith } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext, useQuery, useToday } from '../../services';
import {
  AmountField,
  ChoiceField,
  DateField,
  FormScreen,
  Notice,
  RecordLoader,
  TextField,
  useFieldValue,
  useMutations,
  useValidatedForm,
  VisibilityNotice,
  type Form,
} from '../../ui';
import { RepeatField } from '../../ui/repeat/repeat-field';
import { CurrentBudget } from './current-budget';
import { CategoryField, KIND_OPTIONS } from './payment-fields';

const BILL_KIND_OPTIONS = KIND_OPTIONS.filter(({ value }) => value !== 'refund');

interface BillFieldsProps {
  readonly form: Form<BillFormValues>;
  readonly spaceId: string;
  readonly currency: string;
  readonly dateLabel: string;
}

function BillFields({ form, spaceId, currency, dateLabel }: BillFieldsProps): ReactNode {
  const today = useToday();
  const categories = useQuery(selectAll(categoryEntity, spaceId)) ?? [];
  const startDate = useFieldValue(form, 'startDate') ?? today;
  return (
    <>
      <TextField form={form} name="name" label="Name" autoFocus />
      <AmountField form={form} name="amount" label="Amount" currency={currency} />
      <DateField form={form} name="startDate" label={dateLabel} />
      <RepeatField form={form} name="rule" label="Repeat" startDate={startDate} />
      <ChoiceField form={form} name="kind" label="Type" options={BILL_KIND_OPTIONS} variant="segments" />
      <CategoryField form={form} categories={sortByOrder(categories)} />
      <VisibilityNotice spaceId={spaceId} />
    </>
  );
}

function NewBillForm({ budget }: { budget: Budget }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const today = useToday();
  const form = useValidatedForm({
    validate: (input) => validateWith(billFormType, input),
    initialValues: {
      name: '',
      amount: null,
      kind: 'spending',
      categoryId: null,
      startDate: today,
      rule: PRESET_RULES.monthly,
    },
    onSubmit: (values) => transact(addBill(context, budget, values, today)),
  });
  return (
    <FormScreen title="Add bill or income" form={form}>
      <BillFields form={form} spaceId={budget.spaceId} currency={budget.currency} dateLabel="First date" />
    </FormScreen>
  );
}

function EditBillForm({ bill, terms }: { bill: Bill; terms: BillTerms }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const today = useToday();
  const { kind, amount, categoryId, rule } = terms;
  const startDate = findNextBillDate(bill, terms, today) ?? terms.startDate;
  const form = useValidatedForm({
    validate: (input) => validateWith(billFormType, input),
    initialValues: { name: bill.name, kind, amount, categoryId, rule, startDate },
    // A new rule counts from the date on screen, not from the bill's original first date.
    onSubmit: (values, changes) =>
      transact(
        changeBill(
          context,
          bill,
          terms,
          changes.rule ? { ...changes, startDate: values.startDate } : changes,
          today,
        ),
      ),
  });
  return (
    <FormScreen title={bill.name} form={form}>
      <Notice message="Changes apply from today. Earlier payments stay as they were." />
      <BillFields form={form} spaceId={bill.spaceId} currency={amount.currency} dateLabel="Next date" />
    </FormScreen>
  );
}

function EditBillLoader({ bill }: { bill: Bill }): ReactNode {
  const latestTerms = listTermsOfBill(bill, useQuery(selectChildren(billTermsEntity, bill)) ?? []).at(-1);
  return latestTerms && <EditBillForm bill={bill} terms={latestTerms} />;
}

export function NewBillScreen(): ReactNode {
  return <CurrentBudget isPinned>{(budget) => <NewBillForm budget={budget} />}</CurrentBudget>;
}

export function EditBillScreen(): ReactNode {
  return <RecordLoader entity={billEntity}>{(bill) => <EditBillLoader bill={bill} />}</RecordLoader>;
}
