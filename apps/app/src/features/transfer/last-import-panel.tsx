import type { LastImport } from '@all-one/domain/imports';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../services';
import { Button, ConfirmSheet, HStack, SummaryPanel, Text, useFormatter, VStack } from '../../ui';
import { getDestination, useItemCountFormatter } from './import-kinds';

export function LastImportPanel({
  lastImport,
  onUndo,
}: {
  lastImport: LastImport;
  onUndo: () => void;
}): ReactNode {
  const { module, fileName, date, changeCount, isComplete } = lastImport;
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const formatItemCount = useItemCountFormatter(module);
  const [isConfirming, setIsConfirming] = useState(false);
  const destination = getDestination(module);
  return (
    <SummaryPanel>
      <VStack gap="xs">
        <Text variant="titleLarge">
          {isComplete ? `Imported ${formatItemCount(changeCount)}` : "This import didn't finish"}
        </Text>
        <Text tone="mutedText">{`${fileName} · ${formatRelativeDate(date, today)}`}</Text>
        {!isComplete && <Text>Choose the file again to add the rest.</Text>}
      </VStack>
      <HStack wrap gap="sm">
        <Button
          mode="outlined"
          label={`Open ${destination.label}`}
          onPress={() => router.dismissTo(destination.path)}
        />
        <Button label="Undo import" onPress={() => setIsConfirming(true)} />
      </HStack>
      {isConfirming && (
        <ConfirmSheet
          title="Undo this import?"
          message="What it added is removed, with any edits that you have made to it since. What it changed is put back."
          actions={[{ label: 'Undo', isDestructive: true, onPress: onUndo }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </SummaryPanel>
  );
}
