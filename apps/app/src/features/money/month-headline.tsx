import { formatCount } from '@all-one/domain/common';
import type { Allowance } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, useFormatter, VStack } from '../../ui';
import type { BudgetMonth } from '../../ui/money/use-ledger';

function getHeadlineLabel(allowance: Allowance | null): string {
  if (!allowance) return 'Spent';
  if (allowance.basis === 'limits')
    return allowance.remaining < 0 ? 'Over your limits' : 'Left in your limits';
  return allowance.remaining < 0 ? 'Over your income' : 'Left of your income';
}

/** Leads with what is left of the month, or with the spend when nothing limits it. */
export function MonthHeadline({
  month: { summary, allowance },
  variant,
}: {
  month: BudgetMonth;
  variant: 'displaySmall' | 'headlineSmall';
}): ReactNode {
  const { formatAmount } = useFormatter();
  const formatMinorUnits = (minorUnits: number): string =>
    formatAmount({ minorUnits, currency: summary.currency });
  const isOverspent = allowance !== null && allowance.remaining < 0;
  return (
    <VStack style={styles.headline}>
      <Text tone="mutedText">{getHeadlineLabel(allowance)}</Text>
      <Text variant={variant} tone={isOverspent ? 'error' : 'text'}>
        {formatMinorUnits(allowance ? Math.abs(allowance.remaining) : summary.spend)}
      </Text>
      {allowance?.daily && !isOverspent && (
        <Text
          variant="titleSmall"
          tone="accent"
        >{`${formatMinorUnits(allowance.daily.minorUnits)} a day for ${formatCount(allowance.daily.dayCount, 'day')}`}</Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ headline: { maxWidth: '100%' } });
