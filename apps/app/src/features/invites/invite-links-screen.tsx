import { getLocalTime, spaceIdType } from '@all-one/domain/common';
import { INVITE_LIFETIME_DAYS, type OpenInvite } from '@all-one/domain/invites';
import type { ReactNode } from 'react';
import { useLocalTime } from '../../services';
import {
  Button,
  IconTile,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
  SectionHeader,
  SummaryPanel,
  Text,
  useFormatter,
  useMutations,
  useValidParam,
} from '../../ui';
import { sendText } from '../../ui/send-text';
import { useItemName } from './shared-item-kind';
import { useInviteLinks } from './use-invite-links';

function OpenInviteRow({ invite, onWithdraw }: { invite: OpenInvite; onWithdraw: () => void }): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const { date, time } = getLocalTime(invite.expiresAt, useLocalTime().timeZone);
  return (
    <ListRow
      title={useItemName(invite.spaceId) ?? 'Friend invitation'}
      subtitle={`Until ${formatDate(date, 'dayMonth')}, ${formatTime(time)}`}
      leading={<IconTile name="link-variant" />}
      endControl={<Button compact label="Withdraw" onPress={onWithdraw} />}
    />
  );
}

export function InviteLinksScreen(): ReactNode {
  const spaceId = useValidParam('spaceId', spaceIdType) ?? null;
  const itemName = useItemName(spaceId);
  const { showMessage } = useMutations();
  const { openInvites, newLink, isPending, failureMessage, createLink, withdrawLink } = useInviteLinks();

  function sendLink(url: string): void {
    sendText(url).then(
      (outcome) => outcome === 'copied' && showMessage('Link copied'),
      () => showMessage("Couldn't send the link. Select it and copy it."),
    );
  }

  const footer = (
    <>
      {failureMessage && <Notice isError message={failureMessage} />}
      {newLink && (
        <Button
          mode="contained"
          icon="share-variant-outline"
          label="Send link"
          onPress={() => sendLink(newLink.url)}
        />
      )}
      <Button
        mode={newLink ? 'text' : 'contained'}
        label={newLink ? 'Create another link' : 'Create link'}
        disabled={isPending}
        onPress={() => createLink(spaceId)}
      />
    </>
  );
  return (
    <Screen variant="modal" title="Invite by link" footer={footer}>
      <ScrollBody>
        <SummaryPanel>
          <Text variant="titleMedium">
            {itemName
              ? `Whoever accepts becomes your friend, and can edit “${itemName}”.`
              : 'Whoever accepts becomes your friend.'}
          </Text>
          <Text tone="mutedText">{`A link works for one person, for ${INVITE_LIFETIME_DAYS} days. They don't need an account yet.`}</Text>
          {newLink && (
            <Text selectable tone="accent">
              {newLink.url}
            </Text>
          )}
        </SummaryPanel>
        {openInvites.length > 0 && <SectionHeader title="Your open links" />}
        {openInvites.map((invite) => (
          <OpenInviteRow key={invite.id} invite={invite} onWithdraw={() => withdrawLink(invite.id)} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
