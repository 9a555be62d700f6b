import type { TitleSummary } from '@all-one/domain/titles';
import { containsTitle } from '@all-one/domain/watch';
import { useState, type ReactNode } from 'react';
import useSWR from 'swr';
import { useServices } from '../../services';
import { Button, Notice, Sheet, Spinner, VisibilityNotice } from '../../ui';
import { TitleFacts, TitleOverview } from './title-overview';
import { DUPLICATE_MESSAGE, UNAVAILABLE_MESSAGE } from './title-text';
import type { TargetList } from './use-target-list';
import { CATALOG_REQUEST_OPTIONS } from './use-title-search';

interface TitleSheetProps {
  readonly title: TitleSummary;
  readonly target: TargetList;
  readonly onDismiss: () => void;
}

/** The detail of a search result, with "Add to list". */
export function TitleSheet({ title, target, onDismiss }: TitleSheetProps): ReactNode {
  const { titleCatalog } = useServices();
  const [isDuplicate, setIsDuplicate] = useState(false);
  const {
    data: detail,
    isValidating,
    mutate,
  } = useSWR(
    { resource: 'title-detail', externalId: title.externalId },
    ({ externalId }) => titleCatalog.detail(externalId),
    CATALOG_REQUEST_OPTIONS,
  );

  async function addToList(): Promise<void> {
    if (containsTitle(target.items, title.externalId)) return setIsDuplicate(true);
    if (!detail || !(await target.addTitle(detail))) return;
    onDismiss();
    target.showList();
  }

  return (
    <Sheet
      padded
      title={title.title}
      onDismiss={onDismiss}
      footer={<Button mode="contained" label="Add to list" disabled={!detail} onPress={addToList} />}
    >
      <TitleOverview title={title}>
        {detail ? <TitleFacts detail={detail} /> : isValidating && <Spinner label="Loading" />}
      </TitleOverview>
      {!detail && !isValidating && (
        <Notice
          isError
          message={UNAVAILABLE_MESSAGE}
          action={{ label: 'Try again', onPress: () => mutate() }}
        />
      )}
      {isDuplicate ? (
        <Notice isError message={DUPLICATE_MESSAGE} />
      ) : (
        <VisibilityNotice spaceId={target.list?.spaceId} />
      )}
    </Sheet>
  );
}
