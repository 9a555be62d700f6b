import { addDays } from '@all-one/domain/common';
import { budgetEntity, getBudgetMonth, type Budget } from '@all-one/domain/money';
import { selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useQuery, useToday } from '../../services';
import { HStack, ListRow, openRecord, Text, useFormatter } from '../../ui';
import { LimitBar } from '../../ui/money/limit-bar';
import { openTransaction } from '../../ui/money/open-transaction';
import { SignedAmount } from '../../ui/money/signed-amount';
import { useBudgetMonth, useLedger } from '../../ui/money/use-ledger';
import { ModuleCard } from '../../ui/module-card';
import { MAX_CARD_ROWS } from './card-rows';

const BILL_NOTICE_DAYS = 3;

function BudgetSummary({ budget }: { budget: Budget }): ReactNode {
  const { formatAmount } = useFormatter();
  const month = useBudgetMonth(budget, getBudgetMonth(budget, useToday()));
  if (!month) return null;
  const { spend, currency, foreignSpend, usage } = month.summary;
  const dailyMinorUnits = month.allowance?.daily?.minorUnits;
  return (
    <>
      <HStack spread gap="xs">
        <Text variant="headlineSmall">
          {[{ minorUnits: spend, currency }, ...foreignSpend].map(formatAmount).join(' · ')}
        </Text>
        {dailyMinorUnits ? (
          <Text tone="mutedText">{`${formatAmount({ minorUnits: dailyMinorUnits, currency })} a day left`}</Text>
        ) : null}
      </HStack>
      {usage && (
        <LimitBar
          label={`${budget.name} budget`}
          usage={usage}
          currency={currency}
          isPartial={usage.limit - usage.remaining !== spend}
        />
      )}
    </>
  );
}

function DueBills({ budget }: { budget: Budget }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const ledger = useLedger(budget, { from: today, to: addDays(today, BILL_NOTICE_DAYS) });
  return [...(ledger?.entries ?? []), ...(ledger?.upcoming ?? [])]
    .filter(({ billId, kind }) => billId !== null && kind !== 'income')
    .slice(0, MAX_CARD_ROWS)
    .map((entry) => (
      <ListRow
        key={entry.id}
        title={entry.note}
        subtitle={`Bill · ${formatRelativeDate(entry.date, today)}`}
        trailing={<SignedAmount payment={entry} />}
        onPress={() => openTransaction(entry)}
      />
    ));
}

export function BudgetCards(): ReactNode {
  const budgets = useQuery(selectAll(budgetEntity)) ?? [];
  return budgets.map((budget) => (
    <ModuleCard
      key={budget.spaceId}
      module="money"
      title={budgets.length > 1 ? `Spent this month · ${budget.name}` : 'Spent this month'}
      summary={<BudgetSummary budget={budget} />}
      onOpen={() => openRecord('/money', budget)}
    >
      <DueBills budget={budget} />
    </ModuleCard>
  ));
}
