import type { TitleSummary } from '@all-one/domain/titles';
import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { IconButton, ListRow, playSelectionHaptic, Text, useMutations } from '../../ui';
import { Poster } from '../../ui/watch/poster';
import { DUPLICATE_MESSAGE, joinFacts, KIND_LABELS, UNAVAILABLE_MESSAGE } from './title-text';
import type { TargetList } from './use-target-list';

interface SearchResultRowProps {
  readonly title: TitleSummary;
  readonly target: TargetList;
  readonly onPress: () => void;
}

/** Its button adds the title and keeps the search open, for adding several in a row. */
export function SearchResultRow({ title, target, onPress }: SearchResultRowProps): ReactNode {
  const { titleCatalog } = useServices();
  const { showMessage } = useMutations();
  const listedItem = target.items.find(({ externalId }) => externalId === title.externalId);

  async function addDirectly(): Promise<void> {
    if (listedItem) return showMessage(DUPLICATE_MESSAGE);
    playSelectionHaptic();
    const detail = await titleCatalog.detail(title.externalId).catch(() => null);
    if (detail) await target.addTitle(detail);
    else showMessage(UNAVAILABLE_MESSAGE);
  }

  return (
    <ListRow
      title={title.title}
      subtitle={
        <>
          <Text tone="mutedText">{joinFacts(title.year, KIND_LABELS[title.type])}</Text>
          {listedItem && <Text tone="accent">{listedItem.watched ? 'Watched' : 'Added'}</Text>}
        </>
      }
      leading={<Poster title={title} width={48} />}
      endControl={
        <IconButton icon={listedItem ? 'check' : 'plus'} label={`Add ${title.title}`} onPress={addDirectly} />
      }
      onPress={onPress}
    />
  );
}
