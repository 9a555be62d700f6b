import { moveRecord } from '@all-one/domain/common';
import {
  listStepEntries,
  planItemEntity,
  planStepEntity,
  type PlanEntry,
  type PlanItem,
} from '@all-one/domain/plan';
import { useState, type ReactNode } from 'react';
import {
  EmptyState,
  IconButton,
  navigateBack,
  openRecord,
  RecordLoader,
  Screen,
  useMutations,
} from '../../ui';
import { ReorderableList } from '../../ui/list/reorderable-list';
import { SwipeRow } from '../../ui/list/swipe-row';
import { TYPE_APPEARANCES } from '../../ui/plan/plan-appearance';
import { PlanEntryRow } from '../../ui/plan/plan-entry-row';
import { useEntryActions } from '../../ui/plan/use-entry-actions';
import { ItemOverview } from './item-overview';
import { StepAddBar } from './step-add-bar';
import { useItemEntry } from './use-item-entry';

function StepRow({ entry, dragHandle }: { entry: PlanEntry; dragHandle: ReactNode }): ReactNode {
  const { removeEntry } = useEntryActions();
  return (
    <SwipeRow onDelete={() => removeEntry(entry)}>
      <PlanEntryRow
        hidesItemTitle
        entry={entry}
        endControl={dragHandle}
        onPress={() => openRecord('/plan/step', entry)}
      />
    </SwipeRow>
  );
}

function ItemDetail({ item }: { item: PlanItem }): ReactNode {
  const entry = useItemEntry(item);
  const { transact } = useMutations();
  const { removeEntry } = useEntryActions();
  const [stepCountAfterAdd, setStepCountAfterAdd] = useState<number>();
  if (!entry) return null;

  const deleteAndClose = (): void => {
    navigateBack();
    removeEntry(entry);
  };

  return (
    <Screen
      title={TYPE_APPEARANCES[item.type].label}
      headerActions={
        <>
          <IconButton icon="trash-can-outline" label="Delete" onPress={deleteAndClose} />
          <IconButton
            icon="pencil-outline"
            label="Edit"
            onPress={() => openRecord('/plan/edit-item', item)}
          />
        </>
      }
      footer={<StepAddBar entry={entry} onAdd={() => setStepCountAfterAdd(entry.steps.length + 1)} />}
    >
      <ReorderableList
        items={listStepEntries(entry)}
        getLabel={({ title }) => title}
        renderItem={(stepEntry, dragHandle) => <StepRow entry={stepEntry} dragHandle={dragHandle} />}
        onMove={(fromIndex, toIndex) => transact(moveRecord(planStepEntity, entry.steps, fromIndex, toIndex))}
        header={<ItemOverview entry={entry} />}
        footer={
          entry.steps.length === 0 && (
            <EmptyState icon="format-list-checks" message="Add steps below to break this down." />
          )
        }
        followsEnd={entry.steps.length === stepCountAfterAdd}
      />
    </Screen>
  );
}

export function ItemScreen(): ReactNode {
  return <RecordLoader entity={planItemEntity}>{(item) => <ItemDetail item={item} />}</RecordLoader>;
}
