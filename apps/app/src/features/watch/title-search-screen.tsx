import { MAX_TITLE_QUERY_LENGTH, type TitleKind, type TitleSummary } from '@all-one/domain/titles';
import { type } from 'arktype';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useIsOffline } from '../../services';
import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
  SearchBar,
  SegmentedControl,
  Sheet,
  spacing,
  Spinner,
  useSharingLabel,
  useValidParam,
  VStack,
  type Option,
} from '../../ui';
import { SearchResultRow } from './search-result-row';
import { SourceCredits } from './source-credits';
import { TitleSheet } from './title-sheet';
import { joinFacts, OFFLINE_MESSAGE, UNAVAILABLE_MESSAGE } from './title-text';
import { useTargetList, type TargetList } from './use-target-list';
import { useTitleSearch, type TitleSearch } from './use-title-search';

const KIND_OPTIONS: readonly Option<TitleKind | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'movie', label: 'Films' },
  { value: 'series', label: 'Series' },
];

function ListChooser({ target }: { target: TargetList }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button compact label="Change list" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Add to" onDismiss={() => setIsOpen(false)}>
          {target.lists.map(({ spaceId, id, name }) => (
            <ListRow
              key={spaceId}
              title={name}
              selection={{ role: 'radio', isSelected: spaceId === target.list?.spaceId }}
              onPress={() => {
                setIsOpen(false);
                router.setParams({ spaceId, id });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** What the screen shows while it has no results to list. */
function SearchStatus({ search }: { search: TitleSearch }): ReactNode {
  switch (search.status) {
    case 'idle':
      return <EmptyState icon="movie-search-outline" message="Type at least 2 characters of a title." />;
    case 'offline':
      return <EmptyState icon="cloud-off-outline" message={OFFLINE_MESSAGE} />;
    case 'loading':
      return <Spinner label="Searching" style={styles.spinner} />;
    case 'done':
      return <EmptyState icon="movie-search-outline" message="No results" />;
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          message={UNAVAILABLE_MESSAGE}
          action={{ label: 'Try again', onPress: search.retry }}
        />
      );
  }
}

function SearchView({ target, initialText }: { target: TargetList; initialText: string }): ReactNode {
  const isOffline = useIsOffline();
  const { list, lists } = target;
  const sharingLabel = useSharingLabel(list?.spaceId);
  const [text, setText] = useState(initialText);
  const [kind, setKind] = useState<TitleKind>();
  const [selectedTitle, setSelectedTitle] = useState<TitleSummary | null>(null);
  const search = useTitleSearch(text, kind);
  const results = 'results' in search ? search.results : [];

  function selectTitle(title: TitleSummary): void {
    Keyboard.dismiss();
    setSelectedTitle(title);
  }

  function openManualForm(): void {
    router.replace({
      pathname: '/watch/new-title',
      params: { spaceId: list?.spaceId, id: list?.id, title: text.trim(), type: kind },
    });
  }

  return (
    <Screen
      variant="modal"
      title="Add a title"
      subtitle={joinFacts(list?.name, sharingLabel)}
      headerActions={lists.length > 1 && <ListChooser target={target} />}
    >
      <VStack gap="sm" style={styles.controls}>
        <SearchBar
          autoFocus={!isOffline}
          readOnly={isOffline}
          label="Search films and series"
          maxLength={MAX_TITLE_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <SegmentedControl label="Type" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        {isOffline && search.status !== 'offline' && <Notice message={OFFLINE_MESSAGE} />}
      </VStack>
      <ScrollBody>
        <VStack aria-live="polite" aria-busy={search.status === 'loading'} style={styles.results}>
          {results.length === 0 && <SearchStatus search={search} />}
          {results.map((title) => (
            <SearchResultRow
              key={title.externalId}
              title={title}
              target={target}
              onPress={() => selectTitle(title)}
            />
          ))}
        </VStack>
        <Button
          label="Add by hand"
          icon="pencil-outline"
          onPress={openManualForm}
          style={styles.manualButton}
        />
        <SourceCredits />
      </ScrollBody>
      {selectedTitle && (
        <TitleSheet title={selectedTitle} target={target} onDismiss={() => setSelectedTitle(null)} />
      )}
    </Screen>
  );
}

/** Takes an optional list (`spaceId` and `id`) and an optional `query`. */
export function TitleSearchScreen(): ReactNode {
  const target = useTargetList();
  const query = useValidParam('query', type.string)?.slice(0, MAX_TITLE_QUERY_LENGTH) ?? '';
  return target && <SearchView key={query} target={target} initialText={query} />;
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  results: { paddingBottom: spacing.sm },
  spinner: { paddingVertical: 70 },
  manualButton: { alignSelf: 'center' },
});
