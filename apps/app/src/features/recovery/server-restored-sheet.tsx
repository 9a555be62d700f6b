import { useState, type ReactNode } from 'react';
import { useSession, useToday } from '../../services';
import { Button, ConfirmSheet, Notice, Sheet, Text } from '../../ui';
import { saveTextFile } from '../../ui/save-file';

interface ServerRestoredSheetProps {
  readonly onRemoveCopy: () => void;
  readonly onDismiss: () => void;
}

/** Offers the device's previous copy. Saving does not remove it: a share sheet does not say whether it saved. */
export function ServerRestoredSheet({ onRemoveCopy, onDismiss }: ServerRestoredSheetProps): ReactNode {
  const { recovery } = useSession().store;
  const today = useToday();
  const [hasFailed, setHasFailed] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);

  function saveCopy(): void {
    setHasFailed(false);
    recovery
      .exportPreviousCopy()
      .then((json) => saveTextFile(`all-one-earlier-copy-${today}.json`, 'application/json', [json]))
      .catch(() => setHasFailed(true));
  }

  if (isRemoving) {
    return (
      <ConfirmSheet
        title="Remove the earlier copy?"
        message="Unless you saved it as a file, anything that is missing from your account is then gone for good."
        actions={[{ label: 'Remove', isDestructive: true, onPress: onRemoveCopy }]}
        onDismiss={onDismiss}
      />
    );
  }

  const footer = (
    <>
      <Button mode="contained" icon="download-outline" label="Save earlier copy" onPress={saveCopy} />
      <Button label="Remove earlier copy" onPress={() => setIsRemoving(true)} />
    </>
  );
  return (
    <Sheet padded title="Restored from a backup" onDismiss={onDismiss} footer={footer}>
      <Text variant="bodyLarge" tone="mutedText">
        Our server was restored from a backup, so some recent changes may be missing. This device kept a copy
        of what it had before. Save it as a file to look up anything you need to add again.
      </Text>
      {hasFailed && <Notice isError message="Couldn't save the file. Free up some space and try again." />}
    </Sheet>
  );
}
