import {
  acceptFriendRequest,
  friendshipEntity,
  removeFriendship,
  type Friendship,
} from '@all-one/domain/social';
import { selectAll } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useQuery, useSession } from '../../services';
import {
  Button,
  IconButton,
  ItemList,
  MenuButton,
  ProfileRow,
  Screen,
  SectionHeader,
  useMutations,
} from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import { InviteLinkRow } from '../../ui/sharing/invite-link-row';
import { PushOptInNotice } from './push-opt-in-notice';
import { AddFriendSheet } from './add-friend-sheet';

/** In display order. */
const STATUS_LABELS = {
  incoming: { section: 'Requests', remove: 'Decline', removed: 'Request declined' },
  accepted: {
    section: 'Your friends',
    remove: 'Remove friend',
    removed: 'Friend removed, and sharing ended',
  },
  outgoing: { section: 'Waiting for a reply', remove: 'Withdraw', removed: 'Request withdrawn' },
} as const;

function FriendshipRow({ friendship }: { friendship: Friendship }): ReactNode {
  const { transact, deleteWithUndo } = useMutations();
  const { remove: label, removed } = STATUS_LABELS[friendship.status];
  const removeAction = {
    label,
    icon: 'account-remove-outline',
    onPress: () => deleteWithUndo(removeFriendship(friendship), removed),
  } as const;
  const controls =
    friendship.status === 'incoming' ? (
      <>
        <Button
          compact
          mode="contained-tonal"
          label="Accept"
          onPress={() => transact(acceptFriendRequest(friendship))}
        />
        <IconButton {...removeAction} icon="close" />
      </>
    ) : (
      <MenuButton
        title={friendship.displayName}
        label={`Actions for ${friendship.displayName}`}
        actions={[{ ...removeAction, isDestructive: true }]}
      />
    );
  return (
    <SwipeRow label={label} icon={removeAction.icon} onDelete={removeAction.onPress}>
      <ProfileRow profile={friendship} endControl={controls} />
    </SwipeRow>
  );
}

function listSectionItems(
  friendships: readonly Friendship[],
): (Friendship | { id: string; section: string })[] {
  return Object.entries(STATUS_LABELS).flatMap(([status, { section }]) => {
    const rows = friendships
      .filter((friendship) => friendship.status === status)
      .sort((left, right) => left.displayName.localeCompare(right.displayName));
    return rows.length > 0 ? [{ id: status, section }, ...rows] : [];
  });
}

export function FriendsScreen(): ReactNode {
  const { profile } = useSession();
  const friendships = useQuery(selectAll(friendshipEntity));
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title="Friends" subtitle={`Friends find you as @${profile.handle}`}>
      <ItemList
        items={friendships && listSectionItems(friendships)}
        header={
          <>
            {friendships?.length ? <PushOptInNotice /> : null}
            <InviteLinkRow />
          </>
        }
        renderItem={(item) =>
          'section' in item ? <SectionHeader title={item.section} /> : <FriendshipRow friendship={item} />
        }
        empty={{ icon: 'account-multiple-outline', message: 'Add a friend to share lists and plans.' }}
        addAction={{ label: 'Add friend', onPress: () => setIsAdding(true) }}
      />
      {isAdding && <AddFriendSheet friendships={friendships ?? []} onDismiss={() => setIsAdding(false)} />}
    </Screen>
  );
}
