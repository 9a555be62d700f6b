import { buildItemEntry, planItemEntity, planStepEntity, type PlanEntry } from '@all-one/domain/plan';
import { selectChildren, type RecordRef } from '@all-one/sync';
import { useQuery, useRecord } from '../../services';

/** Undefined while loading, or if the item does not exist. */
export function useItemEntry(itemRef: RecordRef): PlanEntry | undefined {
  const item = useRecord(planItemEntity, itemRef);
  const steps = useQuery(selectChildren(planStepEntity, itemRef));
  return item && steps ? buildItemEntry(item, steps) : undefined;
}
