import type { RecoveryNotice } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useSession } from '../../services';
import { Button, Sheet, Text, useMutations } from '../../ui';
import { ServerRestoredSheet } from './server-restored-sheet';

const REPAIR_MESSAGE =
  "Some of this device's data couldn't be read, so All One replaces it from your account.";
const OUTBOX_MESSAGES = {
  'storage-repaired': 'Nothing was lost, and edits that were waiting to be sent were kept.',
  'edits-lost': 'Edits that you made here while offline may not have been sent. Check what you changed last.',
};

/** Explains why the device's data was replaced. */
export function RecoverySheet({
  notice,
  onDismiss,
}: {
  notice: RecoveryNotice;
  onDismiss: () => void;
}): ReactNode {
  const { recovery } = useSession().store;
  const { showMessage } = useMutations();

  function dismissNotice(): void {
    onDismiss();
    recovery
      .dismissNotice(notice)
      .catch(() => showMessage("Couldn't update this device's storage. Try again."));
  }

  if (notice === 'server-restored')
    return <ServerRestoredSheet onRemoveCopy={dismissNotice} onDismiss={onDismiss} />;
  return (
    <Sheet
      padded
      title="Storage was damaged"
      onDismiss={onDismiss}
      footer={<Button mode="contained" label="OK" onPress={dismissNotice} />}
    >
      <Text variant="bodyLarge" tone="mutedText">
        {REPAIR_MESSAGE} {OUTBOX_MESSAGES[notice]}
      </Text>
    </Sheet>
  );
}
