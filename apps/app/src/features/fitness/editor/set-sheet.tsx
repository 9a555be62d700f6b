import { moveRecord } from '@all-one/domain/common';
import {
  editSet,
  getSetNumber,
  type ContentEntities,
  type ExerciseBlock,
  type SetEntry,
  type SetKind,
} from '@all-one/domain/fitness';
import { deleteRecord } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext } from '../../../services';
import {
  Button,
  ChipGroup,
  FieldGroup,
  HStack,
  SegmentedControl,
  Sheet,
  useFormatter,
  useMutations,
} from '../../../ui';
import { getSetLabel, SET_KIND_LABELS } from '../labels';
import { getContentEntities, type EditorMode } from './editor-mode';

const KIND_OPTIONS = Object.entries(SET_KIND_LABELS).map(([value, label]) => ({
  value: value as SetKind,
  label,
}));
const RPE_VALUES = [null, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

export function useDeleteSet({ setEntity }: ContentEntities, set: SetEntry): () => void {
  const { deleteWithUndo } = useMutations();
  return () => deleteWithUndo([deleteRecord(setEntity, set)], 'Set deleted');
}

interface SetSheetProps {
  readonly mode: EditorMode;
  readonly block: ExerciseBlock;
  readonly set: SetEntry;
  readonly onDismiss: () => void;
}

export function SetSheet({ mode, block: { name, sets }, set, onDismiss }: SetSheetProps): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const { formatNumber } = useFormatter();
  const content = getContentEntities(mode);
  const deleteSet = useDeleteSet(content, set);
  const index = sets.indexOf(set);
  const rpeOptions = RPE_VALUES.map((value) => ({
    value,
    label: value === null ? 'None' : formatNumber(value),
  }));

  function moveSet(toIndex: number): void {
    onDismiss();
    void transact(moveRecord(content.setEntity, sets, index, toIndex));
  }

  function deleteAndDismiss(): void {
    onDismiss();
    deleteSet();
  }

  return (
    <Sheet
      padded
      title={getSetLabel(name, set.kind, getSetNumber(sets, set))}
      onDismiss={onDismiss}
      footer={<Button mode="contained" label="Done" onPress={onDismiss} />}
    >
      <SegmentedControl
        label="Set type"
        options={KIND_OPTIONS}
        value={set.kind}
        onChange={(kind) => transact(editSet(context, content, set, { kind }))}
      />
      {mode !== 'template' && (
        <FieldGroup label="Effort (RPE)">
          <ChipGroup
            label="Effort (RPE)"
            options={rpeOptions}
            value={set.rpe}
            onChange={(rpe) => transact(editSet(context, content, set, { rpe }))}
          />
        </FieldGroup>
      )}
      <HStack wrap gap="sm">
        {index > 0 && <Button compact icon="arrow-up" label="Move up" onPress={() => moveSet(index - 1)} />}
        {index < sets.length - 1 && (
          <Button compact icon="arrow-down" label="Move down" onPress={() => moveSet(index + 1)} />
        )}
        <Button compact isDestructive icon="trash-can-outline" label="Delete" onPress={deleteAndDismiss} />
      </HStack>
    </Sheet>
  );
}
