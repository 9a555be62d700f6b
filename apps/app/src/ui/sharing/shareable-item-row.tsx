import { editRecord, type Entity } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import type { Action } from '../buttons';
import { NameSheet } from '../form/name-sheet';
import { ListRow, type ListRowProps } from '../list/list-row';
import { SwipeRow } from '../list/swipe-row';
import { MenuButton } from '../sheet/action-sheet';
import { useMutations } from '../snackbar/snackbar';
import { useRemoveItemAction, useSharingLabel, type ShareableItem } from './members';
import { ShareSheet } from './share-sheet';
import { useMuteAction } from './use-mute-action';

interface ItemMenuProps {
  readonly entity: Entity<{ name: string }>;
  readonly item: ShareableItem;
  /** The module's own entries, shown first. */
  readonly actions?: readonly (Action | false)[];
  readonly isRemovable?: boolean;
  /** Runs after "Delete" or "Leave", for example to close the item's screen. */
  readonly onRemoved?: () => void;
}

/** The menu of a budget, calendar, plan or list: rename, share, and delete or leave. */
export function ShareableItemMenu({
  entity,
  item,
  actions = [],
  isRemovable = true,
  onRemoved,
}: ItemMenuProps): ReactNode {
  const { transact } = useMutations();
  const removeAction = useRemoveItemAction(entity, item);
  const muteAction = useMuteAction(item);
  const [openSheet, setOpenSheet] = useState<'rename' | 'share' | null>(null);

  function removeItem(): void {
    onRemoved?.();
    removeAction.onPress();
  }

  return (
    <>
      <MenuButton
        title={item.name}
        label={`Actions for ${item.name}`}
        actions={[
          ...actions,
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
          { label: 'Share', icon: 'account-multiple-plus-outline', onPress: () => setOpenSheet('share') },
          muteAction,
          isRemovable && { ...removeAction, onPress: removeItem },
        ]}
      />
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename"
          initialName={item.name}
          onSubmit={(name) => transact([editRecord(entity, item, { name })])}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'share' && <ShareSheet item={item} onDismiss={() => setOpenSheet(null)} />}
    </>
  );
}

/** A row in a list of budgets, calendars, plans or lists. A swipe deletes or leaves the item. */
export function ShareableItemRow({
  entity,
  item,
  actions,
  isRemovable = true,
  summary,
  ...rowProps
}: ItemMenuProps & { summary?: string } & Partial<ListRowProps>): ReactNode {
  const { label, icon, onPress: removeItem } = useRemoveItemAction(entity, item);
  const sharingLabel = useSharingLabel(item.spaceId);
  const row = (
    <ListRow
      title={item.name}
      subtitle={[summary, sharingLabel].filter(Boolean).join(' · ')}
      endControl={
        <ShareableItemMenu entity={entity} item={item} actions={actions} isRemovable={isRemovable} />
      }
      {...rowProps}
    />
  );
  if (!isRemovable) return row;
  return (
    <SwipeRow label={label} icon={icon} onDelete={removeItem}>
      {row}
    </SwipeRow>
  );
}
