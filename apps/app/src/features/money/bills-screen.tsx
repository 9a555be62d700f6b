import {
  categoryEntity,
  deleteBill,
  endBill,
  findNextBillDate,
  listTermsOfBill,
  type Bill,
  type BillTerms,
  type Budget,
} from '@all-one/domain/money';
import { describeRule } from '@all-one/domain/recurrence';
import { compareStrings, selectAll } from '@all-one/sync';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useQuery, useToday } from '../../services';
import {
  ActionSheet,
  IconButton,
  IconTile,
  ItemList,
  ListRow,
  openRecord,
  Screen,
  SwipeRow,
  useFormatter,
  useMutations,
} from '../../ui';
import { getCategoryLabel, type CategoryLabel } from '../../ui/money/category-label';
import { SignedAmount } from '../../ui/money/transaction-row';
import { useBillRecords } from '../../ui/money/use-ledger';
import { CurrentBudget } from './current-budget';

interface BillItem {
  readonly id: string;
  readonly bill: Bill;
  readonly terms: BillTerms;
  /** Null once it has ended. */
  readonly nextDate: string | null;
}

function BillRow({
  item: { bill, terms, nextDate },
  category,
}: {
  item: BillItem;
  category: CategoryLabel;
}): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const { deleteWithUndo } = useMutations();
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const stopBill = (): void => deleteWithUndo(endBill(bill, today), `${bill.name} ended`);
  return (
    <SwipeRow label={nextDate ? 'End' : 'Delete'} onDelete={nextDate ? stopBill : () => setIsMenuOpen(true)}>
      <ListRow
        title={bill.name}
        subtitle={
          nextDate
            ? `${describeRule(terms.rule, terms.startDate)} · ${formatRelativeDate(nextDate, today)}`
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
        onPress={() => (bill.endDate === null ? openRecord('/money/bill', bill) : setIsMenuOpen(true))}
      />
      {isMenuOpen && (
        <ActionSheet
          title={bill.name}
          actions={[
            nextDate !== null && {
              label: 'End, keeping past payments',
              icon: 'calendar-end-outline',
              onPress: stopBill,
            },
            {
              label: 'Delete with its past payments',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteWithUndo(deleteBill(bill), `${bill.name} deleted`),
            },
          ]}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </SwipeRow>
  );
}

function BillList({ budget }: { budget: Budget }): ReactNode {
  const today = useToday();
  const records = useBillRecords(budget.spaceId);
  const categories = useQuery(selectAll(categoryEntity, budget.spaceId)) ?? [];
  const items = records?.bills
    .flatMap((bill) => {
      const terms = listTermsOfBill(bill, records.terms).at(-1);
      return terms ? { id: bill.id, bill, terms, nextDate: findNextBillDate(bill, terms, today) } : [];
    })
    .sort(
      (left, right) =>
        Number(!left.nextDate) - Number(!right.nextDate) ||
        compareStrings(left.nextDate ?? '', right.nextDate ?? ''),
    );
  return (
    <ItemList
      items={items}
      renderItem={(item) => <BillRow item={item} category={getCategoryLabel(item.terms, categories)} />}
      empty={{ icon: 'autorenew', message: 'Add rent, subscriptions and pay just once.' }}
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
