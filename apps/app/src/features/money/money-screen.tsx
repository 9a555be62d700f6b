import { addMonths, getMonth } from '@all-one/domain/common';
import { groupTransactionsByDay, type Budget, type DayGroup } from '@all-one/domain/money';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../services';
import {
  Button,
  ItemList,
  MenuButton,
  PeriodSwitcher,
  Screen,
  SectionHeader,
  Text,
  useFormatter,
  useSharingLabel,
} from '../../ui';
import { useBudgetMonth } from '../../ui/money/use-budget-month';
import { CurrentBudget } from './current-budget';
import { MonthOverview } from './month-overview';
import { TransactionRow } from './transaction-row';

function DayHeader({ day: { date, spend } }: { day: DayGroup }): ReactNode {
  const { formatAmount, formatRelativeDate } = useFormatter();
  return (
    <SectionHeader title={formatRelativeDate(date, useToday())}>
      <Text tone="mutedText">{spend.map(formatAmount).join(' · ')}</Text>
    </SectionHeader>
  );
}

function MonthView({ budget, budgetCount }: { budget: Budget; budgetCount: number }): ReactNode {
  const { formatDate } = useFormatter();
  const sharingLabel = useSharingLabel(budget.spaceId);
  // An offset, so that the screen moves on with the calendar at the end of the month.
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonth(useToday()), monthOffset);
  const data = useBudgetMonth(budget, month);
  const items =
    data &&
    groupTransactionsByDay(data.transactions).flatMap((day) => [{ id: day.date, day }, ...day.transactions]);

  return (
    <Screen
      variant="tab"
      title="Money"
      subtitle={[budgetCount > 1 && budget.name, sharingLabel].filter(Boolean).join(' · ')}
      headerActions={
        <>
          <Button
            label="Budgets"
            icon="tune-variant"
            onPress={() => router.navigate({ pathname: '/money/limits', params: { month } })}
          />
          <MenuButton
            title="Money"
            actions={[
              {
                label: 'Share or switch budget',
                icon: 'account-multiple-outline',
                onPress: () => router.navigate('/money/budgets'),
              },
            ]}
          />
        </>
      }
    >
      <PeriodSwitcher
        unit="month"
        title={formatDate(`${month}-01`, 'monthYear')}
        onStep={(direction) => setMonthOffset(monthOffset + direction)}
        onReset={monthOffset === 0 ? undefined : () => setMonthOffset(0)}
      />
      <ItemList
        key={month}
        items={items}
        renderItem={(item) =>
          'day' in item ? (
            <DayHeader day={item.day} />
          ) : (
            <TransactionRow
              transaction={item}
              category={data?.categories.find(({ id }) => id === item.categoryId)}
            />
          )
        }
        header={data && <MonthOverview summary={data.summary} />}
        empty={{ icon: 'receipt-text-outline', message: 'Nothing recorded this month.' }}
        addAction={{ label: 'Add transaction', onPress: () => router.navigate('/money/new-transaction') }}
      />
    </Screen>
  );
}

export function MoneyScreen(): ReactNode {
  return (
    <CurrentBudget>
      {(budget, budgetCount) => <MonthView budget={budget} budgetCount={budgetCount} />}
    </CurrentBudget>
  );
}
