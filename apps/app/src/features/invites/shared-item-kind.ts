import { RECORD_KINDS, type RecordKind } from '@all-one/domain/search';
import { getSpaceRoot, selectAll } from '@all-one/sync';
import { useQuery } from '../../services';

export function findItemKind(spaceId: string | null | undefined): RecordKind | undefined {
  const entityName = spaceId && getSpaceRoot(spaceId)?.entity;
  return RECORD_KINDS.find(({ entity }) => entity.name === entityName);
}

/** Undefined without a live item. */
export function useItemName(spaceId: string | null): string | undefined {
  const kind = findItemKind(spaceId);
  const item = useQuery(kind && spaceId ? selectAll(kind.entity, spaceId) : null)?.[0];
  return item && kind?.describeRow(item)?.title;
}
