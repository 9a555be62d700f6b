import {
  deleteBill,
  endBill,
  isBillRunning,
  selectReplacements,
  type StoredBill,
} from '@all-one/domain/money';
import { readRows } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useSession, useToday } from '../../services';
import { ActionSheet, useMutations } from '../../ui';

type BillRemoval = 'end' | 'delete';

export function useRemoveBill(stored: StoredBill): (removal: BillRemoval) => Promise<void> {
  const { store } = useSession();
  const { deleteWithUndo } = useMutations();
  const today = useToday();
  const { bill } = stored;
  return async (removal) => {
    const replacements = await readRows(store, selectReplacements(stored));
    if (removal === 'end') deleteWithUndo(endBill(stored, replacements, today), `${bill.name} ended`);
    else deleteWithUndo(deleteBill(bill, replacements), `${bill.name} deleted`);
  };
}

interface BillRemovalSheetProps {
  readonly stored: StoredBill;
  readonly onRemove?: () => void;
  readonly onDismiss: () => void;
}

export function BillRemovalSheet({ stored, onRemove, onDismiss }: BillRemovalSheetProps): ReactNode {
  const removeBill = useRemoveBill(stored);
  const isRunning = isBillRunning(stored, useToday());

  function selectRemoval(removal: BillRemoval): void {
    onRemove?.();
    void removeBill(removal);
  }

  return (
    <ActionSheet
      title={stored.bill.name}
      actions={[
        isRunning && {
          label: 'End, keeping past payments',
          icon: 'calendar-end-outline',
          onPress: () => selectRemoval('end'),
        },
        {
          label: 'Delete with its past payments',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => selectRemoval('delete'),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
