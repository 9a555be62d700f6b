import { inviteTokenType, type InvitePreview } from '@all-one/domain/invites';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices, useSession } from '../../services';
import {
  Avatar,
  Button,
  EmptyState,
  navigateBack,
  Screen,
  ScrollBody,
  Spinner,
  Text,
  useMutations,
  useValidParam,
  VStack,
} from '../../ui';
import { describeInviteFailure, isPermanentFailure } from './invite-failures';
import { findItemKind } from './shared-item-kind';

function InviteOffer({
  token,
  preview: { inviter, item },
  onError,
}: {
  token: string;
  preview: InvitePreview;
  onError: (error: unknown) => void;
}): ReactNode {
  const { invites } = useServices();
  const { profile } = useSession();
  const { showMessage } = useMutations();
  const [isAccepting, setIsAccepting] = useState(false);
  const noun = findItemKind(item?.spaceId)?.label.toLowerCase() ?? 'item';

  function showAccepted(accepted: InvitePreview): void {
    showMessage(`You and ${inviter.displayName} are now friends`);
    router.dismissTo(`/${findItemKind(accepted.item?.spaceId)?.module ?? 'friends'}`);
  }

  function acceptInvite(): void {
    setIsAccepting(true);
    invites.acceptInvite(token).then(showAccepted, onError);
  }

  return (
    <ScrollBody padded>
      <VStack fill gap="sm" style={styles.centered}>
        <Avatar profile={inviter} size={88} />
        <Text variant="headlineSmall" style={styles.text}>{`${inviter.displayName} invites you`}</Text>
        <Text tone="mutedText">{`@${inviter.handle}`}</Text>
        <Text variant="bodyLarge" style={styles.text}>
          {item
            ? `Become friends, and share the ${noun} “${item.name}”.`
            : 'Become friends, to share lists, calendars and budgets.'}
        </Text>
      </VStack>
      <VStack gap="sm">
        <Text
          tone="mutedText"
          style={styles.text}
        >{`They'll see your name, your handle @${profile.handle}, and only what you choose to share.`}</Text>
        <Button
          mode="contained"
          label="Accept"
          loading={isAccepting}
          disabled={isAccepting}
          onPress={acceptInvite}
        />
        <Button label="Not now" onPress={navigateBack} />
      </VStack>
    </ScrollBody>
  );
}

function InviteLoader({ token, onRetry }: { token: string; onRetry: () => void }): ReactNode {
  const { invites } = useServices();
  const [preview, setPreview] = useState<InvitePreview>();
  const [error, setError] = useState<unknown>();
  useEffect(() => void invites.previewInvite(token).then(setPreview, setError), [invites, token]);

  if (error) {
    const action = isPermanentFailure(error) ? undefined : { label: 'Try again', onPress: onRetry };
    return <EmptyState icon="link-variant-off" message={describeInviteFailure(error)} action={action} />;
  }
  if (preview) return <InviteOffer token={token} preview={preview} onError={setError} />;
  return (
    <VStack fill style={styles.centered}>
      <Spinner label="Opening the invitation" />
    </VStack>
  );
}

export function AcceptInviteScreen(): ReactNode {
  const token = useValidParam('#', inviteTokenType);
  const [attempt, setAttempt] = useState(0);
  return (
    <Screen variant="modal" title="Invitation">
      {token ? (
        <InviteLoader key={`${token}/${attempt}`} token={token} onRetry={() => setAttempt(attempt + 1)} />
      ) : (
        <EmptyState icon="link-variant-off" message="This link is incomplete. Ask for it again." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
});
