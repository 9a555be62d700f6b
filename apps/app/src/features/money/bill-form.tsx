import { sortByOrder } from '@all-one/domain/common';
import {
  addBill,
  billEntity,
  billExceptionEntity,
  billFormType,
  billTermsEntity,
  categoryEntity,
  changeBill,
  convertToBillValues,
  listTermsOfBill,
  type Bill,
  type BillFormValues,
  type Budget,
  type StoredBill,
} from '@all-one/domain/money';
import { PRESET_RULES } from '@all-one/domain/recurrence';
import { selectAll, selectChildren, validateWith } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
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
import { BillRemovalSheet } from './bill-removal';
import { CurrentBudget } from './current-budget';
import { CategoryField, KIND_OPTIONS } from './payment-fields';

const BILL_KIND_OPTIONS = KIND_OPTIONS.filter(({ value }) => value !== 'refund');

interface BillFieldsProps {
  readonly form: Form<BillFormValues>;
  readonly spaceId: string;
  readonly currency: string;
  readonly isNew?: boolean;
}

function BillFields({ form, spaceId, currency, isNew }: BillFieldsProps): ReactNode {
  const today = useToday();
  const categories = useQuery(selectAll(categoryEntity, spaceId)) ?? [];
  const startDate = useFieldValue(form, 'startDate') ?? today;
  return (
    <>
      <TextField form={form} name="name" label="Name" autoFocus={isNew} />
      <AmountField form={form} name="amount" label="Amount" currency={currency} />
      <DateField form={form} name="startDate" label={isNew ? 'First date' : 'Next date'} />
      <RepeatField form={form} name="rule" label="Repeat" startDate={startDate} isRequired />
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
      <BillFields form={form} spaceId={budget.spaceId} currency={budget.currency} isNew />
    </FormScreen>
  );
}

function EditBillForm({ stored }: { stored: StoredBill }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const today = useToday();
  const [deleteRequest, setDeleteRequest] = useState<{ resolve: (isRemoved: boolean) => void } | null>(null);
  const { bill, latestTerms } = stored;
  const isEnded = bill.endDate !== null;
  const form = useValidatedForm({
    validate: (input) => validateWith(billFormType, input),
    initialValues: convertToBillValues(stored, today),
    onSubmit: (_values, changes) => transact(changeBill(context, stored, changes, today)),
  });
  return (
    <FormScreen
      title={bill.name}
      form={form}
      submitLabel={isEnded ? 'Resume' : 'Save'}
      onRequestDelete={() => new Promise((resolve) => setDeleteRequest({ resolve }))}
    >
      <Notice
        message={
          isEnded
            ? 'This has ended. Resuming adds no payments for the time in between.'
            : 'Changes apply from today. Earlier payments stay as they were.'
        }
      />
      <BillFields form={form} spaceId={bill.spaceId} currency={latestTerms.amount.currency} />
      {deleteRequest && (
        <BillRemovalSheet
          stored={stored}
          onRemove={() => deleteRequest.resolve(true)}
          onDismiss={() => setDeleteRequest(null)}
        />
      )}
    </FormScreen>
  );
}

function EditBillLoader({ bill }: { bill: Bill }): ReactNode {
  const latestTerms = listTermsOfBill(bill, useQuery(selectChildren(billTermsEntity, bill)) ?? []).at(-1);
  const exceptions = useQuery(selectChildren(billExceptionEntity, bill));
  return latestTerms && exceptions && <EditBillForm stored={{ bill, latestTerms, exceptions }} />;
}

export function NewBillScreen(): ReactNode {
  return <CurrentBudget isPinned>{(budget) => <NewBillForm budget={budget} />}</CurrentBudget>;
}

export function EditBillScreen(): ReactNode {
  return <RecordLoader entity={billEntity}>{(bill) => <EditBillLoader bill={bill} />}</RecordLoader>;
}
