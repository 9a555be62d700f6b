import { addMonths, setLastUsed } from '@all-one/domain/common';
import {
  budgetEntity,
  getBudgetMonth,
  getBudgetMonthRange,
  selectTransactions,
  type Budget,
  type MoneyTransaction,
} from '@all-one/domain/money';
import type { RecordRef } from '@all-one/sync';
import { router, useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useCommandContext, useCurrentItem, useToday } from '../../services';
import {
  Button,
  IconButton,
  IMPORT_ACTION,
  PeriodSwitcher,
  Screen,
  useFormatter,
  useMutations,
  useRecordParams,
  useSharingLabel,
} from '../../ui';
import { getCategoryLabel, UNCATEGORISED } from '../../ui/money/category-label';
import { useBudgetMonth } from '../../ui/money/use-ledger';
import { usePrefetch } from '../../ui/use-prefetch';
import { CurrentBudget } from './current-budget';
import { formatBudgetMonth } from './format-budget-month';
import { LedgerList } from './ledger-list';
import { MoneyMenu } from './money-menu';
import { MonthOverview } from './month-overview';
import { UpcomingBills } from './upcoming-bills';

const ESTIMATED_OVERVIEW_HEIGHT = 400;

function MonthLedger({ budget, month }: { budget: Budget; month: string }): ReactNode {
  const data = useBudgetMonth(budget, month);
  usePrefetch([selectTransactions(budget, getBudgetMonthRange(budget, addMonths(month, -1)))]);
  // Swipeable rows are slow to mount, so another month's figures are shown first.
  const deferredEntries = useDeferredValue(data?.entries);
  // A stale empty list would show the empty state.
  const listedEntries = deferredEntries?.length === 0 ? data?.entries : deferredEntries;
  const [filterId, setFilterId] = useState<string | null>(null);
  if (!data) return null;

  // In a month that has no bar for the category, there would be no way to clear the filter.
  const selectedId = data.summary.categories.some(
    ({ category }) => (category ?? UNCATEGORISED).id === filterId,
  )
    ? filterId
    : null;
  const matchesFilter = (entry: MoneyTransaction): boolean =>
    selectedId === null || getCategoryLabel(entry, data.categories).id === selectedId;
  return (
    <LedgerList
      spaceId={budget.spaceId}
      entries={listedEntries?.filter(matchesFilter)}
      categories={data.categories}
      scrollResetKey={month}
      estimatedHeaderSize={ESTIMATED_OVERVIEW_HEIGHT}
      header={
        <>
          <MonthOverview
            spaceId={budget.spaceId}
            month={data}
            selectedId={selectedId}
            onToggle={(id) => setFilterId(id === selectedId ? null : id)}
          />
          <UpcomingBills entries={data.upcoming.filter(matchesFilter)} categories={data.categories} />
        </>
      }
      empty={{
        icon: 'receipt-text-outline',
        message: 'Nothing recorded this month.',
        secondaryAction: IMPORT_ACTION,
      }}
      addAction={{ label: 'Add transaction', onPress: () => router.navigate('/money/new-transaction') }}
    />
  );
}

function MonthView({ budget, budgetCount }: { budget: Budget; budgetCount: number }): ReactNode {
  const formatter = useFormatter();
  const sharingLabel = useSharingLabel(budget.spaceId);
  // An offset, so that the screen moves on with the calendar at the end of the month.
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getBudgetMonth(budget, useToday()), monthOffset);
  return (
    <Screen
      variant="tab"
      title="Money"
      subtitle={[budgetCount > 1 && budget.name, sharingLabel].filter(Boolean).join(' · ')}
      headerActions={
        <>
          <Button
            compact
            label="Budgets"
            onPress={() => router.navigate({ pathname: '/money/limits', params: { month } })}
          />
          {budgetCount > 1 && (
            <IconButton
              icon="swap-horizontal"
              label="Switch budget"
              onPress={() => router.navigate('/money/budgets')}
            />
          )}
          <MoneyMenu budget={budget} />
        </>
      }
    >
      <PeriodSwitcher
        unit="month"
        title={formatBudgetMonth(formatter, budget, month)}
        onStep={(direction) => setMonthOffset(monthOffset + direction)}
        onReset={monthOffset === 0 ? undefined : () => setMonthOffset(0)}
      />
      <MonthLedger budget={budget} month={month} />
    </Screen>
  );
}

/** A link or a notification can name a budget, which then becomes the current one. */
function useLinkedBudget(): void {
  const context = useCommandContext();
  const { transact } = useMutations();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const { spaceId, id } = useRecordParams() ?? {};
  const currentSpaceId = useCurrentItem(budgetEntity)?.currentItem?.spaceId;
  const switchBudget = useEffectEvent((budget: RecordRef) => {
    if (budget.spaceId !== currentSpaceId) void transact(setLastUsed(context, budgetEntity, budget));
    navigation.setParams({ spaceId: undefined, id: undefined });
  });
  useEffect(() => {
    if (spaceId && id && currentSpaceId) switchBudget({ spaceId, id });
  }, [spaceId, id, currentSpaceId]);
}

export function MoneyScreen(): ReactNode {
  useLinkedBudget();
  return (
    <CurrentBudget>
      {(budget, budgetCount) => <MonthView key={budget.spaceId} budget={budget} budgetCount={budgetCount} />}
    </CurrentBudget>
  );
}
