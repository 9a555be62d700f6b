import { budgetEntity, getBudgetMonth, type Budget } from '@all-one/domain/money';
import { selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useQuery, useToday } from '../../services';
import { Text, useFormatter } from '../../ui';
import { LimitBar } from '../../ui/money/limit-bar';
import { useBudgetMonth } from '../../ui/money/use-ledger';
import { HomeCard } from './home-card';

function BudgetSummary({ budget }: { budget: Budget }): ReactNode {
  const { formatAmount } = useFormatter();
  const data = useBudgetMonth(budget, getBudgetMonth(budget, useToday()));
  if (!data) return null;
  const { spend, currency, foreignSpend, usage } = data.summary;
  return (
    <>
      <Text variant="headlineMedium">
        {[{ minorUnits: spend, currency }, ...foreignSpend].map(formatAmount).join(' · ')}
      </Text>
      {usage && <LimitBar label={`${budget.name} budget`} usage={usage} currency={currency} />}
    </>
  );
}

export function BudgetCards(): ReactNode {
  const budgets = useQuery(selectAll(budgetEntity)) ?? [];
  return budgets.map((budget) => (
    <HomeCard
      key={budget.spaceId}
      title={budgets.length > 1 ? `Spent this month · ${budget.name}` : 'Spent this month'}
      icon="wallet-outline"
      accent="money"
      href="/money"
      summary={<BudgetSummary budget={budget} />}
    />
  ));
}
