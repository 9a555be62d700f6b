import { formatCount } from '@all-one/domain/common';
import { sumIncomeByCurrency, type Category, type MoneyTransaction } from '@all-one/domain/money';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../services';
import { Icon, IconTile, ListRow, useFormatter } from '../../ui';
import { getCategoryLabel } from '../../ui/money/category-label';
import { TransactionRow } from '../../ui/money/transaction-row';
import { SpendTotal } from './ledger-list';

/** One row with the total, which unfolds into the month's remaining bills and income. */
export function UpcomingBills({
  entries,
  categories,
}: {
  entries: readonly MoneyTransaction[];
  categories: readonly Category[];
}): ReactNode {
  const { formatAmount, formatRelativeDate } = useFormatter();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) return null;
  const incomeTexts = sumIncomeByCurrency(entries).map((amount) => `${formatAmount(amount)} income`);
  return (
    <>
      <ListRow
        title="Still to come"
        subtitle={[formatCount(entries.length, 'payment'), ...incomeTexts].join(' · ')}
        leading={<IconTile name="calendar-clock-outline" />}
        trailing={
          <>
            <SpendTotal entries={entries} variant="titleSmall" />
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        entries.map((entry) => (
          <TransactionRow
            key={entry.id}
            entry={entry}
            category={getCategoryLabel(entry, categories)}
            detail={formatRelativeDate(entry.date, today)}
          />
        ))}
    </>
  );
}
