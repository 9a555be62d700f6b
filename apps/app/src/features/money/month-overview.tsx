import type { CategorySummary, MonthSummary } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  DonutChart,
  HStack,
  IconTile,
  spacing,
  SummaryPanel,
  Text,
  useFormatter,
  usePalette,
  VStack,
} from '../../ui';
import { LimitBar } from '../../ui/money/limit-bar';
import { getCategoryAppearance } from './category-appearance';

function SpendDonut({ summary: { categories, currency } }: { summary: MonthSummary }): ReactNode {
  const palette = usePalette();
  const { formatAmount } = useFormatter();
  const slices = categories
    .filter(({ spend }) => spend > 0)
    .map(({ category, spend }) => {
      const { name, color } = getCategoryAppearance(category);
      return {
        id: category?.id ?? '',
        value: spend,
        color: palette.named[color].solid,
        description: `${name} ${formatAmount({ minorUnits: spend, currency })}`,
      };
    });
  return (
    <DonutChart
      label={`Spending by category: ${slices.map(({ description }) => description).join(', ') || 'none'}`}
      slices={slices}
      size={104}
      thickness={18}
    />
  );
}

function CategoryBar({
  summary: { category, spend, usage },
  currency,
}: {
  summary: CategorySummary;
  currency: string;
}): ReactNode {
  const { formatAmount } = useFormatter();
  const { name, color, icon } = getCategoryAppearance(category);
  return (
    <HStack role="group" aria-label={name} gap="md" style={styles.categoryBar}>
      <IconTile name={icon} color={color} />
      <VStack fill gap="xs">
        <HStack spread gap="xs">
          <Text variant="titleSmall">{name}</Text>
          <Text variant="titleSmall">{formatAmount({ minorUnits: spend, currency })}</Text>
        </HStack>
        {usage && <LimitBar label={`${name} budget`} usage={usage} currency={currency} />}
      </VStack>
    </HStack>
  );
}

export function MonthOverview({ summary }: { summary: MonthSummary }): ReactNode {
  const { formatAmount } = useFormatter();
  const { currency, spend, income, foreignSpend, categories } = summary;
  return (
    <VStack gap="sm">
      <SummaryPanel>
        <HStack spread gap="md">
          <VStack gap="xs">
            <Text tone="mutedText">Spent</Text>
            <Text variant="displaySmall">{formatAmount({ minorUnits: spend, currency })}</Text>
            {foreignSpend.length > 0 && (
              <Text variant="titleSmall">and {foreignSpend.map(formatAmount).join(', ')}</Text>
            )}
            {income > 0 && (
              <Text tone="mutedText">Income {formatAmount({ minorUnits: income, currency })}</Text>
            )}
          </VStack>
          <SpendDonut summary={summary} />
        </HStack>
      </SummaryPanel>
      <VStack>
        {categories.map((categorySummary) => (
          <CategoryBar
            key={categorySummary.category?.id ?? ''}
            summary={categorySummary}
            currency={currency}
          />
        ))}
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  categoryBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
