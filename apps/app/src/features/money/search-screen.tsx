import { formatCount } from '@all-one/domain/common';
import {
  buildLedger,
  categoryEntity,
  createTransactionSearch,
  sumIncomeByCurrency,
  transactionEntity,
  type Budget,
  type MoneyTransaction,
} from '@all-one/domain/money';
import { selectAll } from '@all-one/sync';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useQuery, useToday } from '../../services';
import { Screen, SearchBar, SummaryPanel, Text, useFormatter, VStack } from '../../ui';
import { useBillRecords } from '../../ui/money/use-ledger';
import { CurrentBudget } from './current-budget';
import { LedgerList, SpendTotal } from './ledger-list';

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

function SearchResults({ budget, query }: { budget: Budget; query: string }): ReactNode {
  const { separators } = useFormatter();
  const today = useToday();
  const transactions = useQuery(selectAll(transactionEntity, budget.spaceId));
  const categories = useQuery(selectAll(categoryEntity, budget.spaceId));
  const billRecords = useBillRecords(budget.spaceId);
  const searchEntries = useMemo(() => {
    if (!transactions || !categories || !billRecords) return undefined;
    return createTransactionSearch(
      buildLedger(transactions, billRecords, { from: '0001-01-01', to: today }, today).entries,
      categories,
      separators,
    );
  }, [transactions, categories, billRecords, today, separators]);
  // The prompt does not wait for years of history to load.
  const entries = query === '' ? [] : searchEntries?.(query);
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
