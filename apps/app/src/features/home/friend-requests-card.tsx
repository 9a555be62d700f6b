import { acceptFriendRequest, friendshipEntity } from '@all-one/domain/social';
import { selectByKeys } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useQuery } from '../../services';
import { Button, ProfileRow, useMutations } from '../../ui';
import { ModuleCard } from '../../ui/module-card';
import { formatOverflow, MAX_CARD_ROWS } from './card-rows';

export function FriendRequestsCard(): ReactNode {
  const { transact } = useMutations();
  const requests = useQuery(selectByKeys(friendshipEntity, 'status', ['incoming']));
  if (!requests?.length) return null;
  return (
    <ModuleCard module="friends" title="Friend requests" caption={formatOverflow(requests.length)}>
      {requests.slice(0, MAX_CARD_ROWS).map((request) => (
        <ProfileRow
          key={request.id}
          profile={request}
          endControl={
            <Button mode="contained" label="Accept" onPress={() => transact(acceptFriendRequest(request))} />
          }
        />
      ))}
    </ModuleCard>
  );
}
