import { removeMember } from '@all-one/domain/social';
import {
  deleteRecord,
  getSpaceOwnerId,
  memberEntity,
  selectAll,
  type Entity,
  type Member,
  type RowMetadata,
} from '@all-one/sync';
import type { ReactNode } from 'react';
import { useQuery, useSession } from '../../services';
import type { Action } from '../buttons';
import { Icon } from '../icon';
import { HStack, VStack } from '../layout';
import { useMutations } from '../snackbar/snackbar';
import { Text } from '../text';

/** A budget, calendar, meal plan or list. */
export interface ShareableItem extends RowMetadata {
  readonly name: string;
}

/** Everyone but the user who can see the space. Empty for an item that is not shared. */
export function useOtherMembers(spaceId: string | undefined): Member[] {
  const userId = useSession().profile.id;
  const members = useQuery(spaceId ? selectAll(memberEntity, spaceId) : null);
  return members?.filter(({ id }) => id !== userId) ?? [];
}

/** "Shared with …" or "Shared by …", or undefined for a private item. */
export function useSharingLabel(spaceId: string | undefined): string | undefined {
  const members = useOtherMembers(spaceId);
  const owner = members.find((member) => member.id === getSpaceOwnerId(member.spaceId));
  if (owner) return `Shared by ${owner.displayName}`;
  return members.length > 0
    ? `Shared with ${members.map(({ displayName }) => displayName).join(', ')}`
    : undefined;
}

/** Tells, in a form, who else will see the record. Renders nothing for a private item. */
export function VisibilityNotice({ spaceId }: { spaceId: string | undefined }): ReactNode {
  const members = useOtherMembers(spaceId);
  if (members.length === 0) return null;
  return (
    <HStack gap="sm">
      <Icon name="account-multiple-outline" size={18} />
      <VStack fill>
        <Text tone="mutedText">{members.map(({ displayName }) => displayName).join(', ')} will see this</Text>
      </VStack>
    </HStack>
  );
}

/** "Delete" for the item's owner and "Leave" for a collaborator, both with undo. */
export function useRemoveItemAction(entity: Entity, item: ShareableItem): Action {
  const userId = useSession().profile.id;
  const { deleteWithUndo } = useMutations();
  if (item.ownerId === userId) {
    return {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteWithUndo([deleteRecord(entity, item)], `${item.name} deleted`),
    };
  }
  return {
    label: 'Leave',
    icon: 'exit-to-app',
    isDestructive: true,
    onPress: () => deleteWithUndo(removeMember(item, userId), `You left ${item.name}`),
  };
}
