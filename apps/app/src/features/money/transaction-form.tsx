import { sortByOrder } from '@all-one/domain/common';
import {
  addTransaction,
  categoryEntity,
  transactionEntity,
  type Budget,
  type MoneyTransaction,
  type TransactionKind,
} from '@all-one/domain/money';
import { editRecord, selectAll, type FieldsOf } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext, useQuery, useToday } from '../../services';
import {
  AmountField,
  ChoiceField,
  DateField,
  FormScreen,
  MoreOptions,
  RecordLoader,
  TextField,
  useFieldValue,
  useMutations,
  useValidatedForm,
  VisibilityNotice,
  type Form,
  type Option,
} from '../../ui';
import { CurrentBudget } from './current-budget';
import { useDeleteTransaction } from './transaction-row';

const KIND_OPTIONS: readonly Option<TransactionKind>[] = [
  { value: 'spending', label: 'Spending' },
  { value: 'refund', label: 'Refund' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfer' },
];

interface TransactionFieldsProps {
  readonly form: Form<FieldsOf<typeof transactionEntity>>;
  readonly spaceId: string;
  readonly currency: string;
}

function TransactionFields({ form, spaceId, currency }: TransactionFieldsProps): ReactNode {
  const categories = useQuery(selectAll(categoryEntity, spaceId)) ?? [];
  const categoryOptions = sortByOrder(categories).map(({ id, name, icon, color }) => ({
    value: id,
    label: name,
    icon,
    color,
  }));
  const kind = useFieldValue(form, 'kind');
  return (
    <>
      <AmountField form={form} name="amount" label="Amount" currency={currency} isProminent autoFocus />
      {(kind === 'spending' || kind === 'refund') && (
        <ChoiceField form={form} name="categoryId" label="Category" options={categoryOptions} />
      )}
      <DateField form={form} name="date" label="Date" />
      <TextField form={form} name="note" label="Note" />
      <VisibilityNotice spaceId={spaceId} />
      <MoreOptions isInitiallyOpen={kind !== 'spending'}>
        <ChoiceField form={form} name="kind" label="Type" options={KIND_OPTIONS} variant="segments" />
      </MoreOptions>
    </>
  );
}

function NewTransactionForm({ budget }: { budget: Budget }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: transactionEntity.validateFields,
    initialValues: { kind: 'spending', amount: null, categoryId: null, date: useToday(), note: '' },
    onSubmit: (values) => transact(addTransaction(context, budget, values)),
  });
  return (
    <FormScreen title="Add transaction" form={form}>
      <TransactionFields form={form} spaceId={budget.spaceId} currency={budget.currency} />
    </FormScreen>
  );
}

function EditTransactionForm({ transaction }: { transaction: MoneyTransaction }): ReactNode {
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: transactionEntity.validateFields,
    initialValues: transaction,
    onSubmit: (_values, changes) => transact([editRecord(transactionEntity, transaction, changes)]),
  });
  return (
    <FormScreen title="Transaction" form={form} onDelete={useDeleteTransaction(transaction)}>
      <TransactionFields form={form} spaceId={transaction.spaceId} currency={transaction.amount.currency} />
    </FormScreen>
  );
}

export function NewTransactionScreen(): ReactNode {
  return <CurrentBudget>{(budget) => <NewTransactionForm budget={budget} />}</CurrentBudget>;
}

export function EditTransactionScreen(): ReactNode {
  return (
    <RecordLoader entity={transactionEntity}>
      {(transaction) => <EditTransactionForm transaction={transaction} />}
    </RecordLoader>
  );
}
