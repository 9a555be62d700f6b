import {
  categoryEntity,
  findNextBillDate,
  listTermsOfBill,
  selectTransactions,
  type Budget,
  type StoredBill,
} from '@all-one/domain/money';
import { describeRule } from '@all-one/domain/recurrence';
import { compareStrings, selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useQuery, useToday } from '../../services';
import { IconButton, IconTile, ItemList, ListRow, openRecord, Screen, useFormatter } from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import { getCategoryLabel, type CategoryLabel } from '../../ui/money/category-label';
import { SignedAmount } from '../../ui/money/signed-amount';
import { useBillRecords } from '../../ui/money/use-ledger';
import { BillRemovalSheet, useRemoveBill } from './bill-removal';
import { CurrentBudget } from './current-budget';

interface BillItem extends StoredBill {
  readonly id: string;
  /** Null once it has ended. */
  readonly nextDate: string | null;
}

function BillRow({ item, category }: { item: BillItem; category: CategoryLabel }): ReactNode {
  const { formatDate, formatRelativeDate } = useFormatter();
  const removeBill = useRemoveBill(item);
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { bill, latestTerms: terms, nextDate } = item;
  return (
    <SwipeRow
      label={nextDate ? 'End' : 'Delete'}
      onDelete={() => (nextDate ? removeBill('end') : setIsMenuOpen(true))}
    >
      <ListRow
        title={bill.name}
        subtitle={
          nextDate
            ? `${describeRule(terms.rule, terms.startDate, (date) => formatDate(date, 'medium'))} · ${formatRelativeDate(nextDate, today)}`
            : 'Ended'
        }
        leading={<IconTile name={category.icon} color={nextDate ? category.color : 'gray'} />}
        trailing={<SignedAmount payment={terms} />}
        endControl={
          <IconButton
            icon="dots-vertical"
            label={`Actions for ${bill.name}`}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        onPress={() => openRecord('/money/bill', bill)}
      />
      {isMenuOpen && <BillRemovalSheet stored={item} onDismiss={() => setIsMenuOpen(false)} />}
    </SwipeRow>
  );
}

function BillList({ budget }: { budget: Budget }): ReactNode {
  const today = useToday();
  const records = useBillRecords(budget.spaceId);
  const categories = useQuery(selectAll(categoryEntity, budget.spaceId)) ?? [];
  const upcoming = useQuery(selectTransactions(budget, { from: today })) ?? [];
  const items = records?.bills
    .flatMap((bill) => {
      const latestTerms = listTermsOfBill(bill, records.terms).at(-1);
      if (!latestTerms) return [];
      const exceptions = records.exceptions.filter(({ parentId }) => parentId === bill.id);
      const stored = { bill, latestTerms, exceptions };
      return { ...stored, id: bill.id, nextDate: findNextBillDate(stored, upcoming, today) };
    })
    .sort(
      (left, right) =>
        Number(!left.nextDate) - Number(!right.nextDate) ||
        compareStrings(left.nextDate ?? '', right.nextDate ?? ''),
    );
  return (
    <ItemList
      items={items}
      renderItem={(item) => <BillRow item={item} category={getCategoryLabel(item.latestTerms, categories)} />}
      empty={{
        icon: 'autorenew',
        message: 'Enter rent, a subscription or your salary once, and it repeats.',
      }}
      addAction={{ label: 'Add bill or income', onPress: () => router.navigate('/money/new-bill') }}
    />
  );
}

export function BillsScreen(): ReactNode {
  return (
    <Screen title="Recurring">
      <CurrentBudget>{(budget) => <BillList budget={budget} />}</CurrentBudget>
    </Screen>
  );
}
