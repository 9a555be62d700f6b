import { addMember, friendshipEntity, removeMember, type Profile } from '@all-one/domain/social';
import { selectByKeys } from '@all-one/sync';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useQuery, useSession } from '../../services';
import { IconButton } from '../buttons';
import { EmptyState } from '../empty-state';
import { SectionHeader } from '../layout';
import { ListRow, type ListRowProps } from '../list/list-row';
import { Sheet } from '../sheet/sheet';
import { useMutations } from '../snackbar/snackbar';
import { Text } from '../text';
import { Avatar } from './avatar';
import { InviteLinkRow } from './invite-link-row';
import { useOtherMembers, type ShareableItem } from './members';

interface ShareSheetProps {
  readonly item: ShareableItem;
  readonly onDismiss: () => void;
}

export function ProfileRow({ profile, ...props }: { profile: Profile } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      title={profile.displayName}
      subtitle={`@${profile.handle}`}
      leading={<Avatar profile={profile} />}
      {...props}
    />
  );
}

function FriendPicker({ item, onDismiss }: ShareSheetProps): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const friends = useQuery(selectByKeys(friendshipEntity, 'status', ['accepted']));
  const memberIds = new Set(useOtherMembers(item.spaceId).map(({ id }) => id));

  function openFriends(): void {
    onDismiss();
    router.navigate('/friends');
  }

  if (friends?.length === 0) {
    return (
      <EmptyState
        icon="account-multiple-plus-outline"
        message="Add a friend to share this with."
        action={{ label: 'Find friends', onPress: openFriends }}
      />
    );
  }
  return (
    <>
      <SectionHeader title="Friends who can view and edit" />
      {friends?.map((friend) => (
        <ProfileRow
          key={friend.id}
          profile={friend}
          selection={{ role: 'checkbox', isSelected: memberIds.has(friend.id) }}
          onPress={() =>
            transact(
              memberIds.has(friend.id) ? removeMember(item, friend.id) : addMember(context, item, friend),
            )
          }
        />
      ))}
    </>
  );
}

/** The owner picks friends here. A collaborator only sees the members. */
export function ShareSheet({ item, onDismiss }: ShareSheetProps): ReactNode {
  const { profile } = useSession();
  const otherMembers = useOtherMembers(item.spaceId);
  const isOwner = item.ownerId === profile.id;
  return (
    <Sheet title={isOwner ? `Share ${item.name}` : `People in ${item.name}`} onDismiss={onDismiss}>
      {[profile, ...(isOwner ? [] : otherMembers)].map((member) => (
        <ProfileRow
          key={member.id}
          profile={member}
          trailing={<Text tone="mutedText">{member.id === item.ownerId ? 'Owner' : 'Can edit'}</Text>}
        />
      ))}
      {isOwner && <InviteLinkRow spaceId={item.spaceId} onOpen={onDismiss} />}
      {isOwner && <FriendPicker item={item} onDismiss={onDismiss} />}
    </Sheet>
  );
}

/** A header button that opens the share sheet. */
export function ShareButton({ item, label = 'Share' }: { item: ShareableItem; label?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="account-multiple-plus-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet item={item} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
