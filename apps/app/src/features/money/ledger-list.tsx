import {
  groupTransactionsByDay,
  sumSpendByCurrency,
  type Amount,
  type Category,
  type MoneyTransaction,
} from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { useSession, useToday } from '../../services';
import { ItemList, SectionHeader, Text, useFormatter, useOtherMembers, type ListLayoutProps } from '../../ui';
import { getCategoryLabel } from '../../ui/money/category-label';
import { TransactionRow } from '../../ui/money/transaction-row';

interface LedgerListProps extends ListLayoutProps {
  readonly spaceId: string;
  /** Undefined while loading. */
  readonly entries: readonly MoneyTransaction[] | undefined;
  readonly categories: readonly Category[];
}

/** The name of each member of a shared budget, by user id. Empty for a private one. */
export function useSpenderNames(spaceId: string): ReadonlyMap<string | null, string> {
  const userId = useSession().profile.id;
  const members = useOtherMembers(spaceId);
  return new Map(
    members.length === 0
      ? []
      : [[userId, 'You'], ...members.map(({ id, displayName }) => [id, displayName] as const)],
  );
}

export function SpendTotal({
  entries,
  variant,
}: {
  entries: readonly MoneyTransaction[];
  variant: 'titleSmall' | 'headlineSmall';
}): ReactNode {
  const { formatAmount } = useFormatter();
  return <Text variant={variant}>{sumSpendByCurrency(entries).map(formatAmount).join(' · ')}</Text>;
}

function DayHeader({ date, spend }: { date: string; spend: readonly Amount[] }): ReactNode {
  const { formatAmount, formatRelativeDate } = useFormatter();
  return (
    <SectionHeader title={formatRelativeDate(date, useToday())}>
      <Text tone="mutedText">{spend.map(formatAmount).join(' · ')}</Text>
    </SectionHeader>
  );
}

/** Transactions grouped by day, newest first, with each day's total. */
export function LedgerList({ spaceId, entries, categories, ...listProps }: LedgerListProps): ReactNode {
  const spenderNames = useSpenderNames(spaceId);
  const items =
    entries &&
    groupTransactionsByDay(entries).flatMap(({ date, spend, transactions }) => [
      { id: date, spend },
      ...transactions,
    ]);
  return (
    <ItemList
      items={items}
      renderItem={(item) =>
        'spend' in item ? (
          <DayHeader date={item.id} spend={item.spend} />
        ) : (
          <TransactionRow
            entry={item}
            category={getCategoryLabel(item, categories)}
            detail={spenderNames.get(item.addedBy)}
          />
        )
      }
      {...listProps}
    />
  );
}
