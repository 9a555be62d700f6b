import { dateType, noteType, recordIdType } from '@all-one/domain/common';
import {
  addTransaction,
  changeOccurrence,
  isBillOccurrence,
  listBillOccurrences,
  transactionEntity,
  type Budget,
  type MoneyTransaction,
} from '@all-one/domain/money';
import { editRecord } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useToday } from '../../services';
import {
  AmountField,
  ChoiceField,
  DateField,
  FormScreen,
  MoreOptions,
  NotFoundScreen,
  RecordLoader,
  useMutations,
  useRecordParams,
  useValidatedForm,
  useValidParam,
  VisibilityNotice,
} from '../../ui';
import { useDeleteTransaction } from '../../ui/money/transaction-row';
import { useEntrySuggestions } from '../../ui/money/use-entry-suggestions';
import { useBillRecords } from '../../ui/money/use-ledger';
import { CurrentBudget } from './current-budget';
import { NoteField, type TransactionForm } from './note-field';
import { CategoryField, KIND_OPTIONS } from './payment-fields';

function TransactionFields({
  form,
  spaceId,
  currency,
}: {
  form: TransactionForm;
  spaceId: string;
  currency: string;
}): ReactNode {
  const { categories, earlierNotes } = useEntrySuggestions(spaceId);
  return (
    <>
      <AmountField
        form={form}
        name="amount"
        label="Amount"
        currency={currency}
        isProminent
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField('note')}
      />
      <NoteField form={form} earlierNotes={earlierNotes} />
      <CategoryField form={form} categories={categories} />
      <DateField form={form} name="date" label="Date" />
      <VisibilityNotice spaceId={spaceId} />
      <MoreOptions isInitiallyOpen={form.getValues().kind !== 'spending'}>
        <ChoiceField form={form} name="kind" label="Type" options={KIND_OPTIONS} variant="segments" />
      </MoreOptions>
    </>
  );
}

function NewTransactionForm({ budget }: { budget: Budget }): ReactNode {
  const today = useToday();
  const context = useCommandContext();
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: transactionEntity.validateFields,
    initialValues: {
      kind: 'spending',
      amount: null,
      categoryId: useValidParam('categoryId', recordIdType) ?? null,
      date: useValidParam('date', dateType) ?? today,
      note: useValidParam('note', noteType) ?? '',
    },
    onSubmit: (values) => transact(addTransaction(context, budget, values)),
  });
  return (
    <FormScreen title="Add transaction" form={form}>
      <TransactionFields form={form} spaceId={budget.spaceId} currency={budget.currency} />
    </FormScreen>
  );
}

function EditTransactionForm({ entry }: { entry: MoneyTransaction }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: transactionEntity.validateFields,
    initialValues: entry,
    onSubmit: (_values, changes) =>
      transact(
        isBillOccurrence(entry)
          ? changeOccurrence(context, entry, changes)
          : [editRecord(transactionEntity, entry, changes)],
      ),
  });
  return (
    <FormScreen
      title={entry.billId ? 'This payment only' : 'Edit transaction'}
      form={form}
      onDelete={useDeleteTransaction(entry)}
    >
      <TransactionFields form={form} spaceId={entry.spaceId} currency={entry.amount.currency} />
    </FormScreen>
  );
}

export function NewTransactionScreen(): ReactNode {
  return <CurrentBudget isPinned>{(budget) => <NewTransactionForm budget={budget} />}</CurrentBudget>;
}

export function EditTransactionScreen(): ReactNode {
  return (
    <RecordLoader entity={transactionEntity}>
      {(transaction) => <EditTransactionForm entry={transaction} />}
    </RecordLoader>
  );
}

/** Keeps its first occurrence, because saving replaces that with a transaction before the form closes. */
function OccurrenceForm({ occurrence }: { occurrence: MoneyTransaction | undefined }): ReactNode {
  const [entry] = useState(occurrence);
  return entry ? <EditTransactionForm entry={entry} /> : <NotFoundScreen />;
}

export function EditOccurrenceScreen(): ReactNode {
  const bill = useRecordParams();
  const date = useValidParam('date', dateType);
  const billRecords = useBillRecords(bill?.spaceId);
  if (!bill || !date) return <NotFoundScreen />;
  return (
    billRecords && (
      <OccurrenceForm
        occurrence={listBillOccurrences(billRecords, { from: date, to: date }).find(
          ({ billId }) => billId === bill.id,
        )}
      />
    )
  );
}
