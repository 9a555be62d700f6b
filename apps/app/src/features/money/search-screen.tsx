import { formatCount } from '@all-one/domain/common';
import {
  categoryEntity,
  createTransactionSearch,
  isUpcoming,
  listBillOccurrences,
  sumIncomeByCurrency,
  transactionEntity,
  type Budget,
  type Category,
  type MoneyTransaction,
} from '@all-one/domain/money';
import { searchModule } from '@all-one/domain/search';
import { selectAll } from '@all-one/sync';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useQuery, useToday } from '../../services';
import { Screen, SearchBar, SummaryPanel, Text, useFormatter, VStack } from '../../ui';
import { useBillRecords } from '../../ui/money/use-ledger';
import { useSearchIndex } from '../../ui/use-search-index';
import { CurrentBudget } from './current-budget';
import { LedgerList, SpendTotal } from './ledger-list';

const INDEXED_MODULES = ['money'] as const;

function ResultSummary({ entries }: { entries: readonly MoneyTransaction[] }): ReactNode {
  const { formatAmount } = useFormatter();
  const incomeText = sumIncomeByCurrency(entries).map(formatAmount).join(' · ');
  return (
    <SummaryPanel>
      <VStack>
        <Text tone="mutedText">{formatCount(entries.length, 'transaction')}</Text>
        <SpendTotal entries={entries} variant="headlineSmall" />
        {incomeText !== '' && <Text variant="titleMedium" tone="accent">{`${incomeText} income`}</Text>}
      </VStack>
    </SummaryPanel>
  );
}

/** The budget's transactions and past bill payments that match `query`. Undefined while loading. */
function useMatchingEntries(
  { spaceId }: Budget,
  categories: readonly Category[] | undefined,
  query: string,
): readonly MoneyTransaction[] | undefined {
  const { separators } = useFormatter();
  const today = useToday();
  const index = useSearchIndex(INDEXED_MODULES);
  const billRecords = useBillRecords(spaceId);
  // A bill's occurrences are computed from its rule, so the index does not have them.
  const searchOccurrences = useMemo(
    () =>
      billRecords &&
      categories &&
      createTransactionSearch(
        listBillOccurrences(billRecords, { from: '0001-01-01', to: today }),
        categories,
        separators,
      ),
    [billRecords, categories, today, separators],
  );
  // The prompt does not wait for years of history to load.
  if (query === '') return [];
  if (!searchOccurrences || !index.isComplete) return undefined;
  const transactions = searchModule(index, 'money', query)
    .filter(({ kind, row }) => kind.entity === transactionEntity && row.spaceId === spaceId)
    .map(({ row }) => row as MoneyTransaction);
  return [
    ...searchOccurrences(query),
    ...transactions.filter((transaction) => !isUpcoming(transaction, today)),
  ];
}

function SearchResults({ budget, query }: { budget: Budget; query: string }): ReactNode {
  const categories = useQuery(selectAll(categoryEntity, budget.spaceId));
  const entries = useMatchingEntries(budget, categories, query);
  return (
    <LedgerList
      spaceId={budget.spaceId}
      entries={entries}
      categories={categories ?? []}
      header={entries?.length ? <ResultSummary entries={entries} /> : undefined}
      empty={{
        icon: 'magnify',
        message: query.trim() ? 'No results' : 'Find any transaction, from any month.',
      }}
    />
  );
}

export function MoneySearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  return (
    <Screen
      title="Search"
      footer={<SearchBar label="Note, category or amount" value={text} onChangeText={setText} autoFocus />}
    >
      <CurrentBudget>{(budget) => <SearchResults budget={budget} query={query} />}</CurrentBudget>
    </Screen>
  );
}
