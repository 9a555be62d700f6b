import {
  defineEntity,
  upsertRecord,
  type CommandContext,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { type } from 'arktype';

/** Whether the user is told of changes to a shared item. Its id is that item's space id. */
export const muteEntity = defineEntity({ name: 'mute', fields: () => type({ isMuted: 'boolean' }) });

export function getMuteRef(userId: string, itemSpaceId: string): RecordRef {
  return { spaceId: userId, id: itemSpaceId };
}

export function setMuted(context: CommandContext, item: RecordRef, isMuted: boolean): Operation[] {
  return upsertRecord(context, muteEntity, { isMuted }, { id: item.spaceId });
}
