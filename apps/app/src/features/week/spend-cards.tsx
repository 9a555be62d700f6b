import { budgetEntity, type Budget } from '@all-one/domain/money';
import { computeWeekUsage, expandToBudgetMonths, sumWeekSpend } from '@all-one/domain/week';
import { selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useQuery } from '../../services';
import { openRecord, Text, useFormatter } from '../../ui';
import { ModuleCard } from '../../ui/module-card';
import { LimitBar } from '../../ui/money/limit-bar';
import { useLedger } from '../../ui/money/use-ledger';
import { WeekFigure, type WeekCardProps } from './week-figure';

function SpendSummary({ budget, week, previousWeek }: WeekCardProps & { budget: Budget }): ReactNode {
  const { formatAmount } = useFormatter();
  const ledger = useLedger(budget, expandToBudgetMonths(budget, { from: previousWeek.from, to: week.to }));
  if (!ledger) return null;
  const formatSpend = (range: typeof week): string =>
    sumWeekSpend(budget, { ...ledger, transactions: ledger.entries }, range)
      .map(formatAmount)
      .join(' · ');
  const usage = computeWeekUsage(
    budget,
    { ...ledger, transactions: [...ledger.entries, ...ledger.upcoming] },
    week,
  );
  return (
    <>
      <WeekFigure value={formatSpend(week)} previousValue={formatSpend(previousWeek)} />
      {usage && (
        <>
          <Text tone="mutedText">A week’s share of your limits, bills aside</Text>
          <LimitBar label={`${budget.name} budget for the week`} usage={usage} currency={budget.currency} />
        </>
      )}
    </>
  );
}

export function SpendCards(props: WeekCardProps): ReactNode {
  const budgets = useQuery(selectAll(budgetEntity)) ?? [];
  return budgets.map((budget) => (
    <ModuleCard
      key={budget.spaceId}
      module="money"
      title={budgets.length > 1 ? `Spending · ${budget.name}` : 'Spending'}
      summary={<SpendSummary budget={budget} {...props} />}
      onOpen={() => openRecord('/money', budget)}
    />
  ));
}
