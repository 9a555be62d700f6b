import { budgetEntity, type Budget } from '@all-one/domain/money';
import { editRecord } from '@all-one/sync';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormSheet, MenuButton, NumberField, ShareSheet, useMutations, useValidatedForm } from '../../ui';

function MonthStartSheet({ budget, onDismiss }: { budget: Budget; onDismiss: () => void }): ReactNode {
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: budgetEntity.validateFields,
    initialValues: budget,
    onSubmit: (_values, changes) => transact([editRecord(budgetEntity, budget, changes)]),
  });
  return (
    <FormSheet title="Start the month on payday" form={form} onDismiss={onDismiss}>
      <NumberField
        form={form}
        name="monthStartDay"
        label="Day of the month"
        hint="From 1 to 28"
        isInteger
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}

export function MoneyMenu({ budget }: { budget: Budget }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'share' | 'month-start' | null>(null);
  return (
    <>
      <MenuButton
        title={budget.name}
        actions={[
          { label: 'Search', icon: 'magnify', onPress: () => router.navigate('/money/search') },
          { label: 'Trend', icon: 'chart-bar', onPress: () => router.navigate('/money/trend') },
          {
            label: 'Recurring bills and income',
            icon: 'autorenew',
            onPress: () => router.navigate('/money/bills'),
          },
          {
            label: 'Start the month on payday',
            icon: 'calendar-start-outline',
            onPress: () => setOpenSheet('month-start'),
          },
          { label: 'Share', icon: 'account-multiple-plus-outline', onPress: () => setOpenSheet('share') },
          {
            label: 'Switch or add a budget',
            icon: 'swap-horizontal',
            onPress: () => router.navigate('/money/budgets'),
          },
        ]}
      />
      {openSheet === 'share' && <ShareSheet item={budget} onDismiss={() => setOpenSheet(null)} />}
      {openSheet === 'month-start' && (
        <MonthStartSheet budget={budget} onDismiss={() => setOpenSheet(null)} />
      )}
    </>
  );
}
