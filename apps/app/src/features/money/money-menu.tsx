import { budgetEntity, categoryLimitEntity, setMonthStartDay, type Budget } from '@all-one/domain/money';
import { readRows, selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useSession, useToday } from '../../services';
import {
  FormSheet,
  MenuButton,
  NumberField,
  openRecord,
  ShareSheet,
  useMutations,
  useValidatedForm,
} from '../../ui';

function MonthStartSheet({ budget, onDismiss }: { budget: Budget; onDismiss: () => void }): ReactNode {
  const context = useCommandContext();
  const { store } = useSession();
  const today = useToday();
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: budgetEntity.validateFields,
    initialValues: budget,
    async onSubmit({ monthStartDay }) {
      const limits = await readRows(store, selectAll(categoryLimitEntity, budget.spaceId));
      return transact(setMonthStartDay(context, { budget, limits }, monthStartDay, today));
    },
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
          {
            label: 'Change currency',
            icon: 'cash-multiple',
            onPress: () => openRecord('/settings/currency', budget),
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
