import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon, IconTile } from '../icon';
import { ListRow } from '../list/list-row';

/** With `spaceId`, the link also shares that item. */
export function InviteLinkRow({ spaceId, onOpen }: { spaceId?: string; onOpen?: () => void }): ReactNode {
  function openInviteLinks(): void {
    onOpen?.();
    router.navigate({ pathname: '/friends/links', params: spaceId ? { spaceId } : {} });
  }

  return (
    <ListRow
      title="Invite by link"
      leading={<IconTile name="link-variant" />}
      trailing={<Icon name="chevron-right" />}
      onPress={openInviteLinks}
    />
  );
}
