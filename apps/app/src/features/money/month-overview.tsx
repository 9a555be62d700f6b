import {
  sumSpendByCurrency,
  type Amount,
  type CategorySummary,
  type MonthSummary,
} from '@all-one/domain/money';
import { groupBy } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  DonutChart,
  HStack,
  Icon,
  IconTile,
  spacing,
  SummaryPanel,
  Text,
  Touchable,
  useFormatter,
  usePalette,
  VStack,
} from '../../ui';
import { UNCATEGORISED } from '../../ui/money/category-label';
import { LimitBar } from '../../ui/money/limit-bar';
import type { BudgetMonth } from '../../ui/money/use-ledger';
import { useSpenderNames } from './ledger-list';
import { MonthHeadline } from './month-headline';

/** More bars than this would push every transaction off the screen. */
const MAX_UNFOLDED_BARS = 6;
const NARROW_WINDOW_WIDTH = 360;

interface CategoryFilter {
  readonly selectedId: string | null;
  readonly onToggle: (categoryId: string) => void;
}

function SpendDonut({
  summary: { categories, currency },
  size,
  selectedId,
  onToggle,
}: { summary: MonthSummary; size: number } & CategoryFilter): ReactNode {
  const palette = usePalette();
  const { formatAmount } = useFormatter();
  const slices = categories
    .filter(({ spend }) => spend > 0)
    .map(({ category, spend }) => {
      const { id, name, color } = category ?? UNCATEGORISED;
      return {
        id,
        value: spend,
        color: palette.named[color].solid,
        description: `${name} ${formatAmount({ minorUnits: spend, currency })}`,
      };
    });
  return (
    <DonutChart
      label={`Spending by category: ${slices.map(({ description }) => description).join(', ') || 'none'}`}
      slices={slices}
      size={size}
      thickness={size * 0.18}
      selectedId={selectedId}
      onPressSlice={onToggle}
    />
  );
}

function MonthTotals({
  spaceId,
  month: { summary, allowance, entries },
}: {
  spaceId: string;
  month: BudgetMonth;
}): ReactNode {
  const { formatAmount } = useFormatter();
  const spenderNames = useSpenderNames(spaceId);
  const { currency, spend, income, foreignSpend } = summary;
  const entriesBySpender = groupBy(spenderNames.size > 0 ? entries : [], ({ addedBy }) =>
    spenderNames.has(addedBy) ? addedBy : null,
  );
  const totals: { label: string; amounts: readonly Amount[] }[] = [
    { label: 'Spent', amounts: allowance ? [{ minorUnits: spend, currency }] : [] },
    { label: 'Other currencies', amounts: foreignSpend },
    { label: 'Income', amounts: income > 0 ? [{ minorUnits: income, currency }] : [] },
    ...[...entriesBySpender].map(([userId, group]) => ({
      label: spenderNames.get(userId) ?? 'Former members',
      amounts: sumSpendByCurrency(group),
    })),
  ].filter(({ amounts }) => amounts.length > 0);
  if (totals.length === 0) return null;
  return (
    <HStack wrap style={styles.totals}>
      {totals.map(({ label, amounts }, index) => (
        <VStack key={index} accessible>
          <Text variant="bodySmall" tone="mutedText">
            {label}
          </Text>
          <Text variant="titleMedium">{amounts.map(formatAmount).join(' · ')}</Text>
        </VStack>
      ))}
    </HStack>
  );
}

function CategoryBar({
  summary: { category, spend, usage },
  currency,
  selectedId,
  onToggle,
}: { summary: CategorySummary; currency: string } & CategoryFilter): ReactNode {
  const { formatAmount } = useFormatter();
  const { id, name, color, icon } = category ?? UNCATEGORISED;

  return (
    <View role="group" aria-label={name}>
      <Touchable
        role="button"
        accessibilityHint={selectedId ? 'Shows every category' : 'Shows only this category'}
        onPress={() => onToggle(id)}
      >
        <HStack gap="md" style={styles.categoryBar}>
          <IconTile name={icon} color={color} />
          <VStack fill gap="xs">
            <HStack spread gap="xs">
              <Text variant="titleSmall">{name}</Text>
              <Text variant="titleSmall">{formatAmount({ minorUnits: spend, currency })}</Text>
            </HStack>
            {usage && <LimitBar label={`${name} budget`} usage={usage} currency={currency} />}
          </VStack>
          {selectedId !== null && <Icon name="close-circle" />}
        </HStack>
      </Touchable>
    </View>
  );
}

function CategoryBars({
  summary: { categories, currency },
  ...filter
}: { summary: MonthSummary } & CategoryFilter): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  // A category near or over its limit is never folded away.
  const visibleCategories = categories.filter(({ category, usage }, index) =>
    filter.selectedId === null
      ? isExpanded || index < MAX_UNFOLDED_BARS || (usage && usage.level !== 'normal')
      : (category ?? UNCATEGORISED).id === filter.selectedId,
  );
  return (
    <VStack>
      {/* Keyed by position, so that another month reuses the bars. */}
      {visibleCategories.map((summary, index) => (
        <CategoryBar key={index} summary={summary} currency={currency} {...filter} />
      ))}
      {filter.selectedId === null && visibleCategories.length < categories.length && (
        <Button label={`Show all ${categories.length} categories`} onPress={() => setIsExpanded(true)} />
      )}
    </VStack>
  );
}

export function MonthOverview({
  spaceId,
  month,
  ...filter
}: { spaceId: string; month: BudgetMonth } & CategoryFilter): ReactNode {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <VStack gap="sm">
      <SummaryPanel>
        <HStack spread gap="sm">
          <MonthHeadline month={month} variant={isNarrow ? 'headlineSmall' : 'displaySmall'} />
          <SpendDonut summary={month.summary} size={isNarrow ? 76 : 96} {...filter} />
        </HStack>
        <MonthTotals spaceId={spaceId} month={month} />
      </SummaryPanel>
      <CategoryBars summary={month.summary} {...filter} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  categoryBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  totals: { columnGap: spacing.xl, rowGap: spacing.sm },
});
