import { addMonths, sortByOrder } from '@all-one/domain/common';
import {
  computeAverageSpend,
  computeTrend,
  getBudgetMonth,
  getBudgetMonthRange,
  TREND_MONTH_COUNT,
  type Budget,
  type TrendPoint,
} from '@all-one/domain/money';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useToday } from '../../services';
import {
  ChipGroup,
  EmptyState,
  HStack,
  Screen,
  ScrollBody,
  spacing,
  SummaryPanel,
  Text,
  useFormatter,
  VStack,
} from '../../ui';
import { LimitBar } from '../../ui/money/limit-bar';
import { useLedger } from '../../ui/money/use-ledger';
import { CurrentBudget } from './current-budget';
import { formatBudgetMonth } from './format-budget-month';
import { TrendChart } from './trend-chart';

function TrendRow({
  budget,
  point: { month, spend, usage },
}: {
  budget: Budget;
  point: TrendPoint;
}): ReactNode {
  const formatter = useFormatter();
  const title = formatBudgetMonth(formatter, budget, month);
  return (
    <VStack role="group" aria-label={title} gap="xs" style={styles.row}>
      <HStack spread>
        <Text variant="bodyLarge">{title}</Text>
        <Text variant="titleMedium">
          {formatter.formatAmount({ minorUnits: spend, currency: budget.currency })}
        </Text>
      </HStack>
      {usage && (
        <LimitBar
          label={`${title} budget`}
          usage={usage}
          currency={budget.currency}
          isPartial={usage.limit - usage.remaining !== spend}
        />
      )}
    </VStack>
  );
}

function BudgetTrend({ budget }: { budget: Budget }): ReactNode {
  const { formatAmount } = useFormatter();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const lastMonth = getBudgetMonth(budget, useToday());
  const ledger = useLedger(budget, {
    from: getBudgetMonthRange(budget, addMonths(lastMonth, 1 - TREND_MONTH_COUNT)).from,
    to: getBudgetMonthRange(budget, lastMonth).to,
  });
  if (!ledger) return null;
  if (ledger.entries.length === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        message="Record some spending, and each month gets a bar here."
        action={{
          label: 'Add transaction',
          icon: 'plus',
          onPress: () => router.navigate('/money/new-transaction'),
        }}
      />
    );
  }

  const points = computeTrend(budget, { ...ledger, transactions: ledger.entries }, lastMonth, categoryId);
  const options = sortByOrder(ledger.categories).map(({ id, name, icon, color }) => ({
    value: id,
    label: name,
    icon,
    color,
  }));
  return (
    <ScrollBody>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filter}
        contentContainerStyle={styles.filterContent}
      >
        <ChipGroup
          label="Category"
          options={[{ value: null, label: 'All' }, ...options]}
          value={categoryId}
          onChange={setCategoryId}
        />
      </ScrollView>
      <SummaryPanel>
        <VStack>
          <Text tone="mutedText">Average a month</Text>
          <Text variant="headlineMedium">
            {formatAmount({ minorUnits: computeAverageSpend(points), currency: budget.currency })}
          </Text>
        </VStack>
        <TrendChart points={points} />
      </SummaryPanel>
      {[...points].reverse().map((point) => (
        <TrendRow key={point.month} budget={budget} point={point} />
      ))}
    </ScrollBody>
  );
}

export function TrendScreen(): ReactNode {
  return (
    <Screen title="Trend" subtitle={`The last ${TREND_MONTH_COUNT} months`}>
      <CurrentBudget>{(budget) => <BudgetTrend budget={budget} />}</CurrentBudget>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0 },
  filterContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
