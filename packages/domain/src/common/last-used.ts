import {
  defineEntity,
  selectByKeys,
  upsertRecord,
  type CommandContext,
  type Entity,
  type Operation,
  type Query,
  type RecordRef,
  type RowMetadata,
} from '@all-one/sync';
import { type } from 'arktype';
import { spaceIdType } from './field-types.ts';

/** The budget, calendar, plan or list that new records go to. Its id is that entity's name. */
export const lastUsedEntity = defineEntity({
  name: 'lastUsed',
  fields: () => type({ targetSpaceId: spaceIdType }),
});

export function selectLastUsed(shareableEntity: Entity): Query<typeof lastUsedEntity> {
  return selectByKeys(lastUsedEntity, 'id', [shareableEntity.name]);
}

export function setLastUsed(
  context: CommandContext,
  shareableEntity: Entity,
  { spaceId }: RecordRef,
): Operation[] {
  return upsertRecord(context, lastUsedEntity, { targetSpaceId: spaceId }, { id: shareableEntity.name });
}

/** Falls back to the user's default item, then another of their own, then one shared with them. */
export function pickCurrentItem<Item extends RowMetadata>(
  items: readonly Item[],
  lastUsedSpaceId: string | undefined,
  userId: string,
): Item | undefined {
  return (
    items.find((item) => item.spaceId === lastUsedSpaceId) ??
    items.find((item) => item.ownerId === userId && item.id === 'default') ??
    items.find((item) => item.ownerId === userId) ??
    items[0]
  );
}
