import { formatCount, normalizeText } from '@all-one/domain/common';
import {
  billTermsEntity,
  budgetEntity,
  categoryLimitEntity,
  CURRENCIES,
  relabelCurrency,
  transactionEntity,
  type Budget,
} from '@all-one/domain/money';
import { editRecord, readRows, selectAll, type Operation } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useRecord, useSession } from '../../services';
import {
  ConfirmSheet,
  ItemList,
  ListRow,
  navigateBack,
  Screen,
  SearchBar,
  useMutations,
  useRecordParams,
} from '../../ui';
import { usePersonalBudget } from './use-personal-budget';

interface CurrencyChange extends ReturnType<typeof relabelCurrency> {
  readonly from: string;
  readonly to: string;
}

function describeChange({ from, to, operations, skippedCount }: CurrencyChange): string {
  const notice = `Nothing is converted. New transactions will be in ${to}, and earlier ones stay in ${from} with a total of their own.`;
  if (operations.length === 0) return notice;
  const skipped =
    skippedCount > 0
      ? ` ${formatCount(skippedCount, 'amount')} with decimals that ${to} lacks would stay in ${from}.`
      : '';
  return `${notice}\n\nIf ${from} was a mistake, relabel them: the figures stay the same.${skipped}`;
}

function CurrencyList({ budget, searchText }: { budget: Budget; searchText: string }): ReactNode {
  const { store } = useSession();
  const { transactInChunks } = useMutations();
  const [pendingChange, setPendingChange] = useState<CurrencyChange | null>(null);
  const currencies = CURRENCIES.filter(({ code, name }) =>
    normalizeText(`${code} ${name}`).includes(normalizeText(searchText)),
  )
    .map(({ code, name }) => ({ id: code, name }))
    .sort((left, right) => Number(right.id === budget.currency) - Number(left.id === budget.currency));

  function changeCurrency(currency: string, relabelOperations: readonly Operation[] = []): void {
    void transactInChunks([editRecord(budgetEntity, budget, { currency }), ...relabelOperations]);
    navigateBack();
  }

  async function selectCurrency(to: string): Promise<void> {
    const from = budget.currency;
    const transactions = await readRows(store, selectAll(transactionEntity, budget.spaceId));
    const limits = await readRows(store, selectAll(categoryLimitEntity, budget.spaceId));
    const terms = await readRows(store, selectAll(billTermsEntity, budget.spaceId));
    const change = { from, to, ...relabelCurrency({ transactions, limits, terms }, { from, to }) };
    if (to !== from && change.operations.length + change.skippedCount > 0) setPendingChange(change);
    else changeCurrency(to);
  }

  return (
    <>
      <ItemList
        items={currencies}
        renderItem={({ id, name }) => (
          <ListRow
            title={name}
            subtitle={id}
            selection={{ role: 'radio', isSelected: id === budget.currency }}
            onPress={() => selectCurrency(id)}
          />
        )}
        empty={{ icon: 'cash-multiple', message: 'No currency matches that.' }}
      />
      {pendingChange && (
        <ConfirmSheet
          title={`Change to ${pendingChange.to}?`}
          message={describeChange(pendingChange)}
          actions={[
            { label: 'Use for new transactions', onPress: () => changeCurrency(pendingChange.to) },
            pendingChange.operations.length > 0 && {
              label: 'Relabel earlier ones too',
              onPress: () => changeCurrency(pendingChange.to, pendingChange.operations),
            },
          ]}
          onDismiss={() => setPendingChange(null)}
        />
      )}
    </>
  );
}

/** For the budget that the address names, or else the personal one. */
export function CurrencyScreen(): ReactNode {
  const budgetRef = useRecordParams();
  const namedBudget = useRecord(budgetEntity, budgetRef);
  const personalBudget = usePersonalBudget();
  const budget = budgetRef ? namedBudget : personalBudget;
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      variant="modal"
      title="Currency"
      subtitle={namedBudget?.name}
      footer={<SearchBar label="Search currencies" value={searchText} onChangeText={setSearchText} />}
    >
      {budget && <CurrencyList budget={budget} searchText={searchText} />}
    </Screen>
  );
}
