import { getMuteRef, muteEntity, setMuted } from '@all-one/domain/notifications';
import { useCommandContext, useRecord } from '../../services';
import type { Action } from '../buttons';
import { useMutations } from '../snackbar/snackbar';
import { useOtherMembers, type ShareableItem } from './members';

/** Toggles notifications of other members' changes. False for an item that nobody else can change. */
export function useMuteAction(item: ShareableItem): Action | false {
  const context = useCommandContext();
  const { transact, showMessage } = useMutations();
  const isShared = useOtherMembers(item.spaceId).length > 0;
  const isMuted = useRecord(muteEntity, isShared ? getMuteRef(context.userId, item.spaceId) : null)?.isMuted;

  async function toggleMuted(): Promise<void> {
    const isSaved = await transact(setMuted(context, item, !isMuted));
    if (isSaved) showMessage(`${isMuted ? "You'll" : "You won't"} be notified of changes to ${item.name}`);
  }

  if (!isShared) return false;
  return isMuted
    ? { label: 'Unmute changes', icon: 'bell-outline', onPress: toggleMuted }
    : { label: 'Mute changes', icon: 'bell-off-outline', onPress: toggleMuted };
}
