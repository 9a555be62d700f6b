import { MODULE_NAMES, type ModuleName } from '@all-one/domain/modules';
import { searchModule, type DescribedRecord } from '@all-one/domain/search';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useToday, useVisibleModules } from '../../services';
import { Button, ItemList, openRecord, Screen, SearchBar, SectionHeader, Text, useFormatter } from '../../ui';
import { MODULE_APPEARANCES } from '../../ui/modules';
import { RecordRow } from '../../ui/record-row';
import { useSearchIndex } from '../../ui/use-search-index';
import { RESULT_ROUTES } from './result-route';

const INITIAL_ROW_COUNT = 3;
const ONLY_GROUP_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 30;

interface ResultGroup {
  readonly module: ModuleName;
  readonly records: readonly DescribedRecord[];
}

type ResultItem = { readonly id: string } & (
  | { readonly type: 'header' | 'more'; readonly group: ResultGroup }
  | { readonly type: 'record'; readonly record: DescribedRecord }
);

/** Ids are positions, so that a keystroke updates the mounted rows instead of replacing them. */
function listGroupItems(group: ResultGroup, rowCount: number): ResultItem[] {
  const { module, records } = group;
  const items: ResultItem[] = [
    { id: module, type: 'header', group },
    ...records
      .slice(0, rowCount)
      .map((record, index) => ({ id: `${module}/${index}`, type: 'record' as const, record })),
  ];
  return records.length > rowCount ? [...items, { id: `${module}/more`, type: 'more', group }] : items;
}

/** A component of its own, so that a keystroke redraws only the rows whose record changes. */
function ResultRow({ record }: { record: DescribedRecord }): ReactNode {
  const today = useToday();
  function openResult(): void {
    Keyboard.dismiss();
    const { pathname, params } = RESULT_ROUTES.get(record.kind.entity)!(record.row, today);
    openRecord(pathname, record.row, params);
  }
  return <RecordRow record={record} onPress={openResult} />;
}

function SearchResults({ query }: { query: string }): ReactNode {
  const index = useSearchIndex(useVisibleModules());
  const { formatNumber } = useFormatter();
  // One entry for each press of a "More" button.
  const [expansions, setExpansions] = useState<readonly { query: string; module: ModuleName }[]>([]);

  const groups = MODULE_NAMES.map((module) => ({
    module,
    records: searchModule(index, module, query),
  })).filter(({ records }) => records.length > 0);
  const items = groups.flatMap((group) => {
    const pageCount = expansions.filter(
      (expansion) => expansion.query === query && expansion.module === group.module,
    ).length;
    const isOnlyGroup = index.isComplete && groups.length === 1;
    return listGroupItems(
      group,
      (isOnlyGroup ? ONLY_GROUP_ROW_COUNT : INITIAL_ROW_COUNT) + pageCount * PAGE_ROW_COUNT,
    );
  });

  function renderItem(item: ResultItem): ReactNode {
    if (item.type === 'record') return <ResultRow record={item.record} />;
    const { module, records } = item.group;
    const { label } = MODULE_APPEARANCES[module];
    if (item.type === 'more')
      return (
        <Button
          label={`More in ${label}`}
          onPress={() => setExpansions([...expansions, { query, module }])}
        />
      );
    return (
      <SectionHeader title={label}>
        <Text tone="mutedText">{formatNumber(records.length)}</Text>
      </SectionHeader>
    );
  }

  const noResultMessage = index.isComplete ? 'Nothing found. Try fewer words.' : 'Searching…';
  const message = query.trim() ? noResultMessage : 'Find anything by its name, note, place or amount.';
  return <ItemList items={items} renderItem={renderItem} empty={{ icon: 'magnify', message }} />;
}

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  return (
    <Screen
      title="Search"
      footer={<SearchBar label="Search everything" value={text} onChangeText={setText} autoFocus />}
    >
      <SearchResults query={query} />
    </Screen>
  );
}
